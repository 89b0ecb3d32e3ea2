import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, texasDay } from '../../../rules/time.js';
import {
  lasting,
  refund,
  spend,
  untilTexasMidnight,
} from '../../platform/limits/counters.js';
import { sweepCounters } from '../../platform/limits/queries.js';
import { onEachDatabase } from '../support/databases.js';

const LIMIT = {
  max: 3,
  name: 'tries',
  problem: 'too_many_tries',
  window: lasting(60_000),
};

onEachDatabase('a counter', ({ newDatabase }) => {
  it('is exact under concurrent transactions, for each subject', async () => {
    const { db } = await newDatabase();
    const subjects = Array.from({ length: 40 }, (_, index) => index % 2);
    const results = await Promise.allSettled(
      subjects.map((subject) =>
        db.transaction().execute((trx) => spend(trx, LIMIT, subject)),
      ),
    );
    const refused = results.filter(({ reason }) => reason?.statusCode === 429);
    assert.equal(refused.length, 40 - 2 * LIMIT.max);
  });

  it('says how long to wait, and starts again after that', async () => {
    const { db } = await newDatabase();
    for (const now of [0, 1000, 2000]) await spend(db, LIMIT, 'a', now);
    await assert.rejects(spend(db, LIMIT, 'a', 15_000), { retryAfter: 45 });
    for (const now of [60_000, 61_000, 62_000])
      await spend(db, LIMIT, 'a', now);
    await assert.rejects(spend(db, LIMIT, 'a', 63_000), { retryAfter: 57 });
  });

  for (const limit of [LIMIT, { ...LIMIT, plain: true }]) {
    const table = limit.plain ? 'plainCounters' : 'counters';
    it(`in ${table} ends, and is swept, if a clock that ran ahead began it`, async () => {
      const { db } = await newDatabase();
      for (const subject of 'aaab')
        await spend(db, limit, subject, 30 * DAY_MS);
      for (const now of [0, 1000, 2000]) await spend(db, limit, 'a', now);
      await assert.rejects(spend(db, limit, 'a', 15_000), { retryAfter: 45 });
      const counts = () => db.selectFrom(table).select('count').execute();
      await sweepCounters(db, 15_000);
      assert.deepEqual(await counts(), [{ count: 3 }]);
      await sweepCounters(db, 60_000);
      assert.deepEqual(await counts(), []);
    });
  }

  it('keeps no time of a use, and nothing of one that was refunded', async () => {
    const { db } = await newDatabase();
    const hourly = { ...LIMIT, window: lasting(HOUR_MS) };
    for (const now of [14, 1_234_567]) await spend(db, hourly, now, now);
    await spend(db, hourly, 'right guess');
    await refund(db, hourly, 'right guess');
    assert.deepEqual(
      await db.selectFrom('counters').select('expiresAt').execute(),
      Array(2).fill({ expiresAt: '1970-01-01T01:00:00.000Z' }),
    );
  });

  it('does not count what was refunded or rolled back', async () => {
    const { db } = await newDatabase();
    const once = { ...LIMIT, max: 1 };
    await spend(db, once, 'a');
    await refund(db, once, 'a');
    const failing = db.transaction().execute(async (trx) => {
      await spend(trx, once, 'a');
      throw new Error('undone');
    });
    await assert.rejects(failing, /undone/);
    await spend(db, once, 'a');
    await assert.rejects(spend(db, once, 'a'), { statusCode: 429 });
  });
});

it('a daily window ends at midnight in Texas, whatever the clocks do', () => {
  const moment = fc.integer({ max: Date.UTC(2029, 0), min: Date.UTC(2027, 0) });
  const endsTheDay = (now) => {
    const end = untilTexasMidnight(now);
    assert.equal(texasDay(end - 1), texasDay(now));
    assert.notEqual(texasDay(end), texasDay(now));
  };
  fc.assert(fc.property(moment, endsTheDay), { seed: 1 });
  const longestDay = Date.parse('2027-11-07T00:00:00-05:00');
  assert.equal(untilTexasMidnight(longestDay) - longestDay, 25 * HOUR_MS);
});
