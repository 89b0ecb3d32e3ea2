import requester from './requester.js';

/**
 * The one way that a request gets the sign-in token. `onExpired` gets a token
 * that was refused. Once `signal` is aborted, no request leaves and no reply arrives.
 */
export default function signedInRequester(
  baseUrl,
  { currentToken, onExpired, signal },
) {
  const request = requester(baseUrl);

  async function send(method, shape, url, config) {
    const token = currentToken();
    try {
      return await request(shape, {
        ...config,
        headers: { ...config?.headers, Authorization: `Bearer ${token}` },
        method,
        signal,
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
