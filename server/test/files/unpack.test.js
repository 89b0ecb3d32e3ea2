import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { text } from 'node:stream/consumers';
import { readText } from '../../directory/files/readText.js';
import { workbookOf, zipOf } from '../support/archives.js';
import { fileOf } from '../support/dataFiles.js';

const read = (content) => text(readText(fileOf(content, 'bin')));

describe('a packed table', () => {
  const TABLE = 'Name,City\nPeña,Waco\n';
  const ROWS = [
    ['Name', 'City'],
    ['Peña', 'Waco'],
  ];

  it('is read from a zip, past notes and clutter', async () => {
    const zip = zipOf({
      '__MACOSX/._a.csv': '\0',
      'data/': '',
      'data/a.csv': TABLE,
      'README.txt': 'Hello',
    });
    assert.equal(await read(zip), TABLE);
    assert.equal(await read(zipOf({ 'a.txt': TABLE })), TABLE);
    assert.equal(await read(zipOf({ 'a.xlsx': workbookOf(ROWS) })), TABLE);
  });

  it('is read from a workbook, with its dates and whole ids', async () => {
    const row = ['Owl, Inc', 100_125_389, new Date('2024-03-08')];
    assert.equal(
      await read(workbookOf([], [row])),
      '"Owl, Inc",100125389,2024-03-08T00:00:00.000Z\n',
    );
  });

  it('is refused when there are two, or it is damaged', async () => {
    const zip = zipOf({ 'a.csv': TABLE });
    const wrongSum = Buffer.from(zip);
    wrongSum[zip.indexOf('PK\x01\x02') + 16] ^= 1;
    for (const [content, cause] of [
      [zipOf({ 'a.csv': TABLE, 'b.csv': TABLE }), /2 files \(a.csv, b.csv\)/],
      [workbookOf(ROWS, ROWS), /2 sheets with data \(Sheet1, Sheet2\)/],
      [zip.subarray(0, -30), /cut short/],
      [wrongSum, /checksum/],
    ]) {
      await assert.rejects(read(content), cause);
    }
  });
});
