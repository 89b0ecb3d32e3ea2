import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { it } from 'node:test';
import { Migrator } from 'kysely';
import { newComplaint } from '../../../test/support/complaints.js';
import { makePhoto } from '../../../test/support/photos.js';
import * as businessData from '../../platform/db/migrations/001-business-data.js';
import * as complaints from '../../platform/db/migrations/002-complaints.js';
import * as accounts from '../../platform/db/migrations/003-accounts.js';
import { openDatabase } from '../../platform/db/open.js';
import { readSettings } from '../../platform/settings.js';
import { complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';

const sha256 = (data) => createHash('sha256').update(data).digest('hex');

const FIRST_MIGRATIONS = {
  '001-business-data': businessData,
  '002-complaints': complaints,
  '003-accounts': accounts,
};

/** Stores a complaint as 0.1.0 did, which dropped U+000B and kept U+200B. */
async function storeAsBefore(db, refCode, { id, photos = [], ...sent }) {
  const anonymous = sent.anonymous !== false;
  const fields = { ...sent, description: sent.description.replace('\v', '') };
  const content = { ...fields, anonymous, photos: photos.map(sha256).join() };
  const entries = Object.entries(content)
    .map(([name, value]) => [name, String(value)])
    .filter(([, value]) => value)
    .sort();
  const row = {
    ...fields,
    anonymous: Number(anonymous),
    createdAt: '2027-01-05T21:34:56.789Z',
    fingerprint: sha256(JSON.stringify(entries)),
    id,
    locationPrecision: 'none',
    occurredAt: new Date(sent.occurredAt).toISOString(),
    placeName: sent.placeName.replace(/ +/g, ' '),
    refCode,
    status: 'submitted',
    timeZone: 'America/Chicago',
    trial: 1,
  };
  await db.insertInto('complaints').values(row).execute();
  for (const jpeg of photos) {
    const photo = { complaintId: id, id, jpeg, position: 0 };
    await db.insertInto('photos').values(photo).execute();
  }
  return row;
}

onEachDatabase('a complaint from before the upgrade', ({ newApp, newEnv }) => {
  it('is still a repeat, and no longer dates or places its sender', async () => {
    const typed = {
      description: 'He served two\vteenagers,\u200b and asked for no ID.',
      occurredAt: '2027-01-05T13:30:07-07:00',
      placeName: 'The  Corner Tap',
    };
    const named = {
      anonymous: false,
      reporterName: 'Al',
      reporterPhone: '5125550142',
    };
    const sent = [{}, { photos: [await makePhoto()] }, named].map((changes) =>
      newComplaint({ ...typed, ...changes }),
    );
    const env = await newEnv();
    const db = openDatabase(readSettings(env));
    const provider = { getMigrations: () => FIRST_MIGRATIONS };
    await new Migrator({ db, provider }).migrateToLatest();
    const before = [];
    for (const [index, complaint] of sent.entries()) {
      before.push(await storeAsBefore(db, `0000000${index}`, complaint));
    }
    await db.destroy();

    const desk = await complaintDesk(await newApp({ env }));
    const rows = await desk.rows('complaints');
    for (const [index, complaint] of sent.entries()) {
      const { anonymous, createdAt, fingerprint, id, refCode } = before[index];
      const { body, status } = await desk.send(complaint);
      assert.deepEqual([status, body.refCode], [200, refCode]);
      for (const changes of [{ category: 'fight' }, { placeName: 'Other' }]) {
        assert.equal(
          (await desk.send({ ...complaint, ...changes })).status,
          422,
        );
      }
      const row = rows.find((one) => one.id === id);
      assert.equal(
        row.createdAt,
        anonymous ? '2027-01-05T21:00:00.000Z' : createdAt,
      );
      assert.equal(row.fingerprint.includes(fingerprint), !anonymous);
    }
  });
});
