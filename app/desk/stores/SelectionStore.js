import { observableShallow } from 'mobx';
import { makeStore, t } from '../../src/shared.js';
import { counted } from '../labels.js';

const refusal = (message) =>
  Object.assign(new Error(message), { refused: true });

/** The reports to change together: those ticked, or all that the queue matches. */
export default class SelectionStore {
  isAll = false;
  /** The ticked reports of any page, as the reviewer last looked at them. */
  rows = new Map();
  #desk;

  constructor(desk) {
    this.#desk = desk;
    makeStore(this, { rows: observableShallow });
  }

  get count() {
    return this.isAll ? this.#desk.queue.reportTotal : this.rows.size;
  }

  /** The ticked ones. */
  get reports() {
    return [...this.rows.values()];
  }

  get subject() {
    return `${this.isAll ? 'all ' : ''}${counted(this.count, 'report')}`;
  }

  set(rows, isTicked) {
    for (const row of rows) {
      if (isTicked) this.rows.set(row.id, row);
      else this.rows.delete(row.id);
    }
  }

  /** The reviewer has this report in front of them, as it now stands. */
  update(record) {
    if (this.rows.has(record.id)) this.rows.set(record.id, record);
  }

  selectAll() {
    this.rows.clear();
    this.isAll = true;
  }

  clear() {
    this.rows.clear();
    this.isAll = false;
  }

  async change(fields) {
    const { api, queue, refresher, undo } = this.#desk;
    const { count, isAll, reports } = this;
    if (count === 0) throw refusal('No report is selected any more.');
    try {
      const reply = await refresher.act(
        isAll
          ? api.changeAll(queue.query, count, fields)
          : api.changeMany(reports, fields),
      );
      this.clear();
      undo.offer(fields, counted(reply.count, 'report'), reply);
    } catch (error) {
      throw this.#explain(error);
    }
  }

  #explain(error) {
    if (error.fields?.ids) return refusal(t(error.fields.ids));
    if (error.status !== 409) return error;
    if (this.isAll) {
      const now = counted(this.count, 'report');
      return refusal(`Nothing was changed: the list now has ${now}.`);
    }
    const { refCode } = error.problem ?? {};
    const inTheWay = this.reports.find((row) => row.refCode === refCode);
    if (!inTheWay) return error;
    this.set([inTheWay], false);
    return refusal(
      `Nothing was changed, and ${refCode} is now unticked. ${t(error.message)}`,
    );
  }
}
