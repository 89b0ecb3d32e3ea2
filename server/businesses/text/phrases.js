import { permitKey } from '../../../rules/permitNumbers.js';
import { usualSpelling } from './spellings.js';
import { withoutFillers, wordsOf } from './words.js';

/** Where in a business a phrase starts. */
export const FIELD = {
  name: 0,
  insideName: 1,
  owner: 2,
  insideOwner: 3,
  city: 4,
  street: 5,
  permit: 6,
};

const LEGAL_FORM = / (co|corp|corporation|inc|l ?l ?c|l ?p|ltd)$/;
const STORE_NUMBER = /\s*(#|\bno\b\.?)\s*\d+[a-z]?\W*$/i;
const HOUSE_NUMBER = /^(\d+) (?=\d)/;

const usualText = (words) => withoutFillers(words).map(usualSpelling).join(' ');

function addName(name, field, insideField, add) {
  const words = wordsOf(name);
  const asWritten = words.join(' ');
  const usual = usualText(words);
  add(asWritten, field, insideField);
  if (usual !== asWritten) add(usual, field, insideField);

  // "Chuy's #12" and "Chuy's LLC" are both wholly named "Chuy's".
  const unnumbered = name.replace(STORE_NUMBER, '');
  const short = (
    unnumbered === name ? usual : usualText(wordsOf(unnumbered))
  ).replace(LEGAL_FORM, '');
  if (short !== usual) add(short, field);
}

function addStreet(address, add) {
  const text = wordsOf(address).join(' ');
  // Apart, or "12 3rd St" would be found as "123".
  const [matched = '', house = ''] = text.match(HOUSE_NUMBER) ?? [];
  add(house, FIELD.street);
  add(text.slice(matched.length), FIELD.street, FIELD.street);
}

function addPermitNumber(number, add) {
  const key = permitKey(number).toLowerCase();
  const digits = key.replace(/^\D+/, '');
  add(key, FIELD.permit);
  if (digits !== key) add(digits, FIELD.permit);
}

/**
 * Calls `add(text, field, insideField)` with each text that a business is found
 * by: words with single spaces between, perhaps none. A phrase of `field` starts
 * at its first word and, given `insideField`, one of that at each later word.
 */
export function eachPhrase(business, add) {
  const { address, city, ownerName, permits, tradeName } = business;
  addName(tradeName, FIELD.name, FIELD.insideName, add);
  if (ownerName && ownerName !== tradeName) {
    addName(ownerName, FIELD.owner, FIELD.insideOwner, add);
  }
  add(wordsOf(city).join(' '), FIELD.city, FIELD.city);
  addStreet(address, add);
  for (const { legacyNumber, number } of permits) {
    addPermitNumber(number, add);
    if (legacyNumber) addPermitNumber(legacyNumber, add);
  }
}
