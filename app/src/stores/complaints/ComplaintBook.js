import { observableShallow, runInAction } from 'mobx';
import { bestEffort } from '../StorageStore.js';
import makeStore from '../makeStore.js';

const PREFIX = 'complaint:';

export const photosOf = ({ unsent }) => unsent?.form.photos ?? [];

/**
 * The complaints on this device and their unsent additions, one storage key each.
 * docs/my-reports.md lists an entry's fields. Until the server has it, an entry
 * holds `unsent: { fields, form }`: what to send, and the form's values, with the
 * names of its photos. An entry that is `inMemoryOnly` ends with the app.
 */
export default class ComplaintBook {
  byId = new Map();
  #photos;
  #storage;

  constructor({ photos, storage }) {
    this.#photos = photos;
    this.#storage = storage;
    makeStore(this, { byId: observableShallow });
  }

  /** Complaints and additions, oldest first. */
  get all() {
    return [...this.byId.values()].sort(
      (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
    );
  }

  get entries() {
    return this.all.filter(({ kind }) => kind === 'complaint');
  }

  get queued() {
    return this.all.filter(({ status }) => status === 'queued');
  }

  get failed() {
    return this.all.filter(({ status }) => status === 'failed');
  }

  get photoNames() {
    return this.all.flatMap(photosOf);
  }

  additionsTo(id) {
    return this.all.filter(({ reportId }) => reportId === id);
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
    await this.#save(entry);
    runInAction(() => this.byId.set(entry.id, entry));
  }

  /** An entry that the user has removed stays removed. */
  async update(id, changes) {
    if (!this.byId.has(id)) return;
    const entry = { ...this.byId.get(id), ...changes };
    this.byId.set(id, entry);
    await this.#save(entry);
  }

  async remove(id) {
    const entry = this.byId.get(id);
    if (!entry) return;
    this.byId.delete(id);
    try {
      await this.#storage.remove(PREFIX + id);
    } catch (error) {
      runInAction(() => this.byId.set(id, entry));
      throw error;
    }
    await this.deletePhotosOf(entry);
  }

  deletePhotosOf(entry) {
    return bestEffort(
      Promise.all(photosOf(entry).map((n) => this.#photos.deletePhoto(n))),
    );
  }

  #save(entry) {
    return entry.inMemoryOnly
      ? this.#storage.remove(PREFIX + entry.id)
      : this.#storage.set(PREFIX + entry.id, entry);
  }
}
