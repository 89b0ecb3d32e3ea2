import { observableRef, reaction, runInAction } from 'mobx';
import { preferencesSchema } from '../../../../rules/accounts.js';
import { validate } from '../../../../rules/validate.js';
import { deleteSharedFiles } from '../../device/sharing.js';
import { currentLanguage } from '../../i18n.js';
import BreachDraft, { breachDraftKey } from '../breach/BreachDraft.js';
import BreachReports from '../breach/BreachReports.js';
import FormState from '../FormState.js';
import { bestEffort } from '../StorageStore.js';
import makeStore from '../makeStore.js';
import PermitLinks from './PermitLinks.js';
import PermitSearch from './PermitSearch.js';
import SignInFlow from './SignInFlow.js';

const KEY = 'session';

const nameSchema = preferencesSchema.pick({ displayName: true }).required();

/**
 * Who is signed in. An expired token leaves `account` and `accountStores` in place, so
 * that signing in again resumes with nothing lost.
 */
export default class SessionStore {
  account = null;
  /** The account's own stores: `{ breachDraft, breachReports, links }`. */
  accountStores = null;
  /** The account's own API, whose requests are aborted when the account leaves. */
  api = null;
  /** For choosing the premises of a breach report without a link. */
  premisesSearch;
  signIn;
  token = null;
  #close;
  #guestDraft;
  #makeApi;
  #shared;

  /** `shared` is what the account's stores are given besides. */
  constructor({ makeAccountApi, signInApi, ...shared }) {
    this.#shared = shared;
    this.#guestDraft = new BreachDraft(shared);
    this.premisesSearch = new PermitSearch(shared.directoryApi);
    this.signIn = new SignInFlow({
      api: signInApi,
      onSignedIn: (session) => this.#enter(session),
    });
    makeStore(this, {
      account: observableRef,
      accountStores: observableRef,
      api: observableRef,
    });
    this.#makeApi = (signal) =>
      makeAccountApi({
        currentToken: () => this.token,
        onExpired: this.expire,
        signal,
      });
  }

  get signedIn() {
    return this.token !== null;
  }

  get expired() {
    return this.account !== null && !this.signedIn;
  }

  get breachDraft() {
    return this.accountStores?.breachDraft ?? this.#guestDraft;
  }

  /** Makes no request: at launch one would coincide with the queue's. */
  async restore() {
    await this.#guestDraft.restore();
    const session = await this.#shared.storage.get(KEY);
    if (session) await this.#enter(session);
    else await bestEffort(deleteSharedFiles());
  }

  /** Takes what another tab has stored under this `key`. */
  async reload(key) {
    if (key === KEY) {
      const session = await this.#shared.storage.get(KEY);
      await (session ? this.#enter(session) : this.#leave());
    } else if (key === breachDraftKey(null)) {
      await this.#guestDraft.restore();
    } else if (key === breachDraftKey(this.account)) {
      await this.breachDraft.restore();
    } else await this.accountStores?.breachReports.addenda.reload(key);
  }

  /** Also gives the account the app's language. */
  async refreshAccount() {
    const { api, token } = this;
    let account = token && (await bestEffort(api.account()));
    if (account && account.language !== currentLanguage()) {
      account = await bestEffort(
        api.updateAccount({ language: currentLanguage() }),
      );
    }
    if (account && token === this.token) await this.#enter({ account, token });
  }

  /** A form that corrects the name on the account's reports. */
  newNameForm() {
    const { account, api, token } = this;
    return new FormState({
      check: (values) => validate(nameSchema, values),
      initial: () => ({ displayName: account.displayName }),
      send: async (changes) => {
        const renamed = await api.updateAccount(changes);
        await this.#enter({ account: renamed, token });
        return renamed;
      },
    });
  }

  expire(token) {
    if (token && token === this.token) {
      this.#enter({ account: this.account, token: null });
    }
  }

  async signOut() {
    if (this.signedIn) bestEffort(this.#makeApi().signOut());
    await this.#leave();
  }

  /** `onDeleted` runs just before the account leaves the device, with its drafts. */
  async deleteAccount(onDeleted) {
    const { account } = this;
    await this.api.deleteAccount();
    onDeleted();
    await this.#leave();
    await this.#deleteDrafts(account);
  }

  async #deleteDrafts({ userId }) {
    const { storage } = this.#shared;
    const drafts = (await storage.entries('draft:')).map(([key]) => key);
    await storage.remove(...drafts.filter((key) => key.includes(userId)));
  }

  /**
   * An address gets another id only once its account is gone, as when it was deleted
   * on another device. The report being written goes to the new one, and the rest is deleted.
   */
  async #takeOverFrom(gone, account) {
    const { storage } = this.#shared;
    const draft = await storage.get(breachDraftKey(gone));
    if (draft) await storage.set(breachDraftKey(account), draft);
    await this.#deleteDrafts(gone);
  }

  async #leave() {
    runInAction(() =>
      Object.assign(this, { account: null, accountStores: null, token: null }),
    );
    this.signIn.emailForm.reset();
    await Promise.all([this.#shared.storage.remove(KEY), this.#close?.()]);
  }

  async #enter({ account, token }) {
    const opened =
      account.userId !== this.account?.userId && (await this.#open(account));
    runInAction(() => Object.assign(this, opened, { account, token }));
    if (!token) this.signIn.emailForm.reset({ email: account.email });
    await bestEffort(this.#shared.storage.set(KEY, { account, token }));
  }

  async #open(account) {
    await this.#close?.();
    if (account.email === this.account?.email)
      await bestEffort(this.#takeOverFrom(this.account, account));
    const leaving = new AbortController();
    const api = this.#makeApi(leaving.signal);
    const shared = { ...this.#shared, account, api };
    const links = new PermitLinks(shared);
    const breachReports = new BreachReports(shared);
    const breachDraft = new BreachDraft({
      ...shared,
      guestDraft: this.#guestDraft,
      links,
      reports: breachReports,
    });
    const stops = [
      reaction(currentLanguage, this.refreshAccount),
      reaction(() => this.account?.displayName ?? '', links.flow.setName),
    ];
    this.#close = () => {
      this.#close = undefined;
      leaving.abort();
      stops.forEach((stop) => stop());
      return Promise.all([
        breachReports.forget(),
        links.forget(),
        bestEffort(deleteSharedFiles()),
      ]);
    };
    await links.restore();
    await breachDraft.restore();
    await breachReports.restore();
    return { accountStores: { breachDraft, breachReports, links }, api };
  }
}
