import * as z from 'zod';
import * as replies from './replies.js';
import requester from './requester.js';

const LOOKUP_TIMEOUT_MS = 8000;

const citiesReply = z.looseObject({
  items: z.array(z.looseObject({ value: z.string() })),
});

const streetsReply = z.looseObject({
  streets: z.array(z.looseObject({ lines: z.array(z.unknown()) })),
});

export default function directoryApi(
  baseUrl,
  { timeoutMs = LOOKUP_TIMEOUT_MS } = {},
) {
  const request = requester(baseUrl);
  const get = (shape, url, params, signal) =>
    request(shape, { params, signal, timeout: timeoutMs, url });

  return {
    search: (query, signal) =>
      get(replies.pageReply, '/businesses', query, signal),

    pins: (query, signal) =>
      get(replies.pageReply, '/businesses/pins', query, signal),

    cities: (q, signal) => get(citiesReply, '/cities', { q }, signal),

    streets: (tileId, signal) =>
      get(streetsReply, `/streets/${tileId}`, undefined, signal),

    business: (id) =>
      get(replies.businessReply, `/businesses/${encodeURIComponent(id)}`),
  };
}
