import { writeAsEmployee } from '../support/breachScenes.js';
import { describeInChromium } from '../support/chromium.js';
import { freshStart } from '../support/freshStart.js';
import { makePhoto } from '../support/photos.js';
import {
  REF_CODE,
  WHAT_HAPPENED,
  WHAT_I_SAW,
  writeComplaint,
} from '../support/steps.js';
import { FOLLOW_UP_KEY } from '../support/steps/followUp.js';

/** Runs in the page, and does what Chromium does when it is set to block site data. */
function blockSiteData() {
  for (const name of ['indexedDB', 'localStorage', 'sessionStorage']) {
    Object.defineProperty(globalThis, name, {
      get() {
        throw new DOMException('Access is denied.', 'SecurityError');
      },
    });
  }
}

describeInChromium('a browser’s storage', () => {
  const scene = freshStart();

  /** Resolves to whether the browser asked, and answers that it should stay. */
  async function asksBeforeReload() {
    const { page } = scene.app;
    let isAsked = false;
    const stay = (dialog) => dialog.dismiss().then(() => (isAsked = true));
    page.once('dialog', stay);
    await page.evaluate(() => {
      globalThis.isOldPage = true;
      setTimeout(() => globalThis.location.reload());
    });
    const isNewPage = () =>
      page.evaluate(() => !globalThis.isOldPage).catch(() => false);
    await scene.app.until(async () => isAsked || (await isNewPage()));
    page.off('dialog', stay);
    return isAsked;
  }

  test('when it is blocked, a report is filed from memory, and the app says that nothing is kept', async () => {
    const { app, world } = scene;
    await app.page.addInitScript(blockSiteData);
    await app.relaunch();
    await app.see('This browser will keep nothing');
    await writeComplaint(app);
    await app.addPhoto(await makePhoto());
    await app.seeImage('Photo 1');
    expect(await asksBeforeReload()).toBe(true);
    await app.setOnline(false);
    await app.press('Submit report');
    await app.see('Will send when online');
    expect(await app.texts(/is saved/)).toEqual([]);
    await app.setOnline(true);
    await app.see(FOLLOW_UP_KEY);
    expect(world.sql('select id from photos')).toHaveLength(1);
    expect(await asksBeforeReload()).toBe(true);
  });

  test('when it is full, the form says that the draft is not saved', async () => {
    const { app } = scene;
    await app.page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          globalThis.localStorage.setItem(size, 'x'.repeat(size));
        } catch {
          // There may still be room for the next size.
        }
      }
    });
    await writeComplaint(app);
    await app.see('Your draft is not saved');
    expect(await app.texts(/your draft is saved here/)).toEqual([]);
  });

  test('a reload asks only if it would lose something, and no field has its spelling checked', async () => {
    const { app } = scene;
    await writeComplaint(app);
    const checked = await app.page
      .getByRole('textbox')
      .evaluateAll(
        (fields) =>
          fields.filter(
            ({ spellcheck, type }) => spellcheck && /^text/.test(type),
          ).length,
      );
    expect(checked).toBe(0);
    expect(await asksBeforeReload()).toBe(false);

    await app.press('Continue it');
    await app.press('Keep nothing on this phone');
    expect(await asksBeforeReload()).toBe(true);
    await app.press('Submit report');
    await app.see(FOLLOW_UP_KEY);
    expect(await asksBeforeReload()).toBe(true);
  });

  test('a second tab follows the first: its draft, its report and its removal', async () => {
    const { app } = scene;
    await writeComplaint(app);
    const other = await app.page.context().newPage();
    await other.goto(app.page.url());
    const press = (name) => other.getByRole('button', { name }).first().click();
    await press('Continue it');
    const description = other.getByRole('textbox', { name: 'Description' });
    expect(await description.inputValue()).toBe(WHAT_I_SAW);

    await app.press('Submit report');
    const refCode = await app.see(REF_CODE);
    await app.until(async () => (await description.inputValue()) === '');
    await press('Back');
    await press(/^My reports/);
    await press(`Remove ${refCode}`);
    await press('Remove it');
    await app.see('This report is no longer on this device');
  });

  test('a tab that was left open follows a sign-in, a breach draft and a sign-out', async () => {
    const { app } = scene;
    const other = await app.page.context().newPage();
    await other.goto(app.page.url());
    await other.getByText(/^This is a trial/).waitFor();
    await writeAsEmployee(scene);

    await other.getByRole('button', { name: 'Continue it' }).click();
    const description = other.getByRole('textbox', { name: 'Description' });
    await app.until(
      async () => (await description.inputValue()) === WHAT_HAPPENED,
    );
    await description.fill('Corrected in the other tab.');
    await app.until(async () =>
      (await app.valueOf('Description')).startsWith('Corrected'),
    );

    await app.press('Back');
    await app.press('Settings');
    await app.press(/^Sign out/);
    await other.getByRole('button', { name: 'Send me a code' }).waitFor();
    expect(await other.content()).not.toMatch(/Corrected|sam@people/);
  });

  test('a video and a damaged photo are told apart, and named', async () => {
    const { app } = scene;
    await writeComplaint(app);
    const chooser = app.page.waitForEvent('filechooser');
    await app.press('Choose photo');
    const buffer = Buffer.from('No picture');
    await (
      await chooser
    ).setFiles([
      { buffer, mimeType: 'video/mp4', name: 'fight.mp4' },
      { buffer, mimeType: 'image/jpeg', name: 'door.jpg' },
    ]);
    await app.see(
      /^A video cannot be attached\. Keep it, and mention it.* “door\.jpg” could not be read/,
    );
  });
});
