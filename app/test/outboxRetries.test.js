import { eventually } from '../../test/support/eventually.js';
import { phone } from '../../test/support/phone/index.js';
import { setUplink } from '../../test/support/phone/networking.js';
import { makePhoto } from '../../test/support/photos.js';
import { deletePhotos } from '../src/device/photos.js';
import { file, launch, sharedWorld, submit } from './complaintsOnAPhone.js';

const scene = sharedWorld();
const uploads = () =>
  phone.requests().filter(({ url }) => url.endsWith('/complaints'));

afterEach(() => jest.restoreAllMocks());

test('on a slow link, photos go in turn', async () => {
  const photo = await makePhoto({ grain: 60, height: 240, width: 320 });
  const complaints = await launch(scene.world);
  phone.setOnline(false, { reported: true });
  const reports = [];
  while (reports.length < 3) reports.push(await file(complaints, { photo }));

  const before = uploads().length;
  setUplink(uploads()[0].body.length / 600);
  phone.setOnline(true);
  const flushed = complaints.outbox.sender.flush();
  expect(complaints.outbox.sender.reasonFor(reports[2].id)).toBeUndefined();
  await eventually(() => reports[0].entry().refCode);
  expect(uploads().length - before).toBeLessThan(3);
  await flushed;

  expect(reports.map(({ entry }) => entry().status)).toEqual(
    Array(3).fill('submitted'),
  );
  expect(uploads().length - before).toBe(3);
});

test('a stuck photo holds up no text, and no photo once it has stalled', async () => {
  const { world } = scene;
  const photo = await makePhoto();
  const complaints = await launch(world, { timeoutMs: 1500 });
  const { sender } = complaints.outbox;
  world.network.set(({ body }) => body.includes('Stuck Bar') && 'stall');
  const stuck = await submit(complaints, { photo, placeName: 'Stuck Bar' });
  const text = await submit(complaints);
  expect([...sender.attempts.keys()]).toEqual([stuck.id, text.id]);
  await sender.sendDue();
  expect(sender.retries.get(stuck.id).reason).toBe('slow');

  sender.flush();
  const next = await submit(complaints, { photo });
  expect(sender.attempts.has(next.id)).toBe(true);
  await eventually(() => next.entry().refCode && text.entry().refCode);
  await sender.stop();
});

test('a 503 is told as the server’s trouble, and tried less and less often', async () => {
  const { world } = scene;
  const complaints = await launch(world);
  const { sender } = complaints.outbox;
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  world.network.set('unavailable');
  const { id } = await file(complaints);
  expect(sender.retries.get(id).reason).toBe('server');

  const seconds = [];
  for (let second = 10; second <= 1300; second += 10) {
    const before = uploads().length;
    now += 10_000;
    await sender.sendDue();
    if (uploads().length > before) seconds.push(second);
  }
  expect(seconds).toEqual([10, 30, 70, 150, 310, 630, 1230]);
});

test('a report that is too large for a proxy is not uploaded again on every reconnect', async () => {
  const complaints = await launch(scene.world);
  scene.world.network.set('tooLarge');
  const { entry, id } = await file(complaints);
  await complaints.outbox.sender.flush();

  expect(entry().status).toBe('queued');
  expect(complaints.outbox.sender.retries.get(id).reason).toBe('tooLarge');
  expect(uploads()).toHaveLength(1);
});

test('a photo whose file is gone is counted, and the rest is sent', async () => {
  const complaints = await launch(scene.world);
  phone.setOnline(false);
  const { entry } = await file(complaints, { photo: await makePhoto() });
  await deletePhotos(entry().unsent.form.photos);
  phone.setOnline(true);
  await complaints.outbox.sender.flush();
  expect(entry()).toMatchObject({ photosLost: 1, status: 'submitted' });
});
