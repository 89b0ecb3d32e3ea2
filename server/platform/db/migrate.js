// Kysely's own migrator takes a session's lock, which PgBouncer's transaction
// mode never gives back, and calls a history corrupted if the clock has jumped.
// This one keeps its table.
import { readdirSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { sql } from 'kysely';
import OperatorError from '../OperatorError.js';
import { isPostgres, takeLock } from './dialect.js';
import { diskUse } from './disk.js';

const TABLE = 'kysely_migration';
const FOLDER = new URL('migrations/', import.meta.url);
const MIGRATIONS = readdirSync(FOLDER)
  .map((file) => file.replace(/\.js$/, ''))
  .sort();

// The free disk that an upgrade needs, as a share of the database's size. The
// log holds all that it changes, and 009 moves every photo.
const shareNeeded = (pending) =>
  pending.includes('009-follow-ups') ? 1.2 : 0.05;

export const NEWER_DATABASE =
  'The database was upgraded by a newer release than this one. Install that release here too.';

const megabytes = (bytes) =>
  `${Math.ceil(bytes / 1e6).toLocaleString('en-US')} MB`;

async function appliedMigrations(db) {
  const rows = await db.selectFrom(TABLE).select('name').execute();
  return rows.map(({ name }) => name);
}

const hasUnknown = (applied) =>
  applied.some((name) => !MIGRATIONS.includes(name));

export const isNewerDatabase = async (db) =>
  hasUnknown(await appliedMigrations(db));

async function pendingMigrations(db) {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  const hasTable = tables.some(({ name }) => name === TABLE);
  const applied = hasTable ? await appliedMigrations(db) : [];
  if (hasUnknown(applied)) throw new OperatorError(NEWER_DATABASE);
  return MIGRATIONS.filter((name) => !applied.includes(name));
}

async function apply(trx, name) {
  const { up } = await import(new URL(`${name}.js`, FOLDER));
  await up(trx);
  const timestamp = new Date().toISOString();
  await trx.insertInto(TABLE).values({ name, timestamp }).execute();
}

const createTable = (trx) =>
  trx.schema
    .createTable(TABLE)
    .ifNotExists()
    .addColumn('name', 'varchar(255)', (name) => name.notNull().primaryKey())
    .addColumn('timestamp', 'varchar(255)', (column) => column.notNull())
    .execute();

/** Applies what is pending as part of a transaction. */
export async function migrateIn(trx, onStep) {
  await takeLock(trx, 'migrations');
  await createTable(trx);
  // Another process may have been first.
  const pending = await pendingMigrations(trx);
  for (const [index, name] of pending.entries()) {
    onStep?.(`step ${index + 1} of ${pending.length} (${name})`);
    await apply(trx, name);
  }
  // 008 leaves the connection at `fast`, which does not erase whole pages.
  if (!isPostgres(trx)) await sql`pragma secure_delete = on`.execute(trx);
}

const applyPending = (db, onStep) =>
  db.transaction().execute((trx) => migrateIn(trx, onStep));

function requireRoom({ free, size }, pending) {
  const needed = size * shareNeeded(pending);
  if (free >= needed) return;
  throw new OperatorError(
    `The upgrade needs ${megabytes(needed)} free on the disk that holds DATA_DIR, which has ${megabytes(free)}. Nothing was changed.`,
  );
}

async function upgrade(db, pending) {
  const disk = isPostgres(db) ? undefined : await diskUse(db);
  if (disk) requireRoom(disk, pending);
  const progress = new Worker(new URL('progressWorker.js', import.meta.url), {
    execArgv: [],
    workerData: disk && `${disk.file}-wal`,
  });
  try {
    await applyPending(db, (step) => {
      console.error(`Upgrading the database: ${step}.`);
      progress.postMessage(step);
    });
  } finally {
    await progress.terminate();
  }
}

/** Applies all that is pending, or none of it. With nothing pending it takes no lock. */
export async function migrate(db) {
  const pending = await pendingMigrations(db);
  if (pending.length === MIGRATIONS.length) await applyPending(db);
  else if (pending.length > 0) await upgrade(db, pending);
}
