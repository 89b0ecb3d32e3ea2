import { openApp } from 'journey-driver';
import { describeInChromium } from '../support/chromium.js';
import { freshStart } from '../support/freshStart.js';
import { makePhoto } from '../support/photos.js';
import { savedOn, WHAT_I_SAW, writeComplaint } from '../support/steps.js';

describeInChromium('a tab that an earlier test used', () => {
  const scene = freshStart();

  test('has none of its records, photos, cookies, history or cached files', async () => {
    const { app: earlier, world } = scene;
    const { url } = world.network;
    const context = earlier.page.context();
    await context.addCookies([{ name: 'visitor', url, value: '42' }]);
    await writeComplaint(earlier);
    await earlier.addPhoto(await makePhoto());
    await earlier.until(async () => {
      const { photos, text } = await savedOn(earlier);
      return photos.length > 0 && text.includes(WHAT_I_SAW);
    });
    await earlier.setOnline(false);
    await earlier.close();
    await world.reset({ keepAddress: true });

    const app = (scene.app = await openApp(url));
    expect(app.page).toBe(earlier.page);
    const { photos, text } = await savedOn(app);
    expect(photos).toEqual([]);
    expect(text).not.toContain(WHAT_I_SAW);
    expect(await context.cookies()).toEqual([]);
    expect(await app.page.evaluate(() => globalThis.history.length)).toBe(2);
    expect(
      world.network.requests.filter((sent) => /beyondHome.*js/.test(sent.url)),
    ).toMatchObject([{ status: 200 }]);
  });
});
