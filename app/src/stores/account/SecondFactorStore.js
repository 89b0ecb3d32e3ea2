import { secondFactorSchema } from '../../../../rules/accounts.js';
import { validate } from '../../../../rules/validate.js';
import FormState from '../FormState.js';
import Loadable from '../Loadable.js';

/** A reviewer's code from an authenticator app, which is set up the first time. */
export default class SecondFactorStore {
  constructor(api) {
    /** Its value is `{ isNeeded, uri }`, with a `uri` only for setting up. */
    this.step = new Loadable(async () => {
      const step = await api.secondFactorStep();
      const setup = step === 'setup' && (await api.setUpSecondFactor());
      return { isNeeded: step === 'setup' || step === 'code', ...setup };
    });
    this.form = new FormState({
      check: (values) => validate(secondFactorSchema, values),
      fieldByCode: { wrong_second_factor: 'code' },
      initial: () => ({ code: '' }),
      send: async (body) => {
        await api.giveSecondFactor(body);
        this.step.replace({ isNeeded: false });
      },
    });
  }
}
