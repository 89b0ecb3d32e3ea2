import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { cityCenter } from '../../directory/geocoding/centers.js';
import { importAddresses } from '../../directory/addresses/importAddresses.js';
import { locatePlace } from '../../directory/geocoding/locate.js';
import { onEachDatabase } from '../support/databases.js';
import { fileOf } from '../support/dataFiles.js';

const POINTS = `LON,LAT,NUMBER,STREET,CITY,POSTCODE
-97.74,30.261,100,Elm Street,Austin,78701
-97.74,30.262,111,Elm Street,Austin,78701
-97.74,30.263,120,Elm Street,Austin,78701
-97.74,30.271,500,North Main Street,Austin,78701
-97.74,30.251,500,South Main Street,Austin,78701
-97.74,30.272,700,North Main Street,Austin,78701
-97.33,32.751,100,Elm Street,,76102
-97.33,32.752,40,Houston Street,Fort Worth,
-97.74,30.281,9,Ranch Road 620,,
-97.74,30.291,"2,000",Ash Street,Austin,78701
-97.74,30.451,60,Oak Street,Austin,78729
`;

const EXACT = {
  '100 Elm St, Austin, TX 78701': 30.261,
  '100 elm austin': 30.261,
  'The Owl, 100 Elm St., Suite 4, Austin, Texas, USA': 30.261,
  '100 Elm St\nAustin TX 78701-1234': 30.261,
  '100 Elm St, Austin 78702': 30.261,
  '100 Elm St Ft Worth': 32.751,
  '40 Houston St, Fort Worth 76102': 32.752,
  '9 RM 620, Austin 78701': 30.281,
  '2000 Ash St, Austin': 30.291,
  '100 Elm St, Ste B Austin': 30.261,
  '500 S Main, Austin': 30.251,
  '700 Main St, Austin': 30.272,
};

const APPROXIMATE = {
  '500 Main St, Austin 78701': 'zip',
  '710 Main St, Austin 78701': 'zip',
  '700 S Main St, Austin 78701': 'zip',
  '100 Elm Ave, Austin 78701': 'zip',
  '900 Elm St, Austin 78701': 'zip',
  '60 Oak St, Austin 78701': 'zip',
  '9 RM 620, Waco': 'city',
  'behind the mall in San Marcos': 'city',
  '100 Elm St': 'none',
  '40 Houston': 'none',
  '1 Elm St, Portland, OR': 'none',
  '1 Elm St, Portland 97205': 'none',
  '\0 ,, 😀': 'none',
};

onEachDatabase('locating a typed address', ({ newDatabase }) => {
  let db;
  before(async () => {
    ({ db } = await newDatabase());
    await importAddresses(db, fileOf(POINTS));
  });

  it('finds the door', async () => {
    for (const [typed, lat] of Object.entries(EXACT)) {
      const found = await locatePlace(db, typed);
      assert.deepEqual(
        [found.lat, found.locationPrecision],
        [lat, 'address'],
        typed,
      );
    }
  });

  it('borrows from a neighbor on the same side, as approximate', async () => {
    const found = await locatePlace(db, '114 Elm St, Austin');
    assert.deepEqual([found.lat, found.locationPrecision], [30.263, 'street']);
  });

  it('stays approximate when in doubt', async () => {
    for (const [typed, precision] of Object.entries(APPROXIMATE)) {
      assert.equal(
        (await locatePlace(db, typed)).locationPrecision,
        precision,
        typed,
      );
    }
  });

  it("falls back to the city's center", async () => {
    assert.deepEqual(await locatePlace(db, '1 Nowhere Ln, ft. worth'), {
      ...cityCenter('Fort Worth'),
      county: 'Tarrant',
      locationPrecision: 'city',
    });
  });
});
