import { runInAction } from 'mobx';
import { DAY_MS, MINUTE_MS } from '../../../rules/time.js';
import {
  DEMO_PERMIT,
  DEMO_SECOND_PERMIT,
} from '../../../server/sample/demo.js';
import { staffedPermits, storedReports } from '../../support/breachScenes.js';
import { freshWorld } from '../../support/freshWorld.js';
import { phone } from '../../support/phone/index.js';
import storage from '../../../app/src/device/storage.js';
import AppStores from '../../../app/src/stores/AppStores.js';

const ANSWERS = {
  description: 'A guest was stabbed by the front door.',
  injuries: true,
  locationOnPremises: 'Front door',
  personsInvolved: '2',
  policeCalled: false,
  serious: true,
};

const scene = {};
let app, people;

// Calls to the storage take turns.
const saved = () => app.storage.get(scene.key);

beforeEach(async () => {
  phone.reset();
  scene.world = await freshWorld();
  people = await staffedPermits(scene);
  const account = (await people.employee.get('/account')).body;
  await storage.set('session', { account, token: people.employee.token });
  scene.key = `draft:breach:${account.userId}`;
});

/** Launches the app, and opens the form. */
async function openForm() {
  app = await new AppStores(scene.world.network.url).restore();
  const { session } = app;
  const { breachDraft, links } = session.accountStores;
  breachDraft.begin();
  await links.list.load();
  return session.accountStores;
}

async function write(values) {
  const stores = await openForm();
  stores.breachDraft.form.set(values);
  await saved();
  return stores;
}

async function makeThreeDaysOld() {
  const stored = await storage.get(scene.key);
  const occurredAt = new Date(Date.now() - 3 * DAY_MS).toISOString();
  await storage.set(scene.key, {
    ...stored,
    values: { ...stored.values, occurredAt },
  });
}

test('choosing the premises starts no draft, nor did it in an earlier release', async () => {
  const values = { id: 'old', permitNumber: DEMO_PERMIT };
  await storage.set(scene.key, { unconfirmed: false, values });
  await makeThreeDaysOld();
  const { breachDraft, links } = await openForm();
  breachDraft.choose(links.linked[0]);
  expect([breachDraft.started, breachDraft.isResumed]).toEqual([false, false]);
  breachDraft.form.set(ANSWERS);
  expect(await breachDraft.form.submit()).toMatchObject({ late: false });
});

test('a time that was never set is now, and one that was set stays', async () => {
  await write(ANSWERS);
  await makeThreeDaysOld();
  const { breachDraft } = await openForm();
  expect(breachDraft.isResumed).toBe(true);
  const { occurredAt, submittedAt } = await breachDraft.form.submit();
  expect(Date.parse(submittedAt) - Date.parse(occurredAt)).toBeLessThan(
    5 * MINUTE_MS,
  );

  await write({ ...ANSWERS, occurredAt: new Date().toISOString() });
  await makeThreeDaysOld();
  expect(await (await openForm()).breachDraft.form.submit()).toMatchObject({
    late: true,
  });
});

test('a form that was left open files the time that it shows', async () => {
  const { form } = (await write(ANSWERS)).breachDraft;
  const shown = Date.now() - 3 * DAY_MS;
  runInAction(() => (form.values.occurredAt = new Date(shown).toISOString()));
  expect(Date.parse((await form.submit()).occurredAt)).toBe(shown);
});

test('a draft is its account’s alone, and a guest’s goes to the next account', async () => {
  await write(ANSWERS);
  await app.session.signOut();
  const guests = app.session.breachDraft;
  guests.begin();
  expect(guests.started).toBe(false);

  const { holder } = people;
  const account = (await holder.get('/account')).body;
  await storage.set('session', { account, token: holder.token });
  expect((await openForm()).breachDraft.started).toBe(false);
  guests.form.set({ witnesses: 'Jo' });
  await saved();
  expect((await openForm()).breachDraft.form.values).toMatchObject({
    description: '',
    witnesses: 'Jo',
  });
  await app.session.signOut();
  expect(app.session.breachDraft.started).toBe(false);
});

test('a draft stays with its permit when the account moves to another', async () => {
  await write(ANSWERS);
  const { employee, holder } = people;
  await employee.remove(await employee.linkTo(DEMO_PERMIT));
  const { authCode } = (await holder.claim(DEMO_SECOND_PERMIT)).body;
  await employee.join(DEMO_SECOND_PERMIT, authCode);

  const { breachDraft } = await openForm();
  expect(breachDraft.premises.permitNumber).toBe(DEMO_PERMIT);
  await breachDraft.form.submit();
  expect(breachDraft.form.errors).toEqual({
    permitNumber: 'problems.link_required',
  });
  expect(storedReports(scene)).toEqual([]);
});

test.each([
  [
    'a changed version is refused',
    ({ breachDraft: { form } }) => {
      form.set({ personsInvolved: '3' });
      return form.submit();
    },
  ],
  ['My Reports lists it', ({ breachReports }) => breachReports.list.load()],
])('a report stays known as filed once %s', async (_, findOut) => {
  const stores = await write(ANSWERS);
  const { network } = scene.world;
  network.set(({ method }) => method === 'POST' && 'dropReply');
  await stores.breachDraft.form.submit();
  expect(stores.breachDraft.unconfirmed).toBe(true);
  network.set('pass');
  await findOut(stores);
  await saved();

  const [{ ref_code: filedAs }] = storedReports(scene);
  const { breachDraft } = await openForm();
  expect(breachDraft.state).toMatchObject({ filedAs, unconfirmed: false });
});

test('an addendum of release 0.2.0 is kept, under a key of its own', async () => {
  const values = { id: 'a1', policeCaseNo: 'APD-1', text: '' };
  await storage.set(scene.key.replace('breach', 'addenda'), { r1: values });
  await openForm();
  const { addenda } = (await openForm()).breachReports;
  expect({ ...addenda.draftFor('r1').form.values }).toEqual(values);
  expect(await storage.entries('draft:addenda:')).toEqual([]);
});
