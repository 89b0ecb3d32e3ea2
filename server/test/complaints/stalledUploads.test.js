import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { PassThrough } from 'node:stream';
import { json } from 'node:stream/consumers';
import { it } from 'node:test';
import { MAX_PHOTO_BYTES } from '../../../rules/complaints.js';
import { newComplaint } from '../../../test/support/complaints.js';
import { eventually } from '../../../test/support/eventually.js';
import { makePhoto } from '../../../test/support/photos.js';
import { createUploadBudget } from '../../reports/complaints/uploads/uploadBudget.js';
import {
  STALL_MS,
  watchUpload,
} from '../../reports/complaints/uploads/readUpload.js';
import { complaintDesk } from '../support/complaints.js';
import { onSqlite } from '../support/databases.js';

const PHOTO_START =
  '--cut\r\ncontent-disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\n';

/** Sends these photos' bytes, and then nothing. */
function stall(url, photos) {
  const request = http.request(`${url}/complaints`, {
    agent: false,
    headers: {
      connection: 'keep-alive',
      'content-type': 'multipart/form-data; boundary=cut',
      'x-forwarded-for': '203.0.113.7',
    },
    method: 'POST',
  });
  request.on('error', () => {});
  for (const bytes of photos) {
    request.write(`\r\n${PHOTO_START}`);
    request.write(bytes);
  }
  return request;
}

onSqlite('uploads that stall', ({ newApp }) => {
  it("take only their address's share of the memory", async (t) => {
    const env = { RATE_LIMIT_PER_MINUTE: '', TRUST_PROXY: 'loopback' };
    const app = await newApp({ env });
    const desk = await complaintDesk(app);
    const photos = Array(3).fill(Buffer.alloc(MAX_PHOTO_BYTES - 100));
    const refusals = [];
    for (let count = 0; count < 18; count += 1) {
      const request = stall(desk.url, photos);
      request.on('response', ({ statusCode }) => refusals.push(statusCode));
      t.after(() => request.destroy());
    }
    // Their timers must be cleared before the next test mocks the clock.
    t.after(() => app.close());
    await eventually(() => refusals.length >= 14);
    assert.deepEqual(new Set(refusals), new Set([503]));
    const stored = await desk.file(
      newComplaint({ photos: [await makePhoto()] }),
    );
    assert.equal(stored.photoIds.length, 1);
  });

  it('are answered with a 408 and cut off', async (t) => {
    const { url } = await complaintDesk(await newApp());
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const request = stall(url, [Buffer.alloc(100)]);
    const clock = setInterval(() => t.mock.timers.tick(STALL_MS / 4), 10);
    t.after(() => clearInterval(clock));
    const [[response], closed] = [
      await once(request, 'response'),
      once(request, 'close'),
    ];
    assert.equal(response.statusCode, 408);
    assert.equal((await json(response)).code, 'upload_stalled');
    assert.equal(response.headers.connection, 'close');
    await closed;
  });
});

it('a slow upload goes on for as long as it makes progress', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  async function sendSlowly(pieceBytes) {
    const stream = new PassThrough();
    const watched = watchUpload(stream, once(stream, 'end'), Infinity);
    const outcome = watched.then(
      () => 'read',
      ({ code }) => code,
    );
    for (let piece = 0; piece < 10; piece += 1) {
      stream.write(Buffer.alloc(pieceBytes));
      await new Promise(setImmediate);
      t.mock.timers.tick(STALL_MS - 1);
    }
    stream.end();
    return outcome;
  }
  assert.equal(await sendSlowly(2000), 'read');
  assert.equal(await sendSlowly(1), 'upload_stalled');
});

it('uploads past their shared memory get a 503 until some is free', async () => {
  const withinBudget = createUploadBudget(100, 100);
  await withinBudget('a', async (hold) => {
    hold(60);
    await assert.rejects(
      withinBudget('b', async (holdToo) => holdToo(60)),
      { statusCode: 503 },
    );
    hold(40);
  });
  await withinBudget('a', async (hold) => hold(100));
});
