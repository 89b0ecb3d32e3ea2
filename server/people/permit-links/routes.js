import * as z from 'zod';
import {
  checkPermitLink,
  letterCodeSchema,
  permitLinkSchema,
} from '../../../rules/permitLinks.js';
import { permitNumber } from '../../../rules/permitNumbers.js';
import { actAs, requireSignIn } from '../accounts/guards.js';
import { Problem, valid } from '../../platform/problems.js';
import { idParams } from '../../platform/http/listSchemas.js';
import { confirmLetter } from './letters.js';
import { requireHolder, requirePermit } from './permits.js';
import { findLink } from './queries.js';
import { requestLink } from './requestLink.js';
import { regenerateAuthCode, revokeLink } from './revocation.js';
import { ownLink, permitPreview } from './schemas.js';
import { ownView, ownViews } from './views.js';

const response = { 200: ownLink };
const config = { rateLimit: { max: 300 } };

export default async function permitLinkRoutes(app) {
  const { db, settings } = app;
  requireSignIn(app, 'Permit links');

  app.get('/permits/:permitNumber', {
    schema: {
      summary: 'The business that a current or legacy permit number belongs to',
      params: z.object({ permitNumber }),
      response: { 200: permitPreview },
    },
    handler: ({ params }) => requirePermit(db, params.permitNumber),
  });

  app.get('/permit-links', {
    // The way to the breach of peace form leads through here.
    config: { rateLimit: false },
    schema: {
      summary: 'The account’s links',
      response: { 200: z.object({ items: z.array(ownLink) }) },
    },
    handler: async ({ account }) => ({
      items: await ownViews(db, account.userId),
    }),
  });

  app.post('/permit-links', {
    config,
    schema: {
      summary:
        'Link to a permit as its holder, or as an employee with its code',
      body: permitLinkSchema,
      response,
    },
    handler: ({ account, body }) =>
      requestLink(app, account, valid(checkPermitLink(body))),
  });

  app.post('/permit-links/confirm', {
    config,
    schema: {
      summary: 'Prove a pending link with the code from the letter',
      body: letterCodeSchema,
      response,
    },
    handler: ({ account, body }) => confirmLetter(app, account, body),
  });

  app.post('/permit-links/regenerate', {
    config,
    schema: {
      summary: 'Replace the permit’s code and unlink all its employees',
      body: z.object({ permitNumber }),
      response,
    },
    handler: ({ account, body }) =>
      actAs(db, account, async (trx) => {
        const holder = await requireHolder(trx, account, body.permitNumber);
        await regenerateAuthCode(trx, holder);
        return ownView(trx, holder);
      }),
  });

  app.delete('/permit-links/:id', {
    config,
    schema: {
      summary: 'Remove one employee, which also replaces the permit’s code',
      params: idParams,
      response,
    },
    handler: ({ account, params }) =>
      actAs(db, account, async (trx) => {
        const employee = await findLink(trx, { ...params, role: 'employee' });
        if (!employee) throw new Problem('not_found');
        const holder = await requireHolder(trx, account, employee.permitNumber);
        const cause = { actor: holder.email, reason: 'removed by the holder' };
        await revokeLink(trx, settings, employee, cause);
        return ownView(trx, holder);
      }),
  });
}
