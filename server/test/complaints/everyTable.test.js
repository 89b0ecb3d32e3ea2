import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { defaultIncidentTime } from '../../../rules/complaints.js';
import { makePhoto } from '../../../test/support/photos.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { everyRow, fileWithKey } from '../support/followUps.js';
import { answered, newEmail, signInByMail } from '../support/people.js';

const FINE_TIME = /T\d\d:(?!00:00\.000)\d\d:\d\d|\b1\d{12}\b/;

onEachDatabase('every table', ({ name, newApp }) => {
  const agency = useAgency(newApp);

  it('is left with no time finer than the hour by a citizen who stays anonymous', async () => {
    const { db, mail, nobody, url } = agency;
    const before = await everyRow(db);
    const email = newEmail();
    answered(await nobody.post('/auth/code', { email }), 202);
    answered(await nobody.post('/auth/verify', { code: '000000', email }), 401);
    await signInByMail(url, mail, email);

    const photos = [await makePhoto()];
    const report = await fileWithKey(agency, {
      occurredAt: defaultIncidentTime(Date.now()).toISOString(),
      photos,
    });
    answered(await report.add({ photos, text: 'One more thing.' }), 201);
    answered(await report.read(), 200);
    await nobody.post('/complaints/cancel', { id: crypto.randomUUID() });

    const dated = Object.entries(await everyRow(db)).flatMap(([table, rows]) =>
      rows
        .filter((row) => !before[table].includes(row) && FINE_TIME.test(row))
        .map((row) => `${table}: ${row}`),
    );
    assert.deepEqual(dated, []);
  });

  // PostgreSQL numbers its transactions.
  if (name === 'SQLite')
    it('holds reports in another order than they came', async () => {
      const { db } = agency;
      const photos = [await makePhoto()];
      const ids = [];
      while (ids.length < 12)
        ids.push((await fileWithKey(agency, { photos })).id);

      const holders = [];
      for (const { name } of await db.introspection.getTables()) {
        const { rows } =
          await sql`select * from ${sql.table(name)} not indexed`.execute(db);
        const found = new Set(
          JSON.stringify(rows).match(new RegExp(ids.join('|'), 'g')),
        );
        if (found.size === 0) continue;
        holders.push(name);
        assert.notDeepEqual([...found], ids, name);
      }
      assert.ok(holders.includes('complaints') && holders.includes('photos'));
    });
});
