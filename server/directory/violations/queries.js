import { permitKey } from '../../../rules/permitNumbers.js';
import { texasDay } from '../../../rules/time.js';
import { readEdition, VIOLATIONS } from '../editions/editions.js';
import { currentIds } from '../editions/queries.js';
import { groupBy } from '../files/groupBy.js';
import { hadFormerHolder } from '../licenses/permitHistory.js';
import {
  findStoredBusiness,
  permitsOfKeys,
  soldBusinesses,
} from '../licenses/queries.js';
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

const publicCases = (business, rows) =>
  rows
    .map(({ category, date, id, outcome, permitNumber }) => ({
      id,
      businessId: business.id,
      date,
      category,
      outcome,
      formerHolder: hadFormerHolder(business, permitNumber, date),
    }))
    .sort((a, b) =>
      (a.date === b.date ? a.id < b.id : a.date > b.date) ? -1 : 1,
    );

/** Newest first. Cases belong to permits, so they follow them between files. */
export async function violationsOf(db, businessId) {
  const business = await findStoredBusiness(db, businessId);
  const numbers = business ? everyPermit(business).map((p) => p.number) : [];
  if (numbers.length === 0) return [];
  const rows = await shownCases(db)
    .select(['id', ...COLUMNS])
    .where('permitNumber', 'in', numbers)
    .execute();
  return publicCases(business, rows);
}

/** What a row says of the cases that `violationsOf` gives. */
export function summaryOf(violations) {
  if (violations.length === 0) return { violationCount: 0 };
  const [{ category, date, formerHolder }] = violations;
  return {
    violationCount: violations.length,
    latestCase: { date, category, ...(formerHolder && { formerHolder }) },
  };
}

/** business id -> `summaryOf` its cases, for those with any. */
export async function violationSummaries(db) {
  const rows = await shownCases(db)
    .select(['id', 'permitNumber', 'date', 'category'])
    .execute();
  const numbers = new Set(rows.map(({ permitNumber }) => permitNumber));
  const permits = await permitsOfKeys(db, [...numbers].map(permitKey));
  const sold = await soldBusinesses(db);
  const byBusiness = groupBy(
    rows,
    ({ permitNumber }) => permits.get(permitKey(permitNumber))?.businessId,
  );
  byBusiness.delete(undefined);
  return new Map(
    [...byBusiness].map(([id, own]) => [
      id,
      summaryOf(publicCases(sold.get(id) ?? { id, permitHistory: {} }, own)),
    ]),
  );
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
