import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, tally } from '../support/people.js';

const emailsOf = (people) => people.map(({ email }) => email);

onEachDatabase('several holders of one business', ({ newApp }) => {
  const agency = useAgency(newApp);
  const statesOf = async (who) => (await who.links()).map(({ state }) => state);

  it('approve a claim on any of its permits, which nobody else can', async () => {
    const holder = await agency.linkedHolder({}, {});
    const { owner, permit, permits } = holder;
    const claimant = await agency.claimant(permits[1]);
    const { claims } = await owner.linkTo(permit);
    assert.deepEqual(emailsOf(claims), [claimant.email]);
    const stranger = (await agency.linkedHolder()).owner;
    for (const who of [claimant, stranger, await agency.hire(holder)]) {
      answered(await who.approve(claimant.link), 403, 'holder_required');
    }

    const replies = await atOnce(2, () => owner.approve(claims[0]));
    assert.deepEqual(tally(replies), { 200: 1, 409: 1 });
    const { authCode, state } = replies.find(
      ({ status }) => status === 200,
    ).body;
    assert.deepEqual([state, authCode], ['linked', undefined]);
    answered(await claimant.file(permits[1]), 201);
    const { holders } = await claimant.linkTo(permits[1]);
    assert.deepEqual(emailsOf(holders), [owner.email]);
  });

  it('refuse a claim, which then cannot be approved', async () => {
    const { authCode, owner, permit } = await agency.linkedHolder();
    const claimant = await agency.claimant(permit);
    answered(await owner.refuse(claimant.link), 200);
    const after = await owner.linkTo(permit);
    assert.deepEqual([after.claims, after.authCode], [[], authCode]);
    assert.equal((await claimant.linkTo(permit)).revokedFor, 'refused');
    answered(await owner.approve(claimant.link), 409);
    await claimant.claim(permit);
    assert.equal((await owner.linkTo(permit)).claims[0].revokedBefore, true);
  });

  it('remove one who linked later from every permit, and never an earlier one', async () => {
    const holder = await agency.linkedHolder({}, {});
    const { owner, permit, permits } = holder;
    const manager = await agency.coHolder(holder);
    const employee = await agency.hire(holder);
    await manager.claimAll(permit);
    const { authCode } = answered(await owner.claim(permits[1]), 200);

    const [senior] = (await manager.linkTo(permits[1])).holders;
    const [junior] = (await owner.linkTo(permits[1])).holders;
    assert.deepEqual([senior.removable, junior.removable], [false, true]);
    answered(await manager.remove(senior), 403, 'holder_required');
    answered(await owner.remove(junior), 200);

    assert.deepEqual(await statesOf(manager), ['revoked', 'revoked']);
    await manager.remove(junior);
    assert.deepEqual(await manager.links(), []);
    answered(await manager.join(permits[1], authCode), 403);
    assert.equal((await manager.claim(permit)).body.state, 'pending');
    answered(await employee.file(permit), 201);
  });

  it('remove a person in every role, and are told when the codes change', async () => {
    const holder = await agency.linkedHolder({}, {});
    const { owner, permit, permits } = holder;
    const sister = answered(await owner.claim(permits[1]), 200);
    assert.equal(sister.lastHolder, true);
    const [partner, manager] = [
      await agency.coHolder(holder),
      await agency.coHolder(holder),
    ];
    answered(await manager.join(permits[1], sister.authCode), 200);
    assert.equal((await owner.linkTo(permit)).lastHolder, false);

    answered(await owner.remove(manager.link), 200);
    for (const number of permits) answered(await manager.file(number), 403);
    const { subject } = (await agency.inboxOf(partner.email)).at(-1);
    assert.match(subject, /^The code for employees has changed/);
  });

  it('change nothing from a list that has gone stale', async () => {
    const holder = await agency.linkedHolder();
    const { owner, permit } = holder;
    const employee = await agency.hire(holder);
    const claim = answered(await employee.claim(permit), 200);
    answered(await owner.remove(claim), 409, 'link_state_conflict');
    answered(await agency.revoke(claim), 409, 'link_state_conflict');

    answered(await agency.approve(claim), 200);
    answered(await owner.refuse(claim), 409);
    answered(await agency.refuse(claim), 409);
    answered(await owner.remove(employee.link), 409);
    assert.deepEqual(await statesOf(employee), ['linked']);
  });

  it('withdraw their own claim or link, and dismiss a revoked one', async () => {
    const holder = await agency.linkedHolder();
    const { owner, permit } = holder;
    const [claimant, leaver, removed] = [
      await agency.claimant(permit),
      await agency.coHolder(holder),
      await agency.hire(holder),
    ];
    const { authCode } = answered(await owner.remove(removed.link), 200);
    for (const who of [claimant, leaver, removed]) {
      assert.equal(answered(await who.remove(who.link), 200).state, 'revoked');
      assert.deepEqual(await who.links(), []);
    }
    const { claims, holders } = await owner.linkTo(permit);
    assert.deepEqual([claims, holders], [[], []]);
    answered(await leaver.join(permit, authCode), 403);
  });

  it('link all of its permits in one step, and no others', async () => {
    const holder = await agency.linkedHolder(...Array(30).fill({}));
    const { link, owner, permit, permits } = holder;
    await agency.licenses.addHolder();
    assert.equal(link.unlinkedPermits, 29);
    for (const who of [
      await agency.hire(holder),
      await agency.claimant(permit),
    ]) {
      answered(await who.claimAll(permit), 403, 'holder_required');
    }

    for (const reply of await atOnce(2, () => owner.claimAll(permit))) {
      const { items } = answered(reply, 200);
      assert.deepEqual(items.map((one) => one.permitNumber).sort(), permits);
      assert.equal(new Set(items.map((one) => one.authCode)).size, 30);
      assert.deepEqual([items[0].id, items[0].unlinkedPermits], [link.id, 0]);
    }
  });
});
