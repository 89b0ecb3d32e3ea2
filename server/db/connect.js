import OperatorError from '../OperatorError.js';
import { migrate } from './migrate.js';
import { openDatabase } from './open.js';

/** Opens the database and brings its tables up to date. */
export async function connect(settings) {
  const db = openDatabase(settings);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw new OperatorError(error.message);
  }
}
