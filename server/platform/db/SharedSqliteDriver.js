import { CompiledQuery } from 'kysely';

/** What Kysely holds as a connection: it has the writer only in a transaction. */
class Session {
  writer;

  constructor(file) {
    this.file = file;
  }

  async executeQuery(query) {
    if (this.writer) return this.writer.executeQuery(query);
    if (this.file.isRead(query.sql)) return this.file.read(query);
    const { result } = await this.file.takeWriter(query);
    await this.file.releaseWriter();
    return result;
  }

  async end(statement) {
    await this.writer.executeQuery(CompiledQuery.raw(statement));
    await this.release();
  }

  async release() {
    if (!this.writer) return;
    this.writer = undefined;
    await this.file.releaseWriter();
  }
}

/** A Kysely driver over a SqliteFile, whose reads never wait for a write. */
export default class SharedSqliteDriver {
  #file;

  constructor(file) {
    this.#file = file;
  }

  init() {
    return this.#file.open();
  }

  async acquireConnection() {
    this.#file.assertInPlace();
    return new Session(this.#file);
  }

  // A deferred transaction that later writes fails at once if another process
  // wrote meanwhile; an immediate one waits its turn.
  async beginTransaction(session) {
    const begin = CompiledQuery.raw('begin immediate');
    session.writer = (await this.#file.takeWriter(begin)).writer;
  }

  commitTransaction(session) {
    return session.end('commit');
  }

  rollbackTransaction(session) {
    return session.end('rollback');
  }

  // SQLite rolls back by itself on a full disk, and Kysely then calls only this.
  releaseConnection(session) {
    return session.release();
  }

  async destroy() {
    this.#file.close();
  }
}
