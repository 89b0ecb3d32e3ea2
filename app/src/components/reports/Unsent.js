import { observer } from 'mobx-react';
import { StyleSheet } from 'react-native';
import { COMPLAINTS_PER_DEVICE_PER_DAY } from '../../../../rules/complaints.js';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import useWhileShown from '../../common/form/useWhileShown.js';
import Notice from '../../common/Notice.js';
import Outcome from '../../common/Outcome.js';
import Tag from '../../common/Tag.js';
import TaskButton from '../../common/TaskButton.js';
import WrappingRow from '../../common/WrappingRow.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { mayHaveArrived } from '../../stores/complaints/Outbox.js';
import { useStores } from '../../stores/context.js';
import { reportTag } from '../statusTags.js';
import useOpenForm from './useOpenForm.js';

const styles = StyleSheet.create({
  actions: { marginTop: 6 },
});

const CANNOT_GO_AS_IT_IS = ['edited', 'refused', 'tooLarge'];
const WORTH_RETRYING = ['device', 'server', 'slow', 'tooLarge'];

function reasonOf(entry, sender) {
  if (entry.status === 'failed') {
    return Object.keys(entry.errors).length > 0 ? 'refused' : 'edited';
  }
  if (sender.isKeptApart(entry)) return 'keptApart';
  return sender.reasonFor(entry.id) ?? 'sending';
}

const EditButton = observer(function EditButton({ entry, isRefused }) {
  const { complaints, toast } = useStores();
  const openForm = useOpenForm();
  const whileShown = useWhileShown();
  const { id, reportId } = entry;

  async function open(isWithdrawn) {
    if (!isWithdrawn) return toast.show('myReports.tooLateToEdit');
    await complaints.edit(id);
    return openForm(reportId && { reportId });
  }

  const question = {
    text: t('myReports.replaceDraft.text'),
    title: t('complaint.unfinished.title'),
    yes: t('myReports.replaceDraft.yes'),
  };
  return (
    <TaskButton
      icon="edit"
      question={complaints.draftFor(entry).started ? question : undefined}
      task={() => complaints.outbox.withdraw(id).then(whileShown(open))}
      title={t(isRefused ? 'myReports.fix' : 'myReports.edit')}
    />
  );
});

const Actions = observer(function Actions({ entry, reason }) {
  const { outbox, saved } = useStores().complaints;
  const { followUpKey, id, keepNothing, reportId, unsent } = entry;
  const mayEdit =
    // The form would show a private report to whoever holds the phone.
    (!keepNothing || CANNOT_GO_AS_IT_IS.includes(reason)) &&
    (!reportId || (saved.byId.has(reportId) && !mayHaveArrived(entry)));
  // Photos can follow only with a key, and only if something goes before them.
  const maySplit =
    reason === 'noRoom' && Boolean(followUpKey ?? unsent.fields.text);

  return (
    <WrappingRow style={styles.actions}>
      {maySplit && (
        <TaskButton
          task={() => outbox.sendWithoutPhotos(id)}
          title={t('myReports.sendWithoutPhotos')}
        />
      )}
      {(reason === 'keptApart' || WORTH_RETRYING.includes(reason)) && (
        <ActionButton
          busy={outbox.sender.attempts.has(id)}
          look="outline"
          onPress={() => outbox.sender.sendNow(id)}
          title={t(
            reason === 'keptApart' ? 'myReports.sendNow' : 'common.tryAgain',
          )}
        />
      )}
      {mayEdit && <EditButton entry={entry} isRefused={reason === 'refused'} />}
    </WrappingRow>
  );
});

/** Why the server does not have a report or an addition yet, and what can be done. A notice, unless it `fillsPage`. */
export default observer(function Unsent({ entry, fillsPage }) {
  const { complaints, storage } = useStores();
  const reason = reasonOf(entry, complaints.outbox.sender);
  const failed = entry.status === 'failed';
  const isSaved = !failed && !storage.isBlocked && reason !== 'device';
  const why = t(`myReports.unsent.${reason}.text`, {
    max: COMPLAINTS_PER_DEVICE_PER_DAY,
    problems: Object.values(entry.errors ?? {})
      .map((problem) => t(problem))
      .join(' '),
  });
  const actions = <Actions entry={entry} reason={reason} />;
  const props = {
    icon: failed ? 'error-outline' : 'schedule-send',
    text: joined([isSaved && t('myReports.unsent.saved'), why], ' '),
    title: t(`myReports.unsent.${reason}.title`),
    tone: failed ? 'bad' : 'warning',
  };

  if (!fillsPage) return <Notice {...props}>{actions}</Notice>;
  return (
    <Outcome {...props}>
      <WrappingRow>
        <Tag {...reportTag(entry.status)} />
      </WrappingRow>
      {entry.keepNothing && (
        <BodyText kind="note">{t('myReports.privateWaiting')}</BodyText>
      )}
      {actions}
    </Outcome>
  );
});
