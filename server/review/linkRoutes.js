import * as z from 'zod';
import { email, line, oneOf } from '../../rules/fields.js';
import { LETTER_STATES, LINK_STATES } from '../../rules/permitLinks.js';
import { permitNumber } from '../../rules/permitNumbers.js';
import { actAsReviewer } from '../people/accounts/guards.js';
import { requirePending } from '../people/permit-links/claims.js';
import { proveHolder } from '../people/permit-links/holders.js';
import { issueLetter } from '../people/permit-links/letters.js';
import { requireLink, requirePermit } from '../people/permit-links/permits.js';
import {
  claimsByLetter,
  listForReviewers,
} from '../people/permit-links/reviewersLists.js';
import { revokeAsReviewer } from '../people/permit-links/revocation.js';
import { letter, reviewedLink } from '../people/permit-links/schemas.js';
import { freshView } from '../people/permit-links/views.js';
import {
  idParams,
  listQuery,
  pageReply,
} from '../platform/http/listSchemas.js';

const LETTERS_AT_ONCE = 500;

function addLetters(app) {
  const ids = z.array(idParams.shape.id).max(LETTERS_AT_ONCE).optional();
  app.post('/admin/permit-links/letters', {
    schema: {
      summary: 'Issue every letter that is due, or new ones for these claims',
      body: z.object({ ids }).nullish(),
      response: { 200: z.object({ items: z.array(letter) }) },
    },
    handler: ({ account, body }) =>
      actAsReviewer(app.db, account, async (trx, reviewer) => {
        const states = body?.ids ? ['due', 'issued', 'expired'] : ['due'];
        const claims = await claimsByLetter(trx, { id: body?.ids }, states);
        const items = [];
        for (const claim of claims.slice(0, LETTERS_AT_ONCE)) {
          items.push(await issueLetter(trx, app, reviewer, claim));
        }
        return { items };
      }),
  });
}

export function addLinkRoutes(app) {
  const { db, settings } = app;

  app.get('/admin/permit-links', {
    schema: {
      summary: 'List permit links, oldest first',
      querystring: listQuery({
        state: oneOf(LINK_STATES),
        letter: oneOf(LETTER_STATES),
        email,
        permitNumber,
        permitHolderId: line('fields.id'),
      }),
      response: { 200: pageReply(reviewedLink) },
    },
    async handler({ query: { permitHolderId, ...filters } }) {
      filters.holderId = permitHolderId;
      filters.permitNumber &&= (
        await requirePermit(db, filters.permitNumber)
      ).number;
      return listForReviewers(db, filters);
    },
  });

  /** `act(trx, reviewer, link)` resolves to the reply, or leaves it the link. */
  const addAction = (name, summary, reply, act) =>
    app.post(`/admin/permit-links/:id/${name}`, {
      schema: { summary, params: idParams, response: { 200: reply } },
      handler: ({ account, params }) =>
        actAsReviewer(db, account, async (trx, reviewer) => {
          const link = await requireLink(trx, params);
          return (await act(trx, reviewer, link)) ?? freshView(trx, link);
        }),
    });

  addAction(
    'letter',
    'Issue a letter with a code, for the mailing address in the license file',
    letter,
    (trx, reviewer, link) => issueLetter(trx, app, reviewer, link),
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
    'Revoke a link or refuse a claim, with all that rests on it',
    reviewedLink,
    (trx, reviewer, link) => revokeAsReviewer(trx, settings, reviewer, link),
  );

  addLetters(app);
}
