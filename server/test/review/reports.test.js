import assert from 'node:assert/strict';
import { it } from 'node:test';
import { newComplaint } from '../../../test/support/complaints.js';
import { sendComplaint } from '../../../test/support/http.js';
import { cornersOf, makePhoto, UPRIGHT } from '../../../test/support/photos.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce } from '../support/people.js';

const NAMED = {
  anonymous: false,
  reporterEmail: 'rosa@people.example',
  reporterName: 'Rosa Witness',
};

onEachDatabase('reviewing reports', ({ newApp }) => {
  const agency = useAgency(newApp);
  const read = async (path) =>
    answered(await agency.reviewer.get(`/admin${path}`), 200);
  const move = (path, status) =>
    agency.reviewer.request('PATCH', `/admin${path}`, { status });
  const complain = async (changes) =>
    answered(await sendComplaint(agency.url, newComplaint(changes)), 201);
  const trailOf = async (id) =>
    (await read(`/audit?subjectId=${id}`)).items
      .filter(({ action }) => action !== 'report_opened')
      .map(({ action, detail }) =>
        detail ? `${detail.from} to ${detail.to}` : action,
      );

  it('moves a complaint forward only, for its reporter to see', async () => {
    const { id, refCode } = await complain();
    const path = `/complaints/${id}`;
    for (const status of ['received', 'received', 'closed']) {
      assert.equal(answered(await move(path, status), 200).status, status);
    }
    answered(await move(path, 'under_review'), 409, 'status_moves_forward');
    assert.ok(answered(await move(path, 'queued'), 400).fields.status);
    const polled = await agency.nobody.get(
      `/complaints/status?refCodes=${refCode}`,
    );
    assert.deepEqual(polled.body.items, [{ refCode, status: 'closed' }]);
    assert.deepEqual(await trailOf(id), [
      'submitted to received',
      'received to closed',
    ]);
  });

  it('moves a breach report forward only, for its filer to see', async () => {
    const { owner, permit } = await agency.linkedHolder();
    const path = `/breach-reports/${answered(await owner.file(permit), 201).id}`;
    answered(await move(path, 'under_review'), 400);
    answered(await move(path, 'received'), 200);
    answered(await move(path, 'submitted'), 409);
    assert.equal((await owner.reports())[0].status, 'received');
    assert.equal((await read(`${path}?reporter=true`)).filerEmail, owner.email);
  });

  it('ends at the furthest status when reviewers race', async () => {
    const { id } = await complain();
    const statuses = ['closed', 'under_review', 'received'];
    await atOnce(12, (index) => move(`/complaints/${id}`, statuses[index % 3]));
    assert.equal((await read(`/complaints/${id}`)).status, 'closed');
    assert.equal(
      (await trailOf(id)).filter((step) => step.endsWith('closed')).length,
      1,
    );
  });

  it('records who saw a named reporter’s details and when, and lists none', async () => {
    const [named, anonymous] = [await complain(NAMED), await complain()];
    assert.doesNotMatch(JSON.stringify(await read('/complaints')), /rosa/i);
    assert.deepEqual(await trailOf(named.id), []);

    const startedAt = new Date().toISOString();
    assert.equal(
      (await read(`/complaints/${named.id}?reporter=true`)).reporterName,
      'Rosa Witness',
    );
    const [{ actor, at }] = (await read(`/audit?subjectId=${named.id}`)).items;
    assert.equal(actor, agency.reviewer.email);
    assert.ok(at >= startedAt);
    await move(`/complaints/${named.id}?reporter=true`, 'received');
    await move(`/complaints/${named.id}`, 'closed');
    assert.deepEqual(await trailOf(named.id), [
      'reporter_details_opened',
      'submitted to received',
      'reporter_details_opened',
      'received to closed',
    ]);

    assert.ok(
      !(
        'reporterName' in
        (await read(`/complaints/${anonymous.id}?reporter=true`))
      ),
    );
    assert.deepEqual(await trailOf(anonymous.id), []);
  });

  it('serves a complaint’s photo as a JPEG that no cache keeps', async () => {
    const { id } = await complain({ photos: [await makePhoto()] });
    const { photoIds } = await read(`/complaints/${id}`);
    const photo = await fetch(`${agency.url}/admin/photos/${photoIds[0]}`, {
      headers: { authorization: `Bearer ${agency.reviewer.token}` },
    });
    assert.equal(photo.headers.get('content-type'), 'image/jpeg');
    assert.equal(photo.headers.get('cache-control'), 'no-store');
    assert.deepEqual(
      await cornersOf(Buffer.from(await photo.arrayBuffer())),
      UPRIGHT,
    );
  });

  it('filters complaints by status and category', async () => {
    const gambling = { category: 'gambling' };
    const [open, done] = [await complain(gambling), await complain(gambling)];
    await move(`/complaints/${done.id}`, 'closed');
    assert.equal(
      (await read('/complaints?category=gambling&status=')).total,
      2,
    );
    const { items } = await read(
      '/complaints?category=gambling&status=submitted',
    );
    assert.deepEqual(
      items.map(({ id }) => id),
      [open.id],
    );
    assert.ok(
      answered(await agency.reviewer.get('/admin/complaints?category=x'), 400)
        .fields.category,
    );
  });

  it('pages breach reports, oldest first', async () => {
    const { owner, permits } = await agency.linkedHolder({}, {});
    await owner.claim(permits[1]);
    const filed = [];
    for (let count = 0; count < 27; count += 1) {
      filed.push(answered(await owner.file(permits[count % 2]), 201).id);
    }
    const pages = await atOnce(2, (index) =>
      read(`/breach-reports?status=submitted&page=${index + 1}`),
    );
    assert.deepEqual(
      pages.map(({ items, page, total }) => [page, items.length, total]),
      [
        [1, 25, 27],
        [2, 2, 27],
      ],
    );
    assert.deepEqual(
      pages.flatMap(({ items }) => items.map(({ id }) => id)),
      filed,
    );
  });

  it('answers 404 for an id that names nothing', async () => {
    for (const kind of ['complaints', 'breach-reports', 'photos']) {
      answered(await agency.reviewer.get(`/admin/${kind}/no%00such`), 404);
    }
    answered(await agency.approve({ id: 'none' }), 404);
  });
});
