import pRetry from 'p-retry';
import { hold, HOLD_MS, keepHolding, readyMessages, settle } from './outbox.js';

const MAX_AT_ONCE = 10;

/**
 * Works through the outbox. Every node runs one: a message goes to whichever
 * takes hold of it, and comes free again if that node dies.
 */
export default class OutboxWorker {
  #deliveries = new Map();
  #isFailing = false;
  #isRoundWanted = false;
  #isStopped = false;
  #round = Promise.resolve();

  /** `trySending(message)` resolves to the failure, if there was one. */
  constructor({ db, log, trySending }) {
    Object.assign(this, { db, log, trySending });
  }

  /** Looks for work now, or straight after the look that is under way. */
  wake() {
    if (this.#isRoundWanted || this.#isStopped) return;
    this.#isRoundWanted = true;
    this.#round = this.#round.then(async () => {
      this.#isRoundWanted = false;
      try {
        await this.#dispatch();
        this.#isFailing = false;
      } catch (err) {
        if (!this.#isFailing) this.#report(err);
        this.#isFailing = true;
      }
    });
  }

  /** Resolves once the messages on their way have been recorded. */
  async stop() {
    this.#isStopped = true;
    await this.#round;
    await Promise.all(this.#deliveries.values());
  }

  #report(err) {
    this.log.error({ err }, 'The outbox could not be read or updated.');
  }

  async #dispatch() {
    for (const { id } of await readyMessages(this.db, MAX_AT_ONCE)) {
      if (this.#deliveries.size >= MAX_AT_ONCE) return;
      const message = !this.#deliveries.has(id) && (await hold(this.db, id));
      if (message) this.#deliveries.set(id, this.#deliver(message));
    }
  }

  async #deliver(message) {
    const holding = setInterval(
      () => keepHolding(this.db, message.id).catch((err) => this.#report(err)),
      HOLD_MS / 4,
    );
    const startedAt = Date.now();
    const failure = await this.trySending(message);
    // Until its outcome is recorded, a message that went out would go again.
    await pRetry(() => settle(this.db, message, { failure, startedAt }), {
      maxTimeout: 1000,
      minTimeout: 100,
      forever: true,
      shouldRetry: () => !this.#isStopped,
    }).catch((err) => this.#report(err));
    clearInterval(holding);
    this.#deliveries.delete(message.id);
    this.wake();
  }
}
