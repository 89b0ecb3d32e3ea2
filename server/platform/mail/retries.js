/** The wait before each retry, counted from the start of the try before it. */
const RETRY_SECONDS = [3, 10, 30, 60, 120];

/** After those a message is marked failed, and is still tried this often. */
const OWED_SECONDS = 120;

/** When a message is due that is no longer owed. */
export const NEVER = '9999-12-31T00:00:00.000Z';

/** What a try changes in a message's row. A try that worked has no `failure`. */
export function outcomeOf({ failures }, { failure, startedAt }) {
  if (!failure) return { delivered: 1, dueAt: NEVER, state: 'sent' };
  const hasRetries = failures < RETRY_SECONDS.length;
  const wait = hasRetries ? RETRY_SECONDS[failures] : OWED_SECONDS;
  return {
    dueAt:
      !hasRetries && failure.isBadAddress
        ? NEVER
        : new Date(startedAt + wait * 1000).toISOString(),
    failures: failures + 1,
    state: hasRetries ? 'pending' : 'failed',
  };
}
