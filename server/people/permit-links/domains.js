import punycode from 'punycode.js';
import * as z from 'zod';
import { tidyCode } from '../../../rules/typedText.js';
import { domainOf } from '../../platform/emailAddresses.js';
import { isKnownHolder } from '../../directory/licenses/queries.js';
import { Problem } from '../../platform/problems.js';
import { audit } from '../../platform/audit.js';
import { deleteDomain, recordedDomain, saveDomain } from './domainQueries.js';
import { isPublicDomain } from './publicDomains.js';
import { findLinks } from './queries.js';
import { withdrawLink } from './revocation.js';

const BAD_DOMAIN =
  'Enter the part of an e-mail address after the @, like example.com.';

// It is kept in ASCII, as in an e-mail address, so no letter can pose as another.
export const domainSchema = z
  .string(BAD_DOMAIN)
  .overwrite((text) => tidyCode(text).toLowerCase().replace(/^@/, ''))
  .max(253, { abort: true, error: BAD_DOMAIN })
  .overwrite(punycode.toASCII)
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
  await audit(trx, reviewer.email, 'domain_recorded', holderId, { domain });
}

/** Takes a domain back, and revokes the links that it made. */
export async function withdrawDomain(trx, settings, reviewer, holderId) {
  const domain = await recordedDomain(trx, holderId);
  if (!domain) {
    throw new Problem('not_found', { title: 'That holder has no domain.' });
  }
  await deleteDomain(trx, holderId);
  await audit(trx, reviewer.email, 'domain_withdrawn', holderId, { domain });
  const byDomain = { proof: 'domain', provedFor: holderId, state: 'linked' };
  for (const link of await findLinks(trx, byDomain)) {
    if (domainOf(link.email) === domain) {
      await withdrawLink(trx, settings, reviewer.email, link, 'reviewer');
    }
  }
  return domain;
}
