import { locatePlace } from '../../directory/geocoding/locate.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { eraseMailOf } from '../../platform/mail/outbox.js';
import { reporterTime } from '../cases/openCase.js';
import { filedRows } from '../cases/queries.js';
import { deleteComplaints, deletePhotosOf, findComplaint } from './queries.js';
import { wholeComplaint } from './schemas.js';
import { tellReporter } from './tellReporter.js';

/** Deletes these complaints, with all their photos and any mail about them. */
async function eraseComplaints(trx, ids) {
  await deletePhotosOf(trx, ids);
  await deleteComplaints(trx, ids);
  await eraseMailOf(trx, ids);
}

// Each encrypted value that is read has to be decrypted.
const LISTED = [
  ...['id', 'businessId', 'placeName', 'placeAddress', 'description'],
  ...['lat', 'lon', 'locationPrecision', 'occurredAt', 'timeZone', 'createdAt'],
  ...['reporterName', 'reporterEmail', 'reporterPhone'],
];

const findPlace = (db, { businessId, placeAddress }) =>
  businessId ? findBusiness(db, businessId) : locatePlace(db, placeAddress);

/** ../kinds.js says what each of these means. */
export const COMPLAINT = {
  additions: { field: 'additions', type: 'reporter_message' },
  caseFacts: async (db, row) => ({
    anonymous: row.anonymous,
    businessId: row.businessId,
    category: row.category,
    county: row.county ?? (await findPlace(db, row))?.county,
    receivedAt: reporterTime(row, Date.parse(row.createdAt)),
  }),
  csvColumns: ['anonymous', 'lat', 'lon', 'locationPrecision'],
  erase: eraseComplaints,
  find: findComplaint,
  findMany: (db, ids) => filedRows(db, COMPLAINT, ids, LISTED),
  name: 'complaint',
  noun: 'violation report',
  reopenedStatus: 'under_review',
  reporterFields: ['reporterName', 'reporterEmail', 'reporterPhone'],
  reporterOf: (row) => [row.reporterName, row.reporterEmail, row.reporterPhone],
  schema: wholeComplaint,
  table: 'complaints',
  tell: tellReporter,
  typedFields: ({ businessId }) =>
    businessId ? ['description'] : ['description', 'placeName', 'placeAddress'],
};
