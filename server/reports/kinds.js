import { BREACH } from './breach-reports/kind.js';
import { COMPLAINT } from './complaints/kind.js';

/**
 * All that filing, reviewing and purging know of a kind of report, by its `name`.
 *
 * - `table` has its rows as filed, and `caseFacts(db, row)` is what a case takes
 *   from one.
 * - `find(db, id)` gives it in the shape of `schema`, and `findMany(db, ids)`
 *   enough for a list and for `csvColumns`.
 * - `additions` names its filer's events, and the field that lists them.
 * - `reporterFields` are left out unless asked for. The names, addresses and
 *   numbers in `reporterOf(row)` are then masked in `typedFields(row)`.
 * - `tell(trx, settings, id, news)` e-mails its filer of a 'message', or that it
 *   is 'closed'.
 */
export const KINDS = { complaint: COMPLAINT, breach: BREACH };
