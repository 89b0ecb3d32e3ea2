import { groupBy } from '../directory/files/groupBy.js';
import { reporterMask } from './cases/masking.js';
import { searchedText } from './cases/openCase.js';
import { filedRows } from './cases/queries.js';
import { deleteWords, indexedCases, insertWords } from './cases/wordQueries.js';
import { KINDS } from './kinds.js';
import { eventsOf } from './history/queries.js';
import { searchedTextOfEvent } from './history/recordEvent.js';

function wholeText(kind, row, events = []) {
  const mask = reporterMask(kind, row, events);
  return [
    searchedText(kind, row, mask),
    ...events.map((event) => searchedTextOfEvent(event, mask)),
  ].join('\n');
}

/** Makes the word index of these locked cases anew, from their reports and histories. */
export async function indexAgain(trx, keys) {
  const cases = await indexedCases(trx, keys);
  for (const [kind, own] of groupBy(cases, (record) => record.kind)) {
    const keyOf = new Map(own.map(({ id, key }) => [id, key]));
    const ids = [...keyOf.keys()];
    const events = await eventsOf(trx, kind, ids);
    const histories = groupBy(events, ({ reportId }) => reportId);
    const entries = (await filedRows(trx, KINDS[kind], ids)).map((row) => ({
      key: keyOf.get(row.id),
      text: wholeText(KINDS[kind], row, histories.get(row.id)),
    }));
    await deleteWords(trx, [...keyOf.values()]);
    await insertWords(trx, entries);
  }
}
