import path from 'node:path';
import { accessFaults } from '../support/accessFaults.js';
import { describeInChromium } from '../support/chromium.js';
import { eventually } from '../support/eventually.js';
import { freshStart } from '../support/freshStart.js';
import { takeTour, TOUR_NAMES } from '../support/tour.js';
import { layoutFaults, setTextDoubled } from './layoutProbes.js';

const SCREENS = [
  { height: 568, width: 320 },
  { height: 1024, width: 768 },
  { height: 844, width: 390 },
];

/** A list lays itself out again a moment after a resize, so only lasting faults count. */
async function lasting(findFaults) {
  let faults;
  await eventually(
    async () => (faults = await findFaults()).length === 0,
    'no faults',
    2500,
  ).catch(() => {});
  return faults;
}

// With SCREENSHOTS=folder, each screen is also saved there at each size.
async function inspect(page, name) {
  const faults = [];
  for (const screen of SCREENS) {
    await page.setViewportSize(screen);
    for (const isDoubled of [true, false]) {
      await page.evaluate(setTextDoubled, isDoubled);
      const view = `${name}-${screen.width}${isDoubled ? '-doubled' : ''}`;
      const found = await lasting(() => page.evaluate(layoutFaults));
      faults.push(...found.map((fault) => `${view} ${fault}`));
      if (process.env.SCREENSHOTS) {
        await page.waitForTimeout(250);
        await page.screenshot({
          path: path.join(process.env.SCREENSHOTS, `${view}.png`),
        });
      }
    }
  }
  const found = await lasting(() => accessFaults(page));
  return [...faults, ...found.map((fault) => `${name} ${fault}`)];
}

/** Declares a test for each tour, on a `device` with a `language` and a `colorScheme`. */
export function lookAtTours(device) {
  const { language } = device;
  describeInChromium(
    `every screen in ${language}, at three widths and with text doubled`,
    () => {
      const scene = freshStart(device);

      test.each(TOUR_NAMES)(
        '%s: nothing is clipped, and axe finds nothing',
        async (tour) => {
          const faults = [];
          await takeTour(tour, scene, async (name) =>
            faults.push(
              ...(await inspect(scene.app.page, `${name}-${language}`)),
            ),
          );
          expect(faults).toEqual([]);
        },
        300_000,
      );
    },
  );
}
