import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { before, it } from 'node:test';
import { call } from '../../../test/support/http.js';
import { CALLERS } from '../support/accessCallers.js';
import { secretsOf, setScenes } from '../support/accessScene.js';
import { ACCESS } from '../support/accessTable.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';

// Hears of every route, those left out of the API's description included.
const routes = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    const path = url.replace(/^\/docs\/.*/, '/docs/*');
    for (const one of [method].flat())
      routes.add(`${one.replace('HEAD', 'GET')} ${path}`);
  }),
);

// A refusal changes nothing in these.
const TABLES = [
  'accounts',
  'auditRecord',
  'authCodes',
  'breachCopies',
  'breachReports',
  'complaints',
  'holderDomains',
  'permitLinks',
  'reportEvents',
  'sessions',
  'withdrawnViolations',
];

onEachDatabase('every route, for every kind of caller', ({ newApp }) => {
  const agency = useAgency(newApp);
  const snapshot = () => Promise.all(TABLES.map(agency.rows));
  let sceneFor;
  before(async () => {
    sceneFor = await setScenes(agency, Object.values(ACCESS));
  });

  it('has a row in the table for each route, and no other', () => {
    assert.deepEqual([...routes].sort(), Object.keys(ACCESS).sort());
  });

  for (const [route, row] of Object.entries(ACCESS)) {
    it(route, async () => {
      const [method, pattern] = route.split(' ');
      const scene = await sceneFor(row);

      async function check(caller) {
        const { body, status } = await call(
          agency.url + (row.path?.(scene) ?? pattern),
          {
            ...(row.form && { body: row.form(scene) }),
            json: row.json?.(scene),
            method,
            token: scene.callers[caller].token,
          },
        );
        assert.equal(status, row.expect[caller], `${caller} got ${status}`);
        const shown = JSON.stringify(body);
        for (const [secret, allowed] of secretsOf(scene, row)) {
          assert.ok(
            !shown.includes(secret) || allowed.includes(caller),
            `${caller} saw ${secret}`,
          );
        }
      }

      const refused = CALLERS.filter((caller) => row.expect[caller] >= 400);
      if (refused.length > 0) {
        const earlier = await snapshot();
        await Promise.all(refused.map(check));
        assert.deepEqual(await snapshot(), earlier);
      }
      for (const caller of CALLERS.filter((one) => !refused.includes(one))) {
        await row.ready?.(scene);
        await check(caller);
      }
    });
  }
});
