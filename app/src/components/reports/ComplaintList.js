import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import MenuRow from '../../common/MenuRow.js';
import Notice from '../../common/Notice.js';
import Outcome from '../../common/Outcome.js';
import RowList from '../../common/RowList.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import { hasNewMessage } from '../../stores/followUp/FiledReports.js';
import UnsavedNotice from '../UnsavedNotice.js';
import DraftNotice from './DraftNotice.js';
import ReportRow from './ReportRow.js';
import StaleNotice from './StaleNotice.js';

// Keyed, so that a recycled row keeps nothing of the report before it.
const renderItem = ({ item }) => <ReportRow entry={item} key={item.id} />;

/** The violation reports on this device. `update` is what `useUpdates` gives. */
export default observer(function ComplaintList({ onRefresh, update }) {
  const navigation = useNavigation();
  const { complaints, session } = useStores();
  const signIn = {
    onPress: () => navigation.navigate('SignIn'),
    title: t('myReports.signIn'),
  };
  // In a long list, the report that has one may be far down.
  const unread = complaints.rows.find(hasNewMessage);
  const read = {
    onPress: () => navigation.navigate('ComplaintRecord', { id: unread.id }),
    title: t('myReports.unread.read'),
  };
  return (
    <RowList
      empty={
        <Outcome
          icon="assignment"
          text={t('myReports.empty.text')}
          title={t('myReports.empty.title')}
        />
      }
      header={
        <>
          <StaleNotice error={update.error} reload={update.load} />
          <UnsavedNotice />
          <DraftNotice />
          {unread && (
            <Notice
              actions={[read]}
              icon="mark-chat-unread"
              title={t('myReports.unread.title')}
            />
          )}
          {session.expired && (
            <Notice
              actions={[signIn]}
              text={t('myReports.signInExpired')}
              tone="warning"
            />
          )}
          <MenuRow
            icon="add"
            leadsOn
            onPress={() => navigation.navigate('AddByCode')}
            title={t('followUp.byCode.open')}
          />
        </>
      }
      items={complaints.rows}
      onRefresh={onRefresh}
      renderItem={renderItem}
    />
  );
});
