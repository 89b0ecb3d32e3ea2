import { permitKey } from '../../../rules/permitNumbers.js';
import { texasDay } from '../../../rules/time.js';
import { VIOLATIONS } from '../editions/kinds.js';
import { currentIds } from '../editions/queries.js';
import { readEdition } from '../editions/readEdition.js';
import { hadFormerHolder } from '../licenses/permitHistory.js';
import { findStoredBusiness, permitsOfKeys } from '../licenses/queries.js';
import { everyPermit } from '../licenses/records.js';

const COLUMNS = ['permitNumber', 'caseKey', 'date', 'category', 'outcome'];

const shownCases = (db) =>
  db
    .selectFrom('violations')
    .where('edition', '=', currentIds(db, VIOLATIONS))
    .where('date', '<=', texasDay(Date.now()))
    .where('id', 'not in', db.selectFrom('withdrawnViolations').select('id'));

/** All of an edition's cases, the withdrawn ones too. */
export async function storedCases(db, edition) {
  const cases = [];
  for await (const rows of readEdition(db, VIOLATIONS, edition, COLUMNS)) {
    cases.push(...rows);
  }
  return cases;
}

/** Newest first. Cases belong to permits, so they follow them between files. */
export async function violationsOf(db, businessId) {
  const business = await findStoredBusiness(db, businessId);
  const numbers = business ? everyPermit(business).map((p) => p.number) : [];
  if (numbers.length === 0) return [];
  const rows = await shownCases(db)
    .select(['id', ...COLUMNS])
    .where('permitNumber', 'in', numbers)
    .execute();
  return rows
    .map(({ category, date, id, outcome, permitNumber }) => ({
      id,
      businessId: business.id,
      date,
      category,
      outcome,
      formerHolder: hadFormerHolder(business, permitNumber, date),
    }))
    .sort((a, b) => b.date.localeCompare(a.date) || a.id.localeCompare(b.id));
}

/** business id -> how many cases `violationsOf` gives, for those with any. */
export async function violationCounts(db) {
  const rows = await shownCases(db)
    .select((eb) => ['permitNumber', eb.fn.countAll().as('count')])
    .groupBy('permitNumber')
    .execute();
  const keys = rows.map(({ permitNumber }) => permitKey(permitNumber));
  const permits = await permitsOfKeys(db, keys);
  const counts = new Map();
  for (const [at, { count }] of rows.entries()) {
    const id = permits.get(keys[at])?.businessId;
    if (id) counts.set(id, (counts.get(id) ?? 0) + count);
  }
  return counts;
}

/** Also finds one that was withdrawn. */
export const findViolation = (db, id) =>
  db
    .selectFrom('violations')
    .select(['id', 'permitNumber', 'date', 'category', 'outcome'])
    .where('edition', '=', currentIds(db, VIOLATIONS))
    .where('id', '=', id)
    .executeTakeFirst();

/** False if it was withdrawn already. */
export async function withdrawViolation(trx, id) {
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('withdrawnViolations')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0n;
}
