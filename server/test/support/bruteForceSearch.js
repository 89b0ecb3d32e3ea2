// What a search should find, worked out by looking at every business in turn.
import { eachPhrase } from '../../directory/search/text/phrases.js';
import { spellingsOf } from '../../directory/search/text/spellings.js';

export function haversineKm(a, b) {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const h =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * 6371 * Math.asin(Math.sqrt(h));
}

/** Every run of neighboring words in a business, without its spaces. */
function runsOf(business) {
  const runs = [];
  eachPhrase(business, (text, field, insideField) => {
    const words = text.split(' ');
    for (let from = 0; from < (insideField ? words.length : 1); from += 1) {
      if (from > 0 && words[from] === 'and' && words[from + 1]) continue;
      for (let to = from + 1; to <= words.length; to += 1) {
        runs.push(words.slice(from, to).join(''));
      }
    }
  });
  return runs;
}

/** Patterns for a word with one typo, each with the letters that the typo adds. */
function slipsOf(word, from) {
  const slips = [];
  for (let at = from; at <= word.length && /^[a-z]+$/.test(word); at += 1) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    slips.push([`${head}[a-z]${tail}`, 1]);
    if (tail)
      slips.push(
        [head + tail.slice(1), 0],
        [`${head}[a-z]${tail.slice(1)}`, 0],
      );
    if (tail[1]) slips.push([head + tail[1] + tail[0] + tail.slice(2), 0]);
  }
  return slips;
}

const lettersIn = (text) => text.replace(/\d/g, '').length;

/** Every way to read these words as one run. `typos` has those that count in each. */
const readingsOf = (words, typos) =>
  words.reduce(
    (readings, word, place) =>
      readings.flatMap(({ letters, pattern, typo }) => [
        ...spellingsOf(word).map((spelling) => ({
          endsAsTyped: spelling === word,
          letters: letters + lettersIn(spelling),
          pattern: pattern + spelling,
          typo,
        })),
        ...(typo || !typos[place]
          ? []
          : slipsOf(word, place === 0 && !typos[0].inFirstLetter ? 1 : 0)
        ).map(([slip, added]) => ({
          letters: letters + word.length + added,
          pattern: pattern + slip,
          typo: typos[place],
        })),
      ]),
    [{ letters: 0, pattern: '' }],
  );

function patternOf(words, endsQuery, typos) {
  const patterns = readingsOf(words, typos)
    .filter(({ letters, typo }) => !typo || letters >= typo.shortest)
    .map(({ endsAsTyped, letters, pattern, typo }) =>
      endsQuery && (typo ? letters >= typo.shortestPrefix : endsAsTyped)
        ? pattern
        : `${pattern}$`,
    );
  return new RegExp(`^(${patterns.join('|')})`);
}

const RUNS = new WeakMap();

function matching(businesses, { permit, words }, typos) {
  const patterns = words.map((_, from) =>
    words.slice(from).map((_, extra) => {
      const to = from + extra + 1;
      const own = [words, typos].map((list) => list.slice(from, to));
      return [to, patternOf(own[0], to === words.length, own[1])];
    }),
  );
  return businesses.filter((business) => {
    if (!RUNS.has(business)) RUNS.set(business, runsOf(business));
    const runs = RUNS.get(business);
    const matchesFrom = (from) =>
      from === words.length ||
      patterns[from].some(
        ([to, pattern]) =>
          runs.some((run) => pattern.test(run)) && matchesFrom(to),
      );
    return (
      words.length > 0 &&
      (matchesFrom(0) || (permit && runs.some((run) => run.startsWith(permit))))
    );
  });
}

/** The businesses that fully match a parsed query: `all`, and of those the `exact`. */
export const scanForText = (businesses, query, typos = []) => ({
  all: matching(businesses, query, typos),
  exact: matching(businesses, query, []),
});
