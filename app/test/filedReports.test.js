import { reviewerOf } from '../../test/support/steps/followUp.js';
import { phone } from '../../test/support/phone/index.js';
import {
  addTo,
  file,
  launch,
  NAMED,
  sharedWorld,
} from './complaintsOnAPhone.js';

const scene = sharedWorld();

async function addByCode(
  complaints,
  { followUpKey = '', refCode },
  keepNothing,
) {
  const form = complaints.filed.newCodeForm(refCode, (report) =>
    complaints.filed.add(report, keepNothing),
  );
  form.set({ followUpKey });
  return complaints.saved.byId.get(await form.submit());
}

test('many reports take two requests for each kind, and anonymous codes go apart from named ones', async () => {
  const { network } = scene.world;
  const complaints = await launch(scene.world);
  const anonymous = [
    await file(complaints),
    await file(complaints),
    await file(complaints),
  ];
  const named = await file(complaints, NAMED);
  await complaints.outbox.sender.sendNow(named.id);
  const before = network.requests.length;
  await complaints.filed.refresh();

  const codesOf = (reports) => reports.map(({ entry }) => entry().refCode);
  const all = new RegExp(codesOf([...anonymous, named]).join('|'), 'g');
  expect(
    network.requests
      .slice(before)
      .map(({ body, url }) => (url + body).match(all)),
  ).toEqual([anonymous, anonymous, [named], [named]].map(codesOf));
});

test('a report that was closed directly has had no other status', async () => {
  const complaints = await launch(scene.world);
  const { entry } = await file(complaints);
  await (
    await reviewerOf(scene.world, entry().refCode)
  ).change({ outcome: 'referred', status: 'closed' });
  await complaints.filed.refresh();
  expect(entry()).toMatchObject({
    outcome: 'referred',
    statuses: ['submitted', 'closed'],
  });
});

test('one added by code and key has its own date and trial tag, and its addition does not wait', async () => {
  const { world } = scene;
  const complaints = await launch(world);
  const filed = (await file(complaints)).entry();
  await complaints.remove(filed);
  const createdAt = '2026-12-01T04:00:00.000Z';
  world.sql('update cases set received_at = ?', createdAt);

  const added = await addByCode(complaints, filed);
  expect(added).toMatchObject({ anonymous: true, createdAt, trial: true });
  await addTo(complaints, added.id);
  expect(world.sent('/complaints/messages')).toMatchObject([{ status: 201 }]);
});

test('"Keep nothing" takes a report that is already listed off the device, with its draft', async () => {
  const complaints = await launch(scene.world);
  const { entry, id } = await file(complaints);
  complaints.additions.for(id).form.set({ text: 'Half an answer' });
  await addByCode(complaints, { refCode: entry().refCode }, true);
  expect(Object.keys(phone.storage()).join()).not.toMatch(/complaint|draft/);

  await complaints.forget();
  expect([complaints.rows, complaints.additions.for(id).started]).toEqual([
    [],
    false,
  ]);
});

test('the addition to a report that is forgotten still goes, and then leaves nothing', async () => {
  const { world } = scene;
  const before = await launch(world);
  const { entry, id } = await file(before);
  await before.keepNothingOf(entry());
  world.network.set('refuse');
  await addTo(before, id);
  await before.forget();
  expect(before.rows).toMatchObject([{ keepNothing: true, kind: 'addition' }]);

  world.network.set('pass');
  await (await launch(world)).outbox.sender.flush();
  expect(world.sent('/complaints/messages').at(-1).status).toBe(201);
  expect(Object.keys(phone.storage()).join()).not.toMatch(/complaint|draft/);
});

test('an addition that the server lost is noticed', async () => {
  const complaints = await launch(scene.world);
  const { entry, id } = await file(complaints);
  const additionId = await addTo(complaints, id);
  await complaints.filed.refresh();
  expect(entry().lostAdditionId).toBeUndefined();

  scene.world.sql('delete from report_events');
  await complaints.filed.refresh();
  expect(entry().lostAdditionId).toBe(additionId);
});

test('a named report that keeps nothing asks for no mail', async () => {
  const complaints = await launch(scene.world);
  await complaints.draft.keepNothing(true);
  await file(complaints, NAMED);
  expect(scene.world.sql('select send_mail from complaints')).toEqual([
    { send_mail: 0 },
  ]);
  expect(scene.world.sql('select id from outbox')).toEqual([]);
});
