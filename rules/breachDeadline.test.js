import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { breachDeadline } from './breachDeadline.js';

const [CENTRAL, MOUNTAIN] = ['America/Chicago', 'America/Denver'];

const dueAt = (occurredAt, serious, timeZone) =>
  Date.parse(breachDeadline({ occurredAt, serious, timeZone }, 0).dueAt);

test('is 24 hours, or the end of the fifth day at the premises', () => {
  for (const [occurredAt, serious, zone, due] of [
    ['2027-01-04T02:10:00-06:00', true, CENTRAL, '2027-01-05T02:10:00-06:00'],
    ['2027-03-13T22:00:00-06:00', true, CENTRAL, '2027-03-14T23:00:00-05:00'],
    ['2027-01-04T00:30:00-06:00', false, CENTRAL, '2027-01-09T23:59:59-06:00'],
    ['2027-01-04T00:30:00-06:00', false, MOUNTAIN, '2027-01-08T23:59:59-07:00'],
    ['2027-03-09T23:30:00-06:00', false, CENTRAL, '2027-03-14T23:59:59-05:00'],
    ['2026-10-27T00:30:00-05:00', false, CENTRAL, '2026-11-01T23:59:59-06:00'],
  ]) {
    assert.equal(dueAt(occurredAt, serious, zone), Date.parse(due), occurredAt);
  }
});

test('is the last second of the fifth date after, on any day of any year', () => {
  const moments = fc.integer({ max: 2_500_000_000, min: 1_700_000_000 });
  fc.assert(
    fc.property(moments, fc.constantFrom(CENTRAL, MOUNTAIN), (s, timeZone) => {
      const local = (ms) => new Date(ms).toLocaleString('sv', { timeZone });
      const fifth = new Date(local(s * 1000).slice(0, 10));
      fifth.setUTCDate(fifth.getUTCDate() + 5);
      assert.equal(
        local(dueAt(new Date(s * 1000).toISOString(), false, timeZone)),
        `${fifth.toISOString().slice(0, 10)} 23:59:59`,
      );
    }),
    { seed: 1 },
  );
});

test('has passed only after its moment, and is not claimed for an unknown kind', () => {
  const report = { occurredAt: '2027-01-04T08:00:00Z', timeZone: CENTRAL };
  const due = Date.parse('2027-01-05T08:00:00Z');
  const lateAt = (now) =>
    breachDeadline({ ...report, serious: true }, now).late;
  assert.deepEqual([lateAt(due), lateAt(due + 1)], [false, true]);
  assert.deepEqual(breachDeadline(report, due), { dueAt: null, late: null });
});
