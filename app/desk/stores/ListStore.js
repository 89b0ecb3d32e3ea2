import debounce from 'lodash.debounce';
import { observableRef } from 'mobx';
import { PAGE_SIZE, QUERY_LENGTH } from '../../../rules/businesses.js';
import { isBlank } from '../../../rules/fields.js';
import { Loadable, makeStore } from '../../src/shared.js';
import tabStorage from './tabStorage.js';

// These change at each key, so the list waits for a pause in the typing.
const TYPED = ['from', 'q', 'to'];
const PAUSE_MS = 180;

export const withoutBlanks = (values) =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => !isBlank(value)),
  );

/** What the server finds for some filters, one page at a time. */
export default class ListStore {
  filters;
  page = 1;
  #keptAs;
  #loadSoon = debounce(() => this.load(), PAUSE_MS);
  #reply;

  static ofBusinesses = (api) =>
    new ListStore(async (query) =>
      query.q?.trim().length >= QUERY_LENGTH.min ? api.search(query) : {},
    );

  /** The filters outlast a reload if they are `keptAs` some key. */
  constructor(fetch, { filters = {}, keptAs } = {}) {
    this.#keptAs = keptAs;
    this.filters = (keptAs && tabStorage.get(keptAs)) || filters;
    this.#reply = new Loadable(async () => {
      const { filters, page } = this;
      const reply = await fetch({ ...withoutBlanks(filters), page });
      return { ...reply, filters, page };
    });
    makeStore(this, { filters: observableRef });
  }

  get error() {
    return this.#reply.error;
  }

  /** Whether the last reply answers the filters and the page as they now stand. */
  get isCurrent() {
    const { filters, page } = this.#reply.value ?? {};
    return filters === this.filters && page === this.page;
  }

  /** The reply, with its `filters` and `page`. An older one only fills the wait. */
  get value() {
    return this.error && !this.isCurrent ? undefined : this.#reply.value;
  }

  get items() {
    return this.value?.items ?? [];
  }

  get total() {
    return this.value?.total ?? 0;
  }

  get pageSize() {
    return this.value?.pageSize ?? PAGE_SIZE;
  }

  get lastPage() {
    return Math.max(1, Math.ceil(this.total / this.pageSize));
  }

  async load() {
    this.#loadSoon.cancel();
    await this.#reply.load();
    if (this.isCurrent && this.page > this.lastPage) {
      await this.turnTo(this.lastPage);
    }
  }

  filter(changes) {
    this.filterOnly({ ...this.filters, ...changes });
  }

  filterOnly(filters) {
    const isTyping = TYPED.some(
      (name) => filters[name] && filters[name] !== this.filters[name],
    );
    Object.assign(this, { filters, page: 1 });
    if (this.#keptAs) tabStorage.set(this.#keptAs, filters);
    if (isTyping) this.#loadSoon();
    else this.load();
  }

  turnTo(page) {
    this.page = page;
    return this.load();
  }
}
