import * as z from 'zod';
import { breachReportSchema } from '../../../rules/breachReports.js';
import { CLIENT_TIME_HEADER } from '../../../rules/incidents.js';
import { requireSignIn } from '../../people/accounts/guards.js';
import { checkedByHandler } from '../../platform/http/schemas.js';
import { idParams } from '../../platform/http/listSchemas.js';
import { fileReport } from './fileReport.js';
import { reportsSeenBy } from './queries.js';
import { canResend, resendConfirmation } from './resend.js';
import { listedReport, receipt } from './schemas.js';

// Whatever else comes from the same network address, a report gets through.
const config = { rateLimit: false };

const seenBy = (account) => (report) => ({
  ...report,
  canResend: canResend(account, report),
});

export default async function breachReportRoutes(app) {
  const { db } = app;
  requireSignIn(app, 'Breach of peace reports');

  app.post('/breach-reports', {
    config,
    schema: {
      summary: 'File a breach of peace report',
      description:
        'Takes a linked account (403) and an active permit (409). Sending the same id again gives the first answer with status 200, or 422 if the content differs.',
      body: breachReportSchema,
      response: { 200: receipt, 201: receipt },
    },
    validatorCompiler: checkedByHandler,
    async handler({ account, body, headers }, reply) {
      const { isRepeat, row } = await fileReport(app, {
        account,
        body: body ?? {},
        clientTime: headers[CLIENT_TIME_HEADER],
      });
      app.mail.wake();
      reply.code(isRepeat ? 200 : 201);
      const trial = Boolean(row.trial);
      return { ...row, confirmationEmailState: 'pending', trial };
    },
  });

  app.get('/breach-reports', {
    config,
    schema: {
      summary: 'The account’s reports and, for a holder, the permit’s',
      response: { 200: z.object({ items: z.array(listedReport) }) },
    },
    handler: async ({ account }) => ({
      items: (await reportsSeenBy(db, account.userId)).map(seenBy(account)),
    }),
  });

  app.post('/breach-reports/:id/resend', {
    config,
    schema: {
      summary: 'Send the confirmation e-mail again',
      params: idParams,
      response: { 200: listedReport },
    },
    async handler({ account, params }) {
      const report = await resendConfirmation(db, account, params.id);
      app.mail.wake();
      return seenBy(account)(report);
    },
  });
}
