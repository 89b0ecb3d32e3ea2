import { noteSchema } from '../../../rules/review.js';
import { validate } from '../../../rules/validate.js';
import { FormState, Loadable, newId } from '../../src/shared.js';

const photoIdsOf = (record) =>
  [record, ...(record.additions ?? [])].flatMap((one) => one.photoIds ?? []);

/** One report and all that is shown with it, for as long as it is open. */
export default class ReportStore {
  #desk;
  #isOpen = true;
  #photos = new Map();

  /** `which` is `{ kind, id }`. */
  constructor(desk, which) {
    const { api } = desk;
    this.#desk = desk;
    this.which = which;
    this.file = new Loadable(async () => {
      const [record, history] = await Promise.all([
        api.report(which),
        api.history(which),
      ]);
      const { duplicateOf: id, kind } = record;
      // Its original may have been erased.
      const original = id && (await api.report({ id, kind }).catch(() => null));
      return { history: history.items, original, record };
    });
    this.business = new Loadable(async () => {
      const { businessId } = this.record;
      return businessId && api.business(businessId);
    });
    this.atPlace = new Loadable(async () => {
      const { businessId } = this.record;
      return businessId ? (await api.reportsAt(businessId)).items : [];
    });
    this.reporter = new Loadable(() => api.reportWithReporter(which));
    this.forms = {
      messages: this.#formFor('messages', 'The reporter can now read it.'),
      notes: this.#formFor('notes', 'The note is saved.'),
    };
  }

  get record() {
    return this.file.value?.record;
  }

  /** The record, and its business once that is loaded. */
  get place() {
    const { business, record } = this;
    const isIts = business.value?.id === record.businessId;
    return { business: isIts ? business.value : undefined, record };
  }

  get isLoadingPhotos() {
    return photoIdsOf(this.record).some((id) => this.photo(id).loading);
  }

  /** A Loadable of the photo's address in memory. */
  photo(id) {
    if (!this.#photos.has(id)) {
      const fetch = async () => {
        const blob = await this.#desk.api.photo(id);
        return this.#isOpen ? URL.createObjectURL(blob) : undefined;
      };
      this.#photos.set(id, new Loadable(fetch));
    }
    return this.#photos.get(id);
  }

  load = async () => {
    await this.file.load();
    if (!this.record) return;
    this.business.load();
    this.atPlace.load();
    for (const photo of photoIdsOf(this.record).map((id) => this.photo(id))) {
      if (!photo.value && !photo.loading) photo.load();
    }
  };

  forget() {
    this.#isOpen = false;
    this.file.replace(undefined);
    for (const { value } of this.#photos.values()) URL.revokeObjectURL(value);
  }

  /** `seen` is the record that the reviewer looked at. A newer one refuses the change. */
  async change(seen, fields) {
    const { api, queue, refresh, toast } = this.#desk;
    await this.#act(api.change(seen, fields));
    if (fields.outcome) {
      toast.show(`${seen.refCode} is closed.`);
      queue.leave(seen);
    } else refresh();
    if (queue.current?.id === seen.id) await this.load();
  }

  async reopen(seen, reason) {
    await this.#act(this.#desk.api.reopen(seen, reason));
    this.#desk.refresh();
    await this.load();
  }

  async #act(request) {
    try {
      await request;
      this.#desk.selection.set([this.which], false);
    } catch (error) {
      if (error.status === 409) this.load();
      throw error;
    }
  }

  #formFor(what, done) {
    const { api, refresh, session, toast } = this.#desk;
    const { drafts } = session;
    const key = `${what} ${this.which.id}`;
    const form = new FormState({
      check: ({ text }) => validate(noteSchema, { ...drafts.get(key), text }),
      initial: () => ({ text: '' }),
      // The id lasts as long as the text, so a second try stores it once.
      onChange: ({ text }) => drafts.set(key, { id: newId(), text }),
      send: async (body) => {
        await this.#act(api.write(this.which, what, body));
        if (drafts.get(key)?.id === body.id) {
          drafts.delete(key);
          form.reset();
        }
        toast.show(done);
        refresh();
        await this.load();
        return true;
      },
    });
    form.restore({ text: drafts.get(key)?.text ?? '' });
    return form;
  }
}
