import { sql } from 'kysely';
import { isPostgres } from '../../platform/db/dialect.js';
import { stemsOf } from './plainWords.js';

// Each database's own full-text index, fed the same stems. A row's `rowid` is
// its case's key. Matching by prefix would take SQLite ten times as long.

function indexed(db, text) {
  const words = stemsOf(text).join(' ');
  return isPostgres(db) ? sql`${words}::tsvector` : ` ${words}`;
}

// A JavaScript number reaches SQLite as a float, which is no row id.
const rowidOf = (key) => BigInt(key);

/** `entries` are `{ key, text }`. */
export const insertWords = (trx, entries) =>
  trx
    .insertInto('caseWords')
    .values(
      entries.map(({ key, text }) => ({
        rowid: rowidOf(key),
        words: indexed(trx, text),
      })),
    )
    .execute();

export const addWords = (trx, { key }, text) =>
  trx
    .updateTable('caseWords')
    .set({ words: sql`words || ${indexed(trx, text)}` })
    .where('rowid', '=', rowidOf(key))
    .execute();

export const deleteWords = (trx, keys) =>
  trx.deleteFrom('caseWords').where('rowid', 'in', keys.map(rowidOf)).execute();

/** SQLite only marks deleted words, until its index is merged. */
export async function dropDeletedWords(db) {
  if (isPostgres(db)) return;
  await sql`insert into case_words (case_words) values ('optimize')`.execute(
    db,
  );
}

/** A query on the cases, not erased, that have every word of `text`. */
export function casesWithWords(db, text) {
  const stems = stemsOf(text);
  const [cases, matches] = isPostgres(db)
    ? [sql`cases`, sql`words @@ ${stems.join(' & ')}::tsquery`]
    : [
        // A cross join makes SQLite begin with the words, and this index is narrow.
        sql`(select * from cases indexed by cases_by_age where erased = 0)`,
        sql`case_words match ${`"${stems.join('" "')}"`}`,
      ];
  return db
    .selectFrom('caseWords')
    .crossJoin(cases.as('cases'))
    .whereRef('cases.key', '=', 'caseWords.rowid')
    .where(matches);
}
