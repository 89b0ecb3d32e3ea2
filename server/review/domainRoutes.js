import * as z from 'zod';
import { line } from '../../rules/fields.js';
import { actAsSupervisor } from '../people/accounts/guards.js';
import {
  domainSchema,
  recordDomain,
  withdrawDomain,
} from '../people/permit-links/domains.js';

const PATH = '/admin/holders/:permitHolderId/domain';

const params = z.object({ permitHolderId: line('fields.id') });
const response = {
  200: z.object({ permitHolderId: z.string(), domain: z.string() }),
};

export function addDomainRoutes(app) {
  const { db, settings } = app;

  app.put(PATH, {
    schema: {
      summary: 'Record the e-mail domain that links a holder’s first account',
      params,
      body: z.object({ domain: domainSchema }),
      response,
    },
    handler: ({ account, body: { domain }, params: { permitHolderId } }) =>
      actAsSupervisor(db, account, async (trx, reviewer) => {
        await recordDomain(trx, reviewer, permitHolderId, domain);
        return { domain, permitHolderId };
      }),
  });

  app.delete(PATH, {
    schema: {
      summary: 'Withdraw a holder’s domain, and revoke the links that it made',
      params,
      response,
    },
    handler: ({ account, params: { permitHolderId } }) =>
      actAsSupervisor(db, account, async (trx, reviewer) => ({
        domain: await withdrawDomain(trx, settings, reviewer, permitHolderId),
        permitHolderId,
      })),
  });
}
