import { StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import Glyph from '../../common/Glyph.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import { SIZE, TONES } from '../../theme.js';

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: SIZE.gap },
  words: { flex: 1 },
});

const MARKS = {
  cannotHide: { color: TONES.warning.ink, name: 'visibility' },
  hides: { color: TONES.good.ink, name: 'visibility-off' },
  safer: { color: TONES.info.ink, name: 'lightbulb' },
};

export default function SafetySection({ name, points, title }) {
  return (
    <Panel title={t(title)}>
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <Glyph {...MARKS[name]} size={22} />
          <BodyText style={styles.words}>{t(point)}</BodyText>
        </View>
      ))}
    </Panel>
  );
}
