import OperatorError from '../OperatorError.js';
import { requireSharedKey, unlock } from './encryption/unlock.js';
import { migrate } from './migrate.js';
import { openDatabase, sqliteFile } from './open.js';

export function explainFailure(settings, error, verb = 'opened') {
  if (error instanceof OperatorError) return error;
  const name = settings.databaseUrl
    ? 'that DATABASE_URL names'
    : `in DATA_DIR (${sqliteFile(settings)})`;
  return new OperatorError(
    `The database ${name} cannot be ${verb}: ${error.message || error.code}.`,
  );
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
