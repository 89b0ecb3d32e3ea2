import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';

onEachDatabase('e-mail about links', ({ newApp }) => {
  const agency = useAgency(newApp);
  const headingsFor = async ({ email }) =>
    (await agency.inboxOf(email)).map(({ subject }) => subject.split(':')[0]);

  it('tells the linked holders once, and nobody else, when another asks or links', async () => {
    const holder = await agency.linkedHolder({}, {}, {});
    const employee = await agency.hire(holder);
    await agency.inboxOf(holder.owner.email);
    const newcomer = await agency.claimant(holder.permits[1]);
    await newcomer.claim(holder.permits[1]);
    await newcomer.claim(holder.permits[2]);
    const { code } = answered(await agency.issueLetter(newcomer.link), 200);
    await newcomer.confirm(holder.permits[1], code);

    assert.deepEqual((await headingsFor(holder.owner)).sort(), [
      'An employee has joined',
      'Another permit holder has linked',
      'Someone asks to be a permit holder',
    ]);
    const [joined, ...others] = await agency.inboxOf(holder.owner.email);
    assert.ok(joined.text.includes(employee.email));
    for (const { text } of others) {
      assert.ok(
        text.includes(newcomer.email) && text.includes(holder.permits[1]),
      );
    }
    assert.deepEqual(await headingsFor(employee), []);
    assert.deepEqual(await headingsFor(newcomer), []);
  });

  it('tells whoever is approved, refused or revoked, in their language', async () => {
    const { owner, permit } = await agency.linkedHolder();
    const claim = async () => {
      const who = await agency.signIn(undefined, { language: 'es' });
      return { ...who, link: answered(await who.claim(permit), 200) };
    };
    for (const [approve, refuse, remove] of [
      [agency.approve, agency.refuse, agency.revoke],
      [owner.approve, owner.refuse, owner.remove],
    ]) {
      const [approved, refused] = [await claim(), await claim()];
      await approve(approved.link);
      await refuse(refused.link);
      assert.deepEqual(await headingsFor(refused), ['Se rechazó su solicitud']);
      assert.deepEqual(await headingsFor(approved), ['Se aprobó su solicitud']);
      await remove(approved.link);
      await remove(approved.link);
      assert.deepEqual((await headingsFor(approved)).slice(1), [
        'Su cuenta ya no está vinculada',
      ]);
    }
  });

  it('tells employees why Regenerate unlinked them', async () => {
    const holder = await agency.linkedHolder();
    const { email } = await agency.hire(holder);
    const permitNumber = holder.permit;
    await holder.owner.post('/permit-links/regenerate', { permitNumber });
    const [{ text }] = await agency.inboxOf(email);
    assert.match(text, /replaced the code.*breachofpeace@tabc.texas.gov/s);
  });

  it('is one message for many permits', async () => {
    const holder = await agency.linkedHolder(...Array(15).fill({}));
    await holder.owner.claimAll(holder.permit);
    await agency.revoke(holder.link);
    const [notice, ...more] = await agency.inboxOf(holder.owner.email);
    assert.deepEqual(more, []);
    assert.match(notice.text, /A reviewer revoked.*And 5 more/s);
  });
});
