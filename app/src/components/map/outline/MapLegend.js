import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { t } from '../../../i18n.js';
import { PALETTE, SIZE } from '../../../theme.js';
import { MAP_COLORS } from '../colors.js';
import { scaleBar, whereabouts } from './measures.js';

const MAX_BAR_WIDTH = 80;

const styles = StyleSheet.create({
  bar: {
    borderColor: PALETTE.ink,
    borderTopWidth: 0,
    borderWidth: 1.5,
    height: 6,
  },
  corner: {
    alignItems: 'flex-start',
    left: 8,
    pointerEvents: 'none',
    position: 'absolute',
    right: 72,
    top: 8,
  },
  credit: {
    backgroundColor: MAP_COLORS.panel,
    borderTopLeftRadius: 6,
    bottom: 0,
    color: PALETTE.inkMuted,
    fontSize: 10,
    lineHeight: 14,
    paddingHorizontal: 6,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
  },
  panel: {
    backgroundColor: MAP_COLORS.panel,
    borderRadius: SIZE.radius,
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  scale: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  text: { color: PALETTE.ink, fontSize: 12, lineHeight: 16 },
});

/** For a camera: a scale bar, perhaps the place's name, and the streets' credit. */
export default memo(function MapLegend({ hasStreets, namesPlace, ...camera }) {
  const place = namesPlace && whereabouts(camera);
  const { text, width } = scaleBar(camera, MAX_BAR_WIDTH);
  return (
    <>
      <View style={styles.corner}>
        <View style={styles.panel}>
          {place ? <Text style={styles.text}>{place}</Text> : null}
          <View aria-hidden style={styles.scale}>
            <View style={[styles.bar, { width }]} />
            <Text style={styles.text}>{text}</Text>
          </View>
        </View>
      </View>
      {hasStreets && <Text style={styles.credit}>{t('map.credit')}</Text>}
    </>
  );
});
