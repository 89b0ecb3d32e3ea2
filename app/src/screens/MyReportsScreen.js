import { observer } from 'mobx-react';
import { useEffect } from 'react';
import Outcome from '../common/Outcome.js';
import Page from '../common/Page.js';
import RowList from '../common/RowList.js';
import Spinner from '../common/Spinner.js';
import FreshnessNotices from '../components/reports/FreshnessNotices.js';
import ReportRow from '../components/reports/ReportRow.js';
import { useStores } from '../stores/context.js';

// Keyed, so that a recycled row keeps nothing of the report before it.
const renderItem = ({ item }) => <ReportRow entry={item} key={item.id} />;

export default observer(function MyReportsScreen({ route }) {
  const { myReports, session } = useStores();
  const afterComplaint = route.params?.afterComplaint;
  useEffect(() => {
    myReports.open({ afterComplaint });
  }, [afterComplaint, myReports, session.signedIn]);

  return (
    <Page
      action={{ icon: 'refresh', label: 'Refresh', onPress: myReports.refresh }}
      title="My Reports"
    >
      <RowList
        empty={
          myReports.loading ? (
            <Spinner />
          ) : (
            <Outcome
              icon="assignment"
              text="Reports that you file appear here, with their reference codes and status."
              title="No reports yet"
            />
          )
        }
        header={<FreshnessNotices />}
        items={myReports.entries}
        onRefresh={myReports.refresh}
        renderItem={renderItem}
      />
    </Page>
  );
});
