import Copy from '../../common/Copy.js';
import Line from '../../common/Line.js';
import Tag from '../../common/Tag.js';
import { REPORT_TAGS } from '../wording.js';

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
      <Line spread>
        <Copy kind="subtitle" selectable>
          {refCode ?? 'No code yet'}
        </Copy>
        <Tag {...(REPORT_TAGS[status] ?? { text: status, tone: 'plain' })} />
      </Line>
      <Copy kind="label">{place}</Copy>
      <Copy kind="caption">{`${what}\n${when}`}</Copy>
      {trial && <Tag text="Trial: reached no regulator" tone="warning" />}
    </>
  );
}
