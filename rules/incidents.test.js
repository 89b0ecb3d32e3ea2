import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { latestReading } from './incidents.js';
import { sizeWithin } from './photos.js';
import { zoneOfAddress } from './time.js';

process.env.TZ = 'America/Chicago';

test('in the hour that happens twice, the latest reading that is past counts', () => {
  const night = (time) => new Date(`2026-11-01T${time}`);
  for (const [now, chosen, stored] of [
    ['01:45-06:00', '01:40-05:00', '01:40-06:00'],
    ['01:30-06:00', '01:40-05:00', '01:40-05:00'],
    ['01:45-05:00', '01:40-06:00', '01:40-05:00'],
    ['01:30-05:00', '01:40-06:00', '01:40-05:00'],
    ['09:00-06:00', '00:40-05:00', '00:40-05:00'],
    ['09:00-06:00', '10:00-06:00', '10:00-06:00'],
  ]) {
    assert.deepEqual(latestReading(night(chosen), night(now)), night(stored));
  }
});

test('a typed address has the zone of its ZIP code or town, not of its street', () => {
  for (const [zone, ...addresses] of [
    [
      'America/Denver',
      '4000 N Mesa, El Paso',
      'mesa st el paso tx.',
      '1 Main, Ft. Hancock, Texas',
      '4000 N Mesa 79902-1234 ',
    ],
    ['America/Chicago', '1 El Paso St, San Antonio, TX 78207'],
    [undefined, '', '79902 Main St', '1 El Paso St, San Antonio'],
  ]) {
    for (const address of addresses) assert.equal(zoneOfAddress(address), zone);
  }
});

test('a picture is never enlarged, and shrinks to the area allowed', () => {
  const side = fc.integer({ max: 30_000, min: 100 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const size = sizeWithin({ height, width }, 3e6);
      const area = Math.min(3e6, width * height);
      assert.ok(size.width <= width && size.height <= height);
      assert.ok(Math.abs((size.width * size.height) / area - 1) < 0.01);
    }),
    { seed: 19 },
  );
});
