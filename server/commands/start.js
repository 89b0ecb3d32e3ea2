import { buildApp } from '../app.js';
import { currentDataset } from '../directory/licenses/queries.js';
import { createLogger } from '../platform/logger.js';
import OperatorError from '../platform/OperatorError.js';
import { loadSample } from '../sample/loadSample.js';
import { loadSampleReports } from '../sample/sampleReports.js';
import { announce } from './announce.js';
import { withDatabase } from './withDatabase.js';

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

export const start = withDatabase(async ({ db, settings }) => {
  if (!settings.licenseSource && !(await currentDataset(db))) {
    await loadSample(db);
    await loadSampleReports(db);
  }
  const app = await buildApp({ db, logger: createLogger(), settings });
  try {
    await listen(app, settings);
    await Promise.all([stopSignal(), announce(app)]);
  } finally {
    await close(app);
  }
});
