import {
  addendumSchema,
  breachReportSchema,
} from '../../../rules/breachReports.js';
import { idParams } from '../../platform/http/listSchemas.js';
import { checkedByHandler } from '../../platform/http/schemas.js';
import { valid } from '../../platform/problems.js';
import { validate } from '../../../rules/validate.js';
import { addAddendum } from './addenda.js';
import { fileReport } from './fileReport.js';
import { toReport } from './queries.js';
import { addendum, receipt } from './schemas.js';

const ONCE =
  'Sending the same id again gives the first answer with status 200, or 422 if the content differs.';

export default async function filingRoutes(app) {
  app.post('/breach-reports', {
    config: { rateLimit: false },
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
    config: { rateLimit: false },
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
