import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';

const SELLER = 'Blue Heron LLC';
const BUYER = 'Lone Star Chain Inc';

onEachDatabase('reports of a permit whose holder changes', ({ newApp }) => {
  const agency = useAgency(newApp);

  async function approvedHolder(permit) {
    const holder = await agency.claimant(permit);
    answered(await agency.approve(holder.link), 200);
    return holder;
  }

  /** A permit under `holderId`, with one report by an employee. */
  async function reportedPermit(holderId) {
    const { permit } = await agency.licenses.addHolder({
      master_file_id: holderId,
    });
    const owner = await approvedHolder(permit);
    const employee = await agency.hire({ owner, permit });
    const { id } = answered(await employee.file(permit), 201);
    return {
      employee,
      id,
      owner,
      permit,
      pass: (name, masterFileId) =>
        agency.licenses.change(permit, {
          master_file_id: masterFileId,
          owner: name,
        }),
      async isSeenBy(who) {
        const isListed = (await who.reports()).some((one) => one.id === id);
        answered(await who.get(`/breach-reports/${id}`), isListed ? 200 : 403);
        return isListed;
      },
    };
  }

  for (const [before, after] of [
    ['901', '902'],
    ['', '903'],
    ['', ''],
  ]) {
    it(`stay from the buyer, when the id goes from "${before}" to "${after}"`, async () => {
      const { employee, id, isSeenBy, owner, pass, permit } =
        await reportedPermit(before);
      await pass(BUYER, after);
      const buyer = await approvedHolder(permit);
      assert.equal(await isSeenBy(buyer), false);
      assert.equal(await isSeenBy(owner), false);
      assert.equal(await isSeenBy(employee), true);
      answered(await buyer.post(`/breach-reports/${id}/resend`), 403);

      // Nor does one day's stale id give them to the buyer.
      await pass(BUYER, before);
      assert.equal(await isSeenBy(buyer), false);
    });
  }

  it('stay with a holder of whom only the id changes', async () => {
    const { isSeenBy, owner, pass } = await reportedPermit('');
    for (const id of ['904', '905', '', '904']) {
      await pass(SELLER, id);
      assert.equal(await isSeenBy(owner), true);
    }
  });

  it('come back with the holder under whom they were filed', async () => {
    const { isSeenBy, pass, permit } = await reportedPermit('906');
    await pass(BUYER, '907');
    await pass(SELLER, '906');
    assert.equal(await isSeenBy(await approvedHolder(permit)), true);
  });
});
