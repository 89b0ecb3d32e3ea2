import { countCharacters } from '../../../rules/fields.js';
import OperatorError from '../../platform/OperatorError.js';
import { writeEdition } from '../editions/editions.js';
import { writeBriefly } from '../files/batches.js';
import RowTally, { counted, formatCount } from '../files/RowTally.js';
import { currentDataset } from '../licenses/queries.js';
import { readAliases } from './aliasFile.js';
import { ALIASES, allAliases } from './queries.js';

const LONGEST_NAME = 200;

// So that a blank cell never removes a name.
const NO_NAME = /^\(none\)$/i;

/** target -> the file's names for it, which may be none. */
function namesByTarget(aliases, tally) {
  const byTarget = new Map();
  for (const { name, row, target } of aliases) {
    const names = byTarget.get(target) ?? new Set();
    if (!/[\p{L}\d]/u.test(name)) tally.skip(row, 'It has no name');
    else if (countCharacters(name) > LONGEST_NAME) {
      tally.skip(row, `Its name is over ${LONGEST_NAME} characters`, name);
    } else if (names.has(name)) tally.skip(row, 'It repeats an earlier row');
    else byTarget.set(target, NO_NAME.test(name) ? names : names.add(name));
  }
  return byTarget;
}

/** All the aliases once the file's replace those of the targets that it lists. */
function merge(stored, given) {
  const before = [...stored.values()].flat();
  const kept = before.filter(
    ({ name, target }) => given.get(target)?.has(name) ?? true,
  );
  const added = [...given].flatMap(([target, names]) =>
    [...names]
      .filter((name) => !stored.get(target)?.some((one) => one.name === name))
      .map((name) => ({ name, target })),
  );
  return {
    added: added.length,
    aliases: [...kept, ...added],
    removed: before.length - kept.length,
  };
}

/** Sets the other names of the permits and holders in a file, all or nothing. */
export async function importAliases(db, file, { onProgress } = {}) {
  if (!(await currentDataset(db))) {
    throw new OperatorError(
      'There are no businesses to give the names to. Import the license file first.',
    );
  }
  const tally = new RowTally({ onProgress });
  const given = namesByTarget(await readAliases(db, file, tally), tally);
  tally.requireRows();
  const { added, aliases, removed } = await writeEdition(
    db,
    ALIASES,
    async (draft) => {
      const merged = merge(await allAliases(db), given);
      await draft.add('aliases', merged.aliases);
      await writeBriefly(db, (trx) => draft.publish(trx));
      return merged;
    },
  );
  return {
    report: [
      `Read ${counted(tally.rows, 'row')}: added ${counted(added, 'name')}, removed ${formatCount(removed)}, and left out ${formatCount(tally.skipped)}. Names on record: ${formatCount(aliases.length)}.`,
      ...tally.lines(),
    ].join('\n'),
  };
}
