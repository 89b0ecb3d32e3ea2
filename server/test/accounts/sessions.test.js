import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS } from '../../../rules/time.js';
import { deleteExpired } from '../../people/accounts/sessions.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, mailedCodes, newEmail } from '../support/people.js';

onEachDatabase('tokens', ({ newApp }) => {
  const agency = useAgency(newApp);

  it('ends the one token that signs out', async () => {
    const phone = await agency.signIn();
    const tablet = await agency.signIn(phone.email);
    answered(await phone.post('/auth/sign-out'), 204);
    answered(await phone.get('/account'), 401, 'sign_in_required');
    assert.equal(
      answered(await tablet.get('/account'), 200).email,
      phone.email,
    );
  });

  it('takes a POST that names a content type but has no body', async () => {
    for (const type of [
      'application/json',
      'application/x-www-form-urlencoded',
    ]) {
      const { request } = await agency.signIn();
      const headers = { 'content-type': type };
      answered(
        await request('POST', '/auth/sign-out', undefined, headers),
        204,
      );
    }
  });

  it('takes nothing but the token itself', async () => {
    const { token } = await agency.signIn();
    const [{ tokenHash }] = await agency.rows('sessions');
    const ask = (authorization) =>
      agency.nobody.request('GET', '/account', undefined, { authorization });
    answered(await ask(`bearer ${token}`), 200);
    for (const wrong of [
      'Bearer',
      `Bearer ${token}x`,
      `Basic ${token}`,
      `Bearer ${tokenHash}`,
    ]) {
      answered(await ask(wrong), 401, 'sign_in_required');
    }
  });

  it('keeps a token that is used, and deletes one after 90 days of disuse', async (t) => {
    const [regular, absent] = [await agency.signIn(), await agency.signIn()];
    await mailedCodes(agency.url, agency.mail, newEmail());
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 89 * DAY_MS });
    answered(await regular.get('/account'), 200);
    t.mock.timers.tick(3 * DAY_MS);
    answered(await absent.get('/account'), 401);

    await deleteExpired(agency.db);
    answered(await regular.get('/account'), 200);
    const sessions = await agency.rows('sessions');
    assert.equal(sessions.length, 1);
    assert.match(sessions[0].lastUsedDay, /^\d{4}-\d\d-\d\d$/);
    assert.deepEqual(await agency.rows('signInCodes'), []);
  });
});
