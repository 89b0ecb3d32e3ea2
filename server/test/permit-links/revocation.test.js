import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';

onEachDatabase('a link that a reviewer revokes', ({ newApp }) => {
  const agency = useAgency(newApp);
  const stateOnClaim = async (who, permit) =>
    answered(await who.claim(permit), 200).state;

  it('never comes back by domain, by another permit or under a +tag', async () => {
    const { domain, id, link, owner, permits } = await agency.linkedHolder(
      {},
      {},
      {},
    );
    await owner.claim(permits[1]);
    assert.equal(answered(await agency.revoke(link), 200).state, 'revoked');
    const revoked = await owner.linkTo(permits[0]);
    assert.deepEqual([revoked.state, revoked.authCode], ['revoked', undefined]);

    await agency.recordDomain(id, domain);
    assert.equal(await stateOnClaim(owner, permits[0]), 'pending');
    assert.equal(await stateOnClaim(owner, permits[2]), 'pending');
    const alias = await agency.signIn(`owner+2@${domain}`);
    assert.equal(await stateOnClaim(alias, permits[0]), 'pending');
    answered(await owner.file(permits[0]), 403);
    const colleague = await agency.signIn(`manager@${domain}`);
    assert.equal(await stateOnClaim(colleague, permits[0]), 'linked');
  });

  it('comes back when a reviewer, who is told of its past, approves that one claim', async () => {
    const { link, owner, permit, permits } = await agency.linkedHolder({}, {});
    await agency.revoke(link);
    await owner.claim(permit);
    await owner.claim(permits[1]);
    const listed = await agency.reviewer.get(
      `/admin/permit-links?email=${owner.email}`,
    );
    const [claim] = answered(listed, 200).items;
    assert.equal(claim.revokedBefore, true);
    await agency.approve(claim);
    answered(await owner.file(permit), 201);
    answered(await owner.file(permits[1]), 403);
  });

  it('takes with it the permits that it proved', async () => {
    const { permits } = await agency.licenses.addHolder({}, {}, {});
    const impostor = await agency.claimant(permits[0]);
    await agency.approve(impostor.link);
    for (const permit of permits)
      assert.equal(await stateOnClaim(impostor, permit), 'linked');
    const accomplice = await agency.hire({
      owner: impostor,
      permit: permits[2],
    });

    await agency.revoke(impostor.link);
    for (const permit of permits) answered(await impostor.file(permit), 403);
    answered(await accomplice.file(permits[2]), 403);
    assert.deepEqual(
      await agency
        .rows('authCodes')
        .then((rows) =>
          rows.filter((row) => permits.includes(row.permitNumber)),
        ),
      [],
    );
  });

  it('takes with it the code, and the employees who joined while it was known', async () => {
    const holder = await agency.linkedHolder();
    const { authCode, permit } = holder;
    const earlier = await agency.hire(holder);
    const impostor = await agency.claimant(permit);
    await agency.approve(impostor.link);
    const later = await agency.hire({ owner: impostor, permit });

    await agency.revoke(impostor.link);
    answered(await impostor.join(permit, authCode), 403);
    answered(await later.file(permit), 403);
    const [notice] = await agency.inboxOf(later.email);
    assert.match(
      notice.text,
      /no longer linked.*breachofpeace@tabc.texas.gov/s,
    );
    answered(await earlier.file(permit), 201);
    await agency.hire(holder);
  });

  it('takes with it the holders whom it approved, though its first link was withdrawn', async () => {
    const { permits } = await agency.licenses.addHolder({}, {}, {});
    const impostor = await agency.claimant(permits[0]);
    await agency.approve(impostor.link);
    await impostor.claimAll(permits[0]);
    const friend = await agency.coHolder({
      owner: impostor,
      permit: permits[2],
    });
    answered(await impostor.remove(impostor.link), 200);

    await agency.revoke(await impostor.linkTo(permits[1]));
    for (const who of [impostor, friend])
      answered(await who.file(permits[2]), 403);
  });

  it('takes with it every later holder but those of a letter or a reviewer', async () => {
    const holder = await agency.linkedHolder({}, {});
    const { link, permit, permits } = holder;
    const proved = await agency.claimant(permit);
    await agency.approve(proved.link);
    await proved.claimAll(permit);
    await proved.remove(proved.link);
    const approved = await agency.coHolder({ owner: proved, permit });

    await agency.revoke(link);
    answered(await proved.file(permits[1]), 201);
    answered(await approved.file(permit), 403);
  });

  it('replaces the code that a revoked employee knew', async () => {
    const holder = await agency.linkedHolder();
    const [revoked, kept] = [
      await agency.hire(holder),
      await agency.hire(holder),
    ];
    await agency.revoke(revoked.link);
    answered(await revoked.join(holder.permit, holder.authCode), 403);
    answered(await kept.file(holder.permit), 201);
  });

  it('changes nothing for the real holder when a stranger’s claim is turned down', async () => {
    const holder = await agency.linkedHolder();
    await agency.hire(holder);
    const before = await holder.owner.links();
    await agency.refuse((await agency.claimant(holder.permit)).link);
    assert.deepEqual(await holder.owner.links(), before);
  });
});
