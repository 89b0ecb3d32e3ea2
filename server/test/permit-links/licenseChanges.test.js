import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, newEmail } from '../support/people.js';

const BLANK = { master_file_id: '' };
const soldTo = (id) => ({ master_file_id: id, owner: `Buyer ${id} LLC` });

onEachDatabase('links and the daily license file', ({ newApp }) => {
  const agency = useAgency(newApp);
  const refCodesSeenBy = async (who) =>
    (await who.reports()).map(({ refCode }) => refCode);

  async function approvedHolder(permit) {
    const owner = await agency.claimant(permit);
    answered(await agency.approve(owner.link), 200);
    return owner;
  }

  it('revokes a permit’s links, code and letters when it has a new holder', async () => {
    const seller = await agency.linkedHolder({}, {});
    const { authCode, owner, permit, permits } = seller;
    await owner.claim(permits[1]);
    const employee = await agency.hire(seller);
    const claimant = await agency.claimant(permit);
    const letter = answered(await agency.issueLetter(claimant.link), 200);
    const buyer = await agency.linkedHolder();

    const { report } = await agency.licenses.change(permit, soldTo(buyer.id));
    assert.match(report, /3 .*links?/);
    for (const who of [owner, employee, claimant]) {
      assert.equal((await who.linkTo(permit)).state, 'revoked');
      answered(await who.file(permit), 403);
      const notice = (await agency.inboxOf(who.email)).at(-1);
      assert.match(notice.text, /has a new owner/);
    }
    answered(await claimant.confirm(permit, letter.code), 403);
    assert.equal((await owner.claim(permit)).body.state, 'pending');
    answered(await owner.file(permits[1]), 201);

    assert.equal((await buyer.owner.claim(permit)).body.state, 'linked');
    answered(await employee.join(permit, authCode), 403);
  });

  for (const first of ['master_file_id', 'owner']) {
    it(`sees a sale in two steps, of which the first changes the ${first}`, async () => {
      const seller = await agency.linkedHolder();
      const { owner, permit } = seller;
      const sale = soldTo(`9${permit}`);
      await agency.licenses.change(permit, { [first]: sale[first] });
      const staff = [await agency.hire(seller), await agency.coHolder(seller)];
      answered(await owner.file(permit), 201);

      await agency.licenses.change(permit, sale);
      for (const who of [owner, ...staff])
        answered(await who.file(permit), 403);
      const buyer = await approvedHolder(permit);
      const { refCode } = answered(await buyer.file(permit), 201);
      assert.deepEqual(await refCodesSeenBy(buyer), [refCode]);
      const inbox = await agency.inboxOf(owner.email);
      assert.ok(!inbox.some(({ subject }) => subject.includes(refCode)));
    });
  }

  it('sees at the next import a sale that an earlier release missed', async () => {
    const { owner, permit } = await agency.linkedHolder();
    answered(await owner.file(permit), 201);
    await agency.licenses.change(permit, soldTo(`9${permit}`));
    const restore = (table, columns) =>
      agency.db
        .updateTable(table)
        .set(columns)
        .where('permitNumber', '=', permit)
        .execute();
    await restore('permitLinks', { revokedFor: null, state: 'linked' });
    await restore('breachReports', { ofCurrentHolder: 1, provedOwner: null });

    await agency.licenses.addHolder();
    answered(await owner.file(permit), 403);
    assert.deepEqual(await refCodesSeenBy(await approvedHolder(permit)), []);
  });

  it('leaves the buyer’s code alone when the seller removes someone who once worked there', async () => {
    const seller = await agency.linkedHolder({}, {});
    const { owner, permit, permits } = seller;
    const sister = answered(await owner.claim(permits[1]), 200);
    const employee = await agency.hire(seller);
    const link = answered(
      await employee.join(permits[1], sister.authCode),
      200,
    );
    await employee.remove(employee.link);
    await agency.licenses.change(permit, soldTo('45'));
    const buyer = await approvedHolder(permit);
    const { authCode } = await buyer.linkTo(permit);

    answered(await owner.remove(link), 200);
    assert.equal((await buyer.linkTo(permit)).authCode, authCode);
  });

  it('tells a holder once of all the permits that a file suspends', async () => {
    const { owner, permit, permits } = await agency.linkedHolder({}, {}, {});
    await owner.claimAll(permit);
    const suspended = { license_status: 'Suspended' };
    await agency.licenses.change(permits.slice(0, 2), suspended);
    await agency.licenses.change(permit, { trade_name: 'Gray Heron' });
    const [notice, ...more] = await agency.inboxOf(owner.email);
    assert.deepEqual(more, []);
    assert.match(notice.subject, /^Permit suspended/);
    assert.deepEqual(
      permits.map((number) => notice.text.includes(number)),
      [true, true, false],
    );
  });

  it('leaves no link of the old holder that was made while the import ran', async () => {
    const { authCode, permit } = await agency.linkedHolder();
    let isImporting = true;
    const joining = atOnce(3, async () => {
      while (isImporting) await (await agency.signIn()).join(permit, authCode);
    });
    await agency.licenses
      .change(permit, soldTo('41'))
      .finally(() => (isImporting = false));
    await joining;
    const path = `/admin/permit-links?state=linked&permitNumber=${permit}`;
    assert.equal(answered(await agency.reviewer.get(path), 200).total, 0);
  });

  it('shows a new holder none of the old one’s reports, and the old one none of the new', async () => {
    const seller = await agency.linkedHolder();
    const { permit } = seller;
    const old = answered(await seller.owner.file(permit), 201);
    const buyer = await agency.linkedHolder();
    await agency.licenses.change(permit, soldTo(buyer.id));
    await buyer.owner.claim(permit);
    const recent = answered(await buyer.owner.file(permit), 201);

    assert.deepEqual(await refCodesSeenBy(buyer.owner), [recent.refCode]);
    assert.deepEqual(await refCodesSeenBy(seller.owner), [old.refCode]);
  });

  it('keeps links through a blank holder id, and still sees a change after it', async () => {
    const holder = await agency.linkedHolder();
    const { id, owner, permit } = holder;
    const employee = await agency.hire(holder);
    for (const columns of [BLANK, { master_file_id: id }, BLANK]) {
      await agency.licenses.change(permit, columns);
      assert.equal((await owner.linkTo(permit)).authCode, holder.authCode);
      answered(await employee.file(permit), 201);
    }
    assert.equal((await owner.reports()).length, 3);
    await agency.licenses.change(permit, soldTo('42'));
    answered(await employee.file(permit), 403);
  });

  it('keeps links and reports when a blank holder id is filled in', async () => {
    const { permit } = await agency.licenses.addHolder(BLANK);
    const owner = await approvedHolder(permit);
    const employee = await agency.hire({ owner, permit });
    const { refCode } = answered(await employee.file(permit), 201);
    const impostor = await agency.claimant(permit, newEmail('named.example'));
    await agency.refuse(impostor.link);

    await agency.licenses.change(permit, { master_file_id: '43' });
    assert.deepEqual(await refCodesSeenBy(owner), [refCode]);
    answered(await employee.file(permit), 201);
    answered(await agency.recordDomain('43', 'named.example'), 200);
    assert.equal((await impostor.claim(permit)).body.state, 'pending');

    await agency.licenses.change(permit, soldTo('44'));
    answered(await owner.file(permit), 403);
  });

  it('ends the seller’s link and domain when a permit with a blank id is sold', async () => {
    const chain = await agency.licenses.addHolder();
    for (const buyerId of [chain.id, '']) {
      const { domain, permit } = await agency.licenses.addHolder(BLANK);
      answered(await agency.recordDomain(`permit-${permit}`, domain), 200);
      const seller = await agency.signIn(newEmail(domain));
      assert.equal((await seller.claim(permit)).body.state, 'linked');

      await agency.licenses.change(permit, soldTo(buyerId));
      answered(await seller.file(permit), 403);
      const colleague = await agency.signIn(newEmail(domain));
      assert.equal((await colleague.claim(permit)).body.state, 'pending');
      assert.equal((await seller.claim(chain.permit)).body.state, 'pending');
    }
  });

  it('keeps links through a day’s wrong id, in which they prove nothing else', async () => {
    const holder = await agency.linkedHolder({}, {});
    const { id, owner, permit } = holder;
    const stranger = await agency.licenses.addHolder();
    await agency.licenses.change(permit, { master_file_id: stranger.id });
    answered(await owner.file(permit), 201);
    answered(await owner.claimAll(permit), 403);
    const partner = await agency.coHolder(holder);
    for (const who of [owner, partner]) {
      assert.equal((await who.claim(stranger.permit)).body.state, 'pending');
    }
    answered(await owner.approve(await partner.linkTo(stranger.permit)), 403);
    await agency.claimant(holder.permits[1], newEmail(holder.domain));

    await agency.licenses.change(permit, { master_file_id: id });
    assert.equal((await owner.linkTo(permit)).authCode, holder.authCode);
    assert.equal((await owner.claim(holder.permits[1])).body.state, 'linked');
  });

  it('does not take two blank holder ids for one holder', async () => {
    const { permits } = await agency.licenses.addHolder(BLANK, BLANK);
    const owner = await approvedHolder(permits[0]);
    assert.equal((await owner.claim(permits[1])).body.state, 'pending');
  });

  it('keeps links through a rename, and through a day out of the file', async () => {
    const { owner, permit } = await agency.linkedHolder();
    answered(await owner.file(permit), 201);
    await agency.licenses.change(permit, {
      address: '9 Elm St',
      trade_name: 'Gray Heron',
    });
    answered(await owner.file(permit), 201);
    const names = (await owner.reports()).map(({ tradeName }) => tradeName);
    assert.deepEqual(names, ['Gray Heron', 'Blue Heron Bar']);

    await agency.licenses.drop(permit);
    assert.equal((await owner.linkTo(permit)).state, 'linked');
  });
});
