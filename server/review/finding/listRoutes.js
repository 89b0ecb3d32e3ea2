import * as z from 'zod';
import { pageReply } from '../../platform/http/listSchemas.js';
import { sendCsv } from '../../platform/http/sendCsv.js';
import { LISTS, reportRow } from '../schemas.js';
import { viewsOf } from '../views.js';
import { exportReports } from './exportReports.js';
import { readQuery, reportQuery } from './filters.js';
import { pageOfCases } from './queries.js';

const list = pageReply(reportRow).extend({
  reportTotal: z.int().describe('The reports that match, where total is rows.'),
  erased: z
    .literal(true)
    .optional()
    .describe('The code that was asked for is that of a purged report.'),
});

export function addListRoutes(app) {
  for (const { kind, name, nouns } of LISTS) {
    app.get(`/admin/${name}`, {
      schema: {
        summary: `Find ${nouns}`,
        querystring: reportQuery(kind),
        response: { 200: list },
      },
      async handler(request, reply) {
        const { erased, filters, options } = await readQuery(request, kind);
        if (options.format === 'csv') {
          const file = await exportReports(request, filters, options);
          return sendCsv(reply, { ...file, name });
        }
        const { account } = request;
        const found = await pageOfCases(app.db, account, filters, options);
        return { ...found, erased, items: await viewsOf(app.db, found.items) };
      },
    });
  }
}
