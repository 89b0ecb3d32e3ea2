import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import pRetry from 'p-retry';
import { MINUTE_MS } from '../../../rules/time.js';
import { openTable } from '../files/readTable.js';
import { formatCount } from '../files/RowTally.js';
import OperatorError from '../../platform/OperatorError.js';
import { LICENSE_FILE, refuseTooManyRows } from './licenseFile.js';

const PAGE_ROWS = 50_000;
const PAGE_TIMEOUT_MS = 5 * MINUTE_MS;
const LONGEST_WAIT_MS = MINUTE_MS;
const RETRIES = { minTimeout: 500, retries: 4 };

/** A failure that may pass, such as a busy server or a broken connection. */
class RetryableError extends OperatorError {
  constructor(cause, waitMs = 0) {
    super(`The download failed: ${cause}.`);
    this.waitMs = Math.min(waitMs, LONGEST_WAIT_MS);
  }
}

const isBusy = ({ status }) => status === 429 || status >= 500;

function statusError({ headers, status }) {
  const cause = `the server answered with status ${status}`;
  return isBusy({ status })
    ? new RetryableError(cause, Number(headers.get('retry-after')) * 1000 || 0)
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
    throw new RetryableError(
      `the connection was refused or cut short (${reason})`,
    );
  }
}

/** Resolves to `read(response)`, trying again after a failure that may pass. */
const fetchWithRetries = (url, appToken, read) =>
  pRetry(() => fetchOnce(url, appToken, read), {
    ...RETRIES,
    onFailedAttempt: ({ retriesLeft, waitMs }) =>
      retriesLeft > 0 && waitMs && sleep(waitMs),
    shouldRetry: (error) => error instanceof RetryableError,
  });

export const isUrl = (source) => /^https?:\/\//i.test(source);

// The portal's API. Any other address is taken to be the whole file.
const isPaged = (url) => /\/resource\/[^/]+$/.test(url.pathname);

async function asTable(response) {
  if (!response.ok) {
    await response.body?.cancel();
    throw statusError(response);
  }
  const table = await openTable(
    response.body ?? Readable.from([]),
    LICENSE_FILE,
  );
  const rows = [];
  for await (const row of table.rows) refuseTooManyRows(rows.push(row));
  const modifiedAt = Date.parse(response.headers.get('last-modified'));
  return { fields: table.fields, modifiedAt, rows };
}

/** NaN from a mirror that serves pages but cannot count. */
async function asCount(response) {
  const text = await response.text();
  if (isBusy(response)) throw statusError(response);
  return Number(/^[^\n,]+\n"?(\d+)"?\s*$/.exec(text)?.[1]);
}

/** An empty page can come early, so the portal's own count has the last word. */
async function requireAllRows(source, appToken, received) {
  const url = new URL(source);
  for (const name of ['$limit', '$offset', '$order'])
    url.searchParams.delete(name);
  url.searchParams.set('$select', 'count(*)');
  const count = await fetchWithRetries(url, appToken, asCount);
  if (count > received) {
    throw new OperatorError(
      `The download is cut short: it ended after ${formatCount(received)} rows, and the portal counts ${formatCount(count)}.`,
    );
  }
}

/** Yields the license file as one table, or as one for each page. */
export async function* downloadTables(source, { appToken }) {
  if (!URL.canParse(source)) throw new OperatorError('The URL is not valid.');
  const url = new URL(source);
  if (!isPaged(url)) {
    yield await fetchWithRetries(url, appToken, asTable);
    return;
  }
  url.searchParams.set('$limit', PAGE_ROWS);
  url.searchParams.set('$order', ':id');
  let offset = 0;
  let firstRow;
  // Only an empty page ends the file: a server may give less than was asked.
  for (;;) {
    url.searchParams.set('$offset', offset);
    const { rows, ...table } = await fetchWithRetries(url, appToken, asTable);
    if (rows.length === 0) break;
    if (isDeepStrictEqual(rows[0], firstRow)) {
      throw new OperatorError(
        'The download failed: the server gave the same page twice, so the rest of the file cannot be had.',
      );
    }
    [firstRow] = rows;
    yield {
      ...table,
      rows: rows.map((one) => ({ ...one, row: one.row + offset })),
    };
    offset += rows.length;
  }
  await requireAllRows(source, appToken, offset);
}
