import { writeFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { DEMO_PERMIT } from '../../server/sample/demo.js';
import { eventually } from './eventually.js';
import { startFaultyProxy } from './faultyProxy.js';
import { call } from './http.js';
import { decrypterOf } from './keys.js';
import { startMailServer } from './mailServer.js';
import { startServer } from './server.js';

const LICENSE_COLUMNS =
  'license_id,license_type,license_status,trade_name,owner,address,city,state,zip';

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
  const decrypt = decrypterOf(server.dataDir);
  const decryptRow = (row) =>
    Object.fromEntries(
      Object.entries(row).map(([name, value]) => [name, decrypt(value, name)]),
    );
  const searchHasSample = async () =>
    (await call(`${server.url}/businesses?q=${DEMO_PERMIT}`)).body.total > 0;

  const world = {
    /** Imports rows of LICENSE_COLUMNS in the sample's place, and waits for search. */
    async importLicenses(rows) {
      const csv = path.join(server.dataDir, 'licenses.csv');
      writeFileSync(csv, `${LICENSE_COLUMNS}\n${rows.join('\n')}\n`);
      await server.run('import', 'licenses', csv);
      await eventually(async () => !(await searchHasSample()), 'the import');
    },
    mail,
    network: await startFaultyProxy(server.url),
    /**
     * Puts everything back as it started, which is far quicker than starting
     * again. Resolves to false if a test stopped the server. The network moves to
     * a new address, out of reach of timers that the last test left running.
     */
    async reset() {
      if (!server.isFirstRun()) return false;
      await world.network.stop();
      world.network = await startFaultyProxy(server.url);
      await copyDatabase(asStarted, file);
      await eventually(searchHasSample, 'the sample');
      mail.accept();
      mail.messages.length = 0;
      return true;
    },
    /** The requests that the app sent to `url`, as sent. */
    sent: (url) =>
      world.network.requests.filter(
        (r) => r.method === 'POST' && r.url === url,
      ),
    server,
    /**
     * Runs a statement on the server's database, through another process's eyes.
     * Rows come decrypted, and a condition can ask for `decrypted(column)`.
     */
    sql(text, ...values) {
      const db = new Database(file);
      db.function('decrypted', (value) => decrypt(value));
      try {
        const statement = db.prepare(text);
        return statement.reader
          ? statement.all(...values).map(decryptRow)
          : statement.run(...values);
      } finally {
        db.close();
      }
    },
    stop: () => Promise.all([world.network.stop(), server.stop(), mail.stop()]),
  };
  return world;
}
