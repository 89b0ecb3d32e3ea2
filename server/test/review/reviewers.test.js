import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR_MS } from '../../../rules/time.js';
import OperatorError from '../../platform/OperatorError.js';
import { giveSecondFactor } from '../../../test/support/authenticator.js';
import { listReviewers } from '../../people/accounts/queries.js';
import {
  addReviewer,
  removeReviewer,
} from '../../people/accounts/reviewers.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, newEmail, signInByMail } from '../support/people.js';

onEachDatabase('reviewers', ({ newApp, newDatabase }) => {
  const agency = useAgency(newApp);
  const read = async (path) =>
    answered(await agency.reviewer.get(`/admin${path}`), 200);
  const trailOf = async (id) =>
    (await read(`/audit?subjectId=${id}`)).items.map(({ action, actor }) => [
      actor,
      action,
    ]);

  it('sign in like anyone, and lose the role on the request after their removal', async () => {
    const email = newEmail();
    await addReviewer(agency.db, ` ${email.toUpperCase()} `);
    const reviewer = await signInByMail(agency.url, agency.mail, email);
    assert.equal(answered(await reviewer.get('/account'), 200).reviewer, true);
    answered(await reviewer.get('/admin/complaints'), 200);

    await removeReviewer(agency.db, email);
    answered(await reviewer.get('/admin/complaints'), 403, 'reviewer_required');
    assert.deepEqual(await trailOf(email), [
      ['operator', 'reviewer_added'],
      [email, 'reviewer_signed_in'],
      [email, 'second_factor_set_up'],
      [email, 'second_factor_passed'],
      ['operator', 'reviewer_removed'],
    ]);
  });

  it('open /admin for 12 hours from each sign-in, however busy they are', async (t) => {
    const email = newEmail();
    await addReviewer(agency.db, email, { supervisor: true });
    const reviewer = await signInByMail(agency.url, agency.mail, email);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 11.9 * HOUR_MS });
    answered(await reviewer.get('/admin/audit'), 200);
    t.mock.timers.tick(0.1 * HOUR_MS);
    await addReviewer(agency.db, email, { supervisor: true });
    const refusal = answered(await reviewer.get('/admin/audit'), 401);
    assert.match(refusal.title, /12 hours/);
    answered(await reviewer.get('/account'), 200);
    answered(await (await agency.signIn(email)).get('/admin/audit'), 200);
  });

  it('need not sign in again on the day that they are added', async (t) => {
    const lastWeek = await agency.signIn();
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 168 * HOUR_MS });
    const today = await agency.signIn(lastWeek.email);
    await addReviewer(agency.db, today.email, { supervisor: true });
    await giveSecondFactor(agency.url, today.token);
    answered(await today.get('/admin/audit'), 200);
    answered(await lastWeek.get('/admin/audit'), 401);
  });

  it('are listed for the operator, who is told of a mistake', async () => {
    const { db } = await newDatabase();
    await assert.rejects(addReviewer(db, 'nobody'), OperatorError);
    await assert.rejects(removeReviewer(db, newEmail()), /is not a reviewer/);
    for (const name of ['c', 'b', 'a'])
      await addReviewer(db, `${name}@tx.example`);
    await removeReviewer(db, 'b@tx.example');
    const emails = (await listReviewers(db)).map(({ email }) => email);
    assert.deepEqual(emails, ['a@tx.example', 'c@tx.example']);
  });

  it('list the pending claims, oldest first, with what is needed to judge them', async () => {
    const holder = await agency.linkedHolder({ legacy_clp: 'MB55' });
    const claimants = [
      await agency.claimant(holder.permit),
      await agency.claimant(holder.permit),
    ];
    const { items, total } = await read(
      '/permit-links?state=pending&permitNumber=mb-55',
    );
    assert.equal(total, 2);
    assert.deepEqual(
      items.map(({ email }) => email),
      claimants.map(({ email }) => email),
    );
    assert.equal(items[0].permitHolderId, holder.id);
    assert.match(items[0].mailingAddress, /PO Box 77/);

    const all = await read(`/permit-links?permitHolderId=${holder.id}`);
    assert.equal(all.total, 3);
    assert.doesNotMatch(JSON.stringify(all), /authCode|Hash/);
  });

  it('leave a record of each domain, letter, approval and revocation', async () => {
    const { id, permit } = await agency.linkedHolder();
    const { link } = await agency.claimant(permit);
    const { code } = answered(await agency.issueLetter(link), 200);
    for (const act of ['approve', 'revoke'])
      answered(await agency[act](link), 200);

    const byReviewer = (action) => [agency.reviewer.email, action];
    assert.deepEqual(await trailOf(id), [byReviewer('domain_recorded')]);
    assert.deepEqual(
      await trailOf(link.id),
      ['letter_issued', 'holder_linked', 'link_revoked'].map(byReviewer),
    );
    assert.ok(!JSON.stringify(await agency.rows('auditRecord')).includes(code));
  });
});
