import * as z from 'zod';
import { checkComplaint } from '../../../rules/complaints.js';
import { optional } from '../../../rules/fields.js';
import { followUpKey } from '../../../rules/followUp.js';
import { reporterNow } from '../../../rules/incidents.js';
import { validate } from '../../../rules/validate.js';
import { valid } from '../../platform/problems.js';
import { reporterTime } from '../cases/openCase.js';
import { fileOnce } from '../filing/fileOnce.js';
import { refuseIfCancelled } from './cancel.js';
import { complaintContent } from './content.js';
import { countComplaint } from './dailyLimit.js';
import { hashKey } from './followUpKeys.js';
import { placeOf } from './place.js';
import { insertComplaint, insertPhotos } from './queries.js';
import { tellReporter } from './tellReporter.js';

export const keyField = z.object({ followUpKey: optional(followUpKey) });

/**
 * Stores a complaint and its photos once. Of the sender it is given only the
 * day's device token, the phone's clock and its language, and it keeps none of
 * them with an anonymous complaint. Resolves to `{ isRepeat, row }`.
 */
export function fileComplaint(
  { db, isTrial, photoCleaner, secret, settings },
  { clientTime, deviceToken, fields, language, photos },
) {
  async function prepare() {
    const now = reporterNow(clientTime, Date.now());
    const checked = checkComplaint(fields, now);
    const key = valid(validate(keyField, fields, checked.fields)).followUpKey;
    const { id, ...form } = checked.value;
    const complaint = {
      ...form,
      ...(await placeOf(db, form)),
      language: form.anonymous ? null : language,
      occurredAt: new Date(form.occurredAt).toISOString(),
      trial: await isTrial(),
    };
    return { complaint, jpegs: await photoCleaner.clean(photos), key };
  }

  async function store(trx, identity, { complaint, jpegs, key }) {
    const { id, refCode } = identity;
    await refuseIfCancelled(trx, id);
    await countComplaint(trx, deviceToken, Date.now());
    await insertComplaint(trx, {
      ...complaint,
      ...identity,
      createdAt: reporterTime(complaint),
      followUpKeyHash: key && hashKey(secret, refCode, key),
    });
    await insertPhotos(trx, { complaintId: id }, jpegs);
    if (!complaint.anonymous) await tellReporter(trx, settings, id, 'receipt');
  }

  return fileOnce(db, {
    content: complaintContent(fields, photos),
    id: fields.id,
    kind: 'complaint',
    prepare,
    store,
  });
}
