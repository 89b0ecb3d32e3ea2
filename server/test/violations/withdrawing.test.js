import assert from 'node:assert/strict';
import { it } from 'node:test';
import { importViolations } from '../../directory/violations/importViolations.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { fileOf } from '../support/dataFiles.js';
import { answered } from '../support/people.js';

onEachDatabase('withdrawing a public case', ({ newApp }) => {
  const agency = useAgency(newApp);

  it('is for reviewers, is recorded once, and outlasts the next import', async () => {
    const { db, reviewer } = agency;
    const { permit } = await agency.licenses.addHolder();
    const file = fileOf(
      `Permit,Date,Category,Outcome\n${permit},2024-03-08,Sign,Fine\n`,
    );
    await importViolations(db, file);
    const shown = async () =>
      answered(await reviewer.request('GET', `/businesses/b${permit}`), 200)
        .violations;
    const [{ id }] = await shown();
    const withdraw = (who, which = id) =>
      who.request('DELETE', `/admin/violations/${which}`);

    answered(await withdraw(await agency.signIn()), 403);
    answered(await withdraw(reviewer, 'unknown'), 404);
    assert.equal((await shown()).length, 1);
    answered(await withdraw(reviewer), 200);
    answered(await withdraw(reviewer), 200);
    await importViolations(db, file);
    assert.deepEqual(await shown(), []);
    const { items } = answered(
      await reviewer.request('GET', `/admin/audit?subjectId=${id}`),
      200,
    );
    assert.deepEqual(
      items.map(({ action, detail }) => [action, detail.permitNumber]),
      [['violation_withdrawn', permit]],
    );
  });
});
