import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { startMailServer } from '../../../test/support/mailServer.js';
import { upsertAccount } from '../../people/accounts/queries.js';
import {
  recordSecondFactor,
  startSession,
} from '../../people/accounts/sessions.js';
import { addReviewer } from '../../people/accounts/reviewers.js';
import { answered, newEmail, person } from './people.js';
import { permitFile } from './permitFile.js';

export const AGENCY_NAME = 'Texas Test Commission';

function storiesOf(agency) {
  const { db, reviewer } = agency;
  const onLink = (action) => (link) =>
    reviewer.post(`/admin/permit-links/${link.id}/${action}`);

  return {
    approve: onLink('approve'),
    issueLetter: onLink('letter'),
    refuse: onLink('refuse'),
    revoke: onLink('revoke'),

    recordDomain: (holderId, domain) =>
      reviewer.request('PUT', `/admin/holders/${holderId}/domain`, { domain }),

    /** A new holder with a recorded domain, and `owner` linked to its first permit. */
    async linkedHolder(...rows) {
      const holder = await agency.licenses.addHolder(...rows);
      answered(await this.recordDomain(holder.id, holder.domain), 200);
      const owner = await agency.signIn(`owner@${holder.domain}`);
      const claim = await owner.claim(holder.permit, {
        displayName: 'Ana Ruiz',
      });
      const link = answered(claim, 200);
      assert.equal(link.state, 'linked');
      return { ...holder, authCode: link.authCode, link, owner };
    },

    /** A new account, linked as an employee with the permit's current code. */
    async hire({ owner, permit }, email) {
      const employee = await agency.signIn(email);
      const { authCode } = await owner.linkTo(permit);
      const joined = await employee.join(permit, authCode, {
        displayName: 'Sam Lee',
      });
      return { ...employee, link: answered(joined, 200) };
    },

    /** A new account, linked as a holder with the owner's approval. */
    async coHolder({ owner, permit }, email) {
      const claimant = await this.claimant(permit, email);
      answered(await owner.approve(claimant.link), 200);
      return claimant;
    },

    /** A new account with a pending claim. */
    async claimant(permit, email) {
      const claimant = await agency.signIn(email);
      const link = answered(await claimant.claim(permit), 200);
      assert.equal(link.state, 'pending');
      return { ...claimant, link };
    },

    /** Every e-mail to `email`, once the outbox has nothing left to send. */
    async inboxOf(email) {
      const pending = db
        .selectFrom('outbox')
        .select('id')
        .where('state', '=', 'pending');
      await eventually(
        async () => !(await pending.executeTakeFirst()),
        'the outbox',
      );
      return agency.mail.messages.filter(({ recipients }) =>
        recipients.includes(email),
      );
    },
  };
}

/**
 * Gives a suite one listening server with a real SMTP server, a reviewer and a
 * license file that starts empty (or the sample, with `load: undefined`).
 * `agency.signIn` skips the e-mail and the second factor, which have tests of their own.
 */
export function useAgency(newApp, { env, ...options } = {}) {
  const agency = {};
  before(async () => {
    const mail = await startMailServer();
    agency.mail = mail;
    const app = await newApp({
      env: { AGENCY_NAME, SMTP_URL: mail.url, ...env },
      load: () => {},
      ...options,
    });
    const { db } = app;
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    async function signIn(email = newEmail(), columns = {}) {
      const account = await upsertAccount(db, email, columns);
      const token = await startSession(db, account);
      if (account.reviewer) await recordSecondFactor(db, token);
      return person(url, { email, token });
    }
    await addReviewer(db, 'inspector@commission.example', { supervisor: true });
    Object.assign(agency, {
      app,
      db,
      licenses: permitFile(db, app.settings),
      nobody: person(url),
      reviewer: await signIn('inspector@commission.example'),
      rows: (table) => db.selectFrom(table).selectAll().execute(),
      signIn,
      url,
    });
    Object.assign(agency, storiesOf(agency));
  });
  after(() => agency.mail?.stop());
  return agency;
}
