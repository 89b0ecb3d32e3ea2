import * as z from 'zod';
import { MAX_REF_CODES_PER_POLL } from '../../../rules/complaints.js';
import {
  additionSchema,
  readCode,
  threadRequest,
} from '../../../rules/followUp.js';
import { message } from '../../../rules/messages/message.js';
import { validate } from '../../../rules/validate.js';
import { limitGuessing } from '../../platform/http/addressLimits.js';
import { checkedByHandler } from '../../platform/http/schemas.js';
import { Problem, valid } from '../../platform/problems.js';
import { statusesOf } from '../cases/queries.js';
import { openedBy } from './followUpKeys.js';
import { photosField, statusList, thread, threadList } from './schemas.js';
import { addToComplaint, readThread } from './thread.js';

const MISSING_POLLS_PER_MINUTE = 60;
const WRONG_PAIRS_PER_MINUTE = 30;

const TOO_MANY = message('requests.tooManyRefCodes', {
  max: MAX_REF_CODES_PER_POLL,
});

const codesIn = (text) => text.split(',').map(readCode).filter(Boolean);

const polling = {
  schema: {
    summary: 'Get the status of violation reports',
    description: 'Unknown reference codes are left out.',
    tags: ['Complaints'],
    querystring: z.object({
      refCodes: z
        .string('requests.refCodes')
        .refine(
          (text) => codesIn(text).length <= MAX_REF_CODES_PER_POLL,
          TOO_MANY,
        ),
    }),
    response: { 200: statusList },
  },
};

const reading = {
  schema: {
    summary: "Read a violation report's outcome and messages",
    description:
      'Takes the follow-up key that the report was filed with. A wrong pair is 404, and an erased report is 410 with its outcome. What the reporter wrote is never given back, and reading leaves no record.',
    tags: ['Complaints'],
    body: threadRequest,
    response: { 200: thread },
  },
};

const readingSeveral = {
  schema: {
    summary: 'Read the outcomes and messages of several violation reports',
    description: 'Wrong pairs are left out. An erased report has no messages.',
    tags: ['Complaints'],
    body: z.object({
      reports: z.array(threadRequest).max(MAX_REF_CODES_PER_POLL, TOO_MANY),
    }),
    response: { 200: threadList },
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

export default async function followUpRoutes(app) {
  const guessingCodes = limitGuessing(app, MISSING_POLLS_PER_MINUTE);
  const guessingKeys = limitGuessing(app, WRONG_PAIRS_PER_MINUTE);

  async function casesOf(request, pairs) {
    const records = await guessingKeys(
      request,
      () => Promise.all(pairs.map((pair) => openedBy(app, pair))),
      (found) => found.every(Boolean),
    );
    return records.filter(Boolean);
  }

  async function open(request, pair) {
    const [record] = await casesOf(request, [pair]);
    if (!record)
      throw new Problem('not_found', { title: 'requests.wrongPair' });
    if (!record.erased) return record;
    const { outcome } = await readThread(app.db, record);
    throw new Problem('report_erased', { outcome });
  }

  app.get('/complaints/status', polling, async (request) => {
    const refCodes = [...new Set(codesIn(request.query.refCodes))];
    if (refCodes.length === 0) return { items: [] };
    const found = await guessingCodes(
      request,
      () => statusesOf(app.db, 'complaint', refCodes),
      ({ length }) => length === refCodes.length,
    );
    const position = ({ refCode }) => refCodes.indexOf(refCode);
    return { items: found.sort((a, b) => position(a) - position(b)) };
  });

  app.post('/complaints/thread', reading, async (request) =>
    readThread(app.db, await open(request, request.body)),
  );

  app.post('/complaints/threads', readingSeveral, async (request) => {
    const records = await casesOf(request, request.body.reports);
    return {
      items: await Promise.all(
        records.map((record) => readThread(app.db, record)),
      ),
    };
  });

  app.post('/complaints/messages', adding, (request, reply) =>
    app.withUpload(request, additionSchema, async (upload) => {
      const pair = valid(validate(threadRequest, upload.fields));
      const { id } = await open(request, pair);
      const { event, isRepeat } = await addToComplaint(app, id, upload);
      reply.code(isRepeat ? 200 : 201);
      return { id: event.id };
    }),
  );
}
