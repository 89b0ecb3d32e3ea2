import { checkAddition } from '../../../../rules/followUp.js';
import ReportDraft from '../complaints/ReportDraft.js';

export const additionKey = (reportId) => `draft:addition:${reportId}`;

/** The words and photos being added to filed reports, one draft for each. */
export default class AdditionDrafts {
  #byReport = new Map();
  #needs;

  /** `needs` is `{ device, outbox, saved, storage }`. */
  constructor(needs) {
    this.#needs = needs;
  }

  get all() {
    return [...this.#byReport.values()];
  }

  for(reportId) {
    if (!this.#byReport.has(reportId))
      this.#byReport.set(reportId, this.#newDraft(reportId));
    return this.#byReport.get(reportId);
  }

  /** Makes a draft for each one that is stored, ready to be restored. */
  async findStored() {
    const prefix = additionKey('');
    for (const [key] of await this.#needs.storage.entries(prefix))
      this.for(key.slice(prefix.length));
  }

  #newDraft(reportId) {
    const { saved, ...needs } = this.#needs;
    const report = () => saved.byId.get(reportId) ?? {};
    return new ReportDraft({
      ...needs,
      check({ id, photos, text }) {
        const { followUpKey, refCode } = report();
        return checkAddition({ followUpKey, id, refCode, text }, photos.length);
      },
      initial: () => ({ text: '' }),
      key: additionKey(reportId),
      toEntry: () => ({
        anonymous: report().anonymous,
        kind: 'addition',
        reportId,
      }),
    });
  }
}
