import Loadable from './Loadable.js';
import makeStore from './makeStore.js';

/** Complaints made on this device and the account's breach reports, as one list. */
export default class MyReportsStore {
  /** True while breach reports wait for a pull, to keep a complaint untraceable. */
  breachReportsHeld = false;
  #complaints;
  #poll;
  #session;

  constructor({ complaints, session }) {
    this.#complaints = complaints;
    this.#poll = new Loadable(complaints.book.pollStatuses);
    this.#session = session;
    makeStore(this);
  }

  get #breachReports() {
    return this.#session.accountStores?.breachReports;
  }

  get entries() {
    return [
      ...this.#complaints.book.entries,
      ...(this.#breachReports?.entries ?? []),
    ].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }

  get loading() {
    return this.#poll.loading || Boolean(this.#breachReports?.list.loading);
  }

  get stale() {
    const accountError =
      this.#session.signedIn && this.#breachReports.list.error;
    return Boolean(this.#poll.error || accountError);
  }

  /** A signed-in request just after a complaint would tell the server who made it. */
  open({ afterComplaint } = {}) {
    return this.#load(
      afterComplaint || this.#complaints.queue.isRecentlyActive(),
    );
  }

  refresh() {
    this.#complaints.queue.flush();
    return this.#load(false);
  }

  async remove(entry) {
    if (entry.kind === 'breach') this.#breachReports.hide(entry);
    else await this.#complaints.book.remove(entry.id);
  }

  async #load(quietly) {
    const { signedIn } = this.#session;
    this.breachReportsHeld = signedIn && quietly;
    await Promise.all([
      this.#poll.load(),
      signedIn && !quietly && this.#breachReports.list.load(),
    ]);
  }
}
