import { autorun, reaction } from 'mobx';
import { REPORT_KINDS } from '../../../rules/review.js';
import { texasDay } from '../../../rules/time.js';
import { makeStore, shareFile } from '../../src/shared.js';
import ListStore, { withoutBlanks } from './ListStore.js';
import VIEWS from './queueViews.js';
import { hrefOf, reportHref } from './RouteStore.js';

// Someone who asks by one of these means closed reports too.
const LOOKUPS = ['businessId', 'caseNumber', 'outcome', 'q', 'status'];

/** The list of reports, and which of them is open beside it. */
export default class QueueStore {
  list;
  #desk;

  constructor(desk) {
    this.#desk = desk;
    this.list = new ListStore(
      ({ page }) => desk.api.reports({ ...this.query, page }),
      { sort: 'priority' },
    );
    makeStore(this);
  }

  get view() {
    const filters = withoutBlanks(this.list.filters);
    const isLookup = LOOKUPS.some((name) => name in filters);
    return filters.view ?? (isLookup ? 'all' : 'open');
  }

  get query() {
    const { businessName, view, ...filters } = withoutBlanks(this.list.filters);
    return { ...VIEWS[this.view].query(this.#desk.session.email), ...filters };
  }

  /** How many filters are set, besides the search and the view. */
  get filterCount() {
    const { businessName, q, sort, view, ...others } = this.list.filters;
    return Object.keys(withoutBlanks(others)).length;
  }

  /** The open report's `{ kind, id }`. It need not be in the list. */
  get current() {
    const { page, parts } = this.#desk.route;
    const [kind, id] = parts;
    const isReport = page === 'queue' && REPORT_KINDS.includes(kind) && id;
    return isReport ? { id, kind } : undefined;
  }

  get position() {
    return this.list.items.findIndex(({ id }) => id === this.current?.id);
  }

  filter(changes) {
    const isLookup = LOOKUPS.some((name) => name in changes);
    this.list.filter({ ...(isLookup && { view: undefined }), ...changes });
  }

  clearFilters() {
    this.list.filterOnly({ sort: this.list.filters.sort });
  }

  showBusiness({ id, tradeName }) {
    this.clearFilters();
    this.filter({ businessId: id, businessName: tradeName });
    this.#desk.route.go(hrefOf('queue'));
  }

  open(report) {
    const { route } = this.#desk;
    if (route.page !== 'queue') return;
    route.replace(report ? reportHref(report) : hrefOf('queue'));
  }

  /** Opens the next report (1) or the one before (-1), on whichever page it is. */
  async step(by) {
    const { list, position } = this;
    const page = list.page + by;
    const neighbor = list.items[position < 0 ? 0 : position + by];
    if (neighbor) return this.open(neighbor);
    if (list.result.loading || page < 1 || page > list.lastPage) return;
    await list.turnTo(page);
    this.open(list.items.at(by > 0 ? 0 : -1));
  }

  /** Moves on from a report that was just closed, if it is the list's open one. */
  async leave({ id }) {
    const { list, position } = this;
    const isOpen = () => position >= 0 && this.current?.id === id;
    if (isOpen() && list.items[position + 1]) this.step(1);
    await this.#desk.refresh();
    if (!isOpen()) return;
    if (this.position >= 0) await this.step(1);
    else this.open(list.items[position] ?? list.items[0]);
  }

  async export({ reporter }) {
    const text = await this.#desk.api.reportsCsv({ ...this.query, reporter });
    const name = `reports-${texasDay(Date.now())}.csv`;
    await shareFile({ name, text, type: text.type });
  }

  /** Keeps a report of the list open. Returns what stops that. */
  follow() {
    const { list } = this;
    return [
      reaction(
        () => list.result.value,
        ({ filters, page }, before) => {
          const isOther = filters !== before?.filters || page !== before.page;
          if (before && isOther && this.position < 0) this.open(list.items[0]);
        },
      ),
      autorun(() => {
        const isEmpty = this.#desk.route.page === 'queue' && !this.current;
        if (isEmpty && list.isCurrent && list.items[0]) {
          this.open(list.items[0]);
        }
      }),
    ];
  }
}
