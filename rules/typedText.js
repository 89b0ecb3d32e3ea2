// The one cleaning of whatever a person types or pastes.

// A word processor's soft break is U+000B, and multipart bodies send "\r\n".
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const CONTROL = /[\p{Cc}\p{Cs}]/gu;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

// Right after an emoji or a Persian letter, these shape what is seen.
const SHAPED_OR_INVISIBLE =
  /([^\0-\x7f\s\p{Default_Ignorable_Code_Point}]\uFE0F?[\u200C\u200D]?)|\p{Default_Ignorable_Code_Point}/gu;

const APOSTROPHE = /[\u2018\u2019\u02BC\u00B4\u2032`]/g;
const DASH = /[\u2010-\u2015\u2212]/g;

/** Counts what a person would: an emoji is one character, not two. */
export const countCharacters = (text) => Array.from(text).length;

/** Prose, with its line breaks and nothing that cannot be seen. */
export function tidyText(text) {
  // Most text is plain ASCII, and every search passes through here.
  if (/^[ -~]*$/.test(text)) return text.trim();
  return text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL, (char) => ('\n\t'.includes(char) ? char : ''))
    .replace(SHAPED_OR_INVISIBLE, '$1')
    .normalize('NFC')
    .trim();
}

export const tidyLine = (text) => tidyText(text).replace(/\s+/g, ' ');

/** A code, number or address, without the typography that keyboards add. */
export const tidyCode = (text) =>
  tidyLine(text)
    .replace(INVISIBLE, '')
    .replace(APOSTROPHE, "'")
    .normalize('NFKC')
    .replace(DASH, '-');

// As maps end an address, in English and in Spanish.
const COUNTRY =
  /[,\s]+(?:u\.? ?s\.? ?a?|united states(?: of america)?|estados unidos(?: de am[eé]rica)?|ee\.?\s?uu|e\.?u\.?a)[,.\s]*$/i;

export const withoutCountry = (address) => address.replace(COUNTRY, '');
