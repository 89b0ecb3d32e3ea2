import { deliveryState } from '../../platform/mail/outbox.js';
import { statusColumn } from '../cases/queries.js';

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

export const wholeReports = (db) =>
  db
    .selectFrom('breachReports')
    .selectAll()
    .select(statusColumn('breach'))
    .select((from) =>
      deliveryState(from, 'confirmationId').as('confirmationEmailState'),
    );

export const findReports = async (db, ids) =>
  (await wholeReports(db).where('id', 'in', ids).execute()).map(toReport);

export const findReport = async (db, id) => (await findReports(db, [id]))[0];

export const insertReport = (trx, report) =>
  trx.insertInto('breachReports').values(withFlagsAs(Number, report)).execute();

export const deleteReports = (trx, ids) =>
  trx.deleteFrom('breachReports').where('id', 'in', ids).execute();
