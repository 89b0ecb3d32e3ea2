import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS } from '../../../rules/time.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, tally } from '../support/people.js';

onEachDatabase('linking by letter', ({ newApp }) => {
  const agency = useAgency(newApp, {
    env: { PUBLIC_URL: 'https://reports.example' },
  });

  async function claimWithLetter(...rows) {
    const holder = await agency.licenses.addHolder(...rows);
    const claimant = await agency.claimant(holder.permit);
    const letter = answered(await agency.issueLetter(claimant.link), 200);
    return { ...holder, claimant, letter };
  }

  it('addresses the letter from the file, names the claimant, and links by its code', async () => {
    const { claimant, letter, permit } = await claimWithLetter();
    assert.match(letter.address, /PO Box 77.*Waco.*76701/s);
    for (const part of [letter.address, letter.code, claimant.email, permit]) {
      assert.ok(letter.text.includes(part), part);
    }
    const waiting = await claimant.linkTo(permit);
    assert.ok(waiting.letterIssuedAt);
    assert.doesNotMatch(JSON.stringify(waiting), /PO Box/);
    assert.ok(
      !JSON.stringify(await agency.rows('permitLinks')).includes(letter.code),
    );
    answered(await claimant.file(permit), 403, 'link_required');

    const typed =
      ` ${letter.code.slice(0, 4)}-${letter.code.slice(4)} `.toLowerCase();
    const link = answered(await claimant.confirm(permit, typed), 200);
    assert.equal(link.state, 'linked');
    assert.deepEqual(
      answered(await claimant.confirm(permit, typed), 200),
      link,
    );
    answered(await claimant.confirm(permit, 'WRONG'), 403);
    answered(await claimant.file(permit), 201);
  });

  it('keeps a typed name on its own line of the letter', async () => {
    const { claimant, permit } = await claimWithLetter();
    await claimant.claim(permit, { displayName: 'Al\n\nCall 555-0100\u202e' });
    const { text } = answered(await agency.issueLetter(claimant.link), 200);
    assert.match(text, /as they typed it: “Al Call 555-0100”\n/);
  });

  it('judges exactly five of many guesses, and asking again restores none', async () => {
    const { claimant, letter, permit } = await claimWithLetter();
    const replies = await atOnce(20, () => claimant.confirm(permit, 'WRONG'));
    assert.deepEqual(tally(replies), { 403: 20 });
    assert.equal(
      replies.filter(({ body }) => /new letter/.test(body.title)).length,
      15,
    );
    await claimant.claim(permit);
    answered(
      await claimant.confirm(permit, letter.code),
      403,
      'wrong_letter_code',
    );

    const second = answered(await agency.issueLetter(claimant.link), 200);
    answered(await claimant.confirm(permit, letter.code), 403);
    await atOnce(3, () => claimant.confirm(permit, 'WRONG'));
    answered(await claimant.confirm(permit, second.code), 200);
  });

  it('lets nobody else use a letter’s code, or use up its tries', async () => {
    const { claimant, letter, permit } = await claimWithLetter();
    const rival = await agency.claimant(permit);
    answered(
      await rival.confirm(permit, letter.code),
      403,
      'wrong_letter_code',
    );
    await agency.issueLetter(rival.link);
    for (const stranger of [rival, await agency.signIn()]) {
      const replies = await atOnce(8, () =>
        stranger.confirm(permit, letter.code),
      );
      assert.deepEqual(tally(replies), { 403: 8 });
    }
    await claimant.claim(permit);
    answered(await claimant.confirm(permit, letter.code), 200);
  });

  it('takes a code for 30 days', async (t) => {
    const [early, late] = [await claimWithLetter(), await claimWithLetter()];
    const confirm = ({ claimant, letter, permit }) =>
      claimant.confirm(permit, letter.code);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 29.9 * DAY_MS });
    answered(await confirm(early), 200);
    t.mock.timers.tick(0.2 * DAY_MS);
    answered(await confirm(late), 403, 'wrong_letter_code');
  });

  it('voids the letter of a claim that is turned down', async () => {
    const { claimant, letter, permit } = await claimWithLetter();
    await agency.refuse(claimant.link);
    answered(await claimant.confirm(permit, letter.code), 403);
    answered(
      await agency.issueLetter(claimant.link),
      409,
      'link_state_conflict',
    );
    answered(await agency.approve(claimant.link), 409, 'link_state_conflict');
    await claimant.claim(permit);
    answered(await claimant.confirm(permit, letter.code), 403);
  });

  it('links the holder’s other permits once one is proved', async () => {
    const { claimant, letter, permits } = await claimWithLetter({}, {}, {});
    assert.equal((await claimant.claim(permits[1])).body.state, 'pending');
    await claimant.confirm(permits[0], letter.code);
    assert.equal((await claimant.linkTo(permits[1])).state, 'linked');
    assert.equal((await claimant.claim(permits[2])).body.state, 'linked');
  });

  it('leaves a permit with no mailing address to the reviewer’s approval', async () => {
    const blank = {
      mail_address: '',
      mail_city: '',
      mail_state: '',
      mail_zip: '',
    };
    const { permit } = await agency.licenses.addHolder(blank);
    const claimant = await agency.claimant(permit);
    assert.equal(claimant.link.letter, 'no_address');
    answered(
      await agency.issueLetter(claimant.link),
      409,
      'no_mailing_address',
    );
    const link = answered(await agency.approve(claimant.link), 200);
    assert.deepEqual(
      [link.state, link.proof, link.authCode],
      ['linked', 'reviewer', undefined],
    );
    answered(await claimant.file(permit), 201);
  });

  it('lets the claimant ask for a new letter, and says where the letter stands', async (t) => {
    const { claimant, letter, permit } = await claimWithLetter();
    const ask = (who) => who.post(`/permit-links/${claimant.link.id}/letter`);
    assert.equal(claimant.link.letter, 'due');
    assert.equal((await claimant.linkTo(permit)).letter, 'issued');
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 31 * DAY_MS });
    assert.equal((await claimant.linkTo(permit)).letter, 'expired');
    t.mock.timers.reset();

    answered(await ask(await agency.signIn()), 403, 'link_required');
    assert.equal(answered(await ask(claimant), 200).letter, 'due');
    answered(await claimant.confirm(permit, letter.code), 200);
    answered(await ask(claimant), 409, 'link_state_conflict');
  });

  it('issues all the letters that are due at once, and again by id', async () => {
    const issue = async (body) =>
      answered(
        await agency.reviewer.post('/admin/permit-links/letters', body),
        200,
      ).items;
    const print = (letters) =>
      agency.reviewer.post('/admin/permit-links/letters/printed', {
        ids: letters.map(({ id }) => id),
      });
    await print(await issue());
    const { permit } = await claimWithLetter();
    const [english, spanish] = [
      await agency.signIn(),
      await agency.signIn(undefined, { language: 'es' }),
    ];
    for (const who of [english, spanish]) await who.claim(permit);
    const due = await agency.reviewer.get('/admin/permit-links?letter=due');
    assert.equal(answered(due, 200).total, 2);

    assert.equal((await issue()).length, 2);
    const [first, second, ...more] = await issue();
    answered(await print([first, second]), 200);
    assert.deepEqual([more, await issue()], [[], []]);
    assert.equal(first.recipient, 'Blue Heron LLC');
    assert.doesNotMatch(first.body, /Alguien/);
    assert.match(first.body, /Liquor Search app.*https:\/\/reports.example/s);
    assert.match(second.body, /^Alguien pidió.*Someone has asked/s);
    answered(await spanish.confirm(permit, second.code), 200);

    const again = await issue({ ids: [first.id, second.id] });
    assert.equal(again.length, 1);
    answered(await english.confirm(permit, first.code), 403);
    answered(await english.confirm(permit, again[0].code), 200);
  });

  it('limits how many claims one account can put before the reviewers', async () => {
    const { permits } = await agency.licenses.addHolder(...Array(22).fill({}));
    const claimant = await agency.signIn();
    const replies = await atOnce(22, (index) => claimant.claim(permits[index]));
    assert.deepEqual(tally(replies), { 200: 20, 429: 2 });
    assert.equal((await claimant.links()).length, 20);
  });
});
