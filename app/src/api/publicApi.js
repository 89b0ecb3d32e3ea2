import { DEVICE_TOKEN_HEADER } from '../../../rules/complaints.js';
import { CLIENT_TIME_HEADER } from '../../../rules/incidents.js';
import multipart from './multipart.js';
import * as replies from './replies.js';
import requester, { TIMEOUT_MS } from './requester.js';

const LOOKUP_TIMEOUT_MS = 8000;
const SLOWEST_UPLOAD_BYTES_PER_MS = 8;

/**
 * Everything that needs no account. This client is never given the sign-in
 * token, so no complaint or status poll can carry it.
 */
export default function publicApi(baseUrl, { timeoutMs = TIMEOUT_MS } = {}) {
  const request = requester(baseUrl);
  const get = (shape, url, params, signal) =>
    request(shape, {
      params,
      signal,
      timeout: Math.min(timeoutMs, LOOKUP_TIMEOUT_MS),
      url,
    });

  return {
    health: () => get(replies.healthReply, '/health'),

    sendComplaint({ deviceToken, fields, photos, signal }) {
      const { body, contentType } = multipart(fields, photos);
      return request(replies.receiptReply, {
        data: body,
        headers: {
          [CLIENT_TIME_HEADER]: new Date().toISOString(),
          [DEVICE_TOKEN_HEADER]: deviceToken,
          'Content-Type': contentType,
        },
        method: 'post',
        signal,
        timeout:
          timeoutMs + Math.floor(body.length / SLOWEST_UPLOAD_BYTES_PER_MS),
        url: '/complaints',
      });
    },

    complaintStatuses: (refCodes) =>
      get(replies.statusesReply, '/complaints/status', {
        refCodes: refCodes.join(','),
      }),
  };
}
