import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { text } from 'node:stream/consumers';
import { CFB, utils, write } from '@e965/xlsx';
import { readText } from '../../directory/files/readText.js';
import { workbookOf, workbookParts, zipOf } from '../support/archives.js';
import { fileOf } from '../support/dataFiles.js';

const LAYOUT = {
  columns: { city: ['City'], name: ['Name'] },
  required: ['name'],
};

const read = (content) => text(readText(fileOf(content, 'bin'), LAYOUT));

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
      [workbookOf(ROWS, ROWS), /2 sheets have its columns \(Sheet1, Sheet2\)/],
      [zip.subarray(0, -30), /cut short/],
      [workbookOf(ROWS).subarray(0, -30), /cut short/],
      [zipOf({ '[Content_Types].xml': '<Types/>' }), /not a workbook/],
      [wrongSum, /checksum/],
    ]) {
      await assert.rejects(read(content), cause);
    }
  });
});

describe('a workbook', () => {
  const ROWS = [
    ['Name', 'City', 'Day'],
    ['Owl', 'Waco', new Date('2025-08-16')],
  ];
  const TABLE = 'Name,City,Day\nOwl,Waco,2025-08-16T00:00:00.000Z\n';
  const NOTES = [['Read me'], ['Name'], ['City']];

  /** With each `[from, to]` replaced in the names and the text of its parts. */
  function edited(sheets, ...changes) {
    const edit = (part) =>
      changes.reduce((done, [from, to]) => done.replaceAll(from, to), part);
    const parts = Object.entries(workbookParts(...sheets));
    return zipOf(Object.fromEntries(parts.map((part) => part.map(edit))));
  }
  const hidden = ['sheetId="2"', 'sheetId="2" state="hidden"'];
  const from1904 = (flag) => [
    ['<sheets>', `<workbookPr date1904="${flag}"/><sheets>`],
    ['45885', '44423'],
  ];

  for (const [form, content] of Object.entries({
    'dates from 1904, as Excel says it': edited([ROWS], ...from1904('1')),
    'dates from 1904, as LibreOffice says it': edited(
      [ROWS],
      ...from1904('true'),
    ),
    'a sheet of notes': workbookOf(NOTES, ROWS),
    'a hidden sheet': edited([ROWS, NOTES], hidden),
    'a chart tab': edited(
      [ROWS, []],
      [/worksheet(" Target="worksheets\/sheet2)/g, 'chartsheet$1'],
      [/<worksheet (.*)><sheetData><\/sheetData>.*/g, '<chartsheet $1/>'],
    ),
    'cells with no addresses': edited([ROWS], [/ r="\w+"/g, '']),
    'its parts at the root': edited([ROWS], [/\bxl\//g, '']),
    'a wrong size': edited(
      [ROWS],
      ['<sheetData>', '<dimension ref="A1"/><sheetData>'],
    ),
  })) {
    it(`is read with ${form}`, async () =>
      assert.equal(await read(content), TABLE));
  }

  it('is read as .xls and .ods', async () => {
    const book = utils.book_new(utils.aoa_to_sheet(ROWS, { UTC: true }));
    for (const bookType of ['xls', 'ods']) {
      assert.equal(
        await read(write(book, { bookType, type: 'buffer' })),
        TABLE,
      );
    }
  });

  it('names a hidden sheet that has the columns too', () =>
    assert.rejects(read(edited([ROWS, ROWS], hidden)), /the hidden Sheet2/));

  it('is said to have a password', () => {
    const locked = CFB.utils.cfb_new();
    for (const part of ['EncryptionInfo', 'EncryptedPackage']) {
      CFB.utils.cfb_add(locked, part, Buffer.alloc(64));
    }
    return assert.rejects(
      read(CFB.write(locked, { type: 'buffer' })),
      /has a password/,
    );
  });
});
