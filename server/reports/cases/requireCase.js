import { Problem } from '../../platform/problems.js';
import { lockCases } from './queries.js';

/** Passes a case on, or throws the 404 or the 410. */
export function requireCase(record) {
  if (!record) throw new Problem('not_found');
  if (record.erased) throw new Problem('report_erased');
  return record;
}

export const lockCase = async (trx, kind, id) =>
  requireCase((await lockCases(trx, kind, [id]))[0]);
