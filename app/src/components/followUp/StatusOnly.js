import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';

/** In place of the conversation, for a report whose key this device does not have. */
export default function StatusOnly({ entry }) {
  const navigation = useNavigation();
  const isAddedByCode = entry.anonymous === undefined;
  return (
    <Panel title={t('followUp.messages')}>
      <BodyText kind="note">
        {t(isAddedByCode ? 'followUp.keyNotGiven' : 'followUp.keyNeverMade')}
      </BodyText>
      {isAddedByCode && (
        <ActionButton
          icon="key"
          look="outline"
          onPress={() => navigation.navigate('AddByCode', { id: entry.id })}
          title={t('followUp.enterKey')}
        />
      )}
    </Panel>
  );
}
