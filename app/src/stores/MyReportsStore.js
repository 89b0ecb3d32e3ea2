import AdditionDraft from './followUp/AdditionDraft.js';
import codeForm from './followUp/codeForm.js';
import ReportUpdates from './followUp/ReportUpdates.js';
import { bestEffort } from './StorageStore.js';
import Loadable from './Loadable.js';
import makeStore from './makeStore.js';

/** Complaints on this device and the account's breach reports, as one list. */
export default class MyReportsStore {
  updates;
  #needs;
  #poll;

  /** `needs` is `{ api, book, directory, photos, queue, session }`. */
  constructor(needs) {
    this.#needs = needs;
    this.updates = new ReportUpdates(needs);
    this.#poll = new Loadable(this.updates.fetchAll);
    makeStore(this);
  }

  /** The pages of breach reports, while someone is signed in. */
  get breachList() {
    const { accountStores, signedIn } = this.#needs.session;
    return signedIn ? accountStores.breachReports.list : undefined;
  }

  get entries() {
    const { book, session } = this.#needs;
    return [
      ...book.entries,
      ...(session.accountStores?.breachReports.entries ?? []),
    ].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }

  get loading() {
    return this.#poll.loading || Boolean(this.breachList?.loading);
  }

  /** Why the list may be behind the server. */
  get error() {
    return this.#poll.error ?? this.breachList?.error;
  }

  load() {
    return Promise.all([this.#poll.load(), this.breachList?.load()]);
  }

  refresh() {
    this.#needs.queue.flush();
    return this.load();
  }

  /** Also drops what the cache holds of its business, which would give it away. */
  async remove({ businessId, id, kind }) {
    const { directory, queue } = this.#needs;
    await queue.remove(id);
    if (kind === 'addition') return;
    await bestEffort(
      businessId ? directory.forget(businessId) : directory.clearCache(),
    );
  }

  /** Undefined if the report is no longer on the device. */
  newAddition(ids) {
    if (!this.#needs.book.byId.has(ids.reportId)) return undefined;
    return new AdditionDraft(this.#needs, ids);
  }

  newCodeForm(id) {
    const form = codeForm(this.#needs);
    form.reset({ refCode: this.#needs.book.byId.get(id)?.refCode ?? '' });
    return form;
  }

  newUpdateOf(id) {
    return new Loadable(() => this.updates.fetchOne(id));
  }
}
