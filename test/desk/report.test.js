import { randomUUID } from 'node:crypto';
import { newFollowUpKey } from '../../rules/followUp.js';
import { DEMO_PERMIT, OTHER_PERMIT } from '../../server/sample/demo.js';
import { describeInChromium } from '../support/chromium.js';
import { complaintForm } from '../support/complaints.js';
import { eventually } from '../support/eventually.js';
import { call } from '../support/http.js';
import { makePhoto } from '../support/photos.js';
import { deskScene } from './deskScene.js';

describeInChromium('a report on the desk', () => {
  const scene = deskScene();
  const reportWith = async (words) =>
    (await scene.desk.admin(`reports?q=${words}`)).items[0];

  test('keeps its reporter off the screen and the case file until asked, which is recorded', async () => {
    const { admin, find, page, press, role, see, signIn } = scene.desk;
    await signIn();
    const { refCode } = await reportWith('poker');
    const recorded = async (action) =>
      (await admin(`audit?refCode=${refCode}&action=${action}`)).total;
    const looks = () => recorded('reporter_details_opened');
    await find(refCode);
    await scene.desk.choose('p', 1);
    await see('Priority from Normal to Urgent');
    expect(await page.content()).not.toContain('Specimen');
    expect(await looks()).toBe(0);

    await press('Show reporter');
    await see('Sam Specimen');
    expect(await looks()).toBeGreaterThan(0);
    await press('Print case file');
    await page.waitForFunction(() => globalThis.prints === 1);
    expect(await recorded('report_printed')).toBe(1);
    await page.pdf();
    await eventually(
      async () => (await recorded('report_printed')) === 2,
      'the browser’s own Print',
    );
    await page.emulateMedia({ media: 'print' });
    expect(await page.locator('body').innerText()).toMatch(
      new RegExp(`^Case file ${refCode}.*poker.*Sam Specimen.*to Urgent`, 's'),
    );
    await page.emulateMedia({ media: 'screen' });

    await role('link', 'In the audit record').click();
    await role('cell', 'Report printed').first().waitFor();
    await role('link', refCode).first().click();
    await role('button', 'Show reporter').waitFor();
  });

  test('keeps a shown reporter in the text after a change, until they are hidden', async () => {
    const { choose, find, page, pane, press, see, signIn } = scene.desk;
    const { refCode } = await scene.file({
      anonymous: false,
      description: 'I am Rosa Vega, and I cook at this bar.',
      reporterName: 'Rosa Vega',
      reporterPhone: '512 555 0142',
    });
    await signIn();
    await find(refCode);
    await press('Show reporter');
    await see('I am Rosa Vega', pane);
    await choose('p', 1);
    await see(/^Priority from .* to Urgent/, pane);
    await see('I am Rosa Vega', pane);
    await press('Hide reporter');
    await see('I am [reporter]', pane);
    expect(await page.content()).not.toContain('Vega');
  });

  test('asks the reporter, never sends them a note, and shows their answer and photos', async () => {
    const { find, page, pane, press, see, signIn, type } = scene.desk;
    const { url } = scene.world.server;
    const followUpKey = newFollowUpKey();
    const photos = [await makePhoto()];
    const { refCode } = await scene.file({ followUpKey, photos });
    const pair = { followUpKey, refCode };
    await signIn();
    await find(refCode);
    await scene.desk.write('n', 'May be a rival');
    await page.keyboard.press('Escape');
    await scene.desk.write('m', 'Which night?');
    await page.keyboard.press('Control+Enter');
    await press('Add a note Unsent draft');
    await type('Private note', 'May be a rival bar');
    await press('Save note');
    await see('May be a rival bar', pane.locator('.history'));
    const thread = await call(`${url}/complaints/thread`, { json: pair });
    expect(thread.body.messages.map(({ text }) => text)).toEqual([
      'Which night?',
    ]);

    const text = '<b>Friday</b>';
    await call(`${url}/complaints/messages`, {
      body: complaintForm({ ...pair, id: randomUUID(), photos, text }),
      method: 'POST',
    });
    await page.reload();
    await see(text);
    await pane.getByRole('img').nth(1).click();
    const enlarged = scene.desk.dialog.getByRole('img');
    expect(await enlarged.evaluate((image) => image.naturalWidth)).toBe(64);
  });

  test('takes a status, an assignee, a case number and a hold, until the sign-in runs out', async () => {
    const { answer, find, press, see, signIn, type } = scene.desk;
    await signIn();
    await find((await reportWith('poker')).refCode);
    await scene.desk.choose('s', 2);
    await press(/^Assignee/);
    await answer('Assign to me');
    await press(/^Hold/);
    await answer('Put on hold');
    await press(/^Case number/);
    await type('Case number', ' A-17 ');
    await answer('Save');
    expect(await reportWith('poker')).toMatchObject({
      assignee: 'reviewer@agency.example',
      caseNumber: 'A-17',
      hold: true,
      status: 'under_review',
    });
    await press(/^Case number/);
    await type('Case number', '');
    await answer('Save');
    await see('Case number removed');

    await call(`${scene.world.server.url}/auth/sign-out`, {
      json: {},
      token: await scene.desk.token(),
    });
    await press('Show reporter');
    await see('Your sign-in has run out.');
  });

  test('stays on screen, marked, when it cannot be refreshed', async () => {
    const { find, page, pane, press, see, signIn } = scene.desk;
    await page.clock.install();
    await signIn();
    await find((await reportWith('poker')).refCode);
    await page.route('**/history', (route) => route.abort());
    await page.clock.fastForward('00:31');
    await see('this may be out of date', pane);
    await see('poker', pane);
    await page.unroute('**/history');
    await press('Try again', pane);
    await pane.getByText('out of date').waitFor({ state: 'detached' });
  });

  test('stores a note once when its reply is lost', async () => {
    const { admin, find, page, press, see, signIn } = scene.desk;
    await signIn();
    const { id, refCode } = await reportWith('poker');
    await find(refCode);
    const loseReply = async (route) => route.fetch().then(() => route.abort());
    await page.route('**/notes', loseReply, { times: 1 });
    await scene.desk.write('n', 'Rang the sheriff');
    await press('Save note');
    await press('Try again');
    await see('Rang the sheriff', page.locator('.history'));
    expect((await admin(`complaints/${id}/history`)).items).toHaveLength(1);
  });

  test('is attached to a suggested business, or closed as a duplicate of the same night’s', async () => {
    const { answer, find, press, see, signIn } = scene.desk;
    await signIn();
    await find((await reportWith('nephew')).refCode);
    await press('Attach to a business');
    await answer(/^Little Comet Cocktail Bar/);
    await see('Little Comet LLC');
    await see('Attached to Little Comet Cocktail Bar');
    expect((await reportWith('nephew')).businessId).not.toBeNull();

    const [copy, original] = await Promise.all(
      ['scuffle', 'blows'].map(reportWith),
    );
    await find(copy.refCode);
    await see('Fight not reported by the holder');
    await press(`Close as a duplicate of ${original.refCode}`);
    await answer('Close as duplicate');
    expect(await reportWith('scuffle')).toMatchObject({
      duplicateOf: original.id,
      outcome: 'duplicate',
    });
  });

  test('closes as a duplicate only of an open report, which it then names', async () => {
    const { answer, dialog, find, page, press, role, see, signIn, type } =
      scene.desk;
    await signIn();
    const [copy, original] = [await scene.file(), await scene.file()];
    async function closeAsDuplicate(report, of) {
      await find(report.refCode);
      await press('Close', scene.desk.pane);
      await press('Duplicate of…');
      await type('Reference code of the original', of.refCode.toLowerCase());
    }
    await closeAsDuplicate(copy, original);
    await answer('Close as duplicate');
    await role('link', `Duplicate of ${original.refCode}`).waitFor();

    await closeAsDuplicate(original, copy);
    await page.keyboard.press('Enter');
    await dialog.locator('[aria-invalid=true]').waitFor();
    await answer('Dismiss');
    await see('Submitted', scene.desk.pane);
  });

  test('shows the new address when it is moved, and leaves a breach report with its business', async () => {
    const { answer, find, listed, pane, press, role, see, signIn, type } =
      scene.desk;
    await signIn();
    const { refCode } = await scene.file({ businessId: `b${DEMO_PERMIT}` });
    await find(refCode);
    await press('Change business');
    await type('Search for another business', OTHER_PERMIT);
    await answer(/Calle Imaginaria/);
    await see(/Calle Imaginaria.*Bexar County/, pane);
    await see(/^Moved from The Copper Armadillo.* to .*Calle Imaginaria/);

    const [breach] = await listed('kind=breach');
    await find(breach.refCode);
    await role('checkbox', `Tick ${breach.refCode}`).check();
    await role('button', 'Hold').waitFor();
    expect(await role('button', /^(Change b|B)usiness$/).count()).toBe(0);
  });
});
