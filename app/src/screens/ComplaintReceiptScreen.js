import { observer } from 'mobx-react';
import { useEffect } from 'react';
import Receipt from '../components/Receipt.js';
import FiledOutcome from '../components/reports/FiledOutcome.js';
import ReportNotices from '../components/reports/ReportNotices.js';
import UnsentOutcome from '../components/reports/UnsentOutcome.js';
import useNoTrace from '../components/reports/useNoTrace.js';
import ExitButton from '../components/safety/ExitButton.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

export default observer(function ComplaintReceiptScreen({ navigation, route }) {
  const { id } = route.params;
  const entry = useStores().complaints.book.byId.get(id);
  const keepNothing = entry?.keepNothing;
  useNoTrace(id);

  // Back, or a browser's Forward, would lead through the business's page and the search for it.
  useEffect(() => {
    const { routes } = navigation.getState();
    if (keepNothing) {
      navigation.reset({ index: 1, routes: [routes[0], routes.at(-1)] });
    }
  }, [keepNothing, navigation]);

  return (
    <Receipt
      action={<ExitButton />}
      title={t('myReports.yourReport')}
      trial={entry?.trial}
    >
      {entry?.refCode && <FiledOutcome entry={entry} />}
      {entry?.unsent && !entry.refCode && <UnsentOutcome entry={entry} />}
      {entry && <ReportNotices entry={entry} />}
    </Receipt>
  );
});
