import { observableRef } from 'mobx';
import { makeStore } from '../../src/shared.js';
import ListStore from './ListStore.js';

const DECIDED = {
  approve: 'is linked',
  refuse: 'is refused',
  revoke: 'is no longer linked',
};

/** Who asks to act for a permit, and who already does. */
export default class ClaimsStore {
  /** The batch at the printer. Its claims wait until it is said to have printed. */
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
      { filters: { state: 'pending' } },
    );
    makeStore(this, { letters: observableRef });
  }

  /** `decision` is approve, refuse or revoke. */
  decide({ email, id }, decision) {
    const request = this.#desk.api.decideLink(id, decision).catch((error) => {
      if (error.code === 'link_state_conflict') {
        error.message = 'This has been decided meanwhile. Nothing was changed.';
      }
      throw error;
    });
    return this.#act(request, `${email} ${DECIDED[decision]}.`);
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
  async writeLetters(ids) {
    const { api, toast } = this.#desk;
    const { items } = await this.#act(api.writeLetters(ids));
    if (items.length === 0) toast.show('No letter is waiting any more.');
    this.setLetters(items);
  }

  confirmLetters() {
    const request = this.#desk.api.confirmLetters(this.letters);
    return this.#act(request, 'Marked as issued.');
  }

  setLetters(letters) {
    this.letters = letters;
  }

  async #act(request, done) {
    const { refresher, toast } = this.#desk;
    const reply = await refresher.act(request);
    if (done) toast.show(done);
    return reply;
  }
}
