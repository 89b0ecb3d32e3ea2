import { after, before, describe } from 'node:test';
import { makeTempFolder, removeFolder } from '../../../test/support/folders.js';
import { withSharedKey } from '../../../test/support/keys.js';
import { skipPostgres, startPostgres } from '../../../test/support/postgres.js';
import { buildApp } from '../../app.js';
import { connect } from '../../platform/db/connect.js';
import { createLogger } from '../../platform/logger.js';
import { loadSample } from '../../sample/loadSample.js';
import { readSettings } from '../../platform/settings.js';

function tools(name, newDatabaseUrl) {
  const cleanups = [];
  const cleanUp = async () => {
    while (cleanups.length > 0) await cleanups.pop()();
  };
  after(cleanUp);

  /** The environment variables that name a new database without tables. */
  async function newEnv() {
    const folder = makeTempFolder();
    cleanups.push(() => removeFolder(folder));
    return withSharedKey({
      DATA_DIR: folder,
      DATABASE_URL: await newDatabaseUrl(),
    });
  }

  /** A migrated, empty database: `{ db, settings }`. */
  async function newDatabase(env) {
    const settings = readSettings({
      ...(await newEnv()),
      RATE_LIMIT_PER_MINUTE: '0',
      ...env,
    });
    const db = await connect(settings);
    cleanups.push(() => db.destroy());
    return { db, settings };
  }

  /**
   * A ready app on a new database, which holds the sample unless `load(db)`
   * fills it. `app.logText()` gives what it has logged.
   */
  async function newApp({ env, load = loadSample } = {}) {
    const { db, settings } = await newDatabase(env);
    await load(db);
    const lines = [];
    const logger = createLogger({ write: (line) => lines.push(line) });
    const app = await buildApp({ db, logger, settings });
    app.decorate('logText', () => lines.join(''));
    cleanups.push(() => app.close());
    await app.ready();
    return app;
  }

  return { name, newApp, newDatabase, newEnv };
}

/** Declares a suite on SQLite, and leaves it out of a run on PostgreSQL. */
export function onSqlite(title, declare) {
  if (!skipPostgres) return;
  describe(`${title} on SQLite`, () => {
    declare(tools('SQLite', () => undefined));
  });
}

/**
 * Declares a suite on SQLite or, with TEST_DATABASE=postgres, on PostgreSQL. All
 * that its tools make is closed and deleted when the suite ends.
 */
export function onEachDatabase(title, declare) {
  if (skipPostgres) return onSqlite(title, declare);
  describe(`${title} on PostgreSQL`, () => {
    let postgres;
    before(async () => (postgres = await startPostgres()));
    declare(tools('PostgreSQL', () => postgres.newDatabase()));
    after(() => postgres?.stop());
  });
}
