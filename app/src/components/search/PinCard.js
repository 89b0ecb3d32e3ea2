import { FlatList, StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import GlyphButton from '../../common/GlyphButton.js';
import WrappingRow from '../../common/WrappingRow.js';
import { COLUMN, PALETTE, RAISED, RULED, SIZE } from '../../theme.js';
import { counted } from '../wording.js';
import BusinessRow from './BusinessRow.js';
import { joined } from '../../formats.js';

const styles = StyleSheet.create({
  card: {
    ...COLUMN,
    ...RAISED,
    backgroundColor: PALETTE.surface,
    bottom: 0,
    maxHeight: '60%',
    position: 'absolute',
  },
  cardHead: { ...RULED, flexWrap: 'nowrap', paddingLeft: SIZE.gutter },
  cardTitle: { flex: 1 },
});

/** The businesses at the spot that was tapped. */
export default function PinCard({ onClose, onOpen, pins }) {
  const approximate = pins.some((pin) => pin.locationPrecision !== 'address');
  return (
    <View style={styles.card}>
      <WrappingRow style={styles.cardHead}>
        <BodyText kind="caption" style={styles.cardTitle}>
          {joined(
            [
              `${counted(pins.length, 'business', 'businesses')} here`,
              approximate && 'approximate location',
            ],
            ' · ',
          )}
        </BodyText>
        <GlyphButton icon="close" label="Close" onPress={onClose} />
      </WrappingRow>
      <FlatList
        data={pins}
        nestedScrollEnabled
        renderItem={({ item }) => (
          <BusinessRow business={item} onPress={onOpen} />
        )}
      />
    </View>
  );
}
