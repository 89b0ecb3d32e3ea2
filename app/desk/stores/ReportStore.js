import { reaction } from 'mobx';
import { noteSchema } from '../../../rules/review.js';
import { validate } from '../../../rules/validate.js';
import { FormState, Loadable, newId, print, t } from '../../src/shared.js';
import PhotoCache, { photoIdsOf } from './PhotoCache.js';

/** One report and all that is shown with it, for as long as it is open. */
export default class ReportStore {
  #desk;
  #which;

  /** `which` is `{ kind, id }`. */
  constructor(desk, which) {
    const { api } = desk;
    this.#desk = desk;
    this.#which = which;
    this.photos = new PhotoCache(api);
    /** `{ record, history, business }`, without the reporter. */
    this.file = new Loadable(() => this.#readIfChanged());
    /** `{ record, history }` with the reporter, while they are shown. */
    this.reporter = new Loadable(() => this.#read({ reporter: true }));
    this.related = new Loadable(() => api.reportsAt(this.record.businessId));
    this.forms = {
      messages: this.#formFor('messages', 'The message is sent.'),
      notes: this.#formFor('notes', 'The note is saved.'),
    };
  }

  get #shown() {
    const [masked, whole] = [this.file.value, this.reporter.value];
    return whole?.record.version === masked.record.version ? whole : masked;
  }

  get record() {
    return this.#shown.record;
  }

  get history() {
    return this.#shown.history;
  }

  get business() {
    return this.file.value.business;
  }

  get isLoadingPhotos() {
    return this.photos.isLoading(photoIdsOf(this.record));
  }

  // A change's dialog takes these from one report as it does from a selection.
  get reports() {
    return [this.record];
  }

  get subject() {
    return this.record.refCode;
  }

  async change(fields) {
    const { api, queue, refresher, selection, undo } = this.#desk;
    const { record } = this;
    const wasListed = queue.position >= 0;
    const reply = await refresher.act(api.change(record, fields));
    undo.offer(fields, record.refCode, reply);
    const isHandedOn = this.file.error?.code === 'outside_counties';
    if (!fields.outcome && !isHandedOn) return;
    selection.set([record], false);
    const isOpen = () => queue.current?.id === record.id;
    if (wasListed && isOpen()) await queue.step(1);
    if (isHandedOn && isOpen()) queue.open();
  }

  reopen(reason) {
    const { api, refresher } = this.#desk;
    return refresher.act(api.reopen(this.record, reason));
  }

  /** Prints once that is on record. */
  async print() {
    if (!(await this.#recordPrinting())) return;
    removeEventListener('beforeprint', this.#recordPrinting);
    print();
    addEventListener('beforeprint', this.#recordPrinting);
  }

  /** Returns what stops it. */
  start() {
    const { queue, selection } = this.#desk;
    const { file, photos, reporter } = this;
    // The browser's own Print gives the case file too.
    addEventListener('beforeprint', this.#recordPrinting);
    const stops = [
      reaction(
        () => file.value,
        ({ record }) => {
          photos.load(photoIdsOf(record));
          selection.update(record);
          if (reporter.value?.record.version < record.version) reporter.load();
        },
      ),
      // Its row may be the first to tell of a change.
      reaction(
        () => queue.list.items.find(({ id }) => id === this.#which.id)?.version,
        (version) => {
          if (!file.loading && file.value?.record.version < version)
            file.load();
        },
      ),
    ];
    return () => {
      stops.forEach((stop) => stop());
      removeEventListener('beforeprint', this.#recordPrinting);
      photos.clear();
    };
  }

  #recordPrinting = async () => {
    const { api, queue, toast } = this.#desk;
    try {
      await api.recordPrinting(this.#which);
      return queue.current?.id === this.#which.id;
    } catch (error) {
      toast.show(`Could not record the printing. ${t(error.message)}`);
      return false;
    }
  };

  /** The history comes second, so it has all that the record's version counts. */
  async #read(query) {
    const { api } = this.#desk;
    const record = await api.report(this.#which, query);
    const { items } = await api.history(this.#which, query);
    return { history: items, record };
  }

  /** Reading the record is audited as an opening, so the history is asked first. */
  async #readIfChanged() {
    const { api } = this.#desk;
    const known = this.file.value;
    if (known) {
      const { items } = await api.history(this.#which);
      const { version } = items.at(-1) ?? known.record;
      if (version === known.record.version) return { ...known };
    }
    const read = await this.#read();
    const { businessId } = read.record;
    // The report reads well enough without its business's permits.
    const business =
      businessId && (await api.business(businessId).catch(() => null));
    return { ...read, business };
  }

  #formFor(what, done) {
    const { api, refresher, session, toast } = this.#desk;
    const { drafts } = session;
    const key = `${what} ${this.#which.id}`;
    const form = new FormState({
      check: ({ text }) => validate(noteSchema, { ...drafts.get(key), text }),
      initial: () => ({ text: '' }),
      // The id lasts as long as the text, so a second try stores it once.
      onChange: ({ text }) =>
        text.trim()
          ? drafts.set(key, { id: newId(), text })
          : drafts.delete(key),
      send: async (body) => {
        await refresher.act(api.write(this.record, what, body));
        if (drafts.get(key)?.id === body.id) {
          drafts.delete(key);
          form.reset();
        }
        toast.show(done);
        return true;
      },
    });
    form.restore({ text: drafts.get(key)?.text ?? '' });
    return form;
  }
}
