import { observableRef, runInAction } from 'mobx';
import { MAX_PHOTOS } from '../../../../rules/complaints.js';
import makeStore from '../makeStore.js';
import { bestEffort } from '../StorageStore.js';

/** The photos of a draft, whose `values.photos` holds their names. */
export default class FormPhotos {
  busy = false;
  /** `{ cause, fileName }` for each photo of the last pick that was not added. */
  leftOut = [];
  /** Says that the app was killed behind the camera, and what became of the photo. */
  reopenedNote = null;
  #draft;
  #photos;
  #storage;

  constructor(draft, photos, storage) {
    this.#draft = draft;
    this.#photos = photos;
    this.#storage = storage;
    makeStore(this, { leftOut: observableRef });
  }

  get names() {
    return this.#draft.form.values.photos;
  }

  get room() {
    return MAX_PHOTOS - this.names.length;
  }

  /** `source` is "camera" or "library". */
  add(source) {
    const { choosePhotos, takePhoto } = this.#photos;
    return this.#take(async () => {
      // Android may kill the app behind the camera; the mark reopens the form.
      this.#draft.form.values.leftForPhoto = true;
      await this.#draft.save();
      return source === 'camera' ? takePhoto() : choosePhotos(this.room);
    });
  }

  /** Adds what the camera took while the app was dead. */
  async recover() {
    const { room } = this;
    await this.#take(() => this.#photos.recoverPhotos(room));
    const outcome = this.room < room ? 'with' : 'without';
    runInAction(() => (this.reopenedNote = `photos.reopened.${outcome}`));
  }

  remove(name) {
    this.leftOut = [];
    this.#draft.form.set({
      photos: this.names.filter((each) => each !== name),
    });
    this.#delete([name]);
  }

  reset() {
    this.leftOut = [];
    this.reopenedNote = null;
  }

  /** The form is the caller's to reset. */
  deleteAll() {
    this.#delete(this.names);
  }

  /** Puts the photos where the storage puts everything now: on the device, or in memory. */
  save(names = this.names) {
    const { savePhoto, unsavePhoto } = this.#photos;
    const move = this.#storage.keepsNothing ? unsavePhoto : savePhoto;
    return Promise.all(names.map((name) => move(name)));
  }

  async #take(pick) {
    if (this.busy) return;
    const { form } = this.#draft;
    const { opening } = form;
    // Photos that come after that belong to no report.
    const isDiscarded = () => opening !== form.opening;
    this.busy = true;
    this.leftOut = [];
    const { leftOut, names } = await pick()
      .then((picked) => (isDiscarded() ? picked : this.#saved(picked)))
      .catch(({ code = 'unusable' }) => ({
        leftOut: [{ cause: code }],
        names: [],
      }));

    runInAction(() => {
      this.busy = false;
      if (isDiscarded()) return this.#delete(names);
      this.leftOut = leftOut;
      form.set({ leftForPhoto: false, photos: [...this.names, ...names] });
    });
  }

  async #saved({ leftOut, names }) {
    try {
      await this.save(names);
      return { leftOut, names };
    } catch {
      this.#delete(names);
      const unsaved = names.map(() => ({ cause: 'no_space' }));
      return { leftOut: [...leftOut, ...unsaved], names: [] };
    }
  }

  #delete(names) {
    bestEffort(this.#photos.deletePhotos([...names]));
  }
}
