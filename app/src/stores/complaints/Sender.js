import { observableShallow, runInAction } from 'mobx';
import makeStore from '../makeStore.js';
import { photosOf } from './ComplaintBook.js';
import { isUnanswered, nextSetback } from './setbacks.js';

/** Decides which of the book's entries is tried when. */
export default class Sender {
  /** id -> the try that is on its way. */
  attempts = new Map();
  /** id -> why the last try left it queued; see setbacks.js. */
  setbacks = new Map();
  #asked = new Set();
  #needs;
  #paused = new Set();
  #stopped = false;

  /** `needs` is `{ book, deliver, firstRetryMs, onTry, spacing }`. */
  constructor(needs) {
    this.#needs = needs;
    makeStore(this, {
      attempts: observableShallow,
      setbacks: observableShallow,
    });
  }

  /** True while it is kept apart from a report of the other kind, named or anonymous. */
  isKeptApart(entry) {
    const { anonymous, id, status } = entry;
    if (status !== 'queued' || this.attempts.has(id)) return false;
    if (this.#asked.has(id)) return false;
    return (
      this.#needs.spacing.waitOf(entry) !== undefined ||
      [...this.attempts.values()].some((a) => a.anonymous !== anonymous)
    );
  }

  /** Why its last try failed, unless that was for want of a connection that is back. */
  troubleOf({ id }) {
    const setback = this.setbacks.get(id);
    const isOver = setback?.tries === 0 && isUnanswered(setback);
    return isOver ? undefined : setback?.reason;
  }

  /** Starts whatever is due, anonymous reports first. Resolves when nothing is on its way. */
  async sendDue() {
    this.#startDue();
    while (this.attempts.size > 0) {
      await Promise.all([...this.attempts.values()].map(({ done }) => done));
    }
  }

  /** For news, such as a reconnect: what was backing off is due again. */
  flush() {
    this.#stopped = false;
    for (const [id, setback] of this.setbacks) {
      this.setbacks.set(id, { ...setback, retryAt: 0, tries: 0 });
    }
    return this.sendDue();
  }

  /** The person's own choice, so it waits for nothing but its turn. */
  sendNow(id) {
    this.#asked.add(id);
    return this.resume(id, { afresh: true });
  }

  /** After a change of network, a try on the old one may hang for minutes. */
  async restart() {
    await Promise.all([...this.attempts.values()].map(abort));
    await this.flush();
  }

  /** Stops the entry's upload, and leaves it alone until `resume`. */
  async pause(id) {
    this.#paused.add(id);
    if (this.attempts.has(id)) await abort(this.attempts.get(id));
  }

  resume(id, { afresh } = {}) {
    this.#paused.delete(id);
    if (afresh) this.setbacks.delete(id);
    return this.sendDue();
  }

  async stop() {
    this.#stopped = true;
    await Promise.all([...this.attempts.values()].map(abort));
  }

  #startDue() {
    const { book, spacing } = this.#needs;
    spacing.dropEnded();
    if (this.#stopped) return;
    const rank = ({ anonymous, id }) =>
      (anonymous ? 0 : 1000) + (this.setbacks.get(id)?.tries ?? 0);
    const due = book.all.filter((entry) => this.#isDue(entry));
    for (const entry of due.sort((a, b) => rank(a) - rank(b))) {
      const lane = this.#laneOf(entry);
      const isBusy = [...this.attempts.values()].some((a) => a.lane === lane);
      if (!isBusy && !this.isKeptApart(entry)) this.#start(entry, lane);
    }
  }

  #isDue({ id, status }) {
    const { notBefore = 0, retryAt = 0 } = this.setbacks.get(id) ?? {};
    return (
      ['cancelling', 'queued'].includes(status) &&
      !this.attempts.has(id) &&
      !this.#paused.has(id) &&
      Math.max(notBefore, retryAt) <= Date.now()
    );
  }

  // Photos go one at a time, since uploads that share a slow link all crawl. Mere
  // text does not wait for them, and nothing waits for an upload that has stalled before.
  #laneOf(entry) {
    if (this.setbacks.get(entry.id)?.timeouts > 0) return 'stalled';
    return photosOf(entry).length > 0 ? 'photos' : 'text';
  }

  #start(entry, lane) {
    const { deliver, onTry } = this.#needs;
    const { anonymous, id } = entry;
    const controller = new AbortController();
    const attempt = { anonymous, controller, lane };
    onTry?.();
    attempt.done = deliver(id, {
      signal: controller.signal,
      timeouts: this.setbacks.get(id)?.timeouts,
    })
      .then(
        () => runInAction(() => this.setbacks.delete(id)),
        (error) =>
          runInAction(() => this.#setBack(entry, error, controller.signal)),
      )
      .finally(() =>
        runInAction(() => {
          this.attempts.delete(id);
          this.#asked.delete(id);
          this.#startDue();
        }),
      );
    this.attempts.set(id, attempt);
  }

  #setBack(entry, error, { aborted }) {
    const { firstRetryMs, spacing } = this.#needs;
    const setback = nextSetback(
      this.setbacks.get(entry.id),
      error,
      firstRetryMs,
    );
    if (!aborted) this.setbacks.set(entry.id, setback);
    // Only the first such try counts, or a stuck report would hold the others forever.
    const mayHaveArrived = entry.unsent && isUnanswered(setback);
    if (entry.anonymous !== false && mayHaveArrived && setback.tries === 1) {
      spacing.beginAfter(entry);
    }
  }
}

function abort({ controller, done }) {
  controller.abort();
  return done;
}
