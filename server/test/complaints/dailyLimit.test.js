import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { newComplaint } from '../../../test/support/complaints.js';
import { makePhoto } from '../../../test/support/photos.js';
import {
  countComplaint,
  WITHOUT_DEVICE,
} from '../../reports/complaints/dailyLimit.js';
import { untilTexasMidnight } from '../../platform/limits/counters.js';
import { complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';

onEachDatabase('the daily limit of complaints', ({ newApp, newDatabase }) => {
  let desk;
  before(async () => (desk = await complaintDesk(await newApp())));

  it('takes exactly 10 from a device, however fast they come', async () => {
    const photos = [await makePhoto()];
    const complaints = Array.from({ length: 25 }, () =>
      newComplaint({ photos }),
    );
    const replies = await Promise.all(
      complaints.map((complaint) => desk.send(complaint, { device: 'busy' })),
    );
    const refused = replies.filter(({ status }) => status === 429);
    assert.equal(refused.length, 15);
    assert.equal((await desk.rows('complaints')).length, 10);
    assert.equal((await desk.rows('photos')).length, 10);

    assert.equal(refused[0].body.code, 'daily_limit');
    const wait = Number(refused[0].headers.get('retry-after'));
    assert.ok(wait > 0 && wait <= 25 * 3600);

    const taken = complaints[replies.findIndex(({ status }) => status === 201)];
    assert.equal((await desk.send(taken, { device: 'busy' })).status, 200);
    await desk.file(newComplaint(), { device: 'another' });
  });

  it('does not count a report that was refused', async () => {
    for (let sent = 0; sent < 11; sent += 1) {
      await desk.send(newComplaint({ category: '' }), { device: 'clumsy' });
    }
    await desk.file(newComplaint(), { device: 'clumsy' });
  });

  it('starts again at midnight in Texas', async () => {
    const { db } = await newDatabase();
    const midnight = untilTexasMidnight(Date.now());
    for (let sent = 0; sent < 10; sent += 1) {
      await countComplaint(db, 'night owl', midnight - 5000);
    }
    await assert.rejects(countComplaint(db, 'night owl', midnight - 3000), {
      retryAfter: 3,
    });
    await countComplaint(db, 'night owl', midnight);
  });

  it('gives senders with no token one allowance between them', async () => {
    const { db, file, send } = await complaintDesk(await newApp());
    await file(newComplaint(), { device: null });
    await db
      .updateTable('counters')
      .set({ count: WITHOUT_DEVICE.max - 1 })
      .execute();
    await file(newComplaint(), { device: null });
    assert.equal((await send(newComplaint(), { device: null })).status, 429);
    await file(newComplaint());
  });
});
