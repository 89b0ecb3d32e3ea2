import { bytesType } from '../dialect.js';

const required = (column) => column.notNull();
const key = (column) => column.primaryKey();

async function createEditions(db) {
  await db.schema
    .createTable('editions')
    .addColumn('id', 'integer', key)
    .addColumn('state', 'text', required)
    .addColumn('asOf', 'text')
    .addColumn('sample', 'integer')
    .addColumn('businesses', 'integer')
    .addColumn('permits', 'integer')
    .addColumn('fileColumns', 'text')
    .execute();
  await db.schema
    .createIndex('editionsByState')
    .on('editions')
    .column('state')
    .execute();
  await db.insertInto('editions').values({ id: 0, state: 'current' }).execute();

  await db.schema
    .createTable('businesses')
    .addColumn('edition', 'integer', required)
    .addColumn('id', 'text', required)
    .addColumn('listed', 'integer', required)
    .addColumn('publicRecord', 'text', required)
    .addColumn('privateRecord', 'text', required)
    .addPrimaryKeyConstraint('businessesKey', ['edition', 'id'])
    .execute();
  await db.schema
    .createTable('permitKeys')
    .addColumn('edition', 'integer', required)
    .addColumn('key', 'text', required)
    .addColumn('number', 'text', required)
    .addColumn('businessId', 'text', required)
    .addColumn('holderId', 'text', required)
    .addPrimaryKeyConstraint('permitKeysKey', ['edition', 'key'])
    .execute();

  await db.schema
    .createTable('licenseRefresh')
    .addColumn('claimedBy', 'text')
    .addColumn('claimedUntil', 'text', required)
    .addColumn('failedAt', 'text')
    .addColumn('failure', 'text')
    .execute();
  await db.insertInto('licenseRefresh').values({ claimedUntil: '' }).execute();
}

async function createUploads(db) {
  await db.schema
    .createTable('uploads')
    .addColumn('id', 'integer', key)
    .addColumn('kind', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('touchedAt', 'text', required)
    .execute();

  await db.schema
    .createTable('violations')
    .addColumn('permitNumber', 'text', required)
    .addColumn('upload', 'integer', required)
    .addColumn('date', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('outcome', 'text', required)
    .execute();
  await db.schema
    .createIndex('violationsByPermit')
    .on('violations')
    .columns(['upload', 'permitNumber'])
    .execute();

  await db.schema
    .createTable('streets')
    .addColumn('upload', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('direction', 'text', required)
    .addColumn('suffix', 'text', required)
    .addColumn('zip', 'text', required)
    .addColumn('city', 'text', required)
    .addColumn('numbers', bytesType(db), required)
    .addColumn('positions', bytesType(db), required)
    .execute();
  await db.schema
    .createIndex('streetsByName')
    .on('streets')
    .columns(['upload', 'name', 'zip', 'city'])
    .execute();
}

export async function up(db) {
  await createEditions(db);
  await createUploads(db);
}
