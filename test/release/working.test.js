import assert from 'node:assert/strict';
import { it } from 'node:test';
import { newFollowUpKey } from '../../rules/followUp.js';
import { DAY_MS, texasDay } from '../../rules/time.js';
import { purgeReports } from '../../server/review/purge/purge.js';
import { onEachDatabase } from '../../server/test/support/databases.js';
import { everyRow } from '../../server/test/support/followUps.js';
import { answered } from '../../server/test/support/people.js';
import { newComplaint } from '../support/complaints.js';
import { sendComplaint } from '../support/http.js';
import { facts } from './support/fixtures.js';
import { useUpgraded } from './support/useUpgraded.js';

const ok = async (reply, status = 200) => answered(await reply, status);

onEachDatabase('what 0.1.0 stored, through the new endpoints', (tools) => {
  const scene = useUpgraded(tools);
  const read = (path) => ok(scene.people.reviewer.get(`/admin${path}`));
  const pathOf = ({ id, kind }) =>
    `/admin/${kind === 'breach' ? 'breach-reports' : 'complaints'}/${id}`;

  it('finds, ranks, counts, exports and feeds every report', async () => {
    const { items, total } = await read('/reports?sort=priority');
    const codes = items.map(({ refCode }) => refCode).sort();
    const feed = (await read('/changes')).items;
    const csv = await read('/reports?format=csv');
    assert.equal(items[0].priority, 'urgent');
    assert.deepEqual(feed.map(({ refCode }) => refCode).sort(), codes);
    assert.deepEqual(
      codes.filter((code) => !csv.includes(code)),
      [],
    );
    assert.equal((await read('/stats')).total, total);
    assert.equal((await read('/reports?q=doorman&county=Dallas')).total, 2);
    assert.equal((await read('/reports?county=El Paso')).total, 1);
    assert.equal((await read('/businesses/b700004/reports')).total, 2);
  });

  it('finishes the sign-in and the claims that were half done', async () => {
    const { awaitingLetter, holdingLetter, nobody, owner, reviewer } =
      scene.people;
    assert.ok((await ok(nobody.post('/auth/verify', facts.signIn))).token);
    await ok(holdingLetter.confirm('700003', facts.letterCode));
    const due = await ok(reviewer.post('/admin/permit-links/letters', {}));
    assert.equal(due.items.length, 1);
    await ok(owner.approve(await awaitingLetter.linkTo('700002')));
    await ok(awaitingLetter.file('700002'), 201);
  });

  it('keeps out whoever was revoked, and lets the first holder remove the next', async () => {
    const { fired, impostor, owner, partner, seller } = scene.people;
    await ok(seller.file('700005'), 403);
    await ok(partner.claimAll('700001'));
    await ok(partner.remove(await owner.linkTo('700001')), 403);
    await ok(owner.remove(await partner.linkTo('700001')));
    for (const who of [fired, impostor, partner])
      await ok(who.file('700001'), 403);
  });

  it('takes an addendum, and sends the holder a copy that they never had', async () => {
    const { cook, owner } = scene.people;
    const [{ fields, refCode }] = facts.breachReports;
    const path = `/breach-reports/${fields.id}`;
    scene.mail.accept();
    await ok(cook.post(`${path}/addenda`, { policeCaseNo: '27-0042' }), 201);
    const report = await ok(owner.post(`${path}/resend`, {}));
    assert.equal(report.policeCaseNo, fields.policeCaseNo);
    assert.equal(report.addenda[0].policeCaseNo, '27-0042');
    assert.ok(
      (await ok(owner.get('/breach-reports?format=csv'))).includes(refCode),
    );
    await scene.mail.waitFor(
      'owner@zephyr.example',
      ({ subject, text }) =>
        subject.includes(refCode) && !text.includes('27-0042'),
    );
  });

  it('places a typed address by its points, and withdraws a public case', async () => {
    const { nobody, reviewer } = scene.people;
    const typed = newComplaint({
      placeAddress: '200 Elm St, Dallas, TX 75201',
    });
    await ok(sendComplaint(scene.url, typed), 201);
    assert.equal((await read(`/complaints/${typed.id}`)).lat, 32.782345);

    const cases = async () =>
      (await ok(nobody.get('/businesses/b700001'))).violations;
    const [first, ...others] = await cases();
    await ok(reviewer.request('DELETE', `/admin/violations/${first.id}`));
    assert.deepEqual(await cases(), others);
  });

  it('opens no thread with a made-up key', async () => {
    const [{ refCode }] = facts.complaints;
    const pair = { followUpKey: newFollowUpKey(), refCode };
    await ok(scene.people.nobody.post('/complaints/thread', pair), 404);
  });

  it('reopens, notes, closes and erases every report', async () => {
    const { nobody, reviewer } = scene.people;
    const { items, total } = await read('/reports');
    for (const report of items) {
      const path = pathOf(report);
      if (report.status === 'closed') {
        await ok(reviewer.post(`${path}/reopen`, { reason: 'New facts.' }));
      }
      await ok(
        reviewer.post(`${path}/notes`, { text: 'Called the bar.' }),
        201,
      );
      const change = { assignee: 'Waco office', outcome: 'referred' };
      const closed = await ok(reviewer.request('PATCH', path, change));
      const history = await ok(reviewer.get(`${path}/history`));
      assert.equal(closed.status, 'closed');
      assert.equal(history.items.length, closed.version);
    }

    const tomorrow = texasDay(Date.now() + DAY_MS);
    assert.equal(await purgeReports(scene.app, tomorrow), total);
    const left = JSON.stringify(await everyRow(scene.app.db));
    for (const words of [
      'doorman',
      'Two patrons',
      'Peña',
      '555-0142',
      '"jpeg',
    ]) {
      assert.ok(!left.includes(words), words);
    }
    const [{ refCode }] = facts.complaints;
    const poll = await ok(nobody.get(`/complaints/status?refCodes=${refCode}`));
    assert.deepEqual(poll.items, [{ refCode, status: 'closed' }]);
    assert.equal((await read('/stats')).total, total);
  });
});
