import { openApp } from 'journey-driver';
import { startWorld } from './world.js';

/** Gives each test a new server, as `scene.world`, and a freshly installed app, as `scene.app`. */
export function freshStart(settings, device) {
  const scene = {};
  beforeEach(async () => {
    scene.world = await startWorld(settings);
    scene.app = await openApp(scene.world.network.url, device);
  });
  afterEach(async () => {
    try {
      await scene.app.close();
    } finally {
      await scene.world.stop();
    }
  });
  return scene;
}
