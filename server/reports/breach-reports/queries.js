import { pageOf } from '../../platform/paging.js';

const reports = (db) => db.selectFrom('breachReports');

export const withConfirmation = (query) =>
  query
    .selectAll('breachReports')
    .select((from) =>
      from
        .selectFrom('outbox')
        .select('state')
        .whereRef('outbox.id', '=', 'confirmationId')
        .as('confirmationEmailState'),
    );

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

export const insertReport = (trx, report) =>
  trx.insertInto('breachReports').values(withFlagsAs(Number, report)).execute();

export const findReport = async (db, id) =>
  toReport(
    await withConfirmation(reports(db)).where('id', '=', id).executeTakeFirst(),
  );

/**
 * Newest first: the account's own reports, and all that were filed for a permit
 * under the holder as whom it is linked.
 */
export async function reportsSeenBy(db, userId) {
  const own = reports(db).select('seq').where('userId', '=', userId);
  const asHolder = db
    .selectFrom('permitLinks as link')
    .innerJoin('breachReports as report', (join) =>
      join
        .onRef('report.permitNumber', '=', 'link.permitNumber')
        .onRef('report.holderId', '=', 'link.holderId'),
    )
    .select('report.seq')
    .where('link.userId', '=', userId)
    .where('link.role', '=', 'holder')
    .where('link.state', '=', 'linked');
  const rows = await withConfirmation(reports(db))
    .where('seq', 'in', own.union(asHolder))
    .orderBy('seq', 'desc')
    .execute();
  return rows.map(toReport);
}

/** One page, oldest first. */
export async function listReports(db, { page, status }) {
  const found = await pageOf(reports(db), { status }, page, (query) =>
    withConfirmation(query).orderBy('seq'),
  );
  return { ...found, items: found.items.map(toReport) };
}

export const setReportStatus = (db, id, status) =>
  db
    .updateTable('breachReports')
    .set({ status })
    .where('id', '=', id)
    .execute();
