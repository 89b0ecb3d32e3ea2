import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS } from '../../../rules/time.js';
import { startMailServer } from '../../../test/support/mailServer.js';
import { onEachDatabase } from '../support/databases.js';

const SEARCH = '/businesses?q=austin';

async function statuses(app, requests) {
  const found = [];
  for (const request of requests) {
    found.push((await app.inject({ url: SEARCH, ...request })).statusCode);
  }
  return found;
}

const forwardedFor = (address, remoteAddress) => ({
  headers: { 'x-forwarded-for': address },
  remoteAddress,
});

const warnsOfProxy = async (app) =>
  (await app.inject('/health'))
    .json()
    .warnings.some((warning) => warning.includes('TRUST_PROXY'));

onEachDatabase('the limit per network address', ({ newApp }) => {
  const limitedApp = (env) =>
    newApp({ env: { RATE_LIMIT_PER_MINUTE: '2', ...env } });

  it('refuses one address, in memory, and spares /health', async () => {
    const app = await limitedApp();
    const other = { remoteAddress: '127.0.0.2' };
    assert.deepEqual(
      await statuses(app, [{}, {}, {}, other, { url: '/health' }]),
      [200, 200, 429, 200, 200],
    );
    const refusal = await app.inject(SEARCH);
    assert.equal(refusal.json().code, 'too_many_requests');
    assert.ok(refusal.headers['retry-after'] > 0);

    const report = { method: 'POST', url: '/complaints' };
    assert.deepEqual(
      await statuses(app, Array(3).fill(report)),
      [400, 400, 429],
    );
    assert.deepEqual(
      await app.db.selectFrom('counters').selectAll().execute(),
      [],
    );
  });

  it('is not used up by what is refused for one e-mail address', async (t) => {
    const mail = await startMailServer();
    t.after(mail.stop);
    const app = await newApp({
      env: { RATE_LIMIT_PER_MINUTE: '', SMTP_URL: mail.url },
    });
    const codeFor = (email) => ({
      body: { email },
      method: 'POST',
      url: '/auth/code',
    });
    const pestered = Array(100).fill(codeFor('ana@people.example'));
    assert.equal((await statuses(app, pestered)).at(-1), 429);
    assert.deepEqual(
      await statuses(app, [codeFor('bo@people.example')]),
      [202],
    );

    const nonsense = await statuses(app, Array(200).fill(codeFor('nobody')));
    assert.deepEqual([nonsense[0], nonsense.at(-1)], [400, 429]);
  });

  it('believes a proxy on loopback by default', async () => {
    const app = await limitedApp();
    const clients = [1, 2, 3].map((n) => forwardedFor(`203.0.113.${n}`));
    assert.deepEqual(await statuses(app, clients), [200, 200, 200]);
    assert.equal(await warnsOfProxy(app), false);
  });

  it('ends a window that began while the clock ran ahead', async (t) => {
    const app = await limitedApp();
    const now = Date.now();
    t.mock.timers.enable({ apis: ['Date'], now: now + 30 * DAY_MS });
    assert.deepEqual(await statuses(app, [{}, {}, {}]), [200, 200, 429]);
    t.mock.timers.setTime(now);
    assert.deepEqual(await statuses(app, [{}, {}, {}]), [200, 200, 429]);
  });

  it('ignores forwarded headers when HOST is not loopback, and warns of them', async () => {
    const app = await limitedApp({ HOST: '0.0.0.0' });
    assert.equal(await warnsOfProxy(app), false);
    const claims = [1, 2, 3].map((n) => forwardedFor(`203.0.113.${n}`));
    assert.deepEqual(await statuses(app, claims), [200, 200, 429]);
    assert.equal(await warnsOfProxy(app), true);
  });

  it('believes a trusted proxy, and not the client behind it', async () => {
    const app = await limitedApp({ TRUST_PROXY: '127.0.0.1' });
    const clients = [1, 2, 3].map((n) => forwardedFor(`203.0.113.${n}`));
    assert.deepEqual(await statuses(app, clients), [200, 200, 200]);
    const liar = [1, 2, 3].map((n) =>
      forwardedFor(`198.51.100.${n}, 203.0.113.50`),
    );
    assert.deepEqual(await statuses(app, liar), [200, 200, 429]);
    await statuses(app, [forwardedFor('127.0.0.1')]);
    assert.equal(await warnsOfProxy(app), false);

    await statuses(app, [forwardedFor('203.0.113.1', '127.0.0.2')]);
    assert.equal(await warnsOfProxy(app), true);
  });
});
