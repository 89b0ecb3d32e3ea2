import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CLIENT_TIME_HEADER } from '../../../rules/incidents.js';
import { DAY_MS, HOUR_MS } from '../../../rules/time.js';
import { newBreachReport } from '../../../test/support/permitHolders.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';

const fromNow = (ms) => new Date(Date.now() + ms).toISOString();

onEachDatabase('filing a breach of peace report', ({ newApp }) => {
  const agency = useAgency(newApp);

  it('stores the report with who filed it and for which premises', async () => {
    const holder = await agency.linkedHolder({
      address: '5 Oak St',
      legacy_clp: 'MB1234',
    });
    const employee = await agency.hire(holder);
    const sent = newBreachReport('mb 1234', {
      contact: 'Ana, 512-555-0100',
      filerEmail: holder.owner.email,
      filerRole: 'holder',
      injuries: true,
      personsInvolved: 0,
      policeCalled: true,
      policeCaseNo: 'not issued yet',
      status: 'closed',
    });
    const receipt = answered(await employee.post('/breach-reports', sent), 201);
    assert.match(receipt.refCode, /^[0-9A-Z]{8}$/);
    assert.equal(receipt.confirmationEmailState, 'pending');

    await agency.inboxOf(employee.email);
    const [{ submittedAt, ...stored }] = await employee.reports();
    assert.ok(submittedAt > sent.occurredAt);
    assert.deepEqual(stored, {
      ...sent,
      address: '5 Oak St, Austin, TX 78701',
      canResend: true,
      confirmationEmailState: 'sent',
      county: 'Travis',
      filerEmail: employee.email,
      filerName: 'Sam Lee',
      filerRole: 'employee',
      ownerName: 'Blue Heron LLC',
      permitNumber: holder.permit,
      refCode: receipt.refCode,
      status: 'submitted',
      timeZone: 'America/Chicago',
      tradeName: 'Blue Heron Bar',
      trial: false,
      userId: employee.link.userId,
    });
    assert.ok(!agency.app.logText().includes(receipt.refCode));
  });

  it('names the field that is wrong', async () => {
    const { owner, permit } = await agency.linkedHolder();
    for (const [field, changes] of [
      ['policeCaseNo', { policeCalled: true, policeCaseNo: ' ' }],
      ['personsInvolved', { personsInvolved: 100 }],
      ['personsInvolved', { personsInvolved: -1 }],
      ['description', { description: 'Too short.' }],
      ['locationOnPremises', { locationOnPremises: '' }],
      ['injuries', { injuries: undefined }],
      ['occurredAt', { occurredAt: fromNow(HOUR_MS) }],
      ['occurredAt', { occurredAt: fromNow(-366 * DAY_MS) }],
      ['occurredAt', { occurredAt: fromNow(-DAY_MS).replace('Z', '') }],
      ['id', { id: 'not-a-uuid' }],
    ]) {
      const { fields } = answered(await owner.file(permit, changes), 400);
      assert.deepEqual(Object.keys(fields), [field]);
    }
    for (const body of [undefined, null, [], 'text', 7]) {
      answered(await owner.post('/breach-reports', body), 400);
    }
    assert.deepEqual(await owner.reports(), []);
  });

  it('takes a late report, one with no id, and one from a phone whose clock is fast', async () => {
    const { owner, permit } = await agency.linkedHolder();
    answered(
      await owner.file(permit, { occurredAt: fromNow(-30 * DAY_MS) }),
      201,
    );
    answered(await owner.file(permit, { id: undefined }), 201);
    const occurredAt = fromNow(HOUR_MS);
    const report = newBreachReport(permit, { occurredAt });
    answered(
      await owner.request('POST', '/breach-reports', report, {
        [CLIENT_TIME_HEADER]: occurredAt,
      }),
      201,
    );
  });

  it('answers 409 for any permit that is not active, and stores and sends nothing', async () => {
    const { owner, permit } = await agency.linkedHolder();
    for (const status of [
      'Suspended',
      'Cancelled',
      'Expired',
      'Surrendered',
      'Unheard Of',
    ]) {
      await agency.licenses.change(permit, { license_status: status });
      const problem = answered(
        await owner.file(permit),
        409,
        'permit_not_active',
      );
      assert.equal(problem.title, 'Permit not active');
    }
    assert.deepEqual(
      [await owner.reports(), await agency.inboxOf(owner.email)],
      [[], []],
    );
    await agency.licenses.change(permit, { license_status: 'Active' });
    answered(await owner.file(permit), 201);
  });

  it('shows a holder all of the permit’s reports, newest first, and an employee their own', async () => {
    const holder = await agency.linkedHolder();
    const filers = [
      await agency.hire(holder),
      holder.owner,
      await agency.hire(holder),
    ];
    for (const filer of filers) answered(await filer.file(holder.permit), 201);
    const seenBy = async (who) =>
      (await who.reports()).map((one) => [one.filerEmail, one.canResend]);
    assert.deepEqual(
      await seenBy(holder.owner),
      filers.map(({ email }, index) => [email, index === 1]).reverse(),
    );
    assert.deepEqual(await seenBy(await agency.signIn(filers[0].email)), [
      [filers[0].email, true],
    ]);
    assert.deepEqual(await seenBy(await agency.claimant(holder.permit)), []);
    await agency.revoke(holder.link);
    assert.deepEqual(await seenBy(holder.owner), [[holder.owner.email, true]]);
  });
});
