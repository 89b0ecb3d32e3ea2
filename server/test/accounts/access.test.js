import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { before, it } from 'node:test';
import { newComplaint } from '../../../test/support/complaints.js';
import { eventually } from '../../../test/support/eventually.js';
import { call, sendComplaint } from '../../../test/support/http.js';
import { makePhoto } from '../../../test/support/photos.js';
import { findComplaint } from '../../reports/complaints/queries.js';
import { ACCESS, CALLERS } from '../support/accessTable.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, newEmail } from '../support/people.js';

// Hears of every route, those left out of the API's description included.
const routes = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    const path = url.replace(/^\/docs\/.*/, '/docs/*');
    for (const one of [method].flat())
      routes.add(`${one.replace('HEAD', 'GET')} ${path}`);
  }),
);

const TABLES = [
  'accounts',
  'authCodes',
  'breachReports',
  'complaints',
  'holderDomains',
  'permitLinks',
];
const REPORTER = {
  anonymous: false,
  reporterName: 'Rosa Witness',
  reporterPhone: '512-555-0100',
};

/** One permit, with a caller of each kind. */
async function setScene(agency, other) {
  const holder = await agency.linkedHolder();
  const { permit } = holder;
  const revoked = await agency.hire(holder);
  const revokedHolder = await agency.signIn(newEmail(holder.domain));
  await agency.revoke(revoked.link);
  await agency.revoke(answered(await revokedHolder.claim(permit), 200));
  const employee = await agency.hire(holder);
  const pending = await agency.claimant(permit);
  const report = answered(await employee.file(permit), 201);
  return {
    authCode: (await holder.owner.linkTo(permit)).authCode,
    businessId: holder.link.business.id,
    callers: {
      citizen: await agency.signIn(),
      employee,
      holder: holder.owner,
      nobody: agency.nobody,
      otherHolder: other.owner,
      pending,
      reviewer: await agency.signIn(agency.reviewer.email),
      revoked,
      revokedHolder,
    },
    claimId: pending.link.id,
    employeeLinkId: employee.link.id,
    holderId: holder.id,
    letterCode: answered(await agency.issueLetter(pending.link), 200).code,
    permit,
    reportCode: report.refCode,
    reportId: report.id,
  };
}

onEachDatabase('every route, for every kind of caller', ({ newApp }) => {
  const agency = useAgency(newApp);
  const snapshot = () => Promise.all(TABLES.map(agency.rows));
  let complaint, other, readOnlyScene;

  async function newScene() {
    const owner = await agency.signIn(other.owner.email);
    return { ...complaint, ...(await setScene(agency, { owner })) };
  }

  before(async () => {
    other = await agency.linkedHolder();
    const sent = newComplaint({ ...REPORTER, photos: [await makePhoto()] });
    const { id, refCode } = answered(
      await sendComplaint(agency.url, sent),
      201,
    );
    const [photoId] = (await findComplaint(agency.db, id)).photoIds;
    complaint = { complaintCode: refCode, complaintId: id, photoId };
    readOnlyScene = await newScene();
    const detail = `/businesses/${readOnlyScene.businessId}`;
    await eventually(
      async () => (await agency.nobody.get(detail)).status === 200,
    );
  });

  it('has a row in the table for each route, and no other', () => {
    assert.deepEqual([...routes].sort(), Object.keys(ACCESS).sort());
  });

  for (const [route, row] of Object.entries(ACCESS)) {
    it(route, async () => {
      const [method, pattern] = route.split(' ');
      const scene = method === 'GET' ? readOnlyScene : await newScene();
      const secrets = [
        [`"${scene.authCode}"`, ['holder', row.makesHolder]],
        [scene.reportCode, ['employee', 'holder', 'reviewer']],
        [REPORTER.reporterName, ['reviewer']],
        ['PO Box', ['reviewer']],
      ];
      for (const caller of CALLERS) {
        const earlier = row.expect[caller] >= 400 && (await snapshot());
        const { body, status } = await call(
          agency.url + (row.path?.(scene) ?? pattern),
          {
            ...(row.form && { body: row.form() }),
            json: row.json?.(scene),
            method,
            token: scene.callers[caller].token,
          },
        );
        assert.equal(status, row.expect[caller], caller);
        if (earlier) assert.deepEqual(await snapshot(), earlier, caller);
        for (const [secret, allowed] of secrets) {
          const isShown = JSON.stringify(body).includes(secret);
          assert.ok(
            !isShown || allowed.includes(caller),
            `${caller} saw ${secret}`,
          );
        }
      }
    });
  }
});
