import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, newEmail } from '../support/people.js';

onEachDatabase('an account’s language', ({ newApp }) => {
  const agency = useAgency(newApp);
  const inSpanish = (path, body) =>
    agency.nobody.request('POST', path, body, { 'accept-language': 'es-MX' });

  it('is that of its sign-in, whose e-mail and errors are in it too', async () => {
    const email = newEmail();
    answered(await inSpanish('/auth/code', { email }), 202);
    const { subject, text } = await agency.mail.waitFor(email);
    assert.match(subject, /\d{6} es su código para iniciar sesión/);
    assert.match(text, /durante 10 minutos/);

    const typo = await inSpanish('/auth/verify', { code: '12', email });
    assert.match(answered(typo, 400).fields.code, /6 dígitos/);
    const [code] = /\d{6}/.exec(subject);
    const signedIn = await inSpanish('/auth/verify', { code, email });
    assert.equal(answered(signedIn, 200).account.language, 'es');
  });

  it('can be changed to one that we have, and nothing else with it', async () => {
    const { get, request } = await agency.signIn();
    answered(await request('PATCH', '/account', { language: 'fr' }), 400);
    const changes = { language: 'es', reviewer: 1 };
    answered(await request('PATCH', '/account', changes), 200);
    const { language, reviewer } = answered(await get('/account'), 200);
    assert.deepEqual([language, reviewer], ['es', false]);
  });
});
