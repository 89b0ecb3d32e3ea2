import Loadable from '../Loadable.js';
import LookupCache from './LookupCache.js';
import savedSearches from './savedSearches.js';
import SearchStore from './SearchStore.js';

const rowOf = (id, { answer }) => answer.items.find((row) => row.id === id);

/** The licensed businesses: what the server says of them, or else what is saved. */
export default class Directory {
  #api;
  #currentPosition;
  #details;
  #searches;
  /** What the rows, pins and pages since the last new search said, by id. */
  #seen = new Map();

  constructor({ api, currentPosition, storage }) {
    this.#api = api;
    this.#currentPosition = currentPosition;
    this.#details = new LookupCache(storage, {
      capacity: 100,
      name: 'business',
    });
    this.#searches = new LookupCache(storage, savedSearches);
  }

  restore() {
    this.#details.restore();
    this.#searches.restore();
  }

  newSearch() {
    this.#seen.clear();
    return new SearchStore(this, this.#currentPosition);
  }

  /** A page of results. One that was saved earlier has a `savedAt`. */
  async search(query, signal) {
    return this.#note(
      await this.#searches.through(query, () =>
        this.#api.search(query, signal),
      ),
    );
  }

  /** The first page of the last search that found something, with its `savedQuery`. */
  async lastSearch() {
    const last = await this.#searches.newest(
      ({ answer, question }) =>
        question.page === 1 && !question.bbox && answer.total > 0,
    );
    if (!last) return undefined;
    const { answer, question, savedAt } = last;
    return this.#note({
      ...answer,
      ended: true,
      savedAt,
      savedQuery: question,
    });
  }

  async pins(query, signal) {
    return this.#note(await this.#api.pins(query, signal));
  }

  cities(text, signal) {
    return this.#api.cities(text, signal);
  }

  streets(tileId, signal) {
    return this.#api.streets(tileId, signal);
  }

  /** What a row, a pin or its own page last said of a business, if one has. */
  knownBusiness(id) {
    return this.#seen.get(id);
  }

  /** With no answer, its saved page, or else its saved row, which has no `violations`. */
  detailOf(id) {
    return new Loadable(async () => {
      const business = await this.#details
        .through(id, () => this.#api.business(id))
        .catch((error) => this.#savedRow(id, error));
      this.#note({ items: [business] });
      return business;
    });
  }

  /** Drops its page, and every search that lists it. */
  async forget(id) {
    this.#seen.delete(id);
    await Promise.all([
      this.#details.forget(({ question }) => question === id),
      this.#searches.forget((entry) => rowOf(id, entry)),
    ]);
  }

  async clearCache() {
    this.#seen.clear();
    await Promise.all([this.#details.forget(), this.#searches.forget()]);
  }

  async #savedRow(id, error) {
    const saved =
      !error.refused &&
      (await this.#searches.newest((entry) => rowOf(id, entry)));
    if (!saved) throw error;
    return { ...rowOf(id, saved), savedAt: saved.savedAt };
  }

  #note(reply) {
    // A pin that stands for several has their sum of cases.
    const businesses = reply.items.filter(({ count = 1 }) => count === 1);
    for (const { savedAt, ...business } of businesses) {
      this.#seen.set(business.id, {
        ...this.#seen.get(business.id),
        ...business,
      });
    }
    return reply;
  }
}
