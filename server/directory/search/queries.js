import { ALIASES } from '../aliases/queries.js';
import { BUSINESSES, VIOLATIONS } from '../editions/editions.js';
import { selectCurrent } from '../editions/queries.js';

/**
 * Gives a function that reads two texts. `index` changes with each import of
 * businesses or aliases, and `violations` with each import or withdrawal of cases.
 */
export function versionsReader(db) {
  const lastOf = (kind) =>
    selectCurrent(db, kind).select(db.fn.max('id').as('id')).as(kind.name);
  const query = db
    .selectFrom('withdrawnViolations')
    .select(db.fn.countAll().as('withdrawn'))
    .select([ALIASES, BUSINESSES, VIOLATIONS].map(lastOf))
    .compile();

  return async () => {
    const { rows } = await db.executeQuery(query);
    const [{ aliases, businesses, violations, withdrawn }] = rows;
    return {
      index: `${businesses} ${aliases}`,
      violations: `${violations} ${withdrawn}`,
    };
  };
}
