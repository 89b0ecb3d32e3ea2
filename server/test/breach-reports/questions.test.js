import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';

onEachDatabase('what follows a breach report', ({ newApp }) => {
  const agency = useAgency(newApp);

  async function filedByEmployee(changes) {
    const holder = await agency.linkedHolder();
    const employee = await agency.hire(holder);
    const { id } = answered(await employee.file(holder.permit, changes), 201);
    const path = `/breach-reports/${id}`;
    const { reviewer } = agency;
    return {
      ...holder,
      add: async (who, body) =>
        answered(await who.post(`${path}/addenda`, body), 201),
      ask: async (text) =>
        answered(await reviewer.post(`/admin${path}/messages`, { text }), 201),
      close: async (outcome) =>
        answered(
          await reviewer.request('PATCH', `/admin${path}`, { outcome }),
          200,
        ),
      employee,
      read: async (who) => answered(await who.get(path), 200),
    };
  }

  const mailAbout = async ({ email }, pattern) =>
    (await agency.inboxOf(email)).filter(({ subject }) =>
      pattern.test(subject),
    );

  async function csvFor({ token }) {
    const reply = await fetch(`${agency.url}/breach-reports?format=csv`, {
      headers: { authorization: `Bearer ${token}` },
    });
    return reply.text();
  }

  it('is a question and an outcome, for the filer and the holders', async () => {
    const scene = await filedByEmployee();
    const { add, ask, close, employee, owner, permit, read } = scene;
    const colleague = await agency.hire(scene);
    await ask('Who called the police?');
    await close('not_enough_information');
    for (const who of [employee, owner]) {
      const { awaitsAnswer, messages, outcome } = await read(who);
      assert.deepEqual(
        [awaitsAnswer, messages.map(({ text }) => text), outcome],
        [true, ['Who called the police?'], 'not_enough_information'],
      );
      const [[asked], [closed]] = [
        await mailAbout(who, /has a question/),
        await mailAbout(who, /was closed/),
      ];
      assert.ok(asked.text.includes(permit));
      assert.match(closed.text, /did not have enough information/);
    }
    assert.deepEqual(await agency.inboxOf(colleague.email), []);

    await add(employee, { text: 'The bartender did.' });
    const [{ awaitsAnswer, outcome, status }] = await owner.reports();
    assert.deepEqual(
      [awaitsAnswer, outcome, status],
      [false, null, 'received'],
    );
  });

  for (const how of ['is removed', 'leaves']) {
    it(`is kept from a filer who ${how}`, async () => {
      const { add, ask, close, employee, owner, permit, read } =
        await filedByEmployee();
      await add(owner, { text: 'The window is mended.' });
      await (how === 'leaves' ? employee : owner).remove(employee.link);
      // The confirmations must have gone, since the report shows their state.
      await agency.inboxOf(employee.email);
      const then = await read(employee);
      assert.equal(then.addenda.length, 1);

      await add(owner, { policeCaseNo: '27-0042', text: 'Fired for theft.' });
      await ask('What was the theft?');
      await close('action_taken');
      await employee.claim(permit);
      assert.deepEqual(await read(employee), then);
      assert.equal((await employee.reports())[0].status, 'submitted');
      assert.doesNotMatch(await csvFor(employee), /theft|27-0042|action_taken/);
      assert.deepEqual(await mailAbout(employee, /question|closed/), []);
    });
  }

  it('gives the spreadsheet its case number, and names the premises by e-mail', async () => {
    const { add, employee, owner, permit } = await filedByEmployee({
      policeCalled: true,
      policeCaseNo: 'not issued yet',
    });
    await add(employee, { policeCaseNo: '27-0042' });
    await add(employee, { text: 'One of them left.' });
    const csv = await csvFor(owner);
    assert.match(csv, /,27-0042,/);
    assert.doesNotMatch(csv, /not issued yet/);
    const [{ text }] = await mailAbout(owner, /^Addendum/);
    assert.match(text, RegExp(`${permit}[^]*Cedar St`));
  });
});
