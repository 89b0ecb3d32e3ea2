import { premisesBlock } from '../../../rules/breachRecord.js';
import { translator } from '../../../rules/messages/translator.js';
import { findLinks } from '../../people/permit-links/queries.js';
import { compose, senderOf } from '../../platform/mail/compose.js';
import { enqueue } from '../../platform/mail/outbox.js';
import { eventsOf } from '../history/queries.js';
import { findReport } from './queries.js';
import { outcomeOf } from './record.js';

/**
 * E-mails a report's filer and its holders, those of them who are still linked.
 * `news` is `message`, for a question from the agency, or `closed`.
 */
export async function tellFiler(trx, settings, reportId, news) {
  const report = await findReport(trx, reportId);
  if (!report.ofCurrentHolder) return;
  const { permitNumber, refCode, tradeName } = report;
  const readers = (
    await findLinks(trx, { permitNumber, state: 'linked' })
  ).filter(({ role, userId }) => role === 'holder' || userId === report.userId);
  const outcome =
    news === 'closed' && outcomeOf(await eventsOf(trx, 'breach', [reportId]));
  const sender = await senderOf(trx, settings);
  for (const { email, language } of readers) {
    const t = translator(language);
    const heading = t(`breachMail.${news}.heading`, { refCode });
    const content = {
      blocks: [
        { code: refCode, label: t('common.referenceCode') },
        ...(outcome ? [{ paragraph: t(`breach.outcomes.${outcome}`) }] : []),
        { paragraph: t(`breachMail.${news}.text`) },
        premisesBlock(report, t),
      ],
      heading,
      language,
      subject: `${heading}: ${tradeName}`,
    };
    await enqueue(trx, compose(sender, email, content), { reportId });
  }
}
