import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, newEmail } from '../support/people.js';

onEachDatabase('linking by e-mail domain', ({ newApp }) => {
  const agency = useAgency(newApp);
  const stateOf = async (email, permit) =>
    answered(await (await agency.signIn(email)).claim(permit), 200).state;

  it('links at once, by any spelling of the current or the legacy number', async () => {
    const { link, owner, permit } = await agency.linkedHolder({
      legacy_clp: 'MB078209',
    });
    const { authCode, business, id, userId, ...rest } = link;
    assert.match(authCode, /^[0-9A-Z]{6}$/);
    assert.equal(business.tradeName, 'Blue Heron Bar');
    assert.deepEqual(rest, {
      employees: [],
      letterIssuedAt: null,
      permitNumber: permit,
      permitStatus: 'active',
      role: 'holder',
      state: 'linked',
    });
    for (const typed of ['mb 78209', 'MB-078209', ` ${permit}.0 `]) {
      assert.deepEqual(answered(await owner.claim(typed), 200), link);
      const shown = answered(
        await owner.get(`/permits/${encodeURIComponent(typed)}`),
        200,
      );
      assert.deepEqual(
        [shown.number, shown.business.id],
        [permit, business.id],
      );
      assert.doesNotMatch(JSON.stringify(shown), /PO Box/);
    }
    const account = answered(await owner.get('/account'), 200);
    assert.deepEqual(
      [account.userId, account.displayName],
      [userId, 'Ana Ruiz'],
    );
    assert.deepEqual(
      (await owner.links()).map((one) => one.id),
      [id],
    );
    answered(await owner.claim('999'), 404, 'permit_not_found');
  });

  it('leaves every look-alike of the domain pending, with no code', async () => {
    const { id, permit } = await agency.licenses.addHolder();
    answered(await agency.recordDomain(id, ' @Blue-Heron.Example '), 200);
    for (const email of [
      'a@evil-blue-heron.example',
      'a@blue-heron.example.evil.example',
      'a@staff.blue-heron.example',
      'a@blue-heron.examples',
      'a@b1ue-heron.example',
      'a@blueheron.example',
      'a@blue.heron.example',
      'a@xn--blue-hron-5yi.example',
      'blue-heron.example@evil.example',
    ]) {
      const { link } = await agency.claimant(permit, email);
      assert.deepEqual([link.authCode, link.employees], [undefined, undefined]);
    }
    const cyrillic = await agency.nobody.post('/auth/code', {
      email: 'a@blue-h\u0435ron.example',
    });
    answered(cyrillic, 400);
    assert.equal(await stateOf('a@blue-heron.example', permit), 'linked');
  });

  it('counts a domain for its own holder only', async () => {
    const { owner } = await agency.linkedHolder();
    const { permit } = await agency.licenses.addHolder();
    assert.equal(answered(await owner.claim(permit), 200).state, 'pending');
  });

  it('refuses a public provider, a malformed domain and an unknown holder', async () => {
    const { id } = await agency.licenses.addHolder();
    for (const domain of [
      'gmail.com',
      'GMail.com ',
      'outlook.com',
      'icloud.com',
      'proton.me',
      'yahoo.com.mx',
      'sbcglobal.net',
      'elp.rr.com',
      'duck.com',
      'mailinator.com',
      'gmail.com.',
      'com',
      '*.bar.example',
      '%.example',
      'a@bar.example',
      'https://bar.example',
      'b\u0430r.example',
      '',
    ]) {
      assert.ok(
        answered(await agency.recordDomain(id, domain), 400).fields.domain,
        domain,
      );
    }
    answered(await agency.recordDomain('123', 'bar.example'), 404);
    answered(await agency.recordDomain(id, 'example.com'), 200);
  });

  it('links a pending claim that is made again after the domain is recorded', async () => {
    const { domain, id, permit } = await agency.licenses.addHolder();
    const claimant = await agency.claimant(permit, newEmail(domain));
    await agency.recordDomain(id, domain);
    const link = answered(await claimant.claim(permit), 200);
    assert.deepEqual([link.id, link.state], [claimant.link.id, 'linked']);
  });

  it('keeps links when a domain is replaced, and revokes those of one withdrawn', async () => {
    const { domain, id, owner, permit } = await agency.linkedHolder();
    await agency.recordDomain(id, `typo-${domain}`);
    assert.equal(await stateOf(newEmail(domain), permit), 'pending');
    const intruder = await agency.signIn(newEmail(`typo-${domain}`));
    const { authCode } = answered(await intruder.claim(permit), 200);

    const withdraw = () =>
      agency.reviewer.request('DELETE', `/admin/holders/${id}/domain`);
    assert.equal(answered(await withdraw(), 200).domain, `typo-${domain}`);
    answered(await withdraw(), 404);
    answered(await intruder.file(permit), 403);
    answered(await intruder.join(permit, authCode), 403);
    assert.equal(answered(await intruder.claim(permit), 200).state, 'pending');
    answered(await owner.file(permit), 201);
  });

  it('tells the linked holders, and nobody else, when another holder links', async () => {
    const holder = await agency.linkedHolder({}, {});
    const employee = await agency.hire(holder);
    const pending = await agency.claimant(holder.permit);
    const newcomer = await agency.signIn(newEmail(holder.domain));
    await newcomer.claim(holder.permits[1]);
    await newcomer.claim(holder.permits[1]);

    const [notice, ...more] = await agency.inboxOf(holder.owner.email);
    assert.deepEqual(more, []);
    assert.ok(
      notice.text.includes(newcomer.email) &&
        notice.text.includes(holder.permits[1]),
    );
    for (const { email } of [employee, pending, newcomer]) {
      assert.deepEqual(await agency.inboxOf(email), []);
    }
    assert.deepEqual(
      (await agency.rows('outbox')).filter(({ keep }) => !keep),
      [],
    );
  });
});
