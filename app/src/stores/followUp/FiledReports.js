import { compareStructural, observableShallow, runInAction } from 'mobx';
import { MAX_REF_CODES_PER_POLL } from '../../../../rules/complaints.js';
import { reportByCode } from '../../../../rules/followUp.js';
import { validate } from '../../../../rules/validate.js';
import { newId } from '../../device/ids.js';
import FormState from '../FormState.js';
import makeStore from '../makeStore.js';
import { bestEffort } from '../StorageStore.js';

export const hasNewMessage = ({ messagesRead = 0, messagesSent = 0 }) =>
  messagesSent > messagesRead;

const refusal = (code) =>
  Object.assign(new Error(`followUp.byCode.${code}`), { code });

/** Codes that may share a request: anonymous ones never go with named ones. */
function batchesOf(reports) {
  const batches = [];
  for (const kind of [true, false, undefined]) {
    const rest = reports.filter(({ anonymous }) => anonymous === kind);
    while (rest.length > 0)
      batches.push(rest.splice(0, MAX_REF_CODES_PER_POLL));
  }
  return batches;
}

/** What is saved of a thread. Of the agency's messages, that is only their number. */
function newsIn(thread, { anonymous, lastAdditionId }) {
  const { additionIds, createdAt, erased, messages, outcome, statuses, trial } =
    thread;
  return {
    // Until now, a report that was added by its code had only the time of adding.
    ...(anonymous === undefined && { createdAt }),
    anonymous: thread.anonymous,
    erased,
    lostAdditionId:
      erased || additionIds.includes(lastAdditionId)
        ? undefined
        : lastAdditionId,
    messagesSent: messages.filter(({ from }) => from === 'agency').length,
    outcome,
    statuses,
    trial,
  };
}

/** The reports on this device that have a reference code, and what the server says of them. */
export default class FiledReports {
  /** id -> `[{ at, from, text }]`, or null if the report's key does not open it. */
  messages = new Map();
  #needs;

  /** `needs` is `{ api, hide, isTrial, saved, storage }`. `hide(report)` holds one only in memory. */
  constructor(needs) {
    this.#needs = needs;
    makeStore(this, { messages: observableShallow });
  }

  get all() {
    return this.#needs.saved.all.filter(({ refCode }) => refCode);
  }

  /** For Home, which says nothing of a "Keep nothing" report. */
  get hasNewMessage() {
    return this.all.some(
      (report) => !report.keepNothing && hasNewMessage(report),
    );
  }

  /** Brings all of them up to date, or the one with this `id`. */
  async refresh(id) {
    await this.#needs.saved.load();
    const reports = this.all.filter((report) => !id || report.id === id);
    for (const batch of batchesOf(reports)) {
      for (const { news, report, thread } of await this.#fetch(batch)) {
        runInAction(() =>
          this.messages.set(report.id, thread?.messages ?? null),
        );
        await this.#update(report.id, news);
      }
    }
  }

  /** The server is not told. */
  markRead(id) {
    const { messagesSent } = this.#needs.saved.byId.get(id) ?? {};
    return this.#update(id, { messagesRead: messagesSent });
  }

  /** The form that finds a filed report. It gives what `onFound(report)` does. */
  newCodeForm(refCode, onFound) {
    return new FormState({
      check: (values) => validate(reportByCode, values),
      fieldByCode: { unknownCode: 'refCode', wrongKey: 'followUpKey' },
      initial: () => ({ followUpKey: '', keepNothing: false, refCode }),
      send: async (pair) => onFound(await this.#find(pair)),
    });
  }

  /** Lists a report that was found by its code. Resolves to its id. */
  async add(report, keepNothing) {
    const { hide, saved, storage } = this.#needs;
    const isPrivate = keepNothing || report.keepNothing || storage.keepsNothing;
    await (isPrivate ? hide(report) : saved.add(report)).catch(() => {
      throw new Error('followUp.notSaved');
    });
    return report.id;
  }

  async #find({ followUpKey, refCode }) {
    const report = this.all.find((each) => each.refCode === refCode) ?? {
      createdAt: new Date().toISOString(),
      id: newId(),
      kind: 'complaint',
      refCode,
      trial: this.#needs.isTrial(),
    };
    const asked = { ...report, ...(followUpKey && { followUpKey }) };
    const [{ news, thread }] = await this.#fetch([asked]);
    if (news.lost) throw refusal('unknownCode');
    if (followUpKey && !thread) throw refusal('wrongKey');
    return { ...asked, ...news };
  }

  async #fetch(reports) {
    const { api } = this.#needs;
    const of = ({ refCode }, items) =>
      items.find((item) => item.refCode === refCode);
    const statuses = await api.complaintStatuses(reports);
    const keyed = reports.filter(
      (each) => each.followUpKey && of(each, statuses),
    );
    const threads = keyed.length > 0 ? await api.complaintThreads(keyed) : [];
    return reports.map((report) => {
      const [found, thread] = [of(report, statuses), of(report, threads)];
      const news = {
        lost: !found,
        status: (thread ?? found ?? report).status,
        ...(thread && newsIn(thread, report)),
      };
      return { news, report, thread };
    });
  }

  async #update(id, changes) {
    const { saved } = this.#needs;
    const before = saved.byId.get(id);
    const isNews = Object.keys(changes).some(
      (name) => !compareStructural(before?.[name], changes[name]),
    );
    if (isNews) await bestEffort(saved.update(id, changes));
  }
}
