import runBatch from '../support/runBatch.js';

runBatch(4);
