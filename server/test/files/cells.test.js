import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readAmount, readId, readZip } from '../../directory/files/cells.js';
import { readDate } from '../../directory/files/dates.js';

describe('dates in a file', () => {
  it('reads the spellings of the portal and of spreadsheets', () => {
    for (const cell of [
      '2024-03-08',
      '2024-03-08T00:00:00.000',
      '2024-03-08 23:59:00',
      '2024/3/8',
      '20240308',
      '03/08/2024',
      '3/8/24',
      '3/8/2024 12:00:00 AM',
      '03-08-2024',
      '8-Mar-24',
      '8 March 2024',
      'Mar 8, 2024',
      'Friday, March 8, 2024',
      '2024 Mar 08 12:00:00 AM',
      '45359',
      '45359.5',
    ]) {
      assert.equal(readDate(cell, 2), '2024-03-08', cell);
    }
    assert.equal(readDate('1/2/87', 2), '1987-01-02');
  });

  it('invents no date', () => {
    for (const cell of [
      '',
      'n/a',
      '2024-02-30',
      '13/45/2024',
      '2024',
      'Maybe 2024',
      '0/0/0000',
    ]) {
      assert.equal(readDate(cell, 2), null, cell);
    }
  });

  it('stops at a date that puts the day first', () => {
    assert.throws(
      () => readDate('25/03/2024', 7),
      /Row 7.*"25\/03\/2024".*day first/,
    );
    assert.throws(() => readDate('08.03.2024', 7), /day first/);
  });
});

describe('ids in a file', () => {
  it('drops what the portal and spreadsheets add', () => {
    for (const cell of [
      '100125389.0',
      '100125389',
      '100,125,389',
      '100,125,389.00',
    ]) {
      assert.equal(readId(cell, 2), '100125389');
    }
  });

  it('stops at an id that has been rounded', () => {
    assert.throws(() => readId('2.1E+09', 3), /Row 3.*rounded/);
  });
});

it('reads a ZIP as far as a spreadsheet has left it', () => {
  for (const [cell, zip] of [
    ['78701.0', '78701'],
    ['78,701', '78701'],
    ['2134', '02134'],
    ['78701-2412', '787012412'],
    ['78701 2412', '787012412'],
    ['78701-', '78701'],
    ['787,012,412.00', '787012412'],
    ['7.8701E+04', '78701'],
    ['7.87012E+08', '78701'],
    ['7.8701E+08', null],
    ['7.87E+08', null],
    ['787012', null],
    ['N/A', null],
  ]) {
    assert.equal(readZip(cell), zip, cell);
  }
});

it('reads an amount unless it could mean two', () => {
  for (const cell of [
    '1500.5000',
    '1.5005E+03',
    '$1,500.50',
    '1 500,5',
    '1.500,50 USD',
  ]) {
    assert.equal(readAmount(cell), 1500.5, cell);
  }
  assert.deepEqual(['', '$ -', '1,500', '1.500', '(15)'].map(readAmount), [
    0,
    0,
    1500,
    null,
    null,
  ]);
});
