import { lastFailure } from './failureQueries.js';
import { countUndelivered } from './outbox.js';

/** Sentences for /health. */
export async function mailWarnings(db) {
  const failure = await lastFailure(db);
  const count = await countUndelivered(db);
  return [
    failure &&
      `Mail is failing: the last e-mail could not be sent (${failure.reason}).`,
    count > 0 &&
      `The mail server has not accepted ${count} ${count === 1 ? 'e-mail' : 'e-mails'} yet. They go out by themselves once it does.`,
  ].filter(Boolean);
}
