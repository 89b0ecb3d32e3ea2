import fc from 'fast-check';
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
const never = new Promise(() => {});

/**
 * One run of the app, which is killed at its `steps`th step. Each call to the
 * storage, the photos or the network is two steps: before its effect, and after.
 */
function mortal(steps) {
  const inFlight = new Set();
  let left = steps;
  let die;
  const death = new Promise((resolve) => (die = resolve));
  const step = () => (--left < 0 ? (die(), never) : undefined);

  const guarded =
    (call) =>
    async (...args) => {
      await step();
      const effect = call(...args);
      inFlight.add(effect);
      await effect.catch(() => {});
      await step();
      return effect;
    };
  return {
    death,
    async kill() {
      left = 0;
      await Promise.allSettled(inFlight);
    },
    wrap: (part) =>
      Object.fromEntries(
        Object.entries(part).map(([name, call]) => [name, guarded(call)]),
      ),
  };
}

const action = fc.oneof(
  fc.record({ filing: fc.record({ withPhoto: fc.boolean() }) }),
  fc.record({
    network: fc.constantFrom('pass', 'dropReply', 'refuse', 'loginPage'),
  }),
  fc.record({ sender: fc.constantFrom('flush', 'restart') }),
);
const life = fc.record({
  actions: fc.array(action, { maxLength: 3, minLength: 2 }),
  steps: fc.integer({ max: 45, min: 4 }),
});

test('through kills, lost replies and reconnects, every report is stored exactly once', async () => {
  const { world } = scene;
  const photo = await makePhoto({ height: 32, width: 48 });
  let checked = 0;

  async function live({ actions, steps }, reports) {
    const { death, kill, wrap } = mortal(steps);
    async function run() {
      const complaints = await launch(world, { wrap });
      const { draft, outbox } = complaints;
      outbox.sender.flush();
      if (draft.started) await draft.form.submit();
      for (const { filing, network, sender: method } of actions) {
        if (network) world.network.set(network);
        if (method) await outbox.sender[method]();
        if (!filing) continue;
        const description = write(complaints);
        phone.offerPhotos(...(filing.withPhoto ? [photo] : []));
        await draft.photos.add('library');
        // The draft has been saved by now: from here on it must not be lost.
        const report = { description, photos: 0 };
        reports.push(report);
        await draft.form.submit();
        report.photos = Number(filing.withPhoto);
      }
      await outbox.sender.flush();
    }
    await Promise.race([run(), death]);
    await kill();
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(life, { maxLength: 3, minLength: 1 }),
      async (lives) => {
        phone.reset();
        const reports = [];
        for (const each of lives) await live(each, reports);

        world.network.set('pass');
        const { draft, outbox, saved } = await launch(world);
        if (draft.started) await draft.form.submit();
        await outbox.sender.flush();

        expect(
          saved.all.filter(({ status }) => status !== 'submitted'),
        ).toEqual([]);
        for (const { description, photos } of reports) {
          const copies = copiesOf(world, description);
          expect(copies).toHaveLength(1);
          expect(saved.byId.get(copies[0].id).refCode).toBe(copies[0].ref_code);
          const kept = world.sql(
            'select id from photos where complaint_id = ?',
            copies[0].id,
          );
          expect(kept.length).toBeGreaterThanOrEqual(photos);
          checked += 1;
        }
        expect(phone.documentFiles()).toEqual([]);
      },
    ),
    { endOnFailure: true, numRuns: 120, seed: 2027 },
  );
  expect(checked).toBeGreaterThan(50);
}, 180_000);

test('killed at any step of Edit, a report is in one place, and is filed once with its photo', async () => {
  const { world } = scene;
  const photo = await makePhoto({ height: 32, width: 48 });
  for (let steps = 0, isDone = false; !isDone; steps++) {
    phone.reset();
    world.network.set('refuse');
    const { description, id } = await file(await launch(world), { photo });
    world.network.set('pass');
    const { death, kill, wrap } = mortal(steps);
    const edited = launch(world, { wrap }).then(async (complaints) => {
      await complaints.outbox.withdraw(id);
      await complaints.edit(id);
      return true;
    });
    isDone = await Promise.race([edited, death]);
    await kill();

    const complaints = await launch(world);
    const { draft, outbox } = complaints;
    expect(complaints.rows).toHaveLength(draft.started ? 0 : 1);
    await outbox.sender.flush();
    if (outbox.failed.length > 0) await complaints.edit(id);
    if (draft.started) await draft.form.submit();
    await outbox.sender.flush();
    const [stored, ...others] = copiesOf(world, description);
    expect(others).toEqual([]);
    expect(
      world.sql('select id from photos where complaint_id = ?', stored.id),
    ).toHaveLength(1);
  }
}, 180_000);
