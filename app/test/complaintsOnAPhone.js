import { freshWorld } from '../../test/support/freshWorld.js';
import { phone } from '../../test/support/phone/index.js';
import { setUplink } from '../../test/support/phone/networking.js';
import publicApi from '../src/api/publicApi.js';
import * as photos from '../src/device/photos.js';
import deviceStorage from '../src/device/storage.js';
import ComplaintBook from '../src/stores/complaints/ComplaintBook.js';
import ComplaintQueue from '../src/stores/complaints/ComplaintQueue.js';
import Complaints from '../src/stores/complaints/Complaints.js';
import ReportUpdates from '../src/stores/followUp/ReportUpdates.js';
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
  const parts = {
    api: wrap(publicApi(world.network.url, { timeoutMs })),
    photos: wrap(photos),
    storage: new StorageStore(wrap(deviceStorage)),
  };
  const book = new ComplaintBook(parts);
  const queue = new ComplaintQueue({ ...parts, book, waits });
  const device = { currentPosition, photos: parts.photos };
  const complaints = new Complaints({ ...parts, book, device, queue });
  await complaints.restore();
  await queue.spacing.restore();
  const updates = new ReportUpdates({ ...parts, book });
  return Object.assign(complaints, { updates });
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
  return { description, entry: () => complaints.book.byId.get(id), id };
}

/** Like `submit`, and waits until nothing is on its way. */
export async function file(complaints, changes) {
  const report = await submit(complaints, changes);
  await complaints.queue.sender.sendDue();
  return report;
}

export const copiesOf = (world, description) =>
  world.sql(
    'select * from complaints where decrypted(description) = ?',
    description,
  );
