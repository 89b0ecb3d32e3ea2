import { isApproximate } from '../complaints/PositionPick.js';
import Loadable from '../Loadable.js';
import LookupCache, { SEARCH_PAGES } from './LookupCache.js';
import SearchStore from './SearchStore.js';

const NEAREST_COUNT = 5;

// To about 10 m, which tells one door from the next.
const rounded = (degrees) => Number(degrees.toFixed(4));

const rowOf = (id, { answer }) => answer.items.find((row) => row.id === id);

/** The licensed businesses: what the server says of them, or else what is saved. */
export default class DirectoryStore {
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
    this.#searches = new LookupCache(storage, SEARCH_PAGES);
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
  async search(query, signal, options) {
    const fetch = () => this.#api.search(query, signal);
    return this.#remember(await this.#searches.through(query, fetch, options));
  }

  /** For a search that the person did not make, or that must leave no trace. */
  searchUnsaved(query, signal) {
    return this.#api.search(query, signal);
  }

  /**
   * Loads the active businesses that are nearest to the device, as `{ isApproximate, items }`,
   * or the `trouble`: "denied", "unavailable" or "none". Nothing of it is saved.
   */
  nearest() {
    return new Loadable(async (signal) => {
      const position = await this.#currentPosition().catch(({ code }) => ({
        trouble: code,
      }));
      if (position.trouble) return position;
      const { lat, lon } = position;
      const { items } = await this.searchUnsaved(
        { lat: rounded(lat), lon: rounded(lon), status: 'active' },
        signal,
      );
      return {
        isApproximate: isApproximate(position),
        items: items.slice(0, NEAREST_COUNT),
        trouble: items.length === 0 ? 'none' : undefined,
      };
    });
  }

  /** The first page of the last search that found something, with its `earlierQuery`. */
  async lastSearch() {
    const last = await this.#searches.newest(
      ({ answer, question }) =>
        question.page === 1 && !question.bbox && answer.total > 0,
    );
    if (!last) return undefined;
    const { answer, question, savedAt } = last;
    return this.#remember({ ...answer, earlierQuery: question, savedAt });
  }

  async pins(query, signal) {
    return this.#remember(await this.#api.pins(query, signal));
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
    const detail = new Loadable(async () => {
      const isRefresh = Boolean(detail.value);
      const business = await this.#details
        .through(id, () => this.#api.business(id), { isRefresh })
        .catch((error) => this.#savedRow(id, error));
      this.#remember({ items: [business] });
      return business;
    });
    return detail;
  }

  /** Drops its page, and every search that lists it. */
  async forget(id) {
    this.#seen.delete(id);
    await Promise.all([
      // A page may have been opened by the id of a business that joined this one.
      this.#details.forget(({ answer, question }) =>
        [answer.id, question].includes(id),
      ),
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

  #remember(reply) {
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
