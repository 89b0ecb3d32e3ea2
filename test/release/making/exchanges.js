const APP_HEADERS =
  /^(accept|accept-language|authorization|content-type|x-.*)$/;
const PHOTO_PART = /(?<=image\/jpeg\r\n\r\n)[^]*(?=\r\n--[\w-]+--\r\n$)/;

/** Gives a map that fills with each request's last successful reply. */
export function keepReplies(page) {
  const replies = new Map();
  page.on('response', async (response) => {
    const request = response.request();
    const { pathname, search } = new URL(request.url());
    const name = `${request.method()} ${pathname}${search}`;
    const reply = await response.json().catch(() => undefined);
    if (response.ok() && reply) replies.set(name, reply);
  });
  return replies;
}

/**
 * Each distinct request to the API, as sent, with its status and a reply to its
 * like. All carry the same photo, which is kept once: `<PHOTO>` marks its place.
 */
export function exchangesOf(requests, replies) {
  const exchanges = new Map();
  let photo;
  for (const { body, headers, method, status, url } of requests) {
    if (!status || /^\/(assets\/|$)/.test(url)) continue;
    const text = body.toString('latin1').replace(PHOTO_PART, (bytes) => {
      photo = Buffer.from(bytes, 'latin1').toString('base64');
      return '<PHOTO>';
    });
    exchanges.set(method + url + text, {
      method,
      url,
      headers: Object.fromEntries(
        Object.entries(headers).filter(([name]) => APP_HEADERS.test(name)),
      ),
      body: text || undefined,
      status,
      reply: replies.get(`${method} ${url}`),
    });
  }
  return { exchanges: [...exchanges.values()], photo };
}
