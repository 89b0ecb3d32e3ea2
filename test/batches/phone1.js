import runBatch from '../support/runBatch.js';

runBatch('phone1');
