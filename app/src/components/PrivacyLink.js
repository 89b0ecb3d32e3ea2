import { Linking } from 'react-native';
import MenuRow from '../common/MenuRow.js';
import { currentLanguage, t } from '../i18n.js';
import { useStores } from '../stores/context.js';

/** A row for a `flush` Panel, which opens the server's privacy notice in the browser. */
export default function PrivacyLink() {
  const { apiUrl, toast } = useStores();
  const open = () =>
    Linking.openURL(`${apiUrl}/privacy?lang=${currentLanguage()}`).catch(() =>
      toast.show('common.failed'),
    );
  return (
    <MenuRow icon="policy" leadsOn onPress={open} title={t('privacy.link')} />
  );
}
