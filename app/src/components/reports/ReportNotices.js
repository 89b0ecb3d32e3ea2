import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import useOpenForm from './useOpenForm.js';

const notice = (name, params) => ({
  text: t(`myReports.${name}.text`, params),
  title: t(`myReports.${name}.title`, params),
  tone: 'warning',
});

/** Whatever went otherwise than the reporter meant, once a report has left the outbox. */
export default function ReportNotices({ entry }) {
  const openForm = useOpenForm();
  const { businessId, lost, lostAdditionId, photosLost, place, status } = entry;
  const again = {
    onPress: () => openForm(businessId ? { businessId } : { placeName: place }),
    title: t('myReports.lost.again'),
  };

  return (
    <>
      {status === 'cancelling' && (
        <Notice {...notice('cancelling')} icon="schedule" />
      )}
      {entry.removedTooLate && <Notice {...notice('tooLate')} />}
      {entry.isEarlierVersion && <Notice {...notice('earlierVersion')} />}
      {lost && <Notice {...notice('lost')} actions={[again]} tone="bad" />}
      {!lost && lostAdditionId && lostAdditionId === entry.lastAdditionId && (
        <Notice {...notice('additionLost')} />
      )}
      {photosLost > 0 && (
        <Notice {...notice('photosLost', { count: photosLost })} live />
      )}
    </>
  );
}
