import { toJS } from 'mobx';
import { checkAddition } from '../../../../rules/followUp.js';
import { newId } from '../../device/ids.js';
import PhotoPicks from '../complaints/PhotoPicks.js';
import FormState from '../FormState.js';
import { bestEffort } from '../StorageStore.js';

/**
 * Words and photos being added to a filed complaint: a new addition, the draft
 * that was left, or the unsent one that `mendId` names.
 */
export default class AdditionDraft {
  #id;
  #isMending;
  #isOpen = false;
  #needs;
  #report;

  /** `needs` is `{ book, photos, queue }`. */
  constructor(needs, { mendId, reportId }) {
    const { book, photos } = needs;
    const left = book.additionsTo(reportId).find((a) => a.status === 'draft');
    const id = mendId ?? left?.id ?? newId();
    const report = book.byId.get(reportId);
    const { followUpKey, refCode } = report;
    this.#id = id;
    this.#isMending = Boolean(mendId);
    this.#needs = needs;
    this.#report = report;
    this.form = new FormState({
      check: ({ photos: names, text }) =>
        checkAddition({ followUpKey, id, refCode, text }, names.length),
      initial: () => ({ photos: [], text: '' }),
      onChange: () => bestEffort(this.#keep()),
      send: (fields) => this.#file(fields),
    });
    this.form.restore(book.byId.get(id)?.unsent.form);
    this.picks = new PhotoPicks({
      form: this.form,
      maySave: () => this.#isMending || !report.keepNothing,
      photos,
    });
  }

  /** True if it is only in memory, and ends when its form is left. */
  get isUnsaved() {
    return this.#isOpen && !this.#isMending && this.#report.keepNothing;
  }

  get started() {
    return this.form.isEntered;
  }

  discard() {
    this.form.reset();
  }

  /** For as long as its screen is shown. Returns its close. */
  open() {
    const { book, queue } = this.#needs;
    this.#isOpen = true;
    if (this.#isMending) queue.beginMending(this.#id);
    return () => {
      const isLeftOver = this.#report.keepNothing || !this.form.isEntered;
      if (this.#isMending) queue.endMending(this.#id);
      else if (this.#isOpen && isLeftOver) bestEffort(book.remove(this.#id));
      this.#isOpen = false;
    };
  }

  #entryOf(fields) {
    const { anonymous, id, keepNothing } = this.#report;
    return {
      anonymous,
      createdAt: new Date().toISOString(),
      id: this.#id,
      keepNothing,
      kind: 'addition',
      reportId: id,
      unsent: { fields, form: toJS({ ...this.form.values }) },
    };
  }

  async #keep() {
    if (!this.#isOpen) return;
    const { book, queue } = this.#needs;
    const entry = this.#entryOf();
    await (this.#isMending
      ? queue.keepEdits(this.#id, entry.unsent.form)
      : book.put({
          ...entry,
          inMemoryOnly: entry.keepNothing,
          status: 'draft',
        }));
  }

  async #file(fields) {
    this.#isOpen = false;
    try {
      await this.picks.setSaved(true);
      await this.#needs.queue.fileAddition(this.#entryOf(fields));
    } catch {
      this.#isOpen = true;
      throw new Error('followUp.notSaved');
    }
    return this.#id;
  }
}
