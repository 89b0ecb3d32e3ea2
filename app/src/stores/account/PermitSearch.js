import { reaction } from 'mobx';
import Loadable from '../Loadable.js';
import SearchText from '../search/SearchText.js';

/** Finds permits by their business's name, through the public search. */
export default class PermitSearch {
  /** Its value is `{ permits, isAll }`, each permit with its `business`. */
  found;
  text = new SearchText();

  constructor(api) {
    this.found = new Loadable(async (signal) => {
      const { items, total } = await api.search({ q: this.text.term }, signal);
      const permits = items.flatMap((business) =>
        business.permits.map((permit) => ({ ...permit, business })),
      );
      return { isAll: items.length >= total, permits };
    });
    reaction(
      () => this.text.term,
      (term) => (term ? this.found.load() : this.found.replace(undefined)),
    );
  }
}
