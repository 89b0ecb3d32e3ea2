import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteDriver } from 'kysely';

const LOCK_WAIT_MS = 15_000;
const LOCK_POLL_MS = 2;
const WAL_SIZE_LIMIT = 64 * 1024 * 1024;

// SQLite's own wait for a lock would block the event loop, and search with it.
async function whenUnlocked(attempt, deadline) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      const isLocked = error.code?.startsWith('SQLITE_BUSY');
      if (!isLocked || performance.now() > deadline) throw error;
      await sleep(LOCK_POLL_MS);
    }
  }
}

function toRow(names, values) {
  const row = {};
  for (let i = 0; i < names.length; i += 1) row[names[i]] = values[i];
  return row;
}

/** Two connections to one file: a reader that all share, and a writer taken in turns. */
export default class SqliteFile {
  #inode;
  #path;
  #reading;
  #writers;
  #writing;

  constructor(file) {
    this.#path = file;
  }

  async open() {
    mkdirSync(path.dirname(this.#path), { mode: 0o700, recursive: true });
    this.#writing = new Database(this.#path, { timeout: 0 });
    await whenUnlocked(
      () =>
        this.#writing.exec(`
          pragma journal_mode = wal;
          pragma journal_size_limit = ${WAL_SIZE_LIMIT};
          pragma synchronous = full;
          pragma secure_delete = on;
          pragma foreign_keys = on;
        `),
      performance.now() + LOCK_WAIT_MS,
    );
    this.#inode = statSync(this.#path).ino;
    this.#writers = new SqliteDriver({ database: this.#writing });
    await this.#writers.init();
    this.#reading = new Database(this.#path, { readonly: true });
  }

  /** SQLite would go on committing to a deleted file, and lose it all at exit. */
  assertInPlace() {
    if (statSync(this.#path, { throwIfNoEntry: false })?.ino !== this.#inode) {
      throw new Database.SqliteError(
        'the database file was moved or deleted',
        'SQLITE_READONLY_DBMOVED',
      );
    }
  }

  isRead(sql) {
    if (/^\s*select\b/i.test(sql)) return true;
    return /^\s*with\b/i.test(sql) && this.#reading.prepare(sql).readonly;
  }

  /** better-sqlite3's own objects take twice as long as its arrays, named here. */
  read({ parameters, sql }) {
    const statement = this.#reading.prepare(sql).raw();
    const rows = statement.all(parameters);
    const names = statement.columns().map(({ name }) => name);
    return { rows: rows.map((values) => toRow(names, values)) };
  }

  /** Waits for the writer and runs a first query on it. Release it if this resolves. */
  async takeWriter(query) {
    const deadline = performance.now() + LOCK_WAIT_MS;
    const writer = await this.#writers.acquireConnection();
    try {
      const run = () => writer.executeQuery(query);
      return { result: await whenUnlocked(run, deadline), writer };
    } catch (error) {
      await this.releaseWriter();
      throw error;
    }
  }

  releaseWriter() {
    return this.#writers.releaseConnection();
  }

  close() {
    this.#reading?.close();
    this.#writing?.close();
  }
}
