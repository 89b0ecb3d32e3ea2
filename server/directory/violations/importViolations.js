import { permitKey } from '../../../rules/permitNumbers.js';
import { inBatches } from '../files/batches.js';
import { readId } from '../files/cells.js';
import { groupBy } from '../files/groupBy.js';
import { readText } from '../files/readText.js';
import RowTally, { counted, formatCount } from '../files/RowTally.js';
import Upload from '../files/Upload.js';
import {
  currentDataset,
  findPermit,
  permitsOfKeys,
} from '../licenses/queries.js';
import OperatorError from '../../platform/OperatorError.js';
import { caseKey, casesOf } from './queries.js';
import { readCases } from './violationFile.js';

/** The file's cases that have a permit, without repeats, by `caseKey`. */
async function matchPermits(db, cases, tally) {
  const matched = new Map();
  const keys = cases.map(({ permit, row }) => permitKey(readId(permit, row)));
  const permits = await permitsOfKeys(db, new Set(keys));
  for (const [at, { permit, row, ...facts }] of cases.entries()) {
    const key = keys[at];
    if (!permits.has(key)) permits.set(key, await findPermit(db, key));
    const permitNumber = permits.get(key)?.number;
    const one = { ...facts, permitNumber };
    const whole = `${caseKey(one)}\n${one.outcome}`;
    if (!permitNumber) tally.skip(row, 'It matches no permit', permit);
    else if (matched.has(whole)) tally.skip(row, 'It repeats an earlier row');
    else matched.set(whole, one);
  }
  return [...matched.values()];
}

const outcomesOf = (cases) =>
  cases
    .map(({ outcome }) => outcome)
    .sort()
    .join('\n');

/** Sorts cases into those that are new, have a new outcome, or are on record. */
async function compareWithRecord(db, cases) {
  const found = { added: [], known: [], updated: [] };
  const byPermit = groupBy(cases, (one) => one.permitNumber);
  for (const numbers of inBatches([...byPermit.keys()].sort())) {
    const onRecord = groupBy(await casesOf(db, numbers), caseKey);
    const given = numbers.flatMap((number) => byPermit.get(number));
    for (const [key, group] of groupBy(given, caseKey)) {
      const before = onRecord.get(key);
      if (!before) found.added.push(...group);
      else if (outcomesOf(before) === outcomesOf(group))
        found.known.push(...group);
      else found.updated.push(...group);
    }
  }
  return found;
}

/** Adds public cases to those on record, all or nothing. */
export async function importViolations(db, file, { onProgress } = {}) {
  if (!(await currentDataset(db))) {
    throw new OperatorError(
      'There are no permits to match the cases to. Import the license file first.',
    );
  }
  const tally = new RowTally({ onProgress });
  const read = [];
  for await (const one of readCases(readText(file), tally)) read.push(one);
  onProgress?.('Matching cases to permits');
  const cases = await matchPermits(db, read, tally);
  tally.requireRows();
  const { added, known, updated } = await compareWithRecord(db, cases);
  await Upload.run(db, 'violations', async (upload) => {
    await upload.add(added.concat(updated));
    await upload.publish();
  });
  return {
    added: added.length,
    report: [
      `Read ${counted(tally.rows, 'row')}: added ${counted(added.length, 'case')}, updated ${formatCount(updated.length)}, already had ${formatCount(known.length)}, and left out ${formatCount(tally.skipped)}.`,
      ...tally.lines(),
    ].join('\n'),
    rows: tally.rows,
    skipped: tally.skipped,
    updated: updated.length,
  };
}
