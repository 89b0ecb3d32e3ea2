import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import fc from 'fast-check';
import { importAddresses } from '../../directory/addresses/importAddresses.js';
import {
  interpolate,
  packRange,
  rangesNear,
} from '../../directory/geocoding/addressRanges.js';
import { kmBetween } from '../../directory/geocoding/centers.js';
import { locatePlace } from '../../directory/geocoding/locate.js';
import { importStreets } from '../../directory/streets/importStreets.js';
import { onEachDatabase } from '../support/databases.js';
import { fileOf } from '../support/dataFiles.js';
import { block, streetFile } from '../support/streetFiles.js';

/** About 100 m eastward. A block is known by its latitude. */
const east = (lat, lon = -97.74) => [
  [lon, lat],
  [lon + 0.001, lat],
];

const BLOCKS = [
  block('Elm St', 100, '78701', east(30.26)),
  block('Ash St', 100, '78701', east(30.261), { LFROMHN: 198, LTOHN: 100 }),
  block('Fir St', 100, '78701', east(30.262), {
    LFROMHN: '100A',
    LTOHN: '198-2',
    RFROMHN: null,
    RTOHN: null,
    ZIPR: null,
  }),
  block('N Main St', 500, '78701', east(30.28)),
  block('S Main St', 500, '78701', east(30.25)),
  block('N Main St', 700, '78701', east(30.282)),
  block('Twin St', 100, '78701', east(30.25)),
  block('Twin St', 100, '78701', east(30.28)),
  block('Border Ave', 300, '78702', east(30.263)),
  block('N I- 35 Svc Rd', 900, '78701', east(30.264)),
  block('N Research Svc Rd', 9000, '78758', east(30.37)),
  block('Pvt Rd 12', 100, '78701', east(30.265)),
  block('Pvt Rd 13', 100, '78701', east(30.266)),
  block('Vz County Road 12', 100, '78701', east(30.267)),
  block('Peña Blvd', 100, '78701', east(30.268)),
  block('Greenville Ave', 100, '78701', east(30.269)),
  block('Oak St', 100, '78701', east(30.27)),
  block('Oak Ave', 700, '78701', east(30.271)),
  block('Market Street Rd', 100, '78701', east(30.272)),
  block('Snider Plz', 100, '78701', east(30.273)),
  block('S Capitol Ave', 200, '78701', east(30.251)),
  block('Capitol Ave', 100, '78701', east(30.274)),
  block('FM 1960 Rd W', 100, '77090', east(30.02, -95.44)),
  block('I- 410 Access Rd', 1000, '78213', east(29.52, -98.52)),
  block('North Fwy', 900, '76102', east(32.765, -97.32)),
  block('North Fwy', 1500, '76102', east(32.775, -97.32)),
  block('South Fwy', 900, '76102', east(32.735, -97.32)),
  block('Church St', 100, '75080', east(32.95, -96.75)),
  block('Coit Rd', 4000, '75080', east(32.96, -96.76)),
];

const FOUND = {
  '150 Elm St, Austin, TX 78701': 30.26,
  '150 elm austin': 30.26,
  '210 Elm St, Austin 78701': 30.26,
  '150 Elm Dr, Austin 78701': 30.26,
  '150 Fir St, 78701': 30.262,
  '151 Fir St, 78701': 30.262,
  '550 South Main, Austin': 30.25,
  '750 Main St, Austin 78701': 30.282,
  '350 Border Ave, Austin 78701': 30.263,
  '950 N Interstate Highway 35, Austin 78701': 30.264,
  '9050 Research Blvd, Austin 78758': 30.37,
  '9050 N Highway 183, Austin 78758': 30.37,
  '150 Private Road 12, Austin 78701': 30.265,
  '150 PR 13, Austin 78701': 30.266,
  '150 County Road 12, Austin 78701': 30.267,
  '150 Pena Blvd, Austin 78701': 30.268,
  '150 Greenvlle Ave, Austin 78701': 30.269,
  '150 Market St, Austin 78701': 30.272,
  '150 Snider Plaza Blvd, Austin 78701': 30.273,
  '150 S Capitol Ave, Austin 78701': 30.251,
  '150 Cypress Creek Pkwy, Houston 77090': 30.02,
  '1050 NW Loop 410, San Antonio 78213': 29.52,
  '1550 I-35, Fort Worth 76102': 32.775,
  '4050 Coit Rd, Dallas 75248': 32.96,
};

const NOT_FOUND = [
  '550 Main St, Austin 78701',
  '150 Twin St, Austin 78701',
  '750 S Main St, Austin 78701',
  '900 Elm St, Austin 78701',
  '750 Oak St, Austin 78701',
  '150 Elk St, Austin 78701',
  '150 Private Road 14, Austin 78701',
  '150 Elm St, Waco 76701',
  '150 Church St, Dallas 75248',
  '950 I-35, Fort Worth 76102',
];

onEachDatabase('placing an address along a street', ({ newDatabase }) => {
  let db;
  before(async () => {
    ({ db } = await newDatabase());
    await importStreets(db, [streetFile('addrfeat', BLOCKS)]);
  });
  const inAustin = (address) => locatePlace(db, `${address}, Austin 78701`);

  it('finds its block, however the two spell it', async () => {
    for (const [typed, lat] of Object.entries(FOUND)) {
      const found = await locatePlace(db, typed);
      assert.equal(found.locationPrecision, 'street', typed);
      assert.ok(Math.abs(found.lat - lat) < 0.0002, typed);
    }
  });

  it("stays at the ZIP's center when in doubt", async () => {
    for (const typed of NOT_FOUND) {
      assert.equal(
        (await locatePlace(db, typed)).locationPrecision,
        'zip',
        typed,
      );
    }
  });

  it('goes by the city when a far ZIP is written beside it', async () => {
    const found = await locatePlace(db, '150 Church St, Austin 75080');
    assert.equal(found.locationPrecision, 'city');
    const { lat } = await locatePlace(db, '150 Elm St, Austin 75080');
    assert.ok(Math.abs(lat - 30.26) < 0.0002);
  });

  it('goes along the range, up or down, on its side of the street', async () => {
    const [low, across, high, falling] = await Promise.all(
      ['110 Elm St', '111 Elm St', '190 Elm St', '110 Ash St'].map(inAustin),
    );
    assert.deepEqual(
      [low, across, high, falling].map(({ lon }) => lon.toFixed(4)),
      ['-97.7399', '-97.7399', '-97.7391', '-97.7391'],
    );
    assert.ok(low.lat > 30.26 && across.lat < 30.26);
  });

  it("ranks behind the address's own point, and ahead of a neighbor's", async () => {
    await importAddresses(
      db,
      fileOf(
        'LON,LAT,NUMBER,STREET,POSTCODE\n-97.7391,30.2603,120,Elm St,78701\n',
      ),
    );
    assert.equal((await inAustin('120 Elm St')).locationPrecision, 'address');
    assert.equal((await inAustin('122 Elm St')).lon.toFixed(4), '-97.7398');
  });
});

it('keeps any number beside its range, also on a line of no length', () => {
  const number = fc.integer({ max: 999_999, min: 0 });
  const step = fc.integer({ max: 3, min: 0 });
  const line = fc.array(fc.tuple(step, step), { maxLength: 5, minLength: 2 });
  const property = fc.property(
    number,
    number,
    number,
    line,
    (from, to, wanted, steps) => {
      const points = steps.map(([x, y]) => ({
        lat: 30 + y / 1e4,
        lon: -97 + x / 1e4,
      }));
      const street = { ranges: packRange({ from, line: points, step: 2, to }) };
      const [range] = rangesNear(street, wanted, Infinity);
      assert.ok(kmBetween(interpolate(range, wanted), points[0]) < 0.06);
    },
  );
  fc.assert(property, { numRuns: 500, seed: 1 });
});
