import { sql } from 'kysely';

const toEvent = ({ caseKey, data, position, ...event }) => ({
  ...event,
  data: JSON.parse(data),
  version: position,
});

export const insertEvent = (trx, { data, ...event }) =>
  trx
    .insertInto('reportEvents')
    .values({ ...event, data: JSON.stringify(data) })
    .execute();

/**
 * The history of these reports, each one's in order, as
 * `{ reportId, id, type, actor, at, version, data }`. `types` narrows it.
 */
export async function eventsOf(db, kind, reportIds, types) {
  if (reportIds.length === 0) return [];
  const rows = await db
    .selectFrom('cases')
    .innerJoin('reportEvents as event', 'event.caseKey', 'cases.key')
    .selectAll('event')
    .select('cases.id as reportId')
    .where('kind', '=', kind)
    .where('cases.id', 'in', reportIds)
    .$if(Boolean(types), (query) => query.where('type', 'in', types))
    .orderBy('position')
    .execute();
  return rows.map(toEvent);
}

export async function findEvent(db, { key }, id) {
  const row = await db
    .selectFrom('reportEvents')
    .selectAll()
    .where('caseKey', '=', key)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toEvent(row);
}

/** The ids of the reports on which one act left an event `changed`. */
export const reportsChangedBy = async (db, eventId) =>
  (
    await db
      .selectFrom('reportEvents as event')
      .innerJoin('cases', 'cases.key', 'event.caseKey')
      .select('cases.id')
      .where('event.id', '=', eventId)
      .where(sql`type = 'changed'`)
      .execute()
  ).map(({ id }) => id);

export const deleteEvents = (trx, keys) =>
  trx.deleteFrom('reportEvents').where('caseKey', 'in', keys).execute();
