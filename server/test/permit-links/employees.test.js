import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, newEmail } from '../support/people.js';

onEachDatabase('linking employees', ({ newApp }) => {
  const agency = useAgency(newApp);

  it('makes no link for a wrong code, then links for the right one in either case', async () => {
    const { authCode, owner, permit } = await agency.linkedHolder();
    const employee = await agency.signIn();
    assert.ok(answered(await employee.join(permit, ' '), 400).fields.authCode);
    answered(await employee.join(permit, 'UUUUUU'), 403, 'wrong_auth_code');
    assert.deepEqual(await employee.links(), []);

    const typed = authCode
      .toLowerCase()
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');
    const link = answered(
      await employee.join(permit, typed, { displayName: 'Sam Lee' }),
      200,
    );
    assert.deepEqual([link.role, link.state], ['employee', 'linked']);
    assert.equal(link.business.state, 'TX');
    assert.ok(
      !JSON.stringify([link, await employee.links()]).includes(`"${authCode}"`),
    );
    assert.deepEqual((await owner.linkTo(permit)).employees, [
      { displayName: 'Sam Lee', email: employee.email, id: link.id },
    ]);
  });

  it('puts a corrected name on later reports only', async () => {
    const holder = await agency.linkedHolder();
    const employee = await agency.hire(holder);
    const rename = (displayName) =>
      employee.request('PATCH', '/account', { displayName });
    answered(await employee.file(holder.permit), 201);
    answered(await rename(' '), 400);
    answered(await rename(undefined), 200);
    answered(await rename('Samuel Lee'), 200);
    answered(await employee.file(holder.permit), 201);
    const names = (await employee.reports()).map(({ filerName }) => filerName);
    assert.deepEqual(names, ['Samuel Lee', 'Sam Lee']);
  });

  it('makes one link of a double tap', async () => {
    const { authCode, permit } = await agency.linkedHolder();
    const employee = await agency.signIn();
    const replies = await atOnce(8, () => employee.join(permit, authCode));
    assert.equal(
      new Set(replies.map((reply) => answered(reply, 200).id)).size,
      1,
    );
  });

  it('opens one permit with a code, and none that has no linked holder', async () => {
    const holder = await agency.linkedHolder({}, {}, {});
    await holder.owner.claim(holder.permits[1]);
    const employee = await agency.hire(holder);
    for (const other of holder.permits.slice(1)) {
      answered(await employee.join(other, holder.authCode), 403);
      assert.equal((await employee.claim(other)).body.state, 'pending');
      answered(await employee.file(other), 403);
    }
  });

  it('revokes every employee of the permit when its code is regenerated', async () => {
    const holder = await agency.linkedHolder({}, {});
    const { authCode, owner, permit, permits } = holder;
    await owner.claim(permits[1]);
    const staff = [await agency.hire(holder), await agency.hire(holder)];
    const elsewhere = await agency.hire({ owner, permit: permits[1] });

    const link = answered(
      await owner.post('/permit-links/regenerate', { permitNumber: permit }),
      200,
    );
    assert.deepEqual(link.employees, []);
    for (const employee of staff) {
      assert.equal((await employee.linkTo(permit)).state, 'revoked');
      answered(await employee.file(permit), 403, 'link_required');
      answered(await employee.join(permit, authCode), 403);
    }
    answered(await elsewhere.file(permits[1]), 201);
    answered(await staff[0].join(permit, link.authCode), 200);
    answered(await staff[0].file(permit), 201);
  });

  it('leaves nobody linked by a code that is regenerated at the same moment', async () => {
    const { authCode, owner, permit } = await agency.linkedHolder();
    const staff = await atOnce(10, () => agency.signIn());
    await atOnce(11, (index) =>
      index === 5
        ? owner.post('/permit-links/regenerate', { permitNumber: permit })
        : staff[index % 10].join(permit, authCode),
    );
    assert.deepEqual((await owner.linkTo(permit)).employees, []);
  });

  it('removes one employee, who can come back by neither the old code nor the domain', async () => {
    const holder = await agency.linkedHolder();
    const { authCode, domain, owner, permit } = holder;
    const [fired, kept] = [
      await agency.hire(holder, newEmail(domain)),
      await agency.hire(holder),
    ];

    const link = answered(
      await owner.request('DELETE', `/permit-links/${fired.link.id}`),
      200,
    );
    assert.deepEqual(
      link.employees.map(({ email }) => email),
      [kept.email],
    );
    answered(await fired.join(permit, authCode), 403);
    assert.equal(answered(await fired.claim(permit), 200).state, 'pending');
    answered(await fired.file(permit), 403);
    answered(await kept.file(permit), 201);

    answered(await owner.remove(fired.link), 409, 'link_state_conflict');
    assert.equal((await owner.linkTo(permit)).authCode, link.authCode);
    answered(await kept.remove(link), 403, 'holder_required');
  });

  it('replaces the code when an employee leaves, once, and tells the holder', async () => {
    const holder = await agency.linkedHolder();
    const { authCode, owner, permit } = holder;
    const [left, kept] = [await agency.hire(holder), await agency.hire(holder)];
    answered(await left.remove(left.link), 200);
    answered(await left.join(permit, authCode), 403);
    answered(await kept.file(permit), 201);

    const link = await owner.linkTo(permit);
    answered(await left.remove(left.link), 200);
    const notices = (await agency.inboxOf(owner.email)).filter(({ text }) =>
      text.includes('The old code no longer works'),
    );
    assert.equal(notices.length, 1);
    answered(await left.join(permit, link.authCode), 200);
  });

  it('gives a holder the codes as a spreadsheet, and an employee none', async () => {
    const holder = await agency.linkedHolder({}, {});
    const { items } = answered(await holder.owner.claimAll(holder.permit), 200);
    const linesFor = async ({ token }) => {
      const reply = await fetch(`${agency.url}/permit-links?format=csv`, {
        headers: { authorization: `Bearer ${token}` },
      });
      return (await reply.text()).trim().split('\r\n').slice(1);
    };
    const lines = await linesFor(holder.owner);
    assert.equal(lines.length, 2);
    for (const [index, { authCode, permitNumber }] of items.entries()) {
      assert.match(lines[index], RegExp(`^${permitNumber},.*,${authCode},`));
    }
    assert.deepEqual(await linesFor(await agency.hire(holder)), []);
  });

  it('lets an employee go on filing while a claim as holder is pending', async () => {
    const holder = await agency.linkedHolder();
    const employee = await agency.hire(holder);
    const claim = answered(await employee.claim(holder.permit), 200);
    answered(await employee.file(holder.permit), 201);

    await agency.approve(claim);
    answered(await employee.join(holder.permit, holder.authCode), 200);
    const links = (await employee.links()).map(({ role, state }) => [
      role,
      state,
    ]);
    assert.deepEqual(links, [['holder', 'linked']]);
  });
});
