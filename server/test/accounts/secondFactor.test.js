import assert from 'node:assert/strict';
import { it } from 'node:test';
import { codeFrom } from '../../../test/support/authenticator.js';
import {
  addReviewer,
  removeReviewer,
  resetSecondFactor,
} from '../../people/accounts/reviewers.js';
import { DEMO_REVIEWER_EMAIL } from '../../sample/demo.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import {
  answered,
  atOnce,
  mailedCodes,
  newEmail,
  person,
  tally,
} from '../support/people.js';

onEachDatabase('a reviewer’s second factor', ({ newApp }) => {
  const agency = useAgency(newApp, { load: undefined });

  /** Signs in with the mailbox alone. */
  async function withMailbox(email) {
    agency.mail.messages.length = 0;
    const { code } = await mailedCodes(agency.url, agency.mail, email);
    const verified = await agency.nobody.post('/auth/verify', { code, email });
    const { account, token } = answered(verified, 200);
    const caller = person(agency.url, { email, token });
    return {
      ...caller,
      give: (typed) => caller.post('/auth/second-factor', { code: typed }),
      list: () => caller.get('/admin/complaints'),
      setUp: () => caller.post('/auth/second-factor/setup'),
      step: account.secondFactor,
    };
  }

  async function newReviewer() {
    const email = newEmail();
    await addReviewer(agency.db, email);
    return withMailbox(email);
  }

  /** Stops the clock, so that no code runs out during the test. */
  async function enrolled(t) {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const reviewer = await newReviewer();
    const { uri } = answered(await reviewer.setUp(), 200);
    answered(await reviewer.give(codeFrom(uri)), 204);
    await agency.inboxOf(reviewer.email);
    return { ...reviewer, uri };
  }

  it('is set up at the first sign-in, opens /admin, and is announced', async () => {
    const reviewer = await newReviewer();
    assert.equal(reviewer.step, 'setup');
    answered(await reviewer.list(), 401, 'second_factor_required');
    answered(await reviewer.give('123456'), 401, 'second_factor_required');

    const { uri } = answered(await reviewer.setUp(), 200);
    assert.match(
      uri,
      /^otpauth:\/\/totp\/.+secret=[A-Z2-7]{32}&algorithm=SHA1&digits=6&period=30$/,
    );
    answered(await reviewer.list(), 401);
    answered(await reviewer.give(codeFrom(uri).replace(/^.../, '$& ')), 204);
    answered(await reviewer.list(), 200);
    const { subject, text } = (await agency.inboxOf(reviewer.email)).at(-1);
    assert.match(subject, /authenticator app is set up/);
    assert.ok(!text.includes(new URL(uri).searchParams.get('secret')));
  });

  it('cannot be skipped or replaced by someone who has only the mailbox', async (t) => {
    const { email, uri } = await enrolled(t);
    const thief = await withMailbox(email);
    assert.equal(thief.step, 'code');
    answered(await thief.setUp(), 409, 'second_factor_exists');
    answered(await thief.give(codeFrom(uri)), 401, 'wrong_second_factor');
    answered(await thief.give(codeFrom(uri, 3)), 401, 'wrong_second_factor');
    answered(await thief.list(), 401, 'second_factor_required');
  });

  it('forgets a key that was shown before the one that is confirmed', async () => {
    const reviewer = await newReviewer();
    const { uri } = answered(await reviewer.setUp(), 200);
    answered(await reviewer.setUp(), 200);
    answered(await reviewer.give(codeFrom(uri)), 401, 'wrong_second_factor');
  });

  it('takes a code once, however many send it together', async (t) => {
    const { email, uri } = await enrolled(t);
    const reviewer = await withMailbox(email);
    const replies = await atOnce(4, () => reviewer.give(codeFrom(uri, 1)));
    assert.deepEqual(tally(replies), { 204: 1, 401: 3 });
  });

  it('allows ten wrong codes a day, and records each', async (t) => {
    const { email, uri } = await enrolled(t);
    const guesser = await withMailbox(email);
    const replies = await atOnce(14, () => guesser.give(codeFrom(uri, 9)));
    assert.deepEqual(tally(replies), { 401: 10, 429: 4 });
    answered(await guesser.give(codeFrom(uri, 1)), 429, 'too_many_tries');
    const failed = (await agency.rows('auditRecord')).filter(
      ({ action, subjectId }) =>
        action === 'second_factor_failed' && subjectId === email,
    );
    assert.equal(failed.length, 10);
  });

  it('is forgotten by a reset, which also signs the lost phone out', async (t) => {
    const lost = await enrolled(t);
    await atOnce(10, () => lost.give(codeFrom(lost.uri, 9)));
    await resetSecondFactor(agency.db, lost.email);
    answered(await lost.setUp(), 401, 'sign_in_required');

    const reviewer = await withMailbox(lost.email);
    const { uri } = answered(await reviewer.setUp(), 200);
    answered(await reviewer.give(codeFrom(lost.uri, 1)), 401);
    answered(await reviewer.give(codeFrom(uri)), 204);
    await assert.rejects(
      resetSecondFactor(agency.db, newEmail()),
      /not a reviewer/,
    );
  });

  it('is set up again by a reviewer who was removed and comes back', async (t) => {
    const reviewer = await enrolled(t);
    await removeReviewer(agency.db, reviewer.email);
    await addReviewer(agency.db, reviewer.email);
    answered(await reviewer.list(), 401, 'second_factor_required');
    answered(await reviewer.setUp(), 200);
  });

  it('is asked of neither the sample’s reviewer nor a citizen', async () => {
    const demo = await withMailbox(DEMO_REVIEWER_EMAIL);
    assert.equal(demo.step, 'done');
    answered(await demo.list(), 200);
    const citizen = await withMailbox(newEmail());
    assert.equal(citizen.step, undefined);
    answered(await citizen.setUp(), 403, 'reviewer_required');
  });
});
