import debounce from 'lodash.debounce';
import { QUERY_LENGTH } from '../../../../rules/businesses.js';
import { countCharacters } from '../../../../rules/fields.js';
import makeStore from '../makeStore.js';

const PAUSE_MS = 180;

/** The text, if there is enough of it to search for. */
export const searchable = (text) =>
  countCharacters(text) >= QUERY_LENGTH.min ? text : undefined;

/** A search field: `typed` follows each key, and `settled` follows each pause. */
export default class SearchText {
  settled = '';
  typed = '';
  #settleSoon = debounce(() => this.settle(), PAUSE_MS);

  constructor() {
    makeStore(this);
  }

  get tooShort() {
    return this.settled !== '' && !this.term;
  }

  get term() {
    return searchable(this.settled);
  }

  type(text) {
    this.typed = text;
    if (text === '') this.settle();
    else this.#settleSoon();
  }

  settle() {
    this.#settleSoon.cancel();
    this.settled = this.typed.trim();
  }
}
