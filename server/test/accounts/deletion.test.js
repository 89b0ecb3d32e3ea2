import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addReviewer } from '../../people/accounts/reviewers.js';
import { startSession } from '../../people/accounts/sessions.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, newEmail, person } from '../support/people.js';

const deleteAccount = (caller) => caller.request('DELETE', '/account');

onEachDatabase('deleting an account', ({ newApp }) => {
  const agency = useAgency(newApp);

  it('ends its sign-ins and links, and leaves its reports with the holder', async () => {
    const holder = await agency.linkedHolder();
    const employee = await agency.hire(holder);
    const otherDevice = await agency.signIn(employee.email);
    const { userId } = answered(await employee.get('/account'), 200);
    const { id } = answered(await employee.file(holder.permit), 201);

    answered(await deleteAccount(employee), 204);

    answered(await deleteAccount(employee), 401);
    answered(await otherDevice.get('/account'), 401);
    const row = (await agency.rows('accounts')).find(
      (one) => one.id === userId,
    );
    assert.deepEqual([row.email, row.displayName], [null, '']);
    assert.deepEqual((await holder.owner.linkTo(holder.permit)).employees, []);
    const report = answered(
      await holder.owner.get(`/breach-reports/${id}`),
      200,
    );
    assert.equal(report.filerName, 'Sam Lee');
    const addendum = { text: 'The police came back on Monday.' };
    answered(
      await holder.owner.post(`/breach-reports/${id}/addenda`, addendum),
      201,
    );

    const again = await agency.signIn(employee.email);
    assert.deepEqual([await again.links(), await again.reports()], [[], []]);
  });

  it('sends no later mail about its reports to the address', async () => {
    const holder = await agency.linkedHolder();
    const employee = await agency.hire(holder);
    const { id } = answered(await employee.file(holder.permit), 201);
    const before = (await agency.inboxOf(employee.email)).length;
    answered(await deleteAccount(employee), 204);

    const text = 'Who else was on the door?';
    answered(
      await agency.reviewer.post(`/admin/breach-reports/${id}/messages`, {
        text,
      }),
      201,
    );
    answered(
      await holder.owner.post(`/breach-reports/${id}/addenda`, { text }),
      201,
    );
    answered(await holder.owner.post(`/breach-reports/${id}/resend`), 200);
    assert.equal((await agency.inboxOf(employee.email)).length, before);
  });

  it('sheds no revocation', async () => {
    const { domain, id, link, owner, permit } = await agency.linkedHolder();
    answered(await agency.revoke(link), 200);
    answered(await deleteAccount(owner), 204);
    answered(await agency.recordDomain(id, domain), 200);

    const again = await agency.signIn(owner.email);
    assert.equal(answered(await again.claim(permit), 200).state, 'pending');
  });

  it('replaces each code that it knew, as nobody can remove it any more', async () => {
    const { owner, permits } = await agency.linkedHolder({}, {});
    const employee = await agency.signIn();
    const codes = [];
    for (const permit of permits) {
      codes.push(answered(await owner.claim(permit), 200).authCode);
      answered(await employee.join(permit, codes.at(-1)), 200);
    }
    await employee.remove(await employee.linkTo(permits[1]));
    answered(await deleteAccount(employee), 204);

    const again = await agency.signIn(employee.email);
    for (const [at, permit] of permits.entries()) {
      answered(await again.join(permit, codes[at]), 403);
    }
    const subjects = (await agency.inboxOf(owner.email)).map((m) => m.subject);
    assert.match(subjects.join(), /The code for employees has changed/);
  });

  it('takes a reviewer’s second factor, and is recorded', async () => {
    const email = newEmail();
    await addReviewer(agency.db, email);
    const reviewer = await agency.signIn(email);
    const account = answered(await reviewer.get('/account'), 200);
    const token = await startSession(agency.db, account);
    answered(
      await deleteAccount(person(agency.url, { token })),
      401,
      'second_factor_required',
    );

    answered(await deleteAccount(reviewer), 204);
    const trail = answered(
      await agency.reviewer.get(`/admin/audit?subjectId=${email}`),
      200,
    );
    assert.ok(trail.items.some(({ action }) => action === 'reviewer_removed'));
    answered(await (await agency.signIn(email)).get('/admin/complaints'), 403);
  });
});
