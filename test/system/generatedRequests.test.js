import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { newFollowUpKey } from '../../rules/followUp.js';
import * as demo from '../../server/sample/demo.js';
import { onEachDatabase } from '../../server/test/support/databases.js';
import { newComplaint } from '../support/complaints.js';
import {
  requestsFor,
  withObjectsForFields,
} from '../support/generatedRequests.js';
import { call, sendComplaint } from '../support/http.js';
import { startMailServer } from '../support/mailServer.js';
import {
  linkAsHolder,
  newBreachReport,
  signIn,
} from '../support/permitHolders.js';
import { makePhoto } from '../support/photos.js';
import { startServer } from '../support/server.js';

const SEED = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 80);

/** Puts a record of each kind on the server. Gives its tokens and known values. */
async function furnish(url, mail) {
  const holder = await signIn(url, mail, demo.DEMO_HOLDER_EMAIL);
  const reviewer = await signIn(url, mail, demo.DEMO_REVIEWER_EMAIL);
  const claimant = await signIn(url, mail, 'claimant@example.com');
  const link = await linkAsHolder(url, holder, demo.DEMO_PERMIT);
  const pending = await linkAsHolder(url, claimant, demo.OTHER_PERMIT);
  const json = newBreachReport(demo.DEMO_PERMIT);
  await call(`${url}/breach-reports`, { json, token: holder });
  const photos = [await makePhoto()];
  const followUpKey = newFollowUpKey();
  const { body } = await sendComplaint(
    url,
    newComplaint({ followUpKey, photos }),
  );
  const complaint = await call(`${url}/admin/complaints/${body.id}`, {
    token: reviewer,
  });
  const known = {
    authCode: [link.authCode],
    businessId: [link.business.id],
    code: ['123456'],
    description: [json.description],
    domain: ['holder.example'],
    followUpKey: [followUpKey],
    occurredAt: [json.occurredAt],
    permitHolderId: [demo.OTHER_HOLDER_ID],
    permitNumber: [demo.DEMO_PERMIT, demo.OTHER_PERMIT],
    photoId: complaint.body.photoIds,
    photos: [[], photos],
    placeAddress: ['1 Elm St, Waco'],
    placeName: ['The Owl'],
    q: ['austin', 'co', demo.DEMO_PERMIT],
    refCode: [body.refCode],
    refCodes: [body.refCode],
  };
  const ids = [link.business.id, body.id, json.id, pending.id];
  return { claimant, holder, ids, known, reviewer };
}

async function operationsAt(url) {
  const { paths } = (await call(`${url}/openapi.json`)).body;
  const operations = Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method,
      operation,
      template,
    })),
  );
  const signsOut = ({ template }) => Number(template === '/auth/sign-out');
  return operations.sort((a, b) => signsOut(a) - signsOut(b));
}

onEachDatabase('requests made from the OpenAPI description', ({ newEnv }) => {
  it('never get a 5xx, and each error is a problem', async (t) => {
    const mail = await startMailServer();
    const server = await startServer({
      ...(await newEnv()),
      SMTP_URL: mail.url,
    });
    t.after(() => Promise.all([server.stop(), mail.stop()]));
    const { claimant, holder, ids, known, reviewer } = await furnish(
      server.url,
      mail,
    );
    const operations = await operationsAt(server.url);
    assert.ok(operations.length > 25);

    const unreached = [];
    for (const route of operations) {
      const name = `${route.method} ${route.template}`;
      const usual = route.template.startsWith('/admin') ? reviewer : holder;
      const tokens = fc.constantFrom(usual, usual, usual, claimant, undefined);
      const values = name.includes('{id}') ? { ...known, id: ids } : known;
      const statuses = new Set();
      let furthest;

      async function isAnswered({ options, path }, token) {
        const reply = await call(server.url + path, { ...options, token });
        statuses.add(reply.status);
        if (!(furthest?.status <= reply.status)) {
          furthest = {
            request: { options, path },
            status: reply.status,
            token,
          };
        }
        assert.ok(
          reply.status < 500,
          `${name} ${JSON.stringify(options.json)}\n${server.log().slice(-2000)}`,
        );
        if (reply.status >= 400) assert.equal(reply.body.status, reply.status);
      }
      await fc.assert(
        fc.asyncProperty(requestsFor(route, values), tokens, isAnswered),
        { numRuns: RUNS, seed: SEED },
      );
      const { request, token } = furthest;
      for (const one of withObjectsForFields(request, route)) {
        await isAnswered(one, token);
      }
      if (statuses.size === 1 && statuses.has(400)) unreached.push(name);
    }
    assert.deepEqual(unreached, []);
  });
});
