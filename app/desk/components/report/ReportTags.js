import { observer } from 'mobx-react';
import { Tag } from '../../../src/shared.js';
import { reportHref } from '../../stores/RouteStore.js';
import FindingTags from '../business/FindingTags.js';

const TONES = { high: 'warning', urgent: 'urgent' };

/** What to know before reading. */
export default observer(function ReportTags({ report }) {
  const { original, record } = report.file.value;
  const here = report.atPlace.value?.find(({ id }) => id === record.id);
  const tone = TONES[record.priority];
  return (
    <div className="line wraps">
      {tone && <Tag text={record.priorityReason} tone={tone} />}
      {record.unread && <Tag icon="forum" text="Added to" tone="info" />}
      <FindingTags report={here ?? record} />
      {record.trial && <Tag icon="science" text="Trial" tone="plain" />}
      {original && <a href={reportHref(original)}>Open the original</a>}
    </div>
  );
});
