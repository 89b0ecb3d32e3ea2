import { SIGN_IN_CODE_MINUTES } from '../../../rules/accounts.js';

export const signInEmail = (code, longCode) => ({
  subject: `${code} is your sign-in code`,
  heading: 'Your sign-in code',
  blocks: [
    { code, label: 'Enter this code in the app' },
    {
      paragraph: `It works once, for ${SIGN_IN_CODE_MINUTES} minutes. Give it to nobody: whoever has it can file reports in your name.`,
    },
    {
      paragraph: `If the app says that there were too many wrong tries, enter this long code instead: ${longCode.match(/.{5}/g).join('-')}`,
    },
    { paragraph: 'If you did not ask to sign in, you can ignore this e-mail.' },
  ],
});
