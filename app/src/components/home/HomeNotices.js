import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import Notice from '../../common/Notice.js';
import { whenInFront } from '../../device/foreground.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import { bestEffort } from '../../stores/StorageStore.js';
import DraftNotice from '../reports/DraftNotice.js';
import TrialNotice from '../TrialNotice.js';
import UnsavedNotice from '../UnsavedNotice.js';

const isOrdinary = ({ keepNothing }) => !keepNothing;

/**
 * Says so wherever a report has not reached the server. Of a "Keep nothing"
 * report it says nothing, unless that will never go without its reporter.
 */
export default observer(function HomeNotices() {
  const navigation = useNavigation();
  const { complaints, session } = useStores();
  const { draft, filed, outbox } = complaints;
  const failed = outbox.failed.filter(isOrdinary).length;
  const queued = outbox.queued.filter(isOrdinary).length;
  const goTo = (screen, title) => [
    { onPress: () => navigation.navigate(screen), title: t(title) },
  ];

  // For the dot on My Reports. Not on coming back from a screen, whose requests may have been signed in.
  useEffect(
    () =>
      whenInFront(() => navigation.isFocused() && bestEffort(filed.refresh())),
    [filed, navigation],
  );

  return (
    <>
      {session.breachDraft.started && !session.breachDraft.state.filedAs && (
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
      {failed === 0 && outbox.failed.length > 0 && (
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
      <DraftNotice />
      <UnsavedNotice draft={draft} />
      <TrialNotice />
    </>
  );
});
