import { observableRef, reaction, runInAction } from 'mobx';
import { deleteSharedFiles } from '../../device/sharing.js';
import { currentLanguage } from '../../i18n.js';
import BreachDraft from '../breach/BreachDraft.js';
import BreachReports from '../breach/BreachReports.js';
import { bestEffort } from '../StorageStore.js';
import makeStore from '../makeStore.js';
import closable from './closable.js';
import PermitLinks from './PermitLinks.js';
import SignInFlow from './SignInFlow.js';

const KEY = 'session';

/**
 * Who is signed in. An expired token leaves `account` and `accountStores` in place, so
 * that signing in again resumes with nothing lost.
 */
export default class SessionStore {
  account = null;
  /** The account's own stores: `{ breachDraft, breachReports, links }`. */
  accountStores = null;
  /** The account's own API, which goes silent when the account leaves. */
  api = null;
  signIn;
  token = null;
  #api;
  #close;
  #shared;

  /** `shared` is what the account's stores are given besides. */
  constructor({ makeAccountApi, signInApi, ...shared }) {
    this.#shared = shared;
    this.signIn = new SignInFlow({
      api: signInApi,
      onSignedIn: (session) => this.#enter(session),
    });
    makeStore(this, {
      account: observableRef,
      accountStores: observableRef,
      api: observableRef,
    });
    this.#api = makeAccountApi({
      currentToken: () => this.token,
      onExpired: this.expire,
    });
  }

  get signedIn() {
    return this.token !== null;
  }

  get expired() {
    return this.account !== null && !this.signedIn;
  }

  /** Makes no request: at launch one would coincide with the queue's. */
  async restore() {
    const session = await this.#shared.storage.get(KEY);
    if (session) await this.#enter(session);
    else await bestEffort(deleteSharedFiles());
  }

  /** Also gives the account the app's language. */
  async refreshAccount() {
    const { api, token } = this;
    let account = token && (await bestEffort(api.account()));
    if (account && account.language !== currentLanguage()) {
      account = await bestEffort(api.setLanguage(currentLanguage()));
    }
    if (account && token === this.token) await this.#enter({ account, token });
  }

  expire(token) {
    if (token && token === this.token) {
      this.#enter({ account: this.account, token: null });
    }
  }

  async signOut() {
    if (this.signedIn) bestEffort(this.#api.signOut());
    Object.assign(this, { account: null, accountStores: null, token: null });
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
    const { api, close } = closable(this.#api);
    const shared = { ...this.#shared, account, api };
    const links = new PermitLinks(shared);
    const breachReports = new BreachReports(shared);
    const breachDraft = new BreachDraft({
      ...shared,
      links,
      reports: breachReports,
    });
    const stopFollowing = reaction(currentLanguage, this.refreshAccount);
    this.#close = () => {
      this.#close = undefined;
      close();
      stopFollowing();
      return Promise.all([
        breachReports.forget(),
        links.forget(),
        bestEffort(deleteSharedFiles()),
      ]);
    };
    const accountStores = { breachDraft, breachReports, links };
    await Promise.all(
      Object.values(accountStores).map((store) => store.restore()),
    );
    return { accountStores, api };
  }
}
