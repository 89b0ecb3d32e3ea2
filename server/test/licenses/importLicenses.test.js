import assert from 'node:assert/strict';
import { it } from 'node:test';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import {
  findBusiness,
  findPermit,
  findPermits,
  isKnownHolder,
  permitsOfHolders,
} from '../../directory/licenses/queries.js';
import { onEachDatabase } from '../support/databases.js';
import {
  allBusinesses,
  fileOf,
  license,
  licenseFile,
  licenses,
} from '../support/dataFiles.js';

onEachDatabase('importing a license file', ({ newDatabase }) => {
  async function imported(rows) {
    const { db } = await newDatabase();
    const result = await importLicenses(
      db,
      Array.isArray(rows) ? licenseFile(rows) : rows,
    );
    return { ...result, all: await allBusinesses(db), db };
  }
  const samePlace = (n, changes) =>
    license(1, { legacy_clp: '', license_id: `${n}`, ...changes });

  it('makes a business of a row, and keeps its mailing address private', async () => {
    const { all, db } = await imported([license(1, { address_2: 'Suite 5' })]);
    assert.deepEqual(all, [
      {
        id: 'b100001',
        permitHolderId: '7001',
        tradeName: 'TAVERN 1',
        ownerName: 'OWNER 1 LLC',
        type: 'bar',
        address: '100 ELM ST, Suite 5',
        city: 'Austin',
        state: 'TX',
        zip: '78701',
        county: 'Travis',
        lat: 30.2713,
        lon: -97.7426,
        locationPrecision: 'zip',
        updatedAt: all[0].updatedAt,
        permits: [
          {
            number: '100001',
            legacyNumber: 'MB501',
            businessId: 'b100001',
            class: 'MB',
            status: 'active',
            statusText: 'Active',
            issuedAt: '2015-03-09',
            expiresAt: '2029-03-08',
          },
        ],
      },
    ]);
    assert.deepEqual(await findBusiness(db, 'b100001'), {
      ...all[0],
      listed: true,
    });
    assert.equal(
      (await findPermit(db, '100001')).mailingAddress,
      'PO BOX 1\nAustin, TX 78768-0001',
    );
  });

  it("reads the portal's download, and a file with few columns", async () => {
    const { all } = await imported(
      fileOf(
        'License ID,License Type,Trade Name,Owner,City,Address,Zip,License Status,Expiration Date\n' +
          '100001,BW,,Owl LLC,Shiner,1 Elm St,77984,Active - Renewal Pending,07/19/2020\n',
      ),
    );
    const [{ county, permitHolderId, permits, tradeName, type }] = all;
    assert.deepEqual(
      [
        tradeName,
        type,
        county,
        permitHolderId,
        permits[0].status,
        permits[0].expiresAt,
      ],
      ['Owl LLC', 'brewery', 'Lavaca', 'permit-100001', 'active', '2020-07-19'],
    );
  });

  it('groups permits by holder, address and name, however spelled', async () => {
    const { all } = await imported([
      samePlace(1, { license_status: 'Expired' }),
      samePlace(2, { address: '100 Elm Street', trade_name: 'Tavern #1' }),
      samePlace(3, { address: '100 ELM ST STE 2' }),
      samePlace(4, { master_file_id: '9' }),
      samePlace(5, { master_file_id: '' }),
      samePlace(6, { master_file_id: '' }),
    ]);
    assert.deepEqual(
      all.map(({ permits }) => permits.map(({ number }) => number).join()),
      ['2,1', '3', '4', '5', '6'],
    );
  });

  it('gives a maker one business for each kind', async () => {
    const classes = ['BW', 'D', 'G', 'BG'];
    const { all } = await imported(
      classes.map((code, at) => samePlace(at + 1, { license_type: code })),
    );
    assert.deepEqual(
      all.map(({ permits, type }) => [type, permits.length]),
      [
        ['brewery', 2],
        ['distillery', 1],
        ['winery', 1],
      ],
    );
  });

  it('maps each status, and reports an unknown one', async () => {
    const expected = Object.entries({
      Active: 'active',
      'CANCELLED.': 'cancelled',
      Expired: 'expired',
      'Expired - Original Required': 'expired',
      'In Limbo': 'expired',
      Surrendered: 'cancelled',
      'Suspended - Renewal Pending': 'suspended',
      'Temporarily Surrendered': 'suspended',
    });
    const { all, report } = await imported(
      licenses(expected.length, (n) => ({
        license_status: expected[n - 1][0],
      })),
    );
    assert.deepEqual(
      all.map(({ permits: [one] }) => [one.statusText, one.status]),
      expected,
    );
    assert.match(report, /status is unknown.*row 6 \(In Limbo\)/);
  });

  it('accounts for every row', async () => {
    const { permits, report, rows, skipped } = await imported([
      license(1, { license_status: 'Expired' }),
      license(2, { license_id: '' }),
      license(3, { owner: '', trade_name: '' }),
      license(1),
      license(4, { address: '', expiration_date: 'soon', license_type: 'ZZ' }),
    ]);
    assert.deepEqual([rows, permits, skipped], [5, 2, 3]);
    assert.match(report, /no usable license id: row 3\./);
    assert.match(report, /neither a trade name nor an owner: row 4\./);
    assert.match(report, /same license id: row 2 \(100001\)/);
    assert.match(report, /class is unknown: row 6 \(ZZ\)/);
    assert.match(report, /date could not be read: row 6 \(soon\)/);
  });

  it('spells each city one way, and pins only what is in Texas', async () => {
    const places = [
      [{ city: 'FT WORTH', zip: '76102' }, 'Fort Worth zip'],
      [{ city: 'Forth Worth', zip: '76102' }, 'Fort Worth zip'],
      [{ city: 'Fort Worth, Tx', zip: '' }, 'Fort Worth city'],
      [{ city: 'Mc Allen', zip: '78501' }, 'McAllen zip'],
      [{ city: 'FARMERS BRANCH', zip: '75234' }, 'Farmers Branch zip'],
      [{ city: 'El Paso', zip: '75201' }, 'El Paso city'],
      [{ city: 'Portland', state: 'OR', zip: '97205' }, 'Portland none'],
      [
        { city: 'Paris', country: 'France', state: '', zip: '75007' },
        'Paris none',
      ],
    ];
    const { all } = await imported(
      licenses(places.length, (n) => places[n - 1][0]),
    );
    assert.deepEqual(
      all.map(({ city, locationPrecision }) => `${city} ${locationPrecision}`),
      places.map(([, expected]) => expected),
    );
  });

  it('finds a permit by any spelling of either number', async () => {
    const { db } = await imported([
      license(1, { legacy_clp: 'Q 078209', license_status: 'Expired' }),
      license(2, { legacy_clp: 'Q 078209' }),
    ]);
    for (const typed of [
      '100002',
      ' 100 002',
      'q78209',
      'Q-078209',
      'mb 100002',
    ]) {
      assert.equal((await findPermit(db, typed)).number, '100002', typed);
    }
    assert.equal(await findPermit(db, 'BQ100002'), undefined);
    assert.deepEqual(
      await findPermits(db, ['100001', '7']),
      new Map([['100001', await findPermit(db, '100001')]]),
    );
    assert.deepEqual(await permitsOfHolders(db, ['7001', '7']), [
      { holderId: '7001', number: '100001' },
    ]);
    assert.deepEqual(
      [await isKnownHolder(db, '7001'), await isKnownHolder(db, '1')],
      [true, false],
    );
  });
});
