import { CLIENT_TIME_HEADER } from '../../../rules/incidents.js';
import * as replies from './replies.js';

export default function breachApi({ get, post }) {
  return {
    breachReports: () => get(replies.listReply, '/breach-reports'),

    sendBreachReport: (body) =>
      post(replies.receiptReply, '/breach-reports', body, {
        [CLIENT_TIME_HEADER]: new Date().toISOString(),
      }),

    resendConfirmation: (id) =>
      post(replies.receiptReply, `/breach-reports/${id}/resend`),
  };
}
