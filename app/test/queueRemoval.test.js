import { eventually } from '../../test/support/eventually.js';
import { phone } from '../../test/support/phone/index.js';
import { makePhoto } from '../../test/support/photos.js';
import { copiesOf, launch, sharedWorld, submit } from './complaintsOnAPhone.js';

const scene = sharedWorld();

async function removeWhile(fault, isThere) {
  const { world } = scene;
  const complaints = await launch(world);
  world.network.set(({ url }) => url === '/complaints' && fault);
  const report = await submit(complaints, { photo: await makePhoto() });
  await eventually(() => world.sent('/complaints').some(isThere));
  await complaints.queue.remove(report.id);
  await complaints.queue.flush();
  expect(phone.documentFiles()).toEqual([]);
  expect(JSON.stringify(phone.storage())).not.toMatch(/Corner Tap|seen at/);
  return report;
}

test('a report removed on its way is not filed, even if its upload arrives later', async () => {
  const { world } = scene;
  const { description, entry } = await removeWhile('stall', () => true);
  expect(entry()).toBeUndefined();

  const [upload] = world.sent('/complaints');
  expect(await world.network.deliverLate(upload)).toBe(409);
  expect(copiesOf(world, description)).toEqual([]);
});

test('a report removed just too late keeps its code', async () => {
  const { description, entry } = await removeWhile(
    'holdReply',
    (r) => r.status,
  );
  const [{ ref_code: refCode }] = copiesOf(scene.world, description);
  expect(entry()).toMatchObject({ refCode, removedTooLate: true });
});

test('removed offline after a lost reply, it is asked after at the next launch', async () => {
  const { world } = scene;
  const before = await launch(world);
  world.network.set('dropReply');
  const { id } = await submit(before);
  await before.queue.sender.sendDue();
  world.network.set('refuse');
  await before.queue.remove(id);
  await before.queue.sender.stop();

  world.network.set('pass');
  const { book, queue } = await launch(world);
  expect(book.byId.get(id).status).toBe('cancelling');
  await queue.flush();
  expect(book.byId.get(id).removedTooLate).toBe(true);
  expect(world.sent('/complaints')).toHaveLength(1);
});
