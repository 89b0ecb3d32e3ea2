import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, mailedCodes, newEmail } from '../support/people.js';

onEachDatabase('a citizen’s sign-in', ({ name, newApp }) => {
  const agency = useAgency(newApp);

  it('leaves no time, even after a wrong code', async () => {
    const email = newEmail();
    const { code } = await mailedCodes(agency.url, agency.mail, email);
    const verify = (typed) =>
      agency.nobody.post('/auth/verify', { code: typed, email });
    answered(await verify(code === '000000' ? '000001' : '000000'), 401);
    const { userId } = answered(await verify(code), 200).account;

    const rows = [
      ...(await agency.rows('accounts')),
      ...(await agency.rows('sessions')).filter((row) => row.userId === userId),
      ...(await agency.rows('signInCodes')),
      ...(await agency.rows('plainCounters')),
    ];
    const times = JSON.stringify(rows).match(/T\d\d:[\d:.]+Z/g);
    for (const time of times) assert.match(time, /^T0[056]:00:00.000Z$/);
  });

  const skip = name === 'PostgreSQL' && 'Its write-ahead log keeps the order.';
  it('leaves no order among the others', { skip }, async () => {
    for (let count = 0; count < 12; count += 1) await agency.signIn();
    for (const table of ['accounts', 'sessions']) {
      const keys = (await agency.rows(table)).map((row) =>
        (row.tokenHash ?? row.id).slice(0, 8),
      );
      assert.deepEqual(keys, keys.toSorted());
      await assert.rejects(
        sql`select rowid from ${sql.table(table)}`.execute(agency.db),
        /no such column/,
      );
    }
  });
});
