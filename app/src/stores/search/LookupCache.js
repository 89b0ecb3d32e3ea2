import { DAY_MS } from '../../../../rules/time.js';
import { bestEffort } from '../StorageStore.js';

/**
 * Answers kept for 24 hours, as `{ answer, question, savedAt }`. There is room
 * for only so many, so that the cache never takes the space that a report needs.
 */
export default class LookupCache {
  #entries = new Map();
  #forgettings = 0;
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
   * The server's answer or, when there is none, the saved answer to the same
   * question, which has a `savedAt`.
   */
  async through(question, fetch) {
    const { keyOf } = this.#rules;
    const key = keyOf(question);
    const forgettings = this.#forgettings;
    try {
      const answer = await fetch();
      // What was on its way must not bring back what has been forgotten since.
      if (forgettings === this.#forgettings)
        this.#save(key, { answer, question, savedAt: Date.now() });
      return answer;
    } catch (error) {
      const saved =
        !error.refused &&
        (await this.newest((entry) => keyOf(entry.question) === key));
      if (!saved) throw error;
      return { ...saved.answer, savedAt: saved.savedAt };
    }
  }

  async newest(matches) {
    await this.#restored;
    this.#prune();
    return [...this.#entries.values()].filter(matches).pop();
  }

  async forget(matches = () => true) {
    this.#forgettings += 1;
    await this.#restored;
    const keys = [...this.#entries]
      .filter(([, entry]) => matches(entry))
      .map(([key]) => key);
    keys.forEach((key) => this.#entries.delete(key));
    await this.#storage.remove(...keys);
  }

  #save(key, entry) {
    this.#entries.delete(key);
    this.#entries.set(key, entry);
    bestEffort(this.#storage.set(key, entry));
    this.#prune();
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
