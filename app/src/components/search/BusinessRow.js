import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUSINESS_TYPES } from '../../../../rules/businesses.js';
import Copy from '../../common/Copy.js';
import Glyph from '../../common/Glyph.js';
import Line from '../../common/Line.js';
import Medallion from '../../common/Medallion.js';
import Tag from '../../common/Tag.js';
import Tappable from '../../common/Tappable.js';
import { PALETTE, RULED, SIZE } from '../../theme.js';
import {
  formatDistance,
  joined,
  PERMIT_TAGS,
  streetAndCity,
  TYPE_ICONS,
} from '../wording.js';

const styles = StyleSheet.create({
  row: {
    ...RULED,
    alignItems: 'center',
    backgroundColor: PALETTE.surface,
    flexDirection: 'row',
    gap: SIZE.gap,
    paddingLeft: SIZE.gutter,
    paddingRight: 8,
    paddingVertical: SIZE.gap,
  },
  words: { flex: 1, gap: 2 },
});

/** A search result, or a pin. */
export default memo(function BusinessRow({ business, onPress }) {
  const tag = PERMIT_TAGS[business.status];
  const place = streetAndCity(business) || 'No address on file';
  const kind = joined(
    [BUSINESS_TYPES[business.type], formatDistance(business)],
    ' · ',
  );

  return (
    <Tappable
      aria-label={joined([business.tradeName, place, tag.text, kind])}
      onPress={() => onPress(business)}
      style={styles.row}
    >
      <Medallion icon={TYPE_ICONS[business.type]} />
      <View style={styles.words}>
        <Copy kind="label">{business.tradeName}</Copy>
        <Copy kind="caption">{place}</Copy>
        <Line>
          <Tag {...tag} />
          <Copy kind="caption">{kind}</Copy>
        </Line>
      </View>
      <Glyph color={PALETTE.inkMuted} name="chevron-right" />
    </Tappable>
  );
});
