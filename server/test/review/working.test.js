import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { eventually } from '../../../test/support/eventually.js';
import { makePhoto } from '../../../test/support/photos.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, tally } from '../support/people.js';
import { NAMED, useReviewing } from '../support/reviewing.js';

onEachDatabase('working on reports', ({ newApp }) => {
  const tools = useReviewing(newApp);
  const { agency, change, complain, historyOf, patch, post, read } = tools;

  it('keeps each act in the history, as data', async () => {
    const report = await complain();
    await change(report, { assignee: 'Waco', priority: 'high' });
    await change(report, { assignee: 'Waco' });
    answered(await post(`${report.path}/notes`, { text: 'Visited.' }), 201);
    await change(report, { assignee: '', outcome: 'spam' });
    const reopen = (body) => post(`${report.path}/reopen`, body);
    assert.ok(answered(await reopen({}), 400).fields.reason);
    const reopened = answered(await reopen({ reason: 'It was true.' }), 200);
    answered(await reopen({ reason: 'Again.' }), 409);

    assert.equal(reopened.outcome, null);
    assert.equal(reopened.priorityReason, 'Set by a reviewer');
    const history = await historyOf(report);
    assert.ok(history.every(({ actor }) => actor === agency.reviewer.email));
    assert.deepEqual(
      history.map(({ data }) => data),
      [
        {
          assignee: { from: null, to: 'Waco' },
          priority: { from: 'normal', to: 'high' },
        },
        { text: 'Visited.' },
        {
          assignee: { from: 'Waco', to: null },
          outcome: { from: null, to: 'spam' },
          status: { from: 'submitted', to: 'closed' },
        },
        {
          reason: 'It was true.',
          status: { from: 'closed', to: 'under_review' },
        },
      ],
    );
  });

  it('refuses a change that says nothing, or something unknown', async () => {
    const { path } = await complain();
    for (const body of [
      {},
      { asignee: 'Waco' },
      { outcome: 'spam', status: 'received' },
      { outcome: 'duplicate' },
      ...['assignee', 'caseNumber', 'businessId', 'duplicateOf'].map(
        (name) => ({ [name]: { trim: 1 } }),
      ),
    ]) {
      answered(await patch(path, body), 400);
    }
  });

  it('lets no reviewer undo another unawares', async () => {
    const report = await complain();
    const claims = await atOnce(6, (index) =>
      patch(report.path, { assignee: `Office ${index}`, version: 0 }),
    );
    assert.deepEqual(tally(claims), { 200: 1, 409: 5 });

    const outcomes = ['spam', 'referred', 'action_taken'];
    const [hold, ...closings] = await atOnce(4, (index) =>
      patch(
        report.path,
        index ? { outcome: outcomes[index - 1] } : { hold: true },
      ),
    );
    answered(hold, 200);
    assert.deepEqual(tally(closings), { 200: 1, 409: 2 });
    assert.equal((await read(report.path)).hold, true);
  });

  it('changes many reports, or none of them', async () => {
    const [first, ...copies] = await atOnce(3, () => complain());
    const ids = copies.map(({ id }) => id);
    const body = { duplicateOf: first.refCode, ids, outcome: 'duplicate' };
    const many = (more) => patch('/complaints', { ...body, ...more });
    answered(await many({ ids: [...ids, randomUUID()] }), 404);
    answered(
      await many({ versions: { [ids[1]]: 7 } }),
      409,
      'changed_meanwhile',
    );
    answered(await many({ ids: [...ids, first.id] }), 400);
    assert.deepEqual(await historyOf(copies[0]), []);

    assert.deepEqual(
      answered(await many(), 200).items.map((row) => [
        row.status,
        row.duplicateOf,
      ]),
      ids.map(() => ['closed', first.id]),
    );
    answered(await patch(first.path, { duplicateOf: ids[0] }), 400);
  });

  it('lets no two reports close each other, and forgets an original on reopening', async () => {
    const pair = await atOnce(2, () => complain());
    const replies = await atOnce(2, (index) =>
      patch(pair[index].path, { duplicateOf: pair[1 - index].refCode }),
    );
    assert.deepEqual(tally(replies), { 200: 1, 400: 1 });
    const [copy, original] = replies[0].status === 200 ? pair : pair.reverse();
    const { duplicateOfCode, outcome } = await read(copy.path);
    assert.deepEqual(
      [duplicateOfCode, outcome],
      [original.refCode, 'duplicate'],
    );
    const [{ data }] = await historyOf(copy);
    assert.equal(data.duplicateOf.toCode, original.refCode);
    answered(await patch(copy.path, { duplicateOf: null }), 409);
    const reopened = await post(`${copy.path}/reopen`, {
      reason: 'Two fights.',
    });
    assert.equal(answered(reopened, 200).duplicateOf, null);
  });

  it('shows the branch that a report was moved to, and moves no breach report', async () => {
    const here = await tools.businessIn('Travis', { address: '1 Oak St' });
    const there = await tools.businessIn('El Paso', { address: '2 Mesa St' });
    const report = await complain({ businessId: here });
    assert.equal((await read(report.path)).movedTo, null);
    const moved = await change(report, { businessId: there });
    assert.match(moved.movedTo.address, /^2 Mesa St/);
    assert.deepEqual(
      [moved.county, moved.timeZone],
      ['El Paso', 'America/Denver'],
    );
    const [{ data }] = await historyOf(report);
    assert.match(data.businessId.fromName, /1 Oak St/);
    assert.match(data.businessId.toName, /2 Mesa St/);
    const csv = await tools.download(`/reports?format=csv&q=${report.refCode}`);
    const [row] = parse(await csv.text(), { columns: true });
    assert.match(row.placeAddress, /^2 Mesa St/);
    assert.match(row.reportedPlace, /1 Oak St/);

    const breach = await tools.fileBreach(await agency.linkedHolder());
    for (const businessId of [null, there]) {
      answered(await patch('/reports', { businessId, ids: [breach.id] }), 400);
    }
  });

  it('stores a note once, however often it is sent', async () => {
    const report = await complain();
    const note = { id: randomUUID(), text: 'Called the manager.' };
    const send = (more) => post(`${report.path}/notes`, { ...note, ...more });
    assert.deepEqual(tally(await atOnce(5, () => send())), { 200: 4, 201: 1 });
    answered(await send({ text: 'Something else.' }), 422);
    assert.deepEqual((await tools.threadOf(report)).body.messages, []);
  });

  it('attaches a typed place to the business that search suggests', async () => {
    const pelican = {
      address: '9 Dock Rd',
      city: 'Rockport',
      county: 'Aransas',
    };
    await agency.licenses.addHolder(
      { trade_name: 'Rusty Pelican' },
      { ...pelican, trade_name: 'The Rusty Pelican Cantina', zip: '78382' },
    );
    const report = await complain({
      placeAddress: 'on dock road, Rockport',
      placeName: 'rusty pelican',
    });
    const best = await eventually(
      async () => (await read(`${report.path}/suggestions`)).items[0],
      'search to know the business',
    );
    const attached = await change(report, { businessId: best.id });
    assert.equal(attached.county, 'Aransas');
    assert.equal(attached.placeName, 'rusty pelican');
    assert.deepEqual(await tools.idsOf(`/businesses/${best.id}/reports`), [
      report.id,
    ]);
    answered(await patch(report.path, { businessId: 'none' }), 400);
  });

  it('asks a reporter, and is brought back by the answer', async () => {
    const report = await complain();
    const text = 'Which door was it?';
    answered(await post(`${report.path}/messages`, { text }), 201);
    assert.equal((await tools.threadOf(report)).body.messages[0].text, text);
    await change(report, { outcome: 'not_enough_information' });
    await tools.addTo(report, 'La de atrás. Tiene una pistola.', [
      await makePhoto(),
    ]);

    const [row] = (await read('/complaints?unread=true&q=pistola')).items;
    assert.deepEqual(
      [row.id, row.status, row.outcome, row.priority],
      [report.id, 'received', null, 'urgent'],
    );
    const { actor, at, data } = (await historyOf(report)).at(-1);
    assert.equal(actor, 'reporter');
    assert.match(at, /:00:00\.000Z$/);
    assert.equal(
      (await tools.download(`/photos/${data.photoIds[0]}`)).status,
      200,
    );
    const record = await read(report.path);
    assert.equal(record.additions[0].text, data.text);
    assert.doesNotMatch(JSON.stringify(record), /followUp|fingerprint/i);

    const noteAt = (version) =>
      post(`${report.path}/notes`, { text: 'Seen.', version });
    const { version } = answered(await noteAt(record.version - 1), 201);
    assert.equal((await read(report.path)).unread, true);
    await noteAt(version);
    assert.equal((await read(report.path)).unread, false);
  });

  it('leaves an addition unread after a change from the list, which does not show it', async () => {
    const report = await complain();
    await tools.addTo(report, 'He is back tonight.');
    const { id, version } = await read(report.path);
    const ticked = { hold: true, ids: [id], versions: { [id]: version } };
    const [row] = answered(await tools.patch('/reports', ticked), 200).items;
    assert.equal(row.unread, true);
    const opened = await change(report, { hold: false, version: row.version });
    assert.equal(opened.unread, false);
  });

  it('reads a report without opening its reporter', async () => {
    const breach = await tools.fileBreach(await agency.linkedHolder());
    for (const { id, path } of [await complain(NAMED), breach]) {
      const record = await read(path);
      assert.doesNotMatch(JSON.stringify(record), /rosa|owner@|Ana Ruiz/i);
      assert.equal(
        (await read(`/audit?subjectId=${id}&action=reporter_details_opened`))
          .total,
        0,
      );
    }
  });

  it('tells a named reporter of a message and of closing', async () => {
    const reporterEmail = 'told@people.example';
    const report = await complain({ ...NAMED, reporterEmail });
    await post(`${report.path}/notes`, { text: 'Private.' });
    await post(`${report.path}/messages`, { text: 'When?' });
    await change(report, { outcome: 'action_taken' });
    assert.equal((await agency.inboxOf(reporterEmail)).length, 3);
  });
});
