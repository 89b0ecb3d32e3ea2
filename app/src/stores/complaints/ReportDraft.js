import { toJS } from 'mobx';
import { withoutReporterIfAnonymous } from '../../../../rules/complaints.js';
import { newId } from '../../device/ids.js';
import Draft from '../Draft.js';
import { bestEffort } from '../StorageStore.js';
import FormPhotos from './FormPhotos.js';

// Earlier releases saved the "Keep nothing" switch with the form.
const fromStored = ({ keepNothing, ...values }) => values;

/** A Draft with photos, which Submit hands to the outbox: a report, or an addition to one. */
export default class ReportDraft extends Draft {
  #storage;

  /** Takes Draft's options. `toEntry(fields, values, keepNothing)` gives what the outbox lists. */
  constructor({ device, initial, modes = [], outbox, toEntry, ...options }) {
    super({
      ...options,
      fromStored,
      initial: () => ({
        ...initial(),
        id: newId(),
        leftForPhoto: false,
        photos: [],
        replaces: null,
      }),
      modes: [...modes, 'id', 'replaces'],
      send: (fields) => this.#submit(fields, outbox, toEntry),
      toStored: withoutReporterIfAnonymous,
    });
    this.key = options.key;
    this.#storage = options.storage;
    this.photos = new FormPhotos(this, device.photos, options.storage);
  }

  /** With "Keep nothing" on, this also takes what was saved before off the device. */
  async save() {
    // A submit is putting the photos on the device, to be sent.
    const placing = !this.form.submitting && bestEffort(this.photos.save());
    await Promise.all([
      super.save(),
      bestEffort(this.#storage.unsave(this.key)),
      placing,
    ]);
  }

  /** Empties the form and ignores answers still on their way. What is saved stays. */
  reset(prefilled) {
    this.form.reset(prefilled);
    this.photos.reset();
  }

  discard() {
    this.photos.deleteAll();
    this.reset();
    return this.save();
  }

  /** Takes the `values` of something that was submitted before, under a new id. */
  reopen({ followUpKey, id, ...values }) {
    this.form.restore(fromStored(values));
    return this.save();
  }

  async #submit(fields, outbox, toEntry) {
    const { opening } = this.form;
    const form = withoutReporterIfAnonymous(toJS({ ...this.form.values }));
    const keepNothing = this.#storage.keepsNothing;
    const entry = {
      ...toEntry(fields, form, keepNothing),
      id: form.id,
      keepNothing,
      unsent: { fields, form },
    };
    const isNew = await outbox.add(entry).catch(() => {
      bestEffort(this.photos.save());
      throw new Error('complaint.notSaved');
    });
    if (!isNew) {
      this.reopen(form);
      this.form.refuse(
        {},
        { message: 'complaint.alreadySubmitted', refused: true },
      );
      return undefined;
    }
    if (opening === this.form.opening) this.reset();
    await this.save();
    return entry.id;
  }
}
