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

export default function photosTests(tab) {
  async function choose(...buffers) {
    const chooser = tab.page.waitForEvent('filechooser');
    const names = tab.call('choosePhotos', 3);
    await (
      await chooser
    ).setFiles(
      buffers.map((buffer) => ({
        buffer,
        mimeType: 'image/jpeg',
        name: 'a.jpg',
      })),
    );
    return names;
  }

  const read = async (name) => Buffer.from(await tab.call('readPhoto', name));

  test('all eight orientations come out upright and without GPS tags', async () => {
    for (let orientation = 1; orientation <= 8; orientation++) {
      const original = await makePhoto({ orientation });
      expect(await gpsOf(original)).toEqual(PHOTO_GPS);

      const kept = await read((await choose(original))[0]);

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

    const kept = await read((await choose(png))[0]);

    expect(await sharp(kept).metadata()).toMatchObject({
      format: 'jpeg',
      height: 1536,
      width: 2048,
    });
  });

  test('photos outlive a reload, until they are deleted', async () => {
    const [name] = await choose(await makePhoto());
    await tab.page.reload();
    expect(await tab.call('listPhotos')).toEqual([name]);
    expect(await tab.call('photoUri', name)).toMatch(/^data:image\/jpeg/);

    await tab.call('deletePhoto', name);

    expect(await tab.call('readPhoto', name)).toBeNull();
    expect(await tab.call('listPhotos')).toEqual([]);
  });

  test('when one file is no picture, none is kept', async () => {
    expect(await choose(await makePhoto(), Buffer.from('text'))).toEqual({
      rejected: 'unusable',
    });
    expect(await tab.call('listPhotos')).toEqual([]);
  });

  test('closing the file dialog keeps nothing', async () => {
    const chooser = tab.page.waitForEvent('filechooser');
    const names = tab.call('takePhoto');

    await (await chooser).element().dispatchEvent('cancel');

    expect(await names).toEqual([]);
  });
}
