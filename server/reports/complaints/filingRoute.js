import multipart from '@fastify/multipart';
import * as z from 'zod';
import {
  complaintSchema,
  DEVICE_TOKEN_HEADER,
  MAX_PHOTO_BYTES,
  MAX_PHOTOS,
} from '../../../rules/complaints.js';
import { CLIENT_TIME_HEADER } from '../../../rules/incidents.js';
import { checkedByHandler } from '../../platform/http/schemas.js';
import { fileComplaint } from './fileComplaint.js';
import PhotoCleaner from './photos/PhotoCleaner.js';
import { readUpload, UPLOAD_LIMITS } from './readUpload.js';
import { receipt } from './schemas.js';
import { createUploadBudget } from './uploadBudget.js';

const UPLOAD_MEMORY_BYTES = 256 * 1024 * 1024;

const schema = {
  summary: 'File a violation report',
  description:
    'Give businessId, or placeName and placeAddress. A report is anonymous unless anonymous is false, which takes reporterName and an e-mail address or a phone number. A sign-in token is never read. Sending the same id again gives the first answer with status 200, or 422 if the content differs.',
  tags: ['Complaints'],
  consumes: ['multipart/form-data'],
  headers: z.object({
    [DEVICE_TOKEN_HEADER]: z
      .string()
      .optional()
      .describe('Random, and new each day. Reports without one share a limit.'),
    [CLIENT_TIME_HEADER]: z
      .string()
      .optional()
      .describe("The sender's clock, which occurredAt is judged by."),
  }),
  body: complaintSchema.extend({
    photos: z
      .array(z.file().max(MAX_PHOTO_BYTES))
      .max(MAX_PHOTOS)
      .optional()
      .describe('JPEG or HEIC.'),
  }),
  response: { 200: receipt, 201: receipt },
};

export default async function filingRoute(app) {
  await app.register(multipart, { limits: { ...UPLOAD_LIMITS } });
  const withinBudget = createUploadBudget(UPLOAD_MEMORY_BYTES);
  const photoCleaner = new PhotoCleaner();
  app.addHook('onClose', () => photoCleaner.close());
  const services = { db: app.db, isTrial: app.isTrial, photoCleaner };

  app.post(
    '/complaints',
    {
      config: { rateLimit: { max: 600 } },
      schema,
      validatorCompiler: checkedByHandler,
    },
    async (request, reply) => {
      const { isRepeat, row } = await withinBudget(async (hold) =>
        fileComplaint(services, {
          ...(await readUpload(request, hold)),
          clientTime: request.headers[CLIENT_TIME_HEADER],
          deviceToken: request.headers[DEVICE_TOKEN_HEADER],
        }),
      );
      const { id, refCode, trial } = row;
      reply.code(isRepeat ? 200 : 201);
      return { id, refCode, status: 'submitted', trial: Boolean(trial) };
    },
  );
}
