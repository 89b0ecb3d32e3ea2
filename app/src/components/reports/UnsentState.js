import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import TaskButton from '../../common/TaskButton.js';
import { useStores } from '../../stores/context.js';
import useComplaintOpener from '../complaint/useComplaintOpener.js';
import { EARLIER_VERSION, whyUnsent } from '../complaint/whyUnsent.js';

/** Why a complaint's text is still on the device, and what to do about it. */
export default observer(function UnsentState({ entry }) {
  const { queue } = useStores().complaints;
  const complaint = useComplaintOpener();

  if (entry.refCode) {
    return (
      <>
        <Notice text={EARLIER_VERSION} tone="warning" />
        <TaskButton
          task={() => queue.fileAsNew(entry)}
          title="File the changed version too"
        />
      </>
    );
  }
  const failed = entry.status === 'failed';
  return (
    <Notice
      {...whyUnsent(entry, queue.setbacks.get(entry.id))}
      actions={[
        failed && {
          onPress: () => complaint.repair(entry.id),
          title: 'Fix and resend',
        },
      ]}
      icon={failed ? 'error' : 'schedule-send'}
      tone={failed ? 'bad' : 'warning'}
    />
  );
});
