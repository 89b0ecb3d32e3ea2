import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS } from '../../../rules/time.js';
import { untilTexasMidnight } from '../../platform/limits/counters.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, tally } from '../support/people.js';

onEachDatabase('limits on breach of peace reports', ({ newApp }) => {
  const agency = useAgency(newApp);

  it('takes exactly 20 a day for a permit, and lets no stranger use any', async (t) => {
    const holder = await agency.linkedHolder({ legacy_clp: 'MB777' }, {});
    const { owner, permit, permits } = holder;
    const [employee, stranger] = [
      await agency.hire(holder),
      await agency.claimant(permit),
    ];
    const midnight = untilTexasMidnight(Date.now() + DAY_MS);
    t.mock.timers.enable({ apis: ['Date'], now: midnight - 1000 });
    assert.deepEqual(tally(await atOnce(21, () => stranger.file(permit))), {
      403: 21,
    });

    const replies = await atOnce(26, (index) =>
      index % 2 ? owner.file(permit) : employee.file('MB777'),
    );
    assert.deepEqual(tally(replies), { 201: 20, 429: 6 });
    const problem = answered(await owner.file(permit), 429, 'daily_limit');
    assert.match(problem.title, /not filed.*breachofpeace@/);
    assert.equal((await owner.reports()).length, 20);
    await owner.claim(permits[1]);
    answered(await owner.file(permits[1]), 201);
    t.mock.timers.setTime(midnight);
    answered(await owner.file(permit), 201);
  });

  describe('from a network address that is over its limit', () => {
    const crowded = useAgency(newApp, { env: { RATE_LIMIT_PER_MINUTE: '5' } });

    it('gets to the form and through it', async () => {
      const { owner, permit } = await crowded.linkedHolder();
      for (const path of ['/businesses?q=heron', '/account', '/permit-links']) {
        await atOnce(8, () => crowded.nobody.get(path));
      }
      await atOnce(8, () => crowded.nobody.file(permit));
      answered(await owner.get('/businesses?q=heron'), 429);
      answered(await owner.get('/account'), 200);
      assert.equal((await owner.links()).length, 1);
      answered(await owner.file(permit), 201);
    });
  });
});
