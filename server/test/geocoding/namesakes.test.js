import assert from 'node:assert/strict';
import { it } from 'node:test';
import { importAddresses } from '../../directory/addresses/importAddresses.js';
import { locatePlace } from '../../directory/geocoding/locate.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { onEachDatabase } from '../support/databases.js';
import {
  allBusinesses,
  fileOf,
  licenseFile,
  licenses,
} from '../support/dataFiles.js';

const POINT =
  'LON,LAT,NUMBER,STREET,CITY,POSTCODE\n-93.7751,30.1082,100,Elm St,Orange,77630\n';

onEachDatabase('a town and a ZIP that lie far apart', ({ newDatabase }) => {
  it('are told apart by the county, with no State column', async () => {
    const { db } = await newDatabase();
    await importAddresses(db, fileOf(POINT));
    const places = [
      ['Pinehurst', '77630', 'Orange', 'TX Orange address 30.1082'],
      ['Pinehurst', '77630', '', 'TX Orange zip 30.0709'],
      ['Pinehurst', '77630', 'Montgomery', 'TX Montgomery city 30.1581'],
      ['Circleville', '76574', '', 'TX Williamson zip 30.5708'],
      ['Paris', '75007', '', '  none null'],
    ];
    const rows = licenses(places.length, (n) => {
      const [city, zip, county] = places[n - 1];
      return { city, county, zip };
    }).map(({ country, state, ...row }) => row);
    await importLicenses(db, licenseFile(rows));
    assert.deepEqual(
      (await allBusinesses(db)).map(
        (one) =>
          `${one.state} ${one.county} ${one.locationPrecision} ${one.lat}`,
      ),
      places.map((place) => place.at(-1)),
    );
  });

  it('are told apart in what a reporter types', async () => {
    const { db } = await newDatabase();
    await importAddresses(db, fileOf(POINT));
    for (const [typed, expected] of Object.entries({
      '100 Elm St, Pinehurst, TX 77630': 'Orange address',
      '100 Elm St, Pinehurst, Orange County, TX 77630': 'Orange address',
      '9 Oak St, Pinehurst 77630': 'Orange zip',
      '9 Oak St, Pinehurst, Orange County, TX': 'Orange none',
      '9 Oak St, Pinehurst, Montgomery County': 'Montgomery city',
      '9 Oak St, Circleville 76574': 'Williamson zip',
      '9 Oak St, El Paso 75201': 'El Paso city',
      '9 Oak St, Marfa 78943': 'Presidio city',
    })) {
      const { county, locationPrecision } = await locatePlace(db, typed);
      assert.equal(`${county} ${locationPrecision}`, expected, typed);
    }
  });
});
