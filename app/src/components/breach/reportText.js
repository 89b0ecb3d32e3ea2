// A filed report in words, for its screen, to share and to print.
import { recordBlocks } from '../../../../rules/breachRecord.js';
import { translator } from '../../../../rules/messages/translator.js';
import { TRIAL_NOTICE } from '../../../../rules/regulator.js';
import { currentLocale, joined } from '../../formats.js';
import { currentLanguage, t } from '../../i18n.js';
import { reportTag } from '../statusTags.js';

const TIME = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' };
const DAY = { day: 'numeric', month: 'short', year: 'numeric' };

/** "Due by Tue 2:10 AM CST (Jan 12, 2027)". */
export function dueBy({ dueAt, timeZone }) {
  const written = (parts) =>
    new Date(dueAt)
      .toLocaleString(currentLocale(), { ...parts, timeZone })
      .replace(/\s/g, ' ');
  return t('breach.deadline.dueBy', {
    day: written(DAY).replaceAll(' ', '\u00a0'),
    time: written(TIME),
    weekday: written({ weekday: 'short' }),
  });
}

function statementOf({ trial, userId }) {
  if (trial) return TRIAL_NOTICE;
  return userId ? 'breach.record.authorized' : 'breach.record.entered';
}

export function recordDocument(report) {
  const count = report.addenda.length;
  return {
    blocks: recordBlocks(report, translator(currentLanguage())),
    heading: `${t('breach.record.name')} ${report.refCode}`,
    lines: [
      t(statementOf(report)),
      `${t('breach.record.status')}: ${reportTag(report.status).text}`,
      count > 0 && t('breach.addendum.count', { count }),
    ].filter(Boolean),
  };
}

const blockText = ({ facts, quotation, title }) =>
  [
    title.toUpperCase(),
    ...(facts?.map(([label, value]) => `${label}: ${value}`) ?? [quotation]),
  ].join('\n');

/** A document of rules/breachRecord.js's blocks, as text to share or to mail. */
export const plainText = ({ blocks, heading, lines = [] }) =>
  joined([heading, lines.join('\n'), ...blocks.map(blockText)], '\n\n');
