import { StyleSheet, View } from 'react-native';
import { PALETTE, RULED, SIZE } from '../theme.js';
import BodyText from './BodyText.js';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';

const styles = StyleSheet.create({
  dot: {
    backgroundColor: PALETTE.teal,
    borderRadius: 6,
    height: 12,
    width: 12,
  },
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

/** A row of a menu. `leadsOn` says that it opens another screen. `dot` is what a dot on it means. */
export default function MenuRow({
  detail,
  dot,
  icon,
  leadsOn,
  onPress,
  title,
}) {
  const Row = onPress ? Tappable : View;
  return (
    <Row
      aria-label={dot ? `${title}. ${dot}` : undefined}
      onPress={onPress}
      style={styles.row}
    >
      <Glyph name={icon} />
      <View style={styles.words}>
        <BodyText kind={onPress ? 'label' : 'body'}>{title}</BodyText>
        {detail ? <BodyText kind="caption">{detail}</BodyText> : null}
      </View>
      {dot && <View style={styles.dot} />}
      {leadsOn && <Glyph color={PALETTE.inkMuted} name="chevron-right" />}
    </Row>
  );
}
