import * as z from 'zod';
import { line } from '../../rules/fields.js';
import {
  findViolation,
  withdrawViolation,
} from '../directory/violations/queries.js';
import { actAsSupervisor } from '../people/accounts/guards.js';
import { audit } from '../platform/audit.js';
import { Problem } from '../platform/problems.js';

const withdrawnCase = z.object({
  id: z.string(),
  permitNumber: z.string(),
  date: z.string(),
  category: z.string(),
  outcome: z.string(),
});

export function addViolationRoutes(app) {
  app.delete('/admin/violations/:id', {
    schema: {
      summary: 'Withdraw a public case',
      description: 'It stays withdrawn when the same row is imported again.',
      params: z.object({ id: line('fields.id') }),
      response: { 200: withdrawnCase },
    },
    handler: ({ account, params }) =>
      actAsSupervisor(app.db, account, async (trx, reviewer) => {
        const found = await findViolation(trx, params.id);
        if (!found) throw new Problem('not_found');
        const { id, ...facts } = found;
        if (await withdrawViolation(trx, id)) {
          await audit(trx, reviewer.email, 'violation_withdrawn', id, facts);
        }
        return found;
      }),
  });
}
