import { observer } from 'mobx-react';
import TaskButton from '../../common/TaskButton.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import { titleOf } from './ComplaintSummary.js';

function stageOf({ kind, lost, refCode, status }, unsentAdditions) {
  if (kind === 'addition') return 'addition';
  if (lost || status === 'cancelling') return lost ? 'lost' : 'cancelling';
  if (unsentAdditions.length > 0) return 'filedWithAddition';
  return refCode ? 'filed' : 'unsent';
}

function labelOf(entry) {
  const { keepNothing, place, refCode } = entry;
  if (refCode && !keepNothing) return t('myReports.remove.code', { refCode });
  return place && t('myReports.remove.place', { place: titleOf(entry) });
}

export default observer(function RemoveButton({ entry, onRemoved }) {
  const { complaints } = useStores();
  const stage = stageOf(entry, complaints.saved.additionsTo(entry.id));

  // Keyed, so that the question closes if the report is filed while it is asked.
  return (
    <TaskButton
      icon="delete-outline"
      key={stage}
      label={labelOf(entry)}
      look="text"
      question={{
        text: t(`myReports.remove.warnings.${stage}`),
        title: t('myReports.remove.question'),
        yes: t('myReports.remove.yes'),
      }}
      task={() => complaints.remove(entry).then(onRemoved)}
      title={t('common.remove')}
    />
  );
});
