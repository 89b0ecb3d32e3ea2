import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import pRetry from 'p-retry';
import { MINUTE_MS } from '../../../rules/time.js';
import { readTable } from '../files/readTable.js';
import { decodeText } from '../files/readText.js';
import OperatorError from '../../platform/OperatorError.js';
import { LICENSE_FILE, refuseTooManyRows } from './licenseFile.js';

const PAGE_ROWS = 50_000;
const PAGE_TIMEOUT_MS = 5 * MINUTE_MS;
const LONGEST_WAIT_MS = MINUTE_MS;
const RETRIES = { minTimeout: 500, retries: 4 };

export const isUrl = (source) => /^https?:\/\//i.test(source);

// The portal's API. Any other address is taken to be the whole file.
const isPaged = (url) => /\/resource\/[^/]+$/.test(url.pathname);

/** A failure that may pass, such as a busy server or a broken connection. */
class Setback extends OperatorError {
  constructor(cause, waitMs = 0) {
    super(`The download failed: ${cause}.`);
    this.waitMs = Math.min(waitMs, LONGEST_WAIT_MS);
  }
}

function refusalOf({ headers, status }) {
  const cause = `the server answered with status ${status}`;
  return status === 429 || status >= 500
    ? new Setback(cause, Number(headers.get('retry-after')) * 1000 || 0)
    : new OperatorError(`The download failed: ${cause}.`);
}

async function fetchTable(url, appToken) {
  try {
    const response = await fetch(url, {
      headers: appToken ? { 'X-App-Token': appToken } : {},
      signal: AbortSignal.timeout(PAGE_TIMEOUT_MS),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw refusalOf(response);
    }
    const table = await readTable(
      decodeText(response.body ?? []),
      LICENSE_FILE,
    );
    const rows = [];
    for await (const row of table.rows) refuseTooManyRows(rows.push(row));
    return { fields: table.fields, rows };
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const reason = error.cause?.code ?? error.name;
    throw new Setback(`the connection was refused or cut short (${reason})`);
  }
}

const fetchPatiently = (url, appToken) =>
  pRetry(() => fetchTable(url, appToken), {
    ...RETRIES,
    onFailedAttempt: ({ retriesLeft, waitMs }) =>
      retriesLeft > 0 && waitMs && sleep(waitMs),
    shouldRetry: (error) => error instanceof Setback,
  });

/** Yields the license file as one table, or as one for each page. */
export async function* downloadTables(source, { appToken }) {
  if (!URL.canParse(source)) throw new OperatorError('The URL is not valid.');
  const url = new URL(source);
  if (!isPaged(url)) {
    yield await fetchPatiently(url, appToken);
    return;
  }
  url.searchParams.set('$limit', PAGE_ROWS);
  url.searchParams.set('$order', ':id');
  let offset = 0;
  let firstRow;
  // Only an empty page ends the file: a server may give less than was asked.
  for (;;) {
    url.searchParams.set('$offset', offset);
    const { fields, rows } = await fetchPatiently(url, appToken);
    if (rows.length === 0) return;
    if (isDeepStrictEqual(rows[0], firstRow)) {
      throw new OperatorError(
        'The download failed: the server gave the same page twice, so the rest of the file cannot be had.',
      );
    }
    [firstRow] = rows;
    yield {
      fields,
      rows: rows.map((one) => ({ ...one, row: one.row + offset })),
    };
    offset += rows.length;
  }
}
