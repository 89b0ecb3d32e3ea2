import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { texasDay } from '../../../rules/time.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { versionsReader } from '../../directory/search/queries.js';
import { importViolations } from '../../directory/violations/importViolations.js';
import { mergeCases, wholeKey } from '../../directory/violations/mergeCases.js';
import {
  violationSummaries,
  violationsOf,
  withdrawViolation,
} from '../../directory/violations/queries.js';
import { onEachDatabase } from '../support/databases.js';
import {
  fileOf,
  license,
  licenseFile,
  licenses,
} from '../support/dataFiles.js';

const HEADER =
  'CLP,complaintNbr,violationCode,violationDate,violationDesc,disposition,penaltyFine';

onEachDatabase('correcting public cases', ({ newDatabase }) => {
  async function setUp() {
    const { db } = await newDatabase();
    await importLicenses(db, licenseFile(licenses(2)));
    return {
      casesOf: (n) => violationsOf(db, `b10000${n}`),
      counts: async () =>
        Object.fromEntries(
          [...(await violationSummaries(db))].map(
            ([id, { violationCount }]) => [id, violationCount],
          ),
        ),
      db,
      load: (...lines) =>
        importViolations(db, fileOf([HEADER, ...lines, ''].join('\n'))),
    };
  }

  it('keeps two cases of one day apart, and moves or replaces one', async () => {
    const { casesOf, counts, load } = await setUp();
    await load(
      'MB501,11,561,3/8/2024,Sale,Fine,',
      'MB501,12,561,3/8/2024,Sale,Fine,',
    );
    assert.deepEqual(await counts(), { b100001: 2 });
    await load('MB502,0012.0,561,3/8/2024,Sale,Fine,');
    assert.deepEqual(await counts(), { b100001: 1, b100002: 1 });
    const [before] = await casesOf(1);
    await load('MB501,11,561,3/9/2024,Late sale,Fine,1500.5000');
    assert.deepEqual(await casesOf(1), [
      {
        ...before,
        category: 'Late sale',
        date: '2024-03-09',
        outcome: 'Fine (fine of $1,500.50)',
      },
    ]);
  });

  it('knows a case with and without its number', async () => {
    const { counts, load } = await setUp();
    for (const number of ['', '11', ''])
      await load(`MB501,${number},561,3/8/2024,Sale,Fine,`);
    assert.deepEqual(await counts(), { b100001: 1 });
    await load('MB502,11,561,3/8/2024,Sale,Fine,');
    assert.deepEqual(await counts(), { b100002: 1 });
  });

  it('names a date in the future, and a fine that it cannot read', async () => {
    const { counts, load } = await setUp();
    const { report } = await load(
      'MB501,1,5,3/8/2262,Sale,Fine,',
      'MB502,2,5,3/8/2024,Sale,Fine,lots',
    );
    assert.match(report, /in the future: row 2/);
    assert.match(report, /fine could not be read.*row 3 \(lots\)/);
    assert.deepEqual(await counts(), { b100002: 1 });
  });

  it('keeps a withdrawn case away, until it is moved to another permit', async () => {
    const { casesOf, counts, db, load } = await setUp();
    const rows = [
      'MB501,11,561,3/8/2024,Sale,Pending,',
      'MB501,,,3/9/2024,Sign,Pending,',
    ];
    await load(...rows);
    const readVersions = versionsReader(db);
    const { violations } = await readVersions();
    for (const { id } of await casesOf(1)) await withdrawViolation(db, id);
    assert.notEqual((await readVersions()).violations, violations);
    await load(...rows);
    await load(...rows.map((row) => row.replace('Pending', 'Fine')));
    assert.deepEqual([await casesOf(1), await counts()], [[], {}]);
    await load(rows[0].replace('MB501', 'MB502'));
    assert.deepEqual(await counts(), { b100002: 1 });
  });

  it('sums up a business by its latest case, marked if from before a sale', async () => {
    const { db, load } = await setUp();
    await load(
      'MB501,1,5,3/8/2024,Sale,Fine,',
      'MB501,2,5,4/9/2024,Gambling,Fine,',
      'MB502,3,5,1/2/2023,Sale,Fine,',
    );
    const sold = license(1, { master_file_id: '9', owner: 'CHAIN INC' });
    await importLicenses(db, licenseFile([sold, license(2)]), { force: true });
    assert.deepEqual(Object.fromEntries(await violationSummaries(db)), {
      b100001: {
        latestCase: {
          category: 'Gambling',
          date: '2024-04-09',
          formerHolder: true,
        },
        violationCount: 2,
      },
      b100002: {
        latestCase: { category: 'Sale', date: '2023-01-02' },
        violationCount: 1,
      },
    });
  });

  it('marks the cases from before a sale, and not for a new holder id', async () => {
    const { casesOf, db, load } = await setUp();
    const marksAfter = async (changes) => {
      await importLicenses(db, licenseFile([license(1, changes), license(2)]), {
        force: true,
      });
      await load(
        'MB501,1,5,3/8/2024,Sale,Fine,',
        `MB501,2,5,${texasDay(Date.now())},Sale,Fine,`,
      );
      return (await casesOf(1)).map((one) => one.formerHolder);
    };
    assert.deepEqual(await marksAfter({ master_file_id: '9' }), [false, false]);
    const sold = { master_file_id: '', owner: 'CHAIN INC' };
    assert.deepEqual(await marksAfter(sold), [false, true]);
    assert.deepEqual(await marksAfter(sold), [false, true]);
    assert.deepEqual(await marksAfter({}), [false, false]);
  });
});

it('merges any files so that ids are unique, and a repeat changes nothing', () => {
  const one = fc.record({
    caseKey: fc.constantFrom(null, '1/5', '2/5'),
    category: fc.constant('Sale'),
    date: fc.constantFrom('2024-03-08', '2024-03-09'),
    outcome: fc.constantFrom('Fine', 'Pending'),
    permitNumber: fc.constantFrom('1', '2'),
  });
  const file = fc.uniqueArray(one, { maxLength: 4, selector: wholeKey });
  const property = fc.property(fc.array(file, { minLength: 1 }), (files) => {
    const cases = files.reduce((all, rows) => mergeCases(all, rows).cases, []);
    assert.equal(new Set(cases.map(({ id }) => id)).size, cases.length);
    assert.deepEqual(mergeCases(cases, files.at(-1)).cases, cases);
  });
  fc.assert(property, { numRuns: 300, seed: 1 });
});
