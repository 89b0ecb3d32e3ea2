import { currentIds, endEditions } from '../editions/queries.js';
import { groupBy } from '../files/groupBy.js';
import { aliasesAmong, targetsOf } from './targets.js';

export const ALIASES = { name: 'aliases', tables: { aliases: 'target' } };

const selectAliases = (db) =>
  db
    .selectFrom('aliases')
    .select(['target', 'name'])
    .where('edition', '=', currentIds(db, ALIASES));

const byTarget = (rows) => groupBy(rows, ({ target }) => target);

/** target -> its `{ name, target }`s */
export const allAliases = async (db) =>
  byTarget(await selectAliases(db).execute());

export async function aliasesOf(db, business) {
  const rows = await selectAliases(db)
    .where('target', 'in', targetsOf(business))
    .execute();
  return aliasesAmong(byTarget(rows), business);
}

/** Listens to license imports: a name given to the sample is no real business's. */
export async function dropSampleAliases(trx, { sampleRetired }) {
  if (sampleRetired) await endEditions(trx, ALIASES);
}
