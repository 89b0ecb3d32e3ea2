import fp from 'fastify-plugin';
import { HOUR_MS } from '../../../rules/time.js';

const UNTRUSTED_PROXY =
  'Requests carry forwarded headers from a proxy that TRUST_PROXY does not name, so all who are behind it share one rate limit.';

/** The one hook that every request pays for, search included. Keep it this small. */
export default fp(async (app) => {
  let untrustedProxySeenAt = 0;

  app.addHook('onRequest', (request, reply, done) => {
    const { headers } = request;
    // `ips` goes past the socket's own address only if that one is trusted.
    if (
      (headers['x-forwarded-for'] ?? headers.forwarded) !== undefined &&
      !(request.ips?.length > 1)
    ) {
      untrustedProxySeenAt = Date.now();
    }
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    done();
  });

  app.decorate('proxyWarnings', () =>
    Date.now() - untrustedProxySeenAt < HOUR_MS ? [UNTRUSTED_PROXY] : [],
  );
});
