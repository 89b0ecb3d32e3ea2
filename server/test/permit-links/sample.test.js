import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { before, describe, it } from 'node:test';
import { newComplaint } from '../../../test/support/complaints.js';
import { sendComplaint } from '../../../test/support/http.js';
import * as demo from '../../sample/demo.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, signInByMail } from '../support/people.js';

/** Starts a request now, and gives a function that sends its body. */
async function startSlowly(url, { method, token }) {
  const request = http.request(url, {
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
    method,
  });
  const response = once(request, 'response');
  await once(request, 'continue');
  return async (body) => {
    request.end(JSON.stringify(body));
    return (await response)[0].resume().statusCode;
  };
}

onEachDatabase('the sample’s accounts', ({ newApp }) => {
  const agency = useAgency(newApp, { load: undefined });
  const signIn = (email) => signInByMail(agency.url, agency.mail, email);
  const domainOf = (holderId) => `/admin/holders/${holderId}/domain`;
  let owner, reviewer, visitor, trialReport, finishSlowRequest;

  before(async () => {
    owner = await signIn(demo.DEMO_HOLDER_EMAIL);
    reviewer = await signIn(demo.DEMO_REVIEWER_EMAIL);
    visitor = await signIn('visitor@people.example');
    const { authCode } = answered(await owner.claim(demo.DEMO_PERMIT), 200);
    answered(await visitor.join(demo.DEMO_PERMIT, authCode), 200);
    trialReport = answered(await visitor.file(demo.DEMO_PERMIT), 201);
  });

  it('work on the sample, as a trial', async () => {
    assert.equal(trialReport.trial, true);
    assert.equal(
      answered(await reviewer.get('/admin/breach-reports'), 200).total,
      1,
    );
  });

  it('cannot record a domain for a real holder in advance', async () => {
    answered(
      await reviewer.request('PUT', domainOf('42'), {
        domain: 'people.example',
      }),
      404,
    );
  });

  describe('after the first real import, even of the same numbers', () => {
    before(async () => {
      const planted = { domain: 'people.example' };
      answered(
        await reviewer.request('PUT', domainOf(demo.OTHER_HOLDER_ID), planted),
        200,
      );
      finishSlowRequest = await startSlowly(
        agency.url + domainOf(demo.DEMO_HOLDER_ID),
        { method: 'PUT', ...reviewer },
      );
      await agency.licenses.addHolder(
        { license_id: demo.DEMO_PERMIT, master_file_id: demo.DEMO_HOLDER_ID },
        { license_id: demo.OTHER_PERMIT, master_file_id: demo.OTHER_HOLDER_ID },
      );
      answered(await sendComplaint(agency.url, newComplaint()), 201);
    });

    it('have no token that works, nor a request still under way', async () => {
      answered(await reviewer.get('/admin/complaints'), 401);
      answered(await owner.file(demo.DEMO_PERMIT), 401);
      assert.equal(await finishSlowRequest({ domain: 'people.example' }), 401);
    });

    it('come back as plain accounts, with nothing', async () => {
      answered(
        await (await signIn(demo.DEMO_REVIEWER_EMAIL)).get('/admin/complaints'),
        403,
      );
      const again = await signIn(demo.DEMO_HOLDER_EMAIL);
      assert.deepEqual([await again.links(), await again.reports()], [[], []]);
      assert.equal((await again.claim(demo.DEMO_PERMIT)).body.state, 'pending');
    });

    it('leave no link, code or domain behind', async () => {
      assert.deepEqual(await visitor.links(), []);
      answered(await visitor.file(demo.DEMO_PERMIT), 403);
      assert.equal(
        (await visitor.claim(demo.OTHER_PERMIT)).body.state,
        'pending',
      );
      assert.deepEqual(await agency.rows('authCodes'), []);
      assert.deepEqual(await agency.rows('holderDomains'), []);
    });

    it('leave the trial’s reports, marked, to their filers and the operator’s reviewers', async () => {
      const { items } = answered(
        await agency.reviewer.get('/admin/breach-reports'),
        200,
      );
      for (const [report] of [items, await visitor.reports()]) {
        assert.deepEqual(
          [report.refCode, report.trial],
          [trialReport.refCode, true],
        );
      }
      const realHolder = await agency.claimant(demo.DEMO_PERMIT);
      await agency.approve(realHolder.link);
      assert.deepEqual(await realHolder.reports(), []);
    });
  });
});
