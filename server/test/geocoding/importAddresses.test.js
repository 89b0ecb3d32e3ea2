import assert from 'node:assert/strict';
import { it } from 'node:test';
import { importAddresses } from '../../directory/addresses/importAddresses.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { currentDataset } from '../../directory/licenses/queries.js';
import { loadSample } from '../../sample/loadSample.js';
import { onEachDatabase } from '../support/databases.js';
import {
  allBusinesses,
  fileOf,
  licenseFile,
  licenses,
} from '../support/dataFiles.js';

const pointsFile = (...lines) =>
  fileOf(['LON,LAT,NUMBER,STREET,CITY,POSTCODE', ...lines, ''].join('\n'));
const FIRST = '-97.7431,30.26,100,Elm Street,Austin,78701';
const feature = JSON.stringify({
  geometry: { coordinates: [-97.7431, 30.26], type: 'Point' },
  properties: { city: '', number: '100', postcode: '78701', street: 'ELM ST' },
  type: 'Feature',
});

onEachDatabase('importing address points', ({ newDatabase }) => {
  const latitudes = async (db) =>
    (await allBusinesses(db)).map((one) =>
      one.locationPrecision === 'address' ? one.lat : null,
    );
  async function withTwoBars() {
    const { db } = await newDatabase();
    await importLicenses(db, licenseFile(licenses(2)));
    return db;
  }
  const storedStreets = async (db) =>
    (await db.selectFrom('addressPoints').select('name').execute()).length;

  it('places the businesses again, and accounts for every row', async () => {
    const db = await withTwoBars();
    const before = await currentDataset(db);
    const { report } = await importAddresses(
      db,
      pointsFile(FIRST, ',,200,Elm Street,,', '-97.7431,30.2,,Elm Street,,'),
    );
    assert.deepEqual(await latitudes(db), [30.26, null]);
    assert.match(report, /imported 1 address point, and left out 2/);
    assert.match(
      report,
      /no usable position: row 3.*\n.*no house number: row 4/,
    );
    assert.match(report, /1 at the address, 0 on the street, 1 at the ZIP/);
    assert.deepEqual(await currentDataset(db), {
      ...before,
      activeOnStreet: 1,
      exactPins: 1,
      version: before.version + 1,
    });
  });

  it('reads line-delimited GeoJSON', async () => {
    const db = await withTwoBars();
    const { skipped } = await importAddresses(
      db,
      fileOf(`\ufeff${feature}\r\n\r\n{"geometry":null}\r\n${feature}`),
    );
    assert.deepEqual([await latitudes(db), skipped], [[30.26, null], 1]);
  });

  it('serves later license files, also when a business moves', async () => {
    const { db } = await newDatabase();
    await importAddresses(db, pointsFile(FIRST));
    assert.equal(await currentDataset(db), undefined);
    await importLicenses(db, licenseFile(licenses(2)));
    await importLicenses(db, licenseFile(licenses(2)));
    assert.deepEqual(await latitudes(db), [30.26, null]);
    await importLicenses(
      db,
      licenseFile(
        licenses(2, (n) => ({ address: `${n === 1 ? 900 : 100} Elm` })),
      ),
    );
    assert.deepEqual(await latitudes(db), [null, 30.26]);
  });

  it('adds to earlier files, corrects them, and stores nothing twice', async () => {
    const db = await withTwoBars();
    await importAddresses(db, pointsFile(FIRST));
    await importAddresses(
      db,
      pointsFile('-97.7431,30.27,200,Elm Street,Austin,78701'),
    );
    await importAddresses(db, pointsFile(FIRST.replace('30.26', '30.28')));
    assert.deepEqual(
      [await latitudes(db), await storedStreets(db)],
      [[30.28, 30.27], 2],
    );
  });

  it('loses neither import when a license file arrives meanwhile', async () => {
    const db = await withTwoBars();
    await Promise.all([
      importAddresses(db, pointsFile(FIRST)),
      importLicenses(db, licenseFile(licenses(3))),
    ]);
    assert.deepEqual(await latitudes(db), [30.26, null, null]);
  });

  it('changes nothing for a file that it cannot use', async () => {
    const db = await withTwoBars();
    for (const [content, cause] of [
      [`${feature}\n${feature.slice(0, 30)}`, /cut short.*row 2/],
      [
        `{"type":"FeatureCollection","features":[${feature}]}`,
        /one point on each line/,
      ],
      [
        'LON,LAT,NUMBER,STREET\n3100000,10070000,100,Elm St\n',
        /no usable position/,
      ],
      [
        'LAT,LON,NUMBER,STREET\n-97.7431,30.26,100,Elm St\n',
        /no usable position/,
      ],
      ['LON,LAT,NUMBER,STREET\n-97.7,30.3,100,Elm St\n', /too few decimals/],
      ['NUMBER,STREET\n100,Elm St\n', /no column named "LON" or "LAT"/],
    ]) {
      await assert.rejects(importAddresses(db, fileOf(content)), cause);
    }
    assert.deepEqual(
      [await latitudes(db), await storedStreets(db)],
      [[null, null], 0],
    );
  });

  it("leaves the sample's pins alone", async () => {
    const { db } = await newDatabase();
    await loadSample(db);
    const before = await allBusinesses(db);
    await importAddresses(db, pointsFile(FIRST));
    assert.deepEqual(await allBusinesses(db), before);
  });
});
