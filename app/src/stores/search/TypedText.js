import debounce from 'lodash.debounce';
import { QUERY_LENGTH } from '../../../../rules/businesses.js';
import { countCharacters } from '../../../../rules/fields.js';
import makeStore from '../makeStore.js';

const PAUSE_MS = 180;

/** A search field: `typed` follows each key, and `settled` follows each pause. */
export default class TypedText {
  settled = '';
  typed = '';
  #settleSoon = debounce(() => this.settle(), PAUSE_MS);

  constructor() {
    makeStore(this);
  }

  get tooShort() {
    return this.settled !== '' && !this.term;
  }

  /** The text to search for, if there is enough of it. */
  get term() {
    return countCharacters(this.settled) >= QUERY_LENGTH.min
      ? this.settled
      : undefined;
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
