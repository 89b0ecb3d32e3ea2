import { setImmediate as nextTurn } from 'node:timers/promises';
import * as z from 'zod';
import { optional, wholeNumberBetween } from '../../../rules/fields.js';
import { invalidInput } from '../../platform/problems.js';
import { feedRange, positionChanges } from '../../reports/cases/queries.js';
import { caseView } from '../schemas.js';
import { viewOfCase } from '../views.js';
import { casesInFeed } from './queries.js';

const FEED_PAGE = 500;

/** An empty page means that there is no more, so changes of other counties are passed. */
async function nextCases(db, account, after) {
  const hasMore = await positionChanges(db, FEED_PAGE);
  const records = await casesInFeed(db, account, after, FEED_PAGE);
  if (records.length > 0 || !hasMore) return records;
  await nextTurn();
  return nextCases(db, account, after);
}

async function changesAfter(db, account, after = 0) {
  const { position, start } = await feedRange(db);
  if (after > position || (after > 0 && after <= start)) {
    throw invalidInput({ after: 'review.cursor' });
  }
  const records = await nextCases(db, account, after);
  return {
    items: records.map((record) => ({
      ...viewOfCase(record),
      erased: Boolean(record.erased),
    })),
    next: String(records.at(-1)?.feedPosition ?? after),
  };
}

export function addFeedRoute(app) {
  app.get('/admin/changes', {
    schema: {
      summary: 'Each report that is new or changed since a cursor',
      description: `Up to ${FEED_PAGE} at a time. Start with no cursor, then send each reply’s next as after.`,
      querystring: z.strictObject({
        after: optional(wholeNumberBetween(0, Number.MAX_SAFE_INTEGER)),
      }),
      response: {
        200: z.object({
          items: z.array(caseView.extend({ erased: z.boolean() })),
          next: z.string(),
        }),
      },
    },
    handler: ({ account, query }) => changesAfter(app.db, account, query.after),
  });
}
