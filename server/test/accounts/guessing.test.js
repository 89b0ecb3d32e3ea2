import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS } from '../../../rules/time.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import {
  answered,
  atOnce,
  mailedCodes,
  newEmail,
  tally,
} from '../support/people.js';

const otherThan = (...codes) =>
  ['000000', '111111', '222222', '333333', '444444'].find(
    (guess) => !codes.includes(guess),
  );

onEachDatabase('guessing sign-in codes', ({ newApp }) => {
  const agency = useAgency(newApp);
  const ask = (email) => agency.nobody.post('/auth/code', { email });
  const codesFor = (email) => mailedCodes(agency.url, agency.mail, email);
  const verify = (email, code) =>
    agency.nobody.post('/auth/verify', { code, email });

  it('takes the right code as the fifth try, and not as the sixth', async () => {
    for (const [wrongTries, status] of [
      [4, 200],
      [5, 401],
    ]) {
      const email = newEmail();
      const { code } = await codesFor(email);
      await atOnce(wrongTries, () => verify(email, otherThan(code)));
      answered(await verify(email, code), status);
    }
  });

  it('judges exactly five of many guesses sent at once', async () => {
    const email = newEmail();
    const { code } = await codesFor(email);
    const replies = await atOnce(30, () => verify(email, otherThan(code)));
    assert.deepEqual(tally(replies), { 401: 30 });
    const unjudged = replies.filter(({ body }) => /Too many/.test(body.title));
    assert.equal(unjudged.length, 25);
  });

  it('allows 15 wrong codes a day, however many are asked for', async (t) => {
    const email = newEmail();
    for (let round = 0; round < 3; round += 1) {
      const { code } = await codesFor(email);
      await atOnce(6, () => verify(email, otherThan(code)));
    }
    answered(
      await verify(email, (await codesFor(email)).code),
      429,
      'too_many_tries',
    );

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + DAY_MS });
    answered(await verify(email, (await codesFor(email)).code), 200);
  });

  it('sends one address five e-mails at most while they work', async () => {
    const email = newEmail();
    assert.deepEqual(tally(await atOnce(12, () => ask(email))), {
      202: 5,
      429: 7,
    });
    assert.equal((await agency.inboxOf(email)).length, 5);
    answered(await ask(newEmail()), 202);
  });

  it('keeps a code working when a stranger asks for more', async () => {
    const email = newEmail();
    const { code } = await codesFor(email);
    await atOnce(6, () => ask(email));
    answered(await verify(email, code), 200);
  });

  it('lets the owner in after a stranger has used up every limit', async () => {
    const email = newEmail();
    let newest;
    for (let round = 0; round < 5; round += 1) {
      newest = await codesFor(email);
      await atOnce(6, () => verify(email, otherThan(newest.code)));
      await atOnce(6, () => verify(email, '0'.repeat(15)));
    }
    assert.match(answered(await ask(email), 429).title, /Enter the newest/);
    assert.match(
      answered(await verify(email, newest.code), 429).title,
      /long code/,
    );
    answered(await verify(email, newest.longCode), 200);
  });

  describe('from one network address', () => {
    const limited = useAgency(newApp, { env: { RATE_LIMIT_PER_MINUTE: '4' } });

    it('limits both asking and guessing, whatever the e-mail address', async () => {
      const post = (path) =>
        limited.nobody.post(path, { code: '000000', email: newEmail() });
      assert.deepEqual(tally(await atOnce(7, () => post('/auth/code'))), {
        202: 4,
        429: 3,
      });
      assert.deepEqual(tally(await atOnce(7, () => post('/auth/verify'))), {
        401: 4,
        429: 3,
      });
    });

    it('limits requests with made-up tokens', async () => {
      const guess = () =>
        limited.nobody.request('GET', '/admin/audit', undefined, {
          authorization: 'Bearer x',
        });
      assert.deepEqual(tally(await atOnce(7, guess)), { 401: 4, 429: 3 });
    });
  });
});
