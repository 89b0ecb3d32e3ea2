import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { MINUTE_MS } from '../../../rules/time.js';
import OperatorError from '../../platform/OperatorError.js';

const PAGE_TIMEOUT_MS = 5 * MINUTE_MS;
const LONGEST_WAIT_MS = MINUTE_MS;
const RETRIES = { minTimeout: 500, retries: 4 };

/** A failure that may pass, such as a busy server or a broken connection. */
class Setback extends OperatorError {
  constructor(cause, waitMs = 0) {
    super(`The download failed: ${cause}.`);
    this.waitMs = Math.min(waitMs, LONGEST_WAIT_MS);
  }
}

export const isBusy = ({ status }) => status === 429 || status >= 500;

export function refusalOf({ headers, status }) {
  const cause = `the server answered with status ${status}`;
  return isBusy({ status })
    ? new Setback(cause, Number(headers.get('retry-after')) * 1000 || 0)
    : new OperatorError(`The download failed: ${cause}.`);
}

async function fetchOnce(url, appToken, read) {
  try {
    const response = await fetch(url, {
      headers: appToken ? { 'X-App-Token': appToken } : {},
      signal: AbortSignal.timeout(PAGE_TIMEOUT_MS),
    });
    return await read(response);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const reason = error.cause?.code ?? error.name;
    throw new Setback(`the connection was refused or cut short (${reason})`);
  }
}

/** Resolves to `read(response)`, trying again after a setback. */
export const fetchPatiently = (url, appToken, read) =>
  pRetry(() => fetchOnce(url, appToken, read), {
    ...RETRIES,
    onFailedAttempt: ({ retriesLeft, waitMs }) =>
      retriesLeft > 0 && waitMs && sleep(waitMs),
    shouldRetry: (error) => error instanceof Setback,
  });
