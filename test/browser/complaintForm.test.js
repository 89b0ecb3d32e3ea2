import { readFileSync } from 'node:fs';
import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import {
  cornersOf,
  makePhoto,
  PHOTO_OWNER,
  UPRIGHT,
} from '../support/photos.js';
import {
  ARMADILLO,
  REF_CODE,
  SEARCH_BOX,
  WHAT_I_SAW,
  writeComplaint,
} from '../support/steps.js';

describeJourney('the violation form in a browser', () => {
  const scene = freshStart();
  const focused = () => scene.app.page.locator(':focus');

  const tapTwice = (name) =>
    scene.app.page.getByRole('button', { name }).first().dblclick();

  test('moves focus to the first error', async () => {
    const { app } = scene;
    await app.press('Report a Violation');
    await app.press('Submit report');
    await focused()
      .getByText(/^Choose a business, or type/)
      .waitFor();

    await app.press('Type a place');
    await app.type('Name of the place', 'Corner Tap');
    await app.press('Submit report');
    await focused().and(app.page.getByLabel('Address')).waitFor();
  });

  test('takes a double tap as one', async () => {
    const { app } = scene;
    await app.press('Report a Violation');
    await app.press('Find the business');
    await app.type(SEARCH_BOX, 'MB 5501');
    await tapTwice(ARMADILLO);
    await app.see('412 Jackalope St, Austin');

    for (const number of [1, 2]) {
      await app.addPhoto(await makePhoto());
      await app.seeImage(`Photo ${number}`);
    }
    await tapTwice('Remove photo 1');
    expect(await app.controlNames(/^Remove photo/)).toHaveLength(1);
  });

  test('files a HEIC that the browser cannot show, without its metadata', async () => {
    const { app, world } = scene;
    await writeComplaint(app);
    await app.addPhoto(readFileSync('server/test/complaints/sideways.heic'));
    await app.see('No preview');
    await app.press('Submit report');
    await app.see(REF_CODE);

    expect(world.sent('/complaints')[0].body).not.toContain(PHOTO_OWNER);
    const [{ jpeg }] = world.sql('select * from photos');
    expect(await cornersOf(jpeg)).toEqual(UPRIGHT);
  });

  test('keeps a past time over a restart, and refuses a half-typed one', async () => {
    const { app } = scene;
    const time = app.page.getByLabel('Date and time');
    const earlier = `${new Date(Date.now() - 2e8).toISOString().slice(0, 10)}T21:37`;
    await app.press('Report a Violation');
    await time.fill(earlier);
    await app.relaunch();
    await app.press('Continue it');
    expect(await time.inputValue()).toBe(earlier);

    await time.press('Backspace');
    await app.press('Submit report');
    await app.see('Enter the date and time.');
  });

  test('is brought back by neither Back nor Forward after Exit', async () => {
    const { app } = scene;
    const { page } = app;
    await writeComplaint(app);
    await app.press('Exit');
    await app.see('Calendar');
    expect(await page.title()).toBe('Calendar');

    for (const step of ['goForward', 'goBack', 'goForward']) {
      await page[step]();
      await page.waitForTimeout(300);
      expect(await page.content()).not.toContain(WHAT_I_SAW);
    }
  });

  test('asks before the browser’s Back erases what is not saved', async () => {
    const { app } = scene;
    await writeComplaint(app);
    await app.press('Keep nothing on this phone');
    await app.page.goBack();
    await app.press('Stay');
    expect(await app.valueOf('Description')).toBe(WHAT_I_SAW);

    await app.page.goBack();
    await app.press('Leave and erase');
    await app.press('Report a Violation');
    expect(await app.valueOf('Description')).toBe('');
  });
});
