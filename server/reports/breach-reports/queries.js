import { LINKED_HOLDER } from '../../people/permit-links/queries.js';
import { isPostgres } from '../../platform/db/dialect.js';
import { deliveryState, eraseMailOf } from '../../platform/mail/outbox.js';
import { pageOf } from '../../platform/paging.js';
import { statusColumn } from '../cases/queries.js';

const BATCH_SIZE = 100;
const FLAGS = ['injuries', 'late', 'policeCalled', 'serious', 'trial'];

/** A flag that is not known stays null. */
function withFlagsAs(convert, report) {
  const converted = { ...report };
  for (const name of FLAGS) {
    converted[name] = report[name] == null ? null : convert(report[name]);
  }
  return converted;
}

export const toReport = (row) => row && withFlagsAs(Boolean, row);

const wholeReports = (db) =>
  db
    .selectFrom('breachReports')
    .selectAll()
    .select(statusColumn('breach', 'breachReports'))
    .select((from) =>
      deliveryState(from, 'confirmationId').as('confirmationEmailState'),
    );

export const findReports = async (db, ids) =>
  (await wholeReports(db).where('id', 'in', ids).execute()).map(toReport);

export const findReport = async (db, id) => (await findReports(db, [id]))[0];

export const insertReport = (trx, report) =>
  trx.insertInto('breachReports').values(withFlagsAs(Number, report)).execute();

/** Deletes reports, with every e-mail that repeats them. */
export async function eraseReports(trx, ids) {
  await trx.deleteFrom('breachCopies').where('reportId', 'in', ids).execute();
  await trx.deleteFrom('breachReports').where('id', 'in', ids).execute();
  await eraseMailOf(trx, ids);
}

// Which message of the outbox is a holder's copy of a report's confirmation.

export const findCopy = (db, reportId, userId) =>
  db
    .selectFrom('breachCopies')
    .select('messageId')
    .where((where) => where.and({ reportId, userId }))
    .executeTakeFirst();

export const insertCopy = (trx, copy) =>
  trx.insertInto('breachCopies').values(copy).execute();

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

// A report is `ofCurrentHolder` until its permit changes hands.

/**
 * Resolves to whether a link still stands, and keeps it so until the transaction
 * ends. An import that revokes it therefore finds every report made through it.
 */
export const holdLink = async (trx, { id }) =>
  Boolean(
    await trx
      .selectFrom('permitLinks')
      .select('id')
      .where((where) => where.and({ id, state: 'linked' }))
      .$if(isPostgres(trx), (query) => query.forShare())
      .executeTakeFirst(),
  );

/** The holder under whom each report was filed. */
export const filingHolders = (db) =>
  db
    .selectFrom('breachReports')
    .select(['seq', 'permitNumber', 'ofCurrentHolder'])
    .select(['holderId', 'provedOwner', 'ownerName'])
    .where('holderId', 'is not', null)
    .execute();

export const setOfCurrentHolder = (trx, { seq }, isCurrent) =>
  trx
    .updateTable('breachReports')
    .set({ ofCurrentHolder: Number(isCurrent) })
    .where('seq', '=', seq)
    .execute();

export const forgetHolders = (trx) =>
  trx
    .updateTable('breachReports')
    .set({ holderId: null, ofCurrentHolder: 0 })
    .execute();
