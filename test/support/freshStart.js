import { openApp } from 'journey-driver';
import { startWorld } from './world.js';

/** Gives each test a new server, as `it.world`, and a freshly installed app, as `it.app`. */
export function freshStart(settings) {
  const it = {};
  beforeEach(async () => {
    it.world = await startWorld(settings);
    it.app = await openApp(it.world.network.url);
  });
  afterEach(async () => {
    try {
      await it.app.close();
    } finally {
      await it.world.stop();
    }
  });
  return it;
}
