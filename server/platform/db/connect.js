import { existsSync } from 'node:fs';
import OperatorError from '../OperatorError.js';
import { tablesOf } from './dialect.js';
import { requireSharedKey, unlock } from './encryption/unlock.js';
import { migrate } from './migrate.js';
import { openDatabase, sqliteFile } from './open.js';

export const databaseName = (settings) =>
  settings.databaseUrl
    ? 'that DATABASE_URL names'
    : `in DATA_DIR (${sqliteFile(settings)})`;

export function explainFailure(settings, error, verb = 'opened') {
  if (error instanceof OperatorError) return error;
  return new OperatorError(
    `The database ${databaseName(settings)} cannot be ${verb}: ${error.message || error.code}.`,
  );
}

/** Whether there is an SQLite file, or any table in PostgreSQL. It makes neither. */
export async function hasDatabase(settings) {
  if (!settings.databaseUrl) {
    const file = sqliteFile(settings);
    return [file, `${file}-wal`].some(existsSync);
  }
  const db = openDatabase(settings);
  try {
    return (await tablesOf(db)).length > 0;
  } catch (error) {
    throw explainFailure(settings, error);
  } finally {
    await db.destroy();
  }
}

/** Opens the database, brings its tables up to date, and puts encryption under its queries. */
export async function connect(settings) {
  await requireSharedKey(settings);
  const db = openDatabase(settings);
  try {
    await migrate(db);
    return await unlock(db, settings);
  } catch (error) {
    await db.destroy();
    throw explainFailure(settings, error);
  }
}
