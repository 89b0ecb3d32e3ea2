import * as z from 'zod';
import { permitNumber } from '../../../rules/permitNumbers.js';
import { idParams } from '../../platform/http/listSchemas.js';
import { actAs } from '../accounts/guards.js';
import { approveAsHolder, claimAll } from './claims.js';
import { requireHolder, requireLink } from './permits.js';
import { removeAsHolder, withdrawOwnLink } from './removal.js';
import { regenerateAuthCode } from './revocation.js';
import { link as anyLink, ownLink, ownLinks } from './schemas.js';
import { freshView, ownView, ownViews } from './views.js';

export const config = { rateLimit: { max: 300 } };

export function addHolderRoutes(app) {
  const { db, settings } = app;
  const body = z.object({ permitNumber });

  /** Runs `act(trx, settings, link)` on the caller's link as the permit's holder. */
  const asHolder = (request, act) =>
    actAs(db, request.account, async (trx, account) => {
      const link = await requireHolder(trx, account, request.body.permitNumber);
      await act(trx, settings, link);
      return link;
    });

  app.post('/permit-links/all', {
    config,
    schema: {
      summary: 'Link a proved holder to all of that holder’s permits',
      body,
      response: { 200: ownLinks },
    },
    async handler(request) {
      const { userId } = await asHolder(request, claimAll);
      return { items: await ownViews(db, userId) };
    },
  });

  app.post('/permit-links/regenerate', {
    config,
    schema: {
      summary: 'Replace the permit’s code and unlink all its employees',
      body,
      response: { 200: ownLink },
    },
    handler: async (request) =>
      ownView(db, await asHolder(request, regenerateAuthCode)),
  });

  app.post('/permit-links/:id/approve', {
    config,
    schema: {
      summary: 'As a linked holder, approve another account’s claim',
      params: idParams,
      response: { 200: anyLink },
    },
    handler: ({ account: caller, params }) =>
      actAs(db, caller, async (trx, account) => {
        const claim = await requireLink(trx, params);
        await approveAsHolder(trx, settings, account, claim);
        return freshView(trx, claim);
      }),
  });

  app.delete('/permit-links/:id', {
    config,
    schema: {
      summary:
        'Withdraw one’s own link; or, as a holder, remove an employee or a later holder, or refuse a claim',
      description: 'Replies with the caller’s own link.',
      params: idParams,
      response: { 200: ownLink },
    },
    handler: ({ account: caller, params }) =>
      actAs(db, caller, async (trx, account) => {
        const link = await requireLink(trx, params);
        if (link.userId !== account.userId) {
          return ownView(
            trx,
            await removeAsHolder(trx, settings, account, link),
          );
        }
        return withdrawOwnLink(trx, settings, link);
      }),
  });
}
