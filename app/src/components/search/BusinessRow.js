import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import Glyph from '../../common/Glyph.js';
import WrappingRow from '../../common/WrappingRow.js';
import IconDisc from '../../common/IconDisc.js';
import Tag from '../../common/Tag.js';
import Tappable from '../../common/Tappable.js';
import { PALETTE, RULED, SIZE } from '../../theme.js';
import { formatDistance, streetAndCity, TYPE_ICONS } from '../wording.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { permitTag } from '../statusTags.js';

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
  const tag = permitTag(business.status);
  const place = streetAndCity(business) || 'No address on file';
  const kind = joined(
    [t(`terms.businessTypes.${business.type}`), formatDistance(business)],
    ' · ',
  );

  return (
    <Tappable
      aria-label={joined([business.tradeName, place, tag.text, kind])}
      onPress={() => onPress(business)}
      style={styles.row}
    >
      <IconDisc icon={TYPE_ICONS[business.type]} />
      <View style={styles.words}>
        <BodyText kind="label">{business.tradeName}</BodyText>
        <BodyText kind="caption">{place}</BodyText>
        <WrappingRow>
          <Tag {...tag} />
          <BodyText kind="caption">{kind}</BodyText>
        </WrappingRow>
      </View>
      <Glyph color={PALETTE.inkMuted} name="chevron-right" />
    </Tappable>
  );
});
