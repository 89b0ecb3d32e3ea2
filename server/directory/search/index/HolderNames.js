import { groupBy } from '../../files/groupBy.js';
import { plainText, withoutFillers } from '../text/plainText.js';

const NOT_THE_NAME =
  /\b(?:\d+|co|company|corp|corporation|inc|l ?l ?c|l ?p|ltd|no|stores?)\b| /g;

// Signs that begin alike are one. A holder with many, such as a caterer, has none.
const SIGN_LETTERS = 6;
const LEAST_SHARE = 1 / 3;

const lettersOf = (plainName) => plainName.replace(NOT_THE_NAME, '');

/** The signs that are on a good share of a holder's premises, each at its shortest. */
function usualSigns(names) {
  const alike = groupBy(names, (name) =>
    lettersOf(name).slice(0, SIGN_LETTERS),
  );
  return [...alike.values()]
    .filter((group) => group.length >= LEAST_SHARE * names.length)
    .map((group) => group.reduce((a, b) => (b.length < a.length ? b : a)));
}

function isCompanyName({ name, ownerName }) {
  const company = lettersOf(withoutFillers(plainText(ownerName ?? '')));
  return company !== '' && lettersOf(withoutFillers(name)).startsWith(company);
}

/** What the names of each holder's businesses show, taken together. */
export default class HolderNames {
  #byHolder = new Map();

  /** `name` is the trade name as plain text. */
  add(place, { ownerName, permitHolderId }, name) {
    const one = { name, ownerName, place };
    const held = this.#byHolder.get(permitHolderId);
    if (held) held.push(one);
    else this.#byHolder.set(permitHolderId, [one]);
  }

  /** Yields `[place, sign]` for each business that has only its company's name. */
  *borrowedSigns() {
    for (const held of this.#byHolder.values()) {
      if (held.length === 1) continue;
      const groups = groupBy(held, isCompanyName);
      if (groups.size === 1) continue;
      const signs = usualSigns(
        groups.get(false).map(({ name }) => withoutFillers(name)),
      );
      for (const { place } of groups.get(true)) {
        for (const sign of signs) yield [place, sign];
      }
    }
  }

  /** The `count` of holders, and `byWord` how many use each word. A chain is one. */
  wordCounts() {
    const byWord = new Map();
    for (const held of this.#byHolder.values()) {
      const names = held.map(({ name }) => name).join(' ');
      for (const word of new Set(names.split(' '))) {
        byWord.set(word, (byWord.get(word) ?? 0) + 1);
      }
    }
    return { byWord, count: this.#byHolder.size };
  }
}
