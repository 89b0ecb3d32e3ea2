import * as z from 'zod';
import { email, typedCode } from './fields.js';

export const SIGN_IN_CODE_MINUTES = 10;

export const codeRequestSchema = z.object({ email });

export const signInSchema = z.object({
  email,
  code: typedCode(/^\d{6}$/, 'Enter the 6-digit code from the e-mail.'),
});
