import { promisify } from 'node:util';
import zlib from 'node:zlib';

const gzip = promisify(zlib.gzip);

const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
const OPTIONS = { level: 1 };

// Less fits one packet as it is. A page takes less time to compress than to hand
// to another thread; a map's worth of pins does not.
const SMALLEST_BYTES = 1024;
const LARGEST_INLINE_BYTES = 64 * 1024;

/** Sends JSON that is already bytes, compressed if the client takes that. */
export function sendJson(request, reply, body) {
  reply.header('content-type', 'application/json; charset=utf-8');
  reply.header('vary', 'accept-encoding');
  const accepted = request.headers['accept-encoding'];
  if (body.length < SMALLEST_BYTES || !TAKES_GZIP.test(accepted)) return body;
  reply.header('content-encoding', 'gzip');
  return body.length > LARGEST_INLINE_BYTES
    ? gzip(body, OPTIONS)
    : zlib.gzipSync(body, OPTIONS);
}
