import { observableShallow, runInAction } from 'mobx';
import { HOUR_MS, MINUTE_MS } from '../../../../rules/time.js';
import ApiError from '../../api/ApiError.js';
import makeStore from '../makeStore.js';
import { photosOf } from './SavedReports.js';

const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

// By the server's code, or else by the status.
const REASONS = {
  408: 'slow',
  413: 'tooLarge',
  429: 'busy',
  511: 'offline',
  daily_limit: 'dailyLimit',
  no_room_for_photos: 'noRoom',
  too_many_additions: 'additionLimit',
};

function reasonOf(error) {
  if (!(error instanceof ApiError)) return 'device';
  if (error.timedOut) return 'slow';
  if (!error.status) return 'offline';
  return REASONS[error.code] ?? REASONS[error.status] ?? 'server';
}

/** A try follows by itself at `retryAt`, and on news such as a reconnect no sooner than `notBefore`. */
function nextRetry(
  { timeouts = 0, tries = 0 } = {},
  error,
  firstRetryMs = FIRST_RETRY_MS,
) {
  const reason = reasonOf(error);
  const refusedForMs =
    reason === 'tooLarge' ? HOUR_MS : (error.retryAfterSeconds ?? 0) * 1000;
  return {
    notBefore: Date.now() + refusedForMs,
    reason,
    retryAt: Date.now() + Math.min(firstRetryMs * 2 ** tries, LONGEST_RETRY_MS),
    timeouts: timeouts + Number(reason === 'slow'),
    tries: tries + 1,
  };
}

const isUnanswered = ({ reason }) => ['offline', 'slow'].includes(reason);

function abort({ controller, done }) {
  controller.abort();
  return done;
}

/** Decides which entry of the outbox is tried when. */
export default class Sender {
  /** id -> the try that is on its way. */
  attempts = new Map();
  /** id -> why the last try left it queued, and when the next is due. */
  retries = new Map();
  #asked = new Set();
  #needs;
  #paused = new Set();
  #stopped = false;

  /** `needs` is `{ delay, deliver, firstRetryMs, saved }`. */
  constructor(needs) {
    this.#needs = needs;
    makeStore(this, {
      attempts: observableShallow,
      retries: observableShallow,
    });
  }

  /** True while it is kept apart from a report of the other kind, named or anonymous. */
  isKeptApart(entry) {
    const { anonymous, id, status } = entry;
    if (status !== 'queued' || this.attempts.has(id)) return false;
    if (this.#asked.has(id)) return false;
    return (
      this.#needs.delay.heldUntil(entry) !== undefined ||
      [...this.attempts.values()].some((a) => a.anonymous !== anonymous)
    );
  }

  /** Why its last try failed, unless that was for want of a connection that is back. */
  reasonFor(id) {
    const retry = this.retries.get(id);
    return retry?.tries === 0 && isUnanswered(retry)
      ? undefined
      : retry?.reason;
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
    for (const [id, retry] of this.retries) {
      this.retries.set(id, { ...retry, retryAt: 0, tries: 0 });
    }
    return this.sendDue();
  }

  /** The person's own choice, so it waits for nothing but its turn. */
  sendNow(id) {
    this.#asked.add(id);
    this.retries.delete(id);
    return this.sendDue();
  }

  /** After a change of network, a try on the old one may hang for minutes. */
  async restart() {
    await Promise.all([...this.attempts.values()].map(abort));
    await this.flush();
  }

  /** Stops the entry's upload, and leaves it alone until `task` is done. */
  async whilePaused(id, task) {
    this.#paused.add(id);
    try {
      if (this.attempts.has(id)) await abort(this.attempts.get(id));
      return await task();
    } finally {
      this.#paused.delete(id);
    }
  }

  async stop() {
    this.#stopped = true;
    await Promise.all([...this.attempts.values()].map(abort));
  }

  #startDue() {
    const { delay, saved } = this.#needs;
    delay.dropEnded();
    if (this.#stopped) return;
    const rank = ({ anonymous, id }) =>
      (anonymous ? 0 : 1000) + (this.retries.get(id)?.tries ?? 0);
    const due = saved.all.filter((entry) => this.#isDue(entry));
    for (const entry of due.sort((a, b) => rank(a) - rank(b))) {
      const lane = this.#laneOf(entry);
      const isBusy = [...this.attempts.values()].some((a) => a.lane === lane);
      if (!isBusy && !this.isKeptApart(entry)) this.#start(entry, lane);
    }
  }

  #isDue({ id, status }) {
    const { notBefore = 0, retryAt = 0 } = this.retries.get(id) ?? {};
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
    if (this.retries.get(entry.id)?.timeouts > 0) return 'stalled';
    return photosOf(entry).length > 0 ? 'photos' : 'text';
  }

  #start(entry, lane) {
    const { anonymous, id } = entry;
    const controller = new AbortController();
    const { signal } = controller;
    const done = this.#needs
      .deliver(id, { signal, timeouts: this.retries.get(id)?.timeouts })
      .then(
        () => runInAction(() => this.retries.delete(id)),
        (error) => runInAction(() => this.#backOff(entry, error, signal)),
      )
      .finally(() =>
        runInAction(() => {
          this.attempts.delete(id);
          this.#asked.delete(id);
          this.#startDue();
        }),
      );
    this.attempts.set(id, { anonymous, controller, done, lane });
  }

  #backOff(entry, error, { aborted }) {
    const { delay, firstRetryMs, saved } = this.#needs;
    const retry = nextRetry(this.retries.get(entry.id), error, firstRetryMs);
    if (!aborted) this.retries.set(entry.id, retry);
    // With no answer it may have arrived all the same. Only the first such try
    // counts, or a stuck report would hold the others forever.
    const hasLeft =
      entry.unsent && saved.byId.get(entry.id)?.mayHaveArrived !== false;
    if (hasLeft && isUnanswered(retry) && retry.tries === 1)
      delay.beginAfter(entry);
  }
}
