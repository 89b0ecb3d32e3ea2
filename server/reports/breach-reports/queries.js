import { pageOf } from '../../platform/paging.js';

const reports = (db) => db.selectFrom('breachReports');

const withConfirmation = (query) =>
  query
    .selectAll('breachReports')
    .select((from) =>
      from
        .selectFrom('outbox')
        .select('state')
        .whereRef('outbox.id', '=', 'confirmationId')
        .as('confirmationEmailState'),
    );

const toReport = (row) =>
  row && {
    ...row,
    injuries: Boolean(row.injuries),
    policeCalled: Boolean(row.policeCalled),
    trial: Boolean(row.trial),
  };

export const insertReport = (trx, report) =>
  trx
    .insertInto('breachReports')
    .values({
      ...report,
      injuries: Number(report.injuries),
      policeCalled: Number(report.policeCalled),
      trial: Number(report.trial),
    })
    .execute();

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
