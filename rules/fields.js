import * as z from 'zod';
import { message } from './messages/message.js';
import { countCharacters, tidyCode, tidyLine, tidyText } from './typedText.js';

export { email } from './emailAddress.js';
export { countCharacters, tidyText };

const boundedText = (tidy, missing, max) =>
  z
    .string(missing)
    .overwrite(tidy)
    .min(1, { abort: true, error: missing })
    .refine(
      (text) => countCharacters(text) <= max,
      message('fields.tooLong', { max }),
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
const numeric = (schema) =>
  z.preprocess(
    (value) =>
      typeof value === 'string' &&
      /^[-+]?\d*\.?\d+(e-?\d+)?$/i.test(tidyCode(value))
        ? Number(tidyCode(value))
        : value,
    schema,
  );

export const numberBetween = (min, max) => {
  const wrong = message('fields.numberBetween', { max, min });
  return numeric(z.number(wrong).min(min, wrong).max(max, wrong));
};

export const wholeNumberBetween = (min, max) => {
  const wrong = message('fields.wholeNumberBetween', { max, min });
  return numeric(z.int(wrong).min(min, wrong).max(max, wrong));
};

export const latitude = numberBetween(-90, 90);
export const longitude = numberBetween(-180, 180);

/** A position needs both halves. Returns the messages by field. */
export const positionErrors = ({ lat, lon }) =>
  isBlank(lat) === isBlank(lon)
    ? {}
    : { [isBlank(lat) ? 'lat' : 'lon']: 'fields.halfPosition' };

export const pageNumber = wholeNumberBetween(1, 1_000_000);

export const oneOf = (values) =>
  z.enum(values, message('fields.oneOf', { values: values.join(', ') }));

export const yesOrNo = z.union(
  [z.boolean(), z.stringbool()],
  'fields.trueOrFalse',
);

export const phone = line('fields.phone', 40).refine(
  (text) => /^\d{10,20}$/.test(tidyCode(text).replace(/\D/g, '')),
  'fields.phone',
);

/** A code as people type or paste it: any case, with spaces or dashes. */
export const typedCode = (pattern, wrong) =>
  z
    .string(wrong)
    .overwrite((text) => tidyCode(text).replace(/[ -]/g, '').toUpperCase())
    .regex(pattern, wrong);
