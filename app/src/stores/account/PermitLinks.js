import { observableRef, runInAction } from 'mobx';
import { letterCodeSchema } from '../../../../rules/permitLinks.js';
import { validate } from '../../../../rules/validate.js';
import FormState from '../FormState.js';
import { bestEffort } from '../StorageStore.js';
import Loadable from '../Loadable.js';
import makeStore from '../makeStore.js';
import LinkChanges from './LinkChanges.js';
import LinkFlow from './LinkFlow.js';
import { peopleOf, sortLinks, uniqueBy } from './linkLists.js';

const KEY = 'account:links';
const LAST_USED_KEY = 'account:lastPermits';
const LAST_USED_KEPT = 20;

/** The account's permits. They are saved, so that the form opens offline too. */
export default class PermitLinks {
  changes;
  flow;
  lastUsed = [];
  list;
  #api;
  #letterForms = new Map();
  #storage;

  constructor({ api, storage, ...shared }) {
    this.#api = api;
    this.#storage = storage;
    const onLink = (link) => this.#take(link);
    this.flow = new LinkFlow({ ...shared, api, onLink });
    this.list = new Loadable(async (signal) => {
      const { items } = await api.links();
      if (!signal.aborted) this.#save(items);
      return items;
    });
    this.changes = new LinkChanges(api, this.list);
    makeStore(this, { lastUsed: observableRef });
  }

  get all() {
    return sortLinks(this.list.value ?? [], this.lastUsed);
  }

  /** The permits to file for, the active ones first. */
  get linked() {
    const linked = this.all.filter(({ state }) => state === 'linked');
    const isActive = ({ permitStatus }) => permitStatus === 'active';
    return [...linked.filter(isActive), ...linked.filter((l) => !isActive(l))];
  }

  get held() {
    return this.linked.filter(({ role }) => role === 'holder');
  }

  /** Undefined while the list is the saved one, which names nobody. */
  get people() {
    const isKnown = this.list.value && this.held.every((l) => l.employees);
    return isKnown ? peopleOf(this.held) : undefined;
  }

  /** The premises that someone who cannot file is most likely trying to report for. */
  get likelyPremises() {
    const { permit } = this.flow;
    if (permit)
      return { business: permit.business, permitNumber: permit.number };
    const links = this.pending.length > 0 ? this.pending : this.all;
    const permits = uniqueBy(links, ({ permitNumber }) => permitNumber);
    return permits.length === 1 ? permits[0] : undefined;
  }

  get pending() {
    return this.all.filter(({ state }) => state === 'pending');
  }

  /** Other accounts' claims that wait for this one: the first of each account. */
  get claims() {
    const claims = this.all.flatMap((link) =>
      (link.claims ?? []).map((claim) => ({ ...claim, link })),
    );
    return uniqueBy(claims, ({ email, link }) => email + link.permitHolderId);
  }

  /** A link of each holder that has more permits to link. */
  get withUnlinkedPermits() {
    const links = this.linked.filter((link) => link.unlinkedPermits > 0);
    return uniqueBy(links, ({ permitHolderId }) => permitHolderId);
  }

  /** The people of a link's holder: its own employees, and the holders of any permit. */
  peopleAt(link) {
    const people = peopleOf(
      this.held.filter((one) => one.permitHolderId === link.permitHolderId),
    );
    const isEmployee = ({ email }) =>
      link.employees?.some((one) => one.email === email);
    return {
      employees: people.filter(isEmployee),
      holders: people.filter(({ role }) => role === 'holder'),
    };
  }

  codesCsv() {
    return this.#api.codesCsv();
  }

  async restore() {
    this.list.replace((await this.#storage.get(KEY)) ?? undefined);
    const lastUsed = (await this.#storage.get(LAST_USED_KEY)) ?? [];
    runInAction(() => (this.lastUsed = lastUsed));
  }

  forget() {
    this.list.replace(undefined);
    return Promise.all(
      [KEY, LAST_USED_KEY].map((k) => this.#storage.remove(k)),
    );
  }

  markUsed(permitNumber) {
    const numbers = new Set([permitNumber, ...this.lastUsed]);
    this.lastUsed = [...numbers].slice(0, LAST_USED_KEPT);
    bestEffort(this.#storage.set(LAST_USED_KEY, this.lastUsed));
  }

  /** The form for the code in a pending link's letter. */
  letterFormOf({ id, permitNumber }) {
    if (!this.#letterForms.has(id)) {
      const form = new FormState({
        check: ({ code }) => validate(letterCodeSchema, { code, permitNumber }),
        fieldByCode: { wrong_letter_code: 'code' },
        initial: () => ({ code: '' }),
        send: (body) =>
          this.#api
            .confirmLink(body)
            .then((link) => this.#take(link))
            .finally(() => void this.list.load()),
      });
      this.#letterForms.set(id, form);
    }
    return this.#letterForms.get(id);
  }

  #take(link) {
    // A link that is made takes the place of the account's others to its permit.
    const isReplaced = ({ permitNumber, role }) =>
      permitNumber === link.permitNumber &&
      (role === link.role ||
        (link.role === 'holder' && link.state === 'linked'));
    const links = [...this.all.filter((one) => !isReplaced(one)), link];
    this.markUsed(link.permitNumber);
    this.list.replace(links);
    this.#save(links);
    return link;
  }

  #save(links) {
    // The code admits anyone who reads it, so it is not left on the device.
    const kept = links.map(
      ({ authCode, claims, employees, holders, ...link }) => link,
    );
    bestEffort(this.#storage.set(KEY, kept));
  }
}
