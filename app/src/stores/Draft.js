import {
  actionBound,
  makeObservable,
  observable,
  runInAction,
  toJS,
} from 'mobx';
import FormState from './FormState.js';

const asItIs = (values) => values;

/** A form that is saved at each edit. One that was only opened leaves nothing. */
export default class Draft {
  form;
  /** True while the last save was refused, as by a storage that is full. */
  saveFailed = false;
  #options;

  /**
   * Takes FormState's options, a `storage` and a `key`. `toStored(values)` and
   * `fromStored(stored)` are for a record that is more, or less, than the values.
   */
  constructor({ fromStored = asItIs, toStored = asItIs, ...options }) {
    this.#options = { ...options, fromStored, toStored };
    this.form = new FormState({
      ...options,
      onChange: (changes) => {
        options.onChange?.(changes);
        this.save();
      },
    });
    // Not makeStore, which allows no subclass.
    makeObservable(this, {
      discard: actionBound,
      restore: actionBound,
      save: actionBound,
      saveFailed: observable,
    });
  }

  get started() {
    return this.form.isEntered;
  }

  /** Makes the form what is stored, which may be nothing. */
  async restore() {
    const { fromStored, key, storage } = this.#options;
    const stored = await storage.get(key);
    runInAction(() => {
      this.form.restore(stored && fromStored(stored));
      this.saveFailed = false;
    });
  }

  /** Never rejects: see `saveFailed`. */
  async save() {
    const { key, storage, toStored } = this.#options;
    const write = this.started
      ? storage.set(key, toStored(toJS({ ...this.form.values })))
      : storage.remove(key);
    const failed = await write.then(
      () => false,
      () => true,
    );
    runInAction(() => (this.saveFailed = failed));
  }

  /** Empties the form, and deletes what is stored. */
  discard() {
    this.form.reset();
    return this.save();
  }
}
