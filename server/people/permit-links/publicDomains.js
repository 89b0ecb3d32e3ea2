import providers from 'email-providers';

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
export const isPublicDomain = (domain) =>
  domain
    .split('.')
    .some((_, start, labels) => PUBLIC.has(labels.slice(start).join('.')));
