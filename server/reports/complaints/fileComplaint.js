import * as z from 'zod';
import { checkComplaint } from '../../../rules/complaints.js';
import { optional, yesOrNo } from '../../../rules/fields.js';
import { followUpKey } from '../../../rules/followUp.js';
import { reporterNow, timeWindowErrors } from '../../../rules/incidents.js';
import { validate } from '../../../rules/validate.js';
import { valid } from '../../platform/problems.js';
import { reporterTime } from '../cases/openCase.js';
import { fileOnce } from '../filing/fileOnce.js';
import { refuseIfCancelled } from './cancel.js';
import { complaintContent } from './content.js';
import { countComplaint } from './dailyLimit.js';
import { hashKey, withoutKeys } from './followUpKeys.js';
import { COMPLAINT } from './kind.js';
import { placeOf } from './place.js';
import { insertComplaint, insertPhotos } from './queries.js';
import { tellReporter } from './tellReporter.js';

export const followUpFields = z.object({
  followUpKey: optional(followUpKey),
  sendMail: optional(yesOrNo).describe(
    'False sends a named reporter no e-mail about this report.',
  ),
});

/** A time that is right by the sender's own clock, and refused, shows that the clock is days out. */
function check(fields, clientTime) {
  const checked = checkComplaint(fields, reporterNow(clientTime, Date.now()));
  const isRefusedAt = (now) => timeWindowErrors(fields, now).occurredAt;
  const phoneNow = Date.parse(clientTime);
  if (
    checked.fields?.occurredAt &&
    isRefusedAt(Date.now()) &&
    phoneNow &&
    !isRefusedAt(phoneNow)
  ) {
    checked.fields.occurredAt = 'fields.clockWrong';
  }
  return checked;
}

/**
 * Stores a complaint and its photos once. Of the sender it is given only the
 * day's device token, the phone's clock and its language, and it keeps none of
 * them with an anonymous complaint. Resolves to `{ isRepeat, row }`.
 */
export function fileComplaint(
  { db, isTrial, secret, settings },
  { accept, clientTime, deviceToken, fields, language, photos },
) {
  async function prepare() {
    const checked = check(fields, clientTime);
    const { followUpKey: key, sendMail } = valid(
      validate(followUpFields, fields, checked.fields),
    );
    const { id, ...form } = checked.value;
    const complaint = {
      ...form,
      ...(await placeOf(db, form)),
      description: await withoutKeys({ db, secret }, form.description, key),
      language: form.anonymous ? null : language,
      occurredAt: new Date(form.occurredAt).toISOString(),
      sendMail: form.anonymous || sendMail,
      trial: await isTrial(),
    };
    return { complaint, jpegs: await accept(), key };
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
    kind: COMPLAINT,
    prepare,
    store,
  });
}
