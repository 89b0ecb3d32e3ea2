import debounce from 'lodash.debounce';
import { observableRef } from 'mobx';
import { PAGE_SIZE, QUERY_LENGTH } from '../../../rules/businesses.js';
import { isBlank } from '../../../rules/fields.js';
import { Loadable, makeStore } from '../../src/shared.js';

const PAUSE_MS = 180;

export const withoutBlanks = (values) =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => !isBlank(value)),
  );

/** What the server finds for some filters, one page at a time. */
export default class ListStore {
  filters;
  page = 1;
  /** The reply, with the `filters` and the `page` that it answers. */
  result;
  #loadSoon = debounce(() => this.load(), PAUSE_MS);

  static ofBusinesses = (api) =>
    new ListStore(async (query) =>
      query.q?.trim().length >= QUERY_LENGTH.min ? api.search(query) : {},
    );

  constructor(fetch, filters = {}) {
    this.filters = filters;
    this.result = new Loadable(async () => {
      const { filters, page } = this;
      const reply = await fetch({ ...withoutBlanks(filters), page });
      return { ...reply, filters, page };
    });
    makeStore(this, { filters: observableRef });
  }

  get items() {
    return this.result.value?.items ?? [];
  }

  get total() {
    return this.result.value?.total ?? 0;
  }

  get lastPage() {
    return Math.max(1, Math.ceil(this.total / PAGE_SIZE));
  }

  /** Whether what is shown answers the filters as they now stand. */
  get isCurrent() {
    return !this.result.error && this.result.value?.filters === this.filters;
  }

  async load() {
    this.#loadSoon.cancel();
    await this.result.load();
    if (this.page > this.lastPage) await this.turnTo(this.lastPage);
  }

  filter(changes) {
    this.filterOnly({ ...this.filters, ...changes });
  }

  filterOnly(filters) {
    Object.assign(this, { filters, page: 1 });
    this.#loadSoon();
  }

  turnTo(page) {
    this.page = page;
    return this.load();
  }
}
