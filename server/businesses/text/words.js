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

function tidyWord(word) {
  if (word === '&') return 'and';
  return word[0] === '0' ? word.replace(/^0+(?=\d)/, '') : word;
}

/**
 * The words of a text, without case, accents, punctuation or leading zeros.
 * Each character of a word is one UTF-8 byte, which is what the trie reads.
 */
export function wordsOf(text) {
  const bare = (text ?? '').replace(APOSTROPHES, '');
  const plain = NOT_ASCII.test(bare)
    ? withoutAccents(bare)
    : bare.toLowerCase();
  return plain.match(WORD)?.map(tidyWord) ?? [];
}

/** Leaves out "and" and a leading "the", unless they are all there is. */
export function withoutFillers(words) {
  const kept = words.filter(
    (word, place) => word !== 'and' && (place > 0 || word !== 'the'),
  );
  return kept.length > 0 ? kept : words;
}
