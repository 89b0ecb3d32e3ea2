import path from 'node:path';
import { trialLacks } from '../platform/trial.js';
import { currentDataset } from '../directory/licenses/queries.js';
import { hasRealSender } from '../platform/mail/transports.js';
import { hasBrowserBuild } from '../pages/routes.js';

/** Tells the operator where the server is, and what keeps it a trial. */
export async function announce({ db, listeningOrigin, settings }) {
  const dataset = await currentDataset(db);
  const lacking = await trialLacks(db, settings);

  const lines = [
    `Liquor Search is running at ${listeningOrigin}`,
    `The reviewers' desk is at ${listeningOrigin}/desk`,
    `The API's reference is at ${listeningOrigin}/docs`,
    !hasBrowserBuild() &&
      'The browser build is missing, so only the API is served. "npm ci" makes it.',
    dataset?.sample && 'The businesses are a fictional sample.',
    lacking.length > 0 &&
      `This is a trial, and reports reach no regulator. It lacks ${new Intl.ListFormat('en').format(lacking)}. "liquor-search check" lists every step to service.`,
    settings.smtpUrl &&
      !hasRealSender(settings) &&
      'MAIL_FROM is not set. Most mail servers refuse the default sender.',
    !settings.smtpUrl &&
      `E-mail is printed here and saved in ${path.join(settings.dataDir, 'mail')}.`,
  ];
  console.log(lines.filter(Boolean).join('\n'));
}
