import { oneOf } from '../../../rules/fields.js';
import { permitNumber } from '../../../rules/permitNumbers.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { requireSignIn } from '../../people/accounts/guards.js';
import {
  idParams,
  listQuery,
  pageReply,
} from '../../platform/http/listSchemas.js';
import { sendCsv } from '../../platform/http/sendCsv.js';
import { resendConfirmation } from './confirmations.js';
import filingRoutes from './filingRoutes.js';
import { pageSeenBy } from './listQueries.js';
import { openReport } from './record.js';
import { listedReport, openedReport } from './schemas.js';
import { spreadsheetOf } from './spreadsheet.js';

// Whatever else comes from the same network address, these get through.
const config = { rateLimit: false };

// Whoever sees a report can have its confirmation sent to themselves.
const seen = (report) => ({ ...report, canResend: true });

export default async function breachReportRoutes(app) {
  const { db } = app;
  requireSignIn(app, 'Breach of peace reports');
  app.register(filingRoutes);

  app.get('/breach-reports', {
    config,
    schema: {
      summary: 'The account’s reports and, for a holder, its permits’',
      description: 'Newest first. With format=csv, all of them as one file.',
      querystring: listQuery({ format: oneOf(['csv']), permitNumber }),
      response: { 200: pageReply(listedReport) },
    },
    async handler({ account: { userId }, query }, reply) {
      const typed = query.permitNumber;
      const permit = typed && (await findPermit(db, typed));
      const filters = { permitNumber: permit?.number ?? typed, userId };
      if (query.format) {
        return sendCsv(reply, spreadsheetOf(db, filters));
      }
      const page = await pageSeenBy(db, filters, query.page);
      return { ...page, items: page.items.map(seen) };
    },
  });

  app.get('/breach-reports/:id', {
    config,
    schema: {
      summary: 'One report, with its addenda',
      params: idParams,
      response: { 200: openedReport },
    },
    handler: async ({ account, params }) =>
      seen(await openReport(db, account, params.id)),
  });

  app.post('/breach-reports/:id/resend', {
    config,
    schema: {
      summary: 'Send the confirmation e-mail to the caller again',
      params: idParams,
      response: { 200: openedReport },
    },
    async handler({ account, params }) {
      const report = await resendConfirmation(app, account, params.id);
      app.mail.wake();
      return seen(report);
    },
  });
}
