import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { CamelCasePlugin, Kysely, sql, SqliteDialect } from 'kysely';
import { encryptOldData } from '../encryptOldData.js';
import { deleteAllSignIns } from '../people/accounts/queries.js';
import { audit, OPERATOR } from '../platform/audit.js';
import {
  connect,
  explainFailure,
  hasDatabase,
} from '../platform/db/connect.js';
import { copyToPostgres } from '../platform/db/copyToPostgres.js';
import { emptyLog } from '../platform/db/disk.js';
import { keyBeside, writeKey } from '../platform/db/encryption/keyFile.js';
import {
  keyRecordIfAny,
  markKeySaved,
  requireKey,
  requireSharedKey,
} from '../platform/db/encryption/unlock.js';
import { migrateIn } from '../platform/db/migrate.js';
import { openDatabase, sqliteFile } from '../platform/db/open.js';
import OperatorError from '../platform/OperatorError.js';
import { restartFeed } from '../reports/cases/queries.js';
import { withProgress } from './progress.js';
import { list as listReviewers } from './reviewers.js';
import { list as listTokens } from './tokens.js';
import { useDatabase } from './withDatabase.js';

async function using(db, work) {
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

async function requireEmpty(settings) {
  if (!(await hasDatabase(settings))) return;
  throw new OperatorError(
    settings.databaseUrl
      ? 'The database that DATABASE_URL names already has tables. Create an empty one.'
      : `${settings.dataDir} already holds a database. Set DATA_DIR to an empty folder.`,
  );
}

/** Only a backup that was made before `key save` has its key beside it. */
async function bringKey(file, { keyFile }, record) {
  const beside = keyBeside(file);
  if (existsSync(keyFile) || !existsSync(beside)) {
    await requireKey(keyFile, record);
  } else {
    await writeKey(keyFile, await requireKey(beside, record));
  }
}

/** Reads every page of a backup, which stays as it is, into a new database. */
async function unpack(file, working) {
  const database = () => new Database(file, { readonly: true });
  const backup = new Kysely({
    dialect: new SqliteDialect({ database }),
    plugins: [new CamelCasePlugin()],
  });
  try {
    await backup.selectFrom('complaints').select('id').limit(1).execute();
    const record = await keyRecordIfAny(backup);
    if (record) await bringKey(file, working, record);
    await sql`vacuum into ${sqliteFile(working)}`.execute(backup);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `${file} cannot be restored: ${error.message}. Give a whole file that "liquor-search backup" wrote. A dump of PostgreSQL takes pg_restore, and then "liquor-search restore --finish".`,
    );
  } finally {
    await backup.destroy();
  }
}

/** Takes back what must not outlive a return to an earlier day. */
const endAccess = (db) =>
  db.transaction().execute(async (trx) => {
    await deleteAllSignIns(trx);
    await restartFeed(trx);
    await audit(trx, OPERATOR, 'database_restored', 'database');
  });

const loadPostgres = (file, settings, show) =>
  using(openDatabase(settings), (db) =>
    db.transaction().execute(async (trx) => {
      await migrateIn(trx);
      await copyToPostgres(file, trx, (table) => show(`Loading ${table}`));
      await markKeySaved(trx);
    }),
  );

/** Brings a copy up to date, and only then puts it in place: all of it, or nothing. */
async function load(file, settings, show) {
  const dataDir = path.join(settings.dataDir, 'restoring');
  const working = { dataDir, keyFile: settings.keyFile };
  const clear = () => rm(dataDir, { force: true, recursive: true });
  try {
    await clear();
    await mkdir(dataDir, { recursive: true });
    show('Reading the backup');
    await unpack(file, working);
    await using(await connect(working), async (db) => {
      await encryptOldData(db, {
        onProgress: (percent) => show(`Encrypting: ${percent}%`),
        pauseMs: 0,
      });
      await endAccess(db);
      // Only the file itself is moved. To close it would not tell of a full disk.
      await emptyLog(db);
    });
    if (settings.databaseUrl) {
      await loadPostgres(sqliteFile(working), settings, show);
    } else {
      await requireEmpty(settings);
      await rename(sqliteFile(working), sqliteFile(settings));
    }
  } catch (error) {
    throw explainFailure(settings, error, 'loaded');
  } finally {
    await clear();
  }
}

async function printAccess(settings) {
  console.log(
    'Every sign-in is ended, and each system must read /admin/changes from its start.\n' +
      'Reviewers and tokens are as they were at the backup. Remove any that no longer belong before you start the server.\n\nReviewers:',
  );
  await listReviewers(settings);
  console.log('\nTokens:');
  await listTokens(settings);
}

export async function restore(settings, name, { finish }) {
  if (Boolean(name) === Boolean(finish)) {
    throw new OperatorError(
      'Give either the backup’s file or, after pg_restore, --finish.',
    );
  }
  if (finish) {
    if (!(await hasDatabase(settings))) {
      throw new OperatorError(
        'The database has no tables. Run pg_restore first.',
      );
    }
    await useDatabase(settings, endAccess);
  } else {
    const file = path.resolve(name);
    if (!existsSync(file)) throw new OperatorError(`${file} does not exist.`);
    await requireSharedKey(settings);
    await requireEmpty(settings);
    await withProgress((show) => load(file, settings, show));
    console.log(`Restored ${file}.`);
  }
  await printAccess(settings);
}
