import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, texasDay } from '../../../rules/time.js';
import { startOf } from '../../review/days.js';
import { tellReviewers } from '../../review/notices/tellReviewers.js';
import { onEachDatabase } from '../support/databases.js';
import { atOnce } from '../support/people.js';
import { NAMED, useReviewing } from '../support/reviewing.js';

onEachDatabase('telling reviewers', ({ newApp }) => {
  const env = { PUBLIC_URL: 'https://reports.example' };
  const { addTo, agency, change, complain } = useReviewing(newApp, { env });
  const today = texasDay(Date.now() + 3 * DAY_MS);
  const noon = Date.parse(startOf(today)) + 12 * HOUR_MS;
  let seen = 0;

  /** What three nodes send between them, so long after that noon. */
  async function mailAt(offset) {
    await atOnce(3, () => tellReviewers(agency.app, noon + offset));
    const fresh = (await agency.inboxOf(agency.reviewer.email)).slice(seen);
    seen += fresh.length;
    return fresh;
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

    const [{ subject, text }, ...more] = await mailAt(5 * MINUTE_MS);
    assert.deepEqual(more, []);
    assert.match(subject, /3 urgent reports/);
    for (const { refCode } of urgent) assert.ok(text.includes(refCode));
    assert.ok(text.includes('https://reports.example/desk'));
    assert.doesNotMatch(text, /shoot|sister|Corner Tap|Congress|rosa/i);
    assert.deepEqual(await mailAt(10 * MINUTE_MS), []);
  });

  it('alerts to an urgent addition', async () => {
    const report = await complain();
    await change(report, { outcome: 'no_violation_found' });
    await addTo(report, 'Now he has a knife.');
    const [{ text }] = await mailAt(15 * MINUTE_MS);
    assert.ok(text.includes(report.refCode));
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
  });
});
