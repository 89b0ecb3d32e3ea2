import * as z from 'zod';
import * as replies from './replies.js';

const setupReply = z.object({ uri: z.string().startsWith('otpauth://') });

/** A reviewer's second step of signing in, over a `signedInRequester`. */
export default function secondFactorApi({ get, post }) {
  return {
    secondFactorStep: async () =>
      (await get(replies.accountReply, '/account')).secondFactor,

    setUpSecondFactor: () => post(setupReply, '/auth/second-factor/setup'),

    giveSecondFactor: (body) =>
      post(replies.NO_CONTENT, '/auth/second-factor', body),
  };
}
