import { observableRef, runInAction } from 'mobx';
import makeStore from '../makeStore.js';

const everyOther = (links, ...lists) =>
  links.flatMap((link) => lists.flatMap((name) => link[name] ?? []));

/**
 * What a person does to links. One change can touch many of them, and its reply
 * can be lost, so each ends by reading the list again.
 */
export default class LinkChanges {
  /** The list as it was before a change that may have replaced its codes. */
  staleList = null;
  #api;
  #list;

  constructor(api, list) {
    this.#api = api;
    this.#list = list;
    makeStore(this, { staleList: observableRef });
  }

  get areCodesCurrent() {
    return this.staleList !== this.#list.value;
  }

  approve({ id }) {
    return this.#change(this.#api.approveClaim(id), (links) =>
      everyOther(links, 'holders').some((one) => one.id === id),
    );
  }

  refuse({ id }) {
    return this.#change(this.#api.refuseClaim(id), (links) =>
      everyOther(links, 'claims', 'holders').every((one) => one.id !== id),
    );
  }

  askForLetter({ id }) {
    return this.#change(this.#api.askForLetter(id), (links) =>
      links.some((link) => link.id === id && link.letter === 'due'),
    );
  }

  linkAll({ id, permitNumber }) {
    return this.#change(this.#api.linkAll(permitNumber), (links) =>
      links.some((link) => link.id === id && link.unlinkedPermits === 0),
    );
  }

  regenerateCode({ authCode: old, id, permitNumber }) {
    return this.#change(this.#api.regenerateCode(permitNumber), (links) =>
      links.some((one) => one.id === id && (one.authCode ?? old) !== old),
    );
  }

  /** Withdraws or dismisses one of the account's own links. */
  leave({ id }) {
    return this.#change(this.#api.removeLink(id), (links) =>
      links.every((link) => link.id !== id),
    );
  }

  /** Removes one of `peopleOf`'s people, from each holder that they are listed under. */
  async remove({ email, linkIds }) {
    for (const [at, [holderId, id]] of [...linkIds].entries()) {
      const isGone = (links) => {
        const held = links.filter((link) => link.permitHolderId === holderId);
        const people = everyOther(held, 'employees', 'holders');
        return people.every((one) => one.email !== email);
      };
      // The file can give one holder two ids, and one removal covers both.
      if (at > 0 && isGone(this.#list.value)) continue;
      await this.#change(this.#api.removeLink(id), isGone);
    }
  }

  /** `isDone(links)` tells from the list whether a request that got no answer took effect. */
  async #change(request, isDone) {
    const list = this.#list;
    const failure = await request.then(
      () => undefined,
      (error) => error,
    );
    if (!failure?.refused) runInAction(() => (this.staleList = list.value));
    await list.load();
    if (failure?.refused) throw failure;
    if (failure && (list.error || !isDone(list.value))) throw failure;
  }
}
