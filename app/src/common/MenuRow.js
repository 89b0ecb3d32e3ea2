import { StyleSheet, View } from 'react-native';
import { PALETTE, RULED, SIZE } from '../theme.js';
import BodyText from './BodyText.js';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';

const styles = StyleSheet.create({
  row: {
    ...RULED,
    alignItems: 'center',
    flexDirection: 'row',
    gap: SIZE.gutter,
    minHeight: 56,
    padding: SIZE.gutter,
  },
  words: { flex: 1 },
});

/** A row of a menu. `leadsOn` says that it opens another screen. */
export default function MenuRow({ detail, icon, leadsOn, onPress, title }) {
  const Row = onPress ? Tappable : View;
  return (
    <Row onPress={onPress} style={styles.row}>
      <Glyph name={icon} />
      <View style={styles.words}>
        <BodyText kind={onPress ? 'label' : 'body'}>{title}</BodyText>
        {detail ? <BodyText kind="caption">{detail}</BodyText> : null}
      </View>
      {leadsOn && <Glyph color={PALETTE.inkMuted} name="chevron-right" />}
    </Row>
  );
}
