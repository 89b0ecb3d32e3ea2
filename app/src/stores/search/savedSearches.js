// How the pages of searches are kept in a LookupCache.

const TYPING_MS = 10_000;

/** Capitals, accents, apostrophes and spacing make no difference to a search. */
const plain = (text = '') =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\s+/g, ' ');

/** Typed on the way to a longer text, or while erasing one. */
const wasPassing = ({ question: { q }, savedAt }, all) =>
  Boolean(q) &&
  all.some(
    (other) =>
      Math.abs(other.savedAt - savedAt) < TYPING_MS &&
      other.question.q !== q &&
      other.question.q?.startsWith(q),
  );

export default {
  capacity: 100,
  isSpare: (entry, all) => entry.question.page > 1 || wasPassing(entry, all),
  keyOf: ({ city, q, ...filters }) =>
    JSON.stringify(
      Object.entries({ ...filters, city: plain(city), q: plain(q) })
        .filter(([, value]) => value)
        .sort(),
    ),
  name: 'search',
};
