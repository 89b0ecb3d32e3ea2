import { Cron } from 'croner';
import Refresher from '../../refresh/Refresher.js';

const EVERY_FIVE_SECONDS = '*/5 * * * * *';

export default async function refreshPlugin(app) {
  if (!app.settings.licenseSource) return;
  const refresher = new Refresher(app);
  let ticking;
  let job;
  const tick = () =>
    (ticking = refresher
      .tick()
      .catch((err) => app.log.error({ err }, 'The refresh could not start.')));

  app.addHook('onReady', async () => {
    await tick();
    job = new Cron(EVERY_FIVE_SECONDS, { protect: true }, tick);
  });
  app.addHook('onClose', async () => {
    job?.stop();
    await Promise.all([refresher.stop(), ticking]);
  });
}
