import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { it } from 'node:test';
import sharp from 'sharp';
import { HOUR_MS } from '../../../rules/time.js';
import { newComplaint } from '../../../test/support/complaints.js';
import { makePhoto } from '../../../test/support/photos.js';
import PhotoCleaner from '../../reports/complaints/photos/PhotoCleaner.js';
import { complaintDesk } from '../support/complaints.js';
import { onEachDatabase, onSqlite } from '../support/databases.js';

const KEY = '0123456789ABCDEF';
const LIMITED = { env: { RATE_LIMIT_PER_MINUTE: '' } };

function add(desk, { refCode }, photo) {
  const body = new FormData();
  const fields = { followUpKey: KEY, id: randomUUID(), refCode, text: 'More.' };
  for (const field of Object.entries(fields)) body.append(...field);
  if (photo) body.append('photos', new Blob([photo]));
  return desk.get('/complaints/messages', { body, method: 'POST' });
}

onEachDatabase('one sender', ({ newApp }) => {
  it('files 120 reports and additions an hour, not counting repeats and refusals', async (t) => {
    const desk = await complaintDesk(await newApp(LIMITED));
    const send = (complaint, headers) =>
      desk.send(complaint, {
        headers: { 'x-device-token': randomUUID(), ...headers },
      });
    const first = newComplaint({ followUpKey: KEY, id: randomUUID() });
    const { body: filed } = await send(first);
    assert.equal((await add(desk, filed)).status, 201);
    assert.equal((await send(first)).status, 200);
    assert.equal(
      (await send(newComplaint({ photos: ['no photo'] }))).status,
      400,
    );

    const replies = await Promise.all(
      Array.from({ length: 125 }, () => send(newComplaint())),
    );
    assert.equal(replies.filter(({ status }) => status === 201).length, 118);
    const { body, headers, status } = await add(desk, filed);
    assert.deepEqual([status, body.code], [429, 'too_many_requests']);
    assert.ok(headers.get('retry-after') > 60);
    assert.equal((await send(first)).status, 200);
    const neighbor = { 'x-forwarded-for': '203.0.113.7' };
    assert.equal((await send(newComplaint(), neighbor)).status, 201);

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + HOUR_MS });
    assert.equal((await add(desk, filed)).status, 201);
  });

  it('cancels 120 an hour, and leaves the sweep nothing to rewrite', async () => {
    const desk = await complaintDesk(await newApp(LIMITED));
    const cancel = () =>
      desk.get('/complaints/cancel', { json: { id: randomUUID() } });
    const replies = await Promise.all(Array.from({ length: 125 }, cancel));
    assert.equal(replies.filter(({ status }) => status === 200).length, 120);
    assert.deepEqual(await desk.rows('counters'), []);
  });
});

onSqlite('a disk that is down to its reserve', ({ newApp }) => {
  it('refuses only photos, stores nothing with them, and says so', async (t) => {
    const desk = await complaintDesk(await newApp());
    const photo = await makePhoto();
    const earlier = newComplaint({ id: randomUUID(), photos: [photo] });
    await desk.file(earlier);
    const warnings = async () =>
      (await desk.get('/health')).body.warnings.join();

    const statfs = t.mock.method(fs, 'statfsSync', () => ({
      bavail: 400,
      blocks: 20_000,
      bsize: 1e6,
    }));
    syncBuiltinESMExports();
    const complaint = newComplaint({ followUpKey: KEY, id: randomUUID() });
    const { body, status } = await desk.send({ ...complaint, photos: [photo] });
    assert.deepEqual([status, body.code], [507, 'no_room_for_photos']);
    assert.match(await warnings(), /photos are refused/);
    assert.equal((await desk.send(earlier)).status, 200);
    const filed = await desk.file(complaint);
    assert.equal((await add(desk, filed, photo)).status, 507);
    assert.equal((await add(desk, filed)).status, 201);

    statfs.mock.restore();
    syncBuiltinESMExports();
    assert.equal((await add(desk, filed, photo)).status, 201);
  });
});

it("a flood of photos does not go ahead of another address's", async (t) => {
  const cleaner = new PhotoCleaner();
  t.after(() => cleaner.close());
  const photo = await makePhoto({ height: 1500, width: 2000 });
  const done = [];
  const clean = (address) =>
    cleaner.clean([photo], address).then(() => done.push(address));
  await Promise.all([...Array(30).fill('flood'), 'other'].map(clean));
  assert.ok(done.indexOf('other') < 15, done.join());
});

it('a photo is stored in 1.5 MB, at its full size if it can be', async (t) => {
  const cleaner = new PhotoCleaner();
  t.after(() => cleaner.close());
  const photos = await Promise.all([
    makePhoto({ grain: 8, height: 3000, width: 4000 }),
    makePhoto({ grain: 60, height: 3000, width: 4000 }),
  ]);
  const jpegs = await cleaner.clean(photos, 'a');
  assert.ok([...photos].every(({ length }) => length > 1.5e6));
  assert.ok(jpegs.every(({ length }) => length <= 1.5e6));
  const [grainy, noise] = await Promise.all(
    jpegs.map((jpeg) => sharp(jpeg).metadata()),
  );
  assert.equal(grainy.width, 4000);
  assert.ok(noise.width > 1600, String(noise.width));
});
