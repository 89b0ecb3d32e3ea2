import { DAY_MS } from '../../../rules/time.js';

/** The wait before each retry, counted from the start of the try before it. */
const RETRY_SECONDS = [3, 10, 30, 60, 120];

/** After those a message is marked failed, and is still tried this often. */
export const LONGEST_WAIT_MS = 120_000;

/** RFC 5321, 4.5.4.1. */
const GIVE_UP_MS = 5 * DAY_MS;

/** When a message is due that is no longer tried. */
export const NEVER = '9999-12-31T00:00:00.000Z';

// Many servers put off until RCPT TO what they hold against the sender. The codes
// are RFC 3463's and RFC 4954's; the words are for servers that give none that tell.
const NO_MAILBOX = /^\d{3}[ -][45]\.(1\.([1-46]|10)|2\.\d+) /;
const OUR_FAULT =
  /^(421|53[0458])|^\d{3}[ -][45]\.(1\.[78]|3\.\d+) |relay|rcpthosts|\bauth|sender|client host|helo|starttls/i;
const POLICY = /^\d{3}[ -][45]\.7\./;
const ADDRESS = /\S+@\S+/g;

/**
 * Whose trouble a failure is. An `outage` is the operator's, and holds up all
 * mail. The others are this `mailbox`'s, or this `message`'s, such as a spam filter.
 */
function causeOf({ code, command, response = '' }) {
  // The library itself refuses an address that SMTP cannot carry.
  if (code === 'EENVELOPE' && command === 'API') return 'mailbox';
  if (!['RCPT TO', 'DATA'].includes(command)) return 'outage';
  const words = response.replace(ADDRESS, '');
  if (NO_MAILBOX.test(words) && !/sender/i.test(words)) return 'mailbox';
  if (OUR_FAULT.test(words)) return 'outage';
  return command === 'DATA' || POLICY.test(words) ? 'message' : 'mailbox';
}

/** What is worth keeping of an error from the mail server. */
export function failureOf(error) {
  const { code, command, responseCode } = error;
  const cause = causeOf(error);
  // RFC 5321, 4.5.3.1.10, has a 552 taken for a 452.
  const isTemporary = responseCode < 500 || responseCode === 552;
  return {
    cause,
    isFinal: cause === 'mailbox' && !isTemporary,
    // The mail server's own words often repeat the recipient's address.
    reason: [code ?? 'error', command, responseCode].filter(Boolean).join(' '),
  };
}

/**
 * What a try changes in a message's row. A try that worked has no `failure`.
 * Mail waits out an outage however long it lasts.
 */
export function outcomeOf({ failures, refusedSince }, { failure, startedAt }) {
  if (!failure) return { delivered: 1, dueAt: NEVER, state: 'sent' };
  const now = new Date(startedAt).toISOString();
  const since = refusedSince && refusedSince < now ? refusedSince : now;
  const isRefused = failure.cause !== 'outage';
  const hasRetries = failures < RETRY_SECONDS.length;
  const isTooOld = !hasRetries && startedAt - Date.parse(since) >= GIVE_UP_MS;
  if (failure.isFinal || (isRefused && isTooOld)) {
    return { dueAt: NEVER, failures: failures + 1, state: 'failed' };
  }
  const waitMs = hasRetries ? RETRY_SECONDS[failures] * 1000 : LONGEST_WAIT_MS;
  return {
    dueAt: new Date(startedAt + waitMs).toISOString(),
    failures: failures + 1,
    refusedSince: isRefused ? since : refusedSince,
    state: hasRetries ? 'pending' : 'failed',
  };
}
