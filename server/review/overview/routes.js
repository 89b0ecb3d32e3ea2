import * as z from 'zod';
import { line } from '../../../rules/fields.js';
import { reportQuery } from '../finding/filters.js';
import { rowWith } from '../schemas.js';
import { businessReports, MAX_BUSINESS_REPORTS } from './businessReports.js';
import { queueCounts } from './queueCounts.js';
import { statistics } from './statistics.js';

const counts = z.record(z.string(), z.int());
const hours = z.number().nullable();
const tally = { total: z.int(), closed: z.int(), meanHoursToClose: hours };
const tallies = (name) =>
  z.array(z.object({ [name]: z.string().nullable(), ...tally }));

const reportAtBusiness = rowWith({
  night: z.string().describe('The day on which its night began.'),
  likelyDuplicate: z.boolean().describe('Another of its kind has that night.'),
  unreportedFight: z
    .boolean()
    .describe('The holder filed nothing for that night by the deadline.'),
});

export function addOverviewRoutes(app) {
  const { db } = app;

  app.get('/admin/queue', {
    schema: {
      summary: 'How many open reports and pending claims there are',
      response: {
        200: z.object({
          open: z.int(),
          byPriority: counts,
          byKind: counts,
          mine: z.int(),
          unassigned: z.int(),
          unread: z.int(),
          late: z.int(),
          pendingClaims: z.int(),
        }),
      },
    },
    handler: ({ account }) => queueCounts(db, account.email),
  });

  app.get('/admin/businesses/:id/reports', {
    schema: {
      summary:
        'A business’s reports of both kinds, in the order of the incidents',
      description: `The latest ${MAX_BUSINESS_REPORTS} of them.`,
      params: z.object({ id: line('review.businessId') }),
      response: {
        200: z.object({ items: z.array(reportAtBusiness), total: z.int() }),
      },
    },
    handler: ({ params }) => businessReports(db, params.id),
  });

  app.get('/admin/stats', {
    schema: {
      summary: 'Counts of the reports received, and the time to close them',
      querystring: reportQuery().pick({
        from: true,
        kind: true,
        to: true,
        trial: true,
      }),
      response: {
        200: z.object({
          ...tally,
          open: z.int(),
          medianHoursToClose: hours,
          byMonth: tallies('month'),
          byCategory: tallies('category'),
          byCounty: tallies('county'),
          byOutcome: tallies('outcome'),
        }),
      },
    },
    handler: ({ query }) => statistics(db, query),
  });
}
