import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import QuietNotice from './QuietNotice.js';
import StaleNotice from './StaleNotice.js';

/** Says why My Reports may be behind the server. */
export default observer(function FreshnessNotices() {
  const navigation = useNavigation();
  const { myReports, session } = useStores();
  const { breachList } = myReports;
  const signIn = {
    onPress: () => navigation.navigate('SignIn'),
    title: t('myReports.signIn'),
  };
  return (
    <>
      <StaleNotice error={myReports.error} reload={myReports.load} />
      <QuietNotice error={breachList?.error} onRefresh={breachList?.load} />
      {session.expired && (
        <Notice
          actions={[signIn]}
          text={t('myReports.signInExpired')}
          tone="warning"
        />
      )}
    </>
  );
});
