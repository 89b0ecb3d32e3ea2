import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { MINUTE_MS } from '../../../rules/time.js';
import { eventually } from '../../../test/support/eventually.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';

onEachDatabase('a confirmation while the mail server is down', ({ newApp }) => {
  const agency = useAgency(newApp);
  afterEach(() => agency.mail.accept());
  const warnings = async () =>
    (await agency.nobody.get('/health')).body.warnings.join();

  /** Files a report with the clock stopped, so that only the test brings on a retry. */
  async function fileWhileDown(t) {
    const { owner, permit } = await agency.linkedHolder();
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    agency.mail.refuse();
    const { id } = answered(await owner.file(permit), 201);
    const afterFailures = (count) =>
      eventually(async () =>
        (await agency.rows('outbox')).find(
          (row) => row.recipient === owner.email && row.failures === count,
        ),
      );
    return {
      afterFailures,
      owner,
      resend: () => owner.post(`/breach-reports/${id}/resend`),
      state: async () => (await owner.reports())[0].confirmationEmailState,
    };
  }

  it('is pending, and arrives once when the server is back', async (t) => {
    const { afterFailures, owner, state } = await fileWhileDown(t);
    await afterFailures(1);
    assert.equal(await state(), 'pending');
    assert.match(await warnings(), /Mail is failing/);

    agency.mail.accept();
    t.mock.timers.tick(10_000);
    assert.equal((await agency.inboxOf(owner.email)).length, 1);
    assert.equal(await state(), 'sent');
    assert.doesNotMatch(await warnings(), /not accepted|failing/);
    assert.ok(!agency.app.logText().includes(owner.email));
  });

  it('is retried 5 times with backoff within 5 minutes, fails, and can be resent', async (t) => {
    const refusalsBefore = agency.mail.refusals();
    const { afterFailures, owner, resend, state } = await fileWhileDown(t);
    const filedAt = Date.now();
    const waits = [];
    for (let failures = 1; failures <= 5; failures += 1) {
      const { dueAt } = await afterFailures(failures);
      assert.equal(await state(), 'pending');
      waits.push(Date.parse(dueAt) - Date.now());
      t.mock.timers.tick(waits.at(-1));
      agency.app.mail.wake();
    }
    await afterFailures(6);
    assert.equal(await state(), 'failed');
    assert.equal(agency.mail.refusals() - refusalsBefore, 6);
    assert.ok(waits[0] < 10_000 && Date.now() - filedAt < 5 * MINUTE_MS);
    assert.ok(waits.every((wait, index) => wait > (waits[index - 1] ?? 0)));
    assert.match(await warnings(), /has not accepted 1 e-mail/);

    agency.mail.accept();
    assert.equal(
      answered(await resend(), 200).confirmationEmailState,
      'pending',
    );
    assert.equal((await agency.inboxOf(owner.email)).length, 1);
    assert.equal(await state(), 'sent');
  });

  it('is hurried, not doubled, by a resend', async (t) => {
    const { afterFailures, owner, resend } = await fileWhileDown(t);
    await afterFailures(1);
    agency.mail.accept();
    answered(await resend(), 200);
    assert.equal((await agency.inboxOf(owner.email)).length, 1);
    const rows = await agency.rows('outbox');
    assert.equal(
      rows.filter(({ recipient }) => recipient === owner.email).length,
      1,
    );
  });
});
