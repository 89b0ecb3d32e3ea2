/** True for exactly one of the nodes that ask about a notice due at `dueAt`. */
export const claimNotice = async (trx, name, dueAt) =>
  Boolean(
    await trx
      .updateTable('reviewerNotices')
      .set({ lastDueAt: dueAt })
      .where('name', '=', name)
      .where('lastDueAt', '<', dueAt)
      .returning('name')
      .executeTakeFirst(),
  );

export const lastNotices = (db) =>
  db.selectFrom('reviewerNotices').selectAll().execute();
