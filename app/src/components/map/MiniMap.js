import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n.js';
import { PALETTE } from '../../theme.js';
import { SmallMap } from './renderers.js';
import useSize from './useSize.js';

const HEIGHT = 180;

// About how far the door may be from a pin that is not an address match.
const RADIUS_KM = { city: 6, zip: 2.5 };

const styles = StyleSheet.create({
  frame: {
    backgroundColor: PALETTE.backdrop,
    height: HEIGHT,
    overflow: 'hidden',
  },
  picture: { flex: 1, pointerEvents: 'none' },
});

/** A picture of where a business is: a pin, or an area when approximate. */
export default function MiniMap({ business }) {
  const [size, onLayout] = useSize(HEIGHT);
  if (business.lat == null) return null;

  return (
    <View
      accessible
      aria-label={t('map.showing', { name: business.tradeName })}
      onLayout={onLayout}
      role="img"
      style={styles.frame}
    >
      <View aria-hidden style={styles.picture}>
        <SmallMap
          business={business}
          radiusKm={RADIUS_KM[business.locationPrecision]}
          size={size}
        />
      </View>
    </View>
  );
}
