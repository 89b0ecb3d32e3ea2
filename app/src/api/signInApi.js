import * as replies from './replies.js';
import requester from './requester.js';

// Longer than the server waits for a slow mail server.
const MAIL_TIMEOUT_MS = 120_000;

export default function signInApi(baseUrl) {
  const request = requester(baseUrl);
  const post = (shape, url, data, config) =>
    request(shape, { ...config, data, method: 'post', url });

  return {
    requestCode: (body) =>
      post(replies.ACCEPTED, '/auth/code', body, { timeout: MAIL_TIMEOUT_MS }),

    verifyCode: (body) => post(replies.signInReply, '/auth/verify', body),
  };
}
