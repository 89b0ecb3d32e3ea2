import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../../rules/time.js';
import { newComplaint } from '../../../test/support/complaints.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';
import { NAMED, useReviewing } from '../support/reviewing.js';

const thisHour = Date.now() - (Date.now() % HOUR_MS);
const daysAgo = (days) => new Date(thisHour - days * DAY_MS).toISOString();

const phoned = (changes) =>
  newComplaint({
    channel: 'phone',
    occurredAt: daysAgo(4),
    receivedAt: daysAgo(3),
    ...changes,
  });

const mailed = (permitNumber, changes) => ({
  channel: 'email',
  description: 'Two patrons fought by the door, and left.',
  filerName: 'Rosa Vega',
  id: randomUUID(),
  injuries: false,
  locationOnPremises: 'Door',
  occurredAt: daysAgo(20),
  permitNumber,
  personsInvolved: 2,
  policeCalled: false,
  receivedAt: daysAgo(18),
  serious: false,
  ...changes,
});

onEachDatabase('entering a report that came another way', ({ newApp }) => {
  const tools = useReviewing(newApp);
  const { agency, complain, post, read } = tools;
  const mailAbout = (reportId) =>
    agency.db
      .selectFrom('outbox')
      .select('id')
      .where('reportId', '=', reportId)
      .execute();

  it('keeps its channel, the time that it came and who entered it, once', async () => {
    const body = phoned(NAMED);
    const { id, refCode } = answered(await post('/complaints', body), 201);
    assert.deepEqual(answered(await post('/complaints', body), 200), {
      id,
      refCode,
    });
    answered(
      await post('/complaints', { ...body, channel: 'mail' }),
      422,
      'id_reused',
    );

    const { channel, receivedAt, reporterName } = await read(
      `/complaints/${id}?reporter=true`,
    );
    assert.deepEqual(
      [channel, receivedAt, reporterName],
      ['phone', body.receivedAt, NAMED.reporterName],
    );
    const { items } = await read(`/complaints/${id}/history`);
    assert.deepEqual(
      items.map(({ actor, type }) => [actor, type]),
      [[agency.reviewer.email, 'entered']],
    );
    assert.equal(
      (await read(`/audit?subjectId=${id}&action=report_entered`)).total,
      1,
    );
    assert.deepEqual(await mailAbout(id), []);
  });

  it('keeps nothing of an anonymous caller, not even the minute', async () => {
    const receivedAt = new Date(Date.parse(daysAgo(3)) + 754_000).toISOString();
    const body = phoned({ ...NAMED, anonymous: true, receivedAt });
    const { id } = answered(await post('/complaints', body), 201);
    const report = await read(`/complaints/${id}?reporter=true`);
    assert.equal(report.receivedAt, daysAgo(3));
    assert.doesNotMatch(JSON.stringify(report), /rosa/i);
  });

  it('judges the form’s rules as of when it came, and names every wrong field', async () => {
    const wrong = async (path, body) =>
      Object.keys(answered(await post(path, body), 400).fields).sort();
    for (const [changes, fields] of [
      [{ channel: 'pigeon', description: 'Short' }, ['channel', 'description']],
      [{ receivedAt: daysAgo(-1) }, ['receivedAt']],
      [{ receivedAt: { trim: 1 } }, ['receivedAt']],
      [{ occurredAt: daysAgo(2) }, ['occurredAt']],
    ]) {
      assert.deepEqual(await wrong('/complaints', phoned(changes)), fields);
    }
    assert.deepEqual(await wrong('/breach-reports', mailed('999999999')), [
      'permitNumber',
    ]);
    assert.deepEqual(
      await wrong(
        '/breach-reports',
        mailed('1', { filerName: '', policeCalled: true }),
      ),
      ['filerName', 'policeCaseNo'],
    );
    const old = phoned({ occurredAt: daysAgo(380), receivedAt: daysAgo(30) });
    answered(await post('/complaints', old), 201);
  });

  it('counts a breach report by when it came, shows it to the holder, and mails nobody', async () => {
    const { owner, permit } = await agency.linkedHolder();
    const businessId = (await findPermit(agency.db, permit)).business.id;
    const fight = await complain({
      businessId,
      category: 'fight',
      occurredAt: daysAgo(20),
    });
    assert.equal((await read(fight.path)).unreportedFight, true);

    const { id } = answered(await post('/breach-reports', mailed(permit)), 201);
    assert.equal((await read(fight.path)).unreportedFight, false);
    const seen = answered(await owner.get(`/breach-reports/${id}`), 200);
    assert.deepEqual(
      [seen.filerName, seen.late, seen.submittedAt],
      ['Rosa Vega', false, daysAgo(18)],
    );
    assert.equal(answered(await owner.get('/breach-reports'), 200).total, 1);
    assert.deepEqual(await mailAbout(id), []);

    const path = `/breach-reports/${id}`;
    answered(await owner.post(`${path}/resend`, {}), 409);
    answered(await post(`${path}/messages`, { text: 'Which door?' }), 201);
    await tools.change({ path }, { outcome: 'no_violation_found' });
    const { messages, outcome } = answered(await owner.get(path), 200);
    assert.deepEqual([messages.length, outcome], [1, 'no_violation_found']);

    const late = answered(
      await post('/breach-reports', mailed(permit, { serious: true })),
      201,
    );
    assert.equal((await read(`/breach-reports/${late.id}`)).late, true);
  });

  it('takes a call about another county, and shows no more of it', async () => {
    const agent = await tools.reviewerFor('Loving');
    const { id } = answered(
      await agent.post('/admin/complaints', phoned()),
      201,
    );
    answered(await agent.get(`/admin/complaints/${id}`), 403);
  });
});
