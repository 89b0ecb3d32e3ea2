import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, newEmail, signInByMail } from '../support/people.js';

onEachDatabase('linking by e-mail domain', ({ newApp }) => {
  const agency = useAgency(newApp);
  const stateOf = async (email, permit) =>
    answered(await (await agency.signIn(email)).claim(permit), 200).state;

  it('links at once, by any spelling of the current or the legacy number', async () => {
    const {
      id: holderId,
      link,
      owner,
      permit,
    } = await agency.linkedHolder({
      legacy_clp: 'MB078209',
    });
    const { authCode, business, id, userId, ...rest } = link;
    assert.match(authCode, /^[0-9A-Z]{6}$/);
    assert.equal(business.tradeName, 'Blue Heron Bar');
    assert.deepEqual(rest, {
      claims: [],
      employees: [],
      holders: [],
      lastHolder: true,
      letter: null,
      letterIssuedAt: null,
      permitClass: 'MB',
      permitExpiresAt: null,
      permitHolderId: holderId,
      revokedFor: null,
      takesReports: true,
      unlinkedPermits: 0,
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
    const cyrillic = await signInByMail(
      agency.url,
      agency.mail,
      'a@blue-h\u0435ron.example',
    );
    assert.equal(answered(await cyrillic.claim(permit), 200).state, 'pending');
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
    const kept = await agency.linkedHolder();
    await agency.recordDomain(kept.id, `new-${kept.domain}`);
    const withdraw = ({ id }) =>
      agency.reviewer.request('DELETE', `/admin/holders/${id}/domain`);
    answered(await withdraw(kept), 200);
    answered(await kept.owner.file(kept.permit), 201);

    const holder = await agency.linkedHolder({}, {});
    const { authCode, domain, owner, permit, permits } = holder;
    await owner.claimAll(permit);
    assert.equal(answered(await withdraw(holder), 200).domain, domain);
    answered(await withdraw(holder), 404);
    for (const number of permits) answered(await owner.file(number), 403);
    answered(await owner.join(permit, authCode), 403);
    assert.equal(answered(await owner.claim(permit), 200).state, 'pending');
  });

  it('links the first holder only, even of many who ask at once', async () => {
    const { domain, id, permits } = await agency.licenses.addHolder({}, {});
    await agency.recordDomain(id, domain);
    const states = await atOnce(6, (index) =>
      stateOf(newEmail(domain), permits[index % 2]),
    );
    assert.equal(states.filter((state) => state === 'linked').length, 1);
  });

  it('does not make a holder of an employee whom Regenerate unlinked', async () => {
    const holder = await agency.linkedHolder();
    const { domain, owner, permit } = holder;
    const employee = await agency.hire(holder, newEmail(domain));
    await owner.post('/permit-links/regenerate', { permitNumber: permit });
    const claim = answered(await employee.claim(permit), 200);
    assert.deepEqual([claim.state, claim.authCode], ['pending', undefined]);
    const { claims } = await owner.linkTo(permit);
    assert.deepEqual(
      claims.map(({ email }) => email),
      [employee.email],
    );
  });

  it('links nobody more once its holder has left, and never a former employee', async () => {
    const holder = await agency.linkedHolder();
    const { domain, id, link, owner, permit } = holder;
    const employee = await agency.hire(holder, `cook@${domain}`);
    await owner.post('/permit-links/regenerate', { permitNumber: permit });
    answered(await owner.remove(link), 200);
    assert.equal(await stateOf(`waiter@${domain}`, permit), 'pending');

    answered(await agency.recordDomain(id, domain), 200);
    await employee.remove(employee.link);
    assert.equal(await stateOf(`cook@${domain}`, permit), 'pending');
    assert.equal(await stateOf(`cook+1@${domain}`, permit), 'pending');
    assert.equal(await stateOf(owner.email, permit), 'linked');
  });

  it('takes a domain with accents, however it and the address are spelled', async () => {
    const { id, permit } = await agency.licenses.addHolder();
    answered(await agency.recordDomain(id, '\u200bPen\u0303a.example'), 200);
    const pat = await signInByMail(agency.url, agency.mail, 'pat@peña.example');
    assert.equal(answered(await pat.claim(permit), 200).state, 'linked');
  });
});
