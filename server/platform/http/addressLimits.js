import rateLimit from '@fastify/rate-limit';
import fp from 'fastify-plugin';
import { MINUTE_MS } from '../../../rules/time.js';
import { Problem } from '../problems.js';

const NO_COUNT_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

const tooManyRequests = ({ ttl }) =>
  new Problem('too_many_requests', {
    retryAfter: Math.max(1, Math.ceil(ttl / 1000)),
  });

/** What limits count by: an IPv4 address, or an IPv6 network. */
export const addressOf = ({ ip }) => rateLimit.normalizeIP(ip ?? '');

/**
 * Gives `(request, look, isRight)`, which resolves as `look()` does. Only wrong
 * answers count toward `max`, so that a crowd behind one address can follow its
 * reports while a guesser is stopped.
 */
export function limitGuessing(app, max) {
  const misses = app.createRateLimit?.({ max });
  async function check(request, options) {
    const count = await misses?.(request, options);
    if (count?.isExceeded) throw tooManyRequests(count);
  }
  return async (request, look, isRight) => {
    await check(request, { increment: false });
    const answer = await look();
    await check(request, { increment: !isRight(answer) });
    return answer;
  };
}

/** What is refused for one e-mail or one device takes nothing from its neighbors. */
function addTighterLimit(app, route, own) {
  const uses = app.createRateLimit(own);
  const counted = new WeakSet();
  async function count(request) {
    counted.add(request);
    const used = await uses(request);
    if (used.isExceeded) throw tooManyRequests(used);
  }
  async function giveBack(request, reply, error) {
    if (error.statusCode !== 429 || !counted.has(request)) return;
    await uses(request, { refund: true });
  }
  route.config = { ...route.config, rateLimit: {} };
  route.preParsing = [route.preParsing ?? [], count].flat();
  route.onError = [route.onError ?? [], giveBack].flat();
}

/**
 * Counts requests per network address, in memory only. A route's
 * `config.rateLimit` is false, or `{ max }` for a tighter count of its own.
 * With the setting at 0 none of this is registered.
 */
export default fp(async (app) => {
  const max = app.settings.rateLimitPerMinute;
  if (max === 0) return;

  app.addHook('onRoute', (route) => {
    const own = route.config?.rateLimit;
    if (own?.max) addTighterLimit(app, route, own);
  });
  await app.register(rateLimit, {
    addHeaders: NO_COUNT_HEADERS,
    addHeadersOnExceeding: NO_COUNT_HEADERS,
    cache: 50_000,
    errorResponseBuilder: (request, context) => tooManyRequests(context),
    max,
    timeWindow: MINUTE_MS,
  });
});
