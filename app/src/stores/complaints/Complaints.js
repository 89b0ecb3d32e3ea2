import { bestEffort } from '../inOrder.js';
import ComplaintBook from './ComplaintBook.js';
import ComplaintDraft from './ComplaintDraft.js';
import ComplaintQueue from './ComplaintQueue.js';

const DRAFT_KEY = 'draft:complaint';

/** A complaint's way through the device: draft, queue, and the book of those made. */
export default class Complaints {
  /** True if the app was last closed while the camera or the library was open. */
  interrupted = false;
  #device;
  #repair;
  #storage;

  constructor({ api, device, storage }) {
    const { photos } = device;
    this.#device = device;
    this.#storage = storage;
    this.book = new ComplaintBook({ api, photos, storage });
    this.queue = new ComplaintQueue({ api, book: this.book, photos, storage });
    this.draft = this.#newDraft((values) =>
      values ? storage.set(DRAFT_KEY, values) : storage.remove(DRAFT_KEY),
    );
  }

  async restore() {
    await this.book.restore();
    const { leftForPhoto, ...values } =
      (await this.#storage.get(DRAFT_KEY)) ?? {};
    // Killed between queueing the report and forgetting its draft.
    if (this.book.byId.has(values.id)) {
      await bestEffort(this.#storage.remove(DRAFT_KEY));
    } else {
      this.draft.form.reset(values);
      this.interrupted = Boolean(leftForPhoto);
      if (leftForPhoto) this.draft.form.set({});
    }
    await bestEffort(this.#deleteStrayPhotos());
  }

  /**
   * Readies the draft for the form, about a `business` or a typed `placeName`.
   * Returns false, changing nothing, if an unfinished report is about another place.
   */
  begin({ business, placeName } = {}) {
    const { draft } = this;
    if (!draft.started) draft.form.reset();
    if (!business && placeName == null) return true;

    const sameBusiness =
      business && business.id === draft.form.values.business?.id;
    if (draft.started && draft.placeName && !sameBusiness) return false;
    if (business) draft.chooseBusiness(business);
    else draft.typePlace(placeName);
    return true;
  }

  /** Readies a draft that edits a failed complaint where it is stored. */
  beginRepair(id) {
    const { errors, unsent } = this.book.byId.get(id);
    const draft = this.#newDraft(async (form) => {
      if (form) await this.book.update(id, { unsent: { form } });
    });
    draft.form.reset(unsent.form);
    draft.form.refuse(errors);
    this.#repair = draft;
  }

  draftFor({ repairing } = {}) {
    return (repairing && this.#repair) || this.draft;
  }

  #newDraft(save) {
    return new ComplaintDraft({
      device: this.#device,
      queue: this.queue,
      save,
    });
  }

  async #deleteStrayPhotos() {
    const { deletePhoto, listPhotos } = this.#device.photos;
    const names = await listPhotos();
    const wanted = new Set([
      ...this.draft.form.values.photos,
      ...this.book.entries.flatMap(({ unsent }) => unsent?.form.photos ?? []),
    ]);
    await Promise.all(
      names.filter((n) => !wanted.has(n)).map((n) => deletePhoto(n)),
    );
  }
}
