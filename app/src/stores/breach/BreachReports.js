import { observableRef, runInAction } from 'mobx';
import { bestEffort } from '../inOrder.js';
import Loadable from '../Loadable.js';
import makeStore from '../makeStore.js';

const KEY = 'account:breachReports';
// After filing or resending, how long to wait before each look at the e-mail's state.
const FOLLOW_UP_MS = [500, 1500, 3000, 10_000, 20_000];

/** What My Reports shows. The report's text stays on the server. */
const summaryOf = (report) => ({
  canResend: report.canResend,
  confirmationEmailState: report.confirmationEmailState,
  createdAt: report.submittedAt ?? new Date().toISOString(),
  filerName: report.filerName,
  id: report.id,
  kind: 'breach',
  place: report.tradeName,
  refCode: report.refCode,
  status: report.status ?? 'submitted',
  timeZone: report.timeZone,
  trial: report.trial,
});

/** The account's breach of peace reports, saved so that they can be read offline. */
export default class BreachReports {
  hiddenIds = [];
  list;
  #api;
  #followUp;
  #storage;

  constructor({ api, storage }) {
    this.#api = api;
    this.#storage = storage;
    this.list = new Loadable(async (signal) => {
      const reports = (await api.breachReports()).items.map(summaryOf);
      if (!signal.aborted) this.#save(reports);
      return reports;
    });
    makeStore(this, { hiddenIds: observableRef });
  }

  get entries() {
    return (this.list.value ?? []).filter(
      ({ id }) => !this.hiddenIds.includes(id),
    );
  }

  async restore() {
    const { hiddenIds = [], reports } = (await this.#storage.get(KEY)) ?? {};
    this.list.replace(reports);
    runInAction(() => (this.hiddenIds = hiddenIds));
  }

  add(report) {
    const others = (this.list.value ?? []).filter(({ id }) => id !== report.id);
    this.list.replace([summaryOf(report), ...others]);
    this.#save();
    this.#follow(report.id);
  }

  async resend({ id }) {
    this.add(await this.#api.resendConfirmation(id));
  }

  /** Takes a report off this device's list until the next sign-in. */
  hide({ id }) {
    this.hiddenIds = [...this.hiddenIds, id];
    this.#save();
  }

  stopFollowing() {
    clearTimeout(this.#followUp);
    this.#followUp = undefined;
  }

  forget() {
    this.stopFollowing();
    this.list.replace(undefined);
    return this.#storage.remove(KEY);
  }

  #follow(id, [delay, ...later] = FOLLOW_UP_MS) {
    this.stopFollowing();
    if (!delay) return;
    const timer = setTimeout(async () => {
      await this.list.load();
      const report = this.list.value?.find((each) => each.id === id);
      if (
        timer === this.#followUp &&
        report?.confirmationEmailState === 'pending'
      ) {
        this.#follow(id, later);
      }
    }, delay);
    this.#followUp = timer;
  }

  #save(reports = this.list.value) {
    bestEffort(this.#storage.set(KEY, { hiddenIds: this.hiddenIds, reports }));
  }
}
