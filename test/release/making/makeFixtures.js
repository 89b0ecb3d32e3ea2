// node test/release/making/makeFixtures.js CHECKOUT
// Writes ../fixtures with release 0.1.0 itself: its command, its server, and its
// browser build in Chromium. CHECKOUT is commit fffc2be after `npm ci`.
import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { startFaultyProxy } from '../../support/faultyProxy.js';
import { makeTempFolder, removeFolder } from '../../support/folders.js';
import { startMailServer } from '../../support/mailServer.js';
import { startServer } from '../../support/server.js';
import { importFiles } from './businessData.js';
import { fillServer } from './fillServer.js';
import { driveFirstApp } from './driveFirstApp.js';

const checkout = path.resolve(process.argv[2]);
const command = [process.execPath, path.join(checkout, 'server/cli.js')];

const write = (name, records) =>
  writeFileSync(
    path.join(import.meta.dirname, '../fixtures', `${name}.jsonl`),
    records.map((record) => `${JSON.stringify(record)}\n`).join(''),
  );

const asText = ([name, value]) => [
  name,
  Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value,
];

/** `[table, row]` for every row, with each table after those that it refers to. */
const rowsOf = (db) =>
  db
    .prepare(
      "select name from sqlite_schema where type = 'table' and name not like 'kysely%'",
    )
    .pluck()
    .all()
    .flatMap((table) =>
      db
        .prepare(`select * from ${table}`)
        .all()
        .map((row) => [
          table,
          Object.fromEntries(Object.entries(row).map(asText)),
        ]),
    );

const folder = makeTempFolder();
const mail = await startMailServer();
const env = {
  AGENCY_NAME: 'Texas Test Commission',
  DATA_DIR: folder,
  SMTP_URL: mail.url,
};
let network, server;

const run = (...args) =>
  promisify(execFile)(command[0], [command[1], ...args], { env });

try {
  const importNextDay = await importFiles(run, folder);
  await run('reviewer', 'add', 'reviewer@agency.example');
  server = await startServer(env, { command });
  network = await startFaultyProxy(server.url);
  const db = new Database(path.join(folder, 'liquor-search.sqlite'));
  const filled = await fillServer({ db, importNextDay, mail, url: server.url });
  const stored = await driveFirstApp(
    checkout,
    { mail, network },
    filled.authCode,
  );
  const { facts, shown } = await filled.finish();
  await server.stop();

  write('database', rowsOf(db));
  write('shown', shown);
  write('device', stored);
  write('facts', Object.entries(facts));
} finally {
  await Promise.all([network?.stop(), server?.stop(), mail.stop()]);
  removeFolder(folder);
}
