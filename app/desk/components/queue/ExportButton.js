import { observer } from 'mobx-react';
import { useStores } from '../../../src/shared.js';
import Choices from '../../common/Choices.js';
import AskingButton from '../../common/AskingButton.js';
import { counted } from '../../labels.js';

const OPTIONS = [
  { title: 'Without reporters', value: false },
  {
    detail: 'Adds the names and contact details of those who gave them.',
    title: 'With reporters',
    value: true,
  },
];

export default observer(function ExportButton() {
  const { queue } = useStores();
  return (
    <AskingButton
      question={{
        children: <Choices name="reporter" options={OPTIONS} />,
        send: queue.export,
        text: 'The whole list, as a CSV file. Each export is recorded with your name.',
        title: `Export ${counted(queue.list.total, 'report')}`,
      }}
      disabled={queue.list.total === 0}
      icon="file-download"
    >
      Export
    </AskingButton>
  );
});
