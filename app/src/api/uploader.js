import { Platform } from 'react-native';
import ApiError from './ApiError.js';
import multipart from './multipart.js';

// A browser reports no progress for a request without cookies. A phone counts
// bytes as sent once they are in the socket's buffer.
const REPORTS_PROGRESS = Platform.OS !== 'web';
const SOCKET_BUFFER_BYTES = 256 * 1024;
// What 64 kbit/s carries in one ordinary timeout.
const BYTES_PER_TIMEOUT = 120_000;

/**
 * Returns `upload(shape, url, options)`, which may take any time while it moves,
 * and is given up after a silence. The silence allows for the bytes whose
 * progress cannot be seen, twice as long after each of the earlier `timeouts`,
 * so no link is too slow.
 */
export default function uploader(request, timeoutMs) {
  return async (
    shape,
    url,
    { fields, headers, onProgress, photos, signal, timeouts = 0 },
  ) => {
    const { body, contentType } = multipart(fields, photos);
    const unseen = REPORTS_PROGRESS
      ? Math.min(body.length, SOCKET_BUFFER_BYTES)
      : body.length;
    const silenceMs =
      timeoutMs * (1 + (unseen / BYTES_PER_TIMEOUT) * 2 ** timeouts);

    const controller = new AbortController();
    const stop = () => controller.abort();
    if (signal.aborted) stop();
    signal.addEventListener('abort', stop);
    let timer = setTimeout(stop, silenceMs);
    function onUploadProgress({ loaded }) {
      clearTimeout(timer);
      timer = setTimeout(stop, silenceMs);
      if (loaded < body.length) onProgress();
    }

    try {
      return await request(shape, {
        data: body,
        headers: { ...headers, 'Content-Type': contentType },
        method: 'post',
        signal: controller.signal,
        timeout: 0,
        url,
        ...(REPORTS_PROGRESS && { onUploadProgress }),
      });
    } catch (error) {
      const timedOut = controller.signal.aborted && !signal.aborted;
      throw timedOut ? new ApiError(undefined, { timedOut }) : error;
    } finally {
      clearTimeout(timer);
    }
  };
}
