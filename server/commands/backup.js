import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { access, constants, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { isBacklogDone } from '../platform/db/encryption/backlog.js';
import {
  keyBeside,
  readKey,
  writeKey,
} from '../platform/db/encryption/keyFile.js';
import {
  keyRecordIfAny,
  requireKey,
} from '../platform/db/encryption/unlock.js';
import { openDatabase } from '../platform/db/open.js';
import OperatorError from '../platform/OperatorError.js';
import { requireDatabase, warnIfNeverServed } from './withDatabase.js';

const NOT_ENCRYPTED =
  'What an earlier release stored is not all encrypted yet, so anyone who gets this backup can read it.';

async function checkBackup(settings, file) {
  if (settings.databaseUrl) {
    throw new OperatorError(
      'This command copies the embedded database. With DATABASE_URL set, use pg_dump.',
    );
  }
  await requireDatabase(settings);
  const folder = path.dirname(file);
  await access(folder, constants.W_OK | constants.X_OK).catch(({ code }) => {
    const cause =
      code === 'ENOENT' ? 'does not exist' : 'is not writable by this user';
    throw new OperatorError(`The folder ${folder} ${cause}.`);
  });
  if (existsSync(file) && statSync(file).size > 0) {
    throw new OperatorError(`${file} already exists. Choose a new name.`);
  }
}

/** Nobody is left with only a backup and no key: until one is saved, it goes along. */
async function keepKeyBeside(file, { keyFile }, record) {
  const copy = keyBeside(file);
  const key = await requireKey(keyFile, record);
  if ((await readKey(copy)) !== key) await writeKey(copy, key);
  return `The key has not been saved, so it was written to ${copy}. Whoever has both files can read every report. Run: liquor-search key save FILE`;
}

/** Copies the database as it stands, unmigrated: a backup comes before an upgrade. */
export async function backup(settings, name) {
  const file = path.resolve(name);
  await checkBackup(settings, file);
  const partial = `${file}.${randomUUID()}.partial`;
  const db = openDatabase(settings);
  const notes = [];
  try {
    await warnIfNeverServed(db, settings);
    const record = await keyRecordIfAny(db);
    if (!record || !(await isBacklogDone(db))) notes.push(NOT_ENCRYPTED);
    // Unlike a copy of pages, this carries over nothing that was deleted.
    await sql`vacuum into ${partial}`.execute(db);
    if (record && !record.saved)
      notes.push(await keepKeyBeside(file, settings, record));
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    const cause = error.message.replace(/\.$/, '');
    throw new OperatorError(`The backup was not written: ${cause}.`);
  } finally {
    await db.destroy();
  }
  console.log([`Wrote ${file}.`, ...notes].join('\n'));
}
