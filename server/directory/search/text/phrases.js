import { BUSINESS_TYPES } from '../../../../rules/businesses.js';
import { permitKey } from '../../../../rules/permitNumbers.js';
import { plainText, withoutFillers } from './plainText.js';
import { houseIn, withUsualRoads } from './roads.js';
import { inUsualSpelling } from './spellings.js';

/** Where in a business a phrase starts. */
export const FIELD = {
  name: 0,
  insideName: 1,
  owner: 2,
  insideOwner: 3,
  city: 4,
  street: 5,
  permit: 6,
  zip: 7,
  type: 8,
  // The sign on the other premises of its holder: see HolderNames.js.
  holderSign: 9,
};

/** Phrases that are looked up whole. No typed word begins with their marks. */
export const TERM = {
  house: (house) => `#${house}`,
  type: (type) => `*${BUSINESS_TYPES.indexOf(type)}`,
};

const LEGAL_FORM = / (co|corp|corporation|inc|l ?l ?c|l ?p|ltd)$/;
const STORE_NUMBER = /\s*(#|\bno\b\.?)\s*\d+[a-z]?\W*$/i;

// No word runs on from these, or "spec" would find S Pecan St, and "123" 12 3rd Ave.
// Initials stay together, as they do in a query.
const STREET_BREAK = /(?<=\b(?:\d+|[ns][ew]|ste?)) |(?<=\b[a-z]) (?![a-z]\b)/;

const usualText = (text) =>
  inUsualSpelling(withUsualRoads(withoutFillers(text)));

export function addName(name, field, insideField, add) {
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

function addStreet(address, add) {
  const asWritten = withoutFillers(plainText(address));
  const usual = withUsualRoads(asWritten);
  const parts = asWritten.split(STREET_BREAK);
  for (const part of usual === asWritten ? [] : usual.split(STREET_BREAK)) {
    if (!parts.includes(part)) parts.push(part);
  }
  for (const part of parts) add(part, FIELD.street, FIELD.street);
  const house = houseIn(usual)?.house;
  if (house) add(TERM.house(house), FIELD.street);
}

function addPermitNumber(number, add) {
  // Most are their own key.
  if (/^[1-9]\d*$/.test(number)) return add(number, FIELD.permit);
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
  const { aliases, otherNames = [], ownerName, permits, tradeName } = business;
  for (const name of [tradeName, ...otherNames, ...aliases]) {
    addName(name, FIELD.name, FIELD.insideName, add);
  }
  if (ownerName && ownerName !== tradeName) {
    addName(ownerName, FIELD.owner, FIELD.insideOwner, add);
  }
  addStreet(business.address, add);
  add(plainText(business.city), FIELD.city, FIELD.city);
  add(plainText(business.zip ?? ''), FIELD.zip);
  add(TERM.type(business.type), FIELD.type);
  for (const { legacyNumber, number } of permits) {
    addPermitNumber(number, add);
    if (legacyNumber) addPermitNumber(legacyNumber, add);
  }
}
