import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { email } from '../../rules/fields.js';
import { serviceSteps } from '../health/steps.js';
import { hasDatabase } from '../platform/db/connect.js';
import { compose, senderOf } from '../platform/mail/compose.js';
import {
  createTransport,
  greetMailServer,
} from '../platform/mail/transports.js';
import OperatorError from '../platform/OperatorError.js';
import { noDatabase, useDatabase, warnIfNeverServed } from './withDatabase.js';

const TEST_EMAIL = {
  subject: 'A test e-mail from Liquor Search',
  heading: 'Mail works',
  blocks: [
    {
      paragraph:
        'Someone ran "liquor-search check". If this was filed as junk, publish SPF and DKIM records for the domain of MAIL_FROM.',
    },
  ],
};

async function sendTest(db, settings, to) {
  const message = compose(await senderOf(db, settings), to, TEST_EMAIL);
  await createTransport(settings)({ ...message, sendingId: randomUUID() });
}

async function mailStep(db, settings, to) {
  const name = to ? `A test e-mail to ${to}` : 'The mail server answers';
  if (!settings.smtpUrl) return { faults: ['Set SMTP_URL first.'], name };
  try {
    await (to ? sendTest(db, settings, to) : greetMailServer(settings));
    return { faults: [], name };
  } catch ({ message }) {
    return { faults: [`${message}. Check SMTP_URL and MAIL_FROM.`], name };
  }
}

const allSteps = async (db, settings, to) => [
  ...(await serviceSteps(db, settings)),
  await mailStep(db, settings, to),
];

/** Where there is no database it leaves none, and lists the steps of an empty one. */
async function stepsOf(settings, to) {
  if (await hasDatabase(settings)) {
    return useDatabase(settings, async (db) => {
      await warnIfNeverServed(db, settings);
      return allSteps(db, settings, to);
    });
  }
  const dataDir = await mkdtemp(path.join(tmpdir(), 'liquor-search-'));
  const empty = { dataDir, keyFile: path.join(dataDir, 'key') };
  try {
    return [
      { faults: [noDatabase(settings)], name: 'A database' },
      ...(await useDatabase(empty, (db) => allSteps(db, settings, to))),
    ];
  } finally {
    await rm(dataDir, { recursive: true });
  }
}

function markOf({ faults, optional }) {
  if (faults.length === 0) return 'passed ';
  return optional ? 'advised' : 'TO DO  ';
}

export async function check(settings, { mailTo }) {
  const to = email.safeParse(mailTo).data;
  if (mailTo !== undefined && !to) {
    throw new OperatorError(`“${mailTo}” is not an e-mail address.`);
  }
  const steps = await stepsOf(settings, to);
  for (const step of steps) {
    console.log(`${markOf(step)}  ${step.name}`);
    for (const fault of step.faults) console.log(`         ${fault}`);
  }
  const { length } = steps.filter((step) => step.faults[0] && !step.optional);
  if (length > 0) {
    throw new OperatorError(
      `${length} ${length === 1 ? 'step stands' : 'steps stand'} between this installation and service.`,
    );
  }
  console.log('This installation is ready for service.');
}
