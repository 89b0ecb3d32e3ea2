import assert from 'node:assert/strict';
import { it } from 'node:test';
import { Migrator } from 'kysely';
import { newComplaint } from '../../../test/support/complaints.js';
import { pageOfEntries } from '../../platform/audit.js';
import { connect } from '../../platform/db/connect.js';
import { openDatabase } from '../../platform/db/open.js';
import { readSettings } from '../../platform/settings.js';
import { pageOfCases } from '../../review/finding/queries.js';
import { statistics } from '../../review/overview/counts.js';
import { purgeReports } from '../../review/purge/purge.js';
import { historyOf } from '../../review/working/showReport.js';
import { onEachDatabase } from '../support/databases.js';

const ALL = { counties: [] };
const FIRST = ['001-business-data', '002-complaints', '003-accounts'];

async function migrateAsBefore(db) {
  const migrations = {};
  for (const name of FIRST) {
    migrations[name] = await import(`../../platform/db/migrations/${name}.js`);
  }
  const provider = { getMigrations: () => migrations };
  await new Migrator({ db, provider }).migrateToLatest();
}

async function storeAsBefore(db, refCode, status, description) {
  const row = newComplaint({
    anonymous: 1,
    createdAt: '2025-03-04T21:34:56.789Z',
    description,
    fingerprint: '',
    locationPrecision: 'zip',
    refCode,
    status,
    timeZone: 'America/Chicago',
    trial: 0,
  });
  await db.insertInto('complaints').values(row).execute();
  await db
    .insertInto('auditRecord')
    .values({
      action: 'status_changed',
      actor: 'kim@agency.example',
      at: '2025-03-05T21:00:00.000Z',
      detail: `submitted to ${status}`,
      subjectId: row.id,
    })
    .execute();
  return row.id;
}

onEachDatabase('the reports of 0.1.0', ({ newEnv }) => {
  it('gain a rank, a county and a history, and can be found and purged', async (t) => {
    const settings = readSettings(await newEnv());
    let db = openDatabase(settings);
    t.after(() => db.destroy());
    await migrateAsBefore(db);
    const id = await storeAsBefore(db, 'AAAA0001', 'received', 'He has a gun.');
    await storeAsBefore(db, 'AAAA0002', 'closed', 'Beer sold to a teenager.');
    await db.destroy();
    db = await connect(settings);
    assert.equal(await purgeReports({ db, settings }, '2025-03-06'), 1);

    const [found] = (await pageOfCases(db, ALL, { q: 'guns' }, {})).items;
    assert.deepEqual(
      [found.id, found.status, found.urgency, found.county, found.receivedAt],
      [id, 'received', 0, 'Travis', '2025-03-04T21:00:00.000Z'],
    );
    const [{ actor, data }] = await historyOf(db, ALL, found);
    assert.equal(actor, 'kim@agency.example');
    assert.deepEqual(data.status, { from: 'submitted', to: 'received' });
    const [entry] = (await pageOfEntries(db, { subjectId: id })).items;
    assert.equal(entry.detail, 'submitted to received');
    assert.deepEqual((await statistics(db, ALL, {})).byMonth, [
      { closed: 1, meanHoursToClose: 24, month: '2025-03', total: 2 },
    ]);
  });
});
