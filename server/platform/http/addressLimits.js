import rateLimit from '@fastify/rate-limit';
import fp from 'fastify-plugin';
import { MINUTE_MS } from '../../../rules/time.js';
import { Problem } from '../problems.js';

const NO_COUNT_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

export const tooManyRequests = ({ ttl }) =>
  new Problem('too_many_requests', {
    retryAfter: Math.max(1, Math.ceil(ttl / 1000)),
  });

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
    if (own?.max > max && !own.timeWindow) {
      route.config = { ...route.config, rateLimit: { ...own, max } };
    }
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
