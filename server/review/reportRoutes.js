import { oneOf } from '../../rules/fields.js';
import * as z from 'zod';
import { actAsReviewer } from '../people/accounts/guards.js';
import { Problem } from '../platform/problems.js';
import { audit } from '../platform/audit.js';
import {
  idParams,
  listQuery,
  pageReply,
} from '../platform/http/listSchemas.js';

async function moveStatus(trx, kind, reviewer, report, status) {
  const { statuses } = kind;
  const steps = statuses.indexOf(status) - statuses.indexOf(report.status);
  if (steps < 0) throw new Problem('status_moves_forward');
  if (steps === 0) return;
  await kind.setStatus?.(trx, report.id, status);
  await trx
    .updateTable('cases')
    .set({ status })
    .where('id', '=', report.id)
    .execute();
  const detail = `${report.status} to ${status}`;
  await audit(trx, reviewer.email, 'status_changed', report.id, detail);
}

/** Lists, opens and moves one kind of report from reportKinds.js. */
export function addReportRoutes(app, kind) {
  const { noun, path } = kind;
  const status = oneOf(kind.statuses);

  const open = ({ account, body, params }) =>
    actAsReviewer(app.db, account, async (trx, reviewer) => {
      const report = await kind.find(trx, params.id);
      if (!report) throw new Problem('not_found');
      if (body) await moveStatus(trx, kind, reviewer, report, body.status);
      if (report.anonymous === false) {
        await audit(trx, reviewer.email, 'reporter_details_opened', report.id);
      }
      return { ...report, ...body };
    });

  app.get(path, {
    schema: {
      summary: `List ${noun}s, oldest first`,
      querystring: listQuery({ status, ...kind.filters }),
      response: { 200: pageReply(kind.listed) },
    },
    handler: ({ query }) => kind.list(app.db, query),
  });

  app.get(`${path}/:id`, {
    schema: {
      summary: `Open a ${noun}`,
      params: idParams,
      response: { 200: kind.whole },
    },
    handler: open,
  });

  app.patch(`${path}/:id`, {
    schema: {
      summary: `Move a ${noun}’s status forward`,
      params: idParams,
      body: z.object({ status }),
      response: { 200: kind.whole },
    },
    handler: open,
  });
}
