import * as z from 'zod';
import { additionSchema, threadRequest } from '../../../rules/followUp.js';
import { validate } from '../../../rules/validate.js';
import { limitGuessing } from '../../platform/http/addressLimits.js';
import { checkedByHandler } from '../../platform/http/schemas.js';
import { Problem, valid } from '../../platform/problems.js';
import { openedBy } from './followUpKeys.js';
import { photosField, thread } from './schemas.js';
import { addToComplaint, readThread } from './thread.js';

const WRONG_PAIRS_PER_MINUTE = 30;

const reading = {
  schema: {
    summary: "Read a violation report's outcome and messages",
    description:
      'Takes the follow-up key that the report was filed with. A wrong pair is 404. What the reporter wrote is never given back, and reading leaves no record.',
    tags: ['Complaints'],
    body: threadRequest,
    response: { 200: thread },
  },
};

const added = z.object({ id: z.string() });

const adding = {
  config: { rateLimit: { max: 600 } },
  schema: {
    summary: 'Add to a violation report',
    description:
      'Give text, photos or both. A closed report is reopened. Sending the same id again gives status 200, or 422 if the content differs.',
    tags: ['Complaints'],
    consumes: ['multipart/form-data'],
    body: additionSchema.extend({ photos: photosField }),
    response: { 200: added, 201: added },
  },
  validatorCompiler: checkedByHandler,
};

export default async function threadRoutes(app) {
  const guessing = limitGuessing(app, WRONG_PAIRS_PER_MINUTE);

  async function open(request, pair) {
    const id = await guessing(request, () => openedBy(app, pair), Boolean);
    if (!id) throw new Problem('not_found', { title: 'requests.wrongPair' });
    return id;
  }

  app.post('/complaints/thread', reading, async (request) =>
    readThread(app.db, await open(request, request.body)),
  );

  app.post('/complaints/messages', adding, (request, reply) =>
    app.withUpload(request, additionSchema, async (upload) => {
      const pair = valid(validate(threadRequest, upload.fields));
      const id = await open(request, pair);
      const { event, isRepeat } = await addToComplaint(app, id, upload);
      reply.code(isRepeat ? 200 : 201);
      return { id: event.id };
    }),
  );
}
