import { freshWorld } from '../../test/support/freshWorld.js';
import { phone } from '../../test/support/phone/index.js';
import { setUplink } from '../../test/support/phone/networking.js';
import { state } from '../../test/support/phone/state.js';
import publicApi from '../src/api/publicApi.js';
import * as photos from '../src/device/photos.js';
import deviceStorage from '../src/device/storage.js';
import ComplaintStore from '../src/stores/complaints/ComplaintStore.js';
import StorageStore from '../src/stores/StorageStore.js';

/** A real server as it first started, as `scene.world`, and a new phone for each test. */
export function sharedWorld() {
  const scene = {};
  beforeEach(async () => {
    phone.reset();
    scene.world = await freshWorld();
  });
  afterEach(() => setUplink());
  return scene;
}

/** The complaint stores as at launch. `wrap` can come between them and the outside. */
export async function launch(
  world,
  { currentPosition, timeoutMs, waits, wrap = (part) => part } = {},
) {
  const complaints = new ComplaintStore({
    api: wrap(publicApi(world.network.url, { timeoutMs })),
    device: { currentPosition, photos: wrap(photos) },
    directory: { clearCache: async () => {}, forget: async () => {} },
    isOffline: () => !state.reportsOnline,
    isTrial: () => undefined,
    storage: new StorageStore(wrap(deviceStorage)),
    tell() {},
    waits,
  });
  await complaints.restore();
  return complaints;
}

let written = 0;

/** Fills the draft, and gives its description, which no other report has. */
export function write({ draft }, changes) {
  const description = `Report number ${(written += 1)}, seen at the bar.`;
  draft.form.set({
    category: 'fight',
    description,
    occurredAt: new Date().toISOString(),
    placeAddress: 'Austin',
    placeName: 'Corner Tap',
    typesPlace: true,
    ...changes,
  });
  return description;
}

export const NAMED = {
  anonymous: false,
  reporterEmail: 'rosa@people.example',
  reporterName: 'Rosa',
};

/** Submits a report, with `photo` if given, and does not wait for its try. */
export async function submit(complaints, { photo, ...changes } = {}) {
  const description = write(complaints, changes);
  if (photo) {
    phone.offerPhotos(photo);
    await complaints.draft.photos.add('library');
  }
  const id = await complaints.draft.form.submit();
  return { description, entry: () => complaints.saved.byId.get(id), id };
}

/** Like `submit`, and waits until nothing is on its way. */
export async function file(complaints, changes) {
  const report = await submit(complaints, changes);
  await complaints.outbox.sender.sendDue();
  return report;
}

/** Submits an addition, waits until nothing is on its way, and gives its id. */
export async function addTo(complaints, reportId) {
  const { form } = complaints.additions.for(reportId);
  form.set({ text: 'It happened again.' });
  const id = await form.submit();
  await complaints.outbox.sender.sendDue();
  return id;
}

export const copiesOf = (world, description) =>
  world.sql(
    'select * from complaints where decrypted(description) = ?',
    description,
  );
