import Loadable from '../Loadable.js';
import LookupCache from './LookupCache.js';
import SearchStore from './SearchStore.js';

/** The licensed businesses: makes searches and detail loaders that share a cache. */
export default class Directory {
  #api;
  #currentPosition;
  #details;
  #searches;

  constructor({ api, currentPosition, storage }) {
    this.#api = api;
    this.#currentPosition = currentPosition;
    this.#details = new LookupCache({
      capacity: 100,
      name: 'business',
      storage,
    });
    this.#searches = new LookupCache({ capacity: 50, name: 'search', storage });
  }

  restore() {
    this.#details.restore();
    this.#searches.restore();
  }

  newSearch() {
    return new SearchStore({
      api: this.#api,
      cache: this.#searches,
      currentPosition: this.#currentPosition,
    });
  }

  detailOf(id) {
    return new Loadable(() =>
      this.#details.through(id, () => this.#api.business(id)),
    );
  }

  async clearCache() {
    await this.#details.clear();
    await this.#searches.clear();
  }
}
