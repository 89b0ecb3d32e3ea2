import { scheduledJob } from '../scheduledJob.js';
import { sweepCounters } from './sweep.js';

export default async function sweepJob(app) {
  scheduledJob(app, {
    failure: 'The counters could not be swept.',
    pattern: '* * * * *',
    run: () => sweepCounters(app.db),
    runsOnClose: true,
  });
}
