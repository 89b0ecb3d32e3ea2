import { sql } from 'kysely';
import {
  guard,
  requireSupervisor,
  reviewerOf,
  tokenOf,
} from '../people/accounts/guards.js';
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

/** The caller with the rights that they have by now, or the 401 or 403. */
export const currentAccount = (request) =>
  identify(request.server.db, tokenOf(request), request);

/** A right may have been taken away while the request's body was arriving. */
export async function confirmWriter(request) {
  if (READS.includes(request.method)) return;
  request.account = await currentAccount(request);
}

/** The 403 for what a service token may never do. */
export function requirePerson(account) {
  if (account.isService) throw new Problem('reviewer_required');
}

export { requireSupervisor };

/**
 * Which reports an account may see: conditions on `cases`, of which such a report
 * meets exactly one, each with its index. Whatever reads or changes a report for an
 * account goes through this. Supervisors and service tokens have no counties, and
 * so see all.
 */
export function scopeOf({ counties, email }) {
  if (counties.length === 0) return [{ where: sql`1 = 1` }];
  const own = sql.join(counties);
  const index = 'cases_by_county_and_status';
  return [
    { index, where: sql`cases.county in (${own})` },
    { index, where: sql`cases.county is null` },
    {
      index: 'cases_by_assignee',
      where: sql`lower(cases.assignee) = ${email} and cases.county not in (${own})`,
    },
  ];
}

/** Who the history and the audit record say it was. */
export const actorOf = (account) =>
  account.isService ? `token:${account.name}` : account.email;
