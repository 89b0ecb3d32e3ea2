import { checkAddendum } from '../../../../rules/breachReports.js';
import { newId } from '../../device/ids.js';
import FormState from '../FormState.js';
import { bestEffort } from '../StorageStore.js';

/** The addenda being written, one for a report. Each is kept until the server has it. */
export default class AddendumDrafts {
  #forms = new Map();
  #key;
  #needs;

  constructor(needs) {
    this.#key = `draft:addenda:${needs.account.userId}`;
    this.#needs = needs;
  }

  async restore() {
    const saved = (await this.#needs.storage.get(this.#key)) ?? {};
    for (const [reportId, values] of Object.entries(saved)) {
      this.formFor(reportId).restore(values);
    }
  }

  formFor(reportId) {
    if (!this.#forms.has(reportId)) {
      const form = new FormState({
        check: checkAddendum,
        initial: () => ({ id: newId(), policeCaseNo: '', text: '' }),
        onChange: () => this.#keep(),
        send: (addendum) => this.#send(reportId, addendum),
      });
      this.#forms.set(reportId, form);
    }
    return this.#forms.get(reportId);
  }

  #keep() {
    const { storage } = this.#needs;
    const entered = [...this.#forms]
      .filter(([, form]) => form.isEntered)
      .map(([reportId, form]) => [reportId, { ...form.values }]);
    bestEffort(
      entered.length > 0
        ? storage.set(this.#key, Object.fromEntries(entered))
        : storage.remove(this.#key),
    );
  }

  async #send(reportId, fields) {
    const { api, reports } = this.#needs;
    const form = this.formFor(reportId);
    try {
      const addendum = await api.sendAddendum(reportId, fields);
      form.reset();
      this.#keep();
      return addendum;
    } catch (error) {
      // The writer is told, and may then file these words as a further addendum.
      if (error.code === 'id_reused') form.set({ id: newId() });
      throw error;
    } finally {
      reports.recordOf(reportId).load();
    }
  }
}
