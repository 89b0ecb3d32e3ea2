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
    await answer('Issue and print');
    await page.waitForFunction(() => globalThis.prints === 1);
    await page.emulateMedia({ media: 'print' });
    const letters = await page.getByRole('article').allInnerTexts();
    expect(letters).toHaveLength(2);
    expect(letters[0]).toContain('215 Calle Imaginaria\nSan Antonio, TX 78205');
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
    const { go, role, see, signIn, type } = scene.desk;
    await signIn();
    await go('Statistics');
    await role('row', /^Gambling 3 1 /).waitFor();
    await role('combobox', 'Kind').selectOption('Breach of peace report');
    await role('row', /^Gambling/).waitFor({ state: 'hidden' });
    await role('row', /^Breach of peace 7 2 /).waitFor();
    await type('Received until', '2001-01-01');
    await see('No reports to count');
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
    await page.keyboard.type('nHalf a thought');
    await page.clock.fastForward('29:00');
    await see('Still there?');
    await page.keyboard.press('Shift');
    await page.clock.fastForward('27:00');
    expect(await role('button', 'Sign out').isVisible()).toBe(true);
    await page.clock.fastForward('03:10');
    await see('You were signed out after 30 idle minutes.');
    expect(await page.content()).not.toMatch(/fictional|Half a thought/);
    await signIn();
    await see('Unsent draft');
  });
});
