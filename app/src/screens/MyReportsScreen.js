import { observer } from 'mobx-react';
import Page from '../common/Page.js';
import Pill from '../common/Pill.js';
import PillStrip from '../common/PillStrip.js';
import BreachList from '../components/reports/BreachList.js';
import ComplaintList from '../components/reports/ComplaintList.js';
import useUpdates from '../components/reports/useUpdates.js';
import ExitButton from '../components/safety/ExitButton.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

/** Only the shown `tab` loads, or the account's request would go along with anonymous codes. */
export default observer(function MyReportsScreen({ navigation, route }) {
  const { complaints, session } = useStores();
  const tab = (session.signedIn && route.params?.tab) || 'violations';
  const breachReports = tab === 'breach' && session.accountStores.breachReports;
  const update = useUpdates({ isOn: !breachReports });

  function refresh() {
    if (breachReports) return breachReports.list.load();
    complaints.outbox.sender.flush();
    return update.load();
  }

  return (
    <Page
      action={<ExitButton />}
      secondAction={{
        icon: 'refresh',
        label: t('common.refresh'),
        onPress: refresh,
      }}
      title={t('common.titles.myReports')}
    >
      {session.signedIn && (
        <PillStrip>
          {['violations', 'breach'].map((name) => (
            <Pill
              key={name}
              on={name === tab}
              onPress={() => navigation.setParams({ tab: name })}
              title={t(`myReports.tabs.${name}`)}
            />
          ))}
        </PillStrip>
      )}
      {breachReports ? (
        <BreachList reports={breachReports} />
      ) : (
        <ComplaintList onRefresh={refresh} update={update} />
      )}
    </Page>
  );
});
