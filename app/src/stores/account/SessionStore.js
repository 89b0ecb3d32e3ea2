import { observableRef, runInAction } from 'mobx';
import { bestEffort } from '../inOrder.js';
import makeStore from '../makeStore.js';
import BreachDraft from '../breach/BreachDraft.js';
import BreachReports from '../breach/BreachReports.js';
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
  signIn;
  token = null;
  #server;
  #storage;

  constructor({ makeAccountApi, signInApi, server, storage }) {
    this.#server = server;
    this.#storage = storage;
    this.signIn = new SignInFlow({
      api: signInApi,
      onSignedIn: (session) => this.#enter(session),
    });
    makeStore(this, { account: observableRef, accountStores: observableRef });
    this.api = makeAccountApi({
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
    const session = await this.#storage.get(KEY);
    if (session) await this.#enter(session);
  }

  async refreshAccount() {
    const { token } = this;
    const account = token && (await bestEffort(this.api.account()));
    if (account && token === this.token) await this.#enter({ account, token });
  }

  expire(token) {
    if (token && token === this.token) {
      this.#enter({ account: this.account, token: null });
    }
  }

  async signOut() {
    if (this.signedIn) bestEffort(this.api.signOut());
    const { accountStores } = this;
    Object.assign(this, { account: null, accountStores: null, token: null });
    this.signIn.emailForm.reset();
    await Promise.all([
      this.#storage.remove(KEY),
      accountStores.breachReports.forget(),
      accountStores.links.forget(),
    ]);
  }

  async #enter({ account, token }) {
    const accountStores =
      account.userId === this.account?.userId
        ? this.accountStores
        : await this.#open(account);
    runInAction(() => Object.assign(this, { account, accountStores, token }));
    if (!token) this.signIn.emailForm.reset({ email: account.email });
    await bestEffort(this.#storage.set(KEY, { account, token }));
  }

  async #open(account) {
    await this.accountStores?.breachReports.forget();
    await this.accountStores?.links.forget();
    const shared = { account, api: this.api, storage: this.#storage };
    const links = new PermitLinks(shared);
    const breachReports = new BreachReports(shared);
    const breachDraft = new BreachDraft({
      ...shared,
      links,
      reports: breachReports,
      server: this.#server,
    });
    const accountStores = { breachDraft, breachReports, links };
    await Promise.all(
      Object.values(accountStores).map((store) => store.restore()),
    );
    return accountStores;
  }
}
