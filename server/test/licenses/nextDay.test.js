import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { findBusiness, findPermit } from '../../directory/licenses/queries.js';
import { onEachDatabase } from '../support/databases.js';
import {
  allBusinesses,
  license,
  licenseFile,
  licenses,
} from '../support/dataFiles.js';

onEachDatabase("the next day's license file", ({ newDatabase }) => {
  const load = (db, rows) =>
    importLicenses(db, licenseFile(rows), { force: true });
  async function after(...days) {
    const { db } = await newDatabase();
    for (const rows of days) await load(db, rows);
    return db;
  }
  const idOf = async (db, number) => (await findPermit(db, number)).business.id;
  const second = (changes) =>
    license(1, { legacy_clp: '', license_id: '5', ...changes });

  it('changes only the businesses that changed', async () => {
    const db = await after(licenses(2));
    const before = await allBusinesses(db);
    await load(db, [
      license(2, { address: '200 Elm Street', trade_name: 'OWL' }),
      license(1),
    ]);
    const [same, renamed] = await allBusinesses(db);
    assert.deepEqual(same, before[0]);
    assert.deepEqual([renamed.id, renamed.tradeName], [before[1].id, 'OWL']);
    assert.ok(renamed.updatedAt > before[1].updatedAt);
  });

  it('keeps what left the file out of search, and takes it back', async () => {
    const db = await after(licenses(2), licenses(1));
    assert.equal((await allBusinesses(db)).length, 1);
    const gone = await findBusiness(db, 'b100002');
    assert.deepEqual([gone.listed, gone.permits[0].status], [false, 'expired']);
    assert.equal((await findPermit(db, 'MB502')).status, 'expired');
    await load(db, licenses(2));
    assert.equal((await findBusiness(db, 'b100002')).listed, true);
  });

  it('keeps the id when a new permit replaces the old one', async () => {
    const db = await after([license(1)], [second()]);
    const [business] = await allBusinesses(db);
    assert.deepEqual([business.id, business.permits.length], ['b100001', 1]);
    assert.equal((await findPermit(db, '100001')).status, 'expired');
  });

  it('leaves the id with the premises when a permit moves away', async () => {
    const db = await after(
      [license(1), second()],
      [license(1, { address: '9 OAK ST' }), second()],
    );
    assert.deepEqual(
      [await idOf(db, '5'), await idOf(db, '100001')],
      ['b100001', 'b100001-2'],
    );
  });

  it('never takes a blank for a change of holder', async () => {
    const blank = [license(1, { master_file_id: '' })];
    const { db } = await newDatabase();
    const holders = [];
    for (const rows of [blank, licenses(1), blank]) {
      await importLicenses(db, licenseFile(rows));
      holders.push((await findPermit(db, '100001')).holderId);
    }
    assert.deepEqual(holders, ['permit-100001', '7001', '7001']);
  });

  it('loses no id and no permit, through any run of files', async () => {
    const small = fc.integer({ max: 2, min: 1 });
    const row = fc
      .tuple(
        fc.integer({ max: 6, min: 1 }),
        small,
        small,
        fc.constantFrom('MB', 'BW', 'D'),
      )
      .map(([n, holder, place, code]) =>
        license(place, {
          legacy_clp: '',
          license_id: `${n}`,
          license_type: code,
          master_file_id: `${holder}`,
        }),
      );
    const day = fc.uniqueArray(row, {
      minLength: 1,
      selector: (one) => one.license_id,
    });
    const { db } = await newDatabase();
    const [ids, numbers] = [new Set(), new Set()];
    for (const rows of fc.sample(day, { numRuns: 30, seed: 1 })) {
      await load(db, rows);
      const listed = await allBusinesses(db);
      const permits = listed.flatMap((business) => business.permits);
      const today = rows.map((one) => one.license_id).sort();
      assert.deepEqual(permits.map(({ number }) => number).sort(), today);
      for (const { id } of listed) ids.add(id);
      for (const number of today) numbers.add(number);
      for (const { id } of listed) {
        assert.equal((await findBusiness(db, id)).id, id);
      }
      for (const id of ids) {
        assert.ok((await findBusiness(db, id)).permits.length > 0, id);
      }
      for (const number of numbers) {
        const { status } = await findPermit(db, number);
        assert.equal(status === 'active', today.includes(number));
      }
    }
  });
});
