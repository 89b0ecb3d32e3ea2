import * as z from 'zod';
import { enteredReportSchema } from '../../../rules/enteredReports.js';
import { PATH_OF, REPORT_KINDS } from '../../../rules/review.js';
import { checkedByHandler } from '../../platform/http/schemas.js';
import { KINDS } from '../../reports/kinds.js';
import { actorOf } from '../access.js';
import { enterReport } from './enterReport.js';

// No more than this, since the report may lie outside the caller's counties.
const receipt = z.object({ id: z.string(), refCode: z.string() });

export function addEntryRoutes(app) {
  for (const kind of REPORT_KINDS) {
    app.post(`/admin/${PATH_OF[kind]}`, {
      schema: {
        summary: `Enter a ${KINDS[kind].noun} that came another way`,
        description:
          'The form’s rules are judged as of receivedAt, and so is a deadline. Nobody is sent a confirmation. The same id again gives the first answer with status 200, or 422 if the content differs.',
        body: enteredReportSchema(kind),
        response: { 200: receipt, 201: receipt },
      },
      validatorCompiler: checkedByHandler,
      async handler({ account, body }, reply) {
        const actor = actorOf(account);
        const { isRepeat, row } = await enterReport(app, actor, kind, {
          ...body,
        });
        reply.code(isRepeat ? 200 : 201);
        return row;
      },
    });
  }
}
