import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { makePhoto } from '../../../test/support/photos.js';
import {
  addReviewer,
  removeReviewer,
} from '../../people/accounts/reviewers.js';
import { exportReports } from '../../review/finding/exportReports.js';
import { removeToken } from '../../review/tokens/serviceTokens.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';
import { NAMED, useReviewing } from '../support/reviewing.js';

const idsOf = (reports) => reports.map(({ id }) => id).sort();

onEachDatabase('reviewers with counties', ({ newApp }) => {
  const tools = useReviewing(newApp);
  const { agency, change, complain, download, read } = tools;
  let agent, waco, ours, nowhere, assigned, theirs;
  const reads = async (path) => answered(await agent.get(`/admin${path}`), 200);

  before(async () => {
    agent = await tools.reviewerFor('travis, Hays County');
    waco = await tools.businessIn('McLennan');
    ours = await complain(NAMED);
    nowhere = await complain({ placeAddress: 'behind the old mill' });
    assigned = await complain({ businessId: waco });
    theirs = await complain({ businessId: waco, photos: [await makePhoto()] });
    await change(assigned, { assignee: agent.email.toUpperCase() });
  });

  it('see those of their counties, of none, and assigned to them, everywhere', async () => {
    const expected = idsOf([ours, nowhere, assigned]);
    for (const path of ['/reports', '/complaints?sort=priority', '/changes']) {
      assert.deepEqual(idsOf((await reads(path)).items), expected, path);
    }
    const csv = await (await download('/reports?format=csv', agent)).text();
    assert.deepEqual(idsOf(parse(csv, { columns: true })), expected);
    const atWaco = await reads(`/businesses/${waco}/reports`);
    assert.deepEqual(idsOf(atWaco.items), [assigned.id]);
    assert.equal(atWaco.items[0].likelyDuplicate, false);
    assert.equal((await reads(`/reports?q=${theirs.refCode}`)).total, 0);

    const { counties, mine, open, supervisor } = await reads('/queue');
    assert.deepEqual(
      { counties, mine, open, supervisor },
      { counties: ['Hays', 'Travis'], mine: 1, open: 3, supervisor: false },
    );
    const stats = await reads('/stats');
    assert.deepEqual([stats.total, stats.byBusiness[0].total], [3, 1]);
    assert.equal((await read('/reports')).total, 4);
  });

  it('change no other, by id, by filter or as an original', async () => {
    const patch = (path, body) => agent.request('PATCH', `/admin${path}`, body);
    const ids = [ours.id, theirs.id];
    answered(await patch('/reports', { hold: true, ids }), 403);
    answered(await patch(ours.path, { duplicateOf: theirs.refCode }), 400);
    const all = await patch('/reports', { all: true, hold: true });
    assert.equal(answered(all, 200).count, 3);
    assert.equal((await read(theirs.path)).hold, false);

    const { undoId } = await change(ours, { caseNumber: '9' });
    answered(await agent.post(`/admin/undo/${undoId}`), 403);
  });

  it('can undo a move that took a report from their sight', async () => {
    const path = `/admin${ours.path}`;
    const moved = await agent.request('PATCH', path, { businessId: waco });
    answered(await agent.get(path), 403, 'outside_counties');
    answered(await agent.post(`/admin/undo/${moved.body.undoId}`), 200);
    assert.equal(answered(await agent.get(path), 200).county, 'Travis');
  });

  it('can undo nothing in a county that is no longer theirs', async () => {
    const former = await tools.reviewerFor('McLennan');
    const { body } = await former.request('PATCH', `/admin${theirs.path}`, {
      assignee: 'Waco office',
    });
    await addReviewer(agency.db, former.email, { counties: 'Loving' });
    const undone = await former.post(`/admin/undo/${body.undoId}`);
    assert.deepEqual(answered(undone, 200), { count: 0, skipped: 1 });
    await removeReviewer(agency.db, former.email);
  });

  it('may open one reporter, and export none', async () => {
    const opened = await reads(`${ours.path}?reporter=true`);
    assert.equal(opened.reporterName, NAMED.reporterName);
    const csv = await agent.get('/admin/reports?format=csv&reporter=true');
    answered(csv, 403, 'supervisor_required');
  });

  it('are assigned to by their true address, and told', async () => {
    for (const assignee of [`x${agent.email}`, 'pat@', 'pat.agency.gov']) {
      const refusal = await tools.patch(theirs.path, { assignee });
      assert.ok(answered(refusal, 400).fields.assignee);
    }
    const mails = (await agency.inboxOf(agent.email)).filter(({ subject }) =>
      subject.endsWith('1 report assigned to you'),
    );
    assert.equal(mails.length, 1);
    assert.ok(mails[0].text.includes(`/desk#/queue/complaint/${assigned.id}`));
    assert.deepEqual(
      (await reads('/reviewers')).items.find((one) => !one.supervisor),
      { counties: ['Hays', 'Travis'], email: agent.email, supervisor: false },
    );
  });

  it('filter by several counties', async () => {
    const { items } = await read('/reports?county=mclennan,Travis+County');
    assert.deepEqual(idsOf(items), idsOf([ours, assigned, theirs]));
    assert.equal((await read('/stats?county=McLennan,Hays')).total, 2);
  });

  it('are refused a county that is none, and take a new role at once', async () => {
    const add = (options) => addReviewer(agency.db, agent.email, options);
    await assert.rejects(add({ counties: 'Travis,Harrs' }), /“Harrs”/);
    await assert.rejects(add({ counties: '' }), /not a county/);
    await assert.rejects(add({ counties: 'Hays', supervisor: true }));
    await add();
    assert.equal((await reads('/reports')).total, 4);
    answered(await agent.get('/admin/audit'), 403, 'supervisor_required');
  });

  it('get no more of an export once they, or a token, are removed', async () => {
    const system = await tools.service('exporter');
    for (const [{ token }, remove] of [
      [agent, () => removeReviewer(agency.db, agent.email)],
      [system, () => removeToken(agency.db, 'exporter')],
    ]) {
      const request = {
        account: agent,
        headers: { authorization: `Bearer ${token}` },
        method: 'GET',
        server: agency.app,
      };
      const { batches } = await exportReports(
        request,
        {},
        { sort: 'priority' },
      );
      await batches.next();
      await remove();
      await assert.rejects(batches.next(), ({ statusCode }) =>
        [401, 403].includes(statusCode),
      );
    }
  });
});
