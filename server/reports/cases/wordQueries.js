import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { isPostgres } from '../../platform/db/dialect.js';
import { encryptionOf } from '../../platform/db/encryption/EncryptionPlugin.js';
import { choicesOf, formerStemOf, stemsOf, termsOf } from './terms.js';

// Each database's own full-text index, fed the same keyed hashes of stems. A
// row's `rowid` is its case's key.

const MERGE_PAGES = 200;

// 48 bits of each, in the shortest form that both indexes take as one word.
function hashed(db, stems) {
  const { cipher } = encryptionOf(db);
  return stems.map((stem) =>
    parseInt(cipher.hash(stem).slice(0, 12), 16).toString(36),
  );
}

// Sorted, since the order of the words would help to guess them.
function indexed(db, text) {
  const words = hashed(db, termsOf(text)).sort().join(' ');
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

/** Those of these cases that have a row in the index. */
export const indexedCases = (db, keys) =>
  db
    .selectFrom('cases')
    .select(['key', 'kind', 'id'])
    .where('key', 'in', keys)
    .where('erased', '=', 0)
    .where('receivedDay', 'is not', null)
    .execute();

export const deleteWords = (trx, keys) =>
  trx.deleteFrom('caseWords').where('rowid', 'in', keys.map(rowidOf)).execute();

/** Resolves to whether there was anything to merge. */
const mergeSome = (db, pages) =>
  db.transaction().execute(async (trx) => {
    const changes = async () =>
      (await sql`select total_changes() as count`.execute(trx)).rows[0].count;
    const before = await changes();
    await sql`insert into case_words (case_words, rank) values ('merge', ${sql.lit(pages)})`.execute(
      trx,
    );
    return (await changes()) - before >= 2;
  });

/**
 * SQLite only marks deleted words, until its index is merged. This merges it in
 * small steps, and awaits `pause()` between them.
 */
export async function dropDeletedWords(db, pause = () => sleep(5)) {
  if (isPostgres(db)) return;
  // A negative count begins a merge of everything, which positive ones carry on.
  await mergeSome(db, -MERGE_PAGES);
  do await pause();
  while (await mergeSome(db, MERGE_PAGES));
}

function searchFor(db, text, { and, or }) {
  const { hasBacklog } = encryptionOf(db);
  const anyOf = (runs) => [
    ...hashed(db, runs.flatMap(stemsOf)),
    ...(hasBacklog ? runs.map(formerStemOf) : []),
  ];
  const needed = choicesOf(text).map(
    (runs) => `(${[...new Set(anyOf(runs))].join(or)})`,
  );
  return [...new Set(needed)].join(and) || hashed(db, [''])[0];
}

/** A query on the cases, not erased, that have every word of `text`. */
export function casesWithWords(db, text) {
  const [cases, matches] = isPostgres(db)
    ? [
        sql`cases`,
        sql`words @@ ${searchFor(db, text, { and: ' & ', or: ' | ' })}::tsquery`,
      ]
    : [
        // A cross join makes SQLite begin with the words, and this index is narrow.
        sql`(select * from cases indexed by cases_by_age where erased = 0)`,
        sql`case_words match ${searchFor(db, text, { and: ' AND ', or: ' OR ' })}`,
      ];
  return db
    .selectFrom('caseWords')
    .crossJoin(cases.as('cases'))
    .whereRef('cases.key', '=', 'caseWords.rowid')
    .where(matches);
}
