import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { openDatabase, sqliteFile } from '../platform/db/open.js';
import OperatorError from '../platform/OperatorError.js';

function checkBackup(settings, file) {
  if (settings.databaseUrl) {
    throw new OperatorError(
      'This command copies the embedded database. With DATABASE_URL set, use pg_dump.',
    );
  }
  if (!existsSync(sqliteFile(settings))) {
    throw new OperatorError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR as the server has it.`,
    );
  }
  if (!existsSync(path.dirname(file))) {
    throw new OperatorError(`The folder ${path.dirname(file)} does not exist.`);
  }
  if (existsSync(file) && statSync(file).size > 0) {
    throw new OperatorError(`${file} already exists. Choose a new name.`);
  }
}

/** Copies the database as it stands, unmigrated: a backup comes before an upgrade. */
export async function backup(settings, name) {
  const file = path.resolve(name);
  checkBackup(settings, file);
  const partial = `${file}.${randomUUID()}.partial`;
  const db = openDatabase(settings);
  try {
    // Unlike a copy of pages, this carries over nothing that was deleted.
    await sql`vacuum into ${partial}`.execute(db);
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    throw new OperatorError(`The backup was not written: ${error.message}.`);
  } finally {
    await db.destroy();
  }
  console.log(`Wrote ${file}.`);
}
