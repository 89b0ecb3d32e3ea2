import { observer } from 'mobx-react';
import ActionButton from '../../common/ActionButton.js';
import WrappingRow from '../../common/WrappingRow.js';
import Outcome from '../../common/Outcome.js';
import Tag from '../../common/Tag.js';
import { useStores } from '../../stores/context.js';
import ReferenceCode from '../ReferenceCode.js';
import { EARLIER_VERSION, whyUnsent } from './whyUnsent.js';
import { reportTag } from '../statusTags.js';

export default observer(function ComplaintOutcome({ entry, onRepair }) {
  const { queue } = useStores().complaints;

  if (entry.refCode) {
    return (
      <Outcome
        icon="check"
        text={
          entry.unsent
            ? EARLIER_VERSION
            : `Your report about ${entry.place} was filed${entry.anonymous ? ' anonymously' : ''}. Follow it in My Reports on this device.`
        }
        title={entry.unsent ? 'Already filed' : 'Report submitted'}
        tone="good"
      >
        <ReferenceCode code={entry.refCode} />
      </Outcome>
    );
  }
  const failed = entry.status === 'failed';
  return (
    <Outcome
      {...whyUnsent(entry, queue.setbacks.get(entry.id))}
      icon={failed ? 'error-outline' : 'schedule-send'}
      tone={failed ? 'bad' : 'warning'}
    >
      <WrappingRow>
        <Tag {...reportTag(entry.status)} />
      </WrappingRow>
      {failed && <ActionButton onPress={onRepair} title="Fix and resend" />}
    </Outcome>
  );
});
