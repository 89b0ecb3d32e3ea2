import storage from '../src/device/storage.js';
import AppStores from '../src/stores/AppStores.js';
import { copiesOf, sharedWorld } from './complaintsOnAPhone.js';

// What version 0.1 keeps on a device. Every later release must open it whole:
// add a migration and new records here, and never edit these.

const FORM = {
  anonymous: true,
  business: null,
  category: 'fight',
  description: 'Stored by the first release.',
  id: '0b8f1d52-6a0e-4c0b-9d0a-3f1c2a4b5c61',
  occurredAt: new Date().toISOString(),
  photos: [],
  placeAddress: 'Austin',
  placeName: 'Corner Tap',
  position: null,
  typesPlace: true,
};
const { business, photos, position, typesPlace, ...FIELDS } = FORM;
const ENTRY = {
  anonymous: true,
  category: 'fight',
  createdAt: '2027-01-05T03:00:00.000Z',
  kind: 'complaint',
  place: 'Corner Tap',
};

const VERSION_1 = {
  'account:breachReports': {
    hiddenIds: [],
    reports: [
      {
        confirmationEmailState: 'sent',
        createdAt: '2027-01-04T03:00:00.000Z',
        id: 'r1',
        kind: 'breach',
        place: 'Bar',
        refCode: 'BBBB2222',
        status: 'submitted',
      },
    ],
  },
  'account:links': [
    {
      business: { tradeName: 'Bar' },
      id: 'l1',
      permitNumber: '1',
      role: 'holder',
      state: 'linked',
    },
  ],
  [`complaint:${FORM.id}`]: {
    ...ENTRY,
    id: FORM.id,
    status: 'queued',
    unsent: { fields: FIELDS, form: FORM },
  },
  'complaint:sent': {
    ...ENTRY,
    createdAt: '2027-01-03T03:00:00.000Z',
    id: 'sent',
    refCode: 'AAAA1111',
    status: 'received',
    trial: false,
  },
  'draft:breach:u1': {
    unconfirmed: true,
    values: { description: 'Half a breach report', id: 'b1' },
  },
  'draft:complaint': { ...FORM, description: 'Half a complaint', id: 'd1' },
  session: {
    account: { email: 'dana@people.example', userId: 'u1' },
    token: 't',
  },
};

const scene = sharedWorld();

test('what the first release stored opens whole', async () => {
  for (const [key, value] of Object.entries(VERSION_1))
    await storage.set(key, value);
  const { complaints, myReports, session } = await new AppStores(
    scene.world.network.url,
  ).restore();
  await complaints.queue.flush();

  const [{ ref_code: refCode }] = copiesOf(scene.world, FORM.description);
  expect(myReports.entries.map((entry) => entry.refCode)).toEqual([
    refCode,
    'BBBB2222',
    'AAAA1111',
  ]);
  expect(complaints.draft.form.values).toMatchObject({
    description: 'Half a complaint',
    id: 'd1',
  });
  expect(session.signedIn).toBe(true);
  expect(session.accountStores.breachDraft).toMatchObject({
    form: { values: { description: 'Half a breach report', id: 'b1' } },
    link: { id: 'l1' },
    unconfirmed: true,
  });
});
