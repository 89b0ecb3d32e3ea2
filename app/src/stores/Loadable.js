import { observableRef, runInAction } from 'mobx';
import makeStore from './makeStore.js';

/** One value from the server. A slow answer never replaces a newer one. */
export default class Loadable {
  error = null;
  loading = false;
  value = undefined;
  #fetch;
  #current;

  constructor(fetch) {
    this.#fetch = fetch;
    makeStore(this, { error: observableRef, value: observableRef });
  }

  async load() {
    this.#current?.abort();
    this.#current = new AbortController();
    const { signal } = this.#current;
    this.error = null;
    this.loading = true;
    const outcome = await this.#fetch(signal).then(
      (value) => ({ value }),
      (error) => ({ error }),
    );
    if (signal.aborted) return;
    runInAction(() => Object.assign(this, outcome, { loading: false }));
  }

  /** Takes a value known by other means, and drops any answer on its way. */
  replace(value) {
    this.#current?.abort();
    Object.assign(this, { error: null, loading: false, value });
  }
}
