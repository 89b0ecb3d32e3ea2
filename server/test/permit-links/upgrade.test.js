import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readFixture } from '../../../test/release/support/fixtures.js';
import { useUpgraded } from '../../../test/release/support/useUpgraded.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';

onEachDatabase('the links that 0.2.0 stored', (tools) => {
  const scene = useUpgraded(tools, '0.2.0');
  const rowsOf = (table) =>
    scene.app.db.selectFrom(table).selectAll().execute();
  const statesOf = (rows) => rows.map(({ id, state }) => [id, state]).sort();

  it('keep their states, and know their owners', async () => {
    const before = readFixture('database', undefined, '0.2.0').flatMap(
      ([table, row]) => (table === 'permit_links' ? [row] : []),
    );
    const now = await rowsOf('permitLinks');
    assert.deepEqual(statesOf(now), statesOf(before));
    assert.ok(
      now.every((link) => link.provedOwner || link.state === 'revoked'),
    );
  });

  it('leave the domain used, and remember employees', async () => {
    const domains = await rowsOf('holderDomains');
    assert.equal(domains.find(({ holderId }) => holderId === '800001').used, 1);
    const employees = await rowsOf('employeeMailboxes');
    assert.deepEqual(employees.map(({ mailbox }) => mailbox).sort(), [
      'cook@people.example',
      'dana@people.example',
      'fired@people.example',
    ]);
  });

  it('keep their seniority when a holder’s first permit is unlinked', async () => {
    const { owner, partner, reviewer, third } = scene.people;
    answered(await owner.remove(await owner.linkTo('700001')), 200);
    answered(await partner.remove(await owner.linkTo('700002')), 403);

    const { id } = await partner.linkTo('700001');
    answered(await reviewer.post(`/admin/permit-links/${id}/revoke`), 200);
    answered(await third.file('700002'), 403);
    answered(await owner.file('700002'), 201);
  });
});
