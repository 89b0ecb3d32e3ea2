import { DAY_MS } from '../../../../rules/time.js';
import { bestEffort } from '../StorageStore.js';

// After this long, a saved answer is better than waiting for the server's.
const PATIENCE_MS = 1500;

const isSlow = (promise) =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(true), PATIENCE_MS);
    bestEffort(promise).then(() => {
      clearTimeout(timer);
      resolve(false);
    });
  });

/**
 * Answers kept for 24 hours, as `{ answer, question, savedAt }`. There is room
 * for only so many, so that the cache never takes the space that a report needs.
 */
export default class LookupCache {
  #entries = new Map();
  #timesForgotten = 0;
  #restored;
  #rules;
  #storage;

  /**
   * Questions with one `keyOf` are the same question. When room runs out, the
   * oldest entry that `isSpare(entry, all)` goes first, and then the oldest.
   */
  constructor(
    storage,
    { capacity, isSpare = () => false, keyOf = JSON.stringify, name },
  ) {
    const prefix = `cache:${name}:`;
    this.#rules = {
      capacity,
      isSpare,
      keyOf: (question) => prefix + keyOf(question),
      prefix,
    };
    this.#storage = storage;
  }

  restore() {
    this.#restored = bestEffort(
      this.#storage.entries(this.#rules.prefix).then((stored) => {
        stored.sort(([, a], [, b]) => a.savedAt - b.savedAt);
        this.#entries = new Map([...stored, ...this.#entries]);
        this.#prune();
      }),
    );
  }

  /**
   * The server's answer or, when it fails or is slow, the saved answer to the same
   * question, which has a `savedAt`. One that `isRefresh` waits, however slow.
   */
  async through(question, fetch, { isRefresh } = {}) {
    const fresh = this.#fetchAndSave(question, fetch);
    const instead =
      !isRefresh && (await isSlow(fresh)) && (await this.#saved(question));
    return (
      instead ||
      fresh.catch(async (error) => {
        const saved = !error.refused && (await this.#saved(question));
        if (!saved) throw error;
        return saved;
      })
    );
  }

  async newest(matches) {
    await this.#restored;
    this.#prune();
    return [...this.#entries.values()].filter(matches).pop();
  }

  async forget(matches = () => true) {
    this.#timesForgotten += 1;
    // Another tab may have saved more.
    this.restore();
    await this.#restored;
    const keys = [...this.#entries]
      .filter(([, entry]) => matches(entry))
      .map(([key]) => key);
    keys.forEach((key) => this.#entries.delete(key));
    await this.#storage.remove(...keys);
  }

  async #saved(question) {
    const { keyOf } = this.#rules;
    const key = keyOf(question);
    const entry = await this.newest((one) => keyOf(one.question) === key);
    return entry && { ...entry.answer, savedAt: entry.savedAt };
  }

  async #fetchAndSave(question, fetch) {
    const timesForgotten = this.#timesForgotten;
    const answer = await fetch();
    // What was on its way must not bring back what has been forgotten since.
    if (timesForgotten !== this.#timesForgotten) return answer;
    const key = this.#rules.keyOf(question);
    const entry = { answer, question, savedAt: Date.now() };
    this.#entries.delete(key);
    this.#entries.set(key, entry);
    bestEffort(this.#storage.set(key, entry));
    this.#prune();
    return answer;
  }

  #prune() {
    const { capacity, isSpare } = this.#rules;
    const drop = (key) => {
      this.#entries.delete(key);
      bestEffort(this.#storage.remove(key));
    };
    for (const [key, { savedAt }] of this.#entries) {
      if (Date.now() - savedAt > DAY_MS) drop(key);
    }
    while (this.#entries.size > capacity) {
      const all = [...this.#entries.values()];
      const spare = all.findIndex((entry) => isSpare(entry, all));
      drop([...this.#entries.keys()][Math.max(spare, 0)]);
    }
  }
}

const TYPING_MS = 10_000;

/** Capitals, accents, apostrophes and spacing make no difference to a search. */
const plain = (text = '') =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\s+/g, ' ');

/** Typed on the way to a longer text, or while erasing one. */
const wasHalfTyped = ({ question: { q }, savedAt }, all) =>
  Boolean(q) &&
  all.some(
    (other) =>
      Math.abs(other.savedAt - savedAt) < TYPING_MS &&
      other.question.q !== q &&
      other.question.q?.startsWith(q),
  );

/** How the pages of searches are kept. */
export const SEARCH_PAGES = {
  capacity: 100,
  isSpare: (entry, all) => entry.question.page > 1 || wasHalfTyped(entry, all),
  keyOf: ({ city, q, ...filters }) =>
    JSON.stringify(
      Object.entries({ ...filters, city: plain(city), q: plain(q) })
        .filter(([, value]) => value)
        .sort(),
    ),
  name: 'search',
};
