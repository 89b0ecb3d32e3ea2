import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { startFaultyProxy } from '../../../test/support/faultyProxy.js';
import { newBreachReport } from '../../../test/support/permitHolders.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, person, tally } from '../support/people.js';

onEachDatabase('a breach of peace report sent again', ({ newApp }) => {
  const agency = useAgency(newApp);
  const send = (who, report) => who.post('/breach-reports', report);

  it('is one report, one e-mail and one unit of the limit after a lost reply', async (t) => {
    const { owner, permit } = await agency.linkedHolder();
    // The day's count must not start again halfway.
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const proxy = await startFaultyProxy(agency.url);
    t.after(proxy.stop);
    const phone = person(proxy.url, owner);
    const report = newBreachReport(permit);

    proxy.set('dropReply');
    await assert.rejects(send(phone, report));
    assert.equal(proxy.requests[0].status, 201);
    proxy.set('pass');
    const { refCode } = answered(await send(phone, report), 200);

    assert.deepEqual(
      (await owner.reports()).map((one) => one.refCode),
      [refCode],
    );
    assert.equal((await agency.inboxOf(owner.email)).length, 1);
    assert.deepEqual(tally(await atOnce(20, () => owner.file(permit))), {
      201: 19,
      429: 1,
    });
    answered(await send(owner, report), 200);
  });

  it('is one report and one e-mail when sent many times at once', async () => {
    const { owner, permit } = await agency.linkedHolder();
    const report = newBreachReport(permit);
    const replies = await atOnce(15, () => send(owner, report));
    assert.deepEqual(tally(replies), { 200: 14, 201: 1 });
    for (const { body } of replies) assert.deepEqual(body, replies[0].body);
    assert.equal((await agency.inboxOf(owner.email)).length, 1);
  });

  it('gets its first answer even after the permit is suspended and the link revoked', async () => {
    const { link, owner, permit } = await agency.linkedHolder();
    const report = newBreachReport(permit);
    const first = answered(await send(owner, report), 201);
    await agency.licenses.change(permit, { license_status: 'Suspended' });
    await agency.revoke(link);
    assert.deepEqual(answered(await send(owner, report), 200), first);
  });

  it('is refused with other content, and tells only its filer the first refCode', async () => {
    const holder = await agency.linkedHolder();
    const report = newBreachReport(holder.permit);
    const { refCode } = answered(await send(holder.owner, report), 201);

    const changed = await send(holder.owner, { ...report, injuries: true });
    assert.equal(answered(changed, 422, 'id_reused').refCode, refCode);
    for (const other of [await agency.hire(holder), await agency.signIn()]) {
      assert.equal(answered(await send(other, report), 422).refCode, undefined);
    }
    assert.deepEqual(
      (await holder.owner.reports()).map((one) => one.injuries),
      [false],
    );
  });

  it('leaves no e-mail behind if it could not be stored, and is taken afterwards', async () => {
    const { owner, permit } = await agency.linkedHolder();
    const report = newBreachReport(permit);
    const rename = (from, to) =>
      sql`alter table breach_reports rename column ${sql.id(from)} to ${sql.id(to)}`.execute(
        agency.db,
      );
    await rename('injuries', 'broken');
    answered(await send(owner, report), 500);
    await rename('broken', 'injuries');
    assert.deepEqual(await agency.inboxOf(owner.email), []);
    answered(await send(owner, report), 201);
  });
});
