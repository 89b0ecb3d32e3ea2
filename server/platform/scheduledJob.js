/**
 * Calls `run()` every `everyMs` while the app is up, never twice at once, and
 * logs the sentence `failure` if it fails. Closing the app calls `stop()` and
 * waits for a run that is under way.
 */
export function scheduledJob(
  app,
  { everyMs, failure, run, runsOnClose, runsOnStart, stop },
) {
  let running;
  let timer;
  const tick = () =>
    (running ??= Promise.resolve()
      .then(() => app.databaseVersion.isNewer || run())
      .catch((err) => app.log.error({ err }, failure))
      .finally(() => (running = undefined)));

  app.addHook('onReady', async () => {
    timer = setInterval(tick, everyMs).unref();
    if (runsOnStart) await tick();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await Promise.all([stop?.(), running]);
    if (timer && runsOnClose) await tick();
  });
}
