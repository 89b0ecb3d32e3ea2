import assert from 'node:assert/strict';
import { it } from 'node:test';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { currentDataset } from '../../directory/licenses/queries.js';
import { importViolations } from '../../directory/violations/importViolations.js';
import { violationsOf } from '../../directory/violations/queries.js';
import { onEachDatabase } from '../support/databases.js';
import {
  csvOf,
  fileOf,
  license,
  licenseFile,
  licenses,
} from '../support/dataFiles.js';

const casesFile = (...lines) =>
  fileOf(['Permit Number,Date,Category,Outcome', ...lines, ''].join('\n'));

onEachDatabase('importing violations', ({ newDatabase }) => {
  async function setUp() {
    const { db } = await newDatabase();
    await importLicenses(db, licenseFile(licenses(2)));
    const shown = async (id = 'b100001') =>
      (await violationsOf(db, id)).map(
        (one) => `${one.date} ${one.category}: ${one.outcome}`,
      );
    return { db, shown };
  }

  it('matches either number, and lists the rows that it leaves out', async () => {
    const { db, shown } = await setUp();
    assert.equal((await currentDataset(db)).violationsAsOf, null);
    const { report } = await importViolations(
      db,
      casesFile(
        '100001.0,2023-01-05,Sale to a minor,Fine',
        'mb 501,3/8/2024,Late sale,',
        'MB999,3/8/2024,Late sale,Warning',
        '100001,someday,Late sale,Warning',
        '100001,1/5/2023,Sale to a minor,Fine',
      ),
    );
    assert.deepEqual(await shown(), [
      '2024-03-08 Late sale: Not stated',
      '2023-01-05 Sale to a minor: Fine',
    ]);
    assert.deepEqual(await shown('b100002'), []);
    assert.match(report, /Read 5 rows: added 2 cases.*left out 3/);
    assert.match(report, /matches no permit: row 4 \(MB999\)/);
    assert.match(report, /date could not be read: row 5/);
    assert.match(report, /repeats an earlier row: row 6/);
    assert.ok((await currentDataset(db)).violationsAsOf);
  });

  it("reads the regulator's export", async () => {
    const { db, shown } = await setUp();
    const row = {
      CLP: 'MB501',
      originalLicenseDate: '01/01/2001',
      violationStatus: 'Closed',
      violationDate: '03/08/2019',
      violationCode: '561',
      violationDesc: 'Sale to a minor',
      disposition: 'Civil penalty',
      penaltyFine: '2400.00',
    };
    const open = {
      ...row,
      disposition: '',
      penaltyFine: '0',
      violationDate: '04/01/2019',
      violationStatus: 'Pending',
    };
    await importViolations(db, fileOf(csvOf([row, open])));
    assert.deepEqual(await shown(), [
      '2019-04-01 Sale to a minor: Pending',
      '2019-03-08 Sale to a minor: Civil penalty (fine of $2,400)',
    ]);
  });

  it('adds nothing twice, also when two imports run at once', async () => {
    const { db, shown } = await setUp();
    const file = casesFile(
      'MB501,2024-03-08,Late sale,Fine',
      'MB501,2024-03-08,Late sale,Warning',
    );
    await Promise.all([importViolations(db, file), importViolations(db, file)]);
    assert.equal((await importViolations(db, file)).added, 0);
    assert.equal((await shown()).length, 2);
  });

  it('takes a new outcome, and keeps the cases that a later file lacks', async () => {
    const { db, shown } = await setUp();
    await importViolations(
      db,
      casesFile(
        'MB501,2024-03-08,Late sale,Pending',
        'MB501,2020-01-01,Sign,Warning',
      ),
    );
    const { updated } = await importViolations(
      db,
      casesFile('MB501,2024-03-08,LATE SALE,Dismissed'),
    );
    assert.equal(updated, 1);
    assert.deepEqual(await shown(), [
      '2024-03-08 LATE SALE: Dismissed',
      '2020-01-01 Sign: Warning',
    ]);
  });

  it('keeps a case with its business when the permit is replaced', async () => {
    const { db, shown } = await setUp();
    await importViolations(db, casesFile('MB501,2024-03-08,Late sale,Fine'));
    const renewed = license(1, { legacy_clp: '', license_id: '5' });
    await importLicenses(db, licenseFile([renewed, license(2)]), {
      force: true,
    });
    assert.equal((await shown()).length, 1);
  });

  it('changes nothing for a file that it cannot use', async () => {
    const { db, shown } = await setUp();
    const dayFirst = casesFile(
      'MB501,08/03/2024,Late sale,Fine',
      'MB501,25/03/2024,Sign,Fine',
    );
    await assert.rejects(importViolations(db, dayFirst), /Row 3.*day first/);
    await assert.rejects(
      importViolations(db, casesFile('MB9,3/8/2024,Sign,Fine')),
      /matches no permit/,
    );
    assert.deepEqual(
      [await shown(), (await currentDataset(db)).violationsAsOf],
      [[], null],
    );
  });

  it('asks for the license file first', async () => {
    const { db } = await newDatabase();
    await assert.rejects(
      importViolations(db, casesFile()),
      /license file first/,
    );
  });
});
