// Which message of the outbox is a holder's copy of a report's confirmation.

export const findCopy = (db, reportId, userId) =>
  db
    .selectFrom('breachCopies')
    .select('messageId')
    .where((where) => where.and({ reportId, userId }))
    .executeTakeFirst();

export const insertCopy = (trx, copy) =>
  trx.insertInto('breachCopies').values(copy).execute();

export const deleteCopies = (trx, reportIds) =>
  trx.deleteFrom('breachCopies').where('reportId', 'in', reportIds).execute();
