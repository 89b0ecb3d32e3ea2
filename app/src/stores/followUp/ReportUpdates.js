import { observableShallow, runInAction } from 'mobx';
import { MAX_REF_CODES_PER_POLL } from '../../../../rules/complaints.js';
import { bestEffort } from '../StorageStore.js';
import makeStore from '../makeStore.js';

export const hasNewMessage = ({ messagesRead = 0, messagesSent = 0 }) =>
  messagesSent > messagesRead;

/** Codes that may share a request: anonymous ones never go with named ones. */
function batchesOf(entries) {
  const batches = entries
    .filter(({ anonymous }) => anonymous === undefined)
    .map((entry) => [entry]);
  for (const kind of [true, false]) {
    const rest = entries.filter(({ anonymous }) => anonymous === kind);
    while (rest.length > 0)
      batches.push(rest.splice(0, MAX_REF_CODES_PER_POLL));
  }
  return batches;
}

/** Brings filed complaints up to date. Of the agency's messages, only a count is saved. */
export default class ReportUpdates {
  /** id -> `[{ at, from, text }]` */
  messages = new Map();
  #api;
  #book;

  constructor({ api, book }) {
    this.#api = api;
    this.#book = book;
    makeStore(this, { messages: observableShallow });
  }

  async fetchAll() {
    const filed = this.#book.entries.filter(({ refCode }) => refCode);
    for (const batch of batchesOf(filed)) await this.#fetchStatuses(batch);
    for (const { id } of filed.reverse()) await this.#fetchThread(id);
  }

  async fetchOne(id) {
    const entry = this.#book.byId.get(id);
    if (!entry?.refCode) return;
    await this.#fetchStatuses([entry]);
    await this.#fetchThread(id);
  }

  /** The server is not told. */
  markRead(id) {
    const { messagesSent } = this.#book.byId.get(id) ?? {};
    return this.#note(id, { messagesRead: messagesSent });
  }

  async #fetchStatuses(entries) {
    const { items } = await this.#api.complaintStatuses(
      entries.map(({ refCode }) => refCode),
    );
    for (const { id, refCode, status } of entries) {
      const found = items.find((item) => item.refCode === refCode);
      await this.#note(id, {
        lost: found ? undefined : true,
        status: found?.status ?? status,
      });
    }
  }

  async #fetchThread(id) {
    const entry = this.#book.byId.get(id);
    if (!entry?.followUpKey || entry.lost) return;
    const thread = await this.#api.complaintThread(entry).catch((error) => {
      // The report has been erased, or was filed before the server kept keys.
      if (![404, 410].includes(error.status)) throw error;
    });
    const { messages = [], outcome } = thread ?? {};
    runInAction(() => this.messages.set(id, messages));
    await this.#note(id, {
      messagesSent: messages.filter(({ from }) => from === 'agency').length,
      outcome: outcome ?? undefined,
    });
  }

  async #note(id, changes) {
    const entry = this.#book.byId.get(id);
    const isNews = Object.keys(changes).some((k) => entry?.[k] !== changes[k]);
    if (isNews) await bestEffort(this.#book.update(id, changes));
  }
}
