import { observableRef, reaction, runInAction } from 'mobx';
import { makeStore } from '../../src/shared.js';
import ListStore from './ListStore.js';

/** Who asks to act for a permit, and who already does. */
export default class ClaimsStore {
  /** Those issued and not yet put away. Their codes cannot be fetched again. */
  letters = [];
  list;
  #desk;

  constructor(desk) {
    const { api } = desk;
    this.#desk = desk;
    this.list = new ListStore(
      async ({ ownerName, ...query }) => {
        const [page, due] = await Promise.all([
          api.links(query),
          api.links({ letter: 'due', state: 'pending' }),
        ]);
        return { ...page, lettersDue: due.total };
      },
      { state: 'pending' },
    );
    makeStore(this, { letters: observableRef });
  }

  approve({ email, id }) {
    return this.#act(this.#desk.api.approve(id), `${email} is linked.`);
  }

  revoke({ email, id }) {
    return this.#act(this.#desk.api.revoke(id), `${email} is not linked.`);
  }

  recordDomain(holderId, domain) {
    const request = this.#desk.api.recordDomain(holderId, domain);
    return this.#act(request, 'The domain is recorded.');
  }

  withdrawDomain(holderId) {
    const request = this.#desk.api.withdrawDomain(holderId);
    return this.#act(request, 'The domain is withdrawn.');
  }

  /** With no `ids`, every letter that waits. A claim's new letter voids its last. */
  async issueLetters(ids) {
    const { items } = await this.#act(this.#desk.api.issueLetters(ids));
    if (items.length === 0) {
      this.#desk.toast.show('No letter is waiting any more.');
      return;
    }
    const isValid = ({ id }) => !items.some((letter) => letter.id === id);
    runInAction(() => {
      this.letters = [...this.letters.filter(isValid), ...items];
    });
  }

  /** Returns what stops the listening. */
  onIssued(listener) {
    return reaction(
      () => this.letters,
      (letters) => letters.length > 0 && listener(),
    );
  }

  putLettersAway() {
    this.letters = [];
  }

  async #act(request, done) {
    const { counts, toast } = this.#desk;
    const reply = await request;
    if (done) toast.show(done);
    counts.load();
    await this.list.load();
    return reply;
  }
}
