import * as z from 'zod';
import { optional, paragraphs } from './fields.js';
import { DESCRIPTION_LENGTH, reportId } from './incidents.js';
import { OUTCOMES } from './review.js';
import { tidyCode } from './typedText.js';
import { validate } from './validate.js';

// How a reporter comes back to a violation report: its reference code gives
// the status, and the code with the follow-up key gives the rest.

const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const REF_CODE_LENGTH = 8;
export const FOLLOW_UP_KEY_LENGTH = 16;
const MAX_ADDITION_LENGTH = DESCRIPTION_LENGTH.max;
export const ADDITIONS_PER_REPORT_PER_DAY = 10;
export const MAX_ADDITIONS_PER_REPORT = 50;

/** A report that was closed as spam shows only as closed. */
export const REPORTER_OUTCOMES = OUTCOMES.filter((one) => one !== 'spam');

const randomCode = (length) =>
  Array.from(
    globalThis.crypto.getRandomValues(new Uint8Array(length)),
    (byte) => CROCKFORD[byte % CROCKFORD.length],
  ).join('');

export const newRefCode = () => randomCode(REF_CODE_LENGTH);
export const newFollowUpKey = () => randomCode(FOLLOW_UP_KEY_LENGTH);

/** In groups of four, to be written down. */
export const formatFollowUpKey = (key) => key.match(/.{1,4}/g).join('-');

/** Reads a code in either case, with the letters that look like 0, 1 and V. */
export const readCode = (typed) =>
  typed
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');

const codeOf = (length, wrong) =>
  z
    .string(wrong)
    .overwrite((typed) => readCode(tidyCode(typed)))
    .length(length, wrong);

const refCode = codeOf(REF_CODE_LENGTH, 'requests.refCode');
export const followUpKey = codeOf(FOLLOW_UP_KEY_LENGTH, 'requests.followUpKey');

export const threadRequest = z.object({ refCode, followUpKey });

/** What "Add a report by its code" asks for. */
export const reportByCode = z.object({
  refCode,
  followUpKey: optional(followUpKey),
});

const additionText = optional(
  paragraphs('requests.emptyAddition', MAX_ADDITION_LENGTH),
);

export const additionSchema = threadRequest.extend({
  id: optional(reportId),
  text: additionText,
});

/** An addition has words, photos or both. Returns `{ value }` or `{ fields }`. */
export function checkAddition(input, photoCount) {
  const checked = validate(additionSchema, input);
  return checked.value && !checked.value.text && photoCount === 0
    ? { fields: { text: 'requests.emptyAddition' } }
    : checked;
}
