import { eraseMailOf } from '../../platform/mail/outbox.js';
import { deleteCopies } from './copyQueries.js';
import { deleteReports } from './queries.js';

/** Deletes reports, with every e-mail that repeats them. */
export async function eraseReports(trx, ids) {
  await deleteCopies(trx, ids);
  await deleteReports(trx, ids);
  await eraseMailOf(trx, ids);
}
