import { LINKED_HOLDER } from '../../people/permit-links/queries.js';
import { pageOf } from '../../platform/paging.js';
import { toReport, wholeReports } from './queries.js';

const BATCH_SIZE = 100;

async function permitsOf(query) {
  const rows = await query.select('permitNumber').distinct().execute();
  return new Set(rows.map(({ permitNumber }) => permitNumber));
}

/**
 * The `seq` of each report that the account filed, and of each that was filed
 * under the current holder of a permit that it holds.
 */
async function seenBy(db, { permitNumber, userId }) {
  const narrowed = (table) =>
    db
      .selectFrom(table)
      .$if(Boolean(permitNumber), (query) =>
        query.where('permitNumber', '=', permitNumber),
      );
  const reports = narrowed('breachReports');
  const current = reports.where('ofCurrentHolder', '=', 1);
  const own = (query) => query.where('userId', '=', userId);

  // Asking of each permit whether it is held is much quicker than asking it of
  // each report.
  const [held, filedFor] = await Promise.all([
    permitsOf(own(narrowed('permitLinks')).where((w) => w.and(LINKED_HOLDER))),
    permitsOf(own(current)),
  ]);
  const notHeld = [...filedFor].filter((number) => !held.has(number));
  const parts = [
    own(reports).where('ofCurrentHolder', '=', 0),
    held.size > 0 && current.where('permitNumber', 'in', [...held]),
    notHeld.length > 0 && own(current).where('permitNumber', 'in', notHeld),
  ];
  const union = parts
    .filter(Boolean)
    .map((part) => part.select('seq'))
    .reduce((all, part) => all.unionAll(part));
  return db.selectFrom(union.as('seen'));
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
  const found = await pageOf(
    db,
    await seenBy(db, filters),
    {},
    page,
    newestFirst,
  );
  return { ...found, items: await reportsAt(db, found.items) };
}

/** Yields all that `pageSeenBy` would list, in arrays. */
export async function* batchesSeenBy(db, filters) {
  const rows = await newestFirst(await seenBy(db, filters)).execute();
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    yield reportsAt(db, rows.slice(start, start + BATCH_SIZE));
  }
}
