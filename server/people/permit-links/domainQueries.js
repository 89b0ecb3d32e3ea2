export const recordedDomain = async (db, holderId) =>
  (
    await db
      .selectFrom('holderDomains')
      .select('domain')
      .where('holderId', '=', holderId)
      .executeTakeFirst()
  )?.domain;

export const saveDomain = (db, holderId, domain) =>
  db
    .insertInto('holderDomains')
    .values({ domain, holderId })
    .onConflict((conflict) =>
      conflict
        .column('holderId')
        .doUpdateSet({ demo: 0, domain })
        .where('holderDomains.domain', '!=', domain),
    )
    .execute();

export const deleteDomain = (db, holderId) =>
  db.deleteFrom('holderDomains').where('holderId', '=', holderId).execute();

export const addDemoDomain = (db, holderId, domain) =>
  db
    .insertInto('holderDomains')
    .values({ demo: 1, domain, holderId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const listDomains = (db) =>
  db.selectFrom('holderDomains').selectAll().execute();
