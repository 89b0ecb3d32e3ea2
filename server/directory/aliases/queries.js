import { currentIds, endEditions } from '../editions/queries.js';
import { groupBy } from '../files/groupBy.js';

// An alias's target is a permit or a holder, and so outlasts a business's renaming.

export const permitTarget = (number) => `permit ${number}`;
export const holderTarget = (id) => `holder ${id}`;

const targetsOf = ({ permitHolderId, permits }) => [
  ...permits.map(({ number }) => permitTarget(number)),
  holderTarget(permitHolderId),
];

/** A business's aliases, out of a map from target to `{ name }`s. */
export function aliasesAmong(byTarget, business) {
  if (byTarget.size === 0) return [];
  const names = targetsOf(business)
    .flatMap((target) => byTarget.get(target) ?? [])
    .map(({ name }) => name);
  return [...new Set(names)].sort();
}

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
