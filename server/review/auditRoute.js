import { line, oneOf } from '../../rules/fields.js';
import { listAudit } from '../platform/audit.js';
import {
  auditEntry,
  listQuery,
  pageReply,
} from '../platform/http/listSchemas.js';

const text = line('fields.invalid', 254);

export function addAuditRoute(app) {
  app.get('/admin/audit', {
    schema: {
      summary: 'Who did what and when, oldest first unless sorted',
      querystring: listQuery({
        subjectId: text,
        actor: text.toLowerCase(),
        action: text,
        sort: oneOf(['oldest', 'newest']),
      }),
      response: { 200: pageReply(auditEntry) },
    },
    handler: ({ query }) => listAudit(app.db, query),
  });
}
