import debounce from 'lodash.debounce';
import { observableRef, reaction } from 'mobx';
import Loadable from '../Loadable.js';
import makeStore from '../makeStore.js';
import PagedList from '../PagedList.js';
import { boxOf, countOf, isSpread, placesToFrame } from './pins.js';

const SETTLE_MS = 200;

/**
 * A search on the map. One reply stands for all of its results; where that has
 * joined places that lie apart, what is in view is asked for again.
 */
export default class MapStore {
  /** The spot that was tapped: its `pins`, and `rows` if they stand for more. */
  spot = null;
  /** What the map shows, as `west,south,east,north`. */
  view = null;
  #inView;
  #search;
  #directory;
  #whole;
  #loadViewSoon = debounce(() => this.#inView.load(), SETTLE_MS);

  constructor(directory, search) {
    const pinsOf = async (query, signal, bbox) => ({
      ...(await directory.pins({ ...query, bbox }, signal)),
      query,
    });
    this.#directory = directory;
    this.#search = search;
    this.#whole = new Loadable((signal) => pinsOf(search.query, signal));
    this.#inView = new Loadable((signal) =>
      pinsOf(search.query, signal, this.view),
    );
    makeStore(this, { spot: observableRef });
  }

  /** Returns its stops. */
  start() {
    const search = this.#search;
    return [
      reaction(
        () => search.showsMap && search.query,
        (query) => {
          this.spot = null;
          this.#inView.replace(undefined);
          return query ? this.#whole.load() : this.#whole.replace(undefined);
        },
      ),
      reaction(
        () => this.whole?.items.some(isSpread) && this.view,
        (view) => (view ? this.#loadViewSoon() : this.#loadViewSoon.cancel()),
      ),
      this.#loadViewSoon.cancel,
    ];
  }

  /** The reply for all of this search's results, and never an earlier search's. */
  get whole() {
    const { value } = this.#whole;
    return value?.query === this.#search.query ? value : undefined;
  }

  /** With no answer from the server, the map shows the rows at hand. */
  get showsRows() {
    return !this.whole && (Boolean(this.#whole.error) || !this.#search.query);
  }

  get failed() {
    return Boolean(this.#whole.error || this.#inView.error);
  }

  get isStale() {
    const rows = this.spot?.rows;
    return this.failed || Boolean(rows?.error || rows?.moreError);
  }

  get pins() {
    const { items, loading } = this.#search.results;
    if (this.showsRows)
      return loading ? [] : items.filter(({ lat }) => lat != null);
    if (!this.whole) return [];
    const { error, value } = this.#inView;
    return (value && !error ? value : this.whole).items;
  }

  /** Where the map opens. It stays where it is while the next search loads. */
  get home() {
    const reply = this.showsRows ? { items: this.pins } : this.#whole.value;
    const query = reply?.query ?? this.#search.query;
    const pins = reply?.items ?? [];
    return {
      around: placesToFrame(pins, query),
      center: (query?.lat == null && reply?.center) || undefined,
      isOnStreets: pins.some((pin) => pin.locationPrecision === 'street'),
    };
  }

  follow(view) {
    this.view = view;
  }

  select(pins) {
    const query = { ...this.#search.query, bbox: boxOf(pins).join() };
    const rows =
      countOf(pins) > pins.length
        ? new PagedList((page, signal) =>
            this.#directory.search({ ...query, page }, signal),
          )
        : undefined;
    rows?.load();
    this.spot = pins.length > 0 ? { pins, rows } : null;
  }

  retry() {
    if (this.#whole.error) this.#whole.load();
    else if (this.#inView.error) this.#inView.load();
    const rows = this.spot?.rows;
    if (rows?.error) rows.load();
    else if (rows?.moreError) rows.loadMore();
  }
}
