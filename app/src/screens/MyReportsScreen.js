import { observer } from 'mobx-react';
import { useEffect } from 'react';
import MenuRow from '../common/MenuRow.js';
import Outcome from '../common/Outcome.js';
import Page from '../common/Page.js';
import RowList from '../common/RowList.js';
import Placeholder from '../common/Placeholder.js';
import BreachListLink from '../components/breach/BreachListLink.js';
import BreachRow from '../components/breach/BreachRow.js';
import FreshnessNotices from '../components/reports/FreshnessNotices.js';
import ReportRow from '../components/reports/ReportRow.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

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
            <Placeholder rows={3} />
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
            <BreachListLink />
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
