import Loadable from './Loadable.js';
import makeStore from './makeStore.js';

/** A list that the server gives a page at a time. */
export default class PagedList {
  #first;
  #more;

  /** `fetchPage(page, signal)` resolves to `{ items, total }` and anything else. */
  constructor(fetchPage) {
    this.#first = new Loadable(async (signal) => ({
      ...(await fetchPage(1, signal)),
      page: 1,
    }));
    this.#more = new Loadable(async (signal) => {
      const { items, page } = this.tail;
      const next = await fetchPage(page + 1, signal);
      // The data can change between two pages.
      const shown = new Set(items.map(({ id }) => id));
      return {
        ...next,
        ended: next.items.length === 0,
        items: [...items, ...next.items.filter(({ id }) => !shown.has(id))],
        page: page + 1,
      };
    });
    makeStore(this);
  }

  /** The first page's reply, until a newer one has arrived. */
  get head() {
    return this.error ? undefined : this.#first.value;
  }

  /** The last page's reply, with the items of all pages. */
  get tail() {
    return this.head && (this.#more.value ?? this.head);
  }

  get items() {
    return this.tail?.items ?? [];
  }

  get loading() {
    return this.#first.loading;
  }

  get error() {
    return this.#first.error;
  }

  get loadingMore() {
    return this.#more.loading;
  }

  get moreError() {
    return this.#more.error;
  }

  get hasMore() {
    const { tail } = this;
    return Boolean(tail) && !tail.ended && tail.items.length < tail.total;
  }

  load() {
    if (this.error) this.#first.replace(undefined);
    this.#more.replace(undefined);
    return this.#first.load();
  }

  async loadMore() {
    if (this.hasMore && !this.loading && !this.loadingMore) {
      await this.#more.load();
    }
  }

  clear() {
    this.#first.replace(undefined);
    this.#more.replace(undefined);
  }
}
