import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

async function changeTables(db) {
  const complaints = db.schema.alterTable('complaints');
  await db.schema.dropIndex('complaints_by_status').execute();
  await db.schema.dropIndex('complaints_by_age').execute();
  await complaints.dropColumn('status').execute();
  for (const name of ['followUpKeyHash', 'county', 'language']) {
    await complaints.addColumn(name, 'text').execute();
  }
  await db.schema
    .alterTable('photos')
    .addColumn('additionId', 'text')
    .execute();
}

/** The fields that the sender must have sent just as they are in the row. */
const sentFields = (row) => ({
  anonymous: true,
  businessId: row.businessId,
  category: row.category,
  description: row.description,
  occurredAt: row.occurredAt,
  ...(!row.businessId && {
    placeAddress: row.placeAddress,
    placeName: row.placeName,
  }),
  ...(row.locationPrecision !== 'device' && { lat: '' }),
  ...(!row.hasPhotos && { photos: '' }),
});

function fingerprintOf(row) {
  const fields = sentFields(row);
  const values = Object.values(fields).map((value) =>
    String(value ?? '').replace(/\s/g, ''),
  );
  const hash = createHash('sha256').update(JSON.stringify(values));
  return `${Object.keys(fields)}:${hash.digest('hex')}`;
}

/** The earlier fingerprint covered the phone's UTC offset, so guessing gave it back. */
async function blurAnonymousReports(db) {
  const { rows } = await sql`
    select *, exists (select 1 from photos where complaint_id = complaints.id) as has_photos
    from complaints where anonymous = 1 order by id`.execute(db);
  for (const row of rows) {
    await db
      .updateTable('complaints')
      .set({
        createdAt: `${row.createdAt.slice(0, 13)}:00:00.000Z`,
        fingerprint: fingerprintOf(row),
      })
      .where('id', '=', row.id)
      .execute();
  }
  if (isPostgres(db)) return;
  await sql`update complaints set rowid = random()`.execute(db);
  await sql`update photos set rowid = random()`.execute(db);
}

async function blurCounters(db) {
  await sql`delete from counters where count = 0`.execute(db);
  await sql`
    update counters set expires_at = substr(expires_at, 1, 13) || ':59:59.999Z'
    where expires_at not like '%:00:00.000Z'`.execute(db);
}

export async function up(db) {
  await changeTables(db);
  await blurAnonymousReports(db);
  await blurCounters(db);
}
