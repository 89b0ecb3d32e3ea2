import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { useStores } from '../../stores/context.js';

/** Says why My Reports may be behind the server. */
export default observer(function FreshnessNotices() {
  const navigation = useNavigation();
  const { myReports, session } = useStores();
  return (
    <>
      {myReports.stale && (
        <Notice
          icon="cloud-off"
          live
          text="These are the last statuses that this device saw."
          title="Offline"
          tone="warning"
        />
      )}
      {myReports.breachReportsHeld && (
        <Notice
          icon="shield"
          text="So that your account cannot be matched to a violation report by timing, breach of peace reports update only when you refresh."
        />
      )}
      {session.expired && (
        <Notice
          actions={[
            { onPress: () => navigation.navigate('SignIn'), title: 'Sign in' },
          ]}
          text="Your sign-in has expired. Sign in again to update your breach of peace reports."
          tone="warning"
        />
      )}
    </>
  );
});
