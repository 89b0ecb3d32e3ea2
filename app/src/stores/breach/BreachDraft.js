import dayjs from 'dayjs';
import { runInAction } from 'mobx';
import { checkBreachReport } from '../../../../rules/breachReports.js';
import { newId } from '../../device/ids.js';
import FormState from '../FormState.js';
import { bestEffort } from '../inOrder.js';
import makeStore from '../makeStore.js';

const emptyValues = () => ({
  contact: '',
  description: '',
  id: newId(),
  injuries: undefined,
  locationOnPremises: '',
  occurredAt: dayjs().format(),
  permitNumber: undefined,
  personsInvolved: '',
  policeCalled: undefined,
  policeCaseNo: '',
});

/** A breach of peace report being written. It is kept until the server has it. */
export default class BreachDraft {
  form;
  /** True if a try got no answer, so that the report may or may not be filed. */
  unconfirmed = false;
  #key;
  #lastTriedLinkId;
  #needs;

  constructor(needs) {
    this.#key = `draft:breach:${needs.account.userId}`;
    this.#needs = needs;
    this.form = new FormState({
      check: (values) => this.#check(values),
      initial: emptyValues,
      onChange: () => this.#keep(),
      send: (report) => this.#file(report),
    });
    makeStore(this);
  }

  get started() {
    const { description, locationOnPremises } = this.form.values;
    return Boolean(description || locationOnPremises);
  }

  /** The chosen permit; with only one, that one. */
  get link() {
    const { linked } = this.#needs.links;
    const { permitNumber } = this.form.values;
    if (!permitNumber) return linked.length === 1 ? linked[0] : undefined;
    return linked.find((link) => link.permitNumber === permitNumber);
  }

  /** Why the last try failed, unless another link has been chosen since. */
  get failure() {
    const { form, link } = this;
    const { failure } = form;
    return !link || link.id === this.#lastTriedLinkId ? failure : null;
  }

  async restore() {
    const { unconfirmed = false, values } =
      (await this.#needs.storage.get(this.#key)) ?? {};
    this.form.reset(values);
    runInAction(() => (this.unconfirmed = unconfirmed));
  }

  /** Readies the draft for the form: an empty one starts at the present time. */
  begin() {
    if (!this.started && !this.unconfirmed) this.form.reset();
  }

  /** Keeps the text, under a new id, after an earlier version turned out to be filed. */
  fileAsNew() {
    this.unconfirmed = false;
    this.form.set({ id: newId() });
    return this.form.submit();
  }

  discard() {
    this.unconfirmed = false;
    this.form.reset();
    bestEffort(this.#needs.storage.remove(this.#key));
  }

  #check({ policeCaseNo, ...values }) {
    const permitNumber = this.link?.permitNumber;
    const result = checkBreachReport(
      { ...values, ...(values.policeCalled && { policeCaseNo }), permitNumber },
      Date.now(),
    );
    return permitNumber
      ? result
      : { fields: { ...result.fields, permitNumber: 'Choose the premises.' } };
  }

  #keep() {
    const values = { ...this.form.values };
    return bestEffort(
      this.#needs.storage.set(this.#key, {
        unconfirmed: this.unconfirmed,
        values,
      }),
    );
  }

  async #file(report) {
    const { api, links, reports, server } = this.#needs;
    const { link, unconfirmed } = this;
    this.#lastTriedLinkId = link.id;
    this.unconfirmed = true;
    this.form.values.permitNumber = link.permitNumber;
    await this.#keep();
    try {
      const receipt = await api.sendBreachReport(report);
      reports.add({
        ...receipt,
        canResend: true,
        tradeName: link.business.tradeName,
      });
      this.discard();
      return receipt;
    } catch (error) {
      if (error.refused) runInAction(() => (this.unconfirmed = unconfirmed));
      else server.check();
      if (error.code === 'link_required') links.list.load();
      if (error.code === 'id_reused') reports.list.load();
      this.#keep();
      throw error;
    }
  }
}
