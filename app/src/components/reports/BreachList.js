import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import MenuRow from '../../common/MenuRow.js';
import Outcome from '../../common/Outcome.js';
import Placeholder from '../../common/Placeholder.js';
import RowList from '../../common/RowList.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import BreachRow from '../breach/BreachRow.js';
import StaleNotice from './StaleNotice.js';

/** Leads from My Reports to the filter and the export, once there is something to export. */
const BreachListLink = observer(function BreachListLink() {
  const navigation = useNavigation();
  const { accountStores } = useStores().session;
  if (!accountStores?.breachReports.entries.length) return null;
  return (
    <MenuRow
      detail={t('breach.list.linkDetail')}
      icon="filter-list"
      leadsOn
      onPress={() => navigation.navigate('BreachList')}
      title={t('breach.list.link')}
    />
  );
});

// Keyed, so that a recycled row keeps nothing of the report before it.
const renderItem = ({ item }) => <BreachRow entry={item} key={item.id} />;

/** The account's breach of peace `reports`. A reconnect does not reload them, since the outbox goes then. */
export default observer(function BreachList({ reports }) {
  const { entries, list } = reports;
  useEffect(() => {
    list.load();
  }, [list]);

  return (
    <RowList
      empty={
        list.loading ? (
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
          <StaleNotice error={list.error} />
          <BreachListLink />
        </>
      }
      items={entries}
      onEndReached={list.loadMore}
      onRefresh={list.load}
      renderItem={renderItem}
    />
  );
});
