import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR_MS } from '../../../rules/time.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, tally } from '../support/people.js';

// No code holds a U.
const WRONG = 'UUUUUU';

onEachDatabase('guessing a permit’s code', ({ newApp }) => {
  const agency = useAgency(newApp);

  async function besiege(permit) {
    const strangers = await atOnce(10, () => agency.signIn());
    return atOnce(40, (index) => strangers[index % 10].join(permit, WRONG));
  }

  it('gives an account five wrong tries an hour, over all permits and +tags', async (t) => {
    const { authCode, owner, permit, permits } = await agency.linkedHolder(
      {},
      {},
    );
    await owner.claim(permits[1]);
    const guessers = await atOnce(4, (tag) =>
      agency.signIn(`guesser+${tag}@people.example`),
    );
    const replies = await atOnce(20, (index) =>
      guessers[index % 4].join(permits[index % 2], WRONG),
    );
    assert.deepEqual(tally(replies), { 403: 5, 429: 15 });
    const refusal = await guessers[0].join(permit, authCode);
    const { title } = answered(refusal, 429, 'too_many_tries');
    assert.match(title, /^Too many tries\. Try again in \d+ minutes?\.$/);
    answered(await (await agency.signIn()).join(permit, authCode), 200);

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + HOUR_MS });
    answered(await guessers[0].join(permit, authCode), 200);
    await agency.inboxOf(owner.email);
  });

  it('gives a permit twenty wrong tries a day, over all accounts', async () => {
    const [holder, neighbor] = [
      await agency.linkedHolder(),
      await agency.linkedHolder(),
    ];
    assert.deepEqual(tally(await besiege(holder.permit)), { 403: 20, 429: 20 });
    answered(
      await (await agency.signIn()).join(holder.permit, holder.authCode),
      429,
    );
    await agency.hire(neighbor);
  });

  it('counts no right code, so a whole staff can link at once', async () => {
    const { authCode, permit } = await agency.linkedHolder();
    const staff = await atOnce(30, () => agency.signIn());
    const replies = await atOnce(30, (index) =>
      staff[index].join(permit, authCode),
    );
    assert.deepEqual(tally(replies), { 200: 30 });
  });

  it('lets staff file, and new staff link, after strangers have used up the tries', async () => {
    const holder = await agency.linkedHolder();
    const { authCode, owner, permit } = holder;
    const veteran = await agency.hire(holder);
    await besiege(permit);
    answered(await veteran.file(permit), 201);

    const newcomer = await agency.signIn();
    for (const reply of await atOnce(6, () =>
      newcomer.join(permit, authCode),
    )) {
      assert.match(answered(reply, 429).title, /long code/);
    }
    const [notice, ...more] = (await agency.inboxOf(owner.email)).filter(
      ({ subject }) => subject.startsWith('Someone is guessing'),
    );
    assert.deepEqual(more, []);
    const [longCode] = /(\w{4}-){3}\w{4}/.exec(notice.text);
    answered(await newcomer.join(permit, 'U'.repeat(16)), 403);
    const link = answered(
      await newcomer.join(permit, longCode.toLowerCase()),
      200,
    );

    await owner.request('DELETE', `/permit-links/${link.id}`);
    answered(await newcomer.join(permit, longCode), 403);
    await agency.hire(holder);
  });
});
