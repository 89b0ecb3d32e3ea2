import { launchChromium } from '../support/chromium.js';
import { sendComplaint } from '../support/http.js';
import { newComplaint } from '../support/complaints.js';
import { linkAsHolder, signIn } from '../support/permitHolders.js';
import { startWorld } from '../support/world.js';
import { openDesk } from './openDesk.js';

/** Gives each test the sample with its reports, as `world`, and a new `desk`. */
export function deskScene(options) {
  let browser;
  let windows = [];
  const scene = {
    async claim(email, permitNumber) {
      const { mail, server } = scene.world;
      const token = await signIn(server.url, mail, email);
      await linkAsHolder(server.url, token, permitNumber);
      return token;
    },
    /** Another reviewer's desk, signed in. `role` is what `reviewer add` takes. */
    async colleague(email, ...role) {
      const { mail, server } = scene.world;
      await server.run('reviewer', 'add', email, ...role);
      const desk = await openDesk(browser, scene.world, options);
      windows.push(desk);
      await desk.resume(email, await signIn(server.url, mail, email));
      return desk;
    },
    file: async (changes) =>
      (await sendComplaint(scene.world.server.url, newComplaint(changes))).body,
  };
  beforeAll(async () => {
    [browser, scene.world] = await Promise.all([
      launchChromium(),
      startWorld({}, { sampleReports: true }),
    ]);
  });
  beforeEach(async () => {
    await scene.world.reset();
    scene.desk = await openDesk(browser, scene.world, options);
    windows = [scene.desk];
  });
  afterEach(() => Promise.all(windows.map((desk) => desk.close())));
  afterAll(() => Promise.all([browser.close(), scene.world.stop()]));
  return scene;
}
