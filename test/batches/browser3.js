import runBatch from '../support/runBatch.js';

runBatch('browser3');
