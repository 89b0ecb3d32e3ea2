import * as z from 'zod';
import {
  changeFields,
  MAX_MATCHES_PER_CHANGE,
  MAX_REPORTS_PER_CHANGE,
  PATH_OF,
  REPORT_KINDS,
  reopenSchema,
  version,
} from '../../../rules/review.js';
import { audit } from '../../platform/audit.js';
import { idParams } from '../../platform/http/listSchemas.js';
import { KINDS } from '../../reports/kinds.js';
import { actorOf } from '../access.js';
import { readQuery, reportQuery } from '../finding/filters.js';
import { casesWithKeys } from '../finding/queries.js';
import { LISTS, reporterQuery, reportRow, wholeReport } from '../schemas.js';
import { viewsOf } from '../views.js';
import {
  changeAll,
  changeReports,
  reopenReport,
  undoChange,
} from './changeReports.js';
import { showReport } from './showReport.js';

const reportId = idParams.shape.id;
const undoId = z
  .string()
  .nullable()
  .describe('For POST /admin/undo/{id}. Null if nothing changed.');

const selection = {
  ids: z
    .array(reportId, 'review.ids')
    .min(1, 'review.ids')
    .max(MAX_REPORTS_PER_CHANGE, 'review.ids')
    .optional()
    .describe('Changes all of these, or none.'),
  versions: z.record(reportId, version).optional().describe('By id.'),
  all: z
    .literal(true, 'review.ids')
    .optional()
    .describe(
      `Changes all that the query string matches (up to ${MAX_MATCHES_PER_CHANGE}) and that can take the change.`,
    ),
  total: z
    .int('fields.invalid')
    .min(0, 'fields.invalid')
    .optional()
    .describe('With all: the reportTotal seen. A 409 if it is off by over 1%.'),
};

const changeOf = (kind, more) =>
  z
    .strictObject({ ...changeFields(kind), ...more })
    .refine(
      (body) => Object.keys(body).some((name) => !(name in more)),
      'review.noChange',
    );

function addRecordChanges(app, kind) {
  const { db } = app;
  const { noun } = KINDS[kind];
  const path = `/admin/${PATH_OF[kind]}/:id`;
  const request = { params: idParams, querystring: reporterQuery };

  app.patch(path, {
    schema: {
      summary: `Change a ${noun}`,
      ...request,
      body: changeOf(kind, { version: version.optional() }),
      response: { 200: wholeReport(kind).extend({ undoId }) },
    },
    async handler({ account, body, params: { id }, query }) {
      const { version: seen, ...fields } = body;
      const change = {
        fields,
        hasRead: seen !== undefined,
        ids: [id],
        kind,
        versions: { [id]: seen },
      };
      const { count, records, undoId } = await changeReports(
        app,
        account,
        change,
      );
      // Or a change of nothing would be a way to read it unrecorded.
      if (count === 0) await audit(db, actorOf(account), 'report_opened', id);
      return { ...(await showReport(db, account, records[0], query)), undoId };
    },
  });

  app.post(`${path}/reopen`, {
    schema: {
      summary: `Reopen a ${noun}, without its outcome or original`,
      ...request,
      body: reopenSchema,
      response: { 200: wholeReport(kind) },
    },
    async handler({ account, body, params: { id }, query }) {
      const record = await reopenReport(db, account, { ...body, id, kind });
      return showReport(db, account, record, query);
    },
  });
}

async function rowsOf(db, records) {
  const keys = records.map(({ key }) => key);
  const found = await casesWithKeys(db, keys).execute();
  const place = ({ key }) => keys.indexOf(key);
  return viewsOf(
    db,
    found.sort((one, other) => place(one) - place(other)),
  );
}

function addListChange(app, { kind, name, nouns }) {
  app.patch(`/admin/${name}`, {
    schema: {
      summary: `Make the same change to many ${nouns}`,
      querystring: reportQuery(kind),
      body: changeOf(kind ?? 'complaint', selection).refine(
        ({ all, ids }) => Boolean(all) !== Boolean(ids),
        { error: 'review.ids', path: ['ids'] },
      ),
      response: {
        200: z.object({
          count: z.int().describe('How many were changed.'),
          skipped: z.int().describe('How many could not take the change.'),
          undoId,
          items: z.array(reportRow).optional().describe('Only for ids.'),
        }),
      },
    },
    async handler(request) {
      const { account, body } = request;
      const { all, ids, total, versions, ...fields } = body;
      if (all) {
        const { filters } = await readQuery(request, kind);
        return changeAll(app, account, { fields, filters, total });
      }
      const change = { fields, ids, kind, versions };
      const { records, ...done } = await changeReports(app, account, change);
      return { ...done, items: await rowsOf(app.db, records), skipped: 0 };
    },
  });
}

export function addChangeRoutes(app) {
  for (const kind of REPORT_KINDS) addRecordChanges(app, kind);
  for (const list of LISTS) addListChange(app, list);

  app.post('/admin/undo/:id', {
    schema: {
      summary:
        'Undo a change, on each report to which nothing has happened since',
      description:
        'The id is the change’s undoId, which is also the id of its event in each history. Only a supervisor can undo another’s. Mail that was sent stays sent.',
      params: idParams,
      response: { 200: z.object({ count: z.int(), skipped: z.int() }) },
    },
    handler: ({ account, params }) => undoChange(app.db, account, params.id),
  });
}
