import { permitKey } from '../../../rules/permitNumbers.js';
import OperatorError from '../../platform/OperatorError.js';
import { readId } from '../files/cells.js';
import { openTable } from '../files/readTable.js';
import {
  findPermit,
  permitsOfHolders,
  permitsOfKeys,
} from '../licenses/queries.js';
import { holderTarget, permitTarget } from './queries.js';

const ALIAS_FILE = {
  title: 'an aliases file',
  columns: {
    name: ['Name', 'Alias', 'Also Known As'],
    permit: ['Permit Number', 'Permit', 'License ID', 'CLP'],
    holder: ['Holder ID', 'Permit Holder ID', 'Master File ID'],
  },
  required: ['name'],
};

async function readRows(file, tally) {
  const { fields, rows } = await openTable(file, ALIAS_FILE);
  const read = [];
  for await (const { problem, row, values } of rows) {
    tally.count();
    if (problem) tally.skip(row, problem);
    else {
      const { holder = '', name, permit = '' } = values;
      const [holderId, number] = [readId(holder, row), readId(permit, row)];
      read.push({ holderId, key: permitKey(number), name, number, row });
    }
  }
  if (fields.length === 1) {
    throw new OperatorError(
      'The file is not an aliases file: it has no column named "Permit Number" or "Holder ID".',
    );
  }
  return read;
}

/** `{ name, row, target }` for each row that is about a known permit or holder. */
export async function readAliases(db, file, tally) {
  const rows = await readRows(file, tally);
  const permits = await permitsOfKeys(db, new Set(rows.map(({ key }) => key)));
  const held = await permitsOfHolders(
    db,
    new Set(rows.map(({ holderId }) => holderId)),
  );
  const holders = new Set(held.map(({ holderId }) => holderId));

  const aliases = [];
  for (const { holderId, key, name, number, row } of rows) {
    if (number) {
      const permit = permits.get(key) ?? (await findPermit(db, key));
      if (!permit) tally.skip(row, 'It matches no permit', number);
      else aliases.push({ name, row, target: permitTarget(permit.number) });
    } else if (holders.has(holderId)) {
      aliases.push({ name, row, target: holderTarget(holderId) });
    } else if (holderId) tally.skip(row, 'It matches no holder', holderId);
    else tally.skip(row, 'It has no permit number or holder ID');
  }
  return aliases;
}
