import { observableRef, runInAction } from 'mobx';
import { MAX_PHOTOS } from '../../../../rules/complaints.js';
import { bestEffort } from '../StorageStore.js';
import makeStore from '../makeStore.js';

/** The photos of a form, whose `values.photos` holds their names. */
export default class PhotoPicks {
  busy = false;
  /** The cause for each photo of the last pick that was not added. */
  leftOut = [];
  #beforePick;
  #form;
  #maySave;
  #photos;

  /** While `maySave()` is false, new photos are held only in memory. */
  constructor({ beforePick, form, maySave = () => true, photos }) {
    this.#beforePick = beforePick;
    this.#form = form;
    this.#maySave = maySave;
    this.#photos = photos;
    makeStore(this, { leftOut: observableRef });
  }

  get names() {
    return this.#form.values.photos;
  }

  get room() {
    return MAX_PHOTOS - this.names.length;
  }

  /** `source` is "camera" or "library". */
  add(source) {
    const { choosePhotos, takePhoto } = this.#photos;
    return this.#take(async () => {
      await this.#beforePick?.();
      return source === 'camera' ? takePhoto() : choosePhotos(this.room);
    });
  }

  /** Adds what the camera took while the app was dead. Resolves to whether there was any. */
  async recover() {
    const { room } = this;
    await this.#take(() => this.#photos.recoverPhotos(room));
    return this.room < room;
  }

  remove(name) {
    this.forgetLeftOut();
    this.#form.set({ photos: this.names.filter((each) => each !== name) });
    this.#delete([name]);
  }

  forgetLeftOut() {
    this.leftOut = [];
  }

  /** Deletes the photos. The form is the caller's to reset. */
  discard() {
    this.forgetLeftOut();
    this.#delete(this.names);
  }

  /** Moves the photos onto the device's storage, or off it. */
  setSaved(isSaved) {
    const { savePhoto, unsavePhoto } = this.#photos;
    const move = isSaved ? savePhoto : unsavePhoto;
    return Promise.all(this.names.map((name) => move(name)));
  }

  async #take(pick) {
    if (this.busy) return;
    const { opening } = this.#form;
    this.busy = true;
    this.leftOut = [];
    const { leftOut, names } = await pick()
      .then((picked) => this.#saved(picked))
      .catch(({ code = 'unusable' }) => ({ leftOut: [code], names: [] }));

    runInAction(() => {
      this.busy = false;
      // The form was discarded meanwhile, so they belong to no report.
      if (opening !== this.#form.opening) return this.#delete(names);
      this.leftOut = leftOut;
      this.#form.set({ photos: [...this.names, ...names] });
    });
  }

  async #saved(picked) {
    const { leftOut, names } = picked;
    try {
      for (const name of names) {
        if (this.#maySave()) await this.#photos.savePhoto(name);
      }
      return picked;
    } catch {
      this.#delete(names);
      return {
        leftOut: [...leftOut, ...names.map(() => 'no_space')],
        names: [],
      };
    }
  }

  #delete(names) {
    names.forEach((name) => bestEffort(this.#photos.deletePhoto(name)));
  }
}
