import { after, before, describe } from 'node:test';
import { makeTempFolder, removeFolder } from '../../../test/support/folders.js';
import {
  sharedPostgres,
  skipPostgres,
} from '../../../test/support/postgres.js';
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

  /** The environment variables that name a new database, by default without tables. */
  async function newEnv(options = {}) {
    const folder = makeTempFolder();
    cleanups.push(() => removeFolder(folder));
    return { DATA_DIR: folder, DATABASE_URL: await newDatabaseUrl(options) };
  }

  /** A migrated, empty database: `{ db, settings }`. */
  async function newDatabase(env) {
    const settings = readSettings({
      ...(await newEnv({ mayHaveTables: true })),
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

export function onSqlite(title, declare) {
  describe(`${title} on SQLite`, () => {
    declare(tools('SQLite', () => undefined));
  });
}

/**
 * Declares a suite once for SQLite and once for PostgreSQL. All that its tools
 * make is closed and deleted when the suite ends.
 */
export function onEachDatabase(title, declare) {
  onSqlite(title, declare);
  describe(`${title} on PostgreSQL`, { skip: skipPostgres }, () => {
    let postgres;
    before(async () => (postgres = await sharedPostgres()));
    declare(tools('PostgreSQL', (options) => postgres.newDatabase(options)));
    after(() => postgres?.stop());
  });
}
