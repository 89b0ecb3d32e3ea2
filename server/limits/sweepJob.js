import { Cron } from 'croner';
import { sweepCounters } from './sweep.js';

export default async function sweepJob(app) {
  let job;
  let running;
  const sweep = () =>
    (running = sweepCounters(app.db).catch((err) =>
      app.log.error({ err }, 'The counters could not be swept.'),
    ));

  app.addHook('onReady', async () => {
    job = new Cron('* * * * *', { protect: true, unref: true }, sweep);
  });
  app.addHook('onClose', async () => {
    if (!job) return;
    job.stop();
    await running;
    await sweep();
  });
}
