import { autorun, reaction } from 'mobx';
import { REPORT_KINDS } from '../../../rules/review.js';
import { makeStore } from '../../src/shared.js';
import ListStore, { withoutBlanks } from './ListStore.js';
import { hrefOf, reportHref } from './RouteStore.js';

const openTab = (title, count, query = () => ({})) => ({
  count,
  query: (email) => ({ open: true, ...query(email) }),
  title,
});

/** The queue's ready-made lists. `count` reads the reply of /admin/queue. */
export const TABS = {
  open: openTab('Open', ({ open }) => open),
  urgent: openTab(
    'Urgent',
    ({ byPriority }) => byPriority.urgent,
    () => ({ priority: 'urgent' }),
  ),
  mine: openTab(
    'Mine',
    ({ mine }) => mine,
    (assignee) => ({ assignee }),
  ),
  unassigned: openTab(
    'Unassigned',
    ({ unassigned }) => unassigned,
    () => ({ assigned: false }),
  ),
  unread: openTab(
    'Added to',
    ({ unread }) => unread,
    () => ({ unread: true }),
  ),
  late: openTab(
    'Filed late',
    ({ late }) => late,
    () => ({ late: true }),
  ),
  fights: openTab(
    'Unreported fights',
    ({ unreportedFights }) => unreportedFights,
    () => ({ unreportedFight: true }),
  ),
  all: { query: () => ({}), title: 'All' },
};

// Someone who asks by one of these means closed reports too.
const LOOKUPS = ['businessId', 'caseNumber', 'outcome', 'q', 'status'];

// Narrower than this, layout.css puts an open report above the list.
const hasTwoPanes = () => matchMedia('(width >= 1000px)').matches;

/** The list of reports, and which of them is open beside it. */
export default class QueueStore {
  list;
  /** The ids that stood above the open report when it was last in the list. */
  #above = new Set();
  #desk;

  constructor(desk) {
    this.#desk = desk;
    this.list = new ListStore(
      ({ businessId, page }) =>
        desk.api.reports({
          ...this.query,
          group: businessId ? undefined : 'business',
          page,
        }),
      { filters: { sort: 'priority' }, keptAs: 'desk.queue' },
    );
    makeStore(this);
  }

  get tab() {
    const filters = withoutBlanks(this.list.filters);
    const isLookup = LOOKUPS.some((name) => name in filters);
    return filters.tab ?? (isLookup ? 'all' : 'open');
  }

  /** What the reviewer has asked for, apart from the tab. */
  get filters() {
    const { businessName, tab, ...filters } = withoutBlanks(this.list.filters);
    return filters;
  }

  get query() {
    const ofTab = TABS[this.tab].query(this.#desk.session.email);
    return { ...ofTab, ...this.filters };
  }

  /** How many filters are set in the panel. */
  get filterCount() {
    const { businessId, night, q, sort, ...others } = this.filters;
    return Object.keys(others).length;
  }

  /** How many reports match. A row may stand for many. */
  get reportTotal() {
    return this.list.value?.reportTotal ?? 0;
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
    this.list.filter({ ...(isLookup && { tab: undefined }), ...changes });
  }

  clearFilters() {
    this.list.filterOnly({ sort: this.list.filters.sort });
  }

  /** Narrows the list as it stands to the reports that one row stands for. */
  openGroup(businessId, businessName) {
    const { tab } = this;
    // A row never stands for a breach report, so none is selected along with it.
    this.list.filter({ businessId, businessName, kind: 'complaint', tab });
  }

  leaveBusiness() {
    const { businessId, businessName, kind, night, ...others } =
      this.list.filters;
    this.list.filterOnly(others);
  }

  /** Goes to all of a business's reports, or those of them that fit `filters`. */
  showBusiness(businessId, businessName, filters) {
    const { sort } = this.list.filters;
    this.list.filterOnly({ ...filters, businessId, businessName, sort });
    this.#desk.route.go(hrefOf('queue'));
  }

  open(report) {
    const { refresher, route } = this.#desk;
    if (route.page !== 'queue') return;
    if (report && report.id === this.current?.id) refresher.refresh();
    else route.replace(report ? reportHref(report) : hrefOf('queue'));
  }

  /**
   * Opens the next report (1) or the one before (-1), on whichever page it is.
   * A report that has left the list counts from where it stood.
   */
  async step(by) {
    const { list, position } = this;
    const gap = list.items.findLastIndex(({ id }) => this.#above.has(id)) + 1;
    const index = position < 0 ? gap + Math.min(by, 0) : position + by;
    if (list.items[index]) return this.open(list.items[index]);
    const page = list.page + by;
    if (!list.isCurrent || page < 1 || page > list.lastPage) return;
    await list.turnTo(page);
    this.open(list.items.at(by > 0 ? 0 : -1));
  }

  /** Keeps a report of the list open beside it. Returns what stops that. */
  start() {
    const { list } = this;
    const first = () => (hasTwoPanes() ? list.items[0] : undefined);
    return [
      reaction(
        () => list.value,
        (now, before) => {
          if (!now || !before || this.position >= 0) return;
          const isOther =
            now.filters !== before.filters || now.page !== before.page;
          if (isOther) this.open(first());
        },
      ),
      autorun(() => {
        const isEmpty = this.#desk.route.page === 'queue' && !this.current;
        if (isEmpty && list.isCurrent && first()) this.open(first());
      }),
      autorun(() => {
        if (this.position < 0) return;
        const above = list.items.slice(0, this.position);
        this.#above = new Set(above.map(({ id }) => id));
      }),
    ];
  }
}
