import * as z from 'zod';
import { domainOf } from '../../platform/emailAddresses.js';
import { isKnownHolder } from '../../directory/licenses/queries.js';
import { Problem } from '../../platform/problems.js';
import { audit } from '../../platform/audit.js';
import { deleteDomain, recordedDomain, saveDomain } from './domainQueries.js';
import { isPublicDomain } from './publicDomains.js';
import { findLinks } from './queries.js';
import { withdrawLink } from './revocation.js';

const BAD_DOMAIN =
  'Enter the part of an e-mail address after the @, in plain letters, like example.com.';

// Only ASCII passes, as in an e-mail address, so no letter can pose as another.
export const domainSchema = z
  .string(BAD_DOMAIN)
  .trim()
  .toLowerCase()
  .overwrite((text) => text.replace(/^@/, ''))
  .max(253, { abort: true, error: BAD_DOMAIN })
  .regex(z.regexes.domain, BAD_DOMAIN)
  .refine(
    (domain) => !isPublicDomain(domain),
    'Anyone can get an address at that domain, so it proves nothing.',
  );

/** Replaces any earlier domain. Those who linked by that one stay linked. */
export async function recordDomain(trx, reviewer, holderId, domain) {
  if (!(await isKnownHolder(trx, holderId))) {
    throw new Problem('not_found', { title: 'No permit holder has that id.' });
  }
  await saveDomain(trx, holderId, domain);
  await audit(trx, reviewer.email, 'domain_recorded', holderId, domain);
}

/** Takes a domain back, and revokes the links that it made. */
export async function withdrawDomain(trx, settings, reviewer, holderId) {
  const domain = await recordedDomain(trx, holderId);
  if (!domain) {
    throw new Problem('not_found', { title: 'That holder has no domain.' });
  }
  await deleteDomain(trx, holderId);
  await audit(trx, reviewer.email, 'domain_withdrawn', holderId, domain);
  const cause = { actor: reviewer.email, reason: `${domain} was withdrawn` };
  const byDomain = { holderId, proof: 'domain', state: 'linked' };
  for (const link of await findLinks(trx, byDomain)) {
    if (domainOf(link.email) === domain) {
      await withdrawLink(trx, settings, link, cause);
    }
  }
  return domain;
}
