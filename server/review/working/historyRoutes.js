import { noteSchema, PATH_OF } from '../../../rules/review.js';
import { idParams } from '../../platform/http/listSchemas.js';
import { actorOf } from '../access.js';
import { KINDS } from '../reportKinds.js';
import { historyEvent, itemsReply } from '../schemas.js';
import { historyOf } from './openReport.js';
import { writeOnReport } from './writeOnReport.js';

export function addHistoryRoutes(app, kind) {
  const { noun } = KINDS[kind];
  const path = `/admin/${PATH_OF[kind]}/:id`;

  app.get(`${path}/history`, {
    schema: {
      summary: `All that has happened to a ${noun}, in order`,
      params: idParams,
      response: { 200: itemsReply(historyEvent) },
    },
    handler: async ({ params }) => ({
      items: await historyOf(app.db, kind, params.id),
    }),
  });

  const addWriting = (name, type, summary) =>
    app.post(`${path}/${name}`, {
      schema: {
        summary,
        description:
          'The same id again gives the first answer, with status 200.',
        params: idParams,
        body: noteSchema,
        response: { 200: historyEvent, 201: historyEvent },
      },
      async handler({ account, body, params }, reply) {
        const { event, isRepeat } = await writeOnReport(app, actorOf(account), {
          ...body,
          kind,
          reportId: params.id,
          type,
        });
        reply.code(isRepeat ? 200 : 201);
        return event;
      },
    });

  addWriting('notes', 'note', `Add a private note to a ${noun}`);
  if (kind === 'complaint') {
    addWriting('messages', 'agency_message', 'Write to the reporter');
  }
}
