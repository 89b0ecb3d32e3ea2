import BodyText from '../../common/BodyText.js';
import Tag from '../../common/Tag.js';
import WrappingRow from '../../common/WrappingRow.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { summaryOf } from './wordsOf.js';

/** Where, what and when, and the status. `children` are further tags. */
export default function ComplaintSummary({ children, entry, heading }) {
  const { place, tag, what, when } = summaryOf(entry);
  return (
    <>
      <BodyText heading={heading} kind="subtitle">
        {place}
      </BodyText>
      <BodyText kind="caption">{joined([what, when], '\n')}</BodyText>
      <WrappingRow>
        <Tag {...tag} />
        {children}
        {entry.trial && <Tag text={t('myReports.trial')} tone="warning" />}
      </WrappingRow>
    </>
  );
}
