import * as z from 'zod';
import {
  complaintSchema,
  DEVICE_TOKEN_HEADER,
} from '../../../rules/complaints.js';
import { CLIENT_TIME_HEADER, reportId } from '../../../rules/incidents.js';
import { languageOf } from '../../platform/http/language.js';
import { checkedByHandler } from '../../platform/http/schemas.js';
import { cancelComplaint } from './cancel.js';
import { fileComplaint, followUpFields } from './fileComplaint.js';
import { photosField, receipt } from './schemas.js';
import { PER_ADDRESS } from './uploads/plugin.js';

const form = complaintSchema.extend(followUpFields.shape);

const filing = {
  summary: 'File a violation report',
  description:
    'Give businessId, or placeName and placeAddress. A report is anonymous unless anonymous is false, which takes reporterName and an e-mail address or a phone number. A sign-in token is never read. followUpKey, 16 random Crockford characters, later opens /complaints/thread. Sending the same id again gives the first answer with status 200, or 422 if the content differs. A 507 means that there is no room for photos: nothing was stored, and the same id can be sent without them.',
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
  body: form.extend({ photos: photosField }),
  response: { 200: receipt, 201: receipt },
};

const cancelling = {
  summary: 'Find out whether a stopped upload was filed',
  description:
    'A report that was filed stays filed. If it was not, its id is refused from now on, so that a copy still on its way is not filed either.',
  tags: ['Complaints'],
  body: z.object({ id: reportId }),
  response: { 200: receipt.partial().extend({ filed: z.boolean() }) },
};

const receiptOf = ({ id, refCode, trial }) => ({
  id,
  refCode,
  status: 'submitted',
  trial: Boolean(trial),
});

export default async function filingRoutes(app) {
  app.post(
    '/complaints',
    {
      config: { rateLimit: { max: 600 } },
      schema: filing,
      validatorCompiler: checkedByHandler,
    },
    async (request, reply) => {
      const { isRepeat, row } = await app.withUpload(request, form, (upload) =>
        fileComplaint(app, {
          ...upload,
          clientTime: request.headers[CLIENT_TIME_HEADER],
          deviceToken: request.headers[DEVICE_TOKEN_HEADER],
          language: languageOf(request),
        }),
      );
      reply.code(isRepeat ? 200 : 201);
      return receiptOf(row);
    },
  );

  app.post(
    '/complaints/cancel',
    { config: { rateLimit: PER_ADDRESS }, schema: cancelling },
    async (request) => {
      const filed = await cancelComplaint(app.db, request.body.id);
      return { filed: Boolean(filed), ...(filed && receiptOf(filed)) };
    },
  );
}
