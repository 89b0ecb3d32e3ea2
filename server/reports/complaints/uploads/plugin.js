import multipart from '@fastify/multipart';
import fp from 'fastify-plugin';
import { addressOf } from '../../../platform/http/addressLimits.js';
import PhotoCleaner from '../photos/PhotoCleaner.js';
import { readUpload, UPLOAD_LIMITS } from './readUpload.js';
import { createUploadBudget } from './uploadBudget.js';

const MEMORY_BYTES = 256 * 1024 * 1024;
const SHARE_BYTES = MEMORY_BYTES / 4;

/**
 * `app.withUpload(request, schema, work)` reads a multipart body that has the
 * fields of `schema`, and keeps it in memory for `work({ fields, photos })`.
 */
export default fp(async (app) => {
  await app.register(multipart, { limits: { ...UPLOAD_LIMITS } });
  const withinBudget = createUploadBudget(
    MEMORY_BYTES,
    app.settings.rateLimitPerMinute === 0 ? MEMORY_BYTES : SHARE_BYTES,
  );
  app.decorate('withUpload', (request, schema, work) =>
    withinBudget(addressOf(request), async (hold) =>
      work(await readUpload(request, schema, hold)),
    ),
  );
  app.decorate('photoCleaner', new PhotoCleaner());
  app.addHook('onClose', () => app.photoCleaner.close());
});
