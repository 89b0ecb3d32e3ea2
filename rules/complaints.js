import * as z from 'zod';
import {
  email,
  isBlank,
  latitude,
  line,
  longitude,
  optional,
  phone,
  positionErrors,
  yesOrNo,
} from './fields.js';
import { incidentFields, timeWindowErrors } from './incidents.js';
import { HOUR_MS } from './time.js';
import { validate } from './validate.js';

export const COMPLAINT_CATEGORIES = [
  'minor_served',
  'over_service',
  'fight',
  'drugs',
  'gambling',
  'prostitution',
  'human_trafficking',
  'other',
];

/** In order. "queued" and "failed" come before these, on the device only. */
export const COMPLAINT_STATUSES = [
  'submitted',
  'received',
  'under_review',
  'closed',
];

export const MAX_PHOTOS = 3;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const COMPLAINTS_PER_DEVICE_PER_DAY = 10;
export const MAX_REF_CODES_PER_POLL = 50;
export const DEVICE_TOKEN_HEADER = 'x-device-token';

/** What the form opens with. Anything finer than the hour would tell when that was. */
export const defaultIncidentTime = (now) => new Date(now - (now % HOUR_MS));

const anonymousFlag = optional(yesOrNo);

export const complaintSchema = z.object({
  ...incidentFields,
  businessId: optional(line('complaint.errors.business', 64)),
  placeName: optional(line('complaint.errors.placeName')),
  placeAddress: optional(line('complaint.errors.address', 300)),
  lat: optional(latitude),
  lon: optional(longitude),
  category: z.enum(COMPLAINT_CATEGORIES, 'complaint.errors.category'),
  anonymous: anonymousFlag,
  reporterName: optional(line('fields.name', 100)),
  reporterEmail: optional(email),
  reporterPhone: optional(phone),
});

/** A complaint is anonymous unless it clearly says otherwise. */
export const isAnonymous = ({ anonymous }) =>
  anonymousFlag.safeParse(anonymous).data !== false;

export function withoutReporterIfAnonymous(complaint) {
  if (!isAnonymous(complaint)) return complaint;
  const { reporterEmail, reporterName, reporterPhone, ...rest } = complaint;
  return rest;
}

function placeErrors({ businessId, placeAddress, placeName }) {
  if (!isBlank(businessId)) return {};
  const errors = {};
  if (isBlank(placeName)) errors.placeName = 'complaint.errors.placeName';
  if (isBlank(placeAddress)) {
    errors.placeAddress = 'complaint.errors.address';
  }
  if (errors.placeName && errors.placeAddress) {
    errors.businessId = 'complaint.errors.business';
  }
  return errors;
}

function reporterErrors(complaint) {
  if (isAnonymous(complaint)) return {};
  const errors = {};
  if (isBlank(complaint.reporterName)) errors.reporterName = 'fields.name';
  if (isBlank(complaint.reporterEmail) && isBlank(complaint.reporterPhone)) {
    errors.reporterEmail = 'complaint.errors.contact';
  }
  return errors;
}

/** Every rule for a complaint's fields. Returns `{ value }` or `{ fields }`. */
export function checkComplaint(input, now) {
  const complaint = withoutReporterIfAnonymous(input);
  const { fields, value } = validate(complaintSchema, complaint, {
    ...placeErrors(complaint),
    ...positionErrors(complaint),
    ...timeWindowErrors(complaint, now),
    ...reporterErrors(complaint),
  });
  return fields
    ? { fields }
    : { value: { ...value, anonymous: isAnonymous(value) } };
}
