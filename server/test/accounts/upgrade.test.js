import assert from 'node:assert/strict';
import { it } from 'node:test';
import { Migrator } from 'kysely';
import { texasDay } from '../../../rules/time.js';
import { giveSecondFactor } from '../../../test/support/authenticator.js';
import { hashOfToken } from '../../people/accounts/sessions.js';
import { openDatabase } from '../../platform/db/open.js';
import { readSettings } from '../../platform/settings.js';
import * as demo from '../../sample/demo.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, person } from '../support/people.js';

const MOMENT = '2027-01-05T21:34:56.789Z';

async function storeAsBefore(db) {
  const migrations = {};
  for (const name of ['001-business-data', '002-complaints', '003-accounts']) {
    migrations[name] = await import(`../../platform/db/migrations/${name}.js`);
  }
  const provider = { getMigrations: () => migrations };
  await new Migrator({ db, provider }).migrateToLatest();
  const insert = (table, row) => db.insertInto(table).values(row).execute();

  for (const userId of ['owner', 'cook', 'reviewer']) {
    await insert('accounts', {
      createdAt: MOMENT,
      displayName: '',
      email: `${userId}@${demo.DEMO_DOMAIN}`,
      id: userId,
      reviewer: Number(userId === 'reviewer'),
    });
    const lastUsedDay = texasDay(Date.now());
    await insert('sessions', {
      lastUsedDay,
      tokenHash: hashOfToken(userId),
      userId,
    });
  }
  for (const userId of ['owner', 'cook']) {
    await insert('permitLinks', {
      holderId: demo.DEMO_HOLDER_ID,
      id: `${userId}-link`,
      linkedAt: MOMENT,
      permitNumber: demo.DEMO_PERMIT,
      proof: 'domain',
      requestedAt: MOMENT,
      role: 'holder',
      state: 'linked',
      userId,
    });
  }
}

onEachDatabase('accounts from before the upgrade', ({ newApp, newEnv }) => {
  it('keep their tokens and links, and lose the time of their first sign-in', async () => {
    const env = await newEnv();
    const db = openDatabase(readSettings(env));
    await storeAsBefore(db).finally(() => db.destroy());
    const app = await newApp({ env });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const owner = person(url, { token: 'owner' });

    const { createdAt, language } = answered(await owner.get('/account'), 200);
    assert.deepEqual([createdAt, language], ['2027-01-05T00:00:00.000Z', 'en']);
    const reviewer = person(url, { token: 'reviewer' });
    answered(await reviewer.get('/admin/audit'), 401, 'second_factor_required');
    await giveSecondFactor(url, 'reviewer');
    answered(await reviewer.get('/admin/audit'), 200);
    answered(await owner.claimAll(demo.DEMO_PERMIT), 200);
    const [cook] = (await owner.linkTo(demo.DEMO_PERMIT)).holders;
    assert.deepEqual(answered(await owner.remove(cook), 200).holders, []);
    const orphan = { lastUsedDay: '', tokenHash: '', userId: 'nobody' };
    await assert.rejects(
      app.db.insertInto('sessions').values(orphan).execute(),
      /foreign key/i,
    );
  });
});
