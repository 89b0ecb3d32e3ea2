import * as z from 'zod';
import { isBlank, line, optional, typedCode } from './fields.js';
import { permitNumber } from './permitNumbers.js';
import { validate } from './validate.js';

export const LINK_ROLES = ['holder', 'employee'];
export const LINK_STATES = ['pending', 'linked', 'revoked'];
/** A letter is `due` until a reviewer issues it, and again when a new one is asked for. */
export const LETTER_STATES = ['due', 'issued', 'expired', 'no_address'];
export const LETTER_CODE_DAYS = 30;

const NO_AUTH_CODE = 'links.noAuthCode';

export const displayName = line('fields.name', 100);

export const permitLinkSchema = z.object({
  permitNumber,
  role: z.enum(LINK_ROLES, 'links.noRole'),
  authCode: optional(typedCode(/^.{1,40}$/, NO_AUTH_CODE)),
  displayName: optional(displayName),
});

export const letterCodeSchema = z.object({
  permitNumber,
  code: typedCode(/^.{1,40}$/, 'links.noLetterCode'),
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
