import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { DAY_MS } from '../../../rules/time.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce } from '../support/people.js';
import { useReviewing } from '../support/reviewing.js';

const SIZE = 60;

onEachDatabase('a crowd', ({ newApp }) => {
  const tools = useReviewing(newApp);
  const { agency, complain, patch, post, read } = tools;
  let crowd, businessId, older, breach, elsewhere, matching;

  before(async () => {
    const holder = await agency.linkedHolder();
    breach = await tools.fileBreach(holder, { serious: true });
    ({ businessId } = await read(breach.path));
    const ago = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
    older = await complain({ businessId, occurredAt: ago(30) });
    await tools.change(older, { outcome: 'action_taken' });
    const occurredAt = ago(2);
    crowd = [];
    while (crowd.length < SIZE) {
      const category = crowd.length < 30 ? 'other' : 'human_trafficking';
      const report = { businessId, category, occurredAt };
      crowd.push(...(await atOnce(10, () => complain(report))));
    }
    elsewhere = await complain({ category: 'human_trafficking' });
    matching = `/complaints?businessId=${businessId}&open=true`;
  });

  it('is one row of the queue, ranked as its most urgent report', async () => {
    for (const sort of ['priority', 'oldest', 'newest']) {
      const list = await read(`/reports?group=business&sort=${sort}`);
      assert.deepEqual([list.total, list.reportTotal], [4, SIZE + 3]);
      const [row, ...more] = list.items.filter(({ groupSize }) => groupSize);
      assert.deepEqual([row.groupSize, more], [SIZE, []]);
      const opened = await read(`${matching}&sort=${sort}`);
      assert.deepEqual([opened.total, opened.items[0].id], [SIZE, row.id]);
      const ids = list.items.map(({ id }) => id);
      for (const { id } of [older, breach, elsewhere])
        assert.ok(ids.includes(id));
    }
    const byWord = await read('/complaints?group=business&open=true&q=heron');
    assert.equal(byWord.items[0].groupSize, SIZE);
  });

  it('leaves the older reports on the business’s page', async () => {
    const page = await read(`/businesses/${businessId}/reports`);
    assert.deepEqual(
      page.items.map(({ groupSize, id }) => groupSize ?? id),
      [older.id, 30, 30, breach.id],
    );
    const { category, night } = page.items[1];
    const opened = await read(
      `${matching}&night=${night}&category=${category}`,
    );
    assert.equal(opened.total, 30);
    const next = await read(`/businesses/${businessId}/reports?page=2`);
    assert.deepEqual([next.items, next.total], [[], 4]);
  });

  it('is closed at once after its count was seen, and that can be undone', async () => {
    const spam = { all: true, outcome: 'spam' };
    const refusal = await patch(matching, { ...spam, total: 25 });
    assert.equal(answered(refusal, 409, 'changed_meanwhile').total, SIZE);
    answered(await patch(matching, { ...spam, ids: [older.id] }), 400);
    answered(await patch(`${matching}&catgory=x`, spam), 400);
    const earlier = await read(crowd.at(-1).path);

    const whole = `/complaints?businessId=${businessId}`;
    const done = answered(
      await patch(whole, { ...spam, total: SIZE + 1 }),
      200,
    );
    assert.deepEqual([done.count, done.skipped], [SIZE, 1]);
    assert.equal((await read('/queue')).open, 2);

    await tools.addTo(crowd[0], 'He has a gun.');
    const { outcome, priority, unread } = await read(crowd[0].path);
    assert.deepEqual([outcome, priority, unread], ['spam', 'normal', false]);

    const undo = async () => answered(await post(`/undo/${done.undoId}`), 200);
    assert.deepEqual(await undo(), { count: SIZE - 1, skipped: 1 });
    assert.deepEqual(await read(crowd.at(-1).path), { ...earlier, version: 2 });
    assert.deepEqual(await undo(), { count: 0, skipped: SIZE });
    answered(await post(`/undo/${older.id}`), 404);
  });

  it('is closed as duplicates of one of its own, which stays open', async () => {
    const body = { all: true, duplicateOf: crowd[1].refCode };
    assert.equal(answered(await patch(matching, body), 200).count, SIZE - 2);
    assert.deepEqual(await tools.idsOf(matching), [crowd[1].id]);
  });

  it('on a typed place is one row once it is attached to a business', async () => {
    const typed = { businessId: undefined, placeAddress: '9 Elm St, Waco' };
    await atOnce(21, () => complain({ ...typed, placeName: 'The Zebra Room' }));
    const body = { all: true, businessId: await tools.businessIn('Travis') };
    assert.equal(
      answered(await patch('/reports?q=zebra', body), 200).count,
      21,
    );
    const { items } = await read('/reports?q=zebra&group=business');
    assert.deepEqual(
      items.map(({ groupSize }) => groupSize),
      [21],
    );
  });
});
