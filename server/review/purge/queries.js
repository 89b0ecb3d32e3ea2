import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { isPostgres } from '../../platform/db/dialect.js';
import OperatorError from '../../platform/OperatorError.js';

const CHECKPOINT_TRIES = 300;

/** Rewrites the embedded database and empties its log, so no deleted byte is left. */
export async function rewriteFile(db) {
  if (isPostgres(db)) return;
  await sql`vacuum`.execute(db);
  for (let tries = 0; tries < CHECKPOINT_TRIES; tries += 1) {
    const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
    if (!rows[0].busy) return;
    await sleep(100);
  }
  throw new OperatorError(
    'The reports are erased, but a long reader, such as a backup, keeps their bytes in the database’s files. Run purge again when it has ended.',
  );
}
