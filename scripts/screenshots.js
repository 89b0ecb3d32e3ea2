// Takes the README's pictures from the running app, on the sample.
import sharp from 'sharp';
import { openApp } from '../test/support/drivers/browser.js';
import { takeTour } from '../test/support/tour.js';
import { startWorld } from '../test/support/world.js';

const SHOWN = ['home', 'search', 'business', 'report', 'breach'];
const SETTLE_MS = 4500;

for (const tour of ['searching', 'reporting', 'holding']) {
  const world = await startWorld();
  const app = await openApp(world.network.url, { deviceScaleFactor: 2 });
  try {
    await takeTour(tour, { app, world }, async (name) => {
      if (!SHOWN.includes(name)) return;
      await app.page.mouse.move(195, 400);
      await app.page.mouse.wheel(0, -5000);
      await app.page.waitForTimeout(SETTLE_MS);
      await sharp(await app.page.screenshot())
        .png({ palette: true })
        .toFile(`docs/screenshots/${name}.png`);
    });
  } finally {
    await app.close();
    await world.stop();
  }
}
