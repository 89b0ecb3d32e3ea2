import { guard, reviewerOf, stillReviewer } from '../people/accounts/guards.js';
import { Problem } from '../platform/problems.js';
import { isServiceToken, serviceOf } from './tokens/serviceTokens.js';

const READS = ['GET', 'HEAD'];

async function identify(db, token, { method }) {
  if (!isServiceToken(token)) return reviewerOf(db, token);
  const service = await serviceOf(db, token);
  if (!service) throw new Problem('sign_in_required');
  if (!service.mayWrite && !READS.includes(method)) {
    throw new Problem('read_only_token');
  }
  return service;
}

/** Lets in reviewers and the agency's service tokens. */
export const requireAgency = guard(identify);

/** The 403 for what a service token may never do. */
export function requirePerson(account) {
  if (account.isService) throw new Problem('reviewer_required');
}

/** Who the history and the audit record say it was. */
export const actorOf = (account) =>
  account.isService ? `token:${account.name}` : account.email;

/** A right may have been taken away while the request's body was arriving. */
export async function confirmWriter({ account, method, server }) {
  if (READS.includes(method)) return;
  if (!account.isService) await stillReviewer(server.db, account);
  else await identify(server.db, account.token, { method });
}
