import ApiError from './ApiError.js';
import multipart from './multipart.js';
import watchUpload from './watchUpload.js';

// Bytes count as sent once they are in the socket's buffer.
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
    const controller = new AbortController();
    const stop = () => controller.abort();
    if (signal.aborted) stop();
    signal.addEventListener('abort', stop);

    let timer;
    let unseen = 0;
    function allowFor(bytes) {
      unseen = Math.max(unseen, bytes);
      const slowness = (unseen / BYTES_PER_TIMEOUT) * 2 ** timeouts;
      clearTimeout(timer);
      timer = setTimeout(stop, timeoutMs * (1 + slowness));
    }
    allowFor(Math.min(body.length, SOCKET_BUFFER_BYTES));

    let sent = 0;
    const watching = watchUpload({
      isLarge: body.length > SOCKET_BUFFER_BYTES,
      onUnwatched: () => allowFor(body.length),
      onUploadProgress({ loaded }) {
        // A leap shows a larger buffer on the way, such as a VPN's.
        allowFor(loaded - sent);
        sent = loaded;
        if (loaded < body.length) onProgress();
      },
    });

    try {
      return await request(shape, {
        data: body,
        headers: { ...headers, 'Content-Type': contentType },
        method: 'post',
        signal: controller.signal,
        timeout: 0,
        url,
        ...watching,
      });
    } catch (error) {
      const timedOut = controller.signal.aborted && !signal.aborted;
      throw timedOut ? new ApiError(undefined, { timedOut }) : error;
    } finally {
      clearTimeout(timer);
    }
  };
}
