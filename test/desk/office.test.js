import { readFileSync } from 'node:fs';
import { DEMO_PERMIT, OTHER_PERMIT } from '../../server/sample/demo.js';
import { describeInChromium } from '../support/chromium.js';
import { call } from '../support/http.js';
import { deskScene } from './deskScene.js';

describeInChromium('the desk’s other pages', () => {
  const scene = deskScene();

  test('claims are approved and refused, and the rest get letters that work', async () => {
    const { admin, answer, dialog, go, page, press, see, signIn, type } =
      scene.desk;
    const token = await scene.claim('ana@moonrise.example', OTHER_PERMIT);
    await scene.claim('bo@mail.example', '5552005');
    await scene.claim('cy@mail.example', '5552006');
    await scene.claim('di@mail.example', '5552007');
    await signIn();
    await go('Claims');
    await press('Approve: bo@mail.example');
    await answer('Approve');
    await press('Refuse: cy@mail.example');
    await answer('Refuse');

    await press(/^Domain of Moonrise/);
    await type('E-mail domain', 'gmail.com');
    await press('Record domain', dialog);
    await see('Anyone can get an address at that domain');
    await type('E-mail domain', 'moonrise.example');
    await answer('Record domain');
    await see('Domain moonrise.example');
    await press(/^Domain of Moonrise/);
    await press('Withdraw a domain that was wrong');
    await answer('Withdraw domain');
    await answer('Cancel');
    expect((await admin('permit-links')).items[0].holderDomain).toBeNull();

    await press('Print 2 waiting letters');
    await answer('Print');
    await page.waitForFunction(() => globalThis.prints === 1);
    await page.emulateMedia({ media: 'print' });
    const letters = await page.getByRole('article').allInnerTexts();
    expect(letters).toHaveLength(2);
    expect(letters[0]).toContain('215 Calle Imaginaria\nSan Antonio, TX 78205');
    await page.emulateMedia({ media: 'screen' });
    await answer('Yes, mark as issued');
    await see('No letters waiting');
    const [code] = /^[0-9A-Z]{8}$/m.exec(letters[0]);
    await call(`${scene.world.server.url}/permit-links/confirm`, {
      json: { code, permitNumber: OTHER_PERMIT },
      token,
    });
    const { items } = await admin('permit-links');
    expect(items.map(({ state }) => state)).toEqual([
      'linked',
      'linked',
      'revoked',
      'pending',
    ]);
  });

  test('a business shows its nights, withdraws a case and leads to the queue', async () => {
    const { answer, go, press, role, see, signIn, type } = scene.desk;
    await signIn();
    await go('Businesses');
    await type('Search businesses', DEMO_PERMIT);
    await role('link', /^The Copper Armadillo/).click();
    await see(
      '4 reports · 1 night with a fight that the holder did not report',
    );
    await press(/^Withdraw Required sign/);
    await answer('Withdraw case');
    const url = `${scene.world.server.url}/businesses/b${DEMO_PERMIT}`;
    expect((await call(url)).body.violations).toMatchObject([
      { category: 'Sale during prohibited hours' },
    ]);
    await press('Work these in the queue');
    await see('1–4 of 4');
  });

  test('statistics follow their filters', async () => {
    const { go, page, role, see, signIn, type } = scene.desk;
    await signIn();
    await go('Statistics');
    await role('row', /^Gambling 3 1 /).waitFor();
    await role('combobox', 'Kind').selectOption('Breach of peace report');
    await role('row', /^Gambling/).waitFor({ state: 'hidden' });
    await role('row', /^Breach of peace 7 2 /).waitFor();
    await role('table', 'Most reported businesses')
      .getByRole('link')
      .first()
      .waitFor();
    await role('table', 'Open, by assignee').getByText('Unassigned').waitFor();
    await role('combobox', 'County').selectOption('Loving');
    await see('No reports to count');
    await page.emulateMedia({ media: 'print' });
    await role('button', 'Remove Loving').waitFor();
    await page.emulateMedia({ media: 'screen' });
    await scene.desk.press('Remove Loving');
    await see('By county');
    await type('Received until', '2001-01-01');
    await see('No reports to count');
  });

  test('letters wait until they are known to have printed, and a batch holds only its own', async () => {
    const { admin, answer, dialog, go, page, press, see, signIn } = scene.desk;
    await scene.claim('ana@moonrise.example', OTHER_PERMIT);
    await scene.claim('bo@mail.example', '5552005');
    const due = async () => (await admin('permit-links?letter=due')).total;
    await signIn();
    await go('Claims');
    const loseReply = async (route) => route.fetch().then(() => route.abort());
    await page.route('**/letters', loseReply, { times: 1 });
    await press('Print 2 waiting letters');
    await press('Print', dialog);
    await see('Try again', dialog);
    expect(await due()).toBe(2);
    await answer('Try again');
    await see('Did 2 letters come out');
    expect(await scene.desk.asksBeforeReload()).toBe(true);
    await answer('No, keep them waiting');

    await press('Letter: bo@mail.example');
    await answer('Print');
    await see('Did 1 letter come out');
    expect(await page.locator('.letter').count()).toBe(1);
    await answer('Yes, mark as issued');
    expect(await due()).toBe(1);

    await scene.desk.type('E-mail address', 'ana');
    await page.keyboard.press('Enter');
    await see('Could not load the claims');
    expect(await page.getByText('No letters waiting').count()).toBe(0);
  });

  test('the audit record is filtered by code and day, and exported', async () => {
    const { answer, go, listed, page, press, role, see, signIn, type } =
      scene.desk;
    await signIn();
    const [{ id, refCode }] = await listed('open=true&sort=priority');
    await scene.desk.opened(refCode);
    await go('Audit record');
    await type('Reference code', refCode);
    await page.keyboard.press('Enter');
    await role('combobox', 'What').selectOption('Report opened');
    await see('1–1 of 1');
    expect(await page.innerText('main')).not.toContain(id);
    await press('Export');
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      answer('Export'),
    ]);
    expect(readFileSync(await file.path(), 'utf8')).toContain(refCode);
    await type('Until', '2001-01-01');
    await see('No entries match');
  });

  test('runs where the browser blocks site data, and says that nothing is kept', async () => {
    const { page, rows, see, signIn } = scene.desk;
    await page.addInitScript(() => {
      for (const name of ['localStorage', 'sessionStorage']) {
        Object.defineProperty(globalThis, name, {
          get() {
            throw new DOMException('Access is denied.', 'SecurityError');
          },
        });
      }
    });
    await signIn();
    await see('nothing will be kept');
    await scene.desk.press('All');
    await see('1–25 of 34');
    expect(await rows.count()).toBe(25);
  });

  test('asks before an unsent note is lost to a reload or a sign-out', async () => {
    const { answer, asksBeforeReload, pane, press, see, signIn, write } =
      scene.desk;
    await signIn();
    await pane.getByText('fictional').first().waitFor();
    expect(await asksBeforeReload()).toBe(false);
    await write('n', 'Half a thought');
    expect(await asksBeforeReload()).toBe(true);
    await press('Sign out');
    await see('Sign out with unfinished work?');
    await answer('Sign out');
    await see('Sign in to the desk');
  });

  test('only a reviewer gets in, and the browser keeps nothing that lasts', async () => {
    const { page, pane, press, see, signIn, token } = scene.desk;
    await signIn('someone@mail.example');
    await see('someone@mail.example is not a reviewer');
    await signIn();
    await pane.getByText('fictional').first().waitFor();
    const stored = () =>
      page.evaluate(async () => [
        ...Object.keys({ ...localStorage }),
        ...(await globalThis.indexedDB.databases()),
        ...(await globalThis.caches.keys()),
        ...Object.values({ ...sessionStorage }).flatMap((value) =>
          Object.keys(JSON.parse(value)),
        ),
      ]);
    expect(await stored()).toEqual(['activeAt', 'email', 'token']);
    const held = { token: await token() };
    await Promise.all([page.waitForResponse(/sign-out/), press('Sign out')]);
    expect(await stored()).toEqual([]);
    const url = `${scene.world.server.url}/admin/queue`;
    expect((await call(url, held)).status).toBe(401);
  });

  test('it warns, signs out after 30 idle minutes, and gives an unsent note back', async () => {
    const { page, pane, role, see, signIn } = scene.desk;
    await page.clock.install();
    await signIn();
    await pane.getByText('fictional').first().waitFor();
    await scene.desk.write('n', 'Half a thought');
    await page.clock.fastForward('29:00');
    await see('Still there?');
    await page.keyboard.press('Shift');
    await page.clock.fastForward('27:00');
    expect(await role('button', 'Sign out').isVisible()).toBe(true);
    await page.clock.fastForward('03:10');
    await see('You were signed out after 30 idle minutes.');
    expect(await page.content()).not.toMatch(/fictional|Half a thought/);
    expect(await scene.desk.asksBeforeReload()).toBe(true);
    await signIn();
    await see('Unsent draft');
  });
});
