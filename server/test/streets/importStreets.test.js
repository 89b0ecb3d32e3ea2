import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { makeTempFolder, removeFolder } from '../../../test/support/folders.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { importStreets } from '../../directory/streets/importStreets.js';
import { zipOf } from '../support/archives.js';
import { onEachDatabase } from '../support/databases.js';
import {
  allBusinesses,
  fileOf,
  licenseFile,
  licenses,
} from '../support/dataFiles.js';
import { block, road, streetFile, streetZip } from '../support/streetFiles.js';

const LINE = [
  [-97.74, 30.26],
  [-97.739, 30.26],
];
const elm = (first) => [block('Elm St', first, '78701', LINE)];
// At 100, 400 and 700 Elm St.
const BARS = licenses(3, (n) => ({ address: `${300 * n - 200} ELM ST` }));

const precisions = async (db) =>
  (await allBusinesses(db))
    .map(({ locationPrecision }) => locationPrecision)
    .join(' ');

onEachDatabase('importing streets', ({ newDatabase }) => {
  async function withBars() {
    const { db } = await newDatabase();
    await importLicenses(db, licenseFile(BARS));
    return db;
  }

  it('reads a folder, and names the bad files and the missing counties', async (t) => {
    const db = await withBars();
    const folder = makeTempFolder();
    t.after(() => removeFolder(folder));
    const whole = streetZip('addrfeat', elm(700), { county: '48001' });
    for (const [name, content] of Object.entries({
      '._tl_2026_48453_roads.zip': 'What macOS adds',
      'notes.txt': 'Not a zip',
      'other.zip': zipOf({ 'a.csv': 'a,b' }),
      'tl_2025_48453_addrfeat.zip': streetZip('addrfeat', elm(400), {
        year: 2025,
      }),
      'tl_2026_48001_addrfeat.zip': whole.subarray(0, -30),
      'tl_2026_48003_addrfeat.zip':
        '<html><title>Request Rejected</title></html>',
      'tl_2026_48453_addrfeat.zip': streetZip('addrfeat', [
        ...elm(100),
        block('', 1, '78701', LINE),
      ]),
      'tl_2026_48453_roads.zip': streetZip('roads', [road('Elm St', LINE)]),
    })) {
      writeFileSync(path.join(folder, name), content);
    }
    const { report } = await importStreets(db, [folder]);
    assert.equal(await precisions(db), 'street zip zip');
    for (const line of [
      /2 rows of 1 ADDRFEAT file: imported 1, and left out 1/,
      /1 row of 1 ROADS file: imported 1/,
      /48003_addrfeat.zip. It is an error page/,
      /48001_addrfeat.zip. It is cut short/,
      /2025_48453_addrfeat.zip. It has the same county as .*2026/,
      /other.zip. It must hold one .shp file/,
      /ADDRFEAT, for pins, is missing for 253 counties: Anderson \(48001\), Andrews/,
      /ROADS, for the map, is missing for 253 counties/,
    ]) {
      assert.match(report, line);
    }
    assert.doesNotMatch(report, /Travis|notes|\._/);
  });

  it('adds other counties, and replaces one that comes again', async () => {
    const db = await withBars();
    await importStreets(db, [streetFile('addrfeat', elm(100))]);
    await importStreets(db, [
      streetFile('addrfeat', elm(400), { county: '48209' }),
    ]);
    assert.equal(await precisions(db), 'street street zip');

    const { report } = await importStreets(db, [
      streetFile('addrfeat', elm(700), { year: 2027 }),
    ]);
    assert.equal(await precisions(db), 'zip street street');
    assert.match(report, /pins, is missing for 252 counties/);
    assert.equal(
      (await db.selectFrom('addressRanges').selectAll().execute()).length,
      2,
    );
  });

  it('places the businesses of later license files', async () => {
    const { db } = await newDatabase();
    await importStreets(db, [streetFile('addrfeat', elm(400))]);
    await importLicenses(db, licenseFile(BARS));
    assert.equal(await precisions(db), 'zip street zip');
  });

  it('changes nothing when no file can be used, or a path is wrong', async () => {
    const db = await withBars();
    const good = streetFile('addrfeat', elm(100));
    const flipped = readFileSync(good);
    flipped[120] ^= 1;
    const inFeet = streetFile('roads', [
      road('Elm St', [
        [3e6, 1e7],
        [3.1e6, 1e7],
      ]),
    ]);
    for (const [paths, cause] of [
      [
        [fileOf('\n<!DOCTYPE html>', 'zip')],
        /No file can be used.\n.*error page/,
      ],
      [[fileOf('', 'zip')], /cut short/],
      [[fileOf(flipped, 'zip')], /damaged/],
      [[inFeet], /not degrees/],
      [[good, 'nowhere.zip'], /no file or folder at nowhere.zip/],
    ]) {
      await assert.rejects(importStreets(db, paths), cause);
    }
    assert.equal(await precisions(db), 'zip zip zip');
  });
});
