import { keepDriverOpen, openApp } from 'journey-driver';
import { startWorld } from './world.js';

// One server and one browser serve all the tests of a file, or of a batch of files.
let closeDriver, world;
afterAll(() => Promise.all([world?.stop(), closeDriver?.()]));

/**
 * Gives each test a server as it first started, as `scene.world`, and a freshly
 * installed app, as `scene.app`.
 */
export function freshStart(device) {
  const scene = {};
  beforeEach(async () => {
    closeDriver ??= await keepDriverOpen();
    if (!(await world?.reset())) {
      await world?.stop();
      world = await startWorld();
    }
    scene.world = world;
    scene.app = await openApp(world.network.url, device);
  });
  afterEach(() => scene.app.close());
  return scene;
}
