import { buildApp } from '../app.js';
import { currentDataset } from '../directory/licenses/queries.js';
import { hasBrowserBuild } from '../pages/routes.js';
import {
  forgetUntrustedProxy,
  hasUntrustedProxy,
} from '../platform/http/everyRequest.js';
import { createLogger } from '../platform/logger.js';
import { hasRealSender, mailFolder } from '../platform/mail/transports.js';
import OperatorError from '../platform/OperatorError.js';
import { trialLacks } from '../platform/trial.js';
import { loadSample } from '../sample/loadSample.js';
import { loadSampleReports } from '../sample/sampleReports.js';
import { useDatabase } from './withDatabase.js';

const GRACE_MS = 8000;
// Docker sends SIGKILL after 10 seconds.
const EXIT_MS = 9500;

const LISTEN_FAILURES = {
  EACCES: 'this user may not use that PORT',
  EADDRINUSE: 'another program has that port. Stop it, or set PORT',
  EADDRNOTAVAIL: 'HOST is not an address of this machine',
  EAI_AGAIN: 'HOST is not a known name',
  ENOTFOUND: 'HOST is not a known name',
};

async function listen(app, { host, port }) {
  await app.ready();
  try {
    await app.listen({ host, listenTextResolver: () => 'Listening.', port });
  } catch (error) {
    const cause = LISTEN_FAILURES[error.code] ?? error.message;
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${cause}.`);
  }
}

/** Tells the operator where the server is, and what keeps it a trial. */
async function announce({ db, listeningOrigin, settings }) {
  const dataset = await currentDataset(db);
  const lacking = await trialLacks(db, settings);

  const lines = [
    `Liquor Search is running at ${listeningOrigin}`,
    `The reviewers' desk is at ${listeningOrigin}/desk`,
    `The API's reference is at ${listeningOrigin}/docs`,
    !settings.databaseUrl && `Its data is in ${settings.dataDir}`,
    !hasBrowserBuild() &&
      'The browser build is missing, so only the API is served. "npm ci" makes it.',
    dataset?.sample && 'The businesses are a fictional sample.',
    lacking.length > 0 &&
      `This is a trial, and reports reach no regulator. It lacks ${new Intl.ListFormat('en').format(lacking)}. "liquor-search check" lists every step to service.`,
    settings.smtpUrl &&
      !hasRealSender(settings) &&
      'MAIL_FROM is not set. Most mail servers refuse the default sender.',
    !settings.smtpUrl &&
      `E-mail is printed here and saved for a week in ${mailFolder(settings)}.`,
  ];
  console.log(lines.filter(Boolean).join('\n'));
}

// The listeners stay, since under `npm start` one Ctrl-C arrives twice.
const stopSignal = () =>
  new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );

// Nothing is lost: a report is answered only once it is stored, and mail stays queued.
function exitNow() {
  console.log(
    'Stopped without waiting longer for the database or the mail server.',
  );
  process.exit();
}

/** Lets the requests under way finish, but waits for no idle or stalled client. */
async function close(app) {
  setTimeout(exitNow, EXIT_MS).unref();
  const idle = setInterval(() => app.server.closeIdleConnections(), 50);
  const stalled = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(stalled);
}

async function serve(db, settings) {
  if (!settings.licenseSource && !(await currentDataset(db))) {
    await loadSample(db);
    await loadSampleReports(db);
  }
  if (await hasUntrustedProxy(db)) await forgetUntrustedProxy(db);
  const app = await buildApp({ db, logger: createLogger(), settings });
  try {
    await listen(app, settings);
    await Promise.all([stopSignal(), announce(app)]);
  } finally {
    await close(app);
  }
}

export const start = (settings) =>
  useDatabase(settings, (db) => serve(db, settings));
