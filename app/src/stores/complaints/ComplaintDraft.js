import { runInAction, toJS } from 'mobx';
import {
  MAX_PHOTOS,
  withoutReporterIfAnonymous,
} from '../../../../rules/complaints.js';
import FormState from '../FormState.js';
import { bestEffort } from '../inOrder.js';
import makeStore from '../makeStore.js';
import { areStarted, check, emptyValues } from './formValues.js';

const NOT_SAVED =
  'The report could not be saved on this device, so it was not sent. Free some storage, then submit it again.';

/** A complaint being written. `save(values)` keeps each edit; `save(null)` forgets them. */
export default class ComplaintDraft {
  form;
  /** "photo" and "position" -> whether the device is being asked for it. */
  waitingFor = {};
  /** "photo" and "position" -> the code of the last failure. */
  troubles = {};
  #device;
  #queue;
  #save;

  constructor({ device, queue, save }) {
    this.#device = device;
    this.#queue = queue;
    this.#save = save;
    this.form = new FormState({
      check,
      initial: emptyValues,
      onChange: () => this.#keep(),
      send: (fields) => this.#file(fields),
    });
    makeStore(this);
  }

  get started() {
    return areStarted(this.form.values);
  }

  get placeName() {
    const { business, placeName, typesPlace } = this.form.values;
    return typesPlace ? placeName : business?.tradeName;
  }

  chooseBusiness({ address, city, county, id, tradeName }) {
    const business = { address, city, county, id, tradeName };
    this.form.set({ business, typesPlace: false });
  }

  typePlace(placeName = this.form.values.placeName) {
    this.form.set({ business: null, placeName, typesPlace: true });
  }

  addPosition() {
    return this.#fromDevice('position', async () => ({
      position: await this.#device.currentPosition(),
    }));
  }

  /** `source` is "camera" or "library". */
  addPhotos(source) {
    return this.#fromDevice('photo', async () => {
      const { choosePhotos, takePhoto } = this.#device.photos;
      // Android may kill the app behind the camera; the mark reopens the form.
      await this.#keep({ leftForPhoto: true });
      const added = await (source === 'camera'
        ? takePhoto()
        : choosePhotos(MAX_PHOTOS - this.form.values.photos.length));
      return { photos: [...this.form.values.photos, ...added] };
    });
  }

  removePhoto(name) {
    const photos = this.form.values.photos.filter((each) => each !== name);
    this.form.set({ photos });
    bestEffort(this.#device.photos.deletePhoto(name));
  }

  discard() {
    this.form.values.photos.forEach(this.removePhoto);
    this.#clear();
  }

  async #fromDevice(what, fetchChanges) {
    if (this.waitingFor[what]) return;
    const { id } = this.form.values;
    this.waitingFor[what] = true;
    this.troubles[what] = undefined;
    const changes = await fetchChanges().catch(({ code = 'unusable' }) => {
      runInAction(() => (this.troubles[what] = code));
    });
    runInAction(() => {
      this.waitingFor[what] = false;
      // An answer that comes after the form was filed belongs to no report.
      if (id === this.form.values.id) this.form.set(changes ?? {});
    });
  }

  get #kept() {
    return withoutReporterIfAnonymous(toJS({ ...this.form.values }));
  }

  // A form that was only opened leaves no trace of which business it was about.
  #keep(marks) {
    const isWorthKeeping = marks || this.started;
    return bestEffort(
      this.#save(isWorthKeeping ? { ...this.#kept, ...marks } : null),
    );
  }

  async #file(fields) {
    await this.#queue.file(fields, this.#kept).catch(() => {
      throw new Error(NOT_SAVED);
    });
    this.#clear();
    return fields.id;
  }

  #clear() {
    this.form.reset();
    runInAction(() => (this.troubles = {}));
    bestEffort(this.#save(null));
  }
}
