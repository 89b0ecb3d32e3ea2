import multipart from '@fastify/multipart';
import fp from 'fastify-plugin';
import { HOUR_MS } from '../../../../rules/time.js';
import { roomForPhotos } from '../../../platform/db/disk.js';
import {
  addressLimit,
  addressOf,
} from '../../../platform/http/addressLimits.js';
import { Problem } from '../../../platform/problems.js';
import PhotoCleaner from '../photos/PhotoCleaner.js';
import { readUpload, UPLOAD_LIMITS } from './readUpload.js';
import { createUploadBudget } from './uploadBudget.js';

const MEMORY_BYTES = 256 * 1024 * 1024;
const SHARE_BYTES = MEMORY_BYTES / 4;

/** Reports and additions together. A repeat or a refusal does not count. */
export const PER_ADDRESS = { max: 120, timeWindow: HOUR_MS };

/**
 * `app.withUpload(request, schema, work)` reads a multipart body that has the
 * fields of `schema`, and keeps it in memory for `work({ fields, photos, accept })`.
 * Once `work` knows it to be new and valid, `accept()` applies the limits of the
 * address and the disk, and resolves to the photos as they are to be stored.
 */
export default fp(async (app) => {
  await app.register(multipart, { limits: { ...UPLOAD_LIMITS } });
  const isLimited = app.settings.rateLimitPerMinute > 0;
  const withinBudget = createUploadBudget(
    MEMORY_BYTES,
    isLimited ? SHARE_BYTES : MEMORY_BYTES,
  );
  const hourly = addressLimit(app, PER_ADDRESS);
  const cleaner = new PhotoCleaner();
  app.addHook('onClose', () => cleaner.close());

  async function accept(request, photos) {
    await hourly.spend(request);
    const jpegs = await cleaner.clean(photos, addressOf(request));
    const bytes = jpegs.reduce((sum, { length }) => sum + length, 0);
    if (bytes > 0 && bytes > (await roomForPhotos(app.db))) {
      throw new Problem('no_room_for_photos');
    }
    return jpegs;
  }

  app.decorate('withUpload', (request, schema, work) =>
    withinBudget(addressOf(request), async (hold) => {
      const { fields, photos } = await readUpload(request, schema, hold);
      try {
        return await work({
          accept: () => accept(request, photos),
          fields,
          photos,
        });
      } catch (error) {
        await hourly.refund(request);
        throw error;
      }
    }),
  );
});
