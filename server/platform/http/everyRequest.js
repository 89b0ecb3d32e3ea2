import fp from 'fastify-plugin';
import { HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import { isRecent } from '../clock.js';
import { isUsedUp, lasting, refund, tryToSpend } from '../limits/counters.js';
import { Problem } from '../problems.js';

// Kept in the database, since `check` is another process.
const UNTRUSTED_PROXY = {
  max: 1,
  name: 'untrusted proxy',
  window: (now) => lasting(HOUR_MS)(now + HOUR_MS),
};

/** Whether any node has had forwarded headers from one in the last hour or two. */
export const hasUntrustedProxy = (db) => isUsedUp(db, UNTRUSTED_PROXY, '');

/** For a node that starts, perhaps with a better TRUST_PROXY. */
export const forgetUntrustedProxy = (db) => refund(db, UNTRUSTED_PROXY, '');

// `ips` goes past the socket's own address only if that one is trusted.
const isFromUntrustedProxy = (request) =>
  (request.headers['x-forwarded-for'] ?? request.headers.forwarded) !==
    undefined && !(request.ips?.length > 1);

/** The one hook that every request pays for, search included. Keep it this small. */
export default fp(async (app) => {
  let proxyNotedAt = 0;

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    if (app.databaseVersion.isNewer) {
      done(new Problem('newer_database', { retryAfter: 30 }));
    } else if (
      isFromUntrustedProxy(request) &&
      !isRecent(proxyNotedAt, MINUTE_MS)
    ) {
      proxyNotedAt = Date.now();
      const goOn = () => done();
      tryToSpend(app.db, UNTRUSTED_PROXY, '').then(goOn, goOn);
    } else done();
  });
});
