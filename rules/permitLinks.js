import * as z from 'zod';
import { isBlank, line, optional, typedCode } from './fields.js';
import { permitNumber } from './permitNumbers.js';
import { validate } from './validate.js';

export const LINK_ROLES = ['holder', 'employee'];
export const LINK_STATES = ['pending', 'linked', 'revoked'];
export const LETTER_CODE_DAYS = 30;

const NO_AUTH_CODE = 'Enter the 6-character code from the permit holder.';

export const displayName = line('Enter your name.', 100);

export const permitLinkSchema = z.object({
  permitNumber,
  role: z.enum(LINK_ROLES, 'Choose permit holder or employee.'),
  authCode: optional(typedCode(/^.{1,40}$/, NO_AUTH_CODE)),
  displayName: optional(displayName),
});

export const letterCodeSchema = z.object({
  permitNumber,
  code: typedCode(/^.{1,40}$/, 'Enter the code from the letter.'),
});

/** Returns `{ value }` or `{ fields }`. */
export const checkPermitLink = (input, schema = permitLinkSchema) =>
  validate(
    schema,
    input,
    input.role === 'employee' && isBlank(input.authCode)
      ? { authCode: NO_AUTH_CODE }
      : {},
  );
