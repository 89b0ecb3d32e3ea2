import { eventually } from '../../test/support/eventually.js';
import { phone } from '../../test/support/phone/index.js';
import storage from '../src/device/storage.js';
import AppStores from '../src/stores/AppStores.js';
import { copiesOf } from './complaintsOnAPhone.js';
import { install, upgradedWorld } from './storedFormatScene.js';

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

const scene = upgradedWorld('0.1.0');
const waits = { delayMs: { max: 1, min: 0 } };

test('what the first release stored opens whole', async () => {
  for (const [key, value] of Object.entries(VERSION_1))
    await storage.set(key, value);
  const { complaints, session } = await new AppStores(
    scene.world.network.url,
  ).restore();
  await complaints.outbox.sender.flush();

  const [{ ref_code: refCode }] = copiesOf(scene.world, FORM.description);
  const codesOf = (reports) => reports.map((report) => report.refCode);
  expect(codesOf(complaints.rows)).toEqual([refCode, 'AAAA1111']);
  expect(codesOf(session.accountStores.breachReports.entries)).toEqual([
    'BBBB2222',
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

describe('on a device that the first release itself filled', () => {
  const storedAs = (word) =>
    scene.world.sql(
      `select ref_code, reporter_name, count(photos.id) as photos from complaints
      left join photos on complaint_id = complaints.id
      where decrypted(description) like ? group by complaints.id`,
      `${word}:%`,
    );
  let before, stores;
  beforeEach(async () => {
    before = await install('0.1.0');
    stores = await new AppStores(scene.world.network.url, { waits }).restore();
  });
  afterEach(() => stores.complaints.outbox.sender.stop());

  test('each unsent report and draft is filed once, with its photo', async () => {
    const { complaints } = stores;
    const { draft, filed, outbox, saved } = complaints;
    const [unheard] = storedAs('Unheard');
    const [failed] = outbox.failed;
    expect([saved.all.length, outbox.queued.length]).toEqual([5, 2]);

    await draft.form.submit();
    await outbox.withdraw(failed.id);
    await complaints.edit(failed.id);
    expect(draft.form.errors).toEqual(before[`complaint:${failed.id}`].errors);
    await draft.form.submit();
    await eventually(async () => {
      await outbox.sender.flush();
      return saved.all.every(({ refCode }) => refCode);
    });
    await filed.refresh();

    expect(storedAs('Unheard')).toEqual([unheard]);
    expect(storedAs('Queued')).toMatchObject([
      { reporter_name: 'Ines Ibarra' },
    ]);
    const words = [
      'Sent',
      'Sent with a name',
      'Unheard',
      'Queued',
      'Failed',
      'Draft',
    ];
    const stored = words.flatMap(storedAs);
    expect(stored.map(({ photos }) => photos)).toEqual(words.map(() => 1));
    expect(
      saved.all
        .map(({ lost, refCode, status }) => [refCode, status, lost])
        .sort(),
    ).toEqual(stored.map((row) => [row.ref_code, 'submitted', false]).sort());
  });

  test('the account is still signed in and linked, and its draft can be filed', async () => {
    const { breachDraft, breachReports } = stores.session.accountStores;
    const [{ refCode }] = before['account:breachReports'].reports;
    expect(breachReports.entries).toMatchObject([{ refCode }]);

    breachDraft.form.set({ serious: false });
    const receipt = await breachDraft.form.submit();
    await breachReports.list.load();
    expect(breachReports.entries).toMatchObject([
      { place: 'Zephyr Lounge', refCode: receipt.refCode },
      { place: 'Zephyr Lounge', refCode },
    ]);
  });

  test('saved searches and businesses open offline, and can be cleared', async () => {
    const { directory } = stores;
    scene.world.network.set('refuse');
    const page = await directory.search({ page: 1, q: 'zephyr' });
    const detail = directory.detailOf('b700001');
    await detail.load();
    expect(page).toMatchObject({ savedAt: expect.any(Number), total: 2 });
    expect(detail.value.violations).toHaveLength(2);

    await directory.clearCache();
    expect(await storage.entries('cache:')).toEqual([]);
  });
});

describe('on a device that release 0.2 itself filled', () => {
  const second = upgradedWorld('0.2.0');

  test('each unsent report, addition and draft arrives once, and each key opens its report', async () => {
    const { world } = second;
    const before = await install('0.2.0');
    const { complaints } = await new AppStores(world.network.url, {
      waits,
    }).restore();
    const { draft, filed, outbox, saved } = complaints;
    // The fixture lacks the bytes of its photo, without which a repeat is no repeat.
    const unheard = outbox.queued.find(({ unsent }) =>
      /^Unheard/.test(unsent.form.description),
    );
    expect(await outbox.withdraw(unheard.id)).toBe(false);
    const answered = filed.all.find(({ messagesSent }) => messagesSent > 0);
    await complaints.additions.for(answered.id).form.submit();
    await draft.form.submit();
    for (const { id } of outbox.failed) {
      await outbox.withdraw(id);
      await complaints.edit(id);
      await draft.form.submit();
    }
    await eventually(async () => {
      await outbox.sender.flush();
      return saved.all.every(({ refCode }) => refCode);
    });
    await filed.refresh();
    await outbox.sender.stop();

    const written = Object.entries(before)
      .filter(([key]) => /^(draft:)?complaint/.test(key))
      .map(([key, value]) =>
        key === 'draft:complaint' ? value : value.unsent?.form,
      )
      .filter(Boolean);
    const stored = [
      ...world
        .sql('select description from complaints')
        .map(({ description }) => description),
      ...world
        .sql('select data from report_events')
        .map(({ data }) => JSON.parse(data).text),
    ];
    const copies = written.map(
      ({ description, text }) =>
        stored.filter((each) => each === (description ?? text).trim()).length,
    );
    expect(copies).toEqual(Array(9).fill(1));
    expect(filed.all.map(({ id }) => Boolean(filed.messages.get(id)))).toEqual(
      Array(9).fill(true),
    );
    expect(phone.documentFiles()).toEqual([]);
  });
});
