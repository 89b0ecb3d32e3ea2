import { observer } from 'mobx-react';
import TaskButton from '../common/TaskButton.js';
import { t } from '../i18n.js';

export default observer(function DiscardButton({ draft }) {
  if (!draft.started) return null;
  return (
    <TaskButton
      icon="delete-outline"
      look="text"
      question={{
        no: t('complaint.discard.no'),
        text: t('complaint.discard.text'),
        title: t('complaint.discard.title'),
        yes: t('complaint.discard.yes'),
      }}
      task={draft.discard}
      title={t('complaint.discard.button')}
    />
  );
});
