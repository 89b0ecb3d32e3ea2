import { Migrator } from 'kysely';
import * as businessData from '../../../server/platform/db/migrations/001-business-data.js';
import * as complaints from '../../../server/platform/db/migrations/002-complaints.js';
import * as accounts from '../../../server/platform/db/migrations/003-accounts.js';
import { openDatabase } from '../../../server/platform/db/open.js';
import { readSettings } from '../../../server/platform/settings.js';
import { readFixture } from './fixtures.js';

const provider = {
  getMigrations: () => ({
    '001-business-data': businessData,
    '002-complaints': complaints,
    '003-accounts': accounts,
  }),
};

const withBytes = (name, value) =>
  value?.base64 ? Buffer.from(value.base64, 'base64') : value;

/**
 * Fills the empty database that `env` names as 0.1.0 left it. `changes` maps a
 * table to columns to set in all its rows.
 */
export async function restoreDatabase(env, changes = {}) {
  const db = openDatabase(readSettings(env));
  await new Migrator({ db, provider }).migrateToLatest();
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom('editions').execute();
    await trx.deleteFrom('licenseRefresh').execute();
    // The database numbers the rows again, in the same order.
    for (const [table, { seq, ...row }] of readFixture('database', withBytes)) {
      await trx
        .insertInto(table)
        .values({ ...row, ...changes[table] })
        .execute();
    }
  });
  await db.destroy();
}
