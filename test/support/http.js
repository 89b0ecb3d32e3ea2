import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { DEVICE_TOKEN_HEADER } from '../../rules/complaints.js';
import { complaintForm } from './complaints.js';

async function encode({ body, json }) {
  if (json !== undefined) {
    return {
      bytes: Buffer.from(JSON.stringify(json)),
      type: 'application/json',
    };
  }
  if (body === undefined) return {};
  const encoded = new Response(body);
  return {
    bytes: Buffer.from(await encoded.arrayBuffer()),
    type: encoded.headers.get('content-type'),
  };
}

/**
 * Makes a request, with `json` or `body` as its body and `token` as its bearer if
 * given. Resolves to `{ body, headers, status }`, with a JSON body parsed.
 * It takes a fraction of the time that `fetch` does under node:test.
 */
export async function call(url, { headers, method, token, ...content } = {}) {
  const { bytes, type } = await encode(content);
  const options = {
    headers: {
      ...(bytes && { 'content-length': bytes.length }),
      ...(type && { 'content-type': type }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    method: method ?? (bytes ? 'POST' : 'GET'),
  };
  const reply = await new Promise((resolve, reject) =>
    http.request(url, options, resolve).on('error', reject).end(bytes),
  );
  const text = await readText(reply);
  const isJson = text && /json/.test(reply.headers['content-type']);
  return {
    body: isJson ? JSON.parse(text) : text,
    headers: new Headers(reply.headers),
    status: reply.statusCode,
  };
}

/** Sends a complaint from a new device, unless `device` names one or is null. */
export const sendComplaint = (
  origin,
  complaint,
  { device = randomUUID(), headers, ...options } = {},
) =>
  call(`${origin}/complaints`, {
    body: complaintForm(complaint),
    headers: { ...(device && { [DEVICE_TOKEN_HEADER]: device }), ...headers },
    method: 'POST',
    ...options,
  });
