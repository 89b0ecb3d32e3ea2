import { observer } from 'mobx-react';
import TaskButton from '../common/TaskButton.js';

const QUESTION = {
  no: 'Keep it',
  text: 'What you have entered will be deleted from this device.',
  title: 'Discard this report?',
  yes: 'Discard',
};

export default observer(function DiscardButton({ draft }) {
  if (!draft.started) return null;
  return (
    <TaskButton
      icon="delete-outline"
      look="text"
      question={QUESTION}
      task={draft.discard}
      title="Discard this report"
    />
  );
});
