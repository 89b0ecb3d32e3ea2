import { permitKey } from '../../../rules/permitNumbers.js';
import { VIOLATIONS, writeEdition } from '../editions/editions.js';
import { writeBriefly } from '../files/batches.js';
import { readId } from '../files/cells.js';
import RowTally, { counted, formatCount } from '../files/RowTally.js';
import {
  currentDataset,
  findPermit,
  permitsOfKeys,
} from '../licenses/queries.js';
import OperatorError from '../../platform/OperatorError.js';
import { mergeCases, wholeKey } from './mergeCases.js';
import { storedCases } from './queries.js';
import { readCases } from './violationFile.js';

/** The file's cases that have a permit, without repeats. */
async function matchPermits(db, cases, tally) {
  const matched = new Map();
  const keys = cases.map(({ permit, row }) => permitKey(readId(permit, row)));
  const permits = await permitsOfKeys(db, new Set(keys));
  for (const [at, { permit, row, ...facts }] of cases.entries()) {
    const key = keys[at];
    if (!permits.has(key)) permits.set(key, await findPermit(db, key));
    const permitNumber = permits.get(key)?.number;
    const one = { ...facts, permitNumber };
    const whole = wholeKey(one);
    if (!permitNumber) tally.skip(row, 'It matches no permit', permit);
    else if (matched.has(whole)) tally.skip(row, 'It repeats an earlier row');
    else matched.set(whole, one);
  }
  return [...matched.values()];
}

/** Adds public cases to those on record and corrects them, all or nothing. */
export async function importViolations(db, file, { onProgress } = {}) {
  if (!(await currentDataset(db))) {
    throw new OperatorError(
      'There are no permits to match the cases to. Import the license file first.',
    );
  }
  const tally = new RowTally({ onProgress });
  const read = [];
  for await (const one of readCases(file, tally)) read.push(one);
  onProgress?.('Matching cases to permits');
  const cases = await matchPermits(db, read, tally);
  tally.requireRows();
  const { added, known, updated } = await writeEdition(
    db,
    VIOLATIONS,
    async (draft) => {
      const stored = draft.base ? await storedCases(db, draft.base.id) : [];
      const merged = mergeCases(stored, cases);
      await draft.add('violations', merged.cases);
      await writeBriefly(db, (trx) => draft.publish(trx));
      return merged;
    },
  );
  return {
    added,
    report: [
      `Read ${counted(tally.rows, 'row')}: added ${counted(added, 'case')}, updated ${formatCount(updated)}, already had ${formatCount(known)}, and left out ${formatCount(tally.skipped)}.`,
      ...tally.lines(),
    ].join('\n'),
    rows: tally.rows,
    skipped: tally.skipped,
    updated,
  };
}
