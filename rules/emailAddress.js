import punycode from 'punycode.js';
import * as z from 'zod';
import { tidyCode } from './typedText.js';

const MAX_LENGTH = 254;

// No character that could add a recipient, a route or a header.
const ADDRESS =
  /^[\w#$&'*+/=^~-]+(\.[\w#$&'*+/=^~-]+)*@([\p{L}\d][\p{L}\p{M}\d-]*\.)+(\p{L}[\p{L}\p{M}]+|xn--[a-z\d-]+)$/u;

// Few mail servers can deliver to such a mailbox.
const ACCENT_BEFORE_AT = /^[^@]*[^\0-\x7f][^@]*@/;

const wrong = { abort: true, error: 'fields.email' };

/** Gives one spelling for each mailbox: in lower case, with its domain in ASCII. */
export const email = z
  .string('fields.email')
  .overwrite((text) => tidyCode(text).toLowerCase())
  .refine((text) => text.length <= MAX_LENGTH, wrong)
  .refine((text) => !ACCENT_BEFORE_AT.test(text), {
    abort: true,
    error: 'fields.emailAccents',
  })
  .refine((text) => ADDRESS.test(text), wrong)
  .overwrite(punycode.toASCII)
  .max(MAX_LENGTH, wrong)
  .meta({ format: 'email' });

/** For showing people their own address. In another's, one letter could pose as another. */
export const emailAsTyped = punycode.toUnicode;
