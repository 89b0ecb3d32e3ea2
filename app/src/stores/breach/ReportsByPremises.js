import makeStore from '../makeStore.js';
import PagedList from '../PagedList.js';
import summaryOf from './summaryOf.js';

/** The account's reports for one permit, or for all. */
export default class ReportsByPremises {
  pages;
  permitNumber = undefined;
  #api;

  constructor({ api }) {
    this.#api = api;
    this.pages = new PagedList(async (page) => {
      const { permitNumber } = this;
      const reply = await api.breachReports({ page, permitNumber });
      return { ...reply, items: reply.items.map(summaryOf) };
    });
    makeStore(this);
  }

  show(permitNumber) {
    this.permitNumber = permitNumber;
    this.pages.clear();
    return this.pages.load();
  }

  /** Resolves to the text of a CSV file. Reading it as text dropped its byte order mark. */
  async csv() {
    const { permitNumber } = this;
    const text = await this.#api.breachReportsCsv({ permitNumber });
    return text.replace(/^\uFEFF?/, '\uFEFF');
  }
}
