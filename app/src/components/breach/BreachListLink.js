import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import MenuRow from '../../common/MenuRow.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

/** Leads from My Reports to the filter and the export, once there is something to export. */
export default observer(function BreachListLink() {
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
