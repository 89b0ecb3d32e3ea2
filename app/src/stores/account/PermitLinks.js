import { letterCodeSchema } from '../../../../rules/permitLinks.js';
import { validate } from '../../../../rules/validate.js';
import FormState from '../FormState.js';
import { bestEffort } from '../inOrder.js';
import Loadable from '../Loadable.js';
import makeStore from '../makeStore.js';
import LinkFlow from './LinkFlow.js';

const KEY = 'account:links';

/** The account's permits. They are saved, so that the form opens offline too. */
export default class PermitLinks {
  flow;
  list;
  #api;
  #letterForms = new Map();
  #storage;

  constructor({ account, api, storage }) {
    this.#api = api;
    this.#storage = storage;
    this.flow = new LinkFlow({
      account,
      api,
      onLink: (link) => this.#take(link),
    });
    this.list = new Loadable(async (signal) => {
      const { items } = await api.links();
      if (!signal.aborted) this.#save(items);
      return items;
    });
    makeStore(this);
  }

  get all() {
    return this.list.value ?? [];
  }

  /** One for each permit, though an account can be both its employee and its holder. */
  get linked() {
    const linked = this.all.filter(({ state }) => state === 'linked');
    return [...new Map(linked.map((l) => [l.permitNumber, l])).values()];
  }

  get pending() {
    return this.all.filter(({ state }) => state === 'pending');
  }

  async restore() {
    this.list.replace((await this.#storage.get(KEY)) ?? undefined);
  }

  forget() {
    this.list.replace(undefined);
    return this.#storage.remove(KEY);
  }

  /** The form for the code in a pending link's letter. */
  letterFormOf({ permitNumber }) {
    if (!this.#letterForms.has(permitNumber)) {
      const form = new FormState({
        check: ({ code }) => validate(letterCodeSchema, { code, permitNumber }),
        fieldByCode: { wrong_letter_code: 'code' },
        initial: () => ({ code: '' }),
        send: async (body) => this.#take(await this.#api.confirmLink(body)),
      });
      this.#letterForms.set(permitNumber, form);
    }
    return this.#letterForms.get(permitNumber);
  }

  async regenerateCode({ permitNumber }) {
    this.#take(await this.#api.regenerateCode(permitNumber));
  }

  async removeEmployee({ id }) {
    this.#take(await this.#api.removeEmployee(id));
  }

  #take(link) {
    const links = this.all.some(({ id }) => id === link.id)
      ? this.all.map((each) => (each.id === link.id ? link : each))
      : [...this.all, link];
    this.list.replace(links);
    this.#save(links);
    return link;
  }

  #save(links) {
    // The code admits anyone who reads it, so it is not left on the device.
    const kept = links.map(({ authCode, employees, ...link }) => link);
    bestEffort(this.#storage.set(KEY, kept));
  }
}
