import { newId } from '../../device/ids.js';
import { bestEffort } from '../StorageStore.js';
import delivery, { withdrawn } from './delivery.js';
import PrivacyDelay from './PrivacyDelay.js';
import { photosOf } from './SavedReports.js';
import Sender from './Sender.js';

/** True unless it never left the device, or the server refused it. */
export const mayHaveArrived = (entry) =>
  entry.mayHaveArrived !== false &&
  Object.keys(entry.errors ?? {}).length === 0;

/**
 * The submitted reports and additions that the server has not confirmed. Each is
 * saved before its first try, and never changes under its id, so a repeat is harmless.
 */
export default class Outbox {
  #needs;

  /** `waits` may shorten `firstRetryMs` and `delayMs` (`{ min, max }`). */
  constructor({ waits = {}, ...needs }) {
    const { saved } = needs;
    const delay = new PrivacyDelay(needs, waits.delayMs);
    const { deliver, wasFiled } = delivery({ ...needs, delay });
    this.#needs = { ...needs, wasFiled };
    this.delay = delay;
    this.sender = new Sender({ ...waits, delay, deliver, saved });
  }

  get queued() {
    return this.#needs.saved.all.filter(({ status }) => status === 'queued');
  }

  get failed() {
    return this.#needs.saved.all.filter(({ status }) => status === 'failed');
  }

  /** Resolves once it is on the device, or to false if its id has been submitted before. */
  async add(entry) {
    const { photos, saved } = this.#needs;
    await Promise.all(photosOf(entry).map((name) => photos.savePhoto(name)));
    if (await saved.read(entry.id)) return false;
    await saved.add({
      ...entry,
      createdAt: new Date().toISOString(),
      heldUntil: this.delay.heldUntil(entry),
      mayHaveArrived: false,
      status: 'queued',
    });
    this.sender.sendDue();
    return true;
  }

  /**
   * Makes sure that an entry was not filed and never will be, so that it can be
   * edited. Resolves to false if it is too late. Rejects if there is no telling.
   */
  withdraw(id) {
    const { saved, wasFiled } = this.#needs;
    const errors =
      this.sender.reasonFor(id) === 'tooLarge'
        ? { photos: 'myReports.unsent.tooLarge.title' }
        : {};
    return this.#whilePaused(id, async (entry) => {
      if (!entry.unsent) return false;
      if (mayHaveArrived(entry) && (await wasFiled(entry))) return false;
      return Boolean(await saved.update(id, withdrawn(entry.errors ?? errors)));
    });
  }

  /** For a server that has no room: the photos follow the rest, as an addition. */
  async sendWithoutPhotos(id) {
    await this.#whilePaused(id, async (entry) => {
      if (!entry.unsent || mayHaveArrived(entry)) return;
      const unsent = { ...entry.unsent, photosAdditionId: newId() };
      await this.#needs.saved.update(id, { unsent });
    });
    this.sender.sendNow(id);
  }

  /**
   * Takes an entry off the device, stopping its upload. Of a report that was shown
   * as `unsent` and may have arrived, only the id stays, until the server has said whether it did.
   */
  async remove({ id, unsent }) {
    const { photos, saved } = this.#needs;
    await this.#whilePaused(id, async (entry) => {
      const { anonymous, createdAt, followUpKey, keepNothing, kind } = entry;
      if (kind === 'complaint' && unsent && mayHaveArrived(entry)) {
        const stub = { anonymous, createdAt, followUpKey, keepNothing, kind };
        await saved.add({ ...stub, id, status: 'cancelling' });
      } else await saved.remove(id);
      await bestEffort(photos.deletePhotos(photosOf(entry)));
    });
    this.sender.sendNow(id);
  }

  #whilePaused(id, task) {
    return this.sender.whilePaused(id, async () => {
      const entry = await this.#needs.saved.read(id);
      return entry ? task(entry) : false;
    });
  }
}
