import { request as httpRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { emit, eventSource, isAndroid } from './events.js';
import { state } from './state.js';

// React Native's NetworkingModule.kt and RCTNetworking.mm, on real sockets.
// Its own XMLHttpRequest runs on top of this.

const inFlight = new Map();
let lastIosId = 0;
let uplinkBytesPerMs = Infinity;

const TICK_MS = 10;

/** All requests share the uplink. With no argument, it is unlimited again. */
export function setUplink(bytesPerMs = Infinity) {
  uplinkBytesPerMs = bytesPerMs;
}

async function write(id, request, body) {
  for (let sent = 0; sent < body.length && inFlight.has(id);) {
    const share = Math.ceil((uplinkBytesPerMs * TICK_MS) / inFlight.size);
    const piece = body.subarray(sent, sent + share);
    request.write(piece);
    sent += piece.length;
    emit('didSendNetworkData', [id, sent, body.length]);
    if (sent < body.length) await sleep(TICK_MS);
  }
  request.end();
}

function finish(id, error = null, isTimeout = false) {
  if (!inFlight.has(id)) return;
  abortRequest(id);
  emit('didCompleteNetworkResponse', [id, error, isTimeout]);
}

function abortRequest(id) {
  const { request, timer } = inFlight.get(id) ?? {};
  inFlight.delete(id);
  clearTimeout(timer);
  request?.destroy();
}

export function dropConnections() {
  for (const id of inFlight.keys()) finish(id, 'The connection was lost.');
}

function bodyOf({ base64, formData, string, uri }) {
  if (formData || uri)
    throw new Error('The stand-in sends text or bytes only.');
  if (base64 != null) return Buffer.from(base64, 'base64');
  return string == null ? undefined : Buffer.from(string);
}

function refusal(headers, body) {
  if (!state.isOnline) return 'The connection appears to be offline.';
  if (isAndroid() && body && !headers['content-type']) {
    return 'Payload is set but no content-type header specified';
  }
}

function receive(id, url, responseType, response) {
  const chunks = [];
  response.on('data', (chunk) => chunks.push(chunk));
  response.on('error', (error) => finish(id, error.message));
  response.on('end', () => {
    const encoding = responseType === 'base64' ? 'base64' : 'utf8';
    emit('didReceiveNetworkResponse', [
      id,
      response.statusCode,
      response.headers,
      url,
    ]);
    emit('didReceiveNetworkData', [
      id,
      Buffer.concat(chunks).toString(encoding),
    ]);
    finish(id);
  });
}

function send(
  id,
  { data, headers, method, responseType, timeout, url, withCredentials },
) {
  const body = bodyOf(data);
  state.requests.push({ body, headers, method, url, withCredentials });

  const error = refusal(headers, body);
  if (error) {
    inFlight.set(id, { timer: setTimeout(finish, 0, id, error) });
    return;
  }
  const request = httpRequest(url, { agent: false, headers, method })
    .on('response', (response) => receive(id, url, responseType, response))
    .on('error', ({ message }) => finish(id, message));
  // OkHttp's call timeout reaches JavaScript as a plain network error.
  const timer =
    timeout && setTimeout(finish, timeout, id, 'timeout', !isAndroid());
  inFlight.set(id, { request, timer });
  if (body) request.setHeader('content-length', body.length);
  // Like every event, progress comes after the call has returned.
  queueMicrotask(() => write(id, request, body ?? ''));
}

function sendOnIos(query, onId) {
  onId(++lastIosId);
  send(lastIosId, query);
}

function sendOnAndroid(
  method,
  url,
  id,
  headers,
  data,
  responseType,
  incremental,
  timeout,
  withCredentials,
) {
  send(id, {
    data,
    headers: Object.fromEntries(headers),
    method,
    responseType,
    timeout,
    url,
    withCredentials,
  });
}

export const Networking = {
  ...eventSource,
  abortRequest,
  sendRequest: (...args) => (isAndroid() ? sendOnAndroid : sendOnIos)(...args),
};
