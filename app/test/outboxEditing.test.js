import { eventually } from '../../test/support/eventually.js';
import { phone } from '../../test/support/phone/index.js';
import { makePhoto } from '../../test/support/photos.js';
import {
  copiesOf,
  file,
  launch,
  NAMED,
  sharedWorld,
  submit,
  write,
} from './complaintsOnAPhone.js';

const scene = sharedWorld();

/** Submits a report with a photo, and waits until its upload has met the `fault`. */
async function uploading(fault) {
  const { world } = scene;
  const complaints = await launch(world);
  world.network.set(({ url }) => url === '/complaints' && fault);
  const report = await submit(complaints, { photo: await makePhoto() });
  await eventually(() =>
    world.sent('/complaints').some(({ status }) => status || fault === 'stall'),
  );
  return { ...report, complaints };
}

async function fileUnder(fault, changes) {
  const complaints = await launch(scene.world);
  scene.world.network.set(fault);
  const report = await file(complaints, changes);
  scene.world.network.set('pass');
  return { ...report, complaints };
}

describe('Remove', () => {
  async function removeWhile(fault) {
    const report = await uploading(fault);
    await report.complaints.outbox.remove(report.entry());
    await report.complaints.outbox.sender.sendDue();
    expect(phone.documentFiles()).toEqual([]);
    expect(JSON.stringify(phone.storage())).not.toMatch(/Corner Tap|seen at/);
    return report;
  }

  test('a report removed on its way is not filed, even if its upload arrives later', async () => {
    const { world } = scene;
    const { description, entry } = await removeWhile('stall');
    expect(entry()).toBeUndefined();

    expect(await world.network.deliverLate(world.sent('/complaints')[0])).toBe(
      409,
    );
    expect(copiesOf(world, description)).toEqual([]);
  });

  test('a report removed just too late keeps its code', async () => {
    const { description, entry } = await removeWhile('holdReply');
    const [{ ref_code: refCode }] = copiesOf(scene.world, description);
    expect(entry()).toMatchObject({ refCode, removedTooLate: true });
  });

  test('so does one that was filed while the question was on screen', async () => {
    const { complaints, entry } = await fileUnder('refuse');
    const asShown = entry();
    await complaints.outbox.sender.flush();
    await complaints.remove(asShown);
    await complaints.outbox.sender.sendDue();
    expect(entry()).toMatchObject({ removedTooLate: true });
  });

  test('removed offline after a lost reply, it is asked after at the next launch', async () => {
    const { world } = scene;
    const { complaints, entry, id } = await fileUnder('dropReply');
    world.network.set('refuse');
    await complaints.outbox.remove(entry());
    await complaints.outbox.sender.stop();

    world.network.set('pass');
    const { outbox, saved } = await launch(world);
    expect(saved.byId.get(id).status).toBe('cancelling');
    await outbox.sender.flush();
    expect(saved.byId.get(id).removedTooLate).toBe(true);
    expect(world.sent('/complaints')).toHaveLength(1);
  });
});

describe('Edit', () => {
  test('a report that was filed after all stays what was filed', async () => {
    const { complaints, description, entry, id } = await fileUnder(
      'dropReply',
      NAMED,
    );
    expect(await complaints.outbox.withdraw(id)).toBe(false);

    const [{ ref_code: refCode }] = copiesOf(scene.world, description);
    expect(entry()).toMatchObject({
      anonymous: false,
      place: 'Corner Tap',
      refCode,
    });
    expect(complaints.draft.started).toBe(false);
  });

  test('so does one that was filed while it said "Sending"', async () => {
    const { complaints, entry, id } = await uploading('holdReply');
    expect(await complaints.outbox.withdraw(id)).toBe(false);
    expect(entry().status).toBe('submitted');
    expect(phone.documentFiles()).toEqual([]);
  });

  test('one that was not filed never will be, and becomes the draft under a new id and key', async () => {
    const { world } = scene;
    const { complaints, description, entry, id } = await uploading('stall');
    const { followUpKey } = entry();
    expect(await complaints.outbox.withdraw(id)).toBe(true);
    await complaints.edit(id);
    expect(await world.network.deliverLate(world.sent('/complaints')[0])).toBe(
      409,
    );

    world.network.set('pass');
    const { draft, outbox, saved } = await launch(world);
    expect(saved.all).toEqual([]);
    await draft.form.submit();
    await outbox.sender.sendDue();
    const [stored, ...others] = copiesOf(world, description);
    expect([stored.id === id, others]).toEqual([false, []]);
    expect(saved.all[0].followUpKey).not.toBe(followUpKey);
    expect(world.sql('select id from photos')).toHaveLength(1);
  });

  test('if the server cannot be asked, nothing changes, and the report still goes', async () => {
    const { complaints, entry, id } = await fileUnder('refuse');
    scene.world.network.set('refuse');
    await expect(complaints.outbox.withdraw(id)).rejects.toThrow('mayHaveGone');

    scene.world.network.set('pass');
    await complaints.outbox.sender.flush();
    expect(entry().status).toBe('submitted');
  });

  test('if only the answer was lost, the report is shown as not sent', async () => {
    const { complaints, entry, id } = await fileUnder('refuse');
    scene.world.network.set('dropReply');
    await expect(complaints.outbox.withdraw(id)).rejects.toThrow('mayHaveGone');

    scene.world.network.set('pass');
    await complaints.outbox.sender.flush();
    expect(entry()).toMatchObject({ mayHaveArrived: false, status: 'failed' });
    expect(entry().errors).toEqual({});
  });

  test('one that never left, or was refused, needs no asking', async () => {
    const { world } = scene;
    const complaints = await launch(world);
    const refused = await file(complaints, {
      business: { id: 'gone' },
      typesPlace: false,
    });
    world.network.set('tooLarge');
    const tooLarge = await file(complaints);
    phone.setOnline(false);
    const neverLeft = await file(complaints);
    for (const { id } of [refused, tooLarge, neverLeft]) {
      expect(await complaints.outbox.withdraw(id)).toBe(true);
    }
  });

  test('one that went while the system said offline is asked about', async () => {
    const { world } = scene;
    const complaints = await launch(world);
    phone.setOnline(true, { reported: false });
    world.network.set(({ url }) => url === '/complaints' && 'dropReply');
    const { id } = await file(complaints);
    expect(await complaints.outbox.withdraw(id)).toBe(false);
  });

  test('with the storage full, the report stays in the outbox with its photo', async () => {
    const { complaints, entry, id } = await uploading('stall');
    await complaints.outbox.withdraw(id);
    phone.setStorageFull(true);
    await expect(complaints.edit(id)).rejects.toThrow('notSaved');
    expect([entry().status, phone.documentFiles().length]).toEqual([
      'failed',
      1,
    ]);
  });
});

test('a photo that is picked as "Keep nothing" ends never touches the device', async () => {
  const saves = [];
  const wrap = (part) =>
    part.savePhoto
      ? { ...part, savePhoto: async (name) => saves.push(name) }
      : part;
  const complaints = await launch(scene.world, { wrap });
  await complaints.draft.keepNothing(true);
  phone.offerPhotos(await makePhoto());
  await Promise.all([
    complaints.draft.photos.add('library'),
    complaints.forget(),
  ]);
  expect([saves, complaints.draft.started]).toEqual([[], false]);
});

describe('two tabs on one storage', () => {
  test('a draft that is submitted in both is filed once, and keeps its key', async () => {
    const { world } = scene;
    const first = await launch(world);
    const description = write(first);
    await first.draft.save();
    const second = await launch(world);
    const id = await first.draft.form.submit();
    await first.outbox.sender.sendDue();

    expect(await second.draft.form.submit()).toBeUndefined();
    expect(second.draft.form.failure.message).toMatch(/alreadySubmitted/);
    expect(second.draft.form.values.description).toBe(description);
    await second.filed.refresh();
    expect(second.filed.messages.get(id)).toEqual([]);
    expect(copiesOf(world, description)).toHaveLength(1);
  });

  test('a report that one has removed is not written back by the other', async () => {
    const first = await launch(scene.world);
    const { entry } = await file(first);
    const second = await launch(scene.world);
    const refreshed = second.filed.refresh();
    await first.remove(entry());
    await refreshed;
    await second.filed.refresh();
    expect(second.rows).toEqual([]);
    expect(JSON.stringify(phone.storage())).not.toMatch(/complaint/);
  });
});
