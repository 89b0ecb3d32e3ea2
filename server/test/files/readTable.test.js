import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { readTable, tidy } from '../../directory/files/readTable.js';
import { decodeText, readText } from '../../directory/files/readText.js';
import OperatorError from '../../platform/OperatorError.js';
import { csvOf, fileOf } from '../support/dataFiles.js';

const LAYOUT = {
  columns: { city: ['City'], name: ['Trade Name'], note: ['Note'] },
  required: ['name', 'city'],
  title: 'a list of places',
};

async function rowsOf(text) {
  const rows = [];
  for await (const row of (await readTable(text, LAYOUT)).rows) rows.push(row);
  return rows;
}
const read = (content, extension) =>
  rowsOf(readText(fileOf(content, extension)));
const valuesOf = (rows) => rows.map(({ values }) => values);

describe('the CSV reader', () => {
  const CLEAN = 'Trade Name,City\n"Peña\'s, Too",Waco\nOwl,Tyler\n';
  const SAME = {
    'a byte order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
    'a title and empty rows': `Places, by city\n\n,\n${CLEAN.replace('Owl', ',\n\nOwl')}\n\n`,
    'a repeated header': CLEAN.replace('Owl', 'Trade Name,City\nOwl'),
    'empty columns at the end': CLEAN.replaceAll('\n', ',,\n'),
    'no last line break': CLEAN.trim(),
    'other columns, order and case':
      'CITY,x,trade_name\nWaco,1,"Peña\'s, Too"\nTyler,2,Owl\n',
    semicolons: "Trade Name;City\nPeña's, Too;Waco\nOwl;Tyler\n",
    'spaces around cells':
      'Trade Name , City\n" Peña\'s,\u00a0 Too", Waco\nOwl,  "Tyler"\n',
    tabs: "Trade Name\tCity\nPeña's, Too\tWaco\nOwl\tTyler\n",
  };
  for (const [form, content] of Object.entries(SAME)) {
    it(`reads a file with ${form}`, async () => {
      assert.deepEqual(valuesOf(await read(content)), [
        { city: 'Waco', name: "Peña's, Too" },
        { city: 'Tyler', name: 'Owl' },
      ]);
    });
  }

  const REFUSED = {
    'a column that is there twice': [
      'City,Trade Name,city\n',
      /two columns named "City"/,
    ],
    'a cut between cells': [`${CLEAN}Fox`, /cut short.*row 4/],
    'a cut inside a cell': [`${CLEAN}"Fo`, /cut short.*row 4/],
    'a missing column': [
      'Trade Name,Town\nOwl,Waco\n',
      /no column named "City"/,
    ],
    'a stray quotation mark': [
      'Trade Name,City\n"Owl,Waco\nFox,Waco\nElk,Waco\n"Yak",Waco\n',
      /Row 2.*stray quotation/,
    ],
    'an empty file': ['\n', /empty/],
    'an error page': ['<!DOCTYPE html><title>502</title>', /web page/],
    'an error in JSON': ['{"error": true}', /JSON/],
    'Latin-1': [Buffer.from(CLEAN, 'latin1'), /not UTF-8/],
    'UTF-16': [Buffer.from('Trade Name,City\n', 'utf16le'), /not UTF-8/],
    'a row without end': [
      `${CLEAN}"${'x'.repeat(300_000)}`,
      /Row 4.*over 100 KB/,
    ],
  };
  for (const [form, [content, cause]] of Object.entries(REFUSED)) {
    it(`names the cause for ${form}`, async () => {
      await assert.rejects(read(content), (error) => {
        assert.match(error.message, cause);
        return error instanceof OperatorError;
      });
    });
  }

  it('says when there is no such file', async () => {
    await assert.rejects(
      rowsOf(readText('absent.csv')),
      /no file at absent.csv/,
    );
    await assert.rejects(rowsOf(readText('absent.gz')), /no file at absent.gz/);
  });

  it('unpacks gzip, and notices when it is cut', async () => {
    const packed = gzipSync(CLEAN);
    assert.equal((await read(packed, 'gz')).length, 2);
    await assert.rejects(read(packed.subarray(0, -12), 'gz'), /cut short/);
  });

  it('numbers the rows whose cells do not line up, and reads on', async () => {
    const rows = await read(
      'Title\nTrade Name,City\nOwl\nFox,Inc,Waco\nElk,Waco\n',
    );
    assert.deepEqual(rows, [
      { problem: 'It has fewer cells than the header', row: 3 },
      { problem: 'It has more cells than the header', row: 4 },
      { row: 5, values: { city: 'Waco', name: 'Elk' } },
    ]);
  });

  it('gives back any cells, however the bytes arrive', async () => {
    const cell = fc.string({
      maxLength: 3,
      unit: fc.constantFrom(...'aé😀 ,;\t"\n'),
    });
    const row = fc.record({
      City: cell,
      'Trade Name': cell.map((text) => `x${text}`),
    });
    const property = fc.asyncProperty(
      fc.array(row, { minLength: 1 }),
      fc.constantFrom(',', ';', '\t'),
      fc.integer({ max: 9, min: 1 }),
      async (rows, delimiter, size) => {
        const bytes = Buffer.from(csvOf(rows, { delimiter }));
        const chunks = Array.from(
          { length: Math.ceil(bytes.length / size) },
          (_, at) => bytes.subarray(at * size, (at + 1) * size),
        );
        assert.deepEqual(
          valuesOf(await rowsOf(decodeText(chunks))),
          rows.map((one) => ({
            city: tidy(one.City),
            name: tidy(one['Trade Name']),
          })),
        );
      },
    );
    await fc.assert(property, { seed: 1 });
  });
});
