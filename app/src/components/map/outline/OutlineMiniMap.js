import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { kmAcross, project, scaleAt } from '../camera.js';
import { MAP_COLORS } from '../colors.js';
import MarkerBadge from '../MarkerBadge.js';
import Basemap from './Basemap.js';
import MapLegend from './MapLegend.js';

// With no streets to show, it stands back far enough for the towns around.
const ZOOM = 9.9;

const styles = StyleSheet.create({
  middle: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});

export default function OutlineMiniMap({ business, radiusKm, size }) {
  const { lat, lon } = business;
  const markers = useMemo(() => [project({ lat, lon })], [lat, lon]);
  const camera = { ...markers[0], zoom: ZOOM };

  return (
    <View style={styles.middle}>
      <Basemap camera={camera} markers={markers} size={size}>
        {radiusKm && (
          <Circle
            cx={size.width / 2}
            cy={size.height / 2}
            fill={MAP_COLORS.area}
            r={(radiusKm * scaleAt(ZOOM)) / kmAcross(camera)}
            stroke={MAP_COLORS.areaEdge}
            strokeDasharray="5 3"
            strokeWidth={2}
          />
        )}
      </Basemap>
      {!radiusKm && <MarkerBadge />}
      <MapLegend camera={camera} />
    </View>
  );
}
