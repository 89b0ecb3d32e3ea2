import { MINUTE_MS } from '../rules/time.js';
import { encryptOldData } from './encryptOldData.js';
import { deleteExpired } from './people/accounts/sessions.js';
import { sweepCounters } from './platform/limits/queries.js';
import { deleteOldSavedMail } from './platform/mail/transports.js';
import { scheduledJob } from './platform/scheduledJob.js';
import Refresher from './refresh/Refresher.js';
import { notifyReviewers } from './review/notices/notifyReviewers.js';

// Every node runs every job, so each is safe to run on several at once.

const sendMail = ({ mail }) => ({
  everyMs: 500,
  failure: 'The outbox could not be read.',
  run: mail.wake,
  stop: mail.stop,
});

function refreshLicenses(app) {
  if (!app.settings.licenseSource) return undefined;
  const refresher = new Refresher(app);
  return {
    everyMs: 5000,
    failure: 'The refresh could not start.',
    run: () => refresher.tick(),
    runsOnStart: true,
    stop: () => refresher.stop(),
  };
}

const sweepLimits = ({ db }) => ({
  everyMs: MINUTE_MS,
  failure: 'The counters could not be swept.',
  run: () => sweepCounters(db),
  runsOnClose: true,
});

const expireSignIns = ({ db }) => ({
  everyMs: MINUTE_MS,
  failure: 'Expired sign-ins could not be deleted.',
  run: () => deleteExpired(db),
});

const sendNotices = (app) => ({
  everyMs: 5000,
  failure: 'The reviewers could not be told.',
  run: () => notifyReviewers(app),
});

function encryptBacklog({ db }) {
  const stopping = new AbortController();
  const { signal } = stopping;
  return {
    everyMs: 1000,
    failure: 'Encrypting the old data failed, and will go on.',
    run: () =>
      encryptOldData(db, { signal }).catch((error) => {
        if (!signal.aborted) throw error;
      }),
    stop: () => stopping.abort(),
  };
}

const expireSavedMail = ({ settings }) => ({
  everyMs: MINUTE_MS,
  failure: "A trial's old e-mails could not be deleted.",
  run: () => deleteOldSavedMail(settings),
  runsOnStart: true,
});

const watchDatabaseVersion = ({ databaseVersion }) => ({
  everyMs: 2000,
  failure: "The database's version could not be read.",
  run: databaseVersion.check,
});

const JOBS = [
  watchDatabaseVersion,
  expireSavedMail,
  encryptBacklog,
  sendMail,
  refreshLicenses,
  sweepLimits,
  expireSignIns,
  sendNotices,
];

export default async function jobs(app) {
  for (const jobOf of JOBS) {
    const job = jobOf(app);
    if (job) scheduledJob(app, job);
  }
}
