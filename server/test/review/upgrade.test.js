import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { it } from 'node:test';
import fc from 'fast-check';
import { Migrator } from 'kysely';
import { newComplaint } from '../../../test/support/complaints.js';
import { listReviewers } from '../../people/accounts/queries.js';
import { pageOfEntries } from '../../platform/audit.js';
import { connect } from '../../platform/db/connect.js';
import { openDatabase } from '../../platform/db/open.js';
import { readSettings } from '../../platform/settings.js';
import { nightOf } from '../../reports/cases/openCase.js';
import { pageOfCases } from '../../review/finding/queries.js';
import { statistics } from '../../review/overview/statistics.js';
import { purgeReports } from '../../review/purge/purge.js';
import { historyOf } from '../../review/working/showReport.js';
import { onEachDatabase } from '../support/databases.js';

const ALL = { counties: [] };
const FOLDER = new URL('../../platform/db/migrations/', import.meta.url);

async function migrateAsBefore(db, count) {
  const migrations = {};
  for (const name of readdirSync(FOLDER).sort().slice(0, count)) {
    migrations[name.replace('.js', '')] = await import(new URL(name, FOLDER));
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
    await migrateAsBefore(db, 3);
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

onEachDatabase('the reviewers and cases of 0.2.0', ({ newEnv }) => {
  it('become supervisors, and gain the night that a new case would have', async (t) => {
    const settings = readSettings(await newEnv());
    let db = openDatabase(settings);
    t.after(() => db.destroy());
    await migrateAsBefore(db, 11);
    const email = 'kim@agency.example';
    await db
      .insertInto('accounts')
      .values({ createdAt: '', displayName: '', email, id: 'kim', reviewer: 1 })
      .execute();

    // Around six in the morning, on the days around each change of the clocks.
    const incidents = fc.sample(
      fc.tuple(
        fc.constantFrom('Travis', 'El Paso', 'Hudspeth', null),
        fc.constantFrom(2025, 2026, 2027),
        fc.constantFrom(
          '03-07',
          '03-08',
          '03-09',
          '03-14',
          '11-01',
          '11-02',
          '11-07',
        ),
        fc.constantFrom('05', '10', '11', '12', '13'),
      ),
      { numRuns: 600, seed: 28 },
    );
    const cases = incidents.map(([county, year, day, hour], key) => ({
      ...{ anonymous: 1, assignee: 'Kim@Agency.example', category: 'fight' },
      ...{ county, id: `${key}`, key, kind: 'complaint', refCode: `${key}` },
      ...{ receivedAt: '', status: 'received', trial: 0, urgency: 2 },
      occurredAt: `${year}-${day}T${hour}:30:00.000Z`,
    }));
    await db.insertInto('cases').values(cases).execute();
    await db.destroy();
    db = await connect(settings);

    assert.equal((await listReviewers(db))[0].supervisor, true);
    for (const row of await db.selectFrom('cases').selectAll().execute()) {
      assert.equal(
        row.night,
        nightOf(row.occurredAt, row.county),
        row.occurredAt,
      );
      assert.equal(row.assignee, email);
    }
  });
});
