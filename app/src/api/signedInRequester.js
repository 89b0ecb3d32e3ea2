import ApiError from './ApiError.js';
import requester from './requester.js';

const HELD = { code: 'quiet', title: 'myReports.quiet' };

/**
 * The one way that a request gets the sign-in token. `onExpired` gets a token
 * that was refused.
 *
 * Its timing must not tie the account to a complaint, so no read is sent while
 * `quiet` is on. A write is always a person's own act, and lifts the quiet.
 */
export default function signedInRequester(
  baseUrl,
  { currentToken, onExpired, quiet },
) {
  const request = requester(baseUrl);

  async function send(method, shape, url, config) {
    if (method !== 'get') quiet.lift();
    if (quiet.isOn) throw new ApiError(HELD);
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

  return {
    get: (shape, url, params) => send('get', shape, url, { params }),
    post: (shape, url, data = {}, headers) =>
      send('post', shape, url, { data, headers }),
    send,
  };
}
