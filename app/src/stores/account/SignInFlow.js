import { runInAction } from 'mobx';
import { codeRequestSchema, signInSchema } from '../../../../rules/accounts.js';
import { validate } from '../../../../rules/validate.js';
import FormState from '../FormState.js';
import makeStore from '../makeStore.js';

/** The two steps of signing in: an e-mail address, then the code sent to it. */
export default class SignInFlow {
  codeForm;
  emailForm;
  sentTo = null;

  constructor({ api, onSignedIn }) {
    this.emailForm = new FormState({
      check: (values) => validate(codeRequestSchema, values),
      initial: () => ({ email: '' }),
      send: async ({ email }) => {
        const refusal = await api.requestCode({ email }).catch((error) => {
          // The inbox already holds codes that still work.
          if (error.code === 'too_many_tries') return error;
          throw error;
        });
        this.codeForm.reset();
        if (refusal) this.codeForm.refuse({}, refusal);
        runInAction(() => (this.sentTo = email));
        return !refusal;
      },
    });
    this.codeForm = new FormState({
      check: ({ code }) => validate(signInSchema, { code, email: this.sentTo }),
      fieldByCode: { wrong_sign_in_code: 'code' },
      initial: () => ({ code: '' }),
      send: async (body) => {
        await onSignedIn(await api.verifyCode(body));
        this.changeEmail();
        this.emailForm.reset();
      },
    });
    makeStore(this);
  }

  async resend() {
    const sent = await this.emailForm.submit();
    const { failure } = this.emailForm;
    if (failure) this.codeForm.refuse({}, failure);
    return sent;
  }

  changeEmail() {
    this.sentTo = null;
    this.codeForm.reset();
  }
}
