import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, tally } from '../support/people.js';

onEachDatabase('addenda to a breach of peace report', ({ newApp }) => {
  const agency = useAgency(newApp);

  async function filedByEmployee() {
    const holder = await agency.linkedHolder();
    const employee = await agency.hire(holder);
    const changes = { policeCalled: true, policeCaseNo: 'not issued yet' };
    const { id, refCode } = answered(
      await employee.file(holder.permit, changes),
      201,
    );
    const path = `/breach-reports/${id}`;
    return {
      add: (who, body) => who.post(`${path}/addenda`, body),
      employee,
      holder,
      id,
      read: async (who = employee) => answered(await who.get(path), 200),
      refCode,
    };
  }

  const addendumMail = async ({ email }) =>
    (await agency.inboxOf(email)).filter(({ subject }) =>
      subject.startsWith('Addendum'),
    );

  it('are dated, signed and confirmed, and leave the original as it was', async () => {
    const { add, employee, holder, read, refCode } = await filedByEmployee();
    await agency.inboxOf(employee.email);
    const original = await read();
    await agency.licenses.change(holder.permit, {
      license_status: 'Suspended',
    });
    const addenda = [
      answered(await add(employee, { policeCaseNo: ' APD-27-1 ' }), 201),
      answered(await add(holder.owner, { text: 'It was the side door.' }), 201),
    ];

    assert.deepEqual(await read(), { ...original, addenda });
    assert.deepEqual(
      addenda.map((one) => [one.number, one.filerRole, one.policeCaseNo]),
      [
        [1, 'employee', 'APD-27-1'],
        [2, 'holder', null],
      ],
    );
    assert.ok(addenda[0].at >= original.submittedAt);
    const [toEmployee, ...others] = await addendumMail(employee);
    assert.deepEqual(others, []);
    assert.ok(toEmployee.subject.includes(refCode));
    assert.match(toEmployee.text, /^Police case number: APD-27-1$/m);
    assert.equal((await addendumMail(holder.owner)).length, 2);
  });

  it('reach the reviewers’ record and change feed', async () => {
    const { add, employee, id } = await filedByEmployee();
    const get = async (path) => answered(await agency.reviewer.get(path), 200);
    const { next } = await get('/admin/changes');
    await add(employee, { text: 'A knife was found later.' });

    const { items } = await get(`/admin/changes?after=${next}`);
    assert.deepEqual(
      items.map((item) => item.id),
      [id],
    );
    const history = await get(`/admin/breach-reports/${id}/history`);
    assert.match(JSON.stringify(history), /A knife was found later/);
  });

  it('are stored and mailed once, however often they are sent', async () => {
    const { add, employee, holder, read } = await filedByEmployee();
    const body = { id: randomUUID(), text: 'Three persons, not two.' };
    assert.deepEqual(tally(await atOnce(8, () => add(employee, body))), {
      200: 7,
      201: 1,
    });
    answered(await add(employee, { ...body, text: 'Four.' }), 422, 'id_reused');
    answered(await add(holder.owner, body), 422, 'id_reused');
    await agency.revoke(employee.link);
    answered(await add(employee, body), 200);
    assert.equal((await read()).addenda.length, 1);
    assert.equal((await addendumMail(employee)).length, 1);
  });

  it('are refused when empty, too long, too many, or not the caller’s to add', async () => {
    const { add, employee, holder, read } = await filedByEmployee();
    for (const body of [undefined, [], {}, { text: ' ' }, { text: 7 }]) {
      answered(await add(employee, body), 400);
    }
    answered(await add(employee, { text: 'x'.repeat(2001) }), 400);

    const body = { text: 'One more thing.' };
    answered(await add(await agency.hire(holder), body), 403);
    answered(await add(await agency.signIn(), body), 403);
    await agency.revoke(employee.link);
    assert.equal((await read()).canAdd, false);
    answered(await add(employee, body), 403, 'link_required');

    assert.deepEqual(tally(await atOnce(21, () => add(holder.owner, body))), {
      201: 20,
      429: 1,
    });
  });
});
