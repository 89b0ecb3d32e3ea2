import { observer } from 'mobx-react';
import { useEffect } from 'react';
import MenuRow from '../common/MenuRow.js';
import Outcome from '../common/Outcome.js';
import Page from '../common/Page.js';
import RowList from '../common/RowList.js';
import Spinner from '../common/Spinner.js';
import StaticRow from '../common/StaticRow.js';
import ConfirmationState from '../components/reports/ConfirmationState.js';
import ReportSummary from '../components/reports/ReportSummary.js';
import ResendButton from '../components/reports/ResendButton.js';
import FreshnessNotices from '../components/reports/FreshnessNotices.js';
import ReportRow from '../components/reports/ReportRow.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

const BreachRow = ({ entry }) => (
  <StaticRow>
    <ReportSummary {...entry} what={entry.filerName} when="" />
    <ConfirmationState report={entry} />
    {entry.canResend && <ResendButton report={entry} />}
  </StaticRow>
);

// Keyed, so that a recycled row keeps nothing of the report before it.
function renderItem({ item }) {
  const Row = item.kind === 'breach' ? BreachRow : ReportRow;
  return <Row entry={item} key={item.id} />;
}

export default observer(function MyReportsScreen({ navigation }) {
  const { myReports, session } = useStores();
  useEffect(() => {
    myReports.load();
  }, [myReports, session.signedIn]);

  return (
    <Page
      action={{
        icon: 'refresh',
        label: t('common.refresh'),
        onPress: myReports.refresh,
      }}
      title={t('common.titles.myReports')}
    >
      <RowList
        empty={
          myReports.loading ? (
            <Spinner />
          ) : (
            <Outcome
              icon="assignment"
              text={t('myReports.empty.text')}
              title={t('myReports.empty.title')}
            />
          )
        }
        header={
          <>
            <FreshnessNotices />
            <MenuRow
              icon="add"
              leadsOn
              onPress={() => navigation.navigate('AddByCode')}
              title={t('followUp.byCode.open')}
            />
          </>
        }
        items={myReports.entries}
        onEndReached={myReports.breachList?.loadMore}
        onRefresh={myReports.refresh}
        renderItem={renderItem}
      />
    </Page>
  );
});
