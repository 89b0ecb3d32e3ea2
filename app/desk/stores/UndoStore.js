import { observableRef } from 'mobx';
import { joined, makeStore, t } from '../../src/shared.js';
import { counted, OUTCOMES } from '../labels.js';

/** What the last change did, and the way back from it. */
export default class UndoStore {
  /** `{ text, undoId }`. There is no `undoId` if nothing can be taken back. */
  last = null;
  #desk;

  constructor(desk) {
    this.#desk = desk;
    makeStore(this, { last: observableRef });
  }

  /** `fields` were given to `subject`, and the server answered with the rest. */
  offer({ outcome }, subject, { skipped, undoId }) {
    const done = outcome
      ? `Closed ${subject}: ${OUTCOMES[outcome]}.`
      : `Changed ${subject}.`;
    const left =
      skipped > 0 &&
      `Skipped ${counted(skipped, 'report')} that it does not apply to.`;
    const text = undoId ? done : 'There was nothing to change.';
    this.show({ text: joined([text, left], ' '), undoId });
  }

  show(last) {
    this.last = last;
  }

  async undo() {
    const { api, refresher } = this.#desk;
    const { undoId } = this.last;
    this.show({ text: 'Undoing…' });
    try {
      const { count, skipped } = await refresher.act(api.undo(undoId));
      const left =
        skipped > 0 &&
        `Skipped ${counted(skipped, 'report')} that had changed since.`;
      const done = count > 0 && `Undone for ${counted(count, 'report')}.`;
      this.show({ text: joined([done, left], ' ') || 'Nothing was undone.' });
    } catch (error) {
      this.show({ text: `Could not undo. ${t(error.message)}`, undoId });
    }
  }
}
