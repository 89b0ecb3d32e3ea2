import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../../../rules/time.js';
import { newComplaint } from '../../../test/support/complaints.js';
import { makePhoto } from '../../../test/support/photos.js';
import { fileComplaint } from '../../reports/complaints/fileComplaint.js';
import { isPostgres } from '../../platform/db/dialect.js';
import { sweepCounters } from '../../platform/limits/queries.js';
import { complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';
import { everyRow } from '../support/followUps.js';

const REPORTER = {
  reporterEmail: 'witness@example.com',
  reporterName: 'Rosa Witness',
  reporterPhone: '5125550142',
};

/** The keys among `keys` that the counters' storage holds, in its order. */
async function storedKeys({ db, settings }, keys) {
  let bytes;
  if (isPostgres(db)) {
    await sql`checkpoint`.execute(db);
    const file = sql`select pg_read_binary_file(pg_relation_filepath('counters')) as page`;
    bytes = (await file.execute(db)).rows[0].page;
  } else {
    const names = readdirSync(settings.dataDir).filter((n) => !/shm$/.test(n));
    bytes = Buffer.concat(
      names.map((name) => readFileSync(path.join(settings.dataDir, name))),
    );
  }
  return bytes.toString('latin1').match(new RegExp(keys.join('|'), 'g')) ?? [];
}

onEachDatabase('an anonymous complaint', ({ newApp, newDatabase }) => {
  it('leaves nothing of its sender in the database or the log', async () => {
    const desk = await complaintDesk(
      await newApp({ env: { TRUST_PROXY: 'loopback' } }),
    );
    const headers = {
      authorization: 'Bearer a-sign-in-token',
      'user-agent': 'RosasPhone/1.0',
      'x-client-time': new Date(Date.now() + 123_456).toISOString(),
      'x-device-token': 'a-device-token',
      'x-forwarded-for': '203.0.113.9',
    };
    const complaint = newComplaint({
      ...REPORTER,
      photos: [await makePhoto()],
      userId: 'an-account-id',
    });
    const { refCode, ...stored } = await desk.file(complaint, { headers });
    await desk.get(`/complaints/status?refCodes=${refCode}`, { headers });
    assert.equal(stored.anonymous, true);

    const kept = JSON.stringify(await everyRow(desk.db)) + desk.app.logText();
    assert.ok(kept.includes(refCode));
    for (const secret of [
      ...Object.values({ ...headers, ...REPORTER }),
      'an-account-id',
      'IMG_rosa',
    ]) {
      assert.ok(!kept.includes(secret), secret);
    }
    assert.ok(!desk.app.logText().includes(refCode));
  });

  it('has a fingerprint that says nothing of a dropped name or UTC offset', async () => {
    const desk = await complaintDesk(await newApp());
    const complaint = newComplaint({ id: undefined });
    const inElPaso = new Date(Date.parse(complaint.occurredAt) - 7 * HOUR_MS);
    const occurredAt = inElPaso.toISOString().replace('Z', '-07:00');
    await desk.file(complaint);
    await desk.file({
      ...complaint,
      ...REPORTER,
      occurredAt,
      reporterEmail: 'invalid',
    });
    const [first, second] = await desk.rows('complaints');
    assert.equal(first.fingerprint, second.fingerprint);
  });

  it("cannot be tied to a device's count by how rows are stored", async () => {
    // With no app, no sweep but this test's own can run.
    const storage = await newDatabase();
    const { db } = storage;
    for (let sent = 0; sent < 16; sent += 1) {
      await fileComplaint(
        { db, isTrial: () => true },
        {
          accept: () => [],
          deviceToken: `phone ${sent % 12}`,
          fields: newComplaint(),
          photos: [],
        },
      );
    }
    const readCounters = () => db.selectFrom('counters').selectAll().execute();
    const counters = await readCounters();
    assert.equal(new Set(counters.map((row) => row.expiresAt)).size, 1);
    const keys = counters.map(({ key }) => key).sort();
    const fromTheEnd = keys.toReversed();
    assert.notDeepEqual(await storedKeys(storage, keys), fromTheEnd);

    await sweepCounters(db);
    // Both databases fill a page from its end.
    assert.deepEqual(await storedKeys(storage, keys), fromTheEnd);
    assert.deepEqual(new Set(await readCounters()), new Set(counters));
    if (isPostgres(db)) {
      const sameWrite = sql`select 1 from counters, complaints where counters.xmin = complaints.xmin`;
      assert.deepEqual((await sameWrite.execute(db)).rows, []);
    }

    await sweepCounters(db, Date.now() + 2 * DAY_MS);
    assert.deepEqual(await storedKeys(storage, keys), []);
  });
});
