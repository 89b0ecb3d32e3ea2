import { eventually } from '../../test/support/eventually.js';
import { phone } from '../../test/support/phone/index.js';
import { makePhoto } from '../../test/support/photos.js';
import {
  copiesOf,
  file,
  launch,
  sharedWorld,
  write,
} from './complaintsOnAPhone.js';

const scene = sharedWorld();

test('a request that is never answered times out, and blocks no other', async () => {
  const { world } = scene;
  const complaints = await launch(world, { timeoutMs: 1500 });
  const stuck = write(complaints);
  world.network.set(({ body }) => body.includes(stuck) && 'stall');
  const stuckId = await complaints.draft.form.submit();

  const next = await file(complaints);
  expect(copiesOf(world, next.description)).toHaveLength(1);
  expect(complaints.saved.byId.get(stuckId).status).toBe('queued');

  world.network.set('pass');
  await complaints.outbox.sender.flush();
  expect(copiesOf(world, stuck)).toHaveLength(1);
});

test('a reconnect does not wait for a try that hangs on the old network', async () => {
  const { world } = scene;
  const complaints = await launch(world, { timeoutMs: 600_000 });
  world.network.set('stall');
  const description = write(complaints);
  await complaints.draft.form.submit();
  await eventually(() => world.sent('/complaints').length === 1);

  world.network.set('pass');
  await complaints.outbox.sender.restart();
  expect(copiesOf(world, description)).toHaveLength(1);
});

test('a photo outlasts the cache folder, arrives as multipart, then is deleted', async () => {
  const { world } = scene;
  const before = await launch(world);
  phone.setOnline(false);
  phone.offerPhotos(await makePhoto());
  await before.draft.photos.add('camera');
  const { id } = await file(before);

  phone.emptyCacheFolder();
  phone.moveDocumentsFolder();
  phone.setOnline(true);
  await (await launch(world)).outbox.sender.flush();

  const [{ body, headers }] = world.sent('/complaints');
  const [, boundary] = /^multipart\/form-data; boundary=(.+)$/.exec(
    headers['content-type'],
  );
  expect(body.toString('latin1').endsWith(`--${boundary}--\r\n`)).toBe(true);
  expect(
    world.sql('select id from photos where complaint_id = ?', id),
  ).toHaveLength(1);
  expect(phone.documentFiles()).toEqual([]);
  expect(JSON.stringify(phone.storage())).not.toContain('seen at the bar');
});

test('a location that never comes holds up no photo, and can be given up', async () => {
  const currentPosition = () => new Promise(() => {});
  const complaints = await launch(scene.world, { currentPosition });
  complaints.draft.position.add();
  phone.offerPhotos(await makePhoto());
  await complaints.draft.photos.add('library');
  complaints.draft.position.remove();
  const { id } = await file(complaints);
  expect(
    scene.world.sql('select id from photos where complaint_id = ?', id),
  ).toHaveLength(1);
});

test('with the storage full, nothing is sent and the form keeps its text', async () => {
  const complaints = await launch(scene.world);
  phone.setStorageFull(true);
  const { description } = await file(complaints);

  expect(complaints.draft.saveFailed).toBe(true);
  expect(complaints.draft.form.failure.message).toMatch(/notSaved/);
  expect(complaints.draft.form.values.description).toBe(description);
  expect(scene.world.sent('/complaints')).toEqual([]);
});

test('the eleventh report of a day stays queued, and is not sent again that day', async () => {
  const complaints = await launch(scene.world);
  for (let count = 0; count < 10; count += 1) await file(complaints);
  const { entry, id } = await file(complaints);
  await complaints.outbox.sender.flush();

  expect(entry().status).toBe('queued');
  expect(complaints.outbox.sender.retries.get(id).reason).toBe('dailyLimit');
  expect(scene.world.sent('/complaints')).toHaveLength(11);
});

test('when the server cannot store a report, it stays queued', async () => {
  const { world } = scene;
  const complaints = await launch(world);
  world.sql('alter table complaints rename to lost');
  const { description, entry } = await file(complaints);
  world.sql('alter table lost rename to complaints');
  expect(world.sent('/complaints')[0].status).toBeGreaterThanOrEqual(500);
  expect(entry().status).toBe('queued');

  await complaints.outbox.sender.flush();
  expect(copiesOf(world, description)).toHaveLength(1);
});
