import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import EmailRegulator from './EmailRegulator.js';

const styles = StyleSheet.create({
  channel: { gap: 8, marginTop: 4 },
});

/** The deadline, and the other way to report. Away from the form, it `offersForm`. */
export default observer(function OtherChannel({ offersForm }) {
  const navigation = useNavigation();
  const { server, session } = useStores();
  const channel = server.breachChannel;
  const { started } = session.breachDraft;
  return (
    <View style={styles.channel}>
      <BodyText kind="note" selectable>
        {`${t('terms.breachDeadline')} ${t('breach.otherChannel.text', { channel })}`}
      </BodyText>
      {offersForm && (
        <ActionButton
          icon="edit"
          look="outline"
          onPress={() => navigation.navigate('BreachDraft')}
          title={t(started ? 'breach.draft.continue' : 'breach.draft.write')}
        />
      )}
      <EmailRegulator />
    </View>
  );
});
