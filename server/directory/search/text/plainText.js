const APOSTROPHES = /['`´‘’‛ʻʼ′]/g;
const NOT_ASCII = /[^ -~]/;
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  œ: 'oe',
};

// An ordinal, a number, or letters. Bytes over 127 are letters of other scripts.
const WORD = /\d+(?:st|nd|rd|th)(?![a-z])|\d+|[a-z\x80-\xff]+|&/g;

const FILLERS = /(?:^the|(?<=^| )and)(?: |$)/g;
const ALREADY_PLAIN = /^(?:[a-z]+|[1-9]\d*)(?: (?:[a-z]+|[1-9]\d*))*$/;

function tidyWord(word) {
  if (word === '&') return 'and';
  return word[0] === '0' ? word.replace(/^0+(?=\d)/, '') : word;
}

const withoutAccents = (text) =>
  Buffer.from(
    text
      .replace(/[™®©℠]/g, ' ')
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[ßæðøđłœ]/g, (letter) => PLAIN_LETTERS[letter])
      .replace(/\p{M}/gu, '')
      .replace(/[^\p{L}\d&]/gu, ' '),
  ).toString('latin1');

/**
 * The words of a text with single spaces between, and no case, accents,
 * punctuation or leading zeros. Each character is one UTF-8 byte, for the trie.
 */
export function plainText(text) {
  const lower = text.toLowerCase();
  if (ALREADY_PLAIN.test(lower)) return lower;
  const bare = lower.replace(APOSTROPHES, '');
  const folded = NOT_ASCII.test(bare) ? withoutAccents(bare) : bare;
  return folded.match(WORD)?.map(tidyWord).join(' ') ?? '';
}

/** Leaves "and" and a leading "the" out of plain text, unless they are all there is. */
export const withoutFillers = (text) =>
  text.replace(FILLERS, '').trimEnd() || text;
