import * as z from 'zod';
import { DEVICE_TOKEN_HEADER } from '../../../rules/complaints.js';
import { CLIENT_TIME_HEADER } from '../../../rules/incidents.js';
import ApiError from './ApiError.js';
import multipart from './multipart.js';
import * as replies from './replies.js';
import requester, { TIMEOUT_MS } from './requester.js';

const LOOKUP_TIMEOUT_MS = 8000;
// What 64 kbit/s carries in one ordinary timeout.
const BYTES_PER_TIMEOUT = 120_000;

const record = z.looseObject;
const additionReply = record({ id: z.string() });
const cancelReply = record({ filed: z.boolean() });
const healthReply = record({ trial: z.boolean() });
const statusesReply = record({
  items: z.array(record({ refCode: z.string(), status: z.string() })),
});
const threadsReply = record({
  items: z.array(
    record({
      messages: z.array(record({ from: z.string() })),
      refCode: z.string(),
    }),
  ),
});

/**
 * Everything that needs no account. This client is never given the sign-in
 * token, so no complaint, addition or poll can carry it.
 */
export default function publicApi(baseUrl, { timeoutMs = TIMEOUT_MS } = {}) {
  const request = requester(baseUrl);
  const timeout = Math.min(timeoutMs, LOOKUP_TIMEOUT_MS);
  const get = (shape, url, config) =>
    request(shape, { ...config, timeout, url });
  const post = (shape, url, data, signal) =>
    request(shape, { data, method: 'post', signal, timeout, url });

  // The whole body gets its time on a slow link, and twice that after each of
  // the earlier `timeouts`, so that no link is too slow. The timer is our own,
  // since Android reports its timeout as a lost connection.
  async function upload(shape, url, options) {
    const { fields, headers, photos, signal, timeouts = 0 } = options;
    const { body, contentType } = multipart(fields, photos);
    const allowance = (body.length / BYTES_PER_TIMEOUT) * 2 ** timeouts;
    const controller = new AbortController();
    const stop = () => controller.abort();
    const timer = setTimeout(stop, timeoutMs * (1 + allowance));
    if (signal.aborted) stop();
    signal.addEventListener('abort', stop);
    try {
      return await request(shape, {
        data: body,
        headers: { ...headers, 'Content-Type': contentType },
        method: 'post',
        signal: controller.signal,
        timeout: 0,
        url,
      });
    } catch (error) {
      const timedOut = controller.signal.aborted && !signal.aborted;
      throw timedOut ? new ApiError(undefined, { timedOut }) : error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    health: (signal) => get(healthReply, '/health', { signal }),

    sendComplaint: ({ deviceToken, ...options }) =>
      upload(replies.receiptReply, '/complaints', {
        ...options,
        headers: {
          [CLIENT_TIME_HEADER]: new Date().toISOString(),
          [DEVICE_TOKEN_HEADER]: deviceToken,
        },
      }),

    /** Says whether it was filed. If not, it never will be. */
    cancelComplaint: (id, signal) =>
      post(cancelReply, '/complaints/cancel', { id }, signal),

    sendAddition: (options) =>
      upload(additionReply, '/complaints/messages', options),

    async complaintStatuses(reports) {
      const params = { refCodes: reports.map(({ refCode }) => refCode).join() };
      return (await get(statusesReply, '/complaints/status', { params })).items;
    },

    async complaintThreads(keyed) {
      const reports = keyed.map(({ followUpKey, refCode }) => ({
        followUpKey,
        refCode,
      }));
      return (await post(threadsReply, '/complaints/threads', { reports }))
        .items;
    },
  };
}
