import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import Notice from '../../common/Notice.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import {
  expiresSoon,
  EXPIRY_WARNING_DAYS,
} from '../../stores/account/linkLists.js';
import PermitRows from './PermitRows.js';

/** Many links as rows that open, with a warning of those that expire soon. */
export default function PermitList({ links }) {
  const navigation = useNavigation();
  const [isNarrowed, setNarrowed] = useState(false);
  const expiring = useMemo(
    () => links.filter((link) => link.state === 'linked' && expiresSoon(link)),
    [links],
  );
  const count = expiring.length;
  const toggle = {
    onPress: () => setNarrowed(!isNarrowed),
    title: t(isNarrowed ? 'links.expiring.showAll' : 'links.expiring.show'),
  };

  return (
    <>
      {count > 0 && (
        <Notice
          actions={[toggle]}
          text={t('links.expiring.text', { count, days: EXPIRY_WARNING_DAYS })}
          tone="warning"
        />
      )}
      <Panel>
        <PermitRows
          first={8}
          links={isNarrowed && count > 0 ? expiring : links}
          onPress={({ id }) => navigation.navigate('Permit', { linkId: id })}
          showsState
        />
      </Panel>
    </>
  );
}
