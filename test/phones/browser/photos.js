import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import {
  cornersOf,
  gpsOf,
  makePhoto,
  metadataOf,
  PHOTO_GPS,
  PHOTO_OWNER,
  UPRIGHT,
} from '../../support/photos.js';

const HEIC = readFileSync('server/test/complaints/sideways.heic');

/** Runs in the page, and answers as Firefox does when it resists fingerprinting. */
function blockCanvas() {
  globalThis.CanvasRenderingContext2D.prototype.getImageData = () => ({
    data: Array.from({ length: 64 }, (_, i) => (i * 89) % 256),
  });
}

export default function photosTests(tab) {
  async function choose(...buffers) {
    const chooser = tab.page.waitForEvent('filechooser');
    const picked = tab.call('choosePhotos', 3);
    await (
      await chooser
    ).setFiles(
      buffers.map((buffer) => ({
        buffer,
        mimeType: 'image/jpeg',
        name: 'a.jpg',
      })),
    );
    return picked;
  }

  const read = async (name) => Buffer.from(await tab.call('readPhoto', name));
  const keep = async (buffer) => read((await choose(buffer)).names[0]);

  test('all eight orientations come out upright and without GPS tags', async () => {
    for (let orientation = 1; orientation <= 8; orientation++) {
      const original = await makePhoto({ orientation });
      expect(await gpsOf(original)).toEqual(PHOTO_GPS);

      const kept = await keep(original);

      expect([orientation, await cornersOf(kept)]).toEqual([
        orientation,
        UPRIGHT,
      ]);
      expect(await sharp(kept).metadata()).toMatchObject({
        format: 'jpeg',
        height: 48,
        width: 64,
      });
      // A canvas adds the standard sRGB profile, which is the same everywhere.
      expect((await metadataOf(kept)).filter((kind) => kind !== 'icc')).toEqual(
        [],
      );
      expect(kept.includes(PHOTO_OWNER)).toBe(false);
    }
  });

  test('a large PNG named .jpg becomes a smaller JPEG', async () => {
    const png = await sharp(await makePhoto({ height: 3000, width: 4000 }))
      .png()
      .toBuffer();

    const kept = await keep(png);

    expect(await sharp(kept).metadata()).toMatchObject({
      format: 'jpeg',
      height: 1536,
      width: 2048,
    });
  });

  test('photos outlive a reload, until they are deleted', async () => {
    const [name] = (await choose(await makePhoto())).names;
    await tab.call('savePhoto', name);
    await tab.page.reload();
    expect(await tab.call('listPhotos')).toEqual([name]);
    expect(await tab.call('photoUri', name)).toMatch(/^data:image\/jpeg/);

    await tab.call('deletePhotos', [name]);

    expect(await tab.call('readPhoto', name)).toBeNull();
    expect(await tab.call('listPhotos')).toEqual([]);
  });

  test('a file that is no picture does not take the others with it', async () => {
    expect(await choose(Buffer.from('text'), await makePhoto())).toEqual({
      leftOut: [{ cause: 'unusable', fileName: expect.any(String) }],
      names: [expect.any(String)],
    });
  });

  test('a HEIC that cannot be decoded is kept without its metadata', async () => {
    expect(HEIC.includes(PHOTO_OWNER)).toBe(true);

    const kept = await keep(HEIC);

    expect(kept.includes(PHOTO_OWNER)).toBe(false);
    expect((await sharp(kept).metadata()).compression).toBe('hevc');
  });

  test('a HEIC with metadata that cannot be removed is refused', async () => {
    const video = Buffer.from('\0\0\0\x10mpvdmvhd\0\0\0\0');
    const { leftOut } = await choose(Buffer.concat([HEIC, video]));
    expect(leftOut).toEqual([
      { cause: 'needs_jpeg', fileName: expect.any(String) },
    ]);
  });

  test('with the canvas blocked, a JPEG keeps only its picture and orientation', async () => {
    await tab.page.evaluate(blockCanvas);
    const original = await makePhoto({ orientation: 6 });
    const withSecondPicture = Buffer.concat([original, original]);

    const kept = await keep(withSecondPicture);

    expect(await gpsOf(kept)).toBeUndefined();
    expect(kept.includes(PHOTO_OWNER)).toBe(false);
    expect(await cornersOf(await sharp(kept).autoOrient().toBuffer())).toEqual(
      UPRIGHT,
    );
  });

  test('with the canvas blocked, what the server would not take is refused', async () => {
    await tab.page.evaluate(blockCanvas);
    const png = await sharp(await makePhoto())
      .png()
      .toBuffer();
    expect(await choose(png)).toEqual({
      leftOut: [{ cause: 'canvas_blocked', fileName: expect.any(String) }],
      names: [],
    });
  });

  test('closing the file dialog keeps nothing', async () => {
    const chooser = tab.page.waitForEvent('filechooser');
    const names = tab.call('takePhoto');

    await (await chooser).element().dispatchEvent('cancel');

    expect(await names).toEqual({ leftOut: [], names: [] });
  });
}
