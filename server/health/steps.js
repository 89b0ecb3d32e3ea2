import { MAX_PHOTOS } from '../../rules/complaints.js';
import { currentDataset } from '../directory/licenses/queries.js';
import {
  dataWarnings,
  partialFileWarning,
} from '../directory/licenses/warnings.js';
import { listReviewers } from '../people/accounts/queries.js';
import { NO_REVIEWER, NO_SUPERVISOR } from '../people/accounts/reviewers.js';
import { roomForPhotos } from '../platform/db/disk.js';
import { backlogPercent } from '../platform/db/encryption/backlog.js';
import { keyRecord } from '../platform/db/encryption/unlock.js';
import { hasUntrustedProxy } from '../platform/http/everyRequest.js';
import { hasRealSender } from '../platform/mail/transports.js';
import { STORED_BYTES } from '../reports/complaints/photos/PhotoCleaner.js';
import { DEMO_REVIEWER_EMAIL } from '../sample/demo.js';

// A step from trial to service is `{ name, faults }`: sentences that each say
// what is wrong and what to do. /health repeats those of the steps that are
// `watched`. One that is `optional` keeps no server from service.

// Enough for the photos of one report.
const PHOTO_ROOM_BYTES = MAX_PHOTOS * STORED_BYTES;

const unless = (isPassed, fault) => (isPassed ? [] : [fault]);

// The Census Bureau's own geocoder places about four in five.
const LEAST_PERCENT_PLACED = 70;

function pinFaults(dataset) {
  // Before release 0.3.0, an import counted only exact pins, among all businesses.
  const placed = dataset.activeOnStreet ?? dataset.exactPins ?? 0;
  const all = dataset.activeInTexas ?? dataset.businesses;
  const percent = Math.floor((100 * placed) / (all || 1));
  return unless(
    percent >= LEAST_PERCENT_PLACED,
    `${percent}% of active Texas businesses are placed on their street, and service needs ${LEAST_PERCENT_PLACED}%. The other pins may be kilometers from the door. Run: liquor-search import streets PATH…`,
  );
}

async function dataSteps(db, settings) {
  const dataset = await currentDataset(db);
  const isReal = Boolean(dataset && !dataset.sample);
  return [
    {
      name: 'The real license file',
      faults: [
        isReal
          ? partialFileWarning(dataset.permits)
          : 'The license file is not loaded. Set LICENSE_SOURCE, or run: liquor-search import licenses FILE|URL',
      ].filter(Boolean),
    },
    {
      name: 'No stale data or failed refresh',
      faults: await dataWarnings(db, settings),
      watched: true,
    },
    {
      name: 'A daily refresh',
      faults: unless(
        settings.licenseSource,
        'Set LICENSE_SOURCE, unless a job of your own imports the file each day.',
      ),
      optional: true,
    },
    {
      name: 'Pins on their streets',
      faults: pinFaults(isReal ? dataset : {}),
      watched: isReal,
    },
    {
      name: 'Public cases',
      faults: unless(
        isReal && dataset.violationsAsOf,
        'No public cases are loaded, so no business shows its violations. Run: liquor-search import violations FILE',
      ),
      watched: isReal,
    },
  ];
}

/** The sample's reviewer will do for a trial, and is closed with the sample. */
async function reviewerStep(db) {
  const reviewers = await listReviewers(db);
  const own = reviewers.filter(({ email }) => email !== DEMO_REVIEWER_EMAIL);
  return {
    name: 'A supervisor of your own',
    faults: unless(
      own.some(({ supervisor }) => supervisor),
      own.length > 0 ? NO_SUPERVISOR : NO_REVIEWER,
    ),
    watched: reviewers.length === 0,
  };
}

const agencySteps = async (db, settings) => [
  {
    name: "The agency's name",
    faults: unless(
      settings.agencyName,
      'Set AGENCY_NAME to the regulator that receives the reports.',
    ),
  },
  await reviewerStep(db),
  {
    name: 'A mail server',
    faults: unless(
      settings.smtpUrl,
      'Set SMTP_URL. Without it, e-mail is only printed and saved.',
    ),
  },
  {
    name: 'A sender',
    faults: unless(
      hasRealSender(settings),
      "E-mail comes from a .localhost address, which mail servers refuse. Set MAIL_FROM to an address at the agency's domain.",
    ),
    watched: Boolean(settings.smtpUrl),
  },
];

const machineSteps = async (db, settings) => [
  {
    name: 'A public address',
    faults: unless(
      settings.publicUrl?.startsWith('https:'),
      'Set PUBLIC_URL to the https address that people open. Letters to permit holders and mail to reviewers give it.',
    ),
  },
  {
    name: 'A trusted proxy',
    faults: unless(
      settings.trustProxy,
      'Put a proxy that ends TLS in front, and name it in TRUST_PROXY. Otherwise all clients share one rate limit.',
    ),
    optional: true,
  },
  {
    name: 'No proxy that is not trusted',
    faults: unless(
      !(await hasUntrustedProxy(db)),
      'Requests carry forwarded headers from a proxy that TRUST_PROXY does not name, so all who are behind it share one rate limit. Name it, and restart.',
    ),
    watched: true,
  },
  {
    name: 'Room on the disk',
    faults: unless(
      (await roomForPhotos(db)) > PHOTO_ROOM_BYTES,
      'The disk that holds DATA_DIR is nearly full, so photos are refused. Free some room on it, or run purge.',
    ),
    watched: true,
  },
];

async function encryptionSteps(db) {
  const percent = await backlogPercent(db);
  return [
    {
      name: 'A saved key',
      faults: unless(
        (await keyRecord(db)).saved,
        'Each backup has the key beside it, until you keep a copy elsewhere. Run: liquor-search key save FILE',
      ),
    },
    {
      name: 'All old data encrypted',
      faults: unless(
        percent === 100,
        `What an earlier release stored is ${percent}% encrypted. The running server does the rest.`,
      ),
      watched: true,
    },
  ];
}

export const serviceSteps = async (db, settings) => [
  ...(await dataSteps(db, settings)),
  ...(await agencySteps(db, settings)),
  ...(await machineSteps(db, settings)),
  ...(await encryptionSteps(db)),
];
