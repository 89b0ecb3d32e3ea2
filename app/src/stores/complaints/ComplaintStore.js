import { reaction, runInAction } from 'mobx';
import AdditionDrafts from '../followUp/AdditionDrafts.js';
import FiledReports from '../followUp/FiledReports.js';
import { bestEffort } from '../StorageStore.js';
import ComplaintDraft from './ComplaintDraft.js';
import Outbox from './Outbox.js';
import SavedReports, { photosOf } from './SavedReports.js';
import { upgrade } from './upgrade.js';

/** Violation reports on this device: the `draft`, the `outbox` and those that are `filed`. */
export default class ComplaintStore {
  /** True if the app was last closed while the draft's camera or library was open. */
  interrupted = false;
  #needs;

  /** `needs` is `{ api, device, directory, isOffline, isTrial, storage, tell, waits }`. */
  constructor(needs) {
    const { device, directory, storage } = needs;
    const saved = new SavedReports(storage);
    const outbox = new Outbox({ ...needs, photos: device.photos, saved });
    this.#needs = needs;
    this.additions = new AdditionDrafts({ device, outbox, saved, storage });
    this.draft = new ComplaintDraft({ device, outbox, storage });
    this.filed = new FiledReports({
      ...needs,
      hide: (report) => this.keepNothingOf(report),
      saved,
    });
    this.outbox = outbox;
    this.saved = saved;
    // What was looked up would tell what the report is about.
    reaction(
      () => storage.keepsNothing,
      () => bestEffort(directory.clearCache()),
    );
  }

  /** For My Reports, newest first. An addition has a row only if its report has none. */
  get rows() {
    const { all, byId } = this.saved;
    return all.filter(({ reportId }) => !byId.has(reportId)).reverse();
  }

  /** The draft that an entry of the outbox becomes when it is edited. */
  draftFor({ reportId }) {
    return reportId ? this.additions.for(reportId) : this.draft;
  }

  async restore() {
    const { storage } = this.#needs;
    await this.saved.load();
    await bestEffort(upgrade(this.saved, storage));
    await this.reload();
    for (const draft of this.#drafts()) {
      // Killed halfway through Edit or Submit, a report is both a draft and in the outbox.
      const { id, replaces } = draft.form.values;
      if (replaces) await bestEffort(this.saved.remove(replaces));
      if (!this.saved.byId.has(id)) continue;
      draft.reset();
      await draft.save();
    }
    await bestEffort(this.#tidyPhotos());
  }

  /** Takes what is stored under this `key`, or under any, as after another tab has written. */
  async reload(key) {
    const { additions, outbox, saved } = this;
    await saved.load();
    await Promise.all([outbox.delay.restore(), additions.findStored()]);
    for (const draft of this.#drafts()) {
      if (!key || key === draft.key) await draft.restore();
    }
  }

  /** Makes an entry that the outbox has withdrawn the draft again, in place of what that held. */
  async edit(id) {
    const entry = await this.saved.read(id);
    if (entry?.status !== 'failed') throw new Error('myReports.notHere');
    const draft = this.draftFor(entry);
    await draft.discard();
    if (entry.keepNothing) this.#needs.storage.keepNothing();
    await draft.reopen({ ...entry.unsent.form, replaces: id });
    if (draft.saveFailed) {
      draft.reset();
      await draft.save();
      throw new Error('followUp.notSaved');
    }
    await this.saved.remove(id);
    draft.form.refuse(entry.errors);
  }

  /** Also drops what the cache holds of its business, which would give it away. */
  async remove(entry) {
    const { businessId, id, kind } = entry;
    const { directory } = this.#needs;
    for (const each of this.saved.additionsTo(id))
      await this.outbox.remove(each);
    await this.additions.for(id).discard();
    await this.outbox.remove(entry);
    if (kind === 'addition') return;
    await bestEffort(
      businessId ? directory.forget(businessId) : directory.clearCache(),
    );
  }

  /** Turns "Keep nothing" on, and takes a report off the device as soon as it has a code to show. */
  async keepNothingOf({ businessId, category, place, ...report }) {
    this.#needs.storage.keepNothing();
    if (!report.refCode) return;
    await this.saved.hold({ ...report, keepNothing: true });
    await this.additions.for(report.id).save();
    for (const { id } of this.saved.additionsTo(report.id)) {
      await this.saved.update(id, { keepNothing: true });
    }
  }

  /** Ends "Keep nothing", and with it all that was only in memory. */
  async forget() {
    const { device, storage } = this.#needs;
    if (!storage.keepsNothing) return;
    runInAction(() => {
      this.#drafts().forEach((draft) => draft.reset());
      this.filed.messages.clear();
    });
    await Promise.all([storage.forget(), device.photos.forgetUnsavedPhotos()]);
    await bestEffort(this.reload());
  }

  #drafts() {
    return [this.draft, ...this.additions.all];
  }

  async #tidyPhotos() {
    const { device, tell } = this.#needs;
    const { deletePhotos, listPhotos, recoverPhotos } = device.photos;
    const left = this.#drafts().find(({ form }) => form.values.leftForPhoto);
    this.interrupted = left === this.draft;
    if (left) await left.photos.recover();
    // The camera's photo for a form that was not saved has nowhere to go.
    else if ((await recoverPhotos(0)).leftOut.length > 0)
      tell('photos.deletedAtLaunch');

    const wanted = [
      ...this.#drafts().flatMap(({ photos }) => photos.names.slice()),
      ...this.saved.all.flatMap(photosOf),
    ];
    await deletePhotos(
      (await listPhotos()).filter((name) => !wanted.includes(name)),
    );
  }
}
