import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { useStores } from '../../stores/context.js';
import NotFiledNotice from './NotFiledNotice.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';

/** The one thing that the person at the form most needs to know. */
export default observer(function BreachNotices({ draft, onFiled }) {
  const { server } = useStores();
  const { failure, form } = draft;

  if (server.unreachable) {
    return (
      <NotFiledNotice
        actions={[
          {
            busy: server.checking,
            onPress: server.check,
            title: 'Check again',
          },
        ]}
        icon="cloud-off"
        reason="This report needs a connection. What you type is kept."
        title="No connection"
        tone="bad"
      />
    );
  }
  if (failure?.code === 'id_reused') {
    const fileAsNew = async () => {
      const receipt = await draft.fileAsNew();
      if (receipt) onFiled(receipt);
    };
    return (
      <Notice
        actions={[{ onPress: fileAsNew, title: 'File this version too' }]}
        text={joined(
          [
            failure.problem.refCode &&
              `Its reference code is ${failure.problem.refCode}.`,
            'Your later changes were not sent.',
          ],
          ' ',
        )}
        title={failure.message}
        tone="bad"
      />
    );
  }
  if (failure?.refused)
    return <NotFiledNotice title={failure.message} tone="bad" />;
  if (draft.unconfirmed && !form.submitting)
    return <NotFiledNotice title="Not confirmed" tone="bad" />;
  if (draft.link && draft.link.permitStatus !== 'active') {
    return (
      <NotFiledNotice
        reason={`The state’s file lists this permit as ${draft.link.permitStatus}, so a report for it will be refused.`}
      />
    );
  }
  return (
    <Notice icon="timer" text={t('terms.breachDeadline')} title="Deadline" />
  );
});
