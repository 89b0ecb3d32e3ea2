import { checkAddendum } from '../../../../rules/breachReports.js';
import { newId } from '../../device/ids.js';
import Draft from '../Draft.js';

/** The addenda being written, one for a report. Each is kept until the server has it. */
export default class AddendumDrafts {
  #drafts = new Map();
  #needs;
  #prefix;

  constructor(needs) {
    this.#needs = needs;
    this.#prefix = `draft:addendum:${needs.account.userId}:`;
  }

  async restore() {
    await this.#upgrade();
    for (const [key] of await this.#needs.storage.entries(this.#prefix))
      await this.reload(key);
  }

  /** Takes what is stored under this `key`, if it is one of these drafts'. */
  async reload(key) {
    if (key?.startsWith(this.#prefix))
      await this.draftFor(key.slice(this.#prefix.length)).restore();
  }

  draftFor(reportId) {
    if (!this.#drafts.has(reportId)) {
      const draft = new Draft({
        check: checkAddendum,
        initial: () => ({ id: newId(), policeCaseNo: '', text: '' }),
        key: this.#prefix + reportId,
        send: (addendum) => this.#send(reportId, addendum),
        storage: this.#needs.storage,
      });
      this.#drafts.set(reportId, draft);
    }
    return this.#drafts.get(reportId);
  }

  /** Release 0.2.0 kept them all under one key. A full device keeps it, for next time. */
  async #upgrade() {
    const { account, storage } = this.#needs;
    const key = `draft:addenda:${account.userId}`;
    const saved = await storage.get(key);
    if (!saved) return;
    const drafts = Object.entries(saved).map(([reportId, values]) => {
      const draft = this.draftFor(reportId);
      draft.form.restore(values);
      return draft;
    });
    await Promise.all(drafts.map((draft) => draft.save()));
    if (!drafts.some((draft) => draft.saveFailed)) await storage.remove(key);
  }

  async #send(reportId, fields) {
    const { api, reports } = this.#needs;
    const draft = this.draftFor(reportId);
    try {
      const addendum = await api.sendAddendum(reportId, fields);
      draft.discard();
      return addendum;
    } catch (error) {
      // The writer is told, and may then file these words as a further addendum.
      if (error.code === 'id_reused') draft.form.set({ id: newId() });
      throw error;
    } finally {
      reports.recordOf(reportId).load();
    }
  }
}
