import rateLimit from '@fastify/rate-limit';
import fp from 'fastify-plugin';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../../rules/time.js';
import { isRunning } from '../clock.js';
import { Problem } from '../problems.js';

const NO_COUNT_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/**
 * A store for the rate-limit plugin. Its own would keep an address long after
 * the window, and would stretch a window by as much as the clock had run ahead.
 */
class AddressCounts {
  #counts = new LRUCache({
    maxSize: 50_000,
    sizeCalculation: () => 1,
    ttlAutopurge: true,
  });

  child() {
    return new AddressCounts();
  }

  incr(address, done, windowMs) {
    if (!this.#running(address, windowMs)) {
      const count = { current: 0, endsAt: Date.now() + windowMs };
      this.#counts.set(address, count, { ttl: windowMs });
    }
    this.#add(1, address, done, windowMs);
  }

  decr(...call) {
    this.#add(-1, ...call);
  }

  read(...call) {
    this.#add(0, ...call);
  }

  #running(address, windowMs) {
    const count = this.#counts.get(address);
    return count && isRunning(count.endsAt, windowMs) ? count : undefined;
  }

  #add(uses, address, done, windowMs) {
    const now = Date.now();
    const count = this.#running(address, windowMs) ?? {
      current: 0,
      endsAt: now,
    };
    count.current = Math.max(0, count.current + uses);
    done(null, { current: count.current, ttl: count.endsAt - now });
  }
}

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

/**
 * A count of its own for each address. `spend(request)` counts one use or throws
 * the 429, and `refund(request)` gives back what that request spent, if anything.
 */
export function addressLimit(app, { max, timeWindow = MINUTE_MS }) {
  const uses = app.createRateLimit?.({ max, timeWindow });
  const counted = new WeakSet();
  return {
    async spend(request) {
      counted.add(request);
      const used = await uses?.(request);
      if (used?.isExceeded) throw tooManyRequests(used);
    },
    async refund(request) {
      if (counted.delete(request)) await uses?.(request, { refund: true });
    },
  };
}

/** What is refused for one e-mail or one device takes nothing from its neighbors. */
function addTighterLimit(app, route, own) {
  const limit = addressLimit(app, own);
  const count = async (request) => limit.spend(request);
  async function giveBack(request, reply, error) {
    if (error.statusCode === 429) await limit.refund(request);
  }
  route.config = { ...route.config, rateLimit: {} };
  route.preParsing = [route.preParsing ?? [], count].flat();
  route.onError = [route.onError ?? [], giveBack].flat();
}

/**
 * Counts requests per network address, in memory only. A route's
 * `config.rateLimit` is false, or `{ max, timeWindow? }` for a tighter count of its own.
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
    errorResponseBuilder: (request, context) => tooManyRequests(context),
    max,
    store: AddressCounts,
    timeWindow: MINUTE_MS,
  });
});
