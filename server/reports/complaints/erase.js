import { eraseMailOf } from '../../platform/mail/outbox.js';
import { deleteComplaints, deletePhotosOf } from './queries.js';

/** Deletes these complaints, with all their photos and any mail about them. */
export async function eraseComplaints(trx, ids) {
  await deletePhotosOf(trx, ids);
  await deleteComplaints(trx, ids);
  await eraseMailOf(trx, ids);
}
