import { aliasesAmong, allAliases } from '../aliases/queries.js';
import { listedBusinesses } from '../licenses/queries.js';
import { violationSummaries } from '../violations/queries.js';
import { buildIndex } from './buildIndex.js';

async function* readBusinesses(db, onRead) {
  const aliases = await allAliases(db);
  for await (const batch of listedBusinesses(db)) {
    for (const business of batch) {
      business.aliases = aliasesAmong(aliases, business);
    }
    yield batch;
  }
  await onRead?.();
}

/** The `summaries` of public cases and, `withIndex`, a new `index`. `onRead` follows the last query. */
export async function readIndex(db, { expectedRows, withIndex }, onRead) {
  const summaries = await violationSummaries(db);
  const index =
    withIndex && (await buildIndex(readBusinesses(db, onRead), expectedRows));
  return { index, summaries };
}
