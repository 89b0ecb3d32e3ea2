import { keepAddress, keepDriverOpen, openApp } from 'journey-driver';
import { freshWorld } from './freshWorld.js';

let closeDriver;
afterAll(() => closeDriver?.());

/**
 * Gives each test a server as it first started, as `scene.world`, and a freshly
 * installed app, as `scene.app`.
 */
export function freshStart(device) {
  const scene = {};
  beforeEach(async () => {
    closeDriver ??= await keepDriverOpen();
    scene.world = await freshWorld({ keepAddress });
    scene.app = await openApp(scene.world.network.url, device);
  });
  afterEach(() => scene.app.close());
  return scene;
}
