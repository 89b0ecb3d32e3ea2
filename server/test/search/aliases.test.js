import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { importAliases } from '../../directory/aliases/importAliases.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { importViolations } from '../../directory/violations/importViolations.js';
import { withdrawViolation } from '../../directory/violations/queries.js';
import { onEachDatabase } from '../support/databases.js';
import { fileOf, licenseFile, licenses } from '../support/dataFiles.js';

// Taverns 2 and 3 have one holder.
const LICENSES = licenses(4, (n) => n === 3 && { master_file_id: '7002.0' });

onEachDatabase('What is imported beside the licenses', ({ newApp }) => {
  let app;
  before(async () => {
    app = await newApp({
      load: (db) => importLicenses(db, licenseFile(LICENSES)),
    });
  });
  const get = async (url) => (await app.inject(url)).json();
  const shows = (query, wanted, of = (item) => item.tradeName) =>
    eventually(async () => {
      const { items } = await get(`/businesses?${query}`);
      return items.map(of).join() === wanted;
    }, `${query} to give "${wanted}"`);
  const load = async (text) =>
    (await importAliases(app.db, fileOf(text))).report;

  it('finds a business by an alias of its permit or its holder', async () => {
    const report = await load(
      [
        'Name;Permit Number;Holder ID',
        'Peña Stadium;mb 0501;',
        'Peña Stadium;100001.0;',
        'Megamart;;7002.0',
        'Lost;999999;',
        'Lost;;123',
        'Lost;;',
        ';100004;',
      ].join('\r\n'),
    );
    assert.match(report, /7 rows: added 2 names, removed 0, and left out 5/);
    assert.match(report, /It matches no permit: row 5 \(999999\)/);
    await shows('q=megamart', 'TAVERN 2,TAVERN 3');
    const [row] = (await get('/businesses?q=pena+stadium')).items;
    const detail = await get(`/businesses/${row.id}`);
    assert.deepEqual(
      [row.tradeName, row.closeMatch, row.aliases, detail.aliases],
      ['TAVERN 1', undefined, ['Peña Stadium'], ['Peña Stadium']],
    );
  });

  it('replaces the names of only what a file lists, and keeps them through a new license file', async () => {
    await load('Name,Permit Number\nOld Name,100004\nKept,100002');
    assert.match(
      await load('Name,Permit Number\nFresh Name,100004\n,100002'),
      /added 1 name, removed 1, and left out 1/,
    );
    await importLicenses(app.db, licenseFile(LICENSES));
    await shows('q=100004', 'Fresh Name', (item) => item.aliases);
    await shows('q=kept', 'TAVERN 2');
    await load('Name,Permit Number\n(none),100004');
    await shows('q=fresh', '');
  });

  it('refuses a file that it cannot use, and says why', async () => {
    await assert.rejects(
      load('Name,City\nA,B'),
      /"Permit Number" or "Holder ID"/,
    );
    await assert.rejects(load('Name,Holder ID\nA,1'), /No row .* can be used/);
  });

  it('counts public cases in rows and pins, as they come and go', async () => {
    const cases = [
      '100001,2024-01-02',
      '100001,2024-03-04',
      '100004,2024-01-02',
    ];
    await importViolations(
      app.db,
      fileOf(
        `Permit Number,Date,Category,Outcome\n${cases.map((one) => `${one},Sale to a minor,Fine\n`).join('')}`,
      ),
    );
    const countOf = (item) => item.violationCount;
    await shows('q=tavern', '2,0,0,1', countOf);
    await shows('hasViolations=true', 'TAVERN 1,TAVERN 4');
    await shows('hasViolations=false', '2,0,0,1', countOf);
    const { items } = await get('/businesses/pins?q=tavern&hasViolations=true');
    assert.deepEqual(items.map(countOf), [2, 1]);

    const { violations } = await get(`/businesses/${items[1].id}`);
    await withdrawViolation(app.db, violations[0].id);
    await shows('q=tavern&hasViolations=true', 'TAVERN 1');
  });
});
