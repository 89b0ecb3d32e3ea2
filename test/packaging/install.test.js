// Installs the package as an operator would. It needs the npm registry and takes
// minutes, so it is not part of `npm test`. The git URL installs the last commit.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { newComplaint } from '../support/complaints.js';
import { makeTempFolder, removeFolder } from '../support/folders.js';
import { call, sendComplaint } from '../support/http.js';
import { makePhoto } from '../support/photos.js';
import { startServer } from '../support/server.js';

const npm = (cwd, ...args) =>
  promisify(execFile)('npm', args, { cwd, maxBuffer: 1e8 });

const SOURCES = {
  async tarball(folder) {
    await npm('.', 'pack', '--pack-destination', folder);
    return path.join(folder, readdirSync(folder)[0]);
  },
  'git URL': () => `git+${pathToFileURL('.')}`,
};

async function assertServesPage(url) {
  const page = await call(url);
  assert.equal(page.status, 200);
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(page.body);
  const { headers, status } = await call(new URL(script, url));
  assert.equal(status, 200);
  assert.match(headers.get('content-type'), /javascript/);
}

async function assertTakesAReport(server, businessId) {
  const complaint = newComplaint({ businessId, photos: [await makePhoto()] });
  assert.equal((await sendComplaint(server.url, complaint)).status, 201);
  const { stdout } = await server.run('token', 'add', 'case-system');
  const token = stdout.trim().split('\n').at(-1);
  const url = `${server.url}/admin/complaints/${complaint.id}`;
  assert.equal((await call(url, { token })).body.photoIds.length, 1);
}

for (const [name, findSource] of Object.entries(SOURCES)) {
  it(`runs when installed from the ${name}`, async (t) => {
    const folder = makeTempFolder();
    t.after(() => removeFolder(folder));
    const source = await findSource(folder);
    writeFileSync(path.join(folder, 'package.json'), '{}');
    const flags = ['--no-audit', '--no-fund', '--loglevel=warn'];
    const { stderr } = await npm(folder, 'install', ...flags, source);
    assert.doesNotMatch(stderr, /EBADENGINE/);

    const modules = path.join(folder, 'node_modules');
    assert.deepEqual(
      readdirSync(modules).filter((module) => /^@?react/.test(module)),
      [],
    );

    const command = [path.join(modules, '.bin', 'liquor-search')];
    const server = await startServer({}, { command });
    try {
      const search = await call(`${server.url}/businesses?q=austin`);
      const businessId = search.body.items[0].id;
      for (const page of ['/', `/b/${businessId}`, '/desk']) {
        await assertServesPage(server.url + page);
      }
      for (const page of ['/docs', '/privacy', '/privacy?lang=es']) {
        assert.equal((await call(server.url + page)).status, 200, page);
      }
      await assertTakesAReport(server, businessId);
    } finally {
      await server.stop();
    }
  });
}
