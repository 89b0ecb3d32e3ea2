import { observableRef, runInAction } from 'mobx';
import { codeRequestSchema, signInSchema } from '../../../../rules/accounts.js';
import { validate } from '../../../../rules/validate.js';
import FormState from '../FormState.js';
import makeStore from '../makeStore.js';

// The server answers only once its mail server has, and the e-mail can be first.
const SLOW_MAIL_MS = 3000;

function orNothingAfter(ms, promise) {
  let timer;
  const wait = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([promise, wait]).finally(() => clearTimeout(timer));
}

/** The two steps of signing in: an e-mail address, then the code sent to it. */
export default class SignInFlow {
  codeForm;
  emailForm;
  /** The latest e-mail: `{ state, failure }`, as `sending`, `sent`, `resent` or `failed`. */
  mail = null;
  sentTo = null;
  #api;

  constructor({ api, onSignedIn }) {
    this.#api = api;
    this.emailForm = new FormState({
      check: (values) => validate(codeRequestSchema, values),
      initial: () => ({ email: '' }),
      send: async ({ email }) => {
        const asking = this.#ask(email, 'sent');
        const failure = await orNothingAfter(SLOW_MAIL_MS, asking);
        // Too many tries: the inbox already holds codes that still work.
        if (failure && failure.code !== 'too_many_tries') throw failure;
        this.codeForm.reset();
        runInAction(() => (this.sentTo = email));
      },
    });
    this.codeForm = new FormState({
      check: ({ code }) => validate(signInSchema, { code, email: this.sentTo }),
      fieldByCode: { wrong_sign_in_code: 'code' },
      initial: () => ({ code: '' }),
      send: async (body) => {
        const session = await api.verifyCode(body);
        if (body.email !== this.sentTo) return;
        await onSignedIn(session);
        this.changeEmail();
        this.emailForm.reset();
      },
    });
    makeStore(this, { mail: observableRef });
  }

  resend() {
    return orNothingAfter(SLOW_MAIL_MS, this.#ask(this.sentTo, 'resent'));
  }

  changeEmail() {
    this.sentTo = null;
    this.codeForm.reset();
  }

  /** Resolves to the failure, if there is one. */
  async #ask(email, done) {
    const sending = { state: 'sending' };
    runInAction(() => (this.mail = sending));
    const outcome = await this.#api.requestCode({ email }).then(
      () => ({ state: done }),
      (failure) => ({ failure, state: 'failed' }),
    );
    if (this.mail === sending) runInAction(() => (this.mail = outcome));
    return outcome.failure;
  }
}
