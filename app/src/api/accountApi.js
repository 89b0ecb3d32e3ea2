import { CLIENT_TIME_HEADER } from '../../../rules/incidents.js';
import * as replies from './replies.js';
import requester from './requester.js';

/** Everything that needs an account. `onExpired` gets a token that was refused. */
export default function accountApi(baseUrl, { currentToken, onExpired }) {
  const request = requester(baseUrl);

  async function send(method, shape, url, config) {
    const token = currentToken();
    try {
      return await request(shape, {
        ...config,
        headers: { ...config?.headers, Authorization: `Bearer ${token}` },
        method,
        url,
      });
    } catch (error) {
      if (error.code === 'sign_in_required') onExpired(token);
      throw error;
    }
  }
  const get = (shape, url, params) => send('get', shape, url, { params });
  const post = (shape, url, data = {}, headers) =>
    send('post', shape, url, { data, headers });

  return {
    account: () => get(replies.accountReply, '/account'),

    signOut: () => post(replies.NO_CONTENT, '/auth/sign-out'),

    permit: (number) =>
      get(replies.permitReply, `/permits/${encodeURIComponent(number)}`),

    links: () => get(replies.listReply, '/permit-links'),

    link: (body) => post(replies.linkReply, '/permit-links', body),

    confirmLink: (body) =>
      post(replies.linkReply, '/permit-links/confirm', body),

    regenerateCode: (permitNumber) =>
      post(replies.linkReply, '/permit-links/regenerate', { permitNumber }),

    removeEmployee: (linkId) =>
      send('delete', replies.linkReply, `/permit-links/${linkId}`),

    breachReports: () => get(replies.listReply, '/breach-reports'),

    sendBreachReport: (body) =>
      post(replies.receiptReply, '/breach-reports', body, {
        [CLIENT_TIME_HEADER]: new Date().toISOString(),
      }),

    resendConfirmation: (id) =>
      post(replies.receiptReply, `/breach-reports/${id}/resend`),

    reviewList: (kind, query) =>
      get(replies.pageReply, `/admin/${kind}`, query),
  };
}
