import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, tally } from '../support/people.js';

onEachDatabase('copies of a confirmation', ({ newApp }) => {
  const agency = useAgency(newApp);

  async function filedByEmployee(holder) {
    const employee = await agency.hire(holder);
    const { id, refCode } = answered(await employee.file(holder.permit), 201);
    return {
      copiesFor: async ({ email }) =>
        (await agency.inboxOf(email)).filter(({ subject }) =>
          subject.includes(refCode),
        ),
      employee,
      resend: (who) => who.post(`/breach-reports/${id}/resend`),
    };
  }

  it('go to each linked holder, who can ask again, as can one who links later', async () => {
    const holder = await agency.linkedHolder();
    const [colleague, later] = [
      await agency.hire(holder),
      await agency.claimant(holder.permit),
    ];
    const { copiesFor, employee, resend } = await filedByEmployee(holder);
    const [copy] = await copiesFor(holder.owner);
    assert.match(copy.text, /copy as a linked holder[^]*^Name: Sam Lee$/m);
    answered(await resend(colleague), 403);
    answered(await resend(later), 403);

    await agency.approve(later.link);
    answered(await resend(later), 200);
    answered(await resend(holder.owner), 200);
    const counts = [];
    for (const who of [holder.owner, later, employee, colleague]) {
      counts.push((await copiesFor(who)).length);
    }
    assert.deepEqual(counts, [2, 1, 1, 0]);
  });

  it('are resent as first written, three times an hour, and stay sent meanwhile', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const holder = await agency.linkedHolder();
    const { copiesFor, employee, resend } = await filedByEmployee(holder);
    await agency.licenses.change(holder.permit, { trade_name: 'Renamed' });
    await agency.revoke(employee.link);

    for (let count = 1; count <= 3; count += 1) {
      assert.equal((await copiesFor(employee)).length, count);
      const report = answered(await resend(employee), 200);
      assert.equal(report.confirmationEmailState, 'sent');
    }
    const [first, second] = await copiesFor(employee);
    assert.equal(second.text, first.text);
    assert.notEqual(second.messageId, first.messageId);
    answered(await resend(employee), 429, 'too_many_tries');
    answered(await resend(holder.owner), 200);
  });

  it('cost nothing, and are not doubled, while none can be delivered', async (t) => {
    const holder = await agency.linkedHolder();
    agency.mail.refuse();
    t.after(() => agency.mail.accept());
    const { copiesFor, employee, resend } = await filedByEmployee(holder);
    const readers = [employee, holder.owner];
    const replies = await atOnce(10, (index) => resend(readers[index % 2]));
    assert.deepEqual(tally(replies), { 200: 10 });

    agency.mail.accept();
    for (const who of readers) {
      assert.equal((await copiesFor(who)).length, 1);
      answered(await resend(who), 200);
    }
  });

  it('are in each reader’s language, and a Spanish one carries the English', async () => {
    const holder = await agency.linkedHolder();
    await holder.owner.request('PATCH', '/account', { language: 'es' });
    const { copiesFor, employee } = await filedByEmployee(holder);
    const [[spanish], [english]] = [
      await copiesFor(holder.owner),
      await copiesFor(employee),
    ];
    assert.match(spanish.subject, /^Se recibió el reporte/);
    for (const body of [spanish.text, spanish.html]) {
      assert.match(
        body,
        /reporte autorizado del incidente[^]*Empleado autorizado[^]*This is the authorized incident report[^]*Authorized employee/,
      );
    }
    assert.doesNotMatch(english.text, /autorizado/);
  });
});
