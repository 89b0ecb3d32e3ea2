const PLAIN_WORDS = /^[a-z\d]+(?: [a-z\d]+)*$/i;

/** Capital words without accents or punctuation: "O'Peña-Ray" -> OPENA, RAY. */
export const wordsOf = (text) =>
  PLAIN_WORDS.test(text)
    ? text.toUpperCase().split(' ')
    : (text
        .normalize('NFKD')
        .toUpperCase()
        .replace(/[\u0300-\u036f'’‘`]/g, '')
        .replaceAll('&', ' AND ')
        .match(/[\p{L}\d]+/gu) ?? []);

/** From "ST STREET STR, AVE AVENUE": each spelling -> the first of its group. */
export const spellings = (groups) =>
  new Map(
    groups.split(',').flatMap((group) => {
      const words = group.trim().split(/\s+/);
      return words.map((word) => [word, words[0]]);
    }),
  );
