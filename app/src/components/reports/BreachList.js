import { observer } from 'mobx-react';
import { useEffect } from 'react';
import Outcome from '../../common/Outcome.js';
import Placeholder from '../../common/Placeholder.js';
import RowList from '../../common/RowList.js';
import { t } from '../../i18n.js';
import BreachListLink from '../breach/BreachListLink.js';
import BreachRow from '../breach/BreachRow.js';
import StaleNotice from './StaleNotice.js';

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
