import { searchSchema } from '../../../rules/businesses.js';
import { findFiled } from '../../reports/cases/queries.js';
import { plainWords } from '../../reports/cases/plainWords.js';
import { COMPLAINT } from '../../reports/complaints/kind.js';

const SUGGESTIONS = 5;
const CANDIDATES = 25;

const wordsOf = (...texts) => new Set(plainWords(texts.join(' ')));

/**
 * Searches for the typed name and address, together and apart, and puts first
 * the businesses that have the most of what was typed.
 */
export async function suggestBusinesses(app, id) {
  const { placeAddress, placeName } = await findFiled(app.db, COMPLAINT, id);
  const town = placeAddress.split(',')[1] ?? '';
  const found = [
    `${placeName} ${placeAddress}`,
    `${placeName} ${town}`,
    placeName,
    placeAddress,
  ]
    .map((q) => searchSchema.safeParse({ q }).data)
    .filter(Boolean)
    .flatMap((filters) => app.searchBusinesses(filters, CANDIDATES));

  const typed = [...wordsOf(placeName, placeAddress)];
  function likeness({ address, city, tradeName, zip }) {
    const words = wordsOf(tradeName, address, city, zip);
    return typed.filter((word) => words.has(word)).length;
  }
  return [...new Map(found.map((one) => [one.id, one])).values()]
    .sort((one, other) => likeness(other) - likeness(one))
    .slice(0, SUGGESTIONS);
}
