import assert from 'node:assert/strict';
import { it, mock } from 'node:test';
import { onEachDatabase } from '../../server/test/support/databases.js';
import { answered, person } from '../../server/test/support/people.js';
import { complaintForm, newComplaint } from '../support/complaints.js';
import { eventually } from '../support/eventually.js';
import { call, sendComplaint } from '../support/http.js';
import { factsOf, readFixture } from './support/fixtures.js';
import { useUpgraded } from './support/useUpgraded.js';
import { within } from './support/within.js';

const RELEASE = '0.2.0';
const facts = factsOf(RELEASE);
const photos = [Buffer.from(facts.upload, 'base64')];
const ok = async (reply, status = 200) => answered(await reply, status);
const rowsOf = (wanted) =>
  readFixture('database', undefined, RELEASE).flatMap(([table, row]) =>
    table === wanted ? [row] : [],
  );

/** A link that rested on another permit's now has that one's proof and date. */
function ownProof(name, value) {
  if (value?.proof !== 'other_permit') return value;
  const { linkedAt, proof, ...rest } = value;
  return rest;
}

onEachDatabase('the database that 0.2.0 made', (tools) => {
  const scene = useUpgraded(tools, RELEASE);
  const read = (path) => ok(scene.people.reviewer.get(`/admin${path}`));

  it('answers all that it answered before', async () => {
    // The audit record comes last, and is read first, since reading adds to it.
    for (const { as, path, reply } of readFixture(
      'shown',
      ownProof,
      RELEASE,
    ).reverse()) {
      const now = await ok(scene.people[as].get(path));
      assert.deepEqual(
        { as, path, ...within(reply, now) },
        { as, path, ...reply },
      );
    }
    await ok(scene.people.signedOut.get('/account'), 401);
  });

  it('serves each photo byte for byte', async () => {
    const headers = { authorization: `Bearer ${facts.tokens.reviewer}` };
    for (const { id, jpeg } of rowsOf('photos')) {
      const reply = await fetch(`${scene.url}/admin/photos/${id}`, { headers });
      assert.equal(
        Buffer.from(await reply.arrayBuffer()).toString('base64'),
        jpeg.base64,
      );
    }
  });

  it('knows all that is sent again, and what was canceled or purged', async () => {
    const { addendum, addition, breachReports, canceledId, complaints } = facts;
    for (const { as, fields, refCode } of [...complaints, ...breachReports]) {
      const reply = as
        ? scene.people[as].post('/breach-reports', fields)
        : sendComplaint(scene.url, { ...fields, photos });
      assert.equal((await ok(reply)).refCode, refCode);
    }
    const body = complaintForm({ ...addition, photos });
    await ok(
      call(`${scene.url}/complaints/messages`, { body, method: 'POST' }),
    );
    await ok(
      scene.people.cook.post(
        `/breach-reports/${breachReports[0].fields.id}/addenda`,
        addendum,
      ),
    );
    const late = await sendComplaint(
      scene.url,
      newComplaint({ id: canceledId }),
    );
    assert.ok(late.status >= 400);
    const { fields, refCode } = facts.purged;
    const pair = { followUpKey: fields.followUpKey, refCode };
    await ok(scene.people.nobody.post('/complaints/thread', pair), 410);
  });

  it('opens a thread with its key', async () => {
    const { followUpKey, refCode } = facts.addition;
    const thread = await ok(
      scene.people.nobody.post('/complaints/thread', { followUpKey, refCode }),
    );
    assert.deepEqual(
      thread.messages.map(({ from, text }) => [from, text]),
      [
        ['agency', 'Which door did they leave by?'],
        ['reporter', undefined],
      ],
    );
  });

  it('finds reports by their words, additions and addenda', async () => {
    const found = async (words) =>
      (await read(`/reports?q=${words}`)).items.map(({ refCode }) => refCode);
    await eventually(async () => {
      mock.timers.tick(1000);
      return (
        (await found('kitchen')).length > 0 &&
        (await found('came back')).length > 0
      );
    });
    assert.deepEqual(await found('kitchen'), [facts.addition.refCode]);
    assert.deepEqual(await found('came back'), [
      facts.breachReports[0].refCode,
    ]);
  });

  it('keeps its service token, and a feed’s place', async () => {
    const service = person(scene.url, { token: facts.serviceToken });
    const { refCode } = await ok(sendComplaint(scene.url, newComplaint()), 201);
    const { items } = await ok(
      service.get(`/admin/changes?after=${facts.feedCursor}`),
    );
    assert.deepEqual(
      items.map((item) => item.refCode),
      [refCode],
    );
  });

  it('sends the mail that was pending or had failed', async () => {
    const owed = rowsOf('outbox').filter(({ state }) => state !== 'sent');
    assert.deepEqual(
      new Set(owed.map(({ state }) => state)),
      new Set(['failed', 'pending']),
    );
    scene.mail.accept();
    const isSent = ({ recipient, subject }) =>
      scene.mail.messages.some(
        (sent) => sent.recipients[0] === recipient && sent.subject === subject,
      );
    await eventually(() => {
      mock.timers.tick(1000);
      return owed.every(isSent);
    });
  });

  it('finishes the sign-in and the claims that were half done', async () => {
    const { awaitingHolder, holdingLetter, nobody, owner } = scene.people;
    mock.timers.setTime(Date.parse(facts.madeAt));
    assert.ok((await ok(nobody.post('/auth/verify', facts.signIn))).token);
    await ok(holdingLetter.confirm('700003', facts.letterCode));
    await ok(owner.approve(await awaitingHolder.linkTo('700002')));
    await ok(awaitingHolder.file('700002'), 201);
  });

  it('keeps out whoever was let go, and keeps the order of a chain of holders', async () => {
    const {
      fired,
      impostor,
      owner,
      partner,
      refused,
      seller,
      third,
      withdrawn,
    } = scene.people;
    await ok(seller.file('700005'), 403);
    for (const who of [fired, impostor, refused, withdrawn])
      await ok(who.file('700001'), 403);
    await ok(third.remove(await partner.linkTo('700001')), 403);
    await ok(owner.remove(await third.linkTo('700001')));
    await ok(third.file('700002'), 403);
    await ok(partner.file('700001'), 201);
  });
});
