import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';
import { diskUse } from '../disk.js';
import { ENCRYPTED, ENCRYPTED_AT_ONCE } from './columns.js';

// The plain values that a database keeps outside its rows, once the rows are all
// encrypted. VACUUM would clear SQLite of them, but with a second copy on the disk
// and no writes meanwhile. These generators do it in short steps.

const SMALL_TABLE = 2000;
const RANGES = [400, 290];
const PAGES_AT_ONCE = 256;

// Photos move to new pages as they are encrypted, and cases hold no word of their own.
const TABLES = [...Object.keys(ENCRYPTED), 'case_words'].filter(
  (table) => !['cases', 'photos'].includes(table),
);

/** A table's columns, beginning with the `key` that it is stored in order of. */
function layoutOf(sqlite, table) {
  const columns = sqlite.pragma(`table_info(${table})`);
  const quoted = ({ name }) => `"${name}"`;
  const key = sqlite.pragma(`table_list(${table})`)[0].wr
    ? columns
        .filter(({ pk }) => pk)
        .sort((one, other) => one.pk - other.pk)
        .map(quoted)
    : ['rowid'];
  return { columns: [...new Set([...key, ...columns.map(quoted)])], key };
}

/**
 * When SQLite moves a row to another page, it may leave a copy in the old page's
 * unused space, which `secure_delete` zeroes only when that page is freed. To
 * delete a range of `limit` rows and write it again frees all its pages but one or
 * two at its ends, so the ranges overlap by half. With -1, it frees every page.
 */
function* rewriteRows(sqlite, table, limit) {
  const { columns, key } = layoutOf(sqlite, table);
  const marks = (names) => names.map(() => '?');
  const keyOf = (row) => row.slice(0, key.length);
  const bound = (text, ...values) =>
    sqlite
      .prepare(text)
      .safeIntegers()
      .bind(...values);
  const insert = sqlite.prepare(
    `insert into ${table} (${columns}) values (${marks(columns)})`,
  );
  let start = [];
  do {
    yield () => {
      const from = start.length > 0 ? `(${key}) >= (${marks(key)})` : 'true';
      const select = `select ${columns} from ${table} where ${from} order by ${key} limit ${limit}`;
      const rows = bound(select, start).raw().all();
      const isLast = rows.length !== limit;
      const remove = `delete from ${table}`;
      if (!isLast) {
        const range = `${from} and (${key}) <= (${marks(key)})`;
        bound(`${remove} where ${range}`, start, keyOf(rows.at(-1))).run();
      } else {
        // With no condition, SQLite zeroes the table's first page too.
        bound(
          start.length > 0 ? `${remove} where ${from}` : remove,
          start,
        ).run();
      }
      for (const row of rows) insert.run(row);
      start = isLast ? undefined : keyOf(rows[limit / 2]);
    };
  } while (start);
}

/** A large table goes twice, with its ranges' ends in other places. */
function* rewriteTable(sqlite, table) {
  const count = sqlite
    .prepare(
      `select count(*) from (select 1 from ${table} limit ${SMALL_TABLE})`,
    )
    .pluck()
    .get();
  const isSmall = count < SMALL_TABLE || ENCRYPTED_AT_ONCE.includes(table);
  for (const limit of isSmall ? [-1] : RANGES)
    yield* rewriteRows(sqlite, table, limit);
}

/** Earlier releases left deleted rows in free pages. To use a page overwrites it. */
function* overwriteFreePages(sqlite) {
  const pragma = (name) => sqlite.pragma(name, { simple: true });
  yield () => sqlite.exec('create table if not exists filler (zeros blob)');
  while (pragma('freelist_count') > 0) {
    const bytes =
      Math.min(pragma('freelist_count'), PAGES_AT_ONCE) * pragma('page_size');
    yield () => sqlite.exec(`insert into filler values (zeroblob(${bytes}))`);
  }
  while (sqlite.prepare('select 1 from filler').get()) {
    yield () =>
      sqlite.exec(
        'delete from filler where rowid = (select max(rowid) from filler)',
      );
  }
  yield () => sqlite.exec('drop table filler');
}

function tryStep(sqlite, step) {
  try {
    sqlite.transaction(step).immediate();
    return true;
  } catch (error) {
    if (error.code?.startsWith('SQLITE_BUSY')) return false;
    throw error;
  }
}

/** Awaits `pause()` between steps. It can be stopped anywhere, and run again. */
export async function clearLeftovers(db, pause) {
  // PostgreSQL's statistics quote each column's values.
  if (isPostgres(db)) return void (await sql`analyze`.execute(db));
  // A connection of its own, on which a row that others refer to can be deleted.
  const sqlite = new Database((await diskUse(db)).file, { timeout: 0 });
  try {
    sqlite.exec('pragma foreign_keys = off; pragma secure_delete = on');
    for (const steps of [
      ...TABLES.map((table) => rewriteTable(sqlite, table)),
      overwriteFreePages(sqlite),
    ]) {
      for (const step of steps) {
        do await pause();
        while (!tryStep(sqlite, step));
      }
    }
  } finally {
    sqlite.close();
  }
}
