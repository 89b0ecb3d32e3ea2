import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, it } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../../rules/complaints.js';
import { newComplaint } from '../../../test/support/complaints.js';
import {
  cornersOf,
  gpsOf,
  makePhoto,
  makePixelBomb,
  metadataOf,
  PHOTO_GPS,
  PHOTO_OWNER,
  UPRIGHT,
} from '../../../test/support/photos.js';
import { assertInvalid, complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';

// A photo from makePhoto, stored on its side with a rotation as an iPhone does.
const HEIC = readFileSync(new URL('sideways.heic', import.meta.url));

// In sRGB, the one color of the P3 file, which stores it as 214, 108, 52.
const P3_ORANGE = [230, 100, 30];

const padded = (jpeg, length) => Buffer.concat([jpeg], length);

async function assertClean(jpeg, width, height) {
  const stored = await sharp(jpeg).metadata();
  assert.deepEqual(
    [stored.format, stored.width, stored.height],
    ['jpeg', width, height],
  );
  assert.deepEqual(await cornersOf(jpeg), UPRIGHT);
  assert.deepEqual(await metadataOf(jpeg), []);
  assert.ok(!jpeg.includes(PHOTO_OWNER));
}

onEachDatabase("a complaint's photos", ({ newApp }) => {
  let desk;
  before(async () => (desk = await complaintDesk(await newApp())));
  const store = async (...photos) =>
    (await desk.file(newComplaint({ photos }))).jpegs;

  it('are typed by their bytes: a HEIC named .jpg', async () => {
    assert.ok(HEIC.includes(PHOTO_OWNER));
    await assertClean((await store(HEIC))[0], 128, 96);
  });

  it('come out upright in all eight orientations', async () => {
    for (let orientation = 1; orientation <= 8; orientation += 1) {
      const [jpeg] = await store(await makePhoto({ orientation }));
      await assertClean(jpeg, 64, 48);
    }
  });

  it('lose their GPS tags, however small', async () => {
    const photo = await makePhoto({ height: 16, width: 16 });
    assert.deepEqual(await gpsOf(photo), PHOTO_GPS);
    const [jpeg] = await store(
      Buffer.concat([photo, Buffer.from(PHOTO_OWNER)]),
    );
    assert.equal(await gpsOf(jpeg), undefined);
    await assertClean(jpeg, 16, 16);
  });

  it('keep their order, and may each be exactly 5 MB', async () => {
    const widths = [32, 64, 4100];
    const photos = await Promise.all(
      widths.map((width) => makePhoto({ width })),
    );
    const jpegs = await store(...photos.map((p) => padded(p, MAX_PHOTO_BYTES)));
    await assertClean(jpegs[0], 32, 48);
    await assertClean(jpegs[1], 64, 48);
    await assertClean(jpegs[2], 4100, 48);
  });

  it('are bounded by area, so that a long screenshot stays legible', async () => {
    const jpegs = await store(
      await makePhoto({ height: 12_000, width: 1080 }),
      await makePhoto({ height: 5000, orientation: 6, width: 4000 }),
    );
    await assertClean(jpegs[0], 1080, 12_000);
    await assertClean(jpegs[1], 3346, 4183);
  });

  it('keep the colors of a Display P3 HEIC', async () => {
    const withProfile = readFileSync(new URL('p3.heic', import.meta.url));
    const withPrimaries = Buffer.from(withProfile);
    const primaries = 'nclx\0\x0c\0\x0d\0\x06\x80';
    withPrimaries.write(primaries, withProfile.indexOf('prof'), 'latin1');
    for (const jpeg of await store(withProfile, withPrimaries)) {
      const pixel = await sharp(jpeg).resize(1, 1).raw().toBuffer();
      P3_ORANGE.forEach((value, i) =>
        assert.ok(Math.abs(value - pixel[i]) < 6, pixel.join()),
      );
      assert.deepEqual(await metadataOf(jpeg), []);
    }
  });

  it('are refused with the cause, and leave nothing behind', async () => {
    const good = await makePhoto({ grain: 30, height: 300, width: 400 });
    const as = (format) => sharp(good).resize(32).toFormat(format).toBuffer();
    const mistakes = [
      [[good, good, good], /at most 3 photos/],
      [[padded(good, MAX_PHOTO_BYTES + 1)], /at most 5 MB/],
      [[padded(good, 4 * MAX_PHOTO_BYTES)], /at most 5 MB/],
      [[await as('png')], /JPEG or HEIC/],
      [[await as('avif')], /JPEG or HEIC/],
      [['<svg xmlns="http://www.w3.org/2000/svg"/>'], /JPEG or HEIC/],
      [[''], /JPEG or HEIC/],
      [[good.subarray(0, good.length / 2)], /Photo 2 is damaged/],
      [[HEIC.subarray(0, 100)], /damaged/],
      [[Buffer.from(HEIC).fill(0, HEIC.indexOf('mdat') + 4)], /damaged/],
      [[await makePixelBomb(10_001)], /100 megapixels/],
    ];
    const tables = () =>
      Promise.all(['complaints', 'photos', 'counters'].map(desk.rows));
    const before = (await tables()).map((rows) => rows.length);
    for (const [bad, cause] of mistakes) {
      const reply = await desk.send(newComplaint({ photos: [good, ...bad] }));
      assert.match(assertInvalid(reply, 'photos').photos, cause);
    }
    assert.deepEqual(
      (await tables()).map((rows) => rows.length),
      before,
    );
  });
});
