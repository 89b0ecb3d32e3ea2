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

  const tries = () => scene.world.sent('/complaints');

  test('goes in one request, with no cookie', async () => {
    await submit();
    await scene.app.see(REF_CODE);
    expect(tries().map(({ headers }) => headers.cookie)).toEqual([undefined]);
  });

  test('is not sent again once it is removed', async () => {
    const { app, world } = scene;
    world.network.set(
      ({ method, url }) =>
        method === 'POST' && url === '/complaints' && 'stall',
    );
    await submit();
    await app.until(() => tries().length > 0);
    await app.press('Go to My Reports');
    await app.press('Remove the report about Corner Tap');
    await app.press('Remove it');
    await app.see('The report was stopped. It was not filed.');
    expect(tries()).toHaveLength(1);
  });
});
