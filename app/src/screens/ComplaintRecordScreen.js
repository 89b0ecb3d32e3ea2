import { observer } from 'mobx-react';
import { useEffect, useMemo } from 'react';
import useWhileShown from '../common/form/useWhileShown.js';
import Page from '../common/Page.js';
import ComplaintRecord from '../components/followUp/ComplaintRecord.js';
import MissingReport from '../components/followUp/MissingReport.js';
import useNoTrace from '../components/reports/useNoTrace.js';
import ExitButton from '../components/safety/ExitButton.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

export default observer(function ComplaintRecordScreen({ navigation, route }) {
  const { id } = route.params;
  const { complaints, myReports } = useStores();
  const entry = complaints.book.byId.get(id);
  const update = useMemo(() => myReports.newUpdateOf(id), [id, myReports]);
  const whileShown = useWhileShown();
  useNoTrace(id);
  useEffect(() => {
    update.load();
  }, [entry?.followUpKey, entry?.lastAdditionId, entry?.refCode, update]);

  if (!entry) return <MissingReport />;
  return (
    <Page action={<ExitButton />} title={t('myReports.yourReport')}>
      <ComplaintRecord
        entry={entry}
        onRemoved={whileShown(() => navigation.goBack())}
        update={update}
      />
    </Page>
  );
});
