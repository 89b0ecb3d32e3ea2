import assert from 'node:assert/strict';
import { it } from 'node:test';
import punycode from 'punycode.js';
import { MINUTE_MS } from '../../../rules/time.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import {
  answered,
  atOnce,
  mailedCodes,
  newEmail,
  tally,
} from '../support/people.js';

onEachDatabase('signing in', ({ newApp }) => {
  const agency = useAgency(newApp);
  const ask = (email) => agency.nobody.post('/auth/code', { email });
  const codesFor = (email) => mailedCodes(agency.url, agency.mail, email);
  const verify = (email, code) =>
    agency.nobody.post('/auth/verify', { code, email });

  it('makes the account on the first sign-in and finds it on the next', async () => {
    const email = newEmail();
    const first = answered(
      await verify(email, (await codesFor(email)).code),
      200,
    );
    const { createdAt, userId, ...account } = first.account;
    assert.deepEqual(account, {
      displayName: '',
      email,
      language: 'en',
      reviewer: false,
    });

    const { code } = await codesFor(email);
    const asTyped = [
      ` ${email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    ];
    const second = answered(await verify(...asTyped), 200);
    assert.deepEqual(second.account, { ...account, createdAt, userId });
    assert.notEqual(second.token, first.token);
  });

  it('gives each address one account, however it is spelled', async () => {
    for (const [mailbox, ...spellings] of [
      ["pat.o'neil@pub.example", 'Pat.O’Neil@pub.example'],
      ['b&b@pub.example', '\u200bB&B@pub.example\u00a0'],
      ['pat@xn--pea-8ma.example', 'pat@peña.example', 'pat@PEN\u0303A.example'],
    ]) {
      const userIds = new Set();
      for (const typed of [mailbox, ...spellings]) {
        answered(await ask(typed), 202);
        const { recipients, subject } = agency.mail.messages.at(-1);
        assert.deepEqual(recipients.map(punycode.toASCII), [mailbox]);
        const pasted = `\u200b${/\d{6}/.exec(subject)}\u2060`;
        userIds.add(answered(await verify(typed, pasted), 200).account.userId);
      }
      assert.equal(userIds.size, 1);
    }
  });

  it('answers the same for a known and an unknown address', async () => {
    const replies = [await ask(agency.reviewer.email), await ask(newEmail())];
    assert.deepEqual(answered(replies[0], 202), answered(replies[1], 202));
  });

  it('takes a code once, even from many requests at a time', async () => {
    const email = newEmail();
    const { code, longCode } = await codesFor(email);
    const replies = await atOnce(8, () => verify(email, code));
    assert.deepEqual(tally(replies), { 200: 1, 401: 7 });
    answered(await verify(email, longCode), 401, 'wrong_sign_in_code');
  });

  it('takes a code for its own address only', async () => {
    const [mine, theirs] = [newEmail(), newEmail()];
    await codesFor(theirs);
    const { longCode } = await codesFor(mine);
    answered(await verify(theirs, longCode), 401, 'wrong_sign_in_code');
  });

  it('drops the codes that were made while the clock ran ahead', async (t) => {
    const email = newEmail();
    const ahead = Date.now() + 30 * 24 * 60 * MINUTE_MS;
    t.mock.timers.enable({ apis: ['Date'], now: ahead });
    const { code } = await mailedCodes(agency.url, agency.mail, email);
    t.mock.timers.reset();
    answered(await agency.nobody.post('/auth/verify', { code, email }), 401);
  });

  it('takes a code for 10 minutes', async (t) => {
    const [early, late] = [newEmail(), newEmail()];
    const askedAt = Date.now();
    const [inTime, tooLate] = [await codesFor(early), await codesFor(late)];
    const expiredAt = Date.now() + 10 * MINUTE_MS;
    t.mock.timers.enable({ apis: ['Date'], now: askedAt + 9.9 * MINUTE_MS });
    answered(await verify(early, inTime.code), 200);
    t.mock.timers.setTime(expiredAt);
    answered(await verify(late, tooLate.code), 401, 'wrong_sign_in_code');
    answered(await verify(late, tooLate.longCode), 401, 'wrong_sign_in_code');
  });

  it('answers 503 while mail is refused, and holds that against nobody', async (t) => {
    const email = newEmail();
    t.after(agency.mail.accept);
    agency.mail.refuse();
    for (let tries = 0; tries < 6; tries += 1) {
      answered(await ask(email), 503, 'mail_unavailable');
    }
    const warnings = async () =>
      (await agency.nobody.get('/health')).body.warnings.join();
    assert.match(await warnings(), /Mail is failing.*451/);

    agency.mail.accept();
    answered(await verify(email, (await codesFor(email)).code), 200);
    assert.doesNotMatch(await warnings(), /Mail is failing/);
    assert.ok(!agency.app.logText().includes(email));
  });

  it('refuses an address that could add a header or a recipient', async () => {
    const sent = agency.mail.messages.length;
    for (const email of [
      'a@people.example\r\nBcc: b@people.example',
      'a@people.example, b@people.example',
      '"a@owner.example"@people.example',
      'Owner <a@people.example>',
      'a@owner.example@people.example',
      ['a@people.example'],
    ]) {
      assert.ok(answered(await ask(email), 400).fields.email);
    }
    assert.equal(agency.mail.messages.length, sent);
  });

  it('stores neither the codes, nor the token, nor an address that never signed in', async () => {
    const email = newEmail();
    const { code, longCode } = await codesFor(email);
    const stored = (await agency.rows('signInCodes')).flatMap(Object.values);
    for (const secret of [code, longCode.replaceAll('-', ''), email]) {
      assert.ok(!stored.includes(secret));
    }
    assert.ok(!JSON.stringify(await agency.rows('accounts')).includes(email));
    const { token } = answered(await verify(email, code), 200);
    assert.ok(!JSON.stringify(await agency.rows('sessions')).includes(token));
  });
});
