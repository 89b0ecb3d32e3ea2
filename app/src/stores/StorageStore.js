import pLimit from 'p-limit';
import { isSiteDataBlocked, memoryStorage } from '../device/siteData.js';
import deviceStorage, { jsonIn } from '../device/storage.js';
import makeStore from './makeStore.js';

/** For a write that is a convenience: what it holds is still in memory, or on the server. */
export const bestEffort = (write) => write.catch(() => {});

/**
 * The one storage below all stores, and the "Keep nothing" switch. While that is
 * on, `set` writes to memory, which `get` reads first. Calls run one at a time,
 * so that an older write never lands on top of a newer one.
 */
export default class StorageStore {
  keepsNothing = false;
  #device;
  #inTurn = pLimit(1);
  #memory = jsonIn(memoryStorage());

  constructor(device = deviceStorage) {
    this.#device = device;
    makeStore(this);
  }

  /** True if the browser lets nothing outlast the page. */
  get isBlocked() {
    return isSiteDataBlocked;
  }

  /** True if what is `set` now will be gone once the app is closed. */
  get isMemoryOnly() {
    return this.keepsNothing || this.isBlocked;
  }

  keepNothing() {
    this.keepsNothing = true;
  }

  /** Turns the switch off, and drops all that was written while it was on. */
  forget() {
    this.keepsNothing = false;
    return this.#inTurn(() => {
      this.#memory = jsonIn(memoryStorage());
    });
  }

  entries(prefix) {
    return this.#inTurn(async () => [
      ...new Map([
        ...(await this.#device.entries(prefix)),
        ...(await this.#memory.entries(prefix)),
      ]),
    ]);
  }

  get(key) {
    return this.#inTurn(
      async () => (await this.#memory.get(key)) ?? this.#device.get(key),
    );
  }

  set(key, value) {
    return this.keepsNothing
      ? this.#inTurn(() => this.#memory.set(key, value))
      : this.setOnDevice(key, value);
  }

  /** The one way past the switch: for a submitted report until it is sent, and the wait after an ordinary one. */
  setOnDevice(key, value) {
    return this.#inTurn(() => this.#device.set(key, value));
  }

  /** Changes a value where it is stored. Resolves to the new value, or to null if it is gone. */
  update(key, changes) {
    return this.#inTurn(async () => {
      for (const place of [this.#memory, this.#device]) {
        const before = await place.get(key);
        if (before === null) continue;
        await place.set(key, { ...before, ...changes });
        return place.get(key);
      }
      return null;
    });
  }

  remove(...keys) {
    return this.#inTurn(async () => {
      await this.#memory.remove(...keys);
      await this.#device.remove(...keys);
    });
  }

  /** While the switch is on, moves a value that was saved earlier into memory. */
  async unsave(key) {
    if (!this.keepsNothing) return;
    await this.#inTurn(async () => {
      const value =
        (await this.#memory.get(key)) ?? (await this.#device.get(key));
      if (value !== null) await this.#memory.set(key, value);
      await this.#device.remove(key);
    });
  }
}
