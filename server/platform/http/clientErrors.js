import { invalidInput } from '../problems.js';

/** Answers a request that Node's parser refused before it had a route. */
export function answerClientError(error, socket) {
  // A report that timed out on a slow network must not get a 400, which would
  // tell the app to stop sending it.
  if (error.code !== 'HPE_HEADER_OVERFLOW' || !socket.writable) {
    if (!socket.writableEnded) socket.destroy();
    return;
  }
  const body = JSON.stringify(
    invalidInput({ query: 'requests.longAddress' }).bodyIn(),
  );
  socket.end(
    [
      'HTTP/1.1 400 Bad Request',
      'connection: close',
      `content-length: ${Buffer.byteLength(body)}`,
      'content-type: application/problem+json',
      '',
      body,
    ].join('\r\n'),
  );
  // Closing while the client still sends would reset it before it reads this.
  setTimeout(() => socket.destroy(), 2000).unref();
}
