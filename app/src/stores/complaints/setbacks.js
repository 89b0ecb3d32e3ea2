import ApiError from '../../api/ApiError.js';
import { HOUR_MS, MINUTE_MS } from '../../../../rules/time.js';

const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

const REASON_BY_STATUS = { 408: 'slow', 413: 'tooLarge', 511: 'offline' };

function reasonOf(error) {
  if (!(error instanceof ApiError)) return 'device';
  if (error.timedOut) return 'slow';
  if (!error.status) return 'offline';
  if (error.code === 'daily_limit') return 'dailyLimit';
  if (error.code === 'too_many_additions') return 'additionLimit';
  return REASON_BY_STATUS[error.status] ?? 'server';
}

/**
 * Why a try left its report queued, and when to try again: by itself at
 * `retryAt`, and on news such as a reconnect no sooner than `notBefore`.
 */
export function nextSetback(last, error, firstRetryMs = FIRST_RETRY_MS) {
  const { timeouts = 0, tries = 0 } = last ?? {};
  const reason = reasonOf(error);
  const refusedForMs =
    reason === 'tooLarge' ? HOUR_MS : (error.retryAfterSeconds ?? 0) * 1000;
  return {
    notBefore: Date.now() + refusedForMs,
    reason,
    retryAt: Date.now() + Math.min(firstRetryMs * 2 ** tries, LONGEST_RETRY_MS),
    timeouts: timeouts + Number(reason === 'slow'),
    tries: tries + 1,
  };
}

/** With no answer, the server may have stored the report all the same. */
export const isUnanswered = ({ reason }) =>
  ['offline', 'slow'].includes(reason);
