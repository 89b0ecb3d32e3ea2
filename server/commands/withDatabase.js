import { connect } from '../platform/db/connect.js';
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
