import * as z from 'zod';
import { line } from '../../../rules/fields.js';
import { CROWD_SIZE } from '../../../rules/review.js';
import { countyNames } from '../../directory/geocoding/centers.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { listReviewers } from '../../people/accounts/queries.js';
import { listQuery, pageReply } from '../../platform/http/listSchemas.js';
import { Problem } from '../../platform/problems.js';
import { requirePerson } from '../access.js';
import { reportQuery } from '../finding/filters.js';
import { itemsReply, rowWith } from '../schemas.js';
import { viewsOf } from '../views.js';
import { queueCounts } from './counts.js';
import { pageAtBusiness, repeatedAt } from './queries.js';
import { MOST_REPORTED, statistics } from './statistics.js';

const BUSINESS_PAGE = 100;

const counts = z.record(z.string(), z.int());
const text = z.string().nullable();
const hours = z.number().nullable();
const tally = { total: z.int(), closed: z.int(), meanHoursToClose: hours };
const tallies = (name) => z.array(z.object({ [name]: text, ...tally }));

const role = {
  supervisor: z.boolean(),
  counties: z.array(z.string()).describe('None means all.'),
};

const queue = z.object({
  ...role,
  open: z.int(),
  byPriority: counts,
  byKind: counts,
  mine: z.int(),
  unassigned: z.int(),
  unread: z.int(),
  late: z.int(),
  unreportedFights: z.int(),
  pendingClaims: z.int().describe('Zero but for a supervisor.'),
});

const businessPage = pageReply(
  rowWith({
    likelyDuplicate: z
      .boolean()
      .describe('Another has its night and category.'),
  }),
).extend({ pageSize: z.int(), reportTotal: z.int() });

const stats = z.object({
  ...tally,
  open: z.int(),
  medianHoursToClose: hours.describe('From receipt to the latest closing.'),
  byMonth: tallies('month'),
  byCategory: tallies('category'),
  byCounty: tallies('county'),
  byOutcome: tallies('outcome'),
  byBusiness: z
    .array(
      z.object({ businessId: text, name: text, address: text, total: z.int() }),
    )
    .describe(`The ${MOST_REPORTED} with the most reports, spam aside.`),
  openByAssignee: z.array(z.object({ assignee: text, total: z.int() })),
});

async function businessReports(db, account, id, page = 1) {
  const business = await findBusiness(db, id);
  const businessId = business?.id ?? id;
  const pageSize = BUSINESS_PAGE;
  const [{ records, ...totals }, repeated] = await Promise.all([
    pageAtBusiness(db, account, businessId, page, pageSize),
    repeatedAt(db, account, businessId),
  ]);
  if (totals.total === 0 && !business) throw new Problem('not_found');
  const incidentOf = ({ category, night }) => night + category;
  const incidents = new Set(repeated.map(incidentOf));
  const items = await viewsOf(db, records);
  for (const row of items) row.likelyDuplicate = incidents.has(incidentOf(row));
  return { ...totals, items, page, pageSize };
}

export function addOverviewRoutes(app) {
  const { db } = app;

  app.get('/admin/queue', {
    schema: {
      summary:
        'The caller’s role, and the open reports and claims that wait for them',
      response: { 200: queue },
    },
    handler: async ({ account }) => ({
      ...(await queueCounts(db, account)),
      counties: account.counties,
      supervisor: Boolean(account.supervisor),
    }),
  });

  app.get('/admin/businesses/:id/reports', {
    schema: {
      summary:
        'A business’s reports of both kinds, in the order of the incidents',
      description: `Page 1 has the latest ${BUSINESS_PAGE} rows. More than ${CROWD_SIZE} violation reports of one night and category are one row, with groupSize.`,
      params: z.object({ id: line('review.businessId') }),
      querystring: listQuery({}),
      response: { 200: businessPage },
    },
    handler: ({ account, params, query }) =>
      businessReports(db, account, params.id, query.page),
  });

  app.get('/admin/stats', {
    schema: {
      summary:
        'Counts of the reports received, purged ones too, and the time to close them',
      querystring: reportQuery().pick({
        county: true,
        from: true,
        kind: true,
        to: true,
        trial: true,
      }),
      response: { 200: stats },
    },
    handler: ({ account, query }) => statistics(db, account, query),
  });

  app.get('/admin/reviewers', {
    schema: {
      summary: 'The reviewers, to whom a report can be assigned',
      response: { 200: itemsReply(z.object({ email: z.string(), ...role })) },
    },
    async handler({ account }) {
      requirePerson(account);
      return { items: await listReviewers(db) };
    },
  });

  app.get('/admin/counties', {
    schema: {
      summary: 'The counties of Texas',
      response: { 200: itemsReply(z.string()) },
    },
    handler: () => ({ items: countyNames() }),
  });
}
