import { randomUUID } from 'node:crypto';
import { newFollowUpKey } from '../../rules/followUp.js';
import { DEMO_PERMIT } from '../../server/sample/demo.js';
import { describeInChromium } from '../support/chromium.js';
import { complaintForm } from '../support/complaints.js';
import { call } from '../support/http.js';
import { deskScene } from './deskScene.js';

const BO = 'bo@commission.example';

describeInChromium('a desk that is shared', () => {
  const scene = deskScene();
  const reportWith = async (words) =>
    (await scene.desk.listed(`q=${words}`))[0];

  test('an open report shows an answer by itself, and a note that missed it leaves it marked', async () => {
    const { find, page, press, see, signIn, write } = scene.desk;
    const followUpKey = newFollowUpKey();
    const { refCode } = await scene.file({ followUpKey });
    const answer = (text) =>
      call(`${scene.world.server.url}/complaints/messages`, {
        body: complaintForm({ followUpKey, id: randomUUID(), refCode, text }),
        method: 'POST',
      });
    await page.clock.install();
    await signIn();
    await find(refCode);
    await answer('It was the tall one');
    await page.clock.fastForward('00:31');
    await see('It was the tall one');

    await write('n', 'Nothing more to ask');
    await page.route('**/notes', async (route) => {
      await answer('He has a gun');
      await route.continue();
    });
    await press('Save note');
    await see('He has a gun');
    expect(await reportWith(refCode)).toMatchObject({ unread: true });
  });

  test('an open report and the tab’s count are never behind the list', async () => {
    const { find, page, pane, press, role, see, signIn } = scene.desk;
    const followUpKey = newFollowUpKey();
    const { refCode } = await scene.file({ followUpKey });
    await signIn();
    await find(refCode);
    // Nothing is then read again by itself.
    await page.evaluate(() =>
      Object.defineProperty(globalThis.document, 'hidden', { value: true }),
    );
    await role('button', 'Added to 1').waitFor();
    await call(`${scene.world.server.url}/complaints/messages`, {
      body: complaintForm({
        followUpKey,
        id: randomUUID(),
        refCode,
        text: 'It was the tall one',
      }),
      method: 'POST',
    });
    await press('Added to 1');
    await see('It was the tall one', pane);
    await role('button', 'Added to 2').waitFor();
  });

  test('a Close that loses to a colleague stays open, and says what they did', async () => {
    const { desk } = scene;
    await desk.signIn();
    const bo = await scene.colleague(BO);
    const { refCode } = await reportWith('saddles');
    await Promise.all([desk.find(refCode), bo.find(refCode)]);
    await desk.press('Close', desk.pane);
    await bo.choose('c', 4);
    await desk.press('Spam', desk.dialog);
    await desk.role('button', 'Reopen').waitFor({ state: 'attached' });
    expect(await desk.dialog.innerText()).toMatch(
      new RegExp(`Someone else changed this.*Outcome: Referred.*${BO}`, 's'),
    );
    expect((await reportWith(refCode)).outcome).toBe('referred');
  });

  test('after a conflict, Save works on the report as it now stands', async () => {
    const { desk } = scene;
    await desk.signIn();
    const bo = await scene.colleague(BO);
    const { refCode } = await reportWith('saddles');
    await Promise.all([desk.find(refCode), bo.find(refCode)]);
    await desk.press(/^Case number/);
    await desk.type('Case number', 'A-17');
    await bo.choose('p', 1);
    await desk.press('Save');
    await desk.see('Priority from Normal to Urgent', desk.dialog);
    await desk.answer('Save');
    expect(await reportWith(refCode)).toMatchObject({
      caseNumber: 'A-17',
      priority: 'urgent',
    });
  });

  test('ticks outlast one’s own note, and a colleague’s change stops the lot', async () => {
    const {
      admin,
      answer,
      dialog,
      listed,
      opened,
      press,
      role,
      see,
      signIn,
      type,
      write,
    } = scene.desk;
    await signIn();
    const urgent = () => listed('open=true&priority=urgent&sort=priority');
    const before = await urgent();
    expect(new Set(before.map(({ kind }) => kind)).size).toBe(2);
    await press(/^Urgent/);
    await see(`1–${before.length} of ${before.length}`);
    await opened(before[0].refCode);
    await role('checkbox', 'Tick all on this page').check();
    await write('n', 'Rang the sheriff');
    await press('Save note');
    await see('The note is saved.', scene.desk.page.locator('body'));
    await see(`${before.length} ticked`);

    const theirs = before.at(-1);
    const json = { assignee: 'Waco office', ids: [theirs.id] };
    await admin('reports', { json, method: 'PATCH' });
    await press('Assign');
    await type('An office, or a reviewer’s address', 'Night team');
    await press('Save', dialog);
    await see(`Nothing was changed, and ${theirs.refCode} is now unticked.`);
    await answer('Save');
    expect((await urgent()).map(({ assignee }) => assignee)).toEqual([
      ...before.slice(1).map(() => 'Night team'),
      'Waco office',
    ]);
  });

  test('the claims follow a colleague’s decision', async () => {
    const { admin, dialog, go, page, press, role, see, signIn } = scene.desk;
    await scene.claim('ana@mail.example', '5552005');
    await page.clock.install();
    await signIn();
    await go('Claims');
    await see('ana@mail.example');
    await scene.claim('cy@mail.example', '5552006');
    await page.clock.fastForward('00:31');
    await press('Refuse: cy@mail.example');
    const [{ id }] = (await admin('permit-links?email=cy@mail.example')).items;
    await admin(`permit-links/${id}/approve`, { json: {} });
    await press('Refuse', dialog);
    await role('cell', /^cy@mail/).waitFor({ state: 'detached' });
    await dialog.getByText('decided meanwhile').waitFor();
    expect(
      (await admin('permit-links?state=linked&email=cy@mail.example')).total,
    ).toBe(1);
  });

  test('a report is handed to a reviewer of other counties, who is offered no supervisor’s work', async () => {
    const { desk, world } = scene;
    await desk.signIn();
    const bo = await scene.colleague(BO, '--counties', 'Loving');
    const { id, refCode } = await scene.file({ businessId: `b${DEMO_PERMIT}` });
    await bo.type('Search reports', refCode);
    await bo.see('A supervisor can search the other counties.');
    await bo.press('Show all open reports');
    await desk.find(refCode);
    await desk.press(/^Assignee/);
    await desk.type(
      'An office, or a reviewer’s address',
      'bo@comission.example',
    );
    await desk.press('Save');
    await desk.dialog.locator('[aria-invalid=true]').waitFor();
    await desk.answer(`${BO} Loving`);
    await desk.role('cell', 'bo').waitFor();

    const { text } = await world.mail.waitFor(BO, (mail) =>
      mail.text.includes(refCode),
    );
    const [link] = new RegExp(`/desk#\\S+${id}`).exec(text);
    await bo.page.goto(world.network.url + link);
    await bo.opened(refCode);
    await bo.press('Export');
    await bo.see('In the file');
    const offered = await bo.page.locator('a, button, label').allTextContents();
    expect(offered.join()).not.toMatch(/Claims|udit record|Add the reporters/);
    expect(await bo.role('button', 'Release copy').count()).toBe(0);
    await bo.answer('Cancel');
    await bo.role('link', 'Business page').click();
    await bo.see('Required sign');
    expect(await bo.role('button', /^(Withdraw|Domain|Linked)/).count()).toBe(
      0,
    );
  });

  test('a report that is handed out of one’s counties leaves the screen, and Undo brings it back', async () => {
    const { desk } = scene;
    await desk.signIn();
    const bo = await scene.colleague(BO, '--counties', 'Loving');
    const { id, refCode } = await scene.file({ businessId: `b${DEMO_PERMIT}` });
    await desk.admin(`complaints/${id}`, {
      json: { assignee: BO },
      method: 'PATCH',
    });
    await bo.find(refCode);
    await bo.press(/^Assignee/);
    await bo.answer('Nobody');
    await bo.see('No report is open.');
    await bo.press('Undo');
    await bo.opened(refCode);
  });
});
