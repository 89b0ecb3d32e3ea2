import { BREACH_CATEGORY } from '../../../rules/review.js';
import { HOUR_MS, texasDay } from '../../../rules/time.js';
import { locatePlace } from '../../directory/geocoding/locate.js';
import { findBusiness, findPermit } from '../../directory/licenses/queries.js';
import {
  findFiled,
  insertCase,
  lockUndescribedCases,
  updateCase,
} from './queries.js';
import { rank } from './ranking.js';
import { insertWords } from './wordQueries.js';

/** A time of the reporter's own doing. An anonymous one's is kept to the hour. */
export const reporterTime = ({ anonymous }, moment = Date.now()) =>
  new Date(anonymous ? moment - (moment % HOUR_MS) : moment).toISOString();

const findPlace = (db, { businessId, placeAddress }) =>
  businessId ? findBusiness(db, businessId) : locatePlace(db, placeAddress);

const SEARCHED = [
  ...['description', 'placeName', 'placeAddress', 'tradeName', 'address'],
  ...['permitNumber', 'locationOnPremises', 'policeCaseNo'],
];

/** What word search knows of a report's row, of either kind. */
export const searchedText = (row) =>
  SEARCHED.map((name) => row[name]).join('\n');

/** What a case takes from each kind's row. */
const FACTS_OF = {
  complaint: async (db, row) => ({
    anonymous: row.anonymous,
    businessId: row.businessId,
    category: row.category,
    county: row.county ?? (await findPlace(db, row))?.county,
    receivedAt: reporterTime(row, Date.parse(row.createdAt)),
  }),
  breach: async (db, row) => ({
    anonymous: 0,
    businessId: (await findPermit(db, row.permitNumber))?.business.id,
    category: BREACH_CATEGORY,
    county: row.county,
    late: row.late ?? 0,
    receivedAt: row.submittedAt,
  }),
};

async function describe(db, kind, row) {
  const facts = await FACTS_OF[kind](db, row);
  return {
    columns: {
      ...facts,
      ...rank({ ...row, text: row.description }),
      county: facts.county || null,
      occurredAt: row.occurredAt,
      receivedDay: texasDay(Date.parse(facts.receivedAt)),
    },
    text: searchedText(row),
  };
}

/** Opens the case of a report whose `row` was just stored. */
export async function openCase(trx, kind, row) {
  const { id, refCode, trial } = row;
  const { columns, text } = await describe(trx, kind, row);
  const key = await insertCase(trx, {
    ...columns,
    id,
    kind,
    refCode,
    status: 'submitted',
    toAnnounce: 1,
    trial,
  });
  await insertWords(trx, [{ key, text }]);
}

/** Ranks and indexes the reports that were filed before there were cases. */
export async function describeOlderReports(db) {
  const count = await db.transaction().execute(async (trx) => {
    const records = await lockUndescribedCases(trx, 200);
    for (const record of records) {
      const { id, key, kind, status } = record;
      const row = await findFiled(trx, kind, id);
      const { columns, text } = await describe(trx, kind, row);
      const toAnnounce = Number(status === 'submitted');
      await updateCase(trx, record, { ...columns, toAnnounce });
      await insertWords(trx, [{ key, text }]);
    }
    return records.length;
  });
  if (count > 0) await describeOlderReports(db);
}
