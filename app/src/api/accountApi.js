import * as z from 'zod';
import breachApi from './breachApi.js';
import * as replies from './replies.js';
import secondFactorApi from './secondFactorApi.js';

const codesReply = z.string().regex(/^\W*permitNumber/);

/** Everything that needs an account, over a `signedInRequester`. */
export default function accountApi(signedIn) {
  const { get, post, send } = signedIn;
  return {
    ...breachApi(signedIn),
    ...secondFactorApi(signedIn),

    account: () => get(replies.accountReply, '/account'),

    updateAccount: (data) =>
      send('patch', replies.accountReply, '/account', { data }),

    deleteAccount: () => send('delete', replies.NO_CONTENT, '/account'),

    signOut: () => post(replies.NO_CONTENT, '/auth/sign-out'),

    permit: (number) =>
      get(replies.permitReply, `/permits/${encodeURIComponent(number)}`),

    links: () => get(replies.listReply, '/permit-links'),

    codesCsv: () =>
      send('get', codesReply, '/permit-links', {
        params: { format: 'csv' },
        responseType: 'text',
      }),

    link: (body) => post(replies.linkReply, '/permit-links', body),

    linkAll: (permitNumber) =>
      post(replies.listReply, '/permit-links/all', { permitNumber }),

    approveClaim: (linkId) =>
      post(replies.linkReply, `/permit-links/${linkId}/approve`),

    refuseClaim: (linkId) =>
      post(replies.linkReply, `/permit-links/${linkId}/refuse`),

    askForLetter: (linkId) =>
      post(replies.linkReply, `/permit-links/${linkId}/letter`),

    confirmLink: (body) =>
      post(replies.linkReply, '/permit-links/confirm', body),

    regenerateCode: (permitNumber) =>
      post(replies.linkReply, '/permit-links/regenerate', { permitNumber }),

    removeLink: (linkId) =>
      send('delete', replies.linkReply, `/permit-links/${linkId}`),

    reviewList: (kind, query) =>
      get(replies.pageReply, `/admin/${kind}`, query),
  };
}
