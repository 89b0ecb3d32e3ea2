import providers from 'email-providers';
import punycode from 'punycode.js';
import * as z from 'zod';
import { tidyCode } from '../../../rules/typedText.js';
import { domainOf } from '../../platform/emailAddresses.js';
import { isKnownHolder } from '../../directory/licenses/queries.js';
import { Problem } from '../../platform/problems.js';
import { audit } from '../../platform/audit.js';
import * as queries from './queries.js';
import { endAccess } from './removal.js';

// Newer providers, forwarding services and Texas carriers that the list lacks.
const UNLISTED = `
  addy.io anonaddy.com anonaddy.me centurylink.net consolidated.net duck.com
  fastmail.com frontier.com grandecom.net gvtc.com mailbox.org mailfence.com
  mozmail.com myyahoo.com optimum.net passinbox.com passmail.net posteo.net
  protonmail.ch simplelogin.com slmail.me spectrum.net startmail.com
  suddenlink.net tuta.com tuta.io tutamail.com tutanota.com twc.com
  windstream.net xfinity.com zohomail.com`;

const PUBLIC = new Set([...providers, ...UNLISTED.trim().split(/\s+/)]);
// Reserved for examples. Nobody can get an address there.
for (const end of ['com', 'net', 'org']) PUBLIC.delete(`example.${end}`);

/** Whether anyone can get an address at `domain`, or at one above it. */
const isPublicDomain = (domain) =>
  domain
    .split('.')
    .some((_, start, labels) => PUBLIC.has(labels.slice(start).join('.')));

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

/**
 * Lets the domain link one account, even if it has linked one before. Whoever an
 * earlier domain linked stays linked.
 */
export async function recordDomain(trx, reviewer, holderId, domain) {
  if (!(await isKnownHolder(trx, holderId))) {
    throw new Problem('not_found', { title: 'No permit holder has that id.' });
  }
  const earlier = await queries.findDomain(trx, holderId);
  const demo = earlier?.domain === domain ? earlier.demo : 0;
  await queries.deleteDomain(trx, holderId);
  await queries.addDomain(trx, { demo, domain, holderId });
  await audit(trx, reviewer.email, 'domain_recorded', holderId, { domain });
}

/** Takes a domain back, and revokes whoever it linked. */
export async function withdrawDomain(trx, settings, reviewer, holderId) {
  const domain = (await queries.findDomain(trx, holderId))?.domain;
  if (!domain) {
    throw new Problem('not_found', { title: 'That holder has no domain.' });
  }
  await queries.deleteDomain(trx, holderId);
  await audit(trx, reviewer.email, 'domain_withdrawn', holderId, { domain });
  const byDomain = { proof: 'domain', provedFor: holderId, state: 'linked' };
  const links = (await queries.findLinks(trx, byDomain)).filter(
    ({ email }) => domainOf(email) === domain,
  );
  const oneEach = new Map(links.map((link) => [link.userId, link]));
  for (const link of oneEach.values()) {
    await endAccess(trx, settings, reviewer.email, link);
  }
  return domain;
}
