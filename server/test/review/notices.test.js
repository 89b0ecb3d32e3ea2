import assert from 'node:assert/strict';
import { before, it, mock } from 'node:test';
import { CROWD_SIZE } from '../../../rules/review.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, texasDay } from '../../../rules/time.js';
import { startOf } from '../../review/days.js';
import { urgentEmails } from '../../review/notices/noticeEmails.js';
import { notifyReviewers } from '../../review/notices/notifyReviewers.js';
import { onEachDatabase } from '../support/databases.js';
import { atOnce } from '../support/people.js';
import { NAMED, useReviewing } from '../support/reviewing.js';

const TRAFFICKING = { category: 'human_trafficking' };

it('names every report, in as many e-mails as that takes', () => {
  const reports = Array.from({ length: 1200 }, (_, index) => ({
    ...TRAFFICKING,
    id: `id${index}`,
    kind: 'complaint',
    refCode: `C${index}`,
  }));
  const lines = urgentEmails(reports, '').map(({ blocks }) => blocks[0].links);
  assert.deepEqual(
    lines.map(({ length }) => length),
    [500, 500, 200],
  );
});

onEachDatabase('telling reviewers', ({ newApp }) => {
  // The server's own job reads this clock too.
  const noon = Date.parse(startOf(texasDay(Date.now()))) + 12 * HOUR_MS;
  before(() => mock.timers.enable({ apis: ['Date'], now: noon }));
  const env = { PUBLIC_URL: 'https://reports.example' };
  const tools = useReviewing(newApp, { env });
  const { addTo, agency, change, complain } = tools;
  const seen = {};

  async function freshMail({ email }) {
    const inbox = await agency.inboxOf(email);
    const fresh = inbox.slice(seen[email]);
    seen[email] = inbox.length;
    return fresh;
  }

  /** What three nodes send the supervisor between them, so long after that noon. */
  async function mailAt(offset) {
    mock.timers.setTime(noon + offset);
    await atOnce(3, () => notifyReviewers(agency.app));
    return freshMail(agency.reviewer);
  }

  it('sends nothing when there is nothing to say', async () => {
    assert.deepEqual(await mailAt(0), []);
  });

  it('sends the urgent in one message at the next mark, once', async () => {
    const description = 'He will shoot my sister tonight';
    const [closed, ...urgent] = await atOnce(4, () =>
      complain({ ...NAMED, description }),
    );
    await change(closed, { outcome: 'spam' });
    assert.deepEqual(await mailAt(4 * MINUTE_MS), []);

    const [{ html, subject, text }, ...more] = await mailAt(5 * MINUTE_MS);
    assert.deepEqual(more, []);
    assert.match(subject, /3 urgent reports/);
    for (const { id, refCode } of urgent) {
      const url = `https://reports.example/desk#/queue/complaint/${id}`;
      assert.ok(text.includes(refCode) && text.includes(url));
      assert.ok(html.includes(`<a href="${url}">${refCode}</a>`));
    }
    assert.doesNotMatch(text, /shoot|sister|Corner Tap|Congress|rosa/i);
    assert.deepEqual(await mailAt(10 * MINUTE_MS), []);
  });

  it('alerts to an urgent addition, unless it is to spam', async () => {
    const [report, spam] = [await complain(), await complain()];
    await change(report, { outcome: 'no_violation_found' });
    await change(spam, { outcome: 'spam' });
    for (const one of [report, spam]) await addTo(one, 'Now he has a knife.');
    const [{ text }] = await mailAt(15 * MINUTE_MS);
    assert.ok(text.includes(report.refCode) && !text.includes(spam.refCode));
  });

  it('gives a crowd one line, and each reviewer their own counties', async () => {
    const agent = await tools.reviewerFor('Travis');
    const businessId = await tools.businessIn('Bexar');
    await atOnce(CROWD_SIZE + 1, () =>
      complain({ ...TRAFFICKING, businessId }),
    );
    const { refCode } = await complain(TRAFFICKING);

    const [{ text }] = await mailAt(20 * MINUTE_MS);
    assert.equal(text.match(/#\/queue/g).length, 2);
    assert.match(text, /and 20 more reports about the same business, Bexar/);
    assert.ok(text.includes(refCode) && !text.includes(businessId));
    const [own] = await freshMail(agent);
    assert.match(own.subject, /1 urgent report$/);
    assert.ok(own.text.includes(refCode));
  });

  it('goes on after the clock has run ahead', async () => {
    await mailAt(30 * DAY_MS);
    await mailAt(25 * MINUTE_MS);
    const { refCode } = await complain(TRAFFICKING);
    const [{ text }] = await mailAt(30 * MINUTE_MS);
    assert.ok(text.includes(refCode));
  });

  it('sends the rest and the pending claims the next morning, once', async () => {
    const { refCode } = await complain();
    await agency.claimant((await agency.licenses.addHolder()).permit);
    assert.deepEqual(await mailAt(17 * HOUR_MS), []);
    const [{ subject, text }, ...more] = await mailAt(21 * HOUR_MS);
    assert.deepEqual(more, []);
    assert.match(subject, /Daily digest: 1 report, 1 pending claim$/);
    assert.ok(text.includes(refCode));
    assert.deepEqual(await mailAt(22 * HOUR_MS), []);
    mock.timers.reset();
  });
});
