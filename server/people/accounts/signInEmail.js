import { SIGN_IN_CODE_MINUTES } from '../../../rules/accounts.js';
import { translator } from '../../../rules/messages/translator.js';

export function signInEmail(language, code, longCode) {
  const t = translator(language);
  const grouped = longCode.match(/.{5}/g).join('-');
  return {
    language,
    subject: t('account.mail.subject', { code }),
    heading: t('account.mail.heading'),
    blocks: [
      { code, label: t('account.mail.enter') },
      { paragraph: t('account.mail.once', { minutes: SIGN_IN_CODE_MINUTES }) },
      { paragraph: t('account.mail.longCode', { code: grouped }) },
      { paragraph: t('account.mail.ignore') },
    ],
  };
}
