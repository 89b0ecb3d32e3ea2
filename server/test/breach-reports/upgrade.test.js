import assert from 'node:assert/strict';
import { it } from 'node:test';
import { Migrator } from 'kysely';
import { newBreachReport } from '../../../test/support/permitHolders.js';
import { startSession } from '../../people/accounts/sessions.js';
import { openDatabase } from '../../platform/db/open.js';
import { readSettings } from '../../platform/settings.js';
import { fingerprint } from '../../reports/filing/fingerprint.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, person } from '../support/people.js';

const PERMIT = '700001';
const THEN = '2027-01-01T00:00:00.000Z';

async function firstRelease(env) {
  const migrations = {};
  for (const name of ['001-business-data', '002-complaints', '003-accounts']) {
    migrations[name] = await import(`../../platform/db/migrations/${name}.js`);
  }
  const db = openDatabase(readSettings(env));
  const provider = { getMigrations: () => migrations };
  await new Migrator({ db, provider }).migrateToLatest();
  return db;
}

/** Stores an employee's report under each holder id, and a holder linked as "new". */
async function storeAsBefore(db, reportsByHolder) {
  const insert = (table, row) => db.insertInto(table).values(row).execute();
  for (const id of ['owner', 'staff']) {
    const email = `${id}@pub.example`;
    await insert('accounts', { createdAt: THEN, displayName: id, email, id });
  }
  await insert('permitLinks', {
    holderId: 'new',
    id: 'link',
    permitNumber: PERMIT,
    requestedAt: THEN,
    role: 'holder',
    state: 'linked',
    userId: 'owner',
  });
  for (const [holderId, { id, ...fields }] of Object.entries(reportsByHolder)) {
    await insert('outbox', {
      ...{ dueAt: THEN, heldUntil: '', html: '', subject: '', text: '' },
      ...{ id, keep: 1, recipient: 'staff', sendingId: id, state: 'sent' },
    });
    await insert('breachReports', {
      ...fields,
      ...{ filerEmail: 'staff', filerName: 'Sam', filerRole: 'employee' },
      ...{ address: '1 Elm', timeZone: 'America/Chicago', tradeName: 'Pub' },
      ...{ injuries: 0, policeCalled: 0, status: 'received', trial: 0 },
      confirmationId: id,
      fingerprint: fingerprint({ ...fields, userId: 'staff' }),
      holderId,
      id,
      refCode: holderId.toUpperCase(),
      submittedAt: THEN,
      userId: 'staff',
    });
  }
}

onEachDatabase('a breach report of the first release', ({ newApp, newEnv }) => {
  it('opens for the same people, claims no deadline, and is still a repeat', async () => {
    const env = await newEnv();
    const sent = { new: newBreachReport(PERMIT), old: newBreachReport(PERMIT) };
    const before = await firstRelease(env);
    await storeAsBefore(before, sent);
    await before.destroy();

    const app = await newApp({ env, load: () => {} });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const signIn = async (userId) =>
      person(url, { token: await startSession(app.db, { userId }) });
    const [owner, staff] = [await signIn('owner'), await signIn('staff')];

    const [report, ...others] = await owner.reports();
    assert.deepEqual(others, []);
    assert.deepEqual(report, {
      ...report,
      ...sent.new,
      confirmationEmailState: 'sent',
      dueAt: null,
      late: null,
      serious: null,
      status: 'received',
    });
    assert.equal((await staff.reports()).length, 2);
    const repeat = await staff.post('/breach-reports', sent.old);
    assert.equal(answered(repeat, 200).refCode, 'OLD');
  });
});
