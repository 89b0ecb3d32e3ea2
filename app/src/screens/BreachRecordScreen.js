import { observer } from 'mobx-react';
import { useEffect } from 'react';
import LoadFailure from '../common/LoadFailure.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import Placeholder from '../common/Placeholder.js';
import SignedIn from '../components/account/SignedIn.js';
import BreachRecord from '../components/breach/BreachRecord.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

const Record = observer(function Record({ id }) {
  const { session } = useStores();
  const record = session.accountStores.breachReports.recordOf(id);
  const { error, value } = record;
  const isUnanswered = Boolean(error) && !error.refused;
  useEffect(() => {
    record.load();
  }, [record]);

  if (value && !error?.refused) {
    return (
      <BreachRecord report={value}>
        {isUnanswered && (
          <Notice
            actions={[{ onPress: record.load, title: t('common.tryAgain') }]}
            icon="cloud-off"
            text={t(error.message)}
            tone="warning"
          />
        )}
      </BreachRecord>
    );
  }
  if (!error) return <Placeholder rows={4} />;
  return (
    <LoadFailure
      error={error}
      onRetry={record.load}
      title={t('breach.record.failed')}
    />
  );
});

export default function BreachRecordScreen({ route }) {
  return (
    <SignedIn>
      <Page title={t('common.titles.breach')}>
        <Record id={route.params.id} />
      </Page>
    </SignedIn>
  );
}
