import { autorun } from 'mobx';
import { useEffect } from 'react';
import Page from '../common/Page.js';
import ScrollingColumn from '../common/ScrollingColumn.js';
import MonthGrid from '../components/safety/MonthGrid.js';
import { showWindowTitle } from '../device/windowTitle.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

/** Where Exit leads: a calendar that says nothing of this app. */
export default function NeutralScreen({ navigation, route }) {
  const title = t('safety.calendar');
  useEffect(() => showWindowTitle(title), [title]);

  // A toast would say what this app is.
  const { toast } = useStores();
  useEffect(() => autorun(() => toast.message && toast.hide()), [toast]);

  // The browser's Back and Forward would bring back the screens that were left.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.source !== route.key) event.preventDefault();
      }),
    [navigation, route.key],
  );

  return (
    <Page
      action={{
        icon: 'home',
        label: t('safety.home'),
        onPress: () => navigation.replace('Home'),
      }}
      title={title}
    >
      <ScrollingColumn>
        <MonthGrid />
      </ScrollingColumn>
    </Page>
  );
}
