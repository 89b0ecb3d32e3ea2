import http from 'node:http';
import { listen } from '../../../test/support/loopback.js';
import { csvOf } from './dataFiles.js';

const DEFAULT_LIMIT = 1000;

/**
 * The state's portal as its documentation describes it, on loopback: 1,000 rows
 * unless `$limit` says otherwise, and in no steady order without `$order`. Each
 * of `faults` answers one request, as `(response, csv) => {}`.
 */
export async function startPortal(rows, { maxLimit = 50_000 } = {}) {
  const portal = { faults: [], requests: [], rows };
  const server = http.createServer((request, response) => {
    const query = new URL(request.url, portal.url).searchParams;
    portal.requests.push({ headers: request.headers, query });
    const offset = Number(query.get('$offset'));
    const limit = Math.min(query.get('$limit') ?? DEFAULT_LIMIT, maxLimit);
    const shuffled = !query.has('$order') && portal.requests.length % 2 === 0;
    const ordered = shuffled ? portal.rows.toReversed() : portal.rows;
    const csv =
      query.get('$select') === 'count(*)'
        ? csvOf([{ count: String(ordered.length) }])
        : csvOf(ordered.slice(offset, offset + limit), {
            columns: Object.keys(rows[0]),
          });
    const fault = portal.faults.shift();
    if (fault) fault(response, csv);
    else response.end(csv);
  });
  server.unref().on('connection', (socket) => socket.unref());
  portal.url = `http://127.0.0.1:${await listen(server)}/resource/abcd-1234.csv`;
  return portal;
}

export const withStatus = (status, headers) => (response) =>
  response.writeHead(status, headers).end('{"error": true}');
