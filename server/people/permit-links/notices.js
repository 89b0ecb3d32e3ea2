import { fullAddress } from '../../../rules/businesses.js';
import { translator } from '../../../rules/messages/translator.js';
import { findPermits } from '../../directory/licenses/queries.js';
import { compose, senderOf } from '../../platform/mail/compose.js';
import { enqueue } from '../../platform/mail/outbox.js';
import { permitsOf } from './access.js';

const PERMITS_NAMED = 10;

function permitBlocks(t, permits, count) {
  const facts = permits.map(({ business, number }) => [
    number,
    `${business.tradeName}, ${fullAddress(business)}`,
  ]);
  const more = count - permits.length;
  return [
    { facts, title: t('linkMail.permits', { count }) },
    ...(more > 0 ? [{ paragraph: t('linkMail.more', { count: more }) }] : []),
  ];
}

/**
 * Queues one e-mail for each account among `links`, in its language, which names
 * its permits among them. `write(t, link, sender)` gives `{ heading, blocks }`.
 */
export async function notify(trx, settings, links, write) {
  if (links.length === 0) return;
  const sender = await senderOf(trx, settings);
  for (const userId of new Set(links.map((link) => link.userId))) {
    const own = links.filter((link) => link.userId === userId);
    const [{ email, language }] = own;
    const t = translator(language);
    const numbers = permitsOf(own);
    const named = await findPermits(trx, numbers.slice(0, PERMITS_NAMED));
    const permits = [...named.values()];
    const { blocks, heading } = write(t, own[0], sender);
    const content = {
      blocks: [...blocks, ...permitBlocks(t, permits, numbers.length)],
      heading,
      language,
      subject: `${heading}: ${permits[0].business.tradeName}`,
    };
    await enqueue(trx, compose(sender, email, content));
  }
}

// Someone else's address stays in plain letters, so that none can pose as another.
const accountBlock = (t, { displayName, email }) => ({
  title: t('linkMail.account'),
  facts: [
    [t('common.email'), email],
    [t('linkMail.typedName'), displayName || t('linkMail.noName')],
  ],
});

export const holderLinked = (newcomer) => (t, link, sender) => ({
  heading: t('linkMail.holderLinked.heading'),
  blocks: [
    { paragraph: t('linkMail.holderLinked.text') },
    accountBlock(t, newcomer),
    { paragraph: t('linkMail.holderLinked.ifNot', sender) },
  ],
});

export const holderAsked = (claim) => (t) => ({
  heading: t('linkMail.holderAsked.heading'),
  blocks: [
    { paragraph: t('linkMail.holderAsked.text') },
    accountBlock(t, claim),
  ],
});

export const employeeLinked = (employee) => (t) => ({
  heading: t('linkMail.employeeLinked.heading'),
  blocks: [
    { paragraph: t('linkMail.employeeLinked.text') },
    accountBlock(t, employee),
  ],
});

export const codeReplaced = (t) => ({
  heading: t('linkMail.codeReplaced.heading'),
  blocks: [{ paragraph: t('linkMail.codeReplaced.text') }],
});

export const permitSuspended = (t, link, sender) => ({
  heading: t('linkMail.suspended.heading'),
  blocks: [
    { paragraph: t('linkMail.suspended.text') },
    { paragraph: t('linkMail.otherChannel', sender) },
  ],
});

export const claimApproved = (t) => ({
  heading: t('linkMail.approved.heading'),
  blocks: [{ paragraph: t('linkMail.approved.text') }],
});

export const linkEnded = (t, { reason, state }, sender) => ({
  heading: t(state === 'pending' ? 'linkMail.refused' : 'linkMail.unlinked'),
  blocks: [
    { paragraph: t(`links.revokedFor.${reason}`) },
    { paragraph: t('linkMail.otherChannel', sender) },
    { paragraph: t('terms.breachDeadline') },
  ],
});

export const codeGuessedAt = (longCode) => (t) => ({
  heading: t('linkMail.guessing.heading'),
  blocks: [
    { paragraph: t('linkMail.guessing.text') },
    {
      code: longCode.match(/.{4}/g).join('-'),
      label: t('linkMail.guessing.longCode'),
    },
    { paragraph: t('linkMail.guessing.keep') },
  ],
});
