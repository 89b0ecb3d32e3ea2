import { MINUTE_MS } from '../../../rules/time.js';
import {
  askBeforeUnload,
  makeStore,
  signInApi,
  SignInFlow,
} from '../../src/shared.js';
import deskApi from '../api/deskApi.js';
import tabStorage from './tabStorage.js';

export const IDLE_MINUTES = 30;
const IDLE_MS = IDLE_MINUTES * MINUTE_MS;
const WARNING_MS = 2 * MINUTE_MS;
const CHECK_MS = 5000;
const ACTIVITY = ['click', 'keydown', 'pointermove', 'wheel'];

const KEY = 'desk.session';

/** A reviewer's sign-in, which is apart from any that the app has in this browser. */
export default class SessionStore {
  api;
  email = null;
  flow;
  hasShortcuts = true;
  isAboutToEnd = false;
  /** Why nobody is signed in. */
  notice = null;
  #activeAt;
  #drafts = new Map();
  #token;

  constructor(apiUrl) {
    this.api = deskApi(apiUrl, {
      currentToken: () => this.#token,
      onExpired: (token) => {
        const isCurrent = this.email && token === this.#token;
        if (isCurrent) this.end('Your sign-in has run out.');
      },
    });
    this.flow = new SignInFlow({
      api: signInApi(apiUrl),
      onSignedIn: (reply) => this.admit(reply),
    });
    makeStore(this, { api: false });
    const kept = tabStorage.get(KEY);
    if (kept) this.begin(kept);
  }

  /** The reviewer's unsent writing. It is in memory only, and outlasts a time-out. */
  get drafts() {
    if (!this.#drafts.has(this.email)) this.#drafts.set(this.email, new Map());
    return this.#drafts.get(this.email);
  }

  admit({ account: { email, reviewer }, token }) {
    this.begin({ activeAt: Date.now(), email, token });
    if (!reviewer) {
      this.end(`${email} is not a reviewer. The server’s operator adds them.`);
    }
  }

  begin({ activeAt, email, token }) {
    this.#activeAt = activeAt;
    this.#token = token;
    this.email = email;
    this.check();
  }

  check() {
    if (!this.email) return;
    const [activeAt, email, token] = [this.#activeAt, this.email, this.#token];
    const left = activeAt + IDLE_MS - Date.now();
    this.isAboutToEnd = left < WARNING_MS;
    tabStorage.set(KEY, { activeAt, email, token });
    if (left <= 0) {
      this.end(`You were signed out after ${IDLE_MINUTES} idle minutes.`);
    }
  }

  touch() {
    // No timer runs while a laptop sleeps, so waking it must not count.
    if (Date.now() - this.#activeAt < IDLE_MS) this.#activeAt = Date.now();
    else this.check();
    this.isAboutToEnd = false;
  }

  watch() {
    setInterval(this.check, CHECK_MS);
    askBeforeUnload(() => [...this.#drafts.values()].some(({ size }) => size));
    for (const name of ACTIVITY) {
      addEventListener(name, this.touch, { capture: true, passive: true });
    }
  }

  end(notice = null) {
    // If the server cannot be told, nobody has the token any more.
    this.api.signOut().catch(() => {});
    tabStorage.clear();
    this.#token = undefined;
    Object.assign(this, { email: null, notice });
  }

  signOut() {
    this.drafts.clear();
    this.end();
  }

  allowShortcuts(hasShortcuts) {
    this.hasShortcuts = hasShortcuts;
  }
}
