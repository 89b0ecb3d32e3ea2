// Takes the manual's pictures from the running app and desk, on the sample. The
// map's streets are those of the Census Bureau's zips that the arguments name.
import sharp from 'sharp';
import { openDesk } from '../test/desk/openDesk.js';
import { launchChromium } from '../test/support/chromium.js';
import { openApp } from '../test/support/drivers/browser.js';
import { searchFor } from '../test/support/steps.js';
import { takeTour } from '../test/support/tour.js';
import { startWorld } from '../test/support/world.js';

const SHOWN = ['home', 'search', 'business', 'report', 'breach'];
// Long enough for a snack bar to go.
const SETTLE_MS = 4500;

async function save(page, name) {
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}

async function takeApp(tour) {
  const world = await startWorld();
  const app = await openApp(world.network.url, { deviceScaleFactor: 2 });
  try {
    await takeTour(tour, { app, world }, async (name) => {
      if (!SHOWN.includes(name)) return;
      await app.page.mouse.move(195, 400);
      await app.page.mouse.wheel(0, -5000);
      await save(app.page, name);
    });
  } finally {
    await Promise.all([app.close(), world.stop()]);
  }
}

async function takeMap(streetFiles) {
  const world = await startWorld();
  await world.server.run('import', 'streets', ...streetFiles);
  const app = await openApp(world.network.url, { deviceScaleFactor: 2 });
  try {
    await searchFor(app, '78701');
    await app.press('Near me');
    await app.press('Map');
    await app.press(/^\d+ businesses/);
    await save(app.page, 'map');
  } finally {
    await Promise.all([app.close(), world.stop()]);
  }
}

async function takeDesk() {
  const world = await startWorld({}, { sampleReports: true });
  const browser = await launchChromium();
  try {
    const desk = await openDesk(browser, world, { deviceScaleFactor: 1.5 });
    await desk.signIn();
    await save(desk.page, 'desk');
  } finally {
    await Promise.all([browser.close(), world.stop()]);
  }
}

await Promise.all([
  ...['searching', 'writingComplaint', 'breach'].map(takeApp),
  takeMap(process.argv.slice(2)),
  takeDesk(),
]);
