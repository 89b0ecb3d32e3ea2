import { fullAddress } from '../../../rules/businesses.js';
import { translator } from '../../../rules/messages/translator.js';
import { findPermits } from '../../directory/licenses/queries.js';
import { compose, senderOf } from '../../platform/mail/compose.js';
import { enqueue } from '../../platform/mail/outbox.js';
import { permitsOf } from './authCodes.js';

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
