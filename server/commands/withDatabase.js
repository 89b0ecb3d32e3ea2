import { existsSync } from 'node:fs';
import { connect } from '../platform/db/connect.js';
import { sqliteFile } from '../platform/db/open.js';
import { isOutage } from '../platform/db/outages.js';
import OperatorError from '../platform/OperatorError.js';

/** Makes a command of `run({ db, settings }, ...arguments)`. */
export const withDatabase =
  (run) =>
  async (settings, ...args) => {
    const db = await connect(settings);
    try {
      await run({ db, settings }, ...args);
    } catch (error) {
      if (!isOutage(error)) throw error;
      throw new OperatorError(
        `The database failed: ${error.message || error.code}.`,
      );
    } finally {
      await db.destroy();
    }
  };

export function requireDatabase(settings) {
  if (settings.databaseUrl || existsSync(sqliteFile(settings))) return;
  throw new OperatorError(
    `There is no database in ${settings.dataDir}. Set DATA_DIR as the server has it.`,
  );
}

/** The same, for a command that would only seem to work on a new database. */
export const withExistingDatabase =
  (run) =>
  (settings, ...args) => {
    requireDatabase(settings);
    return withDatabase(run)(settings, ...args);
  };
