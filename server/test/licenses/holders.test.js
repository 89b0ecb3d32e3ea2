import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS } from '../../../rules/time.js';
import { isSameOwner } from '../../directory/licenses/holders.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { onEachDatabase } from '../support/databases.js';
import { license, licenseFile } from '../support/dataFiles.js';

it('tells a respelled owner from another', () => {
  for (const [a, b, same] of [
    ['The Blue Heron, L.L.C.', 'BLUEHERON LLC', true],
    ["Peña's Bar & Grill Inc", 'PENAS BAR AND GRILL, INCORPORATED', true],
    ['Smith, John', 'John Smith', true],
    ['Joan Smith', 'John Smith', false],
    ['Heron 1 LLC', 'Heron 2 LLC', false],
  ]) {
    assert.equal(isSameOwner(a, b), same, `${a} / ${b}`);
  }
});

onEachDatabase('a permit from file to file', ({ newDatabase }) => {
  const load = (db, rows, listeners) =>
    importLicenses(db, licenseFile(rows), { force: true, listeners });

  it('is announced when it changes hands, or only its holder id does', async () => {
    const { db } = await newDatabase();
    const days = [
      ['', 'Owl LLC', ''],
      ['', 'OWL, L.L.C.', ''],
      ['', '', ''],
      ['', 'Fox LLC', 'changedHands permit-100001 permit-100001-4'],
      ['7', 'Elk LLC', 'changedHands permit-100001-4 7'],
      ['8', 'Elk LLC', 'newHolderIds 7 8'],
      ['8', 'Elk Holdings LLC', ''],
      ['', 'Elk Holdings LLC', ''],
      ['9', '', 'changedHands 8 9'],
    ];
    for (const [id, owner, expected] of days) {
      const heard = [];
      async function listen(trx, { changedHands, newHolderIds }) {
        const changes = { changedHands, newHolderIds };
        for (const [kind, permits] of Object.entries(changes)) {
          for (const [number, { from, to }] of permits) {
            const { holderId } = await findPermit(trx, number);
            assert.equal(holderId, to);
            heard.push(`${kind} ${from} ${to}`);
          }
        }
      }
      await load(db, [license(1, { master_file_id: id, owner })], [listen]);
      assert.equal(heard.join(), expected, `${id} ${owner}`);
    }
  });

  it('stays as it was when a listener fails', async () => {
    const { db } = await newDatabase();
    await load(db, [license(1)]);
    const fail = () => Promise.reject(new Error('No room'));
    await assert.rejects(load(db, [license(2)], [fail]), /No room/);
    assert.equal((await findPermit(db, '100001')).status, 'active');
  });

  it('takes reports for 7 days after it goes missing while active', async ({
    mock,
  }) => {
    const { db } = await newDatabase();
    const takeReports = async (days) => {
      const then = Date.now() + days * DAY_MS;
      const clock = mock.method(Date, 'now', () => then);
      const found = [];
      for (const n of [1, 2, 3]) found.push(await findPermit(db, `10000${n}`));
      clock.mock.restore();
      return found.map((permit) => permit.takesReports);
    };
    await load(db, [
      license(1),
      license(2),
      license(3, { license_status: 'Suspended' }),
    ]);
    await load(db, [license(1)]);
    await load(db, [license(1)]);
    assert.deepEqual(await takeReports(6.9), [true, true, false]);
    assert.deepEqual(await takeReports(7.1), [true, false, false]);
    await load(db, [license(1), license(2, { license_status: 'Cancelled' })]);
    assert.deepEqual(await takeReports(0), [true, false, false]);
  });

  it("keeps its branch's id through a day of blank addresses", async () => {
    const { db } = await newDatabase();
    const branches = (changes) =>
      [2, 1].map((n) =>
        license(n, {
          master_file_id: '7',
          owner: 'OWL',
          trade_name: 'OWL',
          ...changes,
        }),
      );
    for (const changes of [{}, { address: '' }, {}]) {
      await load(db, branches(changes));
      for (const number of ['100001', '100002']) {
        assert.equal((await findPermit(db, number)).business.id, `b${number}`);
      }
    }
  });
});
