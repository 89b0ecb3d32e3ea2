import assert from 'node:assert/strict';
import { utimesSync } from 'node:fs';
import { before, it } from 'node:test';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { currentDataset } from '../../directory/licenses/queries.js';
import { dataWarnings } from '../../directory/licenses/warnings.js';
import { onEachDatabase } from '../support/databases.js';
import {
  allBusinesses,
  csvOf,
  licenseFile,
  licenses,
} from '../support/dataFiles.js';
import { startPortal } from '../support/portal.js';

const swapped = (n) => ({
  address: `PO BOX ${n}`,
  mail_address: `${n} ELM ST`,
});

onEachDatabase('a doubtful license file', ({ newDatabase }) => {
  let db;
  before(async () => {
    ({ db } = await newDatabase());
    await importLicenses(db, licenseFile(licenses(300)));
  });

  const REFUSED = {
    'ends early': [licenses(279), /cut short.*drop 21 of the 300/],
    'has no addresses': [
      licenses(300, () => ({ address: '' })),
      /"Address" is blank in 300/,
    ],
    'has lost half of its holder ids': [
      licenses(300, (n) => n % 2 && { master_file_id: '' }),
      /"Master File ID" is blank in 150/,
    ],
    'has post office boxes for premises': [licenses(300, swapped), /swapped/],
    'has other addresses': [
      licenses(300, (n) => ({ address: `${n} HOME LN` })),
      /rewrite "Address" for 300 of 300/,
    ],
    'has its names swapped': [
      licenses(300, (n) => ({
        owner: `TAVERN ${n}`,
        trade_name: `OWNER ${n}`,
      })),
      /rewrite "Owner".*"Trade Name"/,
    ],
    'sells too many under blank ids': [
      licenses(300, (n) => n <= 31 && { master_file_id: '', owner: 'CHAIN' }),
      /change the holder of 31/,
    ],
  };
  for (const [fault, [rows, cause]] of Object.entries(REFUSED)) {
    it(`is refused when it ${fault}`, async () => {
      const dataset = await currentDataset(db);
      await assert.rejects(importLicenses(db, licenseFile(rows)), cause);
      assert.deepEqual(await currentDataset(db), dataset);
    });
  }

  it('is taken when it only respells, and lacks 20 permits', async () => {
    const rows = licenses(280, (n) => ({ owner: `Owner ${n}, LLC.` }));
    assert.equal((await importLicenses(db, licenseFile(rows))).permits, 280);
  });

  it('is refused as the first file too, unless forced', async () => {
    const { db: empty } = await newDatabase();
    const blank = licenseFile(licenses(9, () => ({ address: '' })));
    await assert.rejects(importLicenses(empty, blank), /"Address" is blank/);
    await assert.rejects(
      importLicenses(empty, licenseFile(licenses(3, swapped))),
      /swapped/,
    );
    await importLicenses(empty, blank, { force: true });
    assert.equal((await currentDataset(empty)).permits, 9);
  });

  it('is as old as its file or its server says', async () => {
    const { db: fresh, settings } = await newDatabase();
    const file = licenseFile(licenses(2));
    const longAgo = new Date('2024-03-08T18:00:00Z');
    utimesSync(file, longAgo, longAgo);
    const portal = await startPortal(licenses(2));
    portal.faults.push((response) =>
      response
        .setHeader('Last-Modified', longAgo.toUTCString())
        .end(csvOf(portal.rows)),
    );
    for (const source of [file, portal.url]) {
      await importLicenses(fresh, source);
      assert.equal((await currentDataset(fresh)).asOf, longAgo.toISOString());
      assert.match(
        `${await dataWarnings(fresh, settings)}`,
        /stale.*Mar 8, 2024/,
      );
    }
  });

  it('has each cell read, or named in the summary', async () => {
    const { db: fresh } = await newDatabase();
    const cells = [
      { license_status: 'Active - Pending Change', zip: '7.87E+08' },
      { license_status: 'Inactive', zip: '7.87012412E+08' },
    ];
    const { report } = await importLicenses(
      fresh,
      licenseFile(licenses(2, (n) => cells[n - 1])),
    );
    assert.deepEqual(
      (await allBusinesses(fresh)).map((one) => [
        one.permits[0].status,
        one.zip,
      ]),
      [
        ['active', ''],
        ['expired', '78701'],
      ],
    );
    assert.match(report, /taken as active: row 2 \(Active - Pending Change\)/);
    assert.match(report, /ZIP could not be read: row 2 \(7.87E\+08\)/);
  });
});
