import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import StaleNotice from './StaleNotice.js';

/** Says why My Reports may be behind the server. */
export default observer(function FreshnessNotices() {
  const navigation = useNavigation();
  const { myReports, session } = useStores();
  const signIn = {
    onPress: () => navigation.navigate('SignIn'),
    title: t('myReports.signIn'),
  };
  return (
    <>
      <StaleNotice error={myReports.error} reload={myReports.load} />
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
