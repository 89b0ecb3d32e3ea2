import { once } from 'node:events';
import { buildApp } from '../app.js';
import { currentDataset } from '../licenses/queries.js';
import { createLogger } from '../logger.js';
import { loadSample } from '../sample/loadSample.js';

export async function start({ db, settings }) {
  if (!settings.licenseSource && !(await currentDataset(db))) {
    await loadSample(db);
  }
  const app = await buildApp({ db, logger: createLogger(), settings });
  try {
    const address = await app.listen({
      host: settings.host,
      port: settings.port,
    });
    console.log(`Liquor Search is running at ${address}`);
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  } finally {
    await app.close();
  }
}
