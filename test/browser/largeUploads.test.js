import { describeInChromium } from '../support/chromium.js';
import { freshStart } from '../support/freshStart.js';
import { makePhoto } from '../support/photos.js';
import { REF_CODE, writeComplaint } from '../support/steps.js';

describeInChromium('a large upload from a browser', () => {
  const scene = freshStart();
  let photo;
  beforeAll(async () => {
    photo = await makePhoto({ grain: 40, height: 900, width: 1200 });
  });

  async function submit() {
    const { app, world } = scene;
    await app.page
      .context()
      .addCookies([{ name: 'visitor', url: world.network.url, value: '42' }]);
    await writeComplaint(app);
    await app.addPhoto(photo);
    await app.seeImage('Photo 1');
    await app.press('Submit report');
  }

  /** The origin of each try, none of which may have had a cookie. */
  function origins() {
    const tries = scene.world.sent('/complaints').map(({ headers }) => headers);
    expect(tries.filter(({ cookie }) => cookie)).toEqual([]);
    return tries.map(({ origin }) => origin);
  }

  test('goes once, from the frame that sees its progress, and leaves no frame or history', async () => {
    const { app } = scene;
    await submit();
    await app.see(REF_CODE);
    expect(origins()).toEqual(['null']);
    expect(app.page.frames()).toHaveLength(1);
    await app.page.goBack();
    await app.see('Breach of Peace');
  });

  test('goes from the page where a stricter policy blocks the frame', async () => {
    const { app, world } = scene;
    await app.page.evaluate(() =>
      globalThis.document.head.insertAdjacentHTML(
        'beforeend',
        `<meta http-equiv="Content-Security-Policy" content="script-src 'self'">`,
      ),
    );
    await submit();
    await app.see(REF_CODE);
    expect(origins()).toEqual([world.network.url]);
  });

  test('is not sent again once it is removed', async () => {
    const { app, world } = scene;
    world.network.set(
      ({ method, url }) =>
        method === 'POST' && url === '/complaints' && 'stall',
    );
    await submit();
    await app.until(() => origins().length > 0);
    await app.press('Go to My Reports');
    await app.press('Remove the report about Corner Tap');
    await app.press('Remove it');
    await app.see('The report was stopped. It was not filed.');
    expect(origins()).toEqual(['null']);
  });
});
