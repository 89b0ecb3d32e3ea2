import path from 'node:path';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  SqliteDialect,
} from 'kysely';
import pg from 'pg';
import SharedSqliteDriver from './SharedSqliteDriver.js';
import SqliteFile from './SqliteFile.js';
import { watchPool } from './watchPool.js';

export const sqliteFile = ({ dataDir }) =>
  path.join(dataDir, 'liquor-search.sqlite');

function sqliteDialect(settings) {
  const dialect = new SqliteDialect({});
  dialect.createDriver = () =>
    new SharedSqliteDriver(new SqliteFile(sqliteFile(settings)));
  return dialect;
}

function postgresDialect({ databaseUrl }) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  });
  // A lost connection fails the query that uses it; unheard, it ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  watchPool(pool);
  return new PostgresDialect({ pool });
}

/**
 * Columns are snake_case in SQL and camelCase in code. So that one set of
 * queries serves both databases, times are ISO text and booleans are 0 or 1.
 * This alone encrypts nothing: whatever touches people's data uses `connect`.
 */
export const openDatabase = (settings) =>
  new Kysely({
    dialect: settings.databaseUrl
      ? postgresDialect(settings)
      : sqliteDialect(settings),
    plugins: [new CamelCasePlugin()],
  });
