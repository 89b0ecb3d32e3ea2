import Page from '../common/Page.js';
import ComplaintRecord from '../components/followUp/ComplaintRecord.js';
import WithReport from '../components/reports/WithReport.js';
import ExitButton from '../components/safety/ExitButton.js';
import { t } from '../i18n.js';

/** `knowsCode` says that the person has just typed all that opens the report. */
export default function ComplaintRecordScreen({ route }) {
  return (
    <WithReport id={route.params.id}>
      {(entry) => (
        <Page action={<ExitButton />} title={t('myReports.yourReport')}>
          <ComplaintRecord entry={entry} />
        </Page>
      )}
    </WithReport>
  );
}
