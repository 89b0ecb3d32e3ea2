// A file's rows for a case replace those on record. A case is known by its
// `caseKey` (the regulator's number and code), else by its facts.
import { createHash } from 'node:crypto';
import { groupBy } from '../files/groupBy.js';

const factsKey = ({ category, date, permitNumber }) =>
  [permitNumber, date, category.toLowerCase()].join('\n');

const keyOf = (one) => one.caseKey ?? factsKey(one);

/** The same for rows that say the same. */
export const wholeKey = (one) =>
  [factsKey(one), one.outcome, one.caseKey].filter(Boolean).join('\n');

/** From its content, so that a withdrawn row always comes back withdrawn. */
function newId(one, usedIds) {
  let id = wholeKey(one);
  do id = createHash('sha256').update(id).digest('hex').slice(0, 16);
  while (usedIds.has(id));
  usedIds.add(id);
  return id;
}

/** A row with no number is the numbered case on record that has its facts. */
function withCaseKey(one, byFacts, keysInFile) {
  if (one.caseKey) return one;
  const alike = (byFacts.get(factsKey(one)) ?? []).filter(
    ({ caseKey }) => !keysInFile.has(caseKey),
  );
  const known = alike.find(({ outcome }) => outcome === one.outcome);
  return { ...one, caseKey: (known ?? alike[0])?.caseKey ?? null };
}

const saysSame = (a, b) =>
  factsKey(a) === factsKey(b) && a.outcome === b.outcome;

// How a row finds the case that it continues, the surest way first.
const LIKENESSES = [
  (a, b) => wholeKey(a) === wholeKey(b),
  saysSame,
  (a, b) => a.permitNumber === b.permitNumber,
  () => true,
];

/** given case -> the one among its `candidates` that it continues */
function pairUp(given, candidates) {
  const pairs = new Map();
  const taken = new Set();
  for (const isLike of LIKENESSES) {
    for (const one of given) {
      if (pairs.has(one)) continue;
      const before = candidates(one).find(
        (other) => !taken.has(other) && isLike(one, other),
      );
      if (!before) continue;
      pairs.set(one, before);
      taken.add(before);
    }
  }
  return pairs;
}

/**
 * Gives all the `cases` that are on record after a file, each with an id, and
 * counts the file's as `added`, `updated` or `known`. A case that moves to
 * another permit gets a new id, so that a withdrawal does not follow it there.
 */
export function mergeCases(stored, fromFile) {
  const byFacts = groupBy(stored, factsKey);
  const byKey = groupBy(stored, keyOf);
  const keysInFile = new Set(fromFile.map(keyOf));
  const given = fromFile.map((one) => withCaseKey(one, byFacts, keysInFile));
  const candidates = (one) =>
    [one.caseKey, factsKey(one)].flatMap((key) => byKey.get(key) ?? []);
  const pairs = pairUp(given, candidates);
  const replaced = new Set(given.flatMap(candidates));
  const cases = stored.filter((one) => !replaced.has(one));
  const usedIds = new Set(stored.map(({ id }) => id));
  const counts = { added: 0, known: 0, updated: 0 };
  for (const one of given) {
    const before = pairs.get(one);
    const stays = before?.permitNumber === one.permitNumber;
    cases.push({ ...one, id: stays ? before.id : newId(one, usedIds) });
    if (!before) counts.added += 1;
    else counts[saysSame(one, before) ? 'known' : 'updated'] += 1;
  }
  return { ...counts, cases: cases.sort((a, b) => (a.id < b.id ? -1 : 1)) };
}
