import { observer } from 'mobx-react';
import { useStores } from '../../../src/shared.js';
import AskingButton from '../../common/AskingButton.js';
import { counted } from '../../labels.js';

export default observer(function LettersButton() {
  const { claims } = useStores();
  const due = claims.list.result.value?.lettersDue ?? 0;
  return (
    <AskingButton
      disabled={due === 0}
      icon="print"
      look="solid"
      question={{
        send: () => claims.issueLetters(),
        submitTitle: 'Issue and print',
        text: 'Each gets its code now. Print on letter paper, on one side and at actual size, and fold in three for a No. 10 window envelope.',
        title: `Issue ${counted(due, 'letter')}?`,
      }}
    >
      {due > 0 ? `Print ${counted(due, 'waiting letter')}` : 'No letters wait'}
    </AskingButton>
  );
});
