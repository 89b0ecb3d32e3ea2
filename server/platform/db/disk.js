import { statfsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

const RESERVE_BYTES = 500e6;

/** The embedded database's file and its disk. All but `file` are bytes. */
export async function diskUse(db) {
  const { rows } = await sql`
    select file, page_count * page_size as size, freelist_count * page_size as reusable
    from pragma_database_list, pragma_page_count, pragma_page_size, pragma_freelist_count
    where name = 'main'`.execute(db);
  const { bavail, blocks, bsize } = statfsSync(rows[0].file);
  return { ...rows[0], capacity: blocks * bsize, free: bavail * bsize };
}

/**
 * The bytes that photos may still take. The rest of the disk is a reserve for
 * text reports and the reviewers' work. PostgreSQL's disk cannot be seen from here.
 */
export async function roomForPhotos(db) {
  if (isPostgres(db)) return Infinity;
  const { capacity, free, reusable } = await diskUse(db);
  const reserve = Math.min(RESERVE_BYTES, capacity / 4);
  // A purge leaves room inside the file, but the log needs some outside it.
  return (free >= reserve / 2 ? free + reusable : free) - reserve;
}

/** Empties SQLite's log, which holds old pages. False if a reader is in the way for `waitMs`. */
export async function emptyLog(db, waitMs = 0) {
  if (isPostgres(db)) return true;
  for (const end = performance.now() + waitMs; ; await sleep(5)) {
    const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
    if (!rows[0].busy) return true;
    if (performance.now() >= end) return false;
  }
}
