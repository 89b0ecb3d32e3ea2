import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS } from '../../../rules/time.js';
import { firstKeyAt, newKey } from '../../reports/cases/keys.js';
import { reporterTime } from '../../reports/cases/openCase.js';

const START = Date.parse('2099-01-01');

const aCase = fc
  .record({ anonymous: fc.boolean(), offset: fc.nat(3 * HOUR_MS) })
  .map(({ anonymous, offset }) => {
    const receivedAt = reporterTime({ anonymous }, START + offset);
    return { key: newKey({ anonymous, receivedAt }), receivedAt };
  });

it('orders cases by key as their stated times do, each within its hour', () => {
  const holds = (cases) => {
    cases.sort((one, other) => one.key - other.key);
    const times = cases.map(({ receivedAt }) => receivedAt);
    assert.deepEqual(times, times.toSorted());
    for (const { key, receivedAt } of cases) {
      const nextHour = new Date(Date.parse(receivedAt) + HOUR_MS).toISOString();
      assert.ok(Number.isSafeInteger(key));
      assert.ok(key >= firstKeyAt(receivedAt) && key < firstKeyAt(nextHour));
    }
  };
  fc.assert(fc.property(fc.array(aCase), holds), { seed: 15 });
});
