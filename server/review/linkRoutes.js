import * as z from 'zod';
import { email, line, oneOf } from '../../rules/fields.js';
import { LINK_STATES } from '../../rules/permitLinks.js';
import { permitNumber } from '../../rules/permitNumbers.js';
import { actAsReviewer } from '../people/accounts/guards.js';
import { proveHolder } from '../people/permit-links/holders.js';
import { issueLetter } from '../people/permit-links/letters.js';
import { requirePermit } from '../people/permit-links/permits.js';
import { findLink, listLinks } from '../people/permit-links/queries.js';
import { revokeLink } from '../people/permit-links/revocation.js';
import { reviewedLink } from '../people/permit-links/schemas.js';
import { reviewersView, reviewersViews } from '../people/permit-links/views.js';
import { Problem } from '../platform/problems.js';
import {
  idParams,
  listQuery,
  pageReply,
} from '../platform/http/listSchemas.js';

function requirePending({ state }) {
  if (state === 'pending') return;
  throw new Problem('link_state_conflict', {
    title: `This link is ${state}, not pending.`,
  });
}

export function addLinkRoutes(app) {
  const { db, settings } = app;

  app.get('/admin/permit-links', {
    schema: {
      summary: 'List permit links, oldest first',
      querystring: listQuery({
        state: oneOf(LINK_STATES),
        email,
        permitNumber,
        permitHolderId: line('Give the holder’s id.'),
      }),
      response: { 200: pageReply(reviewedLink) },
    },
    async handler({ query: { page, permitHolderId, ...filters } }) {
      filters.holderId = permitHolderId;
      filters.permitNumber &&= (
        await requirePermit(db, filters.permitNumber)
      ).number;
      const found = await listLinks(db, filters, page);
      return { ...found, items: await reviewersViews(db, found.items) };
    },
  });

  /** `act(trx, reviewer, link)` resolves to the reply, or leaves it the link. */
  const addAction = (name, summary, reply, act) =>
    app.post(`/admin/permit-links/:id/${name}`, {
      schema: { summary, params: idParams, response: { 200: reply } },
      handler: ({ account, params }) =>
        actAsReviewer(db, account, async (trx, reviewer) => {
          const link = await findLink(trx, params);
          if (!link) throw new Problem('not_found');
          return (await act(trx, reviewer, link)) ?? reviewersView(trx, link);
        }),
    });

  addAction(
    'letter',
    'Issue a letter with a code, for the mailing address in the license file',
    z.object({ code: z.string(), address: z.string(), text: z.string() }),
    (trx, reviewer, link) => {
      requirePending(link);
      return issueLetter(trx, app, reviewer, link);
    },
  );

  addAction(
    'approve',
    'Link a pending holder without a letter',
    reviewedLink,
    async (trx, reviewer, link) => {
      if (link.state === 'linked') return;
      requirePending(link);
      const proof = { actor: reviewer.email, proof: 'reviewer' };
      await proveHolder(trx, settings, link, proof);
    },
  );

  addAction(
    'revoke',
    'Revoke a link or turn down a claim, with all that rests on it',
    reviewedLink,
    async (trx, reviewer, link) => {
      const cause = { actor: reviewer.email, reason: 'a reviewer’s decision' };
      await revokeLink(trx, settings, link, cause);
    },
  );
}
