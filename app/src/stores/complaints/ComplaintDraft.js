import dayjs from 'dayjs';
import { runInAction, toJS } from 'mobx';
import {
  checkComplaint,
  MAX_PHOTOS,
  withoutReporterIfAnonymous,
} from '../../../../rules/complaints.js';
import { newId } from '../../device/ids.js';
import FormState from '../FormState.js';
import { bestEffort } from '../inOrder.js';
import makeStore from '../makeStore.js';

const NOT_SAVED =
  'The report could not be saved on this device, so it was not sent. Free some storage, then submit it again.';

const ENTERED = [
  'category',
  'description',
  'placeAddress',
  'placeName',
  'position',
  'reporterEmail',
  'reporterName',
  'reporterPhone',
];

const emptyValues = () => ({
  anonymous: true,
  business: null,
  category: undefined,
  description: '',
  id: newId(),
  occurredAt: dayjs().format(),
  photos: [],
  placeAddress: '',
  placeName: '',
  position: null,
  reporterEmail: '',
  reporterName: '',
  reporterPhone: '',
  typesPlace: false,
});

function check(values) {
  const { business, placeAddress, placeName, position, typesPlace } = values;
  const place = typesPlace
    ? { placeAddress, placeName }
    : {
        businessId: business?.id,
        placeAddress: undefined,
        placeName: undefined,
      };
  return checkComplaint({ ...values, ...place, ...position }, Date.now());
}

/** A complaint being written. `save(values)` keeps each edit; `save(null)` forgets them. */
export default class ComplaintDraft {
  form;
  /** What the form is waiting for: "photo", "position" or null. */
  waitingFor = null;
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

  /** True once it holds more than the form opens with. */
  get started() {
    const { values } = this.form;
    return values.photos.length > 0 || ENTERED.some((name) => values[name]);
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
    if (this.waitingFor) return;
    const { id } = this.form.values;
    this.waitingFor = what;
    this.troubles[what] = undefined;
    const changes = await fetchChanges().catch(({ code = 'unusable' }) => {
      runInAction(() => (this.troubles[what] = code));
    });
    runInAction(() => {
      this.waitingFor = null;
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
