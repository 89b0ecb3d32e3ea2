import {
  addendumSchema,
  breachReportSchema,
} from '../../../rules/breachReports.js';
import { oneOf } from '../../../rules/fields.js';
import { permitNumber } from '../../../rules/permitNumbers.js';
import { validate } from '../../../rules/validate.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { requireSignIn } from '../../people/accounts/guards.js';
import {
  idParams,
  listQuery,
  pageReply,
} from '../../platform/http/listSchemas.js';
import { checkedByHandler } from '../../platform/http/schemas.js';
import { sendCsv } from '../../platform/http/sendCsv.js';
import { valid } from '../../platform/problems.js';
import { addAddendum } from './addenda.js';
import { resendConfirmation } from './confirmations.js';
import { fileReport } from './fileReport.js';
import { pageSeenBy, toReport } from './queries.js';
import { asSeenBy, readReport } from './record.js';
import { addendum, listedReport, openedReport, receipt } from './schemas.js';
import { spreadsheetOf } from './spreadsheet.js';

// Whatever else comes from the same network address, these get through.
const config = { rateLimit: false };

const ONCE =
  'Sending the same id again gives the first answer with status 200, or 422 if the content differs.';

function addFilingRoutes(app) {
  app.post('/breach-reports', {
    config,
    schema: {
      summary: 'File a breach of peace report',
      description: `Takes a linked account (403) and an active permit (409). ${ONCE}`,
      body: breachReportSchema,
      response: { 200: receipt, 201: receipt },
    },
    validatorCompiler: checkedByHandler,
    async handler({ account, body }, reply) {
      const { isRepeat, row } = await fileReport(app, {
        account,
        body: body ?? {},
      });
      app.mail.wake();
      reply.code(isRepeat ? 200 : 201);
      return { ...toReport(row), confirmationEmailState: 'pending' };
    },
  });

  app.post('/breach-reports/:id/addenda', {
    config,
    schema: {
      summary: 'Add a dated addendum to a report',
      description: `Takes its filer or a holder, linked to its permit (403). ${ONCE}`,
      params: idParams,
      body: addendumSchema,
      response: { 200: addendum, 201: addendum },
    },
    validatorCompiler: checkedByHandler,
    async handler({ account, body, params }, reply) {
      const added = await addAddendum(app, {
        account,
        body: body ?? {},
        reportId: valid(validate(idParams, params)).id,
      });
      app.mail.wake();
      reply.code(added.isRepeat ? 200 : 201);
      return added.addendum;
    },
  });
}

export default async function breachReportRoutes(app) {
  const { db } = app;
  requireSignIn(app, 'Breach of peace reports');
  addFilingRoutes(app);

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
      return { ...page, items: await asSeenBy(db, filters, page.items) };
    },
  });

  app.get('/breach-reports/:id', {
    config,
    schema: {
      summary: 'One report, with its addenda and the agency’s messages',
      description: 'A filer whose link has ended gets it as it stood then.',
      params: idParams,
      response: { 200: openedReport },
    },
    handler: ({ account, params }) => readReport(db, account, params.id),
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
      return report;
    },
  });
}
