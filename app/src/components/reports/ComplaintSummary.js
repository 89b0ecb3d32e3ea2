import { displayName } from '../../../../rules/licensedNames.js';
import BodyText from '../../common/BodyText.js';
import Tag from '../../common/Tag.js';
import WrappingRow from '../../common/WrappingRow.js';
import { formatMoment, joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { reportTag } from '../statusTags.js';

/** The place that a saved report is about, or what stands for it. */
export function titleOf(entry) {
  const { businessId, place, removedTooLate, status } = entry;
  if (entry.keepNothing) return t('myReports.private');
  if (entry.isEarlierVersion) return t('myReports.earlierVersion.label');
  if (removedTooLate || status === 'cancelling') return t('myReports.removed');
  if (businessId) return displayName(place);
  return place ?? t('myReports.addedByCode');
}

export function tagOf({ lost, status }) {
  if (lost) return { text: t('myReports.lost.tag'), tone: 'bad' };
  return status === 'cancelling'
    ? { icon: 'schedule', text: t('myReports.cancelling.tag'), tone: 'warning' }
    : reportTag(status);
}

/** Where, what and when, and the status. `children` are further tags. */
export default function ComplaintSummary({ children, entry, heading }) {
  const { anonymous, category, createdAt, place } = entry;
  const what = joined(
    [
      category && t(`terms.categories.${category}`),
      anonymous && place && t('myReports.anonymous'),
    ],
    ' · ',
  );
  // A code without its key tells neither who filed the report nor when.
  const caption = joined(
    [what, anonymous !== undefined && formatMoment(createdAt)],
    '\n',
  );
  return (
    <>
      <BodyText heading={heading} kind="subtitle">
        {titleOf(entry)}
      </BodyText>
      {caption !== '' && <BodyText kind="caption">{caption}</BodyText>}
      <WrappingRow>
        <Tag {...tagOf(entry)} />
        {children}
        {entry.trial && <Tag text={t('myReports.trial')} tone="warning" />}
      </WrappingRow>
    </>
  );
}
