import fc from 'fast-check';
import { MINUTE_MS } from '../../rules/time.js';
import { eventually } from '../../test/support/eventually.js';
import { phone } from '../../test/support/phone/index.js';
import { file, launch, NAMED, sharedWorld } from './complaintsOnAPhone.js';

const scene = sharedWorld();
const statuses = (...reports) => reports.map(({ entry }) => entry().status);

let now;
beforeEach(() => {
  now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});
afterEach(() => jest.restoreAllMocks());

test('on reconnecting, anonymous reports go first, and a named one 10 to 60 minutes later', async () => {
  const complaints = await launch(scene.world);
  const { sender } = complaints.outbox;
  phone.setOnline(false);
  const named = await file(complaints, NAMED);
  const anonymous = [await file(complaints), await file(complaints)];
  now += 120 * MINUTE_MS;
  phone.setOnline(true);
  await sender.restart();
  expect(statuses(...anonymous, named)).toEqual([
    'submitted',
    'submitted',
    'queued',
  ]);
  expect(sender.isKeptApart(named.entry())).toBe(true);

  const { outbox } = await launch(scene.world);
  now += 10 * MINUTE_MS - 1;
  await outbox.sender.flush();
  expect(outbox.queued).toHaveLength(1);
  now += 50 * MINUTE_MS + 2;
  await outbox.sender.sendDue();
  expect(outbox.queued).toEqual([]);

  now += 61 * MINUTE_MS;
  await outbox.sender.sendDue();
  await eventually(() => !phone.storage().spacing, 'the wait to be deleted');
});

test.each([
  ['a named report waits after an anonymous one', {}, NAMED],
  ['an anonymous report waits after a named one', NAMED, {}],
])('%s, unless it is sent now', async (title, first, second) => {
  const complaints = await launch(scene.world);
  const reports = [
    await file(complaints, first),
    await file(complaints, second),
  ];
  expect(statuses(...reports)).toEqual(['submitted', 'queued']);
  await complaints.outbox.sender.sendNow(reports[1].id);
  expect(statuses(...reports)).toEqual(['submitted', 'submitted']);
});

test.each([
  ['a named report waits for an anonymous one', {}, NAMED],
  ['an anonymous report waits for a named one', NAMED, {}],
])('%s whose reply was lost, but not forever', async (title, first, second) => {
  const complaints = await launch(scene.world);
  scene.world.network.set(
    ({ body }) => body.includes('Rosa') === (first === NAMED) && 'dropReply',
  );
  await file(complaints, first);
  const waiting = await file(complaints, second);
  expect(waiting.entry().status).toBe('queued');

  now += 61 * MINUTE_MS;
  await complaints.outbox.sender.sendDue();
  expect(waiting.entry().status).toBe('submitted');
});

test('a report that is to leave no trace stores no wait and no token when it goes later', async () => {
  const complaints = await launch(scene.world);
  phone.setOnline(false);
  await complaints.draft.keepNothing(true);
  const report = await file(complaints);
  await complaints.forget();
  phone.setOnline(true);
  await complaints.outbox.sender.restart();

  expect(Object.keys(phone.storage())).toEqual([`complaint:${report.id}`]);
  const named = await file(complaints, NAMED);
  expect(statuses(report, named)).toEqual(['submitted', 'queued']);
});

describe('with "Keep nothing"', () => {
  async function filePrivately(complaints) {
    await complaints.draft.keepNothing(true);
    const report = await file(complaints);
    await complaints.forget();
    return report;
  }

  test.each([
    ['was already waiting', false],
    ['is submitted during the wait', true],
  ])('a named report that %s is held past a relaunch', async (_, isOnline) => {
    const complaints = await launch(scene.world);
    phone.setOnline(isOnline);
    await filePrivately(complaints);
    await file(complaints, NAMED);
    phone.setOnline(true);
    await complaints.outbox.sender.restart();

    const { outbox } = await launch(scene.world);
    now += 10 * MINUTE_MS - 1;
    await outbox.sender.flush();
    expect(outbox.queued).toMatchObject([{ anonymous: false }]);
    now += 50 * MINUTE_MS + 2;
    await outbox.sender.sendDue();
    expect(outbox.queued).toEqual([]);
  });

  test('the wait leaves the device with the report that it held', async () => {
    const complaints = await launch(scene.world);
    await filePrivately(complaints);
    const named = await file(complaints, NAMED);
    const end = String(named.entry().heldUntil);
    expect(JSON.stringify(phone.storage())).toContain(end);
    await complaints.outbox.sender.sendNow(named.id);
    expect(JSON.stringify(phone.storage())).not.toContain(end);
  });

  test('an ordinary report that goes while it is on still holds the next one', async () => {
    const complaints = await launch(scene.world);
    phone.setOnline(false);
    await file(complaints, NAMED);
    await complaints.draft.keepNothing(true);
    phone.setOnline(true);
    await complaints.outbox.sender.restart();

    const report = await filePrivately(await launch(scene.world));
    expect(report.entry().status).toBe('queued');
  });
});

test('whatever the order of filing, outages and restarts, the two kinds arrive 10 minutes apart', async () => {
  const step = fc.oneof(
    fc.record({ file: fc.constantFrom({}, NAMED) }),
    fc.record({ isOnline: fc.boolean() }),
    fc.record({ minutes: fc.integer({ max: 40, min: 1 }) }),
    fc.constant({ relaunch: true }),
  );
  let pairs = 0;

  async function play(steps) {
    phone.reset();
    const arrivals = [];
    scene.world.network.set(
      ({ body }) => void arrivals.push([body.includes('Rosa'), now]),
    );
    let complaints = await launch(scene.world);
    const ending = [{ isOnline: true }, { minutes: 61 }, { minutes: 61 }];
    for (const each of [...steps, ...ending]) {
      if (each.file) await file(complaints, each.file);
      if ('isOnline' in each) phone.setOnline(each.isOnline);
      if (each.relaunch) complaints = await launch(scene.world);
      now += (each.minutes ?? 0) * MINUTE_MS;
      await complaints.outbox.sender.flush();
    }
    expect(complaints.outbox.queued).toEqual([]);
    arrivals.slice(1).forEach(([isNamed, at], before) => {
      if (isNamed === arrivals[before][0]) return;
      expect(at - arrivals[before][1]).toBeGreaterThanOrEqual(10 * MINUTE_MS);
      pairs += 1;
    });
  }

  const start = now;
  await fc.assert(
    fc
      .asyncProperty(fc.array(step, { maxLength: 10, minLength: 8 }), play)
      .beforeEach(() => void (now = start)),
    { endOnFailure: true, numRuns: 25, seed: 11 },
  );
  expect(pairs).toBeGreaterThan(5);
});
