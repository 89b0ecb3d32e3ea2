import { observableShallow, runInAction } from 'mobx';
import makeStore from '../makeStore.js';

const PREFIX = 'complaint:';

export const photosOf = ({ unsent }) => unsent?.form.photos ?? [];

/**
 * What storage holds of submitted reports and additions, one key each, so that a
 * report leaves the outbox and is filed in one write. Every change is made to
 * what is stored, since another tab may have got there first.
 *
 * - All have `id`, `kind` (complaint or addition), `createdAt`, `status`, and
 *   `anonymous` if that is known. One that is `keepNothing` has no `place`,
 *   `businessId` or `category`. An addition has a `reportId`.
 * - In the outbox, `status` is queued, failed (with `errors`) or cancelling.
 *   `unsent` is `{ fields, form }`: what to send, and the form's values.
 *   `mayHaveArrived` is false while the server is known not to have it.
 *   `heldUntil` is PrivacyDelay's.
 * - A filed report has a `refCode`, and what FiledReports has learned of it.
 */
export default class SavedReports {
  byId = new Map();
  #storage;

  constructor(storage) {
    this.#storage = storage;
    makeStore(this, { byId: observableShallow });
  }

  /** Oldest first. */
  get all() {
    return [...this.byId.values()].sort(
      (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
    );
  }

  additionsTo(id) {
    return this.all.filter(({ reportId }) => reportId === id);
  }

  async load() {
    const stored = await this.#storage.entries(PREFIX);
    runInAction(() => this.byId.replace(stored.map(([, e]) => [e.id, e])));
  }

  async read(id) {
    return this.#show(id, await this.#storage.get(PREFIX + id));
  }

  /** Saves it on the device, whatever "Keep nothing" says. */
  async add(entry) {
    await this.#storage.setOnDevice(PREFIX + entry.id, entry);
    this.#show(entry.id, entry);
  }

  /** While "Keep nothing" is on, takes it off the device and holds it in memory. */
  async hold(entry) {
    await this.#storage.set(PREFIX + entry.id, entry);
    await this.#storage.unsave(PREFIX + entry.id);
    this.#show(entry.id, entry);
  }

  /** Resolves to the entry, or to null if it has been removed. */
  async update(id, changes) {
    return this.#show(id, await this.#storage.update(PREFIX + id, changes));
  }

  async remove(id) {
    await this.#storage.remove(PREFIX + id);
    this.#show(id, null);
  }

  #show(id, entry) {
    runInAction(() =>
      entry ? this.byId.set(id, entry) : this.byId.delete(id),
    );
    return entry;
  }
}
