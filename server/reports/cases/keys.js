import { randomInt } from 'node:crypto';
import { HOUR_MS } from '../../../rules/time.js';

// A case's key is also its place in a list by age. Each hour has a range of keys:
// its anonymous reports lie at random in the first half, and its named ones by
// their time in the second.

const HALF = 2 ** 31;
const PER_MILLISECOND = 512;

/** The first key of the hour in which an ISO time lies. */
export const firstKeyAt = (time) =>
  Math.floor(Date.parse(time) / HOUR_MS) * 2 * HALF;

export const newKey = ({ anonymous, receivedAt }) =>
  firstKeyAt(receivedAt) +
  (anonymous
    ? randomInt(HALF)
    : HALF +
      (Date.parse(receivedAt) % HOUR_MS) * PER_MILLISECOND +
      randomInt(PER_MILLISECOND));
