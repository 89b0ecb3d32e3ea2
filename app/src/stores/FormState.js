import {
  compareStructural,
  observableRef,
  observableShallow,
  runInAction,
} from 'mobx';
import { isBlank } from '../../../rules/fields.js';
import makeStore from './makeStore.js';

/** A form's values, errors and submitting state. */
export default class FormState {
  errors = {};
  /** Why the last submit failed, when no field is to blame. */
  failure = null;
  /** Counts refused submits, so that the view can show the first error each time. */
  refusals = 0;
  /** The values that the form opened with. */
  opening;
  submitting = false;
  values;
  #options;

  /**
   * - `initial()` gives the values of an empty form.
   * - `check(values)` is a rule from rules/, and gives `{ value }` or `{ fields }`.
   * - `send(value)` does the work.
   * - `fieldByCode` puts a server's refusal beside a field.
   * - `onChange(changes)` follows each edit.
   * - `modes` names the values that only change what the form shows.
   */
  constructor(options) {
    this.#options = options;
    this.opening = options.initial();
    this.values = { ...this.opening };
    makeStore(this, {
      failure: observableRef,
      opening: observableRef,
      values: observableShallow,
    });
  }

  /** True if it holds anything that a person entered, and so is worth keeping. */
  get isEntered() {
    return Object.entries(this.values).some(
      ([name, value]) =>
        !this.#options.modes?.includes(name) &&
        !isBlank(value) &&
        !compareStructural(value, this.opening[name]),
    );
  }

  /** An error that only the server can find stays until its own field changes. */
  set(changes) {
    const shown = Object.keys(this.errors);
    const findFaults = () =>
      (shown.length > 0 && this.#options.check(this.values).fields) || {};
    const before = findFaults();
    Object.assign(this.values, changes);
    const now = findFaults();
    for (const name of shown) {
      const isUnchanged = name in this.values && !(name in changes);
      if (now[name]) this.errors[name] = now[name];
      else if (before[name] || !isUnchanged) delete this.errors[name];
    }
    this.#options.onChange?.(changes);
  }

  /** Opens the form anew. `prefilled` values do not count as entered. */
  reset(prefilled) {
    this.opening = { ...this.#options.initial(), ...prefilled };
    Object.assign(this.values, this.opening);
    this.errors = {};
    this.failure = null;
  }

  /** Opens the form with what a person entered earlier. */
  restore(values) {
    this.reset();
    Object.assign(this.values, values);
  }

  refuse(errors, failure = null) {
    Object.assign(this, { errors, failure });
    this.refusals += 1;
  }

  /** Resolves to what `send` gave, or to undefined if it was refused. */
  async submit() {
    if (this.submitting) return undefined;
    const { check, fieldByCode, send } = this.#options;
    const { fields, value } = check(this.values);
    if (fields) return this.refuse(fields);

    const { opening } = this;
    Object.assign(this, { errors: {}, failure: null, submitting: true });
    try {
      return await send(value);
    } catch (error) {
      // What was sent has been discarded since.
      if (opening !== this.opening) return undefined;
      // Sign-in takes the form's place, and says why.
      if (error.code === 'sign_in_required') return undefined;
      const field = fieldByCode?.[error.code];
      return field
        ? this.refuse({ [field]: error.message })
        : this.refuse(error.fields ?? {}, error);
    } finally {
      runInAction(() => (this.submitting = false));
    }
  }
}
