import { hasRealData } from './queries.js';

/** What a server lacks to be a regulator's. It is a trial until that is nothing. */
export async function trialLacks(db, { agencyName, smtpUrl }) {
  return [
    !(await hasRealData(db)) && 'the real license file',
    !smtpUrl && 'SMTP_URL',
    !agencyName && 'AGENCY_NAME',
  ].filter(Boolean);
}

export const isTrial = async (db, settings) =>
  (await trialLacks(db, settings)).length > 0;
