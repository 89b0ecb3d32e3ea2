import { createHash } from 'node:crypto';
import {
  isAnonymous,
  withoutReporterIfAnonymous,
} from '../../../rules/complaints.js';
import { incidentFields } from '../../../rules/incidents.js';

// What a repeat is recognized by. Whatever an anonymous report drops, such as
// a name or a UTC offset, must not live on in the fingerprint made of this.

const digestsOf = (photos) =>
  photos
    .map((bytes) => createHash('sha256').update(bytes).digest('hex'))
    .join();

const inUtc = (time) =>
  incidentFields.occurredAt.safeParse(time).success
    ? new Date(time).toISOString()
    : time;

export function complaintContent(
  { followUpKey, id, sendMail, ...fields },
  photos,
) {
  const anonymous = isAnonymous(fields);
  return {
    ...withoutReporterIfAnonymous(fields),
    ...(anonymous && { occurredAt: inUtc(fields.occurredAt) }),
    anonymous,
    photos: digestsOf(photos),
  };
}

export const additionContent = ({ text }, photos) => ({
  photos: digestsOf(photos),
  text,
});
