import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../../rules/time.js';
import { eventually } from '../../../test/support/eventually.js';
import { enqueue, requeue } from '../../platform/mail/outbox.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';

onEachDatabase('mail that fails', ({ newApp }) => {
  const agency = useAgency(newApp);
  afterEach(() => agency.mail.accept());
  const rowOf = async (id) =>
    (await agency.rows('outbox')).find((row) => row.id === id);
  const queue = (recipient, options) =>
    enqueue(
      agency.db,
      { html: '', recipient, subject: 'Owed', text: '' },
      options,
    );

  /** Lets `waitMs` pass before each try, until each message has failed `times` times. */
  async function fail(t, ids, times, waitMs) {
    for (let failures = 1; failures <= times; failures += 1) {
      if (failures > 1) t.mock.timers.tick(waitMs);
      agency.app.mail.wake();
      for (const id of ids) {
        await eventually(async () => {
          const row = await rowOf(id);
          return !row || row.failures === failures;
        });
      }
    }
  }

  it('goes out by itself within 5 minutes of mail working, days later', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    agency.mail.refuse();
    const kept = await queue('filer@people.example', { keep: true });
    const notice = await queue('holder@people.example');
    await fail(t, [kept, notice], 8, DAY_MS);
    assert.equal((await rowOf(kept)).state, 'failed');

    agency.mail.accept();
    t.mock.timers.tick(3 * MINUTE_MS);
    await eventually(async () => (await rowOf(kept)).state === 'sent');
    await eventually(async () => !(await rowOf(notice)));
    assert.deepEqual(
      agency.mail.messages.flatMap((one) => one.recipients).sort(),
      ['filer@people.example', 'holder@people.example'],
    );
  });

  it('is not stranded by a clock that ran ahead', async (t) => {
    const now = Date.now();
    t.mock.timers.enable({ apis: ['Date'], now: now + 30 * DAY_MS });
    agency.mail.refuse();
    const id = await queue('filer@people.example', { keep: true });
    await fail(t, [id], 1);
    // As a node leaves it that dies in the middle of a try.
    const holdEndsAt = new Date().toISOString();
    await agency.db
      .updateTable('outbox')
      .set({ holdEndsAt })
      .where('id', '=', id)
      .execute();
    agency.mail.accept();
    t.mock.timers.setTime(now);
    await eventually(async () => (await rowOf(id)).state === 'sent');
  });

  it('is given up at once for a mailbox that does not exist', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const kept = await queue('unknown@people.example', { keep: true });
    const notice = await queue('unknown@people.example');
    await fail(t, [kept, notice], 1);
    assert.equal(await rowOf(notice), undefined);
    const { body } = await agency.nobody.get('/health');
    assert.doesNotMatch(body.warnings.join(), /not accepted|failing/);
    assert.equal(await requeue(agency.db, kept), false);
    assert.equal((await rowOf(kept)).state, 'pending');
  });
});
