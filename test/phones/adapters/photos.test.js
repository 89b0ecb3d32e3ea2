import { readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import {
  choosePhotos,
  deletePhotos,
  listPhotos,
  openAppSettings,
  photoUri,
  readPhoto,
  recoverPhotos,
  savePhoto,
  takePhoto,
  unsavePhoto,
} from '../../../app/src/device/photos.js';
import { cachePath } from '../../../app/src/device/cacheFolder.js';
import { MAX_PHOTO_BYTES } from '../../../rules/complaints.js';
import { phone } from '../../support/phone/index.js';
import {
  cornersOf,
  gpsOf,
  makePhoto,
  metadataOf,
  PHOTO_GPS,
  UPRIGHT,
} from '../../support/photos.js';

/** A real HEIC, padded to a size with an empty box. */
function heicPhoto(size) {
  const heic = readFileSync('server/test/complaints/sideways.heic');
  const padding = Buffer.alloc(size - heic.length);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return Buffer.concat([heic, padding]);
}

beforeEach(phone.reset);

async function keep(original) {
  phone.offerPhotos(original);
  const [name] = (await takePhoto()).names;
  await savePhoto(name);
  return name;
}

test('a photo too small to need resizing still loses its GPS tags', async () => {
  const original = await makePhoto();
  expect(await gpsOf(original)).toEqual(PHOTO_GPS);

  const kept = await readPhoto(await keep(original));

  expect(await metadataOf(kept)).toEqual([]);
  expect(await sharp(kept).metadata()).toMatchObject({
    format: 'jpeg',
    width: 64,
  });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'orientation %i comes out upright',
  async (orientation) => {
    const original = await makePhoto({ orientation });
    if (orientation !== 1)
      expect(await cornersOf(original)).not.toEqual(UPRIGHT);

    expect(await cornersOf(await readPhoto(await keep(original)))).toEqual(
      UPRIGHT,
    );
  },
);

test('a 9.6 MB HEIC named .jpg becomes a JPEG, and is measured after', async () => {
  const kept = await readPhoto(await keep(heicPhoto(9_600_000)));

  expect(kept.length).toBeLessThan(MAX_PHOTO_BYTES);
  expect((await sharp(kept).metadata()).format).toBe('jpeg');
  expect(await cornersOf(kept)).toEqual(UPRIGHT);
});

test('a large photo is scaled down in proportion', async () => {
  const kept = await readPhoto(
    await keep(await makePhoto({ height: 3024, width: 4032 })),
  );

  expect(await sharp(kept).metadata()).toMatchObject({
    height: 1536,
    width: 2048,
  });
});

test('a photo outlives an emptied cache folder and a moved documents folder', async () => {
  const name = await keep(await makePhoto());
  const before = await readPhoto(name);

  phone.emptyCacheFolder();
  phone.moveDocumentsFolder();

  expect(name).not.toContain('/');
  expect(await readPhoto(name)).toEqual(before);
  expect(await photoUri(name)).toContain(
    Buffer.from(before).toString('base64'),
  );
  expect(await listPhotos()).toEqual([name]);
});

test('no copy with GPS tags is left on the phone', async () => {
  await keep(await makePhoto());

  expect(phone.cacheFiles()).toEqual([]);
  expect(phone.documentFiles()).toHaveLength(1);
});

test('a photo from the library leaves no copy to be taken for the camera’s', async () => {
  phone.offerPhotos(await makePhoto());
  await choosePhotos(3);

  expect(phone.cacheFiles()).toEqual([]);
  expect(await recoverPhotos(3)).toEqual({ leftOut: [], names: [] });
});

test('a copy that was left while no camera was open is deleted unused', async () => {
  writeFileSync(cachePath('rn_image_picker_lib_temp_1.jpg'), await makePhoto());

  expect(await recoverPhotos(3)).toEqual({ leftOut: [], names: [] });
  expect(phone.cacheFiles()).toEqual([]);
});

test('a deleted photo is gone, and deleting it again is harmless', async () => {
  const name = await keep(await makePhoto());

  await deletePhotos([name]);
  await deletePhotos([name]);

  expect(await readPhoto(name)).toBeNull();
  expect(await listPhotos()).toEqual([]);
});

test('a long screenshot keeps a legible width', async () => {
  const original = await makePhoto({ height: 12_000, width: 1080 });

  const kept = await readPhoto(await keep(original));

  expect((await sharp(kept).metadata()).width).toBe(532);
});

test('a photo can be taken off the disk, and put back', async () => {
  const name = await keep(await makePhoto());
  const before = await readPhoto(name);

  await unsavePhoto(name);
  expect(phone.documentFiles()).toEqual([]);
  expect(await readPhoto(name)).toEqual(before);

  await savePhoto(name);
  expect(readFileSync(phone.documentFiles()[0])).toEqual(Buffer.from(before));
});

test('good photos are kept up to the limit, and each other one has its cause', async () => {
  const good = await makePhoto();
  phone.offerPhotos(good, Buffer.from('not a picture'), good, good);

  const { leftOut, names } = await choosePhotos(2);

  expect(new Set(names).size).toBe(2);
  expect(leftOut).toMatchObject([{ cause: 'unusable' }, { cause: 'too_many' }]);
  expect(phone.cacheFiles()).toEqual([]);
});

test('backing out keeps nothing', async () => {
  expect(await takePhoto()).toEqual({ leftOut: [], names: [] });
  expect(await choosePhotos(3)).toEqual({ leftOut: [], names: [] });
  expect(await listPhotos()).toEqual([]);
});

test('a denied camera and a missing one are told apart', async () => {
  phone.denyCamera();
  await expect(takePhoto()).rejects.toMatchObject({ code: 'denied' });
  await openAppSettings();
  expect(phone.openedLinks()).toEqual(['app-settings:']);

  phone.removeCamera();
  await expect(takePhoto()).rejects.toMatchObject({ code: 'no_camera' });
  expect(phone.cacheFiles()).toEqual([]);
});
