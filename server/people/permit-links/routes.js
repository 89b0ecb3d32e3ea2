import * as z from 'zod';
import {
  checkPermitLink,
  letterCodeSchema,
  permitLinkSchema,
} from '../../../rules/permitLinks.js';
import { permitNumber } from '../../../rules/permitNumbers.js';
import { idParams } from '../../platform/http/listSchemas.js';
import { Problem, valid } from '../../platform/problems.js';
import { actAs, requireSignIn } from '../accounts/guards.js';
import { addHolderRoutes, config } from './holderRoutes.js';
import { askForLetter } from './letters.js';
import { requireLink, requirePermit } from './permits.js';
import { confirmLetter, requestLink } from './requestLink.js';
import { ownLink, ownLinks, permitPreview } from './schemas.js';
import { ownView, ownViews } from './views.js';

const response = { 200: ownLink };

export default async function permitLinkRoutes(app) {
  const { db } = app;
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
    schema: { summary: 'The account’s links', response: { 200: ownLinks } },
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

  app.post('/permit-links/:id/letter', {
    config,
    schema: {
      summary: 'Ask for a new letter for one’s own pending claim',
      params: idParams,
      response,
    },
    handler: ({ account, params }) =>
      actAs(db, account, async (trx, { userId }) => {
        const claim = await requireLink(trx, params);
        if (claim.userId !== userId) throw new Problem('link_required');
        await askForLetter(trx, claim);
        return ownView(trx, claim);
      }),
  });

  addHolderRoutes(app);
}
