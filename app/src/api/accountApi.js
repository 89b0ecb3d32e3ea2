import breachApi from './breachApi.js';
import * as replies from './replies.js';

/** Everything that needs an account, over a `signedInRequester`. */
export default function accountApi(signedIn) {
  const { get, post, send } = signedIn;
  return {
    ...breachApi(signedIn),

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

    reviewList: (kind, query) =>
      get(replies.pageReply, `/admin/${kind}`, query),
  };
}
