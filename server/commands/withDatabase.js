import { connect, databaseName, hasDatabase } from '../platform/db/connect.js';
import { isOutage } from '../platform/db/outages.js';
import { hasSecret } from '../platform/db/secret.js';
import OperatorError from '../platform/OperatorError.js';

const remedy = ({ databaseUrl }) =>
  `set ${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'} as the server has it`;

export const noDatabase = (settings) =>
  settings.databaseUrl
    ? `The database that DATABASE_URL names has no tables. Start the server, or ${remedy(settings)}.`
    : `There is no database in ${settings.dataDir}. Start the server, or ${remedy(settings)}.`;

export async function requireDatabase(settings) {
  if (await hasDatabase(settings)) return;
  throw new OperatorError(noDatabase(settings));
}

/** That is right before the first start, and after it means a wrong setting. */
export async function warnIfNeverServed(db, settings) {
  if (await hasSecret(db)) return;
  console.error(
    `No server has run on the database ${databaseName(settings)}. If yours has started, ${remedy(settings)}.`,
  );
}

/** Runs `work(db)` on the database, which is made if there is none. */
export async function useDatabase(settings, work) {
  const db = await connect(settings);
  try {
    return await work(db);
  } catch (error) {
    if (!isOutage(error)) throw error;
    throw new OperatorError(
      `The database failed: ${error.message || error.code}.`,
    );
  } finally {
    await db.destroy();
  }
}

/** Makes a command of `run({ db, settings }, ...arguments)`. */
export const withDatabase =
  (run) =>
  (settings, ...args) =>
    useDatabase(settings, async (db) => {
      await warnIfNeverServed(db, settings);
      await run({ db, settings }, ...args);
    });

/** The same, for a command that would only seem to work on a new database. */
export const withExistingDatabase =
  (run) =>
  async (settings, ...args) => {
    await requireDatabase(settings);
    await withDatabase(run)(settings, ...args);
  };
