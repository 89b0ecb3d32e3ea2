import { randomUUID } from 'node:crypto';
import { sendComplaint } from '../../test/support/http.js';
import { phone } from '../../test/support/phone/index.js';
import { makePhoto } from '../../test/support/photos.js';
import * as photoFiles from '../src/device/photoFiles.js';
import storage from '../src/device/storage.js';
import { copiesOf, launch, sharedWorld } from './complaintsOnAPhone.js';

// What version 0.2 keeps of violation reports, in each state that editing
// could leave. Never edit these.

const KEY = 'ABCDEFGHJKMNPQRS';
const FIRST = 'The version that was submitted first.';
const CHANGED = 'The version with the later changes.';

const fieldsOf = (id, description) => ({
  anonymous: true,
  category: 'fight',
  description,
  id,
  occurredAt: new Date().toISOString().replace(/\d\d:\d\d\.\d+/, '00:00'),
  placeAddress: 'Austin',
  placeName: 'Corner Tap',
});
const formOf = (id, description) => ({
  ...fieldsOf(id, description),
  business: null,
  keepNothing: false,
  photos: ['kept.jpg'],
  position: null,
  typesPlace: true,
});
const unsentOf = (id, text) => ({
  fields: fieldsOf(id, text),
  form: formOf(id, text),
});
const reportOf = (id) => ({
  anonymous: true,
  category: 'fight',
  createdAt: '2027-01-08T03:00:00.000Z',
  followUpKey: KEY,
  id,
  kind: 'complaint',
  mayHaveArrived: true,
  place: 'Corner Tap',
});
const halfEdited = (id) => ({
  ...reportOf(id),
  errors: {},
  status: 'failed',
  unsent: { form: formOf(id, CHANGED) },
});

const scene = sharedWorld();
let id;
beforeEach(async () => {
  id = randomUUID();
  await photoFiles.write('kept.jpg', (await makePhoto()).toString('base64'));
});

async function open(...entries) {
  for (const entry of entries)
    await storage.set(`complaint:${entry.id}`, entry);
  const complaints = await launch(scene.world);
  await complaints.outbox.sender.flush();
  return complaints;
}

const fileFirst = async () =>
  (
    await sendComplaint(scene.world.server.url, {
      ...fieldsOf(id, FIRST),
      followUpKey: KEY,
    })
  ).body.refCode;

async function editAndSubmit(complaints, entry) {
  expect(await complaints.outbox.withdraw(entry.id)).toBe(true);
  await complaints.edit(entry.id);
  await complaints.draftFor(entry).form.submit();
  await complaints.outbox.sender.sendDue();
}

function expectChangesFiled() {
  expect(copiesOf(scene.world, CHANGED)).toHaveLength(1);
  expect(scene.world.sql('select id from photos')).toHaveLength(1);
  expect(phone.documentFiles()).toEqual([]);
}

test('a draft is filed with its photo, and leaves an empty form', async () => {
  await storage.set('draft:complaint', {
    ...formOf(id, CHANGED),
    leftForPhoto: true,
  });
  const { draft, interrupted, outbox } = await open();
  await draft.form.submit();
  await outbox.sender.sendDue();
  expectChangesFiled();
  expect([interrupted, draft.started]).toEqual([true, false]);
});

test('a queued "Keep nothing" report that had arrived gets its one code', async () => {
  const refCode = await fileFirst();
  const { category, place, ...hidden } = reportOf(id);
  const unsent = unsentOf(id, FIRST);
  Object.assign(unsent.form, { keepNothing: true, photos: [] });
  const { rows } = await open({
    ...hidden,
    keepNothing: true,
    status: 'queued',
    unsent,
  });
  expect(rows).toMatchObject([
    { followUpKey: KEY, keepNothing: true, refCode },
  ]);
});

test('a half-edited report waits, and is filed with its changes', async () => {
  const complaints = await open(halfEdited(id));
  expect(scene.world.sent('/complaints')).toEqual([]);
  await editAndSubmit(complaints, complaints.rows[0]);
  expectChangesFiled();
});

test.each([
  ['half edited', () => halfEdited(id)],
  [
    'edited and queued',
    () => ({
      ...reportOf(id),
      status: 'queued',
      unsent: unsentOf(id, CHANGED),
    }),
  ],
  [
    'edited and told so',
    (refCode) => ({
      ...reportOf(id),
      refCode,
      status: 'submitted',
      unsent: unsentOf(id, CHANGED),
    }),
  ],
])(
  'a report that was filed, and then %s, keeps its code and its changes apart',
  async (name, stored) => {
    const refCode = await fileFirst();
    const complaints = await open(stored(refCode));
    expect(await complaints.outbox.withdraw(id)).toBe(false);
    await complaints.filed.refresh();
    expect(complaints.filed.all).toMatchObject([
      { id, isEarlierVersion: true, refCode },
    ]);
    expect([
      complaints.filed.all[0].place,
      complaints.filed.messages.get(id),
    ]).toEqual([undefined, []]);

    await editAndSubmit(complaints, complaints.outbox.failed[0]);
    expectChangesFiled();
    expect(new Set(complaints.rows.map((row) => row.refCode)).size).toBe(2);
  },
);

test('a removed report is still asked after', async () => {
  const refCode = await fileFirst();
  const { anonymous, createdAt, followUpKey, kind } = reportOf(id);
  const { rows } = await open({
    anonymous,
    createdAt,
    followUpKey,
    id,
    kind,
    status: 'cancelling',
  });
  expect(rows).toMatchObject([{ refCode, removedTooLate: true }]);
});

test('additions that are a draft, queued or half edited all reach a report that was added by its code', async () => {
  const refCode = await fileFirst();
  const { createdAt, followUpKey, kind } = reportOf(id);
  const addition = (status, text, photos = []) => {
    const own = randomUUID();
    const fields =
      status === 'queued' ? { followUpKey, id: own, refCode, text } : undefined;
    return {
      createdAt,
      id: own,
      kind: 'addition',
      reportId: id,
      status,
      unsent: { fields, form: { photos, text } },
    };
  };
  const complaints = await open(
    { createdAt, followUpKey, id, kind, refCode, status: 'submitted' },
    addition('draft', 'Drafted', ['kept.jpg']),
    addition('queued', 'Queued'),
    { ...addition('failed', 'Half edited'), errors: {} },
  );
  await complaints.additions.for(id).form.submit();
  await editAndSubmit(complaints, complaints.outbox.failed[0]);

  const texts = scene.world
    .sql('select data from report_events')
    .map(({ data }) => JSON.parse(data).text);
  expect(texts.sort()).toEqual(['Drafted', 'Half edited', 'Queued']);
  expect(scene.world.sql('select id from photos')).toHaveLength(1);
});
