import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { onEachDatabase } from '../support/databases.js';

const HEADER =
  'license_id,license_type,license_status,trade_name,owner,address,city,state,zip,phone,mail_address';

async function importNames(app, names) {
  const file = path.join(app.settings.dataDir, 'licenses.csv');
  const rows = names.map(
    (name, i) =>
      `${700_000_000 + i},MB,Active,${name},Owner ${i},${i + 1} Elm St,Austin,TX,78701,5125550199,PO Box 4242`,
  );
  writeFileSync(file, [HEADER, ...rows].join('\n'));
  await importLicenses(app.db, file, { force: true });
  await eventually(
    async () => (await search(app, {})).total === names.length,
    'the import to show',
  );
}

const search = async (app, query) =>
  (await app.inject({ query, url: '/businesses' })).json();

onEachDatabase('Searching an imported file', ({ newApp }) => {
  const emptyApp = () => newApp({ load() {} });

  it('follows each import, and still opens what has left the file', async () => {
    const app = await emptyApp();
    assert.deepEqual(await search(app, { lat: 30, lon: -97, q: 'gone' }), {
      items: [],
      matchedCity: null,
      matchedType: null,
      page: 1,
      total: 0,
    });
    await importNames(app, ['Stays Put', 'Gone Tomorrow']);
    const [{ id }] = (await search(app, { q: 'gone' })).items;

    await importNames(app, ['Stays Put']);
    assert.equal((await search(app, { q: 'gone' })).total, 0);
    const { listed, status, violationsAsOf } = (
      await app.inject(`/businesses/${id}`)
    ).json();
    assert.deepEqual(
      [listed, status === 'active', violationsAsOf],
      [false, false, null],
    );
  });

  it('finds Chuy’s and Peña from any keyboard', async () => {
    const app = await emptyApp();
    await importNames(app, ['Chuy’s', "Chuy's", 'Peña']);
    const names = async (q) =>
      (await search(app, { q })).items.map((item) => item.tradeName).sort();
    for (const q of ['chuys', "chuy's", 'chuy’s'])
      assert.deepEqual(await names(q), ["Chuy's", 'Chuy’s']);
    for (const q of ['pena', 'PEÑA'])
      assert.deepEqual(await names(q), ['Peña']);
  });

  it('gives one pin for a crowd on one spot, and no phone or mailing address', async () => {
    const app = await emptyApp();
    await importNames(app, Array(2001).fill('Chain'));
    const { items, mappable, total } = (
      await app.inject('/businesses/pins?q=chain')
    ).json();
    assert.deepEqual([items[0].count, mappable, total], [2001, 2001, 2001]);
    for (const url of ['/businesses', `/businesses/${items[0].id}`]) {
      assert.doesNotMatch((await app.inject(url)).body, /5550199|PO Box/i);
    }
  });
});
