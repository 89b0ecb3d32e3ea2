import BodyText from '../../common/BodyText.js';
import WrappingRow from '../../common/WrappingRow.js';
import Tag from '../../common/Tag.js';
import { t } from '../../i18n.js';
import { reportTag } from '../statusTags.js';

/** The lines that every listed report has. */
export default function ReportSummary({
  place,
  refCode,
  status,
  trial,
  what,
  when,
}) {
  return (
    <>
      <WrappingRow spread>
        <BodyText kind="subtitle" selectable>
          {refCode ?? t('myReports.noCode')}
        </BodyText>
        <Tag {...reportTag(status)} />
      </WrappingRow>
      <BodyText kind="label">{place}</BodyText>
      <BodyText kind="caption">{`${what}\n${when}`}</BodyText>
      {trial && <Tag text={t('myReports.trial')} tone="warning" />}
    </>
  );
}
