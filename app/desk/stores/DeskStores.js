import { reaction } from 'mobx';
import { askBeforeUnload, Loadable, ToastStore } from '../../src/shared.js';
import ClaimsStore from './ClaimsStore.js';
import EntryStore from './EntryStore.js';
import ListStore from './ListStore.js';
import QueueStore from './QueueStore.js';
import Refresher from './Refresher.js';
import ReleaseStore from './ReleaseStore.js';
import RouteStore from './RouteStore.js';
import SelectionStore from './SelectionStore.js';
import UndoStore from './UndoStore.js';

/** The stores of one sign-in. */
export default class DeskStores {
  constructor(session, pages) {
    const { api } = session;
    this.api = api;
    this.session = session;
    this.route = new RouteStore(pages);
    this.refresher = new Refresher();
    this.toast = new ToastStore();
    /** The queue's counts, with the reviewer's role and counties. */
    this.summary = new Loadable(api.summary);
    this.queue = new QueueStore(this);
    this.selection = new SelectionStore(this);
    this.undo = new UndoStore(this);
    this.entry = new EntryStore(this);
    this.release = new ReleaseStore(this);
    this.claims = new ClaimsStore(this);
    this.audit = new ListStore(api.audit, {
      filters: { sort: 'newest' },
      keptAs: 'desk.audit',
    });
    this.statistics = new ListStore(
      ({ page, ...query }) => api.statistics(query),
      { keptAs: 'desk.statistics' },
    );
    this.businesses = ListStore.ofBusinesses(api);
  }

  get isSupervisor() {
    return Boolean(this.summary.value?.supervisor);
  }

  /** Whether leaving would lose something that is only in memory. */
  get hasUnsaved() {
    return (
      this.session.drafts.size > 0 ||
      this.release.steps.length > 0 ||
      this.claims.letters.length > 0
    );
  }

  /** Returns what stops it. */
  start() {
    const { queue, refresher, release, route, selection, session, summary } =
      this;
    addEventListener('hashchange', route.read);
    const stops = [
      ...queue.start(),
      refresher.start(),
      refresher.watch(summary),
      reaction(() => queue.list.filters, selection.clear),
      reaction(() => queue.tab, summary.load),
      reaction(
        () => summary.error?.code === 'reviewer_required',
        () => session.end('This account is no longer a reviewer.'),
      ),
      askBeforeUnload(() => this.hasUnsaved),
      () => removeEventListener('hashchange', route.read),
      () => release.show(null),
    ];
    return () => stops.forEach((stop) => stop());
  }
}
