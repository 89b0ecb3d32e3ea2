import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

const PAGES_AT_ONCE = 256;

const pragma = async (db, text) =>
  (await sql.raw(`pragma ${text}`).execute(db)).rows[0];

/** Earlier releases left deleted rows in free pages. Using a page overwrites it. */
async function overwriteFreePages(db, pause) {
  const { pageSize } = await pragma(db, 'page_size');
  await sql`create table if not exists filler (zeros blob)`.execute(db);
  for (;;) {
    const { freelistCount } = await pragma(db, 'freelist_count');
    if (freelistCount === 0) break;
    const bytes = Math.min(freelistCount, PAGES_AT_ONCE) * pageSize;
    await sql`insert into filler values (zeroblob(${bytes}))`.execute(db);
    await pause();
  }
  const deleteOne = sql`delete from filler where rowid = (select max(rowid) from filler)`;
  while ((await deleteOne.execute(db)).numAffectedRows > 0) await pause();
  await sql`drop table filler`.execute(db);
}

/**
 * Clears away the plain values that a database keeps outside its rows, in small
 * steps with `pause()` between them.
 */
export async function clearLeftovers(db, pause) {
  // Its statistics quote each column's values.
  if (isPostgres(db)) return void (await sql`analyze`.execute(db));
  await overwriteFreePages(db, pause);
  while ((await pragma(db, 'wal_checkpoint(truncate)')).busy) await pause();
}
