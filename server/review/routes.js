import * as z from 'zod';
import { line } from '../../rules/fields.js';
import { requireReviewer } from '../people/accounts/guards.js';
import { findPhoto } from '../reports/complaints/queries.js';
import { Problem } from '../platform/problems.js';
import { listAudit } from '../platform/audit.js';
import { addDomainRoutes } from './domainRoutes.js';
import { addLinkRoutes } from './linkRoutes.js';
import { REPORT_KINDS } from './reportKinds.js';
import { addReportRoutes } from './reportRoutes.js';
import {
  auditEntry,
  idParams,
  listQuery,
  pageReply,
} from '../platform/http/listSchemas.js';

export default async function reviewRoutes(app) {
  requireReviewer(app, 'Review');
  for (const kind of REPORT_KINDS) addReportRoutes(app, kind);
  addLinkRoutes(app);
  addDomainRoutes(app);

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

  app.get('/admin/audit', {
    schema: {
      summary: 'Who did what and when, oldest first',
      querystring: listQuery({
        subjectId: line('Give the id of a report, a link or a holder.', 254),
        actor: line('Give an e-mail address.', 254).toLowerCase(),
      }),
      response: { 200: pageReply(auditEntry) },
    },
    handler: ({ query }) => listAudit(app.db, query),
  });
}
