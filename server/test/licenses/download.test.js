import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { downloadTables } from '../../directory/licenses/download.js';
import { zipOf } from '../support/archives.js';
import { csvOf, licenses } from '../support/dataFiles.js';
import { startPortal, withStatus } from '../support/portal.js';

async function download(url, options = {}) {
  const rows = [];
  for await (const table of downloadTables(url, options))
    rows.push(...table.rows);
  return rows;
}

describe('downloading the license file', { concurrency: true }, () => {
  it('pages past the default and past a smaller limit', async () => {
    const rows = licenses(2500);
    const portal = await startPortal(rows, { maxLimit: 1200 });
    const read = await download(portal.url, { appToken: 'secret' });
    assert.deepEqual(
      read.map(({ row, values }) => [row, values.number]),
      rows.map((one, at) => [at + 2, one.license_id]),
    );
    assert.deepEqual(
      portal.requests.map(({ headers, query }) => [
        query.get('$offset'),
        headers['x-app-token'],
      ]),
      ['0', '1200', '2400', '2500', null].map((offset) => [offset, 'secret']),
    );
  });

  it('asks once, and as written, for any other address', async () => {
    const portal = await startPortal(licenses(3));
    assert.equal(
      (await download(new URL('/copy.csv?key=1', portal.url).href)).length,
      3,
    );
    assert.deepEqual(
      portal.requests.map(({ query }) => `${query}`),
      ['key=1'],
    );
  });

  const SETBACKS = {
    429: withStatus(429, { 'retry-after': '1' }),
    503: withStatus(503),
    'a broken connection': (response, csv) =>
      response.write(csv.slice(0, -50), () => response.destroy()),
  };
  for (const [name, fault] of Object.entries(SETBACKS)) {
    it(`tries a page again after ${name}`, async () => {
      const portal = await startPortal(licenses(5), { maxLimit: 3 });
      portal.faults.push(undefined, fault);
      assert.equal((await download(portal.url)).length, 5);
    });
  }

  it('gives up after five tries', async () => {
    const portal = await startPortal(licenses(1));
    portal.faults.push(...Array(5).fill(withStatus(500)));
    await assert.rejects(download(portal.url), /download failed.*500/);
  });

  it('does not try again what will not change', async () => {
    const portal = await startPortal(licenses(1));
    portal.faults.push(withStatus(404), (response) => response.end('<html>'));
    await assert.rejects(download(portal.url), /download failed.*404/);
    await assert.rejects(download(portal.url), /web page/);
    assert.equal(portal.requests.length, 2);
  });

  it("refuses an early empty page, by the portal's count", async () => {
    const portal = await startPortal(licenses(5), { maxLimit: 3 });
    portal.faults.push(undefined, (response, csv) =>
      response.end(csv.split('\n')[0]),
    );
    await assert.rejects(download(portal.url), /after 3 rows.*counts 5/);
  });

  it('unpacks what it downloads, however it is labeled', async () => {
    const portal = await startPortal(licenses(2));
    portal.faults.push(
      (response, csv) => response.end(gzipSync(csv)),
      (response, csv) =>
        response.setHeader('Content-Encoding', 'gzip').end(gzipSync(csv)),
      (response, csv) => response.end(zipOf({ 'a.csv': csv })),
    );
    for (const name of ['/a.csv.gz', '/a.csv.gz', '/a.zip']) {
      assert.equal((await download(new URL(name, portal.url).href)).length, 2);
    }
  });

  it('stops when the server ignores the offset', async () => {
    const portal = await startPortal(licenses(2));
    portal.faults.push(undefined, (response) =>
      response.end(csvOf(portal.rows)),
    );
    await assert.rejects(download(portal.url), /same page twice/);
  });
});
