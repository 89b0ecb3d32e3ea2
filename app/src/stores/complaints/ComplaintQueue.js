import { newFollowUpKey } from '../../../../rules/followUp.js';
import { newId } from '../../device/ids.js';
import { bestEffort } from '../StorageStore.js';
import delivery from './delivery.js';
import Sender from './Sender.js';
import Spacing from './Spacing.js';

/** What My Reports shows of a report. One that is to leave no trace has none of it. */
const summaryOf = ({ category, placeName }, { business, keepNothing }) =>
  keepNothing
    ? { keepNothing }
    : {
        businessId: business?.id,
        category,
        place: business?.tradeName ?? placeName,
      };

/**
 * What a person can do with a complaint or an addition until the server has it.
 * Each is saved before its first try, under an id that makes a repeat harmless.
 */
export default class ComplaintQueue {
  #book;

  /** `waits` may shorten `firstRetryMs` and `spacingMs` (`{ min, max }`). */
  constructor({ book, onTry, storage, waits = {}, ...needs }) {
    const spacing = new Spacing({ storage, waitMs: waits.spacingMs });
    this.#book = book;
    this.spacing = spacing;
    this.sender = new Sender({
      book,
      deliver: delivery({ ...needs, book, spacing, storage }),
      firstRetryMs: waits.firstRetryMs,
      onTry,
      spacing,
    });
  }

  flush() {
    return this.sender.flush();
  }

  /** Resolves once the complaint is saved on the device; the first try follows. */
  file(fields, form) {
    // A report that is being mended may have arrived already, with its first key.
    const { followUpKey, mayHaveArrived } = this.#book.byId.get(fields.id) ?? {
      followUpKey: newFollowUpKey(),
      mayHaveArrived: false,
    };
    return this.#enqueue({
      ...summaryOf(fields, form),
      anonymous: fields.anonymous,
      followUpKey,
      id: fields.id,
      kind: 'complaint',
      mayHaveArrived,
      unsent: { fields, form },
    });
  }

  /** Like `file`, for an entry from `additionEntry`. */
  async fileAddition(entry) {
    await this.#book.update(entry.reportId, { inMemoryOnly: undefined });
    await this.#enqueue(entry);
  }

  /** Files the version that the server refused because it had an earlier one. */
  async fileAsNew({ id, unsent }) {
    const fresh = { id: newId() };
    await this.file(
      { ...unsent.fields, ...fresh },
      { ...unsent.form, ...fresh },
    );
    await this.#book.update(id, { unsent: undefined });
  }

  /** Pauses an unsent entry until `endMending`. Gives its `{ errors, form }`, if there is one. */
  beginMending(id) {
    const { errors = {}, refCode, unsent } = this.#book.byId.get(id) ?? {};
    if (!unsent || refCode) return undefined;
    this.sender.pause(id);
    const isTooLarge = this.sender.troubleOf({ id }) === 'tooLarge';
    return {
      errors: isTooLarge
        ? { photos: 'myReports.unsent.tooLarge.title' }
        : errors,
      form: unsent.form,
    };
  }

  /** A changed entry is not sent until it is submitted again. */
  async keepEdits(id, form) {
    const entry = this.#book.byId.get(id);
    if (!entry?.unsent || entry.refCode) return;
    const hidden = form.keepNothing && {
      businessId: undefined,
      category: undefined,
      keepNothing: true,
      place: undefined,
    };
    await this.#book.update(id, {
      ...hidden,
      errors: {},
      status: 'failed',
      unsent: { form },
    });
  }

  endMending(id) {
    this.sender.resume(id);
  }

  /**
   * Takes an entry off the device, stopping its upload. Of an unsent complaint
   * that may have arrived, only the id stays, until the server has said which.
   */
  async remove(id) {
    const book = this.#book;
    const { kind, refCode, unsent } = book.byId.get(id);
    const wasOnItsWay = this.sender.attempts.has(id);
    await Promise.all(book.additionsTo(id).map((each) => this.remove(each.id)));
    await this.sender.pause(id);
    try {
      const entry = book.byId.get(id);
      const isInDoubt = wasOnItsWay || entry?.mayHaveArrived !== false;
      if (entry && kind === 'complaint' && unsent && !refCode && isInDoubt) {
        await this.#cancel(entry);
      } else await book.remove(id);
    } finally {
      this.sender.resume(id, { afresh: true });
    }
  }

  async #cancel(entry) {
    const { anonymous, createdAt, followUpKey, id, keepNothing, kind } = entry;
    const stub = { anonymous, createdAt, followUpKey, id, keepNothing, kind };
    await this.#book.put({ ...stub, status: 'cancelling' });
    await this.#book.deletePhotosOf(entry);
  }

  async #enqueue(entry) {
    await bestEffort(this.spacing.restore());
    await this.#book.put({
      ...entry,
      createdAt: new Date().toISOString(),
      status: 'queued',
    });
    this.sender.resume(entry.id, { afresh: true });
  }
}
