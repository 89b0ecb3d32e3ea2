import * as z from 'zod';
import { MAX_REF_CODES_PER_POLL } from '../../../rules/complaints.js';
import { tooManyRequests } from '../../platform/http/addressLimits.js';
import { readRefCode } from '../../platform/randomCodes.js';
import { statusesOf } from './queries.js';
import { statusList } from './schemas.js';

const MISSING_POLLS_PER_MINUTE = 60;

const codesIn = (text) => text.split(',').map(readRefCode).filter(Boolean);

const schema = {
  summary: 'Get the status of violation reports',
  description: 'Unknown reference codes are left out.',
  tags: ['Complaints'],
  querystring: z.object({
    refCodes: z
      .string('Give the reference codes once, with commas between them.')
      .refine(
        (text) => codesIn(text).length <= MAX_REF_CODES_PER_POLL,
        `Ask for at most ${MAX_REF_CODES_PER_POLL} reference codes at a time.`,
      ),
  }),
  response: { 200: statusList },
};

export default async function statusRoute(app) {
  // Only polls with an unknown code count, so a crowd behind one address can
  // follow its reports while a guesser is stopped.
  const misses = app.createRateLimit?.({ max: MISSING_POLLS_PER_MINUTE });

  app.get('/complaints/status', { schema }, async (request) => {
    const soFar = await misses?.(request, { increment: false });
    if (soFar?.isExceeded) throw tooManyRequests(soFar);

    const refCodes = [...new Set(codesIn(request.query.refCodes))];
    const found = refCodes.length > 0 ? await statusesOf(app.db, refCodes) : [];
    if (found.length < refCodes.length) {
      const count = await misses?.(request);
      if (count?.isExceeded) throw tooManyRequests(count);
    }
    const position = ({ refCode }) => refCodes.indexOf(refCode);
    return { items: found.sort((a, b) => position(a) - position(b)) };
  });
}
