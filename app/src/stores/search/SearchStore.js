import { computedStruct, reaction } from 'mobx';
import Loadable from '../Loadable.js';
import makeStore from '../makeStore.js';
import Pages from '../Pages.js';
import NearMe from './NearMe.js';
import TypedText from './TypedText.js';

/** One search: what is asked, its rows and its pins. */
export default class SearchStore {
  nearMe;
  /** The text for which the user chose names over the city of that name. */
  namesOnlyFor = null;
  pinsReply;
  results;
  showsMap = false;
  text = new TypedText();
  type = undefined;
  #directory;

  constructor(directory, currentPosition) {
    this.#directory = directory;
    this.nearMe = new NearMe(currentPosition);
    this.pinsReply = new Loadable((signal) =>
      directory.pins(this.query, signal),
    );
    this.results = new Pages((page, signal) => this.#fetchPage(page, signal));
    makeStore(this, { query: computedStruct });
  }

  /** Follows the query. Returns its stop, after which nothing more is asked. */
  start() {
    const stops = [
      reaction(
        () => this.query,
        (query) => (query ? this.results.load() : this.results.clear()),
      ),
      reaction(
        () => this.showsMap && this.query,
        (query) => (query ? this.pinsReply.load() : this.pinsReply.replace()),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Null while there is nothing to search for. */
  get query() {
    const q = this.text.term;
    const match = q === this.namesOnlyFor ? 'name' : undefined;
    const query = { match, q, type: this.type, ...this.nearMe.filter };
    return Object.values(query).some((value) => value != null) ? query : null;
  }

  /** True if the text was taken as a city's name. */
  get listsCity() {
    const { head, loading } = this.results;
    return Boolean(
      head?.matchedCity && !head.savedQuery && !loading && this.text.term,
    );
  }

  /** With no answer from the server, the map shows the rows at hand. */
  get pins() {
    const { error, value } = this.pinsReply;
    return value && !error
      ? value.items
      : this.results.items.filter(({ lat }) => lat != null);
  }

  /** A search that failed or found nothing explains itself in the list. */
  get hasMapToShow() {
    const { error, head } = this.results;
    return this.showsMap && !error && head?.total !== 0;
  }

  get mapCenter() {
    return (!this.pinsReply.error && this.pinsReply.value?.center) || undefined;
  }

  chooseType(type) {
    this.type = type === this.type ? undefined : type;
  }

  searchNames() {
    this.namesOnlyFor = this.text.term;
  }

  showMap(showsMap) {
    this.showsMap = showsMap;
  }

  retry() {
    this.results.load();
    if (this.showsMap) this.pinsReply.load();
  }

  async #fetchPage(page, signal) {
    try {
      return await this.#directory.search({ ...this.query, page }, signal);
    } catch (error) {
      const last =
        page === 1 && !error.refused && (await this.#directory.lastSearch());
      if (!last) throw error;
      return last;
    }
  }
}
