import { Cron } from 'croner';

/**
 * Calls `run()` on a cron `pattern` while the app is up, and logs the sentence
 * `failure` if it fails. Closing the app waits for a run that is under way.
 */
export function scheduledJob(app, { failure, pattern, run, runsOnClose }) {
  let job;
  let running;
  const tick = () =>
    (running = run().catch((err) => app.log.error({ err }, failure)));

  app.addHook('onReady', async () => {
    job = new Cron(pattern, { protect: true, unref: true }, tick);
  });
  app.addHook('onClose', async () => {
    job?.stop();
    await running;
    if (job && runsOnClose) await tick();
  });
}
