import { fullAddress } from '../../../rules/businesses.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { compose, senderOf } from '../../platform/mail/compose.js';
import { enqueue } from '../../platform/mail/outbox.js';
import { translator } from '../../../rules/messages/translator.js';

/** Queues `write(permit, sender)` once for each address among `links`. */
export async function notify(trx, settings, { links, permitNumber }, write) {
  if (links.length === 0) return;
  const sender = await senderOf(trx, settings);
  const permit = await findPermit(trx, permitNumber);
  for (const email of new Set(links.map((link) => link.email))) {
    await enqueue(trx, compose(sender, email, write(permit, sender)));
  }
}

const notice = (heading, { business, number }, blocks) => ({
  subject: `${heading}: ${business.tradeName}`,
  heading,
  blocks: [
    ...blocks,
    {
      title: 'Permit',
      facts: [
        ['Number', number],
        ['Business', business.tradeName],
        ['Address', fullAddress(business)],
      ],
    },
  ],
});

export const holderLinked = (link) => (permit, sender) =>
  notice('Another permit holder has linked', permit, [
    {
      paragraph:
        'The account below can now file breach of peace reports for this permit, read them, and let employees in.',
    },
    {
      title: 'Account',
      facts: [
        ['E-mail', link.email],
        ['Name, as they typed it', link.displayName || 'None given'],
      ],
    },
    {
      paragraph: `If they do not act for you, write to ${sender.breachChannel} at once and ask for the link to be revoked.`,
    },
  ]);

export const codeGuessedAt = (longCode) => (permit) =>
  notice('Someone is guessing your employee code', permit, [
    {
      paragraph:
        'So many wrong codes were tried for this permit that its 6-character code is paused for up to a day. Employees who are linked stay linked.',
    },
    {
      code: longCode.match(/.{4}/g).join('-'),
      label: 'A new employee can enter this long code instead',
    },
    {
      paragraph:
        'It works until the 6-character code is replaced, so keep this e-mail.',
    },
  ]);

export const employeeUnlinked = (permit, sender) =>
  notice('You are no longer linked', permit, [
    {
      paragraph:
        'You joined this permit with a code that was known to someone who is no longer linked as its holder. Ask the permit holder for the new code, and link again in the app.',
    },
    {
      paragraph: `Until then, report any breach of peace to ${sender.breachChannel}. ${translator()('terms.breachDeadline')}`,
    },
  ]);
