// Writes ../fixtures/0.2.0 with that release's own command, server and browser build.
// Copy this folder into a checkout of commit 0961795, and there, after `npm ci`, run:
// node test/release/making/makeFixtures.js FOLDER
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { person } from '../../../server/test/support/people.js';
import { eventually } from '../../support/eventually.js';
import { startFaultyProxy } from '../../support/faultyProxy.js';
import { makeTempFolder, removeFolder } from '../../support/folders.js';
import { startMailServer } from '../../support/mailServer.js';
import { makePhoto } from '../../support/photos.js';
import { runCommand, startServer } from '../../support/server.js';
import { importFiles } from './businessData.js';
import { driveApp } from './driveApp.js';
import {
  fileBreach,
  fileBreachReports,
  fileComplaints,
} from './fileReports.js';
import { linkPeople, ok } from './linkPeople.js';

const write = (name, records) =>
  writeFileSync(
    path.join(process.argv[2], `${name}.jsonl`),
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
      `select name from sqlite_schema where type = 'table'
      and name not like 'kysely%' and name not like 'sqlite%' and name not like 'case_words_%'
      order by name != 'accounts', rowid`,
    )
    .pluck()
    .all()
    .flatMap((table) =>
      db
        .prepare(
          `select ${table === 'case_words' ? 'rowid, ' : ''}* from ${table}`,
        )
        .all()
        .map((row) => [
          table,
          Object.fromEntries(Object.entries(row).map(asText)),
        ]),
    );

/** What the release answers about all that it holds, as `{ as, path, reply }`. */
async function readBack(url, people, { breachReports, complaints, purged }) {
  const { reviewer, signedOut, ...others } = people;
  const codes = [...complaints, purged].map(({ refCode }) => refCode);
  const under = (name) => (one) =>
    ['?reporter=true', '/history'].map(
      (rest) => `/admin/${name}/${one.fields.id}${rest}`,
    );
  const paths = {
    nobody: [
      ...[1, 2, 3, 4, 5, 6].map((n) => `/businesses/b70000${n}`),
      '/businesses?q=windmill',
      `/complaints/status?refCodes=${codes}`,
    ],
    ...Object.fromEntries(
      Object.keys(others).map((as) => [
        as,
        ['/account', '/permit-links', '/breach-reports'],
      ]),
    ),
    reviewer: [
      ...complaints.flatMap(under('complaints')),
      ...breachReports.flatMap(under('breach-reports')),
      '/admin/permit-links',
      '/admin/audit',
    ],
  };
  const shown = [];
  for (const [as, list] of Object.entries(paths)) {
    for (const path of list) {
      shown.push({
        as,
        path,
        reply: await ok((people[as] ?? person(url)).get(path)),
      });
    }
  }
  return shown;
}

const folder = makeTempFolder();
const mail = await startMailServer();
const env = {
  AGENCY_NAME: 'Texas Test Commission',
  DATA_DIR: folder,
  SMTP_URL: mail.url,
};
let network, server;

async function run(...args) {
  const { code, stderr, stdout } = await runCommand(args, env);
  assert.equal(code, 0, stderr);
  return stdout.trim();
}

try {
  const importNextDay = await importFiles(run, folder);
  await run('reviewer', 'add', 'reviewer@agency.example');
  const serviceToken = (await run('token', 'add', 'records'))
    .split('\n')
    .at(-1);
  server = await startServer(env);
  const { url } = server;
  network = await startFaultyProxy(url);
  const db = new Database(path.join(folder, 'liquor-search.sqlite'));
  const { authCode, letterCode, people, startSignIn } = await linkPeople(
    url,
    mail,
  );
  const photo = await makePhoto({ height: 12, width: 16 });
  const scene = { people, photo, run, url };
  const facts = {
    ...(await fileComplaints(scene)),
    ...(await fileBreachReports(scene)),
  };
  const { violations } = await ok(person(url).get('/businesses/b700001'));
  await ok(
    people.reviewer.request(
      'DELETE',
      `/admin/violations/${violations.at(-1).id}`,
    ),
  );
  await importNextDay();
  const device = await driveApp(
    { mail, network },
    authCode,
    facts.complaints[2],
  );
  const signIn = await startSignIn();

  // One confirmation is given up on, and one is still owed.
  const owed = db.prepare("select * from outbox where state = 'pending'");
  const hurry = db.prepare(
    "update outbox set due_at = ? where state = 'pending'",
  );
  await eventually(() => !owed.get());
  mail.refuse();
  facts.breachReports.push(await fileBreach(scene, 'owner', '700002'));
  await eventually(() => !hurry.run(new Date().toISOString()).changes);
  facts.breachReports.push(await fileBreach(scene, 'cook', '700001'));

  const { next: feedCursor } = await ok(people.reviewer.get('/admin/changes'));
  const shown = await readBack(url, people, facts);
  await server.stop();

  write('database', rowsOf(db));
  write('shown', shown);
  write('device', device);
  write(
    'facts',
    Object.entries({
      ...facts,
      feedCursor,
      letterCode,
      madeAt: new Date().toISOString(),
      serviceToken,
      signIn,
      tokens: Object.fromEntries(
        Object.entries(people).map(([as, { token }]) => [as, token]),
      ),
      upload: photo.toString('base64'),
    }),
  );
} finally {
  await Promise.all([network?.stop(), server?.stop(), mail.stop()]);
  removeFolder(folder);
}
