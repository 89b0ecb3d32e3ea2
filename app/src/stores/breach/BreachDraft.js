import { observableRef, runInAction } from 'mobx';
import { zoneOfCounty } from '../../../../rules/time.js';
import { newId } from '../../device/ids.js';
import FormState from '../FormState.js';
import { bestEffort } from '../StorageStore.js';
import makeStore from '../makeStore.js';
import { checkValues, emptyValues } from './reportValues.js';

const LINK_REFUSALS = ['link_required', 'permit_not_active'];

/** A breach of peace report being written. It is kept until the server has it. */
export default class BreachDraft {
  form;
  /** True if a try got no answer, so that the report may or may not be filed. */
  unconfirmed = false;
  /** The receipt of a report whose filer had left the form when it came. */
  unseenReceipt = null;
  #key;
  #lastTriedLinkId;
  #needs;

  constructor(needs) {
    this.#key = `draft:breach:${needs.account.userId}`;
    this.#needs = needs;
    this.form = new FormState({
      check: (values) => checkValues(values, this),
      initial: emptyValues,
      onChange: () => this.#keep(),
      send: (report) => this.#file(report),
    });
    makeStore(this, { unseenReceipt: observableRef });
  }

  get started() {
    return this.form.isEntered;
  }

  /** The chosen permit; with only one, that one. */
  get link() {
    const { linked } = this.#needs.links;
    const { permitNumber } = this.form.values;
    if (!permitNumber) return linked.length === 1 ? linked[0] : undefined;
    return linked.find((link) => link.permitNumber === permitNumber);
  }

  get timeZone() {
    return zoneOfCounty(this.link?.business.county);
  }

  /** Why the last try failed, unless another link has been chosen since. */
  get failure() {
    const { failure } = this.form;
    const { link } = this;
    return !link || link.id === this.#lastTriedLinkId ? failure : null;
  }

  async restore() {
    const saved = await this.#needs.storage.get(this.#key);
    if (!saved) return;
    this.form.restore(saved.values);
    runInAction(() => (this.unconfirmed = Boolean(saved.unconfirmed)));
  }

  /** An empty form starts at the present time, and an old refusal is no longer news. */
  begin() {
    if (this.started) this.form.failure = null;
    else this.form.reset();
  }

  markReceiptSeen() {
    this.unseenReceipt = null;
  }

  /** Keeps the text, under a new id, after an earlier version turned out to be filed. */
  takeNewId() {
    this.unconfirmed = false;
    this.form.set({ id: newId() });
  }

  discard() {
    this.unconfirmed = false;
    this.form.reset();
    this.#keep();
  }

  #keep() {
    const { storage } = this.#needs;
    const { form, started, unconfirmed } = this;
    return bestEffort(
      started
        ? storage.set(this.#key, { unconfirmed, values: { ...form.values } })
        : storage.remove(this.#key),
    );
  }

  async #file(report) {
    const { api, links, server } = this.#needs;
    const { link, unconfirmed } = this;
    this.#lastTriedLinkId = link.id;
    this.unconfirmed = true;
    this.form.values.permitNumber = link.permitNumber;
    await this.#keep();
    try {
      return this.#finish(report, await api.sendBreachReport(report));
    } catch (error) {
      if (error.refused) runInAction(() => (this.unconfirmed = unconfirmed));
      else server.check();
      if (LINK_REFUSALS.includes(error.code)) links.list.load();
      this.#keep();
      throw error;
    }
  }

  #finish(report, receipt) {
    const { links, reports } = this.#needs;
    reports.add({ ...receipt, status: 'submitted' });
    links.markUsed(receipt.permitNumber);
    runInAction(() => (this.unseenReceipt = receipt));
    if (this.form.values.id === report.id) this.discard();
    return receipt;
  }
}
