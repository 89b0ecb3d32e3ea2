import * as z from 'zod';
import * as replies from './replies.js';

const PATH = '/breach-reports';
const EXPORT_TIMEOUT_MS = 120_000;

const recordReply = replies.receiptReply.extend({
  addenda: z.array(z.looseObject({})),
});
const addendumReply = z.looseObject({ id: z.string(), number: z.number() });
const csvReply = z.string().regex(/^\W*refCode/);

export default function breachApi({ get, post, send }) {
  return {
    breachReports: (query) => get(replies.pageReply, PATH, query),

    breachReportsCsv: (query) =>
      send('get', csvReply, PATH, {
        params: { ...query, format: 'csv' },
        responseType: 'text',
        timeout: EXPORT_TIMEOUT_MS,
      }),

    breachReport: (id) => get(recordReply, `${PATH}/${id}`),

    sendBreachReport: (body) => post(replies.receiptReply, PATH, body),

    sendAddendum: (id, body) =>
      post(addendumReply, `${PATH}/${id}/addenda`, body),

    resendConfirmation: (id) => post(recordReply, `${PATH}/${id}/resend`),
  };
}
