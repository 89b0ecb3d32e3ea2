/** The words of a text, without case, accents, apostrophes or punctuation. */
export const plainWords = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'‘’`ʼ]/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]{1,60}/gu) ?? [];

const ENDING = /(?<=[a-z]{3})(ings?|ed|ers?|es|s|e)\b/g;
const DOUBLED_LAST = /([a-z])\1\b/g;

/** Each word once, without its ending: "stabs", "stabbed" and "stab" are one. */
export function stemsOf(text) {
  const stems = plainWords(text)
    .join(' ')
    .replace(ENDING, '')
    .replace(DOUBLED_LAST, '$1');
  return [...new Set(stems.split(' '))];
}
