import path from 'node:path';
import Database from 'better-sqlite3';
import { startFaultyProxy } from './faultyProxy.js';
import { startMailServer } from './mailServer.js';
import { startServer } from './server.js';

/** The real server on its sample, a mail server, and a proxy that plays the network. */
export async function startWorld(settings) {
  const mail = await startMailServer();
  const server = await startServer({ SMTP_URL: mail.url, ...settings });
  const network = await startFaultyProxy(server.url);

  return {
    mail,
    network,
    server,
    /** The requests that the app sent to `url`, as sent. */
    sent: (url) =>
      network.requests.filter((r) => r.method === 'POST' && r.url === url),
    /** Runs a statement on the server's database, through another process's eyes. */
    sql(text, ...values) {
      const db = new Database(
        path.join(server.dataDir, 'liquor-search.sqlite'),
      );
      try {
        const statement = db.prepare(text);
        return statement.reader
          ? statement.all(...values)
          : statement.run(...values);
      } finally {
        db.close();
      }
    },
    stop: () => Promise.all([network.stop(), server.stop(), mail.stop()]),
  };
}
