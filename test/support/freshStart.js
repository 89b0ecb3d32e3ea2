import { keepDriverOpen, openApp } from 'journey-driver';
import { startWorld } from './world.js';

/**
 * Gives each test a server as it first started, as `scene.world`, and a freshly
 * installed app, as `scene.app`.
 */
export function freshStart(settings, { sampleReports, ...device } = {}) {
  const scene = {};
  let closeDriver;
  beforeAll(async () => (closeDriver = await keepDriverOpen()));
  beforeEach(async () => {
    if (!(await scene.world?.reset())) {
      await scene.world?.stop();
      scene.world = await startWorld(settings, { sampleReports });
    }
    scene.app = await openApp(scene.world.network.url, device);
  });
  afterEach(() => scene.app.close());
  afterAll(() => Promise.all([scene.world?.stop(), closeDriver()]));
  return scene;
}
