import assert from 'node:assert/strict';
import { it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { findCase, updateCase } from '../../reports/cases/queries.js';
import { removeToken } from '../../review/tokens/serviceTokens.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce } from '../support/people.js';
import { NAMED, useReviewing } from '../support/reviewing.js';

onEachDatabase('handing reports over', ({ name, newApp }) => {
  const tools = useReviewing(newApp);
  const { agency, change, complain, download, read, service } = tools;

  /** A case system: `catchUp()` resolves to what it has not yet seen. */
  async function follower() {
    let after = '';
    async function catchUp() {
      const { items, next } = await read(`/changes?after=${after}`);
      after = next;
      return items.length > 0 ? [...items, ...(await catchUp())] : [];
    }
    await catchUp();
    return catchUp;
  }

  it('never shows a token who reported', async () => {
    const system = await service('cases', { write: true });
    const breach = await tools.fileBreach(await agency.linkedHolder());
    await agency.reviewer.get(`/admin${breach.path}`);
    for (const { path } of [await complain(NAMED), breach]) {
      const replies = [
        await system.get(`/admin${path}?reporter=true`),
        await system.request('PATCH', `/admin${path}`, { caseNumber: '7' }),
        await system.get(`/admin${path}/history`),
        ...(await Promise.all(
          ['reports', 'breach-reports', 'reports?format=csv', 'changes'].map(
            (list) => system.get(`/admin/${list}`),
          ),
        )),
      ].map((reply) => answered(reply, 200));
      assert.doesNotMatch(JSON.stringify(replies), /rosa|owner@|Ana Ruiz/i);
      assert.equal(replies[2].items[0].actor, 'token:cases');
    }
    for (const path of [
      'reports?format=csv&reporter=true',
      'audit',
      'permit-links',
    ]) {
      answered(await system.get(`/admin/${path}`), 403, 'reviewer_required');
    }
    answered(await system.get('/permit-links'), 401);
  });

  it('hands addenda over, with their writer only where reporters are shown', async () => {
    const holder = await agency.linkedHolder();
    const { id, path, refCode } = await tools.fileBreach(holder);
    const added = { policeCaseNo: '27-1', text: 'It was the side door.' };
    answered(
      await holder.owner.post(`/breach-reports/${id}/addenda`, added),
      201,
    );
    assert.equal(
      (await read(`${path}?reporter=true`)).addenda[0].filerName,
      'Ana Ruiz',
    );
    assert.doesNotMatch(JSON.stringify(await read(path)), /Ana Ruiz|owner@/);
    const csv = await download(`/breach-reports?format=csv&refCode=${refCode}`);
    const [{ additions }] = parse(await csv.text(), {
      bom: true,
      columns: true,
    });
    assert.match(
      additions,
      /Z: Police case number 27-1\. It was the side door\.$/,
    );
  });

  it('says whether a reporter can read messages', async () => {
    const hasKey = async (changes) =>
      (await read((await complain(changes)).path)).canBeAsked;
    assert.equal(await hasKey(), true);
    assert.equal(await hasKey({ followUpKey: '' }), false);
  });

  it('lets a token write only if it was made to, and not once it is removed', async () => {
    const reader = await service('reader');
    const path = `/admin${(await complain()).path}`;
    answered(
      await reader.post(`${path}/notes`, { text: 'x' }),
      403,
      'read_only_token',
    );
    answered(await reader.get(path), 200);
    await assert.rejects(service('reader'), /already a token/);
    const stored = JSON.stringify(await agency.rows('serviceTokens'));
    assert.ok(!stored.includes(reader.token));
    await removeToken(agency.db, 'reader');
    answered(await reader.get(path), 401);
  });

  it('feeds each new or changed report, and nothing else', async () => {
    const catchUp = await follower();
    const [one, other] = [await complain(), await complain()];
    assert.equal((await catchUp()).length, 2);
    await read(other.path);
    await change(one, { status: 'received' });
    await tools.post(`${one.path}/notes`, { text: 'Seen.' });
    assert.deepEqual(
      (await catchUp()).map(({ id, kind, version }) => [kind, id, version]),
      [['complaint', one.id, 2]],
    );
    answered(await agency.reviewer.get('/admin/changes?after=999999'), 400);
  });

  // SQLite has one writer at a time.
  if (name === 'PostgreSQL')
    it('feeds a change that commits after a later one', async () => {
      const [slow, quick] = [await complain(), await complain()];
      const catchUp = await follower();
      await change(slow, { assignee: 'Waco' });
      await agency.db.transaction().execute(async (trx) => {
        const record = await findCase(trx, 'complaint', { id: slow.id });
        await updateCase(trx, record, { hold: 1 });
        await change(quick, { hold: true });
        assert.deepEqual(
          (await catchUp()).map(({ id }) => id),
          [quick.id],
        );
      });
      assert.deepEqual(
        (await catchUp()).map(({ hold, id }) => [id, hold]),
        [[slow.id, true]],
      );
    });

  it('misses nothing while many write and two follow', async () => {
    const followers = [await follower(), await follower()];
    let isWriting = true;
    const following = followers.map(async (catchUp) => {
      const versions = new Map();
      for (let last = false; !last;) {
        last = !isWriting;
        for (const { id, version } of await catchUp())
          versions.set(id, version);
      }
      return [...versions.values()];
    });
    await atOnce(30, async () => change(await complain(), { hold: true }));
    isWriting = false;
    for (const seen of await Promise.all(following)) {
      assert.deepEqual(seen, Array(30).fill(1));
    }
  });

  it('keeps no order among anonymous reports of one hour', async () => {
    const catchUp = await follower();
    const ids = [];
    while (ids.length < 15)
      ids.push((await complain({ category: 'drugs' })).id);
    const fed = await catchUp();
    assert.ok(
      fed.every(({ receivedAt }) => receivedAt.endsWith(':00:00.000Z')),
    );
    assert.notDeepEqual(
      fed.map(({ id }) => id),
      ids,
    );
    assert.notDeepEqual(await tools.idsOf('/complaints?category=drugs'), ids);
  });

  it('exports a long list whole, in each order', async () => {
    for (let round = 0; round < 8; round += 1)
      await atOnce(20, () => complain());
    for (const sort of ['oldest', 'newest', 'priority']) {
      const { items, total } = await read(`/reports?sort=${sort}&page=9`);
      const file = await (
        await download(`/reports?sort=${sort}&format=csv`)
      ).text();
      const ids = parse(file, { columns: true }).map(({ id }) => id);
      assert.deepEqual([ids.length, new Set(ids).size], [total, total]);
      assert.deepEqual(
        ids.slice(200),
        items.map(({ id }) => id),
      );
    }
  });
});
