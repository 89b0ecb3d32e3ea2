import { DAY_MS } from '../../../rules/time.js';

const WARN_DAYS = 7;

export const noteFailure = (db, reason) =>
  db
    .insertInto('lastMailFailure')
    .values({ id: 1, reason })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ reason }))
    .execute();

const lastFailure = (db) =>
  db.selectFrom('lastMailFailure').select('reason').executeTakeFirst();

export async function noteSuccess(db) {
  if (await lastFailure(db)) await db.deleteFrom('lastMailFailure').execute();
}

const countUndelivered = (db) =>
  db
    .selectFrom('outbox')
    .select(db.fn.countAll().as('count'))
    .where('state', 'in', ['pending', 'failed'])
    .where(
      'dueAt',
      '>',
      new Date(Date.now() - WARN_DAYS * DAY_MS).toISOString(),
    )
    .where('failures', '>', 0)
    .executeTakeFirst();

/** Sentences for /health. */
export async function mailWarnings(db) {
  const failure = await lastFailure(db);
  const { count } = await countUndelivered(db);
  return [
    failure &&
      `Mail is failing: the last e-mail could not be sent (${failure.reason}).`,
    count > 0 &&
      `The mail server has not accepted ${count} ${count === 1 ? 'e-mail' : 'e-mails'} from the last ${WARN_DAYS} days.`,
  ].filter(Boolean);
}
