import { useNavigation } from '@react-navigation/native';
import Notice from '../../common/Notice.js';
import TaskButton from '../../common/TaskButton.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

const wordsFor = (name, params) => ({
  text: t(`myReports.${name}.text`, params),
  title: t(`myReports.${name}.title`, params),
});

/** Whatever went otherwise than the reporter meant, once a complaint has left the queue. */
export default function ReportNotices({ entry }) {
  const navigation = useNavigation();
  const { queue } = useStores().complaints;
  const { businessId, photosLost, place, refCode, status, unsent } = entry;
  const again = {
    onPress: () =>
      navigation.navigate(
        'Complaint',
        businessId ? { businessId } : { placeName: place },
      ),
    title: t('myReports.lost.again'),
  };

  return (
    <>
      {status === 'cancelling' && (
        <Notice {...wordsFor('cancelling')} icon="schedule" tone="warning" />
      )}
      {entry.removedTooLate && (
        <Notice {...wordsFor('tooLate')} tone="warning" />
      )}
      {entry.lost && (
        <Notice {...wordsFor('lost')} actions={[again]} tone="bad" />
      )}
      {photosLost > 0 && (
        <Notice
          {...wordsFor('photosLost', { count: photosLost })}
          live
          tone="warning"
        />
      )}
      {refCode && unsent && (
        <>
          <Notice text={t('myReports.earlierVersion')} tone="warning" />
          <TaskButton
            task={() => queue.fileAsNew(entry)}
            title={t('myReports.fileChanged')}
          />
        </>
      )}
    </>
  );
}
