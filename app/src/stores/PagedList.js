import { runInAction } from 'mobx';
import Loadable from './Loadable.js';
import makeStore from './makeStore.js';

const hasMore = (tail) => !tail.ended && tail.items.length < tail.total;

/** A list that the server gives a page at a time. */
export default class PagedList {
  #fetchPage;
  #first;
  #more;
  #refresh;

  /**
   * `fetchPage(page, signal, { head, isRefresh })` resolves to `{ items, total }` and
   * anything else. `head` is the first page's reply, for the pages after it.
   */
  constructor(fetchPage) {
    this.#fetchPage = fetchPage;
    this.#first = new Loadable((signal) => this.#fetchHead(signal));
    this.#more = new Loadable((signal) =>
      this.#fetchAfter(this.tail, signal, { head: this.head }),
    );
    this.#refresh = new Loadable(async (signal) => {
      const head = await this.#fetchHead(signal, true);
      let tail = head;
      while (!signal.aborted && tail.page < this.tail.page && hasMore(tail)) {
        tail = await this.#fetchAfter(tail, signal, { head, isRefresh: true });
      }
      if (signal.aborted) return;
      runInAction(() => {
        this.#first.replace(head);
        this.#more.replace(tail);
      });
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

  get refreshing() {
    return this.#refresh.loading;
  }

  get hasMore() {
    return Boolean(this.tail) && hasMore(this.tail);
  }

  /** From the first page. */
  load() {
    if (this.error) this.#first.replace(undefined);
    this.#more.replace(undefined);
    this.#refresh.replace(undefined);
    return this.#first.load();
  }

  async loadMore() {
    if (this.hasMore && !this.loading && !this.loadingMore) {
      await this.#more.load();
    }
  }

  /** Loads all the pages on show again. Their rows stay until then, and if it fails. */
  refresh() {
    return this.head && !this.loading ? this.#refresh.load() : this.load();
  }

  clear() {
    for (const part of [this.#first, this.#more, this.#refresh]) {
      part.replace(undefined);
    }
  }

  async #fetchHead(signal, isRefresh) {
    return { ...(await this.#fetchPage(1, signal, { isRefresh })), page: 1 };
  }

  async #fetchAfter({ items, page }, signal, context) {
    const next = await this.#fetchPage(page + 1, signal, context);
    // The data can change between two pages.
    const shown = new Set(items.map(({ id }) => id));
    return {
      ...next,
      ended: next.items.length === 0,
      items: [...items, ...next.items.filter(({ id }) => !shown.has(id))],
      page: page + 1,
    };
  }
}
