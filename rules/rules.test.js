import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkBreachReport } from './breachReports.js';
import { checkComplaint } from './complaints.js';
import { tidyText } from './fields.js';
import { reporterNow } from './incidents.js';
import { permitKey } from './permitNumbers.js';
import {
  DAY_MS,
  formatMoment,
  MINUTE_MS,
  texasDay,
  zoneOfCounty,
} from './time.js';

const SEEDED = { numRuns: 300, seed: 11 };
const NOW = Date.parse('2027-01-06T12:00:00Z');
const at = (offsetMs) => new Date(NOW + offsetMs).toISOString();
const incident = { description: 'x'.repeat(20), occurredAt: at(0) };
const complaint = { ...incident, businessId: 'b1', category: 'fight' };
const breach = {
  ...incident,
  injuries: false,
  locationOnPremises: 'Bar',
  permitNumber: '1',
  personsInvolved: 0,
  policeCalled: false,
};

const wrongIn = (check, valid) => (changes) =>
  Object.keys(check({ ...valid, ...changes }, NOW).fields ?? {});
const wrongInComplaint = wrongIn(checkComplaint, complaint);
const wrongInBreach = wrongIn(checkBreachReport, breach);

test('a description counts characters after trimming', () => {
  for (const description of [
    '😟'.repeat(20),
    '😟'.repeat(2000),
    ` ${'x'.repeat(2000)}\n`,
  ]) {
    assert.deepEqual(wrongInComplaint({ description }), []);
  }
  for (const description of [
    '😟'.repeat(19),
    `   ${'x'.repeat(19)} `,
    'x'.repeat(2001),
  ]) {
    assert.deepEqual(wrongInComplaint({ description }), ['description']);
  }
});

test('the time runs from 365 days ago to five minutes ahead, and needs an offset', () => {
  for (const occurredAt of [
    at(-365 * DAY_MS),
    at(5 * MINUTE_MS),
    '2027-01-05T21:30:00-06:00',
  ]) {
    assert.deepEqual(wrongInComplaint({ occurredAt }), []);
  }
  for (const occurredAt of [
    at(-365 * DAY_MS - 1),
    at(5 * MINUTE_MS + 1),
    '2027-01-05T21:30:00',
    '2026-02-30T00:00:00Z',
  ]) {
    assert.deepEqual(wrongInComplaint({ occurredAt }), ['occurredAt']);
  }
});

test('the phone’s clock counts only within a day of the server’s', () => {
  assert.equal(reporterNow(at(DAY_MS), NOW), NOW + DAY_MS);
  assert.equal(reporterNow(at(DAY_MS + 1), NOW), NOW);
  assert.equal(reporterNow(undefined, NOW), NOW);
});

test('what the app accepts, the server accepts unchanged from a multipart body', () => {
  const typed = fc.string({
    minLength: 15,
    unit: fc.oneof(
      fc.constantFrom('\n', '\r', ' ', '\0', '\ud83d'),
      fc.string({ maxLength: 2, unit: 'binary' }),
    ),
  });
  fc.assert(
    fc.property(typed, (description) => {
      const { value } = checkComplaint({ ...complaint, description }, NOW);
      fc.pre(value !== undefined);
      const received = Buffer.from(
        value.description.replaceAll('\n', '\r\n'),
      ).toString();
      assert.equal(tidyText(received), value.description);
    }),
    SEEDED,
  );
});

test('unless anonymous is clearly off, no reporter field survives', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(undefined, '', true, 'true', 'TRUE', '1'),
      fc.string(),
      (anonymous, text) => {
        const reporter = {
          reporterEmail: text,
          reporterName: text,
          reporterPhone: text,
        };
        const { value } = checkComplaint(
          { ...complaint, ...reporter, anonymous, userId: text },
          NOW,
        );
        assert.deepEqual(value, { ...complaint, anonymous: true });
      },
    ),
    SEEDED,
  );
});

test('a phone number is taken as people type it', () => {
  const named = { anonymous: false, reporterName: 'Rosa' };
  for (const reporterPhone of [
    '(512) 555-0142',
    '+1 512.555.0142',
    '5125550142 ext. 7',
  ]) {
    assert.deepEqual(wrongInComplaint({ ...named, reporterPhone }), []);
  }
  assert.deepEqual(wrongInComplaint({ ...named, reporterPhone: '555-0142' }), [
    'reporterPhone',
  ]);
});

test('a breach report needs 0 to 99 persons, and a case number if police came', () => {
  assert.deepEqual(wrongInBreach({ personsInvolved: ' 99 ' }), []);
  for (const personsInvolved of [-1, 100, 1.5, '', 'two']) {
    assert.deepEqual(wrongInBreach({ personsInvolved }), ['personsInvolved']);
  }
  assert.deepEqual(wrongInBreach({ policeCalled: true, policeCaseNo: ' ' }), [
    'policeCaseNo',
  ]);
});

test('every spelling of a permit number has one key', () => {
  assert.deepEqual(
    ['mb 0078209', 'MB-78209', ' MB78209 '].map(permitKey),
    Array(3).fill('MB78209'),
  );
  assert.deepEqual(
    ['100000351.0', '100 000 351'].map(permitKey),
    Array(2).fill('100000351'),
  );
});

test('times name their zone, also in the hour that happens twice', () => {
  const austin = zoneOfCounty('Travis');
  assert.equal(
    formatMoment('2026-11-01T06:30:00Z', austin),
    'Nov 1, 2026, 1:30 AM CDT',
  );
  assert.equal(
    formatMoment('2026-11-01T07:30:00Z', austin),
    'Nov 1, 2026, 1:30 AM CST',
  );
  assert.equal(
    formatMoment(NOW, zoneOfCounty('El Paso')),
    'Jan 6, 2027, 5:00 AM MST',
  );
  assert.equal(texasDay(Date.parse('2027-01-06T05:59:59Z')), '2027-01-05');
});
