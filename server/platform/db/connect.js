import OperatorError from '../OperatorError.js';
import { migrate } from './migrate.js';
import { openDatabase, sqliteFile } from './open.js';

/** Opens the database and brings its tables up to date. */
export async function connect(settings) {
  const db = openDatabase(settings);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    const name = settings.databaseUrl
      ? 'that DATABASE_URL names'
      : `in DATA_DIR (${sqliteFile(settings)})`;
    throw new OperatorError(
      `The database ${name} cannot be opened: ${error.message || error.code}.`,
    );
  }
}
