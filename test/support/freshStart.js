import { openApp } from 'journey-driver';
import { freshWorld } from './freshWorld.js';

/**
 * Gives each test a server as it first started, as `scene.world`, and a freshly
 * installed app, as `scene.app`.
 */
export function freshStart(device) {
  const scene = {};
  beforeEach(async () => {
    scene.world = await freshWorld();
    scene.app = await openApp(scene.world.network.url, device);
  });
  afterEach(() => scene.app.close());
  return scene;
}
