import { reaction } from 'mobx';
import { REPORT_KINDS } from '../../../rules/review.js';
import { MINUTE_MS } from '../../../rules/time.js';
import { Loadable, ToastStore } from '../../src/shared.js';
import ClaimsStore from './ClaimsStore.js';
import ListStore from './ListStore.js';
import QueueStore from './QueueStore.js';
import RouteStore, { reportHref } from './RouteStore.js';
import SelectionStore from './SelectionStore.js';

/** The stores of one sign-in. */
export default class DeskStores {
  constructor(session, pages) {
    const { api } = session;
    this.api = api;
    this.session = session;
    this.route = new RouteStore(pages);
    this.toast = new ToastStore();
    this.counts = new Loadable(api.counts);
    this.queue = new QueueStore(this);
    this.selection = new SelectionStore(this);
    this.claims = new ClaimsStore(this);
    this.audit = new ListStore(api.audit, { sort: 'newest' });
    this.statistics = new ListStore(({ page, ...query }) =>
      api.statistics(query),
    );
    this.businesses = ListStore.ofBusinesses(api);
  }

  refresh = () => Promise.all([this.counts.load(), this.queue.list.load()]);

  /** Opens a report of which only the id is known. */
  async openById(id) {
    const report = await Promise.any(
      REPORT_KINDS.map((kind) => this.api.report({ id, kind })),
    ).catch(() => null);
    if (report) this.route.go(reportHref(report));
    else this.toast.show('That report cannot be opened. It may be erased.');
  }

  /** Returns what stops it. */
  start() {
    const { counts, queue, route, selection, session } = this;
    const timer = setInterval(this.refresh, MINUTE_MS);
    addEventListener('hashchange', route.read);
    counts.load();
    const stops = [
      ...queue.follow(),
      reaction(() => queue.list.filters, selection.clear),
      reaction(
        () => counts.error?.code === 'reviewer_required',
        () => session.end('This account is no longer a reviewer.'),
      ),
      () => clearInterval(timer),
      () => removeEventListener('hashchange', route.read),
    ];
    return () => stops.forEach((stop) => stop());
  }
}
