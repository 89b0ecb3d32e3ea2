import * as z from 'zod';
import { optional, yesOrNo } from '../../../rules/fields.js';
import {
  changeFields,
  MAX_REPORTS_PER_CHANGE,
  PATH_OF,
  reopenSchema,
  version,
} from '../../../rules/review.js';
import { idParams } from '../../platform/http/listSchemas.js';
import { actorOf } from '../access.js';
import { KINDS } from '../reportKinds.js';
import { itemsReply, reportRow, wholeReport } from '../schemas.js';
import { viewsOf } from '../views.js';
import { changeReports, reopenReport } from './changeReports.js';
import { openReport, requireReport } from './openReport.js';

const querystring = z.strictObject({
  reporter: optional(yesOrNo).describe('False leaves the reporter out.'),
});

const reportId = idParams.shape.id;
const many = {
  ids: z
    .array(reportId, 'review.ids')
    .min(1, 'review.ids')
    .max(MAX_REPORTS_PER_CHANGE, 'review.ids'),
  versions: z.record(reportId, version).optional(),
};

const changeOf = (kind, more) =>
  z
    .strictObject({ ...changeFields(kind), ...more })
    .refine(
      (body) => Object.keys(body).some((name) => !(name in more)),
      'review.noChange',
    );

export function addRecordRoutes(app, kind) {
  const { noun } = KINDS[kind];
  const path = `/admin/${PATH_OF[kind]}`;

  /** A route that answers with the report whose case `act(request)` gives. */
  const onReport = (summary, body, act) => ({
    schema: {
      summary,
      params: idParams,
      querystring,
      ...(body && { body }),
      response: { 200: wholeReport(kind) },
    },
    handler: async (request) =>
      openReport(app.db, request.account, await act(request), request.query),
  });

  app.get(
    `${path}/:id`,
    onReport(`Open a ${noun}`, null, ({ params }) =>
      requireReport(app.db, kind, params.id),
    ),
  );

  app.patch(
    `${path}/:id`,
    onReport(
      `Change a ${noun}`,
      changeOf(kind, { version: version.optional() }),
      async ({
        account,
        body: { version: seen, ...wanted },
        params: { id },
      }) => {
        const change = { ...wanted, ids: [id], kind, versions: { [id]: seen } };
        return (await changeReports(app, actorOf(account), change))[0];
      },
    ),
  );

  app.post(
    `${path}/:id/reopen`,
    onReport(`Reopen a ${noun}`, reopenSchema, ({ account, body, params }) =>
      reopenReport(app.db, actorOf(account), { ...body, ...params, kind }),
    ),
  );

  app.patch(path, {
    schema: {
      summary: `Make the same change to many ${noun}s, or to none`,
      body: changeOf(kind, many),
      response: { 200: itemsReply(reportRow) },
    },
    async handler({ account, body }) {
      const change = { ...body, kind };
      const changed = await changeReports(app, actorOf(account), change);
      return { items: await viewsOf(app.db, changed) };
    },
  });
}
