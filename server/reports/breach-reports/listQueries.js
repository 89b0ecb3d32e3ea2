import { LINKED_HOLDER } from '../../people/permit-links/queries.js';
import { pageOf } from '../../platform/paging.js';
import { toReport, wholeReports } from './queries.js';

const BATCH_SIZE = 200;

/**
 * The `seq` of each report that the account filed, and of each that was filed
 * under the current holder of a permit that it holds.
 */
function seenBy(db, { permitNumber, userId }) {
  const held = db
    .selectFrom('permitLinks')
    .select('permitLinks.permitNumber')
    .where((where) => where.and({ ...LINKED_HOLDER, userId }));
  const isHeld = (where) =>
    where('ofCurrentHolder', '=', 1).and('permitNumber', 'in', held);
  const reports = db
    .selectFrom('breachReports')
    .select('seq')
    .$if(Boolean(permitNumber), (query) =>
      query.where('permitNumber', '=', permitNumber),
    );
  const otherOwn = reports
    .where('userId', '=', userId)
    .where((where) => where.not(isHeld(where)));
  return db.selectFrom(reports.where(isHeld).unionAll(otherOwn).as('seen'));
}

const newestFirst = (query) => query.select('seq').orderBy('seq', 'desc');

async function reportsAt(db, rows) {
  if (rows.length === 0) return [];
  const numbers = rows.map(({ seq }) => seq);
  const found = await wholeReports(db)
    .where('seq', 'in', numbers)
    .orderBy('seq', 'desc')
    .execute();
  return found.map(toReport);
}

export async function pageSeenBy(db, filters, page) {
  const found = await pageOf(seenBy(db, filters), {}, page, newestFirst);
  return { ...found, items: await reportsAt(db, found.items) };
}

/** Yields all that `pageSeenBy` would list, in arrays. */
export async function* batchesSeenBy(db, filters) {
  const rows = await newestFirst(seenBy(db, filters)).execute();
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    yield reportsAt(db, rows.slice(start, start + BATCH_SIZE));
  }
}
