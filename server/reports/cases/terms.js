import { stem } from 'porter2';
import { plainText } from '../../directory/search/text/plainText.js';
import { spellingsOf } from '../../directory/search/text/spellings.js';
import { plainWords } from './plainWords.js';

// What the word index holds of a text, and what a search asks of it. A change to
// `termsOf`, or to the stemmer, needs every report indexed again.
//
// People join and part words as they like: H-E-B and HEB, KXT-4821 and KXT4821,
// (512) 555-0142 and 5125550142. So a word is cut into pieces at punctuation and
// between its letters and its number, and each run of its pieces is a term.

const MAX_PIECES = 5;

const IGNORED = /[\p{M}\p{Cf}'‘’`´ʼ]/gu;
// These scripts put no spaces between words, so each character counts as one.
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/gu;
const SPACE_IN_NUMBER = /(?<=\d)[ ().-]+(?=\d)/g;
const PIECE = /[\p{L}\d]+/gu;
const LETTERS_AND_NUMBER = /^(\p{L}+)(\d+)$|^(\d+)(\p{L}+)$/u;

const halvesOf = (piece) =>
  LETTERS_AND_NUMBER.exec(piece)?.slice(1).filter(Boolean) ?? piece;

/** Each word of a text, as its pieces. */
const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .replace(IGNORED, '')
    .replace(UNSPACED, ' $& ')
    .replace(SPACE_IN_NUMBER, '-')
    .split(/\s+/)
    .map((word) => word.match(PIECE)?.flatMap(halvesOf) ?? []);

/** `{ start, end, text }` for each run of neighboring pieces. */
function runsOf(pieces) {
  const runs = [];
  for (let start = 0; start < pieces.length; start += 1) {
    const last = Math.min(pieces.length, start + MAX_PIECES);
    for (let end = start + 1; end <= last; end += 1) {
      runs.push({ end, start, text: pieces.slice(start, end).join('') });
    }
  }
  return runs;
}

const spelled = (text) => plainText(text).replaceAll(' ', '');

/** The stems to index a text by, each once. */
export function termsOf(text) {
  const runs = new Set(
    wordsOf(text).flatMap((pieces) => runsOf(pieces).map((run) => run.text)),
  );
  return [...new Set([...runs].map((run) => stem(spelled(run))))];
}

/** For each piece of a search, the runs that hold it. A report must have one of each. */
export const choicesOf = (search) =>
  wordsOf(search).flatMap((pieces) => {
    const runs = runsOf(pieces);
    return pieces.map((_, place) =>
      runs
        .filter(({ end, start }) => start <= place && place < end)
        .map(({ text }) => text),
    );
  });

/** The stems that a run of a search may be indexed by. */
export const stemsOf = (run) => spellingsOf(spelled(run)).map(stem);

/** How release 0.2.0 indexed it, which holds until that report is encrypted. */
export const formerStemOf = (run) =>
  plainWords(run)[0]
    .replace(/(?<=[a-z]{3})(ings?|ed|ers?|es|s|e)$/, '')
    .replace(/([a-z])\1$/, '$1');
