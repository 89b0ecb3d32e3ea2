import assert from 'node:assert/strict';
import { it } from 'node:test';
import { BUSINESS_TYPES } from '../../../rules/businesses.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import {
  currentDataset,
  findBusiness,
  findPermit,
} from '../../directory/licenses/queries.js';
import * as demo from '../../sample/demo.js';
import { loadSample } from '../../sample/loadSample.js';
import { licenseListeners } from '../../licenseListeners.js';
import { readSettings } from '../../platform/settings.js';
import { violationsOf } from '../../directory/violations/queries.js';
import { onEachDatabase } from '../support/databases.js';
import { allBusinesses, license, licenseFile } from '../support/dataFiles.js';

const DEMO_BUSINESS = `b${demo.DEMO_PERMIT}`;

onEachDatabase('the sample', ({ newDatabase }) => {
  it('has every type, every status, and pins of each kind', async () => {
    const { db } = await newDatabase();
    await loadSample(db);
    const all = await allBusinesses(db);
    const kinds = (valueOf) => [...new Set(all.map(valueOf))].sort();
    assert.deepEqual(
      kinds(({ type }) => type),
      BUSINESS_TYPES.toSorted(),
    );
    assert.equal(kinds(({ permits }) => permits[0].status).length, 4);
    assert.deepEqual(
      kinds((one) => one.locationPrecision),
      ['address', 'none', 'zip'],
    );
    const facts = async (number) => {
      const { holderId, status } = await findPermit(db, number);
      return [holderId, status];
    };
    assert.deepEqual(await facts(demo.DEMO_LEGACY_PERMIT), [
      demo.DEMO_HOLDER_ID,
      'active',
    ]);
    assert.deepEqual(await facts(demo.DEMO_SECOND_PERMIT), [
      demo.DEMO_HOLDER_ID,
      'active',
    ]);
    assert.deepEqual(await facts(demo.DEMO_SUSPENDED_PERMIT), [
      demo.DEMO_HOLDER_ID,
      'suspended',
    ]);
    assert.deepEqual(await facts(demo.OTHER_PERMIT), [
      demo.OTHER_HOLDER_ID,
      'active',
    ]);
  });

  it('is loaded once when two nodes start together', async () => {
    const { db } = await newDatabase();
    await Promise.all([loadSample(db), loadSample(db)]);
    assert.equal((await violationsOf(db, DEMO_BUSINESS)).length, 2);
    assert.equal(
      (await allBusinesses(db)).length,
      (await currentDataset(db)).businesses,
    );
  });

  it('never mixes with real data', async () => {
    const { db } = await newDatabase();
    await loadSample(db);
    const real = license(1, { license_id: demo.DEMO_PERMIT });
    const listeners = licenseListeners(readSettings({}));
    const { report } = await importLicenses(db, licenseFile([real]), {
      listeners,
    });
    await loadSample(db);
    assert.match(report, /Retired the fictional sample/);
    const { businesses, sample, violationsAsOf } = await currentDataset(db);
    assert.deepEqual([businesses, sample, violationsAsOf], [1, false, null]);
    assert.deepEqual(await violationsOf(db, DEMO_BUSINESS), []);
    assert.equal(await findBusiness(db, `b${demo.OTHER_PERMIT}`), undefined);
  });
});
