import dayjs from 'dayjs';
import { observableRef, reaction, runInAction } from 'mobx';
import { checkBreachReport } from '../../../../rules/breachReports.js';
import { zoneOfCounty } from '../../../../rules/time.js';
import { newId } from '../../device/ids.js';
import Draft from '../Draft.js';
import makeStore from '../makeStore.js';

const LINK_REFUSALS = ['link_required', 'permit_not_active'];

export const breachDraftKey = (account) =>
  `draft:breach:${account?.userId ?? 'guest'}`;

const thisMinute = () => dayjs().startOf('minute').format();

const emptyValues = () => ({
  contact: '',
  description: '',
  id: newId(),
  injuries: undefined,
  locationOnPremises: '',
  occurredAt: thisMinute(),
  permitNumber: undefined,
  personsInvolved: '',
  policeAgency: '',
  policeCalled: undefined,
  policeCaseNo: '',
  serious: undefined,
  witnesses: '',
});

/** What is kept of a draft besides its answers. */
const BLANK = {
  /** The premises, to name them while the account has no link to them. */
  business: undefined,
  /** The reference code, once a version of this report is known to be filed. */
  filedAs: undefined,
  /** Until the person sets the time or sends the report, opening or editing it makes it now. */
  isTimeSet: false,
  /** Null for a draft of an earlier release, which did not keep it. */
  startedAt: undefined,
  /** True if a try got no answer, so that the report may or may not be filed. */
  unconfirmed: false,
};

/**
 * A breach of peace report being written, which is kept until the server has it.
 * With no `account` it is a guest's: it can be e-mailed, and taken over later.
 */
export default class BreachDraft {
  form;
  /** True if the form opened with what was written earlier. */
  isResumed = false;
  state = BLANK;
  /** The receipt of a report whose filer had left the form when it came. */
  unseenReceipt = null;
  #draft;
  #lastTriedLinkId;
  #needs;

  constructor(needs) {
    const { account, reports, storage } = needs;
    this.#needs = needs;
    this.#draft = new Draft({
      check: () => this.#check(),
      fromStored: (stored) => this.#readStored(stored),
      initial: emptyValues,
      key: breachDraftKey(account),
      modes: ['id', 'occurredAt', 'permitNumber'],
      onChange: (changes) => this.#edited(changes),
      send: (report) => this.#file(report),
      storage,
      toStored: (values) => ({ ...this.state, values }),
    });
    this.form = this.#draft.form;
    makeStore(this, { state: observableRef, unseenReceipt: observableRef });
    reaction(
      () => reports?.entries.find(({ id }) => id === this.form.values.id),
      (entry) => entry && this.#markFiled(entry.refCode),
    );
  }

  get started() {
    return this.#draft.started;
  }

  get saveFailed() {
    return this.#draft.saveFailed;
  }

  get unconfirmed() {
    return this.state.unconfirmed;
  }

  /** The account's link to the chosen permit. A new draft is for its only one. */
  get link() {
    const linked = this.#needs.links?.linked ?? [];
    const { permitNumber } = this.form.values;
    if (permitNumber)
      return linked.find((l) => l.permitNumber === permitNumber);
    const isNew = this.state.startedAt === undefined;
    return isNew && linked.length === 1 ? linked[0] : undefined;
  }

  /** `{ business, permitNumber }`, whether the account is linked to it or not. */
  get premises() {
    const { business } = this.state;
    const { permitNumber } = this.form.values;
    return this.link ?? (business && { business, permitNumber });
  }

  get timeZone() {
    return zoneOfCounty(this.premises?.business.county);
  }

  /** The values without those of questions that the form is not showing. */
  get answers() {
    const { policeAgency, policeCaseNo, ...values } = this.form.values;
    return {
      ...values,
      ...(values.policeCalled && { policeAgency, policeCaseNo }),
    };
  }

  /** Why the last try failed, unless another link has been chosen since. */
  get failure() {
    const { failure } = this.form;
    const { link } = this;
    return !link || link.id === this.#lastTriedLinkId ? failure : null;
  }

  async restore() {
    await this.#draft.restore();
    runInAction(() => {
      if (!this.started) this.discard();
      else this.#start(null);
    });
  }

  /** For when the form opens. An old refusal is no longer news. */
  begin() {
    const { guestDraft } = this.#needs;
    if (!this.started && guestDraft?.started) this.#takeOver(guestDraft);
    if (!this.started) this.discard();
    this.form.failure = null;
    this.isResumed = this.started;
    this.#followClock();
  }

  choose({ business, permitNumber }) {
    const { address, city, county, ownerName, tradeName, zip } = business;
    this.#update({
      business: {
        address,
        city,
        county,
        ownerName,
        state: business.state,
        tradeName,
        zip,
      },
    });
    this.form.set({ permitNumber });
  }

  /** The time that is sent anywhere stays the report's. */
  fixTime() {
    if (this.started) this.#update({ isTimeSet: true });
  }

  markReceiptSeen() {
    this.unseenReceipt = null;
  }

  /** Keeps the text, under a new id, after an earlier version turned out to be filed. */
  takeNewId() {
    this.#update({ filedAs: undefined, unconfirmed: false });
    this.form.set({ id: newId() });
  }

  discard() {
    this.isResumed = false;
    this.state = BLANK;
    return this.#draft.discard();
  }

  #update(changes) {
    runInAction(() => (this.state = { ...this.state, ...changes }));
    return this.#draft.save();
  }

  #readStored({ values, ...state }) {
    // Earlier releases did not keep whether the time had been set.
    this.state = { ...BLANK, isTimeSet: Boolean(values.occurredAt), ...state };
    return values;
  }

  #takeOver(guestDraft) {
    this.form.restore({ ...guestDraft.form.values });
    this.#update(guestDraft.state);
    guestDraft.discard();
  }

  #followClock() {
    if (!this.state.isTimeSet) this.form.values.occurredAt = thisMinute();
  }

  #edited(changes) {
    if ('occurredAt' in changes) this.#update({ isTimeSet: true });
    this.#followClock();
    if (this.started) this.#start(new Date().toISOString());
  }

  /** From its first answer on, a draft stays with the premises that it showed. */
  #start(startedAt) {
    if (this.state.startedAt !== undefined) return;
    const { link } = this;
    this.#update({ startedAt });
    if (link) this.choose(link);
  }

  #markFiled(filedAs) {
    return this.#update({ filedAs, unconfirmed: false });
  }

  /**
   * The server's rules, and the form's own. A report that may be filed already
   * must go again unchanged, so nothing new is asked of it.
   */
  #check() {
    const { answers, link, premises, state } = this;
    const result = checkBreachReport(
      { ...answers, permitNumber: link?.permitNumber },
      Date.now(),
    );
    const fields = { ...result.fields };
    if (!link) {
      fields.permitNumber = premises
        ? 'problems.link_required'
        : 'breach.errors.premises';
    }
    if (answers.serious === undefined && !state.unconfirmed) {
      fields.serious = 'breach.errors.serious';
    }
    return Object.keys(fields).length > 0 ? { fields } : result;
  }

  async #file(report) {
    const { api, links, server } = this.#needs;
    const { filedAs, isTimeSet, unconfirmed } = this.state;
    const isSameDraft = () => this.form.values.id === report.id;
    this.#lastTriedLinkId = this.link.id;
    await this.#update({ isTimeSet: true, unconfirmed: !filedAs });
    try {
      const receipt = await api.sendBreachReport(report);
      runInAction(() => {
        if (isSameDraft()) this.discard();
        this.unseenReceipt = receipt;
        this.#needs.reports.add({ ...receipt, status: 'submitted' });
        links.markUsed(receipt.permitNumber);
      });
      return receipt;
    } catch (error) {
      if (!error.refused) server.check();
      else if (isSameDraft()) this.#refused(error, { isTimeSet, unconfirmed });
      throw error;
    }
  }

  #refused({ code, problem }, stateBefore) {
    if (problem.refCode) this.#markFiled(problem.refCode);
    else this.#update(stateBefore);
    if (LINK_REFUSALS.includes(code)) this.#needs.links.list.load();
  }
}
