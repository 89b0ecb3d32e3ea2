import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

const isOpen = ({ keepNothing }) => !keepNothing;

/**
 * Says so wherever a report has not reached the server. Of a "Keep nothing"
 * report it says nothing, unless that will never go without its reporter.
 */
export default observer(function UnsentNotices() {
  const navigation = useNavigation();
  const { complaints, session } = useStores();
  const { book, draft } = complaints;
  const failed = book.failed.filter(isOpen).length;
  const queued = book.queued.filter(isOpen).length;
  const goTo = (screen, title) => [
    { onPress: () => navigation.navigate(screen), title: t(title) },
  ];

  return (
    <>
      {session.accountStores?.breachDraft.started && (
        <Notice
          actions={goTo('Breach', 'myReports.home.continue')}
          title={t('myReports.home.breach')}
          tone="warning"
        />
      )}
      {failed > 0 && (
        <Notice
          actions={goTo('MyReports', 'myReports.home.seeWhy')}
          title={t('myReports.home.failed', { count: failed })}
          tone="bad"
        />
      )}
      {failed === 0 && book.failed.length > 0 && (
        <Notice
          actions={goTo('MyReports', 'myReports.home.look')}
          title={t('myReports.home.unfinishedTask')}
        />
      )}
      {queued > 0 && (
        <Notice
          icon="schedule"
          title={t('myReports.home.queued', { count: queued })}
        />
      )}
      {draft.started && isOpen(draft.form.values) && (
        <Notice
          actions={goTo('Complaint', 'myReports.home.continue')}
          icon="edit-note"
          title={t('myReports.home.draft')}
        />
      )}
    </>
  );
});
