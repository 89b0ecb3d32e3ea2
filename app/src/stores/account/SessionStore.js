import { observableRef, runInAction } from 'mobx';
import { bestEffort } from '../inOrder.js';
import makeStore from '../makeStore.js';
import BreachDraft from './BreachDraft.js';
import BreachReports from './BreachReports.js';
import PermitLinks from './PermitLinks.js';
import SignInFlow from './SignInFlow.js';

const KEY = 'session';

/**
 * Who is signed in. An expired token leaves `account` and `mine` in place, so
 * that signing in again resumes with nothing lost.
 */
export default class SessionStore {
  account = null;
  /** The account's own stores: `{ breachDraft, breachReports, links }`. */
  mine = null;
  signIn;
  token = null;
  #server;
  #storage;

  constructor({ makeAccountApi, publicApi, server, storage }) {
    this.#server = server;
    this.#storage = storage;
    this.signIn = new SignInFlow({
      api: publicApi,
      onSignedIn: (session) => this.#enter(session),
    });
    makeStore(this, { account: observableRef, mine: observableRef });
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
    const { mine } = this;
    Object.assign(this, { account: null, mine: null, token: null });
    this.signIn.emailForm.reset();
    await Promise.all([
      this.#storage.remove(KEY),
      mine.breachReports.forget(),
      mine.links.forget(),
    ]);
  }

  async #enter({ account, token }) {
    const mine =
      account.userId === this.account?.userId
        ? this.mine
        : await this.#open(account);
    runInAction(() => Object.assign(this, { account, mine, token }));
    if (!token) this.signIn.emailForm.reset({ email: account.email });
    await bestEffort(this.#storage.set(KEY, { account, token }));
  }

  async #open(account) {
    await this.mine?.breachReports.forget();
    await this.mine?.links.forget();
    const shared = { account, api: this.api, storage: this.#storage };
    const links = new PermitLinks(shared);
    const breachReports = new BreachReports(shared);
    const breachDraft = new BreachDraft({
      ...shared,
      links,
      reports: breachReports,
      server: this.#server,
    });
    const mine = { breachDraft, breachReports, links };
    await Promise.all(Object.values(mine).map((store) => store.restore()));
    return mine;
  }
}
