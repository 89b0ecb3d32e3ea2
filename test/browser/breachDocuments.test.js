import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import {
  DEMO_HOLDER_EMAIL,
  DEMO_PERMIT,
  DEMO_SECOND_PERMIT,
} from '../../server/sample/demo.js';
import { openBreachForm, staffedPermits } from '../support/breachScenes.js';
import { describeInChromium } from '../support/chromium.js';
import { freshStart } from '../support/freshStart.js';
import { signInFromSettings } from '../support/steps.js';

describeInChromium('what a holder takes away', () => {
  const scene = freshStart();

  test('a printed page that is only the report, and a CSV of one premises', async () => {
    const { app } = scene;
    const { page } = app;
    const permits = [DEMO_PERMIT, DEMO_SECOND_PERMIT];
    const { employee } = await staffedPermits(scene, permits);
    const description = 'A guest wrote <b>this</b> on the wall, señor.';
    await employee.file(DEMO_PERMIT);
    const { body } = await employee.file(DEMO_SECOND_PERMIT, { description });
    await openBreachForm(scene, DEMO_HOLDER_EMAIL);
    await app.press('Back');
    await app.press('My reports');
    await app.press('Breach of peace');
    await app.press(/^Breach reports by premises/);
    await app.see('2 reports');
    await app.press('Filter by premises');
    await app.press(new RegExp(DEMO_SECOND_PERMIT));
    await app.see('1 report');

    const download = page.waitForEvent('download');
    await app.press('Export CSV');
    const file = readFileSync(await (await download).path(), 'utf8');
    expect(file).toMatch(/^\uFEFFrefCode,/);
    expect(parse(file, { bom: true, columns: true })).toMatchObject([
      { description, refCode: body.refCode },
    ]);

    await app.press(/El Paso/);
    await app.see(description);
    await page.emulateMedia({ media: 'print' });
    const printed = await page.locator('body').innerText();
    expect(printed).toMatch(`Breach of peace report ${body.refCode}`);
    expect(printed).toContain(description);
    expect(printed).not.toMatch(/Resend|Share|Print/);

    await page.emulateMedia({ media: 'screen' });
    await app.press('Back');
    await page.locator('.print-sheet').waitFor({ state: 'detached' });
  });

  test('the employees’ code of each permit, as a CSV', async () => {
    const { app } = scene;
    const permits = [DEMO_PERMIT, DEMO_SECOND_PERMIT];
    const { holder } = await staffedPermits(scene, permits);
    await signInFromSettings(scene, DEMO_HOLDER_EMAIL);
    await app.press('My permits');
    const download = app.page.waitForEvent('download');
    await app.press('Export codes (CSV)');
    const file = readFileSync(await (await download).path(), 'utf8');
    const codes = (rows) => rows.map((row) => [row.permitNumber, row.authCode]);
    expect(codes(parse(file, { bom: true, columns: true }))).toEqual(
      codes(await holder.links()),
    );
  });

  test('a code that the browser will not copy is told of in plain words', async () => {
    const { app } = scene;
    await staffedPermits(scene);
    await signInFromSettings(scene, DEMO_HOLDER_EMAIL);
    await app.press('My permits');
    // As on a page that is not served over HTTPS.
    await app.page.evaluate(() => {
      delete globalThis.Navigator.prototype.clipboard;
      delete globalThis.Navigator.prototype.share;
    });
    await app.press('Share code');
    await app.see(app.t('common.failed'));
  });

  test.each([
    ['is copied', ['clipboard-read', 'clipboard-write']],
    ['is shown, where it cannot be copied', []],
  ])('a report too long for a mailto: link %s', async (_, permissions) => {
    const { app } = scene;
    const description = 'Se peleó con el guardia. '.repeat(60).trim();
    await app.page.context().grantPermissions(permissions);
    await app.press('Breach of Peace');
    await app.press('Write the report now');
    await app.type('Description', description);
    await app.press('E-mail the regulator');
    await app.see(/paste it into the e-mail first\.$/);
    const text = await (permissions.length > 0
      ? app.page.evaluate(() => globalThis.navigator.clipboard.readText())
      : app.valueOf('Text of the e-mail'));
    expect(text).toContain(description);
    const [link] = await app.openedLinks();
    expect(link).toMatch(
      /^mailto:breachofpeace@tabc\.texas\.gov\?subject=Breach/,
    );
    expect(link.length).toBeLessThan(1900);
  });
});
