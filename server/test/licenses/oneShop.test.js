import assert from 'node:assert/strict';
import { it } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { findBusiness, findPermit } from '../../directory/licenses/queries.js';
import { importViolations } from '../../directory/violations/importViolations.js';
import { licenseListeners } from '../../licenseListeners.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import {
  allBusinesses,
  fileOf,
  license,
  licenseFile,
} from '../support/dataFiles.js';
import { answered } from '../support/people.js';

/** Permit `number` of one holder, at one address unless another is given. */
const permit = (number, code, name, address = '100 ELM ST') =>
  license(1, {
    address,
    legacy_clp: '',
    license_id: `${number}`,
    license_type: code,
    trade_name: name,
  });

const LIQUOR = permit(1, 'P', 'THE OWL WINE MERCHANT FINE SPIRITS CIGAR');
const BEER = permit(2, 'BF', "OWL WINE MERCHANT'S TAPROOM");
const BEER_ELSEWHERE = { ...BEER, address: '9 OAK ST' };

onEachDatabase('one shop with several permits', ({ newApp, newDatabase }) => {
  const agency = useAgency(newApp);
  const load = (db, rows, listeners) =>
    importLicenses(db, licenseFile(rows), { force: true, listeners });

  it('is one business only if address, opening and classes allow', async () => {
    const { db } = await newDatabase();
    for (const [rows, count] of [
      [[LIQUOR, BEER], 1],
      [[LIQUOR, { ...BEER, address: '100 N Elm, Suite 2' }], 1],
      [[LIQUOR, BEER_ELSEWHERE], 2],
      [[LIQUOR, { ...BEER, license_type: 'P' }], 2],
      [[LIQUOR, { ...BEER, master_file_id: '8' }], 2],
      [[LIQUOR, { ...BEER, trade_name: 'THE TOBACCO BARN' }], 2],
      [[permit(1, 'BW', 'Owl Creek Beer'), permit(2, 'D', 'Owl Creek Gin')], 2],
      [
        [
          { ...LIQUOR, address: '100 ELM ST STE 1' },
          { ...BEER, address: '100 ELM ST STE 2' },
        ],
        2,
      ],
    ]) {
      await load(db, rows);
      const { length } = await allBusinesses(db);
      assert.equal(length, count, JSON.stringify(rows));
    }
  });

  it('opens by every id that it has had, and keeps every permit', async () => {
    const { db } = await newDatabase();
    const lapsed = { ...BEER_ELSEWHERE, license_id: '3', license_type: 'Q' };
    await load(db, [LIQUOR, BEER_ELSEWHERE, lapsed]);
    for (let day = 0; day < 2; day += 1) {
      await load(db, [LIQUOR, BEER]);
      assert.equal((await findBusiness(db, 'b2')).id, 'b1');
      assert.equal((await findPermit(db, '3')).business.id, 'b1');
    }
    await load(db, [LIQUOR, BEER_ELSEWHERE]);
    assert.equal((await findPermit(db, '2')).business.id, 'b2');
    assert.equal((await findBusiness(db, 'b2')).listed, true);
  });

  it('has the reports, the cases and the names of both', async () => {
    const { app, db, nobody, reviewer, url } = agency;
    async function report(businessId) {
      const body = new FormData();
      body.set('businessId', businessId);
      body.set('category', 'minor_served');
      body.set('description', 'A clerk sold beer to a child in uniform.');
      body.set('occurredAt', new Date().toISOString());
      const reply = await fetch(`${url}/complaints`, {
        body,
        headers: { 'X-Device-Token': crypto.randomUUID() },
        method: 'POST',
      });
      assert.equal(reply.status, 201);
    }
    await load(db, [LIQUOR, BEER_ELSEWHERE]);
    await importViolations(
      db,
      fileOf('Permit,Date,Category,Outcome\n2,2025-08-16,Sale,Fine\n'),
    );
    await report('b1');
    await report('b2');
    await load(db, [LIQUOR, BEER], licenseListeners(app.settings));
    await report('b2');

    for (const id of ['b1', 'b2']) {
      const shop = answered(await nobody.get(`/businesses/${id}`), 200);
      assert.deepEqual([shop.id, shop.violationCount], ['b1', 1]);
      const reports = await reviewer.get(`/admin/businesses/${id}/reports`);
      assert.deepEqual(
        answered(reports, 200).items.map(({ businessId }) => businessId),
        ['b1', 'b1', 'b1'],
      );
    }
    await eventually(
      () => app.searchBusinesses({ q: 'taproom' })[0]?.id === 'b1',
      'its other name to find it',
    );
  });

  it('calls a small file a part of the state’s', async () => {
    const { report } = await load((await newDatabase()).db, [LIQUOR]);
    assert.match(report, /only a part of the state's license file/);
  });
});
