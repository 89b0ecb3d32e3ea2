import { observableRef, runInAction } from 'mobx';
import { MINUTE_MS } from '../../../../rules/time.js';
import { bestEffort } from '../StorageStore.js';
import makeStore from '../makeStore.js';

const KEY = 'spacing';
const WAIT_MS = { max: 60 * MINUTE_MS, min: 10 * MINUTE_MS };

// Release 0.2 knew neither of a report that was added by its code.
const KINDS = { false: 'named', true: 'anonymous', undefined: 'unknown' };

/**
 * Keeps named and anonymous reports apart in time: after one kind has gone, the
 * other waits a random while. Only the end of the wait is stored, and only until then.
 * After a "Keep nothing" report it is stored only on the reports that it holds, as
 * their `heldUntil`: on its own it would be a trace.
 */
export default class PrivacyDelay {
  /** kind -> when it may go again. */
  waits = {};
  #saved;
  #storage;
  #waitMs;

  constructor({ saved, storage }, waitMs = WAIT_MS) {
    this.#saved = saved;
    this.#storage = storage;
    this.#waitMs = waitMs;
    makeStore(this, { waits: observableRef });
  }

  /** The end of the wait that holds this entry, if one does. */
  heldUntil({ anonymous }) {
    return this.waits[KINDS[anonymous]];
  }

  /** Takes the stored waits, which another browser tab may have begun. */
  async restore() {
    const stored = [
      ...Object.entries((await this.#storage.get(KEY)) ?? {}),
      ...this.#saved.all.map((each) => [KINDS[each.anonymous], each.heldUntil]),
    ];
    const later = stored
      .filter(([kind, end]) => end > (this.waits[kind] ?? 0))
      .sort(([, a], [, b]) => a - b);
    runInAction(
      () => (this.waits = { ...this.waits, ...Object.fromEntries(later) }),
    );
    this.dropEnded();
  }

  async beginAfter({ anonymous, keepNothing }) {
    const { max, min } = this.#waitMs;
    const begun = Object.fromEntries(
      Object.values(KINDS)
        .filter((kind) => kind !== KINDS[anonymous])
        .map((kind) => [kind, Date.now() + min + Math.random() * (max - min)]),
    );
    this.waits = { ...this.waits, ...begun };
    if (!keepNothing) await bestEffort(this.#storage.setOnDevice(KEY, begun));
    for (const { anonymous, id, status } of this.#saved.all) {
      const heldUntil = status === 'queued' && begun[KINDS[anonymous]];
      if (heldUntil) await bestEffort(this.#saved.update(id, { heldUntil }));
    }
  }

  dropEnded() {
    const all = Object.entries(this.waits);
    // A wait that is longer than any means that the clock was set back.
    const running = all.filter(
      ([, end]) => end > Date.now() && end <= Date.now() + 2 * this.#waitMs.max,
    );
    if (running.length === all.length) return;
    this.waits = Object.fromEntries(running);
    if (running.length === 0) bestEffort(this.#storage.remove(KEY));
  }
}
