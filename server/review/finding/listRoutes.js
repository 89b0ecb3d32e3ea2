import { PATH_OF, REPORT_KINDS } from '../../../rules/review.js';
import { pageReply } from '../../platform/http/listSchemas.js';
import { sendCsv } from '../../platform/http/sendCsv.js';
import { KINDS } from '../reportKinds.js';
import { reportRow } from '../schemas.js';
import { exportReports } from './exportReports.js';
import { reportQuery } from './filters.js';
import { listReports, withCodeRead } from './listReports.js';

function addList(app, path, kind) {
  const noun = kind ? `${KINDS[kind].noun}s` : 'reports of both kinds';
  app.get(`/admin/${path}`, {
    schema: {
      summary: `Find ${noun}, oldest first unless sorted`,
      description: 'With format=csv, the reply is all of them, as a file.',
      querystring: reportQuery(kind),
      response: { 200: pageReply(reportRow) },
    },
    async handler({ account, query }, reply) {
      const { format, page, reporter, sort, ...typed } = query;
      const filters = await withCodeRead(app.db, { kind, ...typed });
      if (format !== 'csv') return listReports(app.db, filters, { page, sort });
      const file = await exportReports(app.db, account, filters, {
        reporter,
        sort,
      });
      return sendCsv(reply, { ...file, name: path });
    },
  });
}

export function addListRoutes(app) {
  addList(app, 'reports');
  for (const kind of REPORT_KINDS) addList(app, PATH_OF[kind], kind);
}
