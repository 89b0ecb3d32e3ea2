import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, it } from 'node:test';
import { texasDay } from '../../../rules/time.js';
import { sendComplaint } from '../../../test/support/http.js';
import { makePhoto } from '../../../test/support/photos.js';
import { runCommand } from '../../../test/support/server.js';
import { endOf } from '../../review/days.js';
import { countPurge } from '../../review/purge/purge.js';
import { onEachDatabase } from '../support/databases.js';
import { storedFormsOf } from '../support/encryption.js';
import { answered } from '../support/people.js';
import { NAMED, useReviewing } from '../support/reviewing.js';

const SECRETS = ['quokka', 'narwhal', 'wombat', 'axolotl', 'ocelot', 'tapir'];
const today = () => texasDay(Date.now());
const tomorrow = () => texasDay(Date.parse(endOf(today())));

onEachDatabase('purging', ({ name, newApp }) => {
  // With no mail server, each e-mail is also saved as a file.
  const tools = useReviewing(newApp, { env: { SMTP_URL: '' } });
  const { agency, change, complain, post, read } = tools;
  let closed, breach, held, open, jpeg, stats, cursor;

  function run(...args) {
    const { databaseUrl = '', dataDir } = agency.app.settings;
    return runCommand(args, { DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
  }

  function everyByte() {
    const { dataDir } = agency.app.settings;
    const files = readdirSync(dataDir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && !entry.name.endsWith('-shm'))
      .map((entry) => path.join(entry.parentPath, entry.name));
    return Buffer.concat(files.map((file) => readFileSync(file)));
  }

  before(async () => {
    closed = await complain({
      ...NAMED,
      description: `A quokka was served. ${'So it went on. '.repeat(120)}`,
      photos: [await makePhoto()],
      reporterEmail: 'narwhal@people.example',
    });
    await tools.addTo(closed, 'And a wombat.', [await makePhoto()]);
    await post(`${closed.path}/notes`, { text: 'Ask the axolotl.' });
    await post(`${closed.path}/messages`, { text: 'Was it an ocelot?' });
    breach = await tools.fileBreach(await agency.linkedHolder(), {
      description: 'A tapir broke three chairs on the patio.',
    });
    [held, open] = [await complain(), await complain()];
    for (const report of [closed, breach, held]) {
      await change(report, { hold: report === held, outcome: 'referred' });
    }
    await agency.inboxOf();
    const raw = agency.db.withoutPlugins();
    [{ jpeg }] = await raw.selectFrom('photos').select('jpeg').execute();
    stats = await read('/stats');
    cursor = (await read('/changes')).next;
  });

  it('takes a day no later than tomorrow, and counts only what closed before it', async () => {
    await assert.rejects(countPurge(agency.db, '2999-01-01'), /tomorrow/);
    await assert.rejects(countPurge(agency.db, '01/02/2020'), /YYYY-MM-DD/);
    assert.equal((await countPurge(agency.db, '2020-01-01')).erasable, 0);
    const { stdout } = await run('purge', '--before', tomorrow(), '--dry-run');
    assert.match(stdout, /^Would erase 2 reports.*\nKept on hold: 1 report\./);
    assert.equal((await read('/reports')).total, 4);
  });

  it('erases what is closed and not on hold, from the files too', async () => {
    const traces = [...SECRETS, ...(await storedFormsOf(agency.db, SECRETS))];
    const found = () => traces.filter((trace) => everyByte().includes(trace));
    if (name === 'SQLite') assert.ok(found().length >= SECRETS.length);
    const { code, stderr, stdout } = await run('purge', '--before', tomorrow());
    assert.equal(code, 0, stderr);
    assert.match(stdout, /^Erased 2 reports/);

    assert.deepEqual(found(), []);
    assert.ok(!everyByte().includes(jpeg.subarray(-64)));
    for (const { name: table } of await agency.db.introspection.getTables()) {
      const text = JSON.stringify(await agency.rows(table));
      assert.doesNotMatch(text, RegExp(SECRETS.join('|')), table);
    }
    assert.deepEqual(await agency.rows('photos'), []);
    assert.deepEqual(
      (await tools.idsOf('/reports')).sort(),
      [held.id, open.id].sort(),
    );
  });

  it('still answers the code, keeps the counts and tells the feed', async () => {
    const { refCode } = closed;
    const polled = await agency.nobody.get(
      `/complaints/status?refCodes=${refCode}`,
    );
    assert.deepEqual(polled.body.items, [{ refCode, status: 'closed' }]);
    assert.deepEqual(await read('/stats'), { ...stats, byBusiness: [] });
    const { items } = await read(`/changes?after=${cursor}`);
    assert.deepEqual(
      items.map(({ erased }) => erased),
      [true, true],
    );
    answered(await agency.reviewer.get(`/admin${breach.path}`), 410);
    answered(await post(`${closed.path}/reopen`, { reason: 'Why not' }), 410);
  });

  it('does not file an erased report again when a phone repeats it', async () => {
    const again = answered(
      await sendComplaint(agency.url, closed.complaint),
      200,
    );
    assert.equal(again.refCode, closed.refCode);
    assert.equal((await read('/reports')).total, 2);
  });

  it('prints a new token alone on the last line, and lists only its name', async () => {
    const { stdout } = await run('token', 'add', 'cases', '--write');
    const token = stdout.trim().split('\n').at(-1);
    assert.equal((await tools.download('/changes', { token })).status, 200);
    assert.match(
      (await run('token', 'list')).stdout,
      /^cases\treads and writes\t\S+\n$/,
    );
  });
});
