import { observableRef, runInAction } from 'mobx';
import { checkEnteredReport } from '../../../rules/enteredReports.js';
import { FormState, makeStore, newId } from '../../src/shared.js';

const COMMON = {
  business: null,
  channel: null,
  description: '',
  occurredAt: null,
  receivedAt: null,
};

const BLANK = {
  breach: {
    contact: '',
    filerName: '',
    injuries: null,
    locationOnPremises: '',
    permitNumber: '',
    personsInvolved: '',
    policeAgency: '',
    policeCalled: null,
    policeCaseNo: '',
    serious: null,
    witnesses: '',
  },
  complaint: {
    anonymous: true,
    category: null,
    placeAddress: '',
    placeName: '',
    reporterEmail: '',
    reporterName: '',
    reporterPhone: '',
  },
};

/** What the form hides for its other answers is not sent. */
function toRequest({ business, occurredAt, receivedAt, ...values }) {
  const isItsPermit = ({ number }) => number === values.permitNumber;
  return {
    ...values,
    ...(business && {
      businessId: business.id,
      placeAddress: '',
      placeName: '',
    }),
    ...(!business?.permits.some(isItsPermit) && { permitNumber: '' }),
    ...(!values.policeCalled && { policeAgency: '', policeCaseNo: '' }),
    occurredAt: occurredAt?.toISOString(),
    receivedAt: receivedAt?.toISOString(),
  };
}

function check(kind, values) {
  const checked = checkEnteredReport(kind, toRequest(values), Date.now());
  // Here a permit is picked, and not typed.
  if (checked.fields?.permitNumber) {
    checked.fields.permitNumber = 'Choose the business, and then its permit.';
  }
  return checked;
}

/** A report that came by phone, mail or e-mail, while a reviewer types it in. */
export default class EntryStore {
  kind = 'complaint';
  /** The last one stored: `{ id, kind, refCode, lacksEdits }`. */
  receipt = null;
  #desk;
  #forms;

  constructor(desk) {
    this.#desk = desk;
    this.#forms = {
      breach: this.#formFor('breach'),
      complaint: this.#formFor('complaint'),
    };
    makeStore(this, { receipt: observableRef });
  }

  get form() {
    return this.#forms[this.kind];
  }

  chooseKind(kind) {
    this.kind = kind;
  }

  putReceiptAway() {
    this.receipt = null;
  }

  clear(kind) {
    this.#desk.session.drafts.delete(`entry ${kind}`);
    this.#forms[kind].reset();
  }

  async #enter(kind, report) {
    const { api, refresher } = this.#desk;
    const stored = await refresher
      .act(api.enter(kind, report))
      .catch((error) => {
        // An earlier try got through, though its answer did not.
        if (error.code !== 'id_reused') throw error;
        return { lacksEdits: true, refCode: error.problem.refCode };
      });
    runInAction(() => (this.receipt = { ...stored, id: report.id, kind }));
    this.clear(kind);
  }

  #formFor(kind) {
    const { drafts } = this.#desk.session;
    const key = `entry ${kind}`;
    const form = new FormState({
      check: (values) => check(kind, values),
      // The id lasts as long as the form, so a second try stores it once.
      initial: () => ({ ...COMMON, ...BLANK[kind], id: newId() }),
      modes: ['id'],
      onChange: () =>
        form.isEntered
          ? drafts.set(key, { ...form.values })
          : drafts.delete(key),
      send: (report) => this.#enter(kind, report),
    });
    form.restore(drafts.get(key));
    return form;
  }
}
