import * as z from 'zod';
import { MAX_REF_CODES_PER_POLL } from '../../../rules/complaints.js';
import { readCode } from '../../../rules/followUp.js';
import { message } from '../../../rules/messages/message.js';
import { limitGuessing } from '../../platform/http/addressLimits.js';
import { statusesOf } from '../cases/queries.js';
import { statusList } from './schemas.js';

const MISSING_POLLS_PER_MINUTE = 60;

const codesIn = (text) => text.split(',').map(readCode).filter(Boolean);

const schema = {
  summary: 'Get the status of violation reports',
  description: 'Unknown reference codes are left out.',
  tags: ['Complaints'],
  querystring: z.object({
    refCodes: z
      .string('requests.refCodes')
      .refine(
        (text) => codesIn(text).length <= MAX_REF_CODES_PER_POLL,
        message('requests.tooManyRefCodes', { max: MAX_REF_CODES_PER_POLL }),
      ),
  }),
  response: { 200: statusList },
};

export default async function statusRoute(app) {
  const guessing = limitGuessing(app, MISSING_POLLS_PER_MINUTE);

  app.get('/complaints/status', { schema }, async (request) => {
    const refCodes = [...new Set(codesIn(request.query.refCodes))];
    if (refCodes.length === 0) return { items: [] };
    const found = await guessing(
      request,
      () => statusesOf(app.db, 'complaint', refCodes),
      ({ length }) => length === refCodes.length,
    );
    const position = ({ refCode }) => refCodes.indexOf(refCode);
    return { items: found.sort((a, b) => position(a) - position(b)) };
  });
}
