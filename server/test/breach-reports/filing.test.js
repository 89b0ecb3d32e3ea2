import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CLIENT_TIME_HEADER } from '../../../rules/incidents.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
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
      policeAgency: 'Austin PD, Officer Diaz',
      policeCalled: true,
      policeCaseNo: 'not issued yet',
      serious: true,
      status: 'closed',
      witnesses: 'Jo Park\nMel Ortiz',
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
      awaitsAnswer: false,
      canResend: true,
      outcome: null,
      confirmationEmailState: 'sent',
      county: 'Travis',
      dueAt: new Date(Date.parse(sent.occurredAt) + DAY_MS).toISOString(),
      late: false,
      legacyNumber: 'MB1234',
      permitClass: 'MB',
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
      ['serious', { serious: 'maybe' }],
      ['witnesses', { witnesses: 'x'.repeat(2001) }],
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

  it('takes a late report and calls it late, unless its kind is not known', async () => {
    const { owner, permit } = await agency.linkedHolder();
    const occurredAt = fromNow(-2 * DAY_MS);
    for (const [serious, late] of [
      [true, true],
      [false, false],
      [undefined, null],
    ]) {
      const changes = { id: undefined, occurredAt, serious };
      const { id } = answered(await owner.file(permit, changes), 201);
      const report = answered(await owner.get(`/breach-reports/${id}`), 200);
      assert.deepEqual(
        [report.late, report.dueAt === null],
        [late, late === null],
      );
    }
  });

  it('puts no incident after its receipt, however fast the phone', async () => {
    const { owner, permit } = await agency.linkedHolder();
    const fileAhead = (ms) =>
      owner.request(
        'POST',
        '/breach-reports',
        newBreachReport(permit, { occurredAt: fromNow(ms) }),
        { [CLIENT_TIME_HEADER]: fromNow(ms) },
      );
    const { fields } = answered(await fileAhead(23 * HOUR_MS), 400);
    assert.match(fields.occurredAt, /clock may be fast/);
    const report = answered(await fileAhead(4 * MINUTE_MS), 201);
    assert.equal(report.occurredAt, report.submittedAt);
  });

  it('takes reports for a week after an active permit goes missing from the file', async (t) => {
    const { owner, permit } = await agency.linkedHolder();
    await agency.licenses.drop(permit);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 6 * DAY_MS });
    answered(await owner.file(permit), 201);
    // Once the clock is put back, its confirmation would not be due for days.
    assert.equal((await agency.inboxOf(owner.email)).length, 1);
    t.mock.timers.tick(2 * DAY_MS);
    answered(await owner.file(permit), 409, 'permit_not_active');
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
    const inbox = await agency.inboxOf(owner.email);
    assert.deepEqual(
      [await owner.reports(), inbox.map(({ subject }) => subject)],
      [[], ['Permit suspended: Blue Heron Bar']],
    );
    await agency.licenses.change(permit, { license_status: 'Active' });
    answered(await owner.file(permit), 201);
  });
});
