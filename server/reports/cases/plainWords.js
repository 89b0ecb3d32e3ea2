/** The words of a text, without case, accents, apostrophes or punctuation. */
export const plainWords = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'‘’`ʼ]/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]{1,60}/gu) ?? [];
