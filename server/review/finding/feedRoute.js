import * as z from 'zod';
import { optional, wholeNumberBetween } from '../../../rules/fields.js';
import { caseView } from '../schemas.js';
import { changesAfter, FEED_PAGE } from './feed.js';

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
    handler: ({ query }) => changesAfter(app.db, query.after),
  });
}
