import { observableShallow, runInAction } from 'mobx';
import { MAX_REF_CODES_PER_POLL } from '../../../../rules/complaints.js';
import { bestEffort } from '../inOrder.js';
import makeStore from '../makeStore.js';

const PREFIX = 'complaint:';

/**
 * The complaints made on this device, one storage key each:
 * `{ id, kind, createdAt, anonymous, category, place, status, refCode, trial }`.
 * Until the server has it, an entry also holds `unsent: { fields, form }`: what
 * to send, and the form's values, with the names of its photos.
 */
export default class ComplaintBook {
  byId = new Map();
  #api;
  #photos;
  #storage;

  constructor({ api, photos, storage }) {
    this.#api = api;
    this.#photos = photos;
    this.#storage = storage;
    makeStore(this, { byId: observableShallow });
  }

  get entries() {
    return [...this.byId.values()];
  }

  get queued() {
    return this.entries.filter(({ status }) => status === 'queued');
  }

  get failed() {
    return this.entries.filter(({ status }) => status === 'failed');
  }

  async restore() {
    const stored = await this.#storage.entries(PREFIX);
    runInAction(() => stored.forEach(([, e]) => this.byId.set(e.id, e)));
  }

  /** Takes the stored entry, which another browser tab may have sent or removed. */
  async reread(id) {
    const entry = await this.#storage.get(PREFIX + id);
    runInAction(() =>
      entry ? this.byId.set(id, entry) : this.byId.delete(id),
    );
    return entry;
  }

  /** Rejects, changing nothing, if the entry cannot be saved. */
  async put(entry) {
    await this.#storage.set(PREFIX + entry.id, entry);
    runInAction(() => this.byId.set(entry.id, entry));
  }

  /** An entry that the user has removed stays removed. */
  async update(id, changes) {
    if (!this.byId.has(id)) return;
    const entry = { ...this.byId.get(id), ...changes };
    this.byId.set(id, entry);
    await this.#storage.set(PREFIX + id, entry);
  }

  async remove(id) {
    const entry = this.byId.get(id);
    this.byId.delete(id);
    try {
      await this.#storage.remove(PREFIX + id);
    } catch (error) {
      runInAction(() => this.byId.set(id, entry));
      throw error;
    }
    await this.deletePhotosOf(entry);
  }

  deletePhotosOf({ unsent }) {
    const names = unsent?.form.photos ?? [];
    return bestEffort(Promise.all(names.map(this.#photos.deletePhoto)));
  }

  /** Anonymous codes never share a request with named ones. */
  async pollStatuses() {
    for (const anonymous of [true, false]) {
      const open = this.entries.filter(
        (e) => e.refCode && e.status !== 'closed' && e.anonymous === anonymous,
      );
      while (open.length > 0) {
        await this.#poll(open.splice(0, MAX_REF_CODES_PER_POLL));
      }
    }
  }

  async #poll(entries) {
    const { items } = await this.#api.complaintStatuses(
      entries.map(({ refCode }) => refCode),
    );
    for (const { refCode, status } of items) {
      const entry = entries.find((each) => each.refCode === refCode);
      if (entry && entry.status !== status) {
        await bestEffort(this.update(entry.id, { status }));
      }
    }
  }
}
