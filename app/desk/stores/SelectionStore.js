import { observableShallow, runInAction } from 'mobx';
import { makeStore, t } from '../../src/shared.js';
import { counted } from '../labels.js';

/** The reports that are ticked, on any page, as they stood when ticked. */
export default class SelectionStore {
  /** Counts the changes made, so that an open report can load again. */
  changes = 0;
  /** Why the last change stopped. */
  refusal = null;
  rows = new Map();
  #desk;

  constructor(desk) {
    this.#desk = desk;
    makeStore(this, { rows: observableShallow });
  }

  get kinds() {
    return [...new Set([...this.rows.values()].map(({ kind }) => kind))];
  }

  set(rows, isTicked) {
    for (const row of rows) {
      if (isTicked) this.rows.set(row.id, row);
      else this.rows.delete(row.id);
    }
    this.refusal = null;
  }

  clear() {
    this.rows.clear();
    this.refusal = null;
  }

  /** The server changes all of one kind or none, so each kind is sent in turn. */
  async change(fields) {
    const { api, refresh, toast } = this.#desk;
    const chosen = [...this.rows.values()];
    let done = 0;
    try {
      for (const kind of this.kinds) {
        const rows = chosen.filter((row) => row.kind === kind);
        await api.changeMany(kind, rows, fields);
        this.set(rows, false);
        done += rows.length;
      }
      toast.show(`Changed ${counted(done, 'report')}.`);
    } catch (error) {
      const { refCode } = error.problem ?? {};
      const culprit = chosen.find((row) => row.refCode === refCode);
      if (!culprit && done === 0) throw error;
      this.refuse(error, done, culprit);
    } finally {
      runInAction(() => (this.changes += 1));
      refresh();
    }
  }

  refuse(error, done, culprit) {
    if (culprit) this.rows.delete(culprit.id);
    const why = t(error.message);
    this.refusal = {
      text: culprit ? `${culprit.refCode} is now unticked. ${why}` : why,
      title: done
        ? `Changed only ${counted(done, 'report')}`
        : 'Nothing was changed',
    };
  }
}
