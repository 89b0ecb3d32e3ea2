import { bestEffort } from '../StorageStore.js';
import ComplaintDraft from './ComplaintDraft.js';

const DRAFT_KEY = 'draft:complaint';

/** A complaint's way through the device: draft, queue, and the book of those made. */
export default class Complaints {
  /** True if the app was last closed while the camera or the library was open. */
  interrupted = false;
  #device;
  #mending = new Map();
  #storage;
  #tell;

  /** `forgetLookups()` clears the cache of businesses; `tell(message)` shows a toast. */
  constructor({ book, device, forgetLookups, queue, storage, tell }) {
    this.#device = device;
    this.#storage = storage;
    this.#tell = tell;
    this.book = book;
    this.queue = queue;
    this.draft = new ComplaintDraft({
      device,
      forgetLookups,
      queue,
      save: (values) =>
        values ? storage.set(DRAFT_KEY, values) : storage.remove(DRAFT_KEY),
    });
  }

  async restore() {
    await this.book.restore();
    const { leftForPhoto, ...values } =
      (await this.#storage.get(DRAFT_KEY)) ?? {};
    // Killed between queueing the report and forgetting its draft.
    if (this.book.byId.has(values.id)) {
      await bestEffort(this.#storage.remove(DRAFT_KEY));
    } else {
      this.draft.form.restore(values);
      this.interrupted = Boolean(leftForPhoto);
    }
    if (this.interrupted) await this.draft.recoverPhoto();
    await bestEffort(this.#deleteStrayPhotos());
  }

  /** A draft that edits an unsent report where it is stored, or undefined if it is unsent no more. */
  beginMending(id) {
    const unsent = this.queue.beginMending(id);
    if (!unsent) return undefined;
    const draft = new ComplaintDraft({
      device: this.#device,
      isMending: true,
      queue: this.queue,
      save: async (values) => values && this.queue.keepEdits(id, values),
    });
    draft.form.restore(unsent.form);
    draft.form.refuse(unsent.errors);
    this.#mending.set(id, draft);
    return draft;
  }

  endMending(id) {
    this.#mending.get(id)?.reset();
    this.#mending.delete(id);
    this.queue.endMending(id);
  }

  draftFor({ mendId } = {}) {
    return this.#mending.get(mendId) ?? this.draft;
  }

  async #deleteStrayPhotos() {
    const { deletePhoto, listPhotos, recoverPhotos } = this.#device.photos;
    const wanted = new Set([
      ...this.draft.photos.names,
      ...this.book.photoNames,
    ]);
    const stray = (await listPhotos()).filter((name) => !wanted.has(name));
    await Promise.all(stray.map((name) => deletePhoto(name)));

    // The camera's photo for a form that was not saved has nowhere to go.
    const { leftOut } = await recoverPhotos(0);
    if (leftOut.length > 0) this.#tell?.('photos.deletedAtLaunch');
  }
}
