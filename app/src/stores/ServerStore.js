import { runInAction } from 'mobx';
import { DEFAULT_BREACH_CHANNEL } from '../../../rules/regulator.js';
import { bestEffort } from './StorageStore.js';
import Loadable from './Loadable.js';
import makeStore from './makeStore.js';

const KEY = 'server';

/** What the server last said of itself, and whether it answers now. */
export default class ServerStore {
  /** What the system says of the network, which may be wrong. */
  seemsOffline = false;
  unreachable = false;
  #health;
  #storage;
  #waiting = new Set();

  constructor({ api, storage }) {
    this.#storage = storage;
    this.#health = new Loadable(async () => {
      const { warnings, ...facts } = await api.health();
      bestEffort(storage.set(KEY, facts));
      return facts;
    });
    makeStore(this);
  }

  /** Undefined until the server has answered once. */
  get facts() {
    return this.#health.value;
  }

  get checking() {
    return this.#health.loading;
  }

  get breachChannel() {
    return this.facts?.breachChannel ?? DEFAULT_BREACH_CHANNEL;
  }

  async restore() {
    this.#health.replace(await this.#storage.get(KEY));
  }

  async check() {
    await this.#health.load();
    // A newer check has the last word.
    if (this.checking) return;
    runInAction(() => (this.unreachable = Boolean(this.#health.error)));
    if (!this.unreachable) this.#waiting.forEach((retry) => retry());
  }

  /** For a timer: checks only while the server is down or someone waits for it. */
  checkIfNeeded() {
    const isInDoubt = this.unreachable || this.#waiting.size > 0;
    if (isInDoubt && !this.checking) this.check();
  }

  /** Calls `retry` each time that the server is found to answer. Returns its stop. */
  whenReachable(retry) {
    this.#waiting.add(retry);
    return () => this.#waiting.delete(retry);
  }
}
