import { message } from './messages/message.js';

export const COMMISSION_PHONE = '1-888-843-8222';

/** Where else a breach of peace can be reported, unless the operator says. */
export const DEFAULT_BREACH_CHANNEL = 'breachofpeace@tabc.texas.gov';

export const TRIAL_NOTICE = message('terms.trialNotice', {
  phone: COMMISSION_PHONE,
});
