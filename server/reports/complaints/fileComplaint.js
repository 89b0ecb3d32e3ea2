import { createHash, randomUUID } from 'node:crypto';
import {
  checkComplaint,
  isAnonymous,
  withoutReporterIfAnonymous,
} from '../../../rules/complaints.js';
import { reporterNow } from '../../../rules/incidents.js';
import { valid } from '../../platform/problems.js';
import { fileOnce } from '../filing/fileOnce.js';
import { countComplaint } from './dailyLimit.js';
import { placeOf } from './place.js';
import { insertComplaint } from './queries.js';

const digest = (bytes) => createHash('sha256').update(bytes).digest('hex');

// A name that an anonymous report drops must not live on in its fingerprint.
const contentOf = ({ id, ...fields }, photos) => ({
  ...withoutReporterIfAnonymous(fields),
  anonymous: isAnonymous(fields),
  photos: photos.map(digest).join(),
});

/**
 * Stores a complaint and its photos once. Of the sender it is given only the
 * day's device token and the phone's clock, and it keeps neither with the
 * complaint. Resolves to `{ isRepeat, row }`.
 */
export function fileComplaint(
  { db, isTrial, photoCleaner },
  { clientTime, deviceToken, fields, photos },
) {
  async function prepare() {
    const now = reporterNow(clientTime, Date.now());
    const { id, ...checked } = valid(checkComplaint(fields, now));
    const complaint = {
      ...checked,
      ...(await placeOf(db, checked)),
      occurredAt: new Date(checked.occurredAt).toISOString(),
      status: 'submitted',
      trial: await isTrial(),
    };
    return { complaint, jpegs: await photoCleaner.clean(photos) };
  }

  async function store(trx, identity, { complaint, jpegs }) {
    const now = Date.now();
    await countComplaint(trx, deviceToken, now);
    await insertComplaint(
      trx,
      { ...complaint, ...identity, createdAt: new Date(now).toISOString() },
      jpegs.map((jpeg) => ({ id: randomUUID(), jpeg })),
    );
  }

  return fileOnce(db, {
    content: contentOf(fields, photos),
    id: fields.id,
    prepare,
    store,
    table: 'complaints',
  });
}
