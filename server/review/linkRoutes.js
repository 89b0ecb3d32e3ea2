import * as z from 'zod';
import { email, line, oneOf } from '../../rules/fields.js';
import { LETTER_STATES, LINK_STATES } from '../../rules/permitLinks.js';
import { permitNumber } from '../../rules/permitNumbers.js';
import { actAsSupervisor } from '../people/accounts/guards.js';
import { requireLink, requirePermit } from '../people/permit-links/access.js';
import { approveClaim } from '../people/permit-links/holders.js';
import { issueLetter, markPrinted } from '../people/permit-links/letters.js';
import { refuseClaim, revokePerson } from '../people/permit-links/removal.js';
import { letter, reviewedLink } from '../people/permit-links/schemas.js';
import {
  claimsByLetter,
  freshView,
  listForReviewers,
} from '../people/permit-links/views.js';
import {
  idParams,
  listQuery,
  pageReply,
} from '../platform/http/listSchemas.js';

const LETTERS_AT_ONCE = 500;

function addLetters(app) {
  const ids = z.array(idParams.shape.id).max(LETTERS_AT_ONCE);
  app.post('/admin/permit-links/letters', {
    schema: {
      summary: 'Issue every letter that is due, or new ones for these claims',
      description: 'They stay due until they are marked as printed.',
      body: z.object({ ids: ids.optional() }).nullish(),
      response: { 200: z.object({ items: z.array(letter) }) },
    },
    handler: ({ account, body }) =>
      actAsSupervisor(app.db, account, async (trx, reviewer) => {
        const states = body?.ids ? ['due', 'issued', 'expired'] : ['due'];
        const claims = await claimsByLetter(trx, { id: body?.ids }, states);
        const items = [];
        for (const claim of claims.slice(0, LETTERS_AT_ONCE)) {
          items.push(await issueLetter(trx, app, reviewer, claim));
        }
        return { items };
      }),
  });

  app.post('/admin/permit-links/letters/printed', {
    schema: {
      summary: 'Mark the letters of these claims as printed',
      body: z.object({ ids }),
      response: { 200: z.object({ ids }) },
    },
    async handler({ account, body }) {
      await actAsSupervisor(app.db, account, (trx) =>
        markPrinted(trx, body.ids),
      );
      return body;
    },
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
        actAsSupervisor(db, account, async (trx, reviewer) => {
          const link = await requireLink(trx, params);
          return (await act(trx, reviewer, link)) ?? freshView(trx, link);
        }),
    });

  addAction(
    'letter',
    'Issue a letter with a code, for the mailing address in the license file',
    letter,
    async (trx, reviewer, link) => {
      const issued = await issueLetter(trx, app, reviewer, link);
      await markPrinted(trx, [link.id]);
      return issued;
    },
  );

  addAction(
    'approve',
    'Link a pending claim without a letter',
    reviewedLink,
    (trx, { email: actor }, link) =>
      approveClaim(trx, settings, actor, link, { proof: 'reviewer' }),
  );

  addAction(
    'refuse',
    'Refuse a pending claim, and the account’s others on that holder',
    reviewedLink,
    (trx, reviewer, link) => refuseClaim(trx, settings, reviewer.email, link),
  );

  addAction(
    'revoke',
    'Unlink a linked person from the holder; with a holder go all who linked later, unless a letter or a reviewer proved them',
    reviewedLink,
    (trx, reviewer, link) => revokePerson(trx, settings, reviewer, link),
  );

  addLetters(app);
}
