import { sql } from 'kysely';
import { bytesType, isPostgres } from '../dialect.js';

const required = (column) => column.notNull();
const primary = (column) => column.primaryKey();

export async function up(db) {
  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', primary)
    .addColumn('value', bytesType(db), required)
    .execute();

  // With no row ids, SQLite keeps no trace of the order in which rows came.
  await db.schema
    .createTable('counters')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .modifyEnd(isPostgres(db) ? sql`` : sql`without rowid`)
    .execute();

  await db.schema
    .createTable('complaints')
    .addColumn('id', 'text', primary)
    .addColumn('refCode', 'text', (column) => column.notNull().unique())
    .addColumn('fingerprint', 'text', required)
    .addColumn('businessId', 'text')
    .addColumn('placeName', 'text', required)
    .addColumn('placeAddress', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lon', 'double precision')
    .addColumn('locationPrecision', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('occurredAt', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('anonymous', 'integer', required)
    .addColumn('reporterName', 'text')
    .addColumn('reporterEmail', 'text')
    .addColumn('reporterPhone', 'text')
    .addColumn('status', 'text', required)
    .addColumn('trial', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addCheckConstraint(
      'anonymous_has_no_reporter',
      sql`anonymous = 0 or coalesce(reporter_name, reporter_email, reporter_phone) is null`,
    )
    .execute();
  await db.schema
    .createIndex('complaints_by_age')
    .on('complaints')
    .columns(['createdAt', 'id'])
    .execute();
  await db.schema
    .createIndex('complaints_by_status')
    .on('complaints')
    .columns(['status', 'createdAt', 'id'])
    .execute();

  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', primary)
    .addColumn('complaintId', 'text', (column) =>
      column.notNull().references('complaints.id'),
    )
    .addColumn('position', 'integer', required)
    .addColumn('jpeg', bytesType(db), required)
    .execute();
  await db.schema
    .createIndex('photos_by_complaint')
    .on('photos')
    .columns(['complaintId', 'position'])
    .execute();
}
