import { currentDataset } from '../licenses/queries.js';

/** A server is a trial until it has real data, a mail server and an agency. */
export async function isTrial(db, { agencyName, smtpUrl }) {
  if (!agencyName || !smtpUrl) return true;
  const dataset = await currentDataset(db);
  return !dataset || Boolean(dataset.sample);
}
