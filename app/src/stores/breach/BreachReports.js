import { observableRef, runInAction } from 'mobx';
import { bestEffort } from '../StorageStore.js';
import Loadable from '../Loadable.js';
import makeStore from '../makeStore.js';
import PagedList from '../PagedList.js';
import AddendumDrafts from './AddendumDrafts.js';

const KEY = 'account:breachReports';
const MOST_SAVED = 200;

/** What a list shows of a report, and a device keeps. Its text stays on the server. */
function summaryOf(report) {
  return {
    address: report.address,
    awaitsAnswer: report.awaitsAnswer,
    confirmationEmailState: report.confirmationEmailState,
    createdAt: report.submittedAt,
    filerName: report.filerName,
    id: report.id,
    kind: 'breach',
    occurredAt: report.occurredAt,
    place: report.tradeName,
    refCode: report.refCode,
    status: report.status,
    timeZone: report.timeZone,
    trial: report.trial,
  };
}

/** The account's reports for one permit, or for all. */
class ReportsByPremises {
  pages;
  permitNumber = undefined;
  #api;

  constructor({ api }) {
    this.#api = api;
    this.pages = new PagedList(async (page) => {
      const { permitNumber } = this;
      const reply = await api.breachReports({ page, permitNumber });
      return { ...reply, items: reply.items.map(summaryOf) };
    });
    makeStore(this);
  }

  show(permitNumber) {
    this.permitNumber = permitNumber;
    this.pages.clear();
    return this.pages.load();
  }

  csv() {
    return this.#api.breachReportsCsv({ permitNumber: this.permitNumber });
  }
}

/** The account's breach of peace reports. The newest are saved, to be listed offline. */
export default class BreachReports {
  addenda;
  byPremises;
  /** Newest first. */
  entries = [];
  list;
  /** Counts resends, so that a view looks again at a pending confirmation. */
  resends = 0;
  #api;
  #receipts = new Map();
  #records = new Map();
  #storage;

  constructor({ account, api, storage }) {
    this.#api = api;
    this.#storage = storage;
    this.addenda = new AddendumDrafts({ account, api, reports: this, storage });
    this.byPremises = new ReportsByPremises({ api });
    this.list = new PagedList(async (page, signal) => {
      const reply = await api.breachReports({ page });
      if (!signal.aborted) this.#takePage(page, reply.items.map(summaryOf));
      return reply;
    });
    makeStore(this, { entries: observableRef });
  }

  async restore() {
    const saved = await this.#storage.get(KEY);
    runInAction(() => (this.entries = saved?.reports ?? []));
    await this.addenda.restore();
  }

  forget() {
    this.list.clear();
    this.entries = [];
    return this.#storage.remove(KEY);
  }

  /** The whole report, as a Loadable. */
  recordOf(id) {
    if (!this.#records.has(id)) {
      this.#records.set(id, new Loadable(() => this.#fetch(id)));
    }
    return this.#records.get(id);
  }

  /** What the server answered when this device filed the report. */
  receiptOf(id) {
    return this.#receipts.get(id);
  }

  /** Updates a record with no sign of loading or of failure. */
  async refresh(id) {
    const report = await bestEffort(this.#fetch(id));
    if (report) this.recordOf(id).replace(report);
  }

  async resend(id) {
    this.recordOf(id).replace(await this.#api.resendConfirmation(id));
    runInAction(() => (this.resends += 1));
  }

  /** Lists a report that has just been filed. */
  add(report) {
    this.#receipts.set(report.id, report);
    const others = this.entries.filter(({ id }) => id !== report.id);
    this.#keep([summaryOf(report), ...others]);
  }

  #takePage(page, summaries) {
    const all = page === 1 ? summaries : [...this.entries, ...summaries];
    this.#keep([...new Map(all.map((one) => [one.id, one])).values()]);
  }

  async #fetch(id) {
    const report = await this.#api.breachReport(id);
    this.#keep(
      this.entries.map((entry) =>
        entry.id === id ? summaryOf(report) : entry,
      ),
    );
    return report;
  }

  #keep(entries) {
    runInAction(() => (this.entries = entries));
    const reports = entries.slice(0, MOST_SAVED);
    bestEffort(this.#storage.set(KEY, { reports }));
  }
}
