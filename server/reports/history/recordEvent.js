import { randomUUID } from 'node:crypto';
import { updateCase } from '../cases/queries.js';
import { addWords } from '../cases/wordQueries.js';
import { insertEvent } from './queries.js';

/** The actor of what a report's own filer does. */
export const REPORTER = 'reporter';

/** What reopening does to a case. Its history keeps how it had ended. */
export const REOPENED = {
  closedAt: null,
  duplicateOf: null,
  hoursToClose: null,
  outcome: null,
};

/** What word search knows of an event. */
export const searchedTextOfEvent = ({ data }, mask = (text) => text) =>
  [mask(data.text), mask(data.policeCaseNo), data.caseNumber?.to]
    .join('\n')
    .trim();

/**
 * The one way that a locked case changes: `event` (`{ type, actor, data }`)
 * joins its history, and it takes `columns`. An event with a text brings the `mask`
 * of the reporter too. Resolves to the case.
 */
export async function recordEvent(trx, record, { mask, ...event }, columns) {
  const version = record.version + 1;
  await insertEvent(trx, {
    at: new Date().toISOString(),
    id: randomUUID(),
    ...event,
    caseKey: record.key,
    position: version,
  });
  const words = searchedTextOfEvent(event, mask);
  if (words) await addWords(trx, record, words);
  return updateCase(trx, record, { ...columns, version });
}
