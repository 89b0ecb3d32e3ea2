import { invalidInput, Problem } from '../../../platform/problems.js';

export const STALL_MS = 30_000;

// A byte now and then is no progress.
const PROGRESS_BYTES = 1024;

/**
 * Resolves as `reading` does, unless the request's `stream` first stalls or
 * passes `maxBytes`. The parser would read an overlong field to its end.
 */
export async function watchUpload(stream, reading, maxBytes) {
  let length = 0;
  let lengthAtProgress = 0;
  let refuse;
  const refused = new Promise((resolve, reject) => (refuse = reject));
  const startWaiting = () =>
    setTimeout(() => refuse(new Problem('upload_stalled')), STALL_MS);
  let waiting = startWaiting();

  function count(chunk) {
    length += chunk.length;
    if (length > maxBytes) refuse(invalidInput({ body: 'requests.tooLarge' }));
    if (length - lengthAtProgress < PROGRESS_BYTES) return;
    lengthAtProgress = length;
    clearTimeout(waiting);
    waiting = startWaiting();
  }

  stream.on('data', count);
  try {
    return await Promise.race([reading, refused]);
  } finally {
    stream.off('data', count);
    clearTimeout(waiting);
  }
}
