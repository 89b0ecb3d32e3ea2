import * as z from 'zod';
import { idParams } from '../../platform/http/listSchemas.js';
import { Problem } from '../../platform/problems.js';
import { findPhoto } from '../../reports/complaints/queries.js';
import { itemsReply } from '../schemas.js';
import { suggestBusinesses } from './suggestBusinesses.js';

const suggestion = z.object({
  id: z.string(),
  tradeName: z.string(),
  ownerName: z.string().nullish(),
  address: z.string(),
  city: z.string().nullish(),
  county: z.string().nullish(),
});

export function addEvidenceRoutes(app) {
  app.get('/admin/photos/:photoId', {
    schema: {
      summary: 'A violation report’s photo, as a JPEG',
      params: z.object({ photoId: idParams.shape.id }),
    },
    async handler({ params }, reply) {
      const jpeg = await findPhoto(app.db, params.photoId);
      if (!jpeg) throw new Problem('not_found');
      return reply.type('image/jpeg').send(jpeg);
    },
  });

  app.get('/admin/complaints/:id/suggestions', {
    schema: {
      summary: 'The businesses that a typed place may be, likeliest first',
      params: idParams,
      response: { 200: itemsReply(suggestion) },
    },
    handler: async ({ params }) => ({
      items: await suggestBusinesses(app, params.id),
    }),
  });
}
