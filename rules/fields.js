import * as z from 'zod';

/** Counts what a person would: an emoji is one character, not two. */
export const countCharacters = (text) => Array.from(text).length;

/**
 * The one spelling of typed text. Multipart bodies turn "\n" into "\r\n" on the
 * way, and PostgreSQL can store neither NUL nor half of a surrogate pair.
 */
export const tidyText = (text) =>
  text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\p{Cc}\p{Cs}]/gu, (char) => ('\n\t'.includes(char) ? char : ''))
    .trim();

const tidyLine = (text) => tidyText(text).replace(/\s+/g, ' ');

const boundedText = (tidy, missing, max) =>
  z
    .string(missing)
    .overwrite(tidy)
    .min(1, { abort: true, error: missing })
    .refine(
      (text) => countCharacters(text) <= max,
      `Use at most ${max.toLocaleString('en-US')} characters.`,
    )
    .meta({ maxLength: max });

export const line = (missing, max = 200) => boundedText(tidyLine, missing, max);

export const paragraphs = (missing, max) => boundedText(tidyText, missing, max);

export const isBlank = (value) =>
  value == null || (typeof value === 'string' && tidyText(value) === '');

/** An empty field is an absent one. */
export const optional = (schema) =>
  z
    .preprocess(
      (value) => (isBlank(value) ? undefined : value),
      schema.optional(),
    )
    .optional();

/** Takes a number, or one as a form or a query string spells it. */
export const numeric = (schema) =>
  z.preprocess(
    (value) =>
      typeof value === 'string' &&
      /^\s*[-+]?\d*\.?\d+(e-?\d+)?\s*$/i.test(value)
        ? Number(value)
        : value,
    schema,
  );

export const numberBetween = (min, max) => {
  const message = `Enter a number from ${min} to ${max}.`;
  return numeric(z.number(message).min(min, message).max(max, message));
};

export const wholeNumberBetween = (min, max) => {
  const message = `Enter a whole number from ${min} to ${max.toLocaleString('en-US')}.`;
  return numeric(z.int(message).min(min, message).max(max, message));
};

export const latitude = numberBetween(-90, 90);
export const longitude = numberBetween(-180, 180);

/** A position needs both halves. Returns the messages by field. */
export const positionErrors = ({ lat, lon }) =>
  isBlank(lat) === isBlank(lon)
    ? {}
    : { [isBlank(lat) ? 'lat' : 'lon']: 'Give both lat and lon, or neither.' };

export const pageNumber = wholeNumberBetween(1, 1_000_000);

export const yesOrNo = (message) =>
  z.union([z.boolean(), z.stringbool()], message);

const BAD_EMAIL = 'Enter an e-mail address, like name@example.com.';

export const email = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .check(z.email(BAD_EMAIL));

export const phone = line('Enter a phone number.', 40).refine(
  (text) => /^\d{10,20}$/.test(text.replace(/\D/g, '')),
  'Enter a phone number with its area code.',
);

/** A code as people type or paste it: any case, with spaces or dashes. */
export const typedCode = (pattern, message) =>
  z
    .string(message)
    .overwrite((text) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
    .regex(pattern, message);
