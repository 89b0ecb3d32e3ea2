import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresDialect,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import pg from 'pg';

export const sqliteFile = ({ dataDir }) =>
  path.join(dataDir, 'liquor-search.sqlite');

// A deferred transaction that later writes fails at once if another process
// wrote meanwhile; an immediate one waits its turn.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function sqliteDialect(settings) {
  mkdirSync(settings.dataDir, { mode: 0o700, recursive: true });
  const database = new Database(sqliteFile(settings), { timeout: 15_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateDriver({ database });
  return dialect;
}

function postgresDialect({ databaseUrl }) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    types,
  });
  // A lost connection fails the query that uses it; unheard, it ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

/**
 * Columns are snake_case in SQL and camelCase in code. So that one set of
 * queries serves both databases, times are ISO text and booleans are 0 or 1.
 */
export const openDatabase = (settings) =>
  new Kysely({
    dialect: settings.databaseUrl
      ? postgresDialect(settings)
      : sqliteDialect(settings),
    plugins: [new CamelCasePlugin()],
  });
