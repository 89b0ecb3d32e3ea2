import { StyleSheet, View } from 'react-native';
import { EMERGENCY_PHONE } from '../../../../rules/safety.js';
import MenuRow from '../../common/MenuRow.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import { SIZE, TONES } from '../../theme.js';
import PhoneLinks from './PhoneLinks.js';

const styles = StyleSheet.create({
  emergency: {
    backgroundColor: TONES.urgent.tint,
    paddingBottom: SIZE.gap,
    paddingHorizontal: SIZE.gutter,
  },
});

/** The emergency number and, given `onAsk`, the way to "Is this safe?". */
export default function SafetyCard({ onAsk }) {
  return (
    <Panel flush>
      <View style={styles.emergency}>
        <PhoneLinks
          call={EMERGENCY_PHONE}
          color={TONES.urgent.ink}
          title={t('safety.emergency')}
        />
      </View>
      {onAsk && (
        <MenuRow
          icon="shield"
          leadsOn
          onPress={onAsk}
          title={t('common.titles.safety')}
        />
      )}
    </Panel>
  );
}
