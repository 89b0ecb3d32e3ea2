import { observableRef, runInAction } from 'mobx';
import makeStore from '../makeStore.js';

const listed = (links, id) =>
  links
    .flatMap((link) => [link, link.claims, link.employees, link.holders].flat())
    .some((one) => one?.id === id);

/**
 * What a person does to links. One change can touch many of them, and its reply
 * can be lost, so each ends by reading the list again.
 */
export default class LinkChanges {
  /** The list as it was before a change that may have replaced its codes. */
  doubted = null;
  #api;
  #list;

  constructor(api, list) {
    this.#api = api;
    this.#list = list;
    makeStore(this, { doubted: observableRef });
  }

  get areCodesCurrent() {
    return this.doubted !== this.#list.value;
  }

  approve({ id }) {
    return this.#change(this.#api.approveClaim(id), (links) =>
      links.some(({ holders }) => holders?.some((one) => one.id === id)),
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

  refuse({ id }) {
    return this.#change(this.#api.refuseClaim(id), (all) => !listed(all, id));
  }

  /** Removes another's link, or the account's own. */
  remove({ id }) {
    return this.#change(this.#api.removeLink(id), (all) => !listed(all, id));
  }

  /** `isDone(links)` tells from the list whether a request that failed took effect. */
  async #change(request, isDone) {
    const failure = await request.then(
      () => undefined,
      (error) => error,
    );
    if (!failure?.refused) runInAction(() => (this.doubted = this.#list.value));
    await this.#list.load();
    if (failure && !isDone(this.#list.value)) throw failure;
  }
}
