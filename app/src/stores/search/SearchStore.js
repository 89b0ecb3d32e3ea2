import { computedStruct, observableRef, reaction } from 'mobx';
import { withoutNearMe } from '../../../../rules/businesses.js';
import Loadable from '../Loadable.js';
import makeStore from '../makeStore.js';
import PagedList from '../PagedList.js';
import hiddenMatches, { countFullMatches } from './hiddenMatches.js';
import MapStore from './MapStore.js';
import NearMeStore from './NearMeStore.js';
import SearchText, { searchable } from './SearchText.js';

const NOTHING = { items: [], total: 0 };

/** One search: what is asked, its rows and its map. */
export default class SearchStore {
  hasViolations = false;
  isNewestFirst = false;
  map;
  nearMe;
  results;
  showsMap = false;
  text = new SearchText();
  type = undefined;
  /** The text `q` that is matched as names, and the `matchedCity` that it had listed. */
  asNames = null;
  #directory;
  #hidden;

  constructor(directory, currentPosition) {
    this.#directory = directory;
    this.#hidden = new Loadable((signal) =>
      hiddenMatches(this.query, this.answer, (query) =>
        directory.searchUnsaved(query, signal),
      ),
    );
    this.map = new MapStore(directory, this);
    this.nearMe = new NearMeStore(directory, currentPosition);
    this.results = new PagedList((...page) => this.#fetchPage(...page));
    makeStore(this, { query: computedStruct, asNames: observableRef });
  }

  /**
   * Follows the query. With none, it shows the last search once the app `isOffline()`.
   * Returns its stop, after which nothing more is asked.
   */
  start(isOffline = () => false) {
    const { results } = this;
    const stops = [
      reaction(() => this.asksNearMe, this.nearMe.followText),
      reaction(
        () => this.query,
        (query) => (query || isOffline() ? results.load() : results.clear()),
        { fireImmediately: true },
      ),
      reaction(
        isOffline,
        (isNow) => isNow && !this.query && !this.earlierQuery && results.load(),
      ),
      reaction(
        () => this.answer,
        (answer) => {
          this.#hidden.replace(undefined);
          if (!answer || answer.violationsAsOf === null) return;
          if (countFullMatches(answer) === 0) this.#hidden.load();
        },
      ),
      ...this.map.start(),
      this.nearMe.start(),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** The text, less a closing "near me". */
  get words() {
    return withoutNearMe(this.text.settled);
  }

  get asksNearMe() {
    return this.words !== this.text.settled;
  }

  /** Null while there is nothing to search for. */
  get query() {
    const { city, lat, lon } = this.nearMe.filter ?? {};
    if (this.asksNearMe && !city && lat == null) return null;
    const q = searchable(this.words);
    const query = {
      hasViolations: this.hasViolations || undefined,
      match: q && q === this.asNames?.q ? 'name' : undefined,
      q,
      sort: this.hasViolations && this.isNewestFirst ? 'newestCase' : undefined,
      type: this.type,
      city,
      lat,
      lon,
    };
    return Object.values(query).some((value) => value != null) ? query : null;
  }

  /** The query of the rows on show, if they are an earlier search's. */
  get earlierQuery() {
    return this.results.head?.earlierQuery;
  }

  /** The first page, once it is the answer to this query. */
  get answer() {
    const { head, loading } = this.results;
    return this.query && !loading && !this.earlierQuery ? head : undefined;
  }

  /** What the filters keep from a search with no full match: see hiddenMatches.js. */
  get hidden() {
    return this.#hidden.value ?? [];
  }

  /** The page that came from the cache, if one did. */
  get saved() {
    const { head, tail } = this.results;
    return [head, tail].find((page) => page?.savedAt);
  }

  /** True if only the want of a server keeps it from being up to date and whole. */
  get isStale() {
    const { error, loading, moreError, refreshing } = this.results;
    const failure = error ?? moreError;
    return Boolean(
      !loading && !refreshing && (this.saved || (failure && !failure.refused)),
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

  /** Turning it off takes a typed "near me" out of the text. */
  toggleNearMe() {
    if (this.asksNearMe) {
      this.text.type(this.words);
      this.text.settle();
    }
    this.nearMe.toggle();
  }

  toggleHasViolations() {
    this.hasViolations = !this.hasViolations;
  }

  toggleNewestFirst() {
    this.isNewestFirst = !this.isNewestFirst;
  }

  /** Between the list of the city or type that the text names, and names that hold it. */
  toggleNames() {
    const { match, q } = this.query;
    this.asNames = match ? null : { matchedCity: this.answer?.matchedCity, q };
  }

  turnOff(filters) {
    if (filters.includes('hasViolations')) this.hasViolations = false;
    if (filters.includes('type')) this.type = undefined;
    if (filters.includes('nearMe')) this.toggleNearMe();
  }

  showMap(showsMap) {
    this.showsMap = showsMap;
  }

  /** Keeps the rows that are being read where they are. */
  async retry() {
    const { error, moreError } = this.results;
    this.map.retry();
    if (this.saved || error) await this.results.refresh();
    if (moreError) await this.results.loadMore();
  }

  async #fetchPage(page, signal, { head, isRefresh }) {
    const directory = this.#directory;
    const ask = (query) =>
      directory.search({ ...query, page }, signal, { isRefresh });
    // An earlier search's rows go on to their own end, and stay while nothing is asked.
    const earlierQuery = head
      ? head.earlierQuery
      : !this.query && this.earlierQuery;
    if (earlierQuery) return { ...(await ask(earlierQuery)), earlierQuery };
    if (!this.query) return (await directory.lastSearch()) ?? NOTHING;
    try {
      return await ask(this.query);
    } catch (error) {
      const last = !head && !error.refused && (await directory.lastSearch());
      if (!last) throw error;
      return last;
    }
  }
}
