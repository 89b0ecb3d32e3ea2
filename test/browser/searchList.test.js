import { describeInChromium } from '../support/chromium.js';
import { freshStart } from '../support/freshStart.js';
import { searchFor } from '../support/steps.js';

describeInChromium('the list of results', () => {
  const scene = freshStart();

  test('Back from a business returns to the same rows', async () => {
    const { app } = scene;
    const { mouse } = app.page;
    const rowInTheMiddle = () =>
      app.page.evaluate(
        () =>
          globalThis.document
            .elementFromPoint(200, 500)
            .closest('[role=button]')?.ariaLabel,
      );
    await searchFor(app, 'austin');
    await app.see(/businesses in Austin$/);
    const first = await app.until(rowInTheMiddle);
    await mouse.move(200, 500);
    await mouse.wheel(0, 1200);
    // The list has settled once the same new row is there twice running.
    let row;
    await app.until(async () => {
      const before = row;
      row = await rowInTheMiddle();
      return row && row !== first && row === before;
    });

    await mouse.click(200, 500);
    await app.see('Public violations');
    await app.press('Back');
    await app.until(async () => (await rowInTheMiddle()) === row);
  });

  test('reconnecting leaves the list where it was', async () => {
    const { app, world } = scene;
    const scrolled = () =>
      app.page.evaluate(() =>
        Math.max(
          ...[...globalThis.document.querySelectorAll('div')].map(
            ({ scrollTop }) => scrollTop,
          ),
        ),
      );
    await searchFor(app, 'austin');
    await app.see(/businesses in Austin$/);
    await app.relaunch();
    await app.see('Liquor Search');
    world.network.set('refuse');
    await searchFor(app, 'austin');
    await app.see(/^These results were saved/);
    await app.page.mouse.move(200, 500);
    await app.page.mouse.wheel(0, 5000);
    await app.see(app.t('common.moreFailed'));

    world.network.set('pass');
    await app.gone('Offline');
    await app.gone(app.t('common.moreFailed'));
    await app.until(() =>
      world.network.requests.some(
        ({ status, url }) => status === 200 && url.endsWith('page=2'),
      ),
    );
    expect(await scrolled()).toBeGreaterThan(1000);
  });
});
