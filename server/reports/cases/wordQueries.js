import { sql } from 'kysely';
import { isPostgres } from '../../platform/db/dialect.js';
import { plainWords } from './plainWords.js';

// Each database's own full-text index, fed the same plain words. A row's
// `rowid` is its case's key.

const SHORTEST_PREFIX = 3;

function indexed(db, text) {
  const words = [...new Set(plainWords(text))].join(' ');
  return isPostgres(db) ? sql`${words}::tsvector` : sql`${` ${words}`}`;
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

/** A query on the cases that have every word of `text`, or its start. */
export function casesWithWords(db, text) {
  const words = [...new Set(plainWords(text))];
  const terms = (quote, prefixMark) =>
    words.map(
      (word) =>
        quote +
        word +
        quote +
        (word.length < SHORTEST_PREFIX ? '' : prefixMark),
    );
  const matches = isPostgres(db)
    ? sql`words @@ ${terms("'", ':*').join(' & ')}::tsquery`
    : sql`case_words match ${terms('"', '*').join(' ') || '""'}`;
  // A cross join makes SQLite begin with the words.
  return db
    .selectFrom('caseWords')
    .crossJoin('cases')
    .whereRef('cases.key', '=', 'caseWords.rowid')
    .where(matches);
}
