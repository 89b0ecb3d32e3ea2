import { observer } from 'mobx-react';
import { useEffect } from 'react';
import Outcome from '../common/Outcome.js';
import Page from '../common/Page.js';
import PagedRows from '../common/PagedRows.js';
import SignedIn from '../components/account/SignedIn.js';
import useFreshLinks from '../components/account/useFreshLinks.js';
import BreachRow from '../components/breach/BreachRow.js';
import PremisesFilter from '../components/breach/PremisesFilter.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

// Keyed, so that a recycled row keeps nothing of the report before it.
const renderItem = ({ item }) => <BreachRow entry={item} key={item.id} />;

const Reports = observer(function Reports() {
  const { byPremises } = useStores().session.accountStores.breachReports;
  const links = useFreshLinks();
  useEffect(() => {
    byPremises.show(undefined);
  }, [byPremises]);

  return (
    <PagedRows
      empty={
        <Outcome
          icon="assignment"
          text={t('breach.list.emptyText')}
          title={t('breach.list.empty')}
        />
      }
      failureTitle={t('breach.list.failed')}
      header={<PremisesFilter links={links.linked} reports={byPremises} />}
      pages={byPremises.pages}
      renderItem={renderItem}
    />
  );
});

export default function BreachListScreen() {
  return (
    <SignedIn>
      <Page title={t('breach.list.title')}>
        <Reports />
      </Page>
    </SignedIn>
  );
}
