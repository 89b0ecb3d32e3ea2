import { observer } from 'mobx-react';
import { useEffect } from 'react';
import MenuRow from '../common/MenuRow.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import ScrollingColumn from '../common/ScrollingColumn.js';
import AboutPanel from '../components/AboutPanel.js';
import DrinkingNote from '../components/DrinkingNote.js';
import { useStores } from '../stores/context.js';

export default observer(function SettingsScreen({ navigation }) {
  const { complaints, directory, session, toast } = useStores();
  const { account, signedIn } = session;
  useEffect(() => {
    if (!complaints.queue.isRecentlyActive()) session.refreshAccount();
  }, [complaints, session]);

  const goTo = (screen) => () => navigation.navigate(screen);
  const run = (task, done) => () =>
    task().then(
      () => toast.show(done),
      () => toast.show('That did not work. Try again.'),
    );

  return (
    <Page title="Settings">
      <ScrollingColumn>
        <Panel flush title="Account">
          {!signedIn && (
            <MenuRow
              detail="For permit holders, employees and reviewers"
              icon="login"
              leadsOn
              onPress={goTo('SignIn')}
              title="Sign in or register"
            />
          )}
          {signedIn && (
            <MenuRow
              icon="badge"
              leadsOn
              onPress={goTo('Permits')}
              title="My permits"
            />
          )}
          {signedIn && account.reviewer && (
            <MenuRow
              detail="For reviewers"
              icon="fact-check"
              leadsOn
              onPress={goTo('Review')}
              title="Report status"
            />
          )}
          {account && (
            <MenuRow
              detail={account.email}
              icon="logout"
              onPress={run(session.signOut, 'Signed out.')}
              title="Sign out"
            />
          )}
        </Panel>
        <Panel flush title="This device">
          <MenuRow
            detail="Forgets saved searches. Your reports and their codes stay."
            icon="cleaning-services"
            onPress={run(() => directory.clearCache(), 'Cache cleared.')}
            title="Clear cache"
          />
        </Panel>
        <DrinkingNote />
        <AboutPanel />
      </ScrollingColumn>
    </Page>
  );
});
