import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../../rules/time.js';
import { newComplaint } from '../../../test/support/complaints.js';
import { startFaultyProxy } from '../../../test/support/faultyProxy.js';
import { sendComplaint } from '../../../test/support/http.js';
import { makePhoto } from '../../../test/support/photos.js';
import { setComplaintStatus } from '../../reports/complaints/queries.js';
import { complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';

onEachDatabase('a complaint sent again', ({ newApp }) => {
  let desk;
  before(async () => (desk = await complaintDesk(await newApp())));

  it('is one report and one unit of the limit', async (t) => {
    const { db, rows, send, url } = await complaintDesk(await newApp());
    const proxy = await startFaultyProxy(url);
    t.after(() => proxy.stop());
    const complaint = newComplaint({ photos: [await makePhoto()] });
    const device = 'a phone';

    proxy.set('dropReply');
    await assert.rejects(sendComplaint(proxy.url, complaint, { device }));
    const [{ refCode }] = await rows('complaints');
    await setComplaintStatus(db, complaint.id, 'received');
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
