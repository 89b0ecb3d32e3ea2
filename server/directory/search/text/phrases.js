import { permitKey } from '../../../../rules/permitNumbers.js';
import { inUsualSpelling } from './spellings.js';
import { plainText, withoutFillers } from './words.js';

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

// No word runs on from these, or "spec" would find S Pecan St, and "123" 12 3rd Ave.
// Initials stay together, as they do in a query.
const STREET_BREAK = /(?<=\b(?:\d+|[ns][ew]|ste?)) |(?<=\b[a-z]) (?![a-z]\b)/;

const usualText = (text) => inUsualSpelling(withoutFillers(text));

function addName(name, field, insideField, add) {
  const asWritten = plainText(name);
  const usual = usualText(asWritten);
  add(asWritten, field, insideField);
  if (usual !== asWritten) {
    add(usual, field, insideField);
    const withoutAnd = asWritten.replaceAll(' and ', ' ');
    if (withoutAnd !== usual && withoutAnd !== asWritten)
      add(withoutAnd, field);
  }

  // "Chuy's #12" and "Chuy's LLC" are both wholly named "Chuy's".
  const unnumbered = name.replace(STORE_NUMBER, '');
  const short = (
    unnumbered === name ? usual : usualText(plainText(unnumbered))
  ).replace(LEGAL_FORM, '');
  if (short !== usual) add(short, field);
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
  add(plainText(city), FIELD.city, FIELD.city);
  const street = withoutFillers(plainText(address));
  for (const part of street.split(STREET_BREAK)) {
    add(part, FIELD.street, FIELD.street);
  }
  for (const { legacyNumber, number } of permits) {
    addPermitNumber(number, add);
    if (legacyNumber) addPermitNumber(legacyNumber, add);
  }
}
