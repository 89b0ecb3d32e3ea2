import { recordBlocks } from '../../../../rules/breachRecord.js';
import { translator } from '../../../../rules/messages/translator.js';
import { TRIAL_NOTICE } from '../../../../rules/regulator.js';
import { currentLanguage, t } from '../../i18n.js';
import { reportTag } from '../statusTags.js';

/** The whole record, to be read, shared and printed. */
export default function recordDocument(report) {
  const count = report.addenda.length;
  return {
    blocks: recordBlocks(report, translator(currentLanguage())),
    heading: `${t('breach.record.name')} ${report.refCode}`,
    lines: [
      t(report.trial ? TRIAL_NOTICE : 'breach.record.authorized'),
      `${t('breach.record.status')}: ${reportTag(report.status).text}`,
      count > 0 && t('breach.addendum.count', { count }),
    ].filter(Boolean),
  };
}
