import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n.js';
import { PALETTE, RAISED } from '../../../theme.js';

const SIDE = 18;

const styles = StyleSheet.create({
  dot: {
    ...RAISED,
    backgroundColor: PALETTE.amber,
    borderColor: PALETTE.ink,
    borderRadius: SIDE / 2,
    borderWidth: 3,
    height: SIDE,
    margin: -SIDE / 2,
    pointerEvents: 'none',
    position: 'absolute',
    width: SIDE,
  },
});

export default function YouAreHere({ x, y }) {
  return (
    <View
      accessible
      aria-label={t('map.youAreHere')}
      role="img"
      style={[styles.dot, { left: x, top: y }]}
    />
  );
}
