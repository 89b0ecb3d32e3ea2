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

/** What the names of each holder's businesses show, taken together. */
export default class HolderNames {
  #byHolder = new Map();
  #names = [];
  #isCompanyName = [];

  /** `name` is the trade name as plain text. */
  add(place, { ownerName, permitHolderId }, name) {
    const places = this.#byHolder.get(permitHolderId);
    if (places) places.push(place);
    else this.#byHolder.set(permitHolderId, [place]);
    this.#names[place] = withoutFillers(name);
    const company = lettersOf(withoutFillers(plainText(ownerName ?? '')));
    this.#isCompanyName[place] =
      company !== '' && lettersOf(this.#names[place]).startsWith(company);
  }

  /** Yields `[place, sign]` for each business that has only its company's name. */
  *borrowedSigns() {
    for (const places of this.#byHolder.values()) {
      const unsigned = places.filter((place) => this.#isCompanyName[place]);
      if (unsigned.length === 0 || unsigned.length === places.length) continue;
      const signs = usualSigns(
        places
          .filter((place) => !this.#isCompanyName[place])
          .map((place) => this.#names[place]),
      );
      for (const place of unsigned) {
        for (const sign of signs) yield [place, sign];
      }
    }
  }

  /** The `count` of holders, and `byWord` how many use each word. A chain is one. */
  wordCounts() {
    const byWord = new Map();
    for (const places of this.#byHolder.values()) {
      const words = places.flatMap((place) => this.#names[place].split(' '));
      for (const word of new Set(words)) {
        byWord.set(word, (byWord.get(word) ?? 0) + 1);
      }
    }
    return { byWord, count: this.#byHolder.size };
  }
}
