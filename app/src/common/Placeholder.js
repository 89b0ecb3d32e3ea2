import { Skeleton } from '@rneui/base/dist/Skeleton/index.js';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n.js';
import { PALETTE, RULED, SIZE } from '../theme.js';
import { useCorners } from './insetContext.js';

const styles = StyleSheet.create({
  bone: { backgroundColor: PALETTE.divider, borderRadius: 99 },
  lines: { flex: 1, gap: 10 },
  row: { ...RULED, flexDirection: 'row', gap: SIZE.gap, padding: SIZE.gutter },
  rows: { backgroundColor: PALETTE.surface },
});

const Bone = (size) => (
  <Skeleton animation="none" style={styles.bone} {...size} />
);

/** The shape of rows that are still loading. */
export default function Placeholder({ label = t('common.loading'), rows = 3 }) {
  return (
    <View
      accessible
      aria-label={label}
      role="progressbar"
      style={[styles.rows, useCorners()]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View aria-hidden key={row} style={styles.row}>
          <Bone height={44} width={44} />
          <View style={styles.lines}>
            <Bone height={16} width="70%" />
            <Bone width="90%" />
            <Bone width="40%" />
          </View>
        </View>
      ))}
    </View>
  );
}
