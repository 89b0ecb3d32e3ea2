import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import Notice from '../common/Notice.js';
import Outcome from '../common/Outcome.js';
import Receipt from '../components/Receipt.js';
import { titleOf } from '../components/reports/ComplaintSummary.js';
import ReportCodes from '../components/reports/ReportCodes.js';
import ReportNotices from '../components/reports/ReportNotices.js';
import Unsent from '../components/reports/Unsent.js';
import WithReport from '../components/reports/WithReport.js';
import ExitButton from '../components/safety/ExitButton.js';
import UnsavedNotice from '../components/UnsavedNotice.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

const ComplaintReceipt = observer(function ComplaintReceipt({ entry }) {
  const photosWait =
    useStores().complaints.saved.additionsTo(entry.id).length > 0;
  const navigation = useNavigation();
  const { anonymous, keepNothing, place, refCode, trial, unsent } = entry;
  const filed = anonymous ? 'myReports.filedAnonymously' : 'myReports.filed';

  // Back, or a browser's Forward, would lead through the business's page and the search for it.
  useEffect(() => {
    const { routes } = navigation.getState();
    if (keepNothing)
      navigation.reset({ index: 1, routes: [routes[0], routes.at(-1)] });
  }, [keepNothing, navigation]);

  return (
    <Receipt
      action={<ExitButton />}
      tab="violations"
      title={t('myReports.yourReport')}
      trial={trial}
    >
      {refCode && (
        <Outcome
          icon="check"
          text={place && t(filed, { place: titleOf(entry) })}
          title={t('myReports.submitted')}
          tone="good"
        >
          <ReportCodes entry={entry} />
        </Outcome>
      )}
      {unsent && <Unsent entry={entry} fillsPage />}
      {photosWait && (
        <Notice
          icon="schedule-send"
          text={t('myReports.photosWait')}
          tone="warning"
        />
      )}
      <UnsavedNotice />
      <ReportNotices entry={entry} />
    </Receipt>
  );
});

export default function ComplaintReceiptScreen({ route }) {
  return (
    <WithReport id={route.params.id}>
      {(entry) => <ComplaintReceipt entry={entry} />}
    </WithReport>
  );
}
