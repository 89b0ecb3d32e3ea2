import { runInAction, toJS } from 'mobx';
import { withoutReporterIfAnonymous } from '../../../../rules/complaints.js';
import { displayName } from '../../../../rules/licensedNames.js';
import FormState from '../FormState.js';
import { bestEffort } from '../StorageStore.js';
import makeStore from '../makeStore.js';
import { check, emptyValues, MODES, placeValues } from './formValues.js';
import PhotoPicks from './PhotoPicks.js';
import PositionPick from './PositionPick.js';

/**
 * A complaint being written. `save(values)` keeps each edit; `save(null)` forgets
 * them. One that `isMending` an unsent report is on the device whatever its switch says.
 */
export default class ComplaintDraft {
  form;
  photos;
  position;
  /** Says that the app was killed behind the camera, and what became of the photo. */
  reopenedNote = null;
  #forgetLookups;
  #isMending;
  #queue;
  #save;

  constructor({ device, forgetLookups, isMending, queue, save }) {
    this.#forgetLookups = forgetLookups;
    this.#isMending = isMending;
    this.#queue = queue;
    this.#save = save;
    const form = new FormState({
      check: (values) => check(values, this.position.busy),
      initial: emptyValues,
      modes: MODES,
      onChange: (changes) => this.#follow(changes),
      send: (fields) => this.#file(fields),
    });
    this.form = form;
    this.photos = new PhotoPicks({
      // Android may kill the app behind the camera; the mark reopens the form.
      beforePick: () => isMending || this.#keep({ leftForPhoto: true }),
      form,
      maySave: () => !this.isUnsaved,
      photos: device.photos,
    });
    this.position = new PositionPick({ ...device, form });
    makeStore(this);
  }

  get started() {
    return this.form.isEntered;
  }

  /** True if it is only in memory, and ends when its form is left. */
  get isUnsaved() {
    return this.form.values.keepNothing && !this.#isMending;
  }

  /** The place, as it is shown. */
  get placeName() {
    const { business, placeAddress, placeName, typesPlace } = this.form.values;
    return typesPlace
      ? placeName || placeAddress
      : displayName(business?.tradeName);
  }

  /**
   * Readies the draft for the form, about a `business`, a typed `placeName` or
   * neither. Returns false, changing nothing, if it holds a report that is not about that place.
   */
  begin(place = {}) {
    const { business, placeName } = place;
    if (!this.started) {
      this.reset(placeValues(place));
      return true;
    }
    if (business) return business.id === this.form.values.business?.id;
    return placeName == null;
  }

  /** Takes a `business` or a typed `placeName`, as the person has chosen. */
  changePlace(place) {
    if (place.business?.id !== this.form.values.business?.id) {
      this.position.leavePlace();
    }
    this.form.set(placeValues(place));
  }

  /** Empties the form and ignores answers still on their way. What is saved stays. */
  reset(prefilled) {
    this.form.reset(prefilled);
    this.photos.forgetLeftOut();
    this.position.reset();
    runInAction(() => (this.reopenedNote = null));
  }

  discard() {
    if (this.isUnsaved) this.#forgetLookups?.();
    this.photos.discard();
    this.reset();
    this.#keep();
  }

  async recoverPhoto() {
    const outcome = (await this.photos.recover()) ? 'with' : 'without';
    runInAction(() => (this.reopenedNote = `photos.reopened.${outcome}`));
  }

  #follow({ business, category, keepNothing, photos }) {
    if (category === 'human_trafficking') {
      return this.form.set({ keepNothing: true });
    }
    // At once, since a tab that is closed gives no later chance.
    if (this.isUnsaved && (keepNothing || business)) this.#forgetLookups?.();
    if (keepNothing !== undefined || photos) this.#placePhotos();
    this.#keep();
  }

  #placePhotos() {
    bestEffort(this.photos.setSaved(!this.isUnsaved));
  }

  get #kept() {
    return withoutReporterIfAnonymous(toJS({ ...this.form.values }));
  }

  // A form that was only opened leaves no trace of which business it was about.
  #keep(marks) {
    const isKept = (marks || this.started) && !this.isUnsaved;
    return bestEffort(this.#save(isKept ? { ...this.#kept, ...marks } : null));
  }

  async #file(fields) {
    const values = this.#kept;
    try {
      await this.photos.setSaved(true);
      await this.#queue.file(fields, values);
    } catch {
      this.#placePhotos();
      throw new Error('complaint.notSaved');
    }
    this.reset();
    this.#keep();
    return fields.id;
  }
}
