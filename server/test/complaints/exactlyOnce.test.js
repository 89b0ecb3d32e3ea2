import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '../../../rules/time.js';
import { newComplaint } from '../../../test/support/complaints.js';
import { startFaultyProxy } from '../../../test/support/faultyProxy.js';
import { sendComplaint } from '../../../test/support/http.js';
import { makePhoto } from '../../../test/support/photos.js';
import { complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';

onEachDatabase('a complaint sent again', ({ newApp }) => {
  let desk;
  before(async () => (desk = await complaintDesk(await newApp())));

  it('is one report and one unit of the limit', async (t) => {
    const { rows, send, setCase, url } = await complaintDesk(await newApp());
    const proxy = await startFaultyProxy(url);
    t.after(() => proxy.stop());
    const complaint = newComplaint({ photos: [await makePhoto()] });
    const device = 'a phone';

    proxy.set('dropReply');
    await assert.rejects(sendComplaint(proxy.url, complaint, { device }));
    const [{ refCode }] = await rows('complaints');
    await setCase(complaint.id, { status: 'received' });
    const again = await send(complaint, { device });

    assert.equal(again.status, 200);
    assert.deepEqual(again.body, {
      id: complaint.id,
      refCode,
      status: 'submitted',
      trial: true,
    });
    assert.equal((await rows('complaints')).length, 1);
    assert.equal((await rows('photos')).length, 1);
    assert.deepEqual(
      (await rows('counters')).map(({ count }) => count),
      [1],
    );
  });

  it('is stored once when the copies arrive together', async () => {
    const complaint = newComplaint({ photos: [await makePhoto()] });
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => desk.send(complaint, { device: 'b' })),
    );
    const statuses = replies.map(({ status }) => status).sort();
    assert.deepEqual(statuses, [...Array(11).fill(200), 201]);
    assert.equal(new Set(replies.map(({ body }) => body.refCode)).size, 1);
  });

  it('is recognized though it has since grown too old', async () => {
    const occurredAt = Date.now() - 365 * DAY_MS - 30 * MINUTE_MS;
    const complaint = newComplaint({
      occurredAt: new Date(occurredAt).toISOString(),
    });
    const anHourAgo = new Date(Date.now() - 60 * MINUTE_MS).toISOString();
    await desk.file(complaint, { headers: { 'x-client-time': anHourAgo } });
    assert.equal((await desk.send(complaint)).status, 200);
  });

  it('is recognized in another spelling', async () => {
    const complaint = newComplaint();
    await desk.file(complaint);
    const respelled = {
      ...complaint,
      anonymous: true,
      businessId: '',
      description: ` ${complaint.description}\n`,
      id: complaint.id.toUpperCase(),
    };
    assert.equal((await desk.send(respelled)).status, 200);
  });

  it('is told apart from an upload that was stopped', async () => {
    const cancel = async ({ id }) =>
      (await desk.get('/complaints/cancel', { json: { id } })).body;
    const [arrived, stopped] = [newComplaint(), newComplaint()];
    const { body: receipt } = await desk.send(arrived);
    assert.deepEqual(await cancel(arrived), { ...receipt, filed: true });
    assert.equal((await desk.send(arrived)).status, 200);

    assert.deepEqual(await cancel(stopped), { filed: false });
    assert.equal((await desk.send(stopped)).status, 409);
    assert.deepEqual(await cancel(stopped), { filed: false });
  });

  it('is filed or cancelled, never both, when the two cross', async () => {
    for (let delay = 0; delay < 20; delay += 1) {
      const complaint = newComplaint();
      const json = { id: complaint.id };
      const [sent, cancelled] = await Promise.all([
        desk.send(complaint),
        sleep(delay).then(() => desk.get('/complaints/cancel', { json })),
      ]);
      assert.equal(sent.status, cancelled.body.filed ? 201 : 409);
    }
  });

  it("is refused with the first one's code if its content differs", async () => {
    const complaint = newComplaint();
    const { refCode } = await desk.file(complaint);
    for (const changes of [
      { category: 'fight' },
      { description: 'invalid' },
      { photos: [await makePhoto()] },
      { anonymous: false, reporterName: 'Al', reporterPhone: '5125550142' },
    ]) {
      const { body, status } = await desk.send({ ...complaint, ...changes });
      assert.deepEqual(
        [status, body.code, body.refCode, body.trial],
        [422, 'id_reused', refCode, true],
      );
    }
  });
});
