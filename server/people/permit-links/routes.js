import * as z from 'zod';
import { oneOf } from '../../../rules/fields.js';
import {
  checkPermitLink,
  letterCodeSchema,
  permitLinkSchema,
} from '../../../rules/permitLinks.js';
import { permitNumber } from '../../../rules/permitNumbers.js';
import { idParams } from '../../platform/http/listSchemas.js';
import { sendCsv } from '../../platform/http/sendCsv.js';
import { Problem, valid } from '../../platform/problems.js';
import { actAs, requireSignIn } from '../accounts/guards.js';
import { updateAccount } from '../accounts/queries.js';
import {
  findHolderLink,
  requireHolder,
  requireLink,
  requireManager,
  requirePermit,
} from './access.js';
import { linkEmployee, tryAuthCode } from './employees.js';
import { approveClaim, claimAll, claimAsHolder } from './holders.js';
import { askForLetter, tryLetterCode } from './letters.js';
import { LIVE } from './queries.js';
import {
  refuseClaim,
  regenerateAuthCode,
  removePerson,
  withdrawOwnLink,
} from './removal.js';
import {
  link as anyLink,
  ownLink,
  ownLinks,
  permitPreview,
} from './schemas.js';
import { codesSpreadsheet, freshView, ownView, ownViews } from './views.js';

const onePermit = z.object({ permitNumber });

/**
 * Adds a route that changes links. `act(trx, account, request)` resolves to what
 * `show` turns into the reply. A wrong code must be counted, so for that it
 * resolves to the problem, which is thrown after the commit.
 */
function addChange(app, route) {
  const { act, method = 'POST', url, ...rest } = route;
  const { reply = ownLink, show = ownView, ...schema } = rest;
  app.route({
    config: { rateLimit: { max: 300 } },
    method,
    schema: { ...schema, response: { 200: reply } },
    url,
    async handler(request) {
      const outcome = await actAs(app.db, request.account, (trx, account) =>
        act(trx, account, request),
      );
      if (outcome instanceof Problem) throw outcome;
      return show(app.db, outcome);
    },
  });
}

const ownChanges = (app) => [
  {
    url: '/permit-links',
    summary: 'Link to a permit as its holder, or as an employee with its code',
    body: permitLinkSchema,
    async act(trx, account, { body }) {
      const { authCode, displayName, role } = valid(checkPermitLink(body));
      const permit = await requirePermit(trx, body.permitNumber);
      if (role === 'employee') {
        const problem = await tryAuthCode(trx, app, account, permit, authCode);
        if (problem) return problem;
      }
      const name = displayName && { displayName };
      if (name) await updateAccount(trx, account.userId, name);
      const link = role === 'employee' ? linkEmployee : claimAsHolder;
      return link(trx, app.settings, { ...account, ...name }, permit);
    },
  },
  {
    url: '/permit-links/confirm',
    summary: 'Prove a pending link with the code from the letter',
    body: letterCodeSchema,
    async act(trx, account, { body: { code, permitNumber: typed } }) {
      const link = await findHolderLink(trx, account, typed, LIVE.state);
      if (!link) throw new Problem('link_required');
      const isRight = await tryLetterCode(trx, app, link, code);
      return isRight ? link : new Problem('wrong_letter_code');
    },
  },
  {
    url: '/permit-links/:id/letter',
    summary: 'Ask for a new letter for one’s own pending claim',
    params: idParams,
    async act(trx, { userId }, { params }) {
      const claim = await requireLink(trx, params);
      if (claim.userId !== userId) throw new Problem('link_required');
      await askForLetter(trx, claim);
      return claim;
    },
  },
  {
    method: 'DELETE',
    url: '/permit-links/:id',
    summary: 'Withdraw one’s own link; or, as a holder, remove a person',
    description:
      'A person is removed from all of the holder’s permits, in every role, and the codes that they knew are replaced. It takes a linked link (409), and not that of a holder who linked earlier (403). Replies with the caller’s own link.',
    params: idParams,
    async act(trx, account, { params }) {
      const link = await requireLink(trx, params);
      if (link.userId !== account.userId) {
        return removePerson(trx, app.settings, account, link);
      }
      await withdrawOwnLink(trx, app.settings, link);
      return link;
    },
  },
];

const onHeldPermit = (settings, change) => ({
  body: onePermit,
  async act(trx, account, { body }) {
    const link = await requireHolder(trx, account, body.permitNumber);
    await change(trx, settings, link);
    return link;
  },
});

const onClaim = (decide) => ({
  description: 'A claim that is no longer pending is a 409.',
  params: idParams,
  reply: anyLink,
  show: freshView,
  async act(trx, account, { params }) {
    const claim = await requireLink(trx, params);
    const manager = await requireManager(trx, account, claim);
    await decide(trx, account.email, claim, manager);
    return claim;
  },
});

const holdersChanges = ({ settings }) => [
  {
    url: '/permit-links/all',
    summary: 'Link a proved holder to all of that holder’s permits',
    reply: ownLinks,
    show: async (db, { userId }) => ({ items: await ownViews(db, userId) }),
    ...onHeldPermit(settings, claimAll),
  },
  {
    url: '/permit-links/regenerate',
    summary: 'Replace the permit’s code and unlink all its employees',
    ...onHeldPermit(settings, regenerateAuthCode),
  },
  {
    url: '/permit-links/:id/approve',
    summary: 'As a linked holder, approve another account’s claim',
    ...onClaim((trx, actor, claim, { own }) =>
      approveClaim(trx, settings, actor, claim, { by: own, proof: 'holder' }),
    ),
  },
  {
    url: '/permit-links/:id/refuse',
    summary: 'As a linked holder, refuse another account’s claims',
    ...onClaim((trx, actor, claim, { held }) =>
      refuseClaim(trx, settings, actor, claim, held),
    ),
  },
];

export default async function permitLinkRoutes(app) {
  const { db } = app;
  requireSignIn(app, 'Permit links');

  app.get('/permits/:permitNumber', {
    schema: {
      summary: 'The business that a current or legacy permit number belongs to',
      params: onePermit,
      response: { 200: permitPreview },
    },
    handler: ({ params }) => requirePermit(db, params.permitNumber),
  });

  app.get('/permit-links', {
    // The way to the breach of peace form leads through here.
    config: { rateLimit: false },
    schema: {
      summary: 'The account’s links',
      description: 'With format=csv, the employees’ code of each held permit.',
      querystring: z.object({ format: oneOf(['csv']).optional() }),
      response: { 200: ownLinks },
    },
    async handler({ account, query }, reply) {
      const items = await ownViews(db, account.userId);
      if (!query.format) return { items };
      return sendCsv(reply, codesSpreadsheet(items, account.language));
    },
  });

  for (const route of [...ownChanges(app), ...holdersChanges(app)]) {
    addChange(app, route);
  }
}
