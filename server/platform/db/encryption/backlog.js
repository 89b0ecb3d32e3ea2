import { sql } from 'kysely';
import { isPostgres, LOCK_NOT_AVAILABLE, takeLock } from '../dialect.js';
import { isEncrypted } from './Cipher.js';
import { ENCRYPTED, ENCRYPTED_AT_ONCE } from './columns.js';
import { encryptionOf } from './EncryptionPlugin.js';

// What an earlier release stored plain. Each table is gone through in the order
// of its primary key, which for an anonymous report is random, and only the last
// key is kept: so this records nothing of when a report came.

/** The name of the last step, which clears away what the others have replaced. */
const LEFTOVERS = 'leftovers';

const batchSize = (table) => (table === 'photos' ? 2 : 50);

// A photo begins in a page that it shares with others. Row ids from one narrow
// range take them all to new pages, so that the old ones are freed and zeroed.
const movedOut = (db, table) =>
  table === 'photos' && !isPostgres(db) && { rowid: sql`random() >> 14` };

export async function primaryKeyOf(db, table) {
  const { rows } = await (
    isPostgres(db)
      ? sql`
        select attname as name from pg_index
        join pg_attribute on attrelid = indrelid and attnum = any (indkey)
        where indrelid = ${table}::regclass and indisprimary
        order by array_position(indkey::int2[], attnum)`
      : sql`select name from pragma_table_info(${table}) where pk > 0 order by pk`
  ).execute(db);
  return rows.map(({ name }) => name);
}

/** Encrypts the rows that follow the key `after`, and resolves to their keys. */
async function encryptRows(trx, table, after) {
  const encryption = encryptionOf(trx);
  const raw = trx.withoutPlugins();
  const key = await primaryKeyOf(raw, table);
  const keyColumns = sql.join(key.map(sql.ref));
  const rows = await raw
    .selectFrom(table)
    .select([...new Set([...key, ...ENCRYPTED[table]])])
    .$if(Boolean(after), (query) =>
      query.where(sql`(${keyColumns}) > (${sql.join(after)})`),
    )
    .orderBy(keyColumns)
    .limit(batchSize(table))
    // To wait for one row while holding others could deadlock with a request.
    .$if(isPostgres(trx), (query) => query.forUpdate().noWait())
    .execute();
  const keyOf = (row) => key.map((name) => row[name]);
  for (const row of rows) {
    const changes = ENCRYPTED[table]
      .filter((name) => row[name] !== null && !isEncrypted(row[name]))
      .map((name) => [name, encryption.encrypt(name, row[name])]);
    if (changes.length === 0) continue;
    await raw
      .updateTable(table)
      .set({ ...Object.fromEntries(changes), ...movedOut(trx, table) })
      .where(sql`(${keyColumns}) = (${sql.join(keyOf(row))})`)
      .execute();
  }
  return rows.map(keyOf);
}

async function encryptTable(trx, table) {
  let after;
  do after = (await encryptRows(trx, table, after)).at(-1);
  while (after);
}

/** For the transaction that gives a database its key. */
export async function startBacklog(trx) {
  const steps = [];
  for (const name of Object.keys(ENCRYPTED)) {
    const { count } = await trx
      .selectFrom(name)
      .select(trx.fn.countAll().as('count'))
      .executeTakeFirst();
    if (count === 0) continue;
    steps.push({ batches: Math.ceil(count / batchSize(name)), name });
    if (ENCRYPTED_AT_ONCE.includes(name)) await encryptTable(trx, name);
  }
  if (steps.length === 0) return;
  await trx
    .insertInto('encryptionBacklog')
    .values([
      ...steps.filter(({ name }) => !ENCRYPTED_AT_ONCE.includes(name)),
      { batches: 1, name: LEFTOVERS },
    ])
    .execute();
}

const stepsOf = (db) =>
  db.selectFrom('encryptionBacklog').selectAll().orderBy('name').execute();

export const isBacklogDone = async (db) => (await stepsOf(db)).length === 0;

/** How much of the backlog is done. It is 100 only when all is. */
export async function backlogPercent(db) {
  const encryption = encryptionOf(db);
  const steps = encryption.hasBacklog ? await stepsOf(db) : [];
  encryption.hasBacklog = steps.length > 0;
  if (!encryption.hasBacklog) return 100;
  const sum = (name) => steps.reduce((total, step) => total + step[name], 0);
  return Math.min(99, Math.floor((100 * sum('batchesDone')) / sum('batches')));
}

async function encryptNext(trx, onRows) {
  await takeLock(trx, 'encryption');
  const step = (await stepsOf(trx)).find(
    ({ finished, name }) => !finished && name !== LEFTOVERS,
  );
  if (!step) return false;
  const { batches, batchesDone, lastKey, name } = step;
  const keys = await encryptRows(trx, name, JSON.parse(lastKey));
  if (keys.length > 0) await onRows(trx, name, keys);
  await trx
    .updateTable('encryptionBacklog')
    .set({
      batchesDone: Math.min(batches, batchesDone + 1),
      finished: Number(keys.length === 0),
      lastKey: JSON.stringify(keys.at(-1) ?? null),
    })
    .where('name', '=', name)
    .execute();
  return true;
}

/**
 * Encrypts one batch, unless a request holds one of its rows, and calls
 * `onRows(trx, table, keys)` while they are locked. Resolves to false if only
 * LEFTOVERS is left.
 */
export async function encryptBatch(db, onRows) {
  try {
    return await db.transaction().execute((trx) => encryptNext(trx, onRows));
  } catch (error) {
    if (error.code === LOCK_NOT_AVAILABLE) return true;
    throw error;
  }
}

export const endBacklog = (db) => db.deleteFrom('encryptionBacklog').execute();
