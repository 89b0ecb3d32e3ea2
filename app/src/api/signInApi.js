import * as replies from './replies.js';
import requester from './requester.js';

export default function signInApi(baseUrl) {
  const request = requester(baseUrl);
  const post = (shape, url, data) =>
    request(shape, { data, method: 'post', url });

  return {
    requestCode: (body) => post(replies.ACCEPTED, '/auth/code', body),

    verifyCode: (body) => post(replies.signInReply, '/auth/verify', body),
  };
}
