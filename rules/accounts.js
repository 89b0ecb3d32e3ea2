import * as z from 'zod';
import { email, oneOf, typedCode } from './fields.js';
import { LANGUAGES } from './messages/languages.js';
import { displayName } from './permitLinks.js';

export const SIGN_IN_CODE_MINUTES = 10;
/** How long a reviewer's sign-in opens /admin. */
export const REVIEW_HOURS = 12;

export const codeRequestSchema = z.object({ email });

export const signInSchema = z.object({
  email,
  // The long code in the same e-mail works when the short one's tries are used up.
  code: typedCode(/^(\d{6}|\d{15})$/, 'account.noCode'),
});

export const secondFactorSchema = z.object({
  code: typedCode(/^\d{6}$/, 'account.secondFactor.noCode'),
});

export const preferencesSchema = z.object({
  language: oneOf(Object.keys(LANGUAGES)).optional(),
  displayName: displayName.optional(),
});
