import path from 'node:path';
import Database from 'better-sqlite3';
import { eventually } from './eventually.js';
import { startFaultyProxy } from './faultyProxy.js';
import { startMailServer } from './mailServer.js';
import { startServer } from './server.js';

async function copyDatabase(from, to) {
  const db = new Database(from);
  // While the server is writing, a backup resolves without having copied a page.
  await eventually(async () => (await db.backup(to)).totalPages > 0, 'a copy');
  db.close();
}

/** The real server on its sample, a mail server, and a proxy that plays the network. */
export async function startWorld(settings, { sampleReports = false } = {}) {
  const mail = await startMailServer();
  const server = await startServer(
    { SMTP_URL: mail.url, ...settings },
    { sampleReports },
  );
  const file = path.join(server.dataDir, 'liquor-search.sqlite');
  const asStarted = `${file}.as-started`;
  await copyDatabase(file, asStarted);

  const world = {
    mail,
    network: await startFaultyProxy(server.url),
    /**
     * Puts everything back as it started, which is far quicker than starting
     * again. Resolves to false if a test stopped the server or ran a command.
     */
    async reset() {
      if (!server.isUntouched()) return false;
      await world.network.stop();
      await copyDatabase(asStarted, file);
      mail.accept();
      mail.messages.length = 0;
      world.network = await startFaultyProxy(server.url);
      return true;
    },
    /** The requests that the app sent to `url`, as sent. */
    sent: (url) =>
      world.network.requests.filter(
        (r) => r.method === 'POST' && r.url === url,
      ),
    server,
    /** Runs a statement on the server's database, through another process's eyes. */
    sql(text, ...values) {
      const db = new Database(file);
      try {
        const statement = db.prepare(text);
        return statement.reader
          ? statement.all(...values)
          : statement.run(...values);
      } finally {
        db.close();
      }
    },
    stop: () => Promise.all([world.network.stop(), server.stop(), mail.stop()]),
  };
  return world;
}
