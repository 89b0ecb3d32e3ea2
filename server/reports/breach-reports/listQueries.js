import { LINKED_HOLDER } from '../../people/permit-links/queries.js';
import { pageOf } from '../../platform/paging.js';
import { toReport, wholeReports } from './queries.js';

const BATCH_SIZE = 100;

/**
 * The `seq` of each report that the account filed, and of each that was filed
 * under the current holder of a permit that it holds.
 */
async function seenBy(db, { permitNumber, userId }) {
  const permitsOf = (query) => query.select('permitNumber');
  const held = permitsOf(db.selectFrom('permitLinks')).where((where) =>
    where.and({ ...LINKED_HOLDER, userId }),
  );
  const reports = db
    .selectFrom('breachReports')
    .$if(Boolean(permitNumber), (query) =>
      query.where('permitNumber', '=', permitNumber),
    );
  const current = reports.where('ofCurrentHolder', '=', 1);
  const own = (query) => query.where('userId', '=', userId);
  const onPermits = (query, numbers) =>
    query.select('seq').where('permitNumber', 'in', numbers);

  // Asking this of each permit is much quicker than asking it of each report.
  const notHeld = await permitsOf(own(current))
    .distinct()
    .except(held)
    .execute();
  const parts = [
    onPermits(current, held),
    own(reports).select('seq').where('ofCurrentHolder', '=', 0),
    ...(notHeld.length > 0
      ? [
          onPermits(
            own(current),
            notHeld.map((one) => one.permitNumber),
          ),
        ]
      : []),
  ];
  return db.selectFrom(
    parts.reduce((all, part) => all.unionAll(part)).as('seen'),
  );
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
  const found = await pageOf(await seenBy(db, filters), {}, page, newestFirst);
  return { ...found, items: await reportsAt(db, found.items) };
}

/** Yields all that `pageSeenBy` would list, in arrays. */
export async function* batchesSeenBy(db, filters) {
  const rows = await newestFirst(await seenBy(db, filters)).execute();
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    yield reportsAt(db, rows.slice(start, start + BATCH_SIZE));
  }
}
