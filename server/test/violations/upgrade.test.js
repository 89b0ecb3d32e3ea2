import assert from 'node:assert/strict';
import { it } from 'node:test';
import { locatePlace } from '../../directory/geocoding/locate.js';
import { storedCases } from '../../directory/violations/queries.js';
import { up as createFirstTables } from '../../platform/db/migrations/001-business-data.js';
import { up as joinEditions } from '../../platform/db/migrations/005-editions.js';
import { up as addStreets } from '../../platform/db/migrations/012-streets.js';
import { openDatabase } from '../../platform/db/open.js';
import { readSettings } from '../../platform/settings.js';
import { onEachDatabase } from '../support/databases.js';

const int32s = (...values) => Buffer.from(Int32Array.from(values).buffer);

onEachDatabase('the cases and points that 0.1.0 stored', ({ newEnv }) => {
  it('show as they did', async (test) => {
    const db = openDatabase(readSettings(await newEnv()));
    test.after(() => db.destroy());
    await createFirstTables(db);
    const insert = (table, rows) => db.insertInto(table).values(rows).execute();
    await insert(
      'uploads',
      [
        ['violations', 'published'],
        ['streets', 'published'],
        ['violations', 'published'],
        ['violations', 'writing'],
      ].map(([kind, state], at) => ({
        id: at + 1,
        kind,
        state,
        touchedAt: '',
      })),
    );
    await insert(
      'violations',
      [
        [1, 'Sale', 'Pending'],
        [1, 'Sign', 'Warning'],
        [3, 'Sale', 'Fine'],
        [4, 'Sign', 'Never published'],
      ].map(([upload, category, outcome]) => ({
        category,
        date: '2024-03-08',
        outcome,
        permitNumber: '1',
        upload,
      })),
    );
    await insert('streets', {
      city: 'THECOLONY',
      direction: '',
      name: 'ELM',
      numbers: int32s(100),
      positions: int32s(33_091_234, -96_881_234),
      suffix: 'ST',
      upload: 2,
      zip: '',
    });

    await joinEditions(db);
    await addStreets(db);
    const cases = await storedCases(db, 3);
    assert.deepEqual(cases.map(({ outcome }) => outcome).sort(), [
      'Fine',
      'Warning',
    ]);
    assert.equal(
      (await locatePlace(db, '100 Elm St, The Colony')).lat,
      33.091234,
    );
  });
});
