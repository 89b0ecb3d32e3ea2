import * as z from 'zod';
import { noteSchema, PATH_OF, REPORT_KINDS } from '../../../rules/review.js';
import { audit } from '../../platform/audit.js';
import { idParams } from '../../platform/http/listSchemas.js';
import { Problem } from '../../platform/problems.js';
import { findPhoto } from '../../reports/complaints/queries.js';
import { addOnce } from '../../reports/history/addOnce.js';
import { KINDS } from '../../reports/kinds.js';
import { actorOf } from '../access.js';
import { requireReport } from '../finding/queries.js';
import {
  historyEvent,
  itemsReply,
  reporterQuery,
  wholeReport,
} from '../schemas.js';
import { historyOf, showReport } from './showReport.js';
import { suggestBusinesses } from './suggestBusinesses.js';

const WRITINGS = {
  notes: { action: 'note_added', summary: 'Add a private note', type: 'note' },
  messages: {
    action: 'message_sent',
    news: 'message',
    summary: 'Write to the reporter, or the filer and the holders',
    type: 'agency_message',
  },
};

const suggestion = z.object({
  id: z.string(),
  tradeName: z.string(),
  ownerName: z.string().nullish(),
  address: z.string(),
  city: z.string().nullish(),
  county: z.string().nullish(),
});

/** Resolves to `{ isRepeat, event }`. */
function write({ db, settings }, { account, body }, record, writing) {
  const { id: reportId, kind } = record;
  const { id, text, version } = body;
  const actor = actorOf(account);
  return addOnce(db, {
    actor,
    content: { text },
    id,
    kind: KINDS[kind],
    reportId,
    seen: version,
    async store(trx) {
      await audit(trx, actor, writing.action, reportId);
      if (writing.news) {
        await KINDS[kind].tell(trx, settings, reportId, writing.news);
      }
      return { text };
    },
    type: writing.type,
  });
}

/** Adds a route under a report. `handle(request, record, reply)` gets its case. */
const underReport = (app, kind) => (method, rest, schema, handle) =>
  app.route({
    method,
    url: `/admin/${PATH_OF[kind]}/:id${rest}`,
    schema: { ...schema, params: idParams },
    async handler(request, reply) {
      const { account, params } = request;
      const record = await requireReport(app.db, account, kind, params.id);
      return handle(request, record, reply);
    },
  });

function addKindRoutes(app, kind) {
  const { db } = app;
  const { noun } = KINDS[kind];
  const add = underReport(app, kind);

  add(
    'GET',
    '',
    {
      summary: `Open a ${noun}, which is recorded`,
      querystring: reporterQuery,
      response: { 200: wholeReport(kind) },
    },
    async ({ account, query }, record) => {
      await audit(db, actorOf(account), 'report_opened', record.id);
      return showReport(db, account, record, query);
    },
  );

  add(
    'GET',
    '/history',
    {
      summary: `All that has happened to a ${noun}, in order`,
      querystring: reporterQuery,
      response: { 200: itemsReply(historyEvent) },
    },
    async ({ account, query }, record) => ({
      items: await historyOf(db, account, record, query),
    }),
  );

  add(
    'POST',
    '/printed',
    {
      summary: `Record that a ${noun} is being printed`,
      response: { 204: z.undefined() },
    },
    async ({ account }, record, reply) => {
      await audit(db, actorOf(account), 'report_printed', record.id);
      return reply.code(204).send();
    },
  );

  for (const [name, writing] of Object.entries(WRITINGS)) {
    add(
      'POST',
      `/${name}`,
      {
        summary: writing.summary,
        description:
          'The same id again gives the first answer, with status 200.',
        body: noteSchema,
        response: { 200: historyEvent, 201: historyEvent },
      },
      async (request, record, reply) => {
        const { event, isRepeat } = await write(app, request, record, writing);
        reply.code(isRepeat ? 200 : 201);
        return event;
      },
    );
  }
}

export function addRecordRoutes(app) {
  for (const kind of REPORT_KINDS) addKindRoutes(app, kind);

  underReport(app, 'complaint')(
    'GET',
    '/suggestions',
    {
      summary: 'The businesses that a typed place may be, likeliest first',
      response: { 200: itemsReply(suggestion) },
    },
    async (_, { id }) => ({ items: await suggestBusinesses(app, id) }),
  );

  app.get('/admin/photos/:photoId', {
    schema: {
      summary: 'A violation report’s photo, as a JPEG',
      params: z.object({ photoId: idParams.shape.id }),
    },
    async handler({ account, params }, reply) {
      const photo = await findPhoto(app.db, params.photoId);
      if (!photo) throw new Problem('not_found');
      await requireReport(app.db, account, 'complaint', photo.complaintId);
      return reply.type('image/jpeg').send(photo.jpeg);
    },
  });
}
