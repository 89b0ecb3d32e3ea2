import { observableShallow, runInAction } from 'mobx';
import { MINUTE_MS } from '../../../../rules/time.js';
import { newId } from '../../device/ids.js';
import makeStore from '../makeStore.js';
import dailyToken from './dailyToken.js';

const QUIET_MS = 10 * MINUTE_MS;

/**
 * Sends the book's queued complaints. Each has its own attempt, so a stuck one
 * blocks no other, and its own id, so the server stores a repeat only once.
 */
export default class ComplaintQueue {
  /** id -> `{ code, notBefore }`: why the last try left it queued. */
  setbacks = new Map();
  #api;
  #attempts = new Map();
  #book;
  #deviceToken;
  #lastTryAt = -Infinity;
  #photos;

  constructor({ api, book, photos, storage }) {
    this.#api = api;
    this.#book = book;
    this.#deviceToken = dailyToken(storage);
    this.#photos = photos;
    makeStore(this, { setbacks: observableShallow });
  }

  /** True while a signed-in request could be matched to a complaint by its timing. */
  isRecentlyActive() {
    return (
      this.#book.queued.length > 0 || Date.now() - this.#lastTryAt < QUIET_MS
    );
  }

  /** Resolves once the complaint is saved on the device; the first try follows. */
  async file(fields, form) {
    await this.#book.put({
      anonymous: fields.anonymous,
      category: fields.category,
      createdAt: new Date().toISOString(),
      id: fields.id,
      kind: 'complaint',
      place: form.business?.tradeName ?? fields.placeName,
      status: 'queued',
      unsent: { fields, form },
    });
    runInAction(() => this.setbacks.delete(fields.id));
    this.#send(fields.id);
  }

  /** Files the version that the server refused because it had an earlier one. */
  async fileAsNew({ id, unsent }) {
    const fresh = { id: newId() };
    await this.file(
      { ...unsent.fields, ...fresh },
      { ...unsent.form, ...fresh },
    );
    await this.#book.update(id, { unsent: undefined });
  }

  /** Tries each queued complaint that is not on its way already. */
  flush() {
    const due = this.#book.queued.filter(
      ({ id }) => !(this.setbacks.get(id)?.notBefore > Date.now()),
    );
    return Promise.all(due.map(({ id }) => this.#send(id)));
  }

  /** After a change of network, a try on the old one may hang for minutes. */
  async restart() {
    await this.stop();
    await this.flush();
  }

  async stop() {
    const attempts = [...this.#attempts.values()];
    attempts.forEach(({ controller }) => controller.abort());
    await Promise.all(attempts.map(({ done }) => done));
  }

  #send(id) {
    if (!this.#attempts.has(id)) {
      const controller = new AbortController();
      const done = this.#attempt(id, controller.signal)
        .catch(({ code, retryAfterSeconds = 0 }) => {
          const notBefore = Date.now() + retryAfterSeconds * 1000;
          runInAction(() => this.setbacks.set(id, { code, notBefore }));
        })
        .finally(() => this.#attempts.delete(id));
      this.#attempts.set(id, { controller, done });
    }
    return this.#attempts.get(id).done;
  }

  async #attempt(id, signal) {
    const entry = await this.#book.reread(id);
    if (entry?.status !== 'queued') return;
    const { fields, form } = entry.unsent;
    const photos = await Promise.all(form.photos.map(this.#photos.readPhoto));
    const deviceToken = await this.#deviceToken();
    this.#lastTryAt = Date.now();

    const changes = await this.#api
      .sendComplaint({
        deviceToken,
        fields,
        photos: photos.filter(Boolean),
        signal,
      })
      .then(
        (receipt) => ({ ...filed(receipt), unsent: undefined }),
        afterRefusal,
      );
    await this.#book.update(id, changes);
    if ('unsent' in changes) await this.#book.deletePhotosOf(entry);
  }
}

const filed = ({ refCode, trial }) => ({ refCode, status: 'submitted', trial });

function afterRefusal(error) {
  if (error.code === 'id_reused') return filed(error.problem);
  if (error.problem?.status !== 400) throw error;
  return {
    errors: error.fields ?? { report: error.message },
    status: 'failed',
  };
}
