import { randomUUID } from 'node:crypto';
import { DEVICE_TOKEN_HEADER } from '../../rules/complaints.js';
import { complaintForm } from './complaints.js';

/**
 * Makes a request, with `json` as its body and `token` as its bearer if given.
 * Resolves to `{ body, headers, status }`, with a JSON body parsed.
 */
export async function call(url, { headers, json, token, ...options } = {}) {
  const response = await fetch(url, {
    ...(json !== undefined && { body: JSON.stringify(json), method: 'POST' }),
    ...options,
    headers: {
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const text = await response.text();
  const isJson = text && /json/.test(response.headers.get('content-type'));
  return {
    body: isJson ? JSON.parse(text) : text,
    headers: response.headers,
    status: response.status,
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
