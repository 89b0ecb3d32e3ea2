import { readdirSync } from 'node:fs';
import { Migrator } from 'kysely';
import { openDatabase } from '../../../server/platform/db/open.js';
import { readSettings } from '../../../server/platform/settings.js';
import { readFixture, RELEASES } from './fixtures.js';

const MIGRATIONS = new URL(
  '../../../server/platform/db/migrations/',
  import.meta.url,
);

async function migrationsOf(release) {
  const migrations = {};
  for (const file of readdirSync(MIGRATIONS)
    .sort()
    .slice(0, RELEASES[release])) {
    migrations[file.replace('.js', '')] = await import(
      new URL(file, MIGRATIONS)
    );
  }
  return migrations;
}

const withBytes = (name, value) =>
  value?.base64 ? Buffer.from(value.base64, 'base64') : value;

/**
 * Fills the empty database that `env` names as a release left it. `changes` maps a
 * table to columns to set in all its rows.
 */
export async function restoreDatabase(env, changes = {}, release = '0.1.0') {
  const db = openDatabase(readSettings(env));
  const provider = { getMigrations: () => migrationsOf(release) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
  const rows = readFixture('database', withBytes, release);
  await db.transaction().execute(async (trx) => {
    for (const table of new Set(rows.map(([name]) => name))) {
      await trx.deleteFrom(table).execute();
    }
    // The database numbers the rows again, in the same order.
    for (const [table, { seq, ...row }] of rows) {
      await trx
        .insertInto(table)
        .values({ ...row, ...changes[table] })
        .execute();
    }
  });
  await db.destroy();
}
