import { FlatList, StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import GlyphButton from '../../common/GlyphButton.js';
import PagedRows from '../../common/PagedRows.js';
import WrappingRow from '../../common/WrappingRow.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { countOf } from '../../stores/search/pins.js';
import { CARD, COLUMN, PALETTE, RAISED, RULED, SIZE } from '../../theme.js';
import BusinessRow from './BusinessRow.js';

const styles = StyleSheet.create({
  card: {
    ...COLUMN,
    ...RAISED,
    backgroundColor: PALETTE.surface,
    borderTopLeftRadius: CARD.borderRadius,
    borderTopRightRadius: CARD.borderRadius,
    bottom: 0,
    maxHeight: '60%',
    position: 'absolute',
  },
  cardHead: { ...RULED, flexWrap: 'nowrap', paddingLeft: SIZE.gutter },
  cardTitle: { flex: 1 },
  paged: { height: '60%' },
});

/** The businesses at the spot that was tapped: its `pins`, or the `rows` that they stand for. */
export default function PinCard({ onChoose, onClose, pins, rows }) {
  const close = pins.filter(({ closeMatch }) => closeMatch).length;
  const title = [
    t('map.here', { count: countOf(pins) }),
    close > 0 && t('search.close.count', { count: close }),
    pins.some((pin) => pin.locationPrecision !== 'address') &&
      t('map.approximate'),
  ];
  const renderItem = ({ item }) => (
    <BusinessRow business={item} onPress={onChoose} />
  );

  return (
    <View style={[styles.card, rows && styles.paged]}>
      <WrappingRow style={styles.cardHead}>
        <BodyText kind="caption" style={styles.cardTitle}>
          {joined(title, ' · ')}
        </BodyText>
        <GlyphButton icon="close" label={t('common.close')} onPress={onClose} />
      </WrappingRow>
      {rows ? (
        <PagedRows
          failureTitle={t('search.failed')}
          pages={rows}
          renderItem={renderItem}
        />
      ) : (
        <FlatList data={pins} nestedScrollEnabled renderItem={renderItem} />
      )}
    </View>
  );
}
