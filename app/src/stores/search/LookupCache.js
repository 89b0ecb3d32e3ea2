import { DAY_MS } from '../../../../rules/time.js';
import { bestEffort } from '../inOrder.js';

/**
 * Answers kept for 24 hours. There is room for only so many, so that the cache
 * never takes the space that a report needs.
 */
export default class LookupCache {
  #capacity;
  #entries = new Map();
  #prefix;
  #restored;
  #storage;

  constructor({ capacity, name, storage }) {
    this.#capacity = capacity;
    this.#prefix = `cache:${name}:`;
    this.#storage = storage;
  }

  restore() {
    this.#restored = bestEffort(
      this.#storage.entries(this.#prefix).then((stored) => {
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
    const key = this.#prefix + JSON.stringify(question);
    try {
      const answer = await fetch();
      this.#save(key, { answer, question, savedAt: Date.now() });
      return answer;
    } catch (error) {
      const saved = !error.refused && (await this.#fresh()).get(key);
      if (!saved) throw error;
      return { ...saved.answer, savedAt: saved.savedAt };
    }
  }

  /** The newest `{ answer, question, savedAt }` that `matches`. */
  async newest(matches) {
    return [...(await this.#fresh()).values()].filter(matches).pop();
  }

  async clear() {
    const keys = [...(await this.#fresh()).keys()];
    this.#entries.clear();
    await this.#storage.remove(...keys);
  }

  async #fresh() {
    await this.#restored;
    this.#prune();
    return this.#entries;
  }

  #save(key, entry) {
    this.#entries.delete(key);
    this.#entries.set(key, entry);
    bestEffort(this.#storage.set(key, entry));
    this.#prune();
  }

  #prune() {
    for (const [key, { savedAt }] of this.#entries) {
      const expired = Date.now() - savedAt > DAY_MS;
      if (expired || this.#entries.size > this.#capacity) {
        this.#entries.delete(key);
        bestEffort(this.#storage.remove(key));
      }
    }
  }
}
