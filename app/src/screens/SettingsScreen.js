import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useCallback } from 'react';
import MenuRow from '../common/MenuRow.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import ScrollingColumn from '../common/ScrollingColumn.js';
import AboutPanel from '../components/AboutPanel.js';
import DrinkingNote from '../components/DrinkingNote.js';
import PrivacyLink from '../components/PrivacyLink.js';
import { useStores } from '../stores/context.js';
import { t } from '../i18n.js';

export default observer(function SettingsScreen({ navigation }) {
  const { directory, session, toast } = useStores();
  const { account, signedIn } = session;
  useFocusEffect(
    useCallback(() => {
      session.refreshAccount();
    }, [session]),
  );

  const goTo = (screen) => () => navigation.navigate(screen);
  const run = (task, done) => () =>
    task().then(
      () => toast.show(done),
      () => toast.show('common.failed'),
    );

  return (
    <Page title={t('common.titles.settings')}>
      <ScrollingColumn>
        <Panel flush title={t('settings.account')}>
          {!signedIn && (
            <MenuRow
              detail={t('settings.signInFor')}
              icon="login"
              leadsOn
              onPress={goTo('SignIn')}
              title={t('settings.signIn')}
            />
          )}
          {signedIn && (
            <MenuRow
              icon="badge"
              leadsOn
              onPress={goTo('Permits')}
              title={t('common.titles.permits')}
            />
          )}
          {signedIn && (
            <MenuRow
              detail={account.displayName}
              icon="person"
              leadsOn
              onPress={goTo('Name')}
              title={t('settings.name')}
            />
          )}
          {signedIn && account.reviewer && (
            <MenuRow
              detail={t('settings.forReviewers')}
              icon="fact-check"
              leadsOn
              onPress={goTo('Review')}
              title={t('common.titles.review')}
            />
          )}
          {account && (
            <MenuRow
              detail={account.email}
              icon="logout"
              onPress={run(session.signOut, 'settings.signedOut')}
              title={t('settings.signOut')}
            />
          )}
          {account && (
            <MenuRow
              icon="person-remove"
              leadsOn
              onPress={goTo('DeleteAccount')}
              title={t('account.deletion.title')}
            />
          )}
        </Panel>
        <Panel flush title={t('settings.device')}>
          <MenuRow
            detail={t('settings.safetyDetail')}
            icon="shield"
            leadsOn
            onPress={goTo('Safety')}
            title={t('common.titles.safety')}
          />
          <PrivacyLink />
          <MenuRow
            detail={t('settings.clearCacheDetail')}
            icon="cleaning-services"
            onPress={run(() => directory.clearCache(), 'settings.cacheCleared')}
            title={t('settings.clearCache')}
          />
        </Panel>
        <AboutPanel />
        <DrinkingNote />
      </ScrollingColumn>
    </Page>
  );
});
