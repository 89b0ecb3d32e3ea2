import * as z from 'zod';
import { email, typedCode } from './fields.js';

export const SIGN_IN_CODE_MINUTES = 10;

export const codeRequestSchema = z.object({ email });

export const signInSchema = z.object({
  email,
  // The long code in the same e-mail works when the short one's tries are used up.
  code: typedCode(
    /^(\d{6}|\d{15})$/,
    'Enter the 6-digit code from the e-mail.',
  ),
});
