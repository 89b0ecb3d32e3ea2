import { computedStruct, reaction } from 'mobx';
import makeStore from '../makeStore.js';
import PagedList from '../PagedList.js';
import MapResults from './MapResults.js';
import NearMe from './NearMe.js';
import TypedText from './TypedText.js';

const NOTHING = { items: [], total: 0 };

/** One search: what is asked, its rows and its map. */
export default class SearchStore {
  hasViolations = false;
  map;
  nearMe;
  /** The text for which the user chose names over the city or type of that name. */
  namesOnlyFor = null;
  results;
  showsMap = false;
  text = new TypedText();
  type = undefined;
  #directory;

  constructor(directory, currentPosition) {
    this.#directory = directory;
    this.map = new MapResults(directory, this);
    this.nearMe = new NearMe(directory, currentPosition);
    this.results = new PagedList((page, signal) =>
      this.#fetchPage(page, signal),
    );
    makeStore(this, { query: computedStruct });
  }

  /**
   * Follows the query, and shows the last search while there is none and the app
   * `isOffline()`. Returns its stop, after which nothing more is asked.
   */
  start(isOffline = () => false) {
    const stops = [
      reaction(
        () => this.query ?? isOffline(),
        (hasRows) => (hasRows ? this.results.load() : this.results.clear()),
        { fireImmediately: true },
      ),
      ...this.map.start(),
      this.nearMe.start(),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Null while there is nothing to search for. */
  get query() {
    const q = this.text.term;
    const query = {
      hasViolations: this.hasViolations || undefined,
      match: q === this.namesOnlyFor ? 'name' : undefined,
      q,
      type: this.type,
      ...this.nearMe.filter,
    };
    return Object.values(query).some((value) => value != null) ? query : null;
  }

  /** The first page, once it is the answer to this query. */
  get answer() {
    const { head, loading } = this.results;
    return this.query && !loading && !head?.savedQuery ? head : undefined;
  }

  /** The page that came from the cache, if one did. */
  get saved() {
    const { head, tail } = this.results;
    return [head, tail].find((page) => page?.savedAt);
  }

  /** True if only the want of a server keeps it from being up to date. */
  get isStale() {
    const { error, loading } = this.results;
    return Boolean(
      this.query && !loading && (this.saved || (error && !error.refused)),
    );
  }

  /** A search that failed or found nothing explains itself in the list. */
  get hasMapToShow() {
    const { error, head } = this.results;
    return this.showsMap && !error && head?.total !== 0;
  }

  chooseType(type) {
    this.type = type === this.type ? undefined : type;
  }

  toggleHasViolations() {
    this.hasViolations = !this.hasViolations;
  }

  searchNames() {
    this.namesOnlyFor = this.text.term;
  }

  showMap(showsMap) {
    this.showsMap = showsMap;
  }

  retry() {
    this.results.load();
    this.map.retry();
  }

  async #fetchPage(page, signal) {
    const directory = this.#directory;
    if (!this.query) return (await directory.lastSearch()) ?? NOTHING;
    try {
      return await directory.search({ ...this.query, page }, signal);
    } catch (error) {
      const last =
        page === 1 && !error.refused && (await directory.lastSearch());
      if (!last) throw error;
      return last;
    }
  }
}
