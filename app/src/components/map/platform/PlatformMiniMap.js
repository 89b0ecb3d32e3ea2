import { StyleSheet, useColorScheme } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { project } from '../../../../../rules/geometry.js';
import { PALETTE } from '../../../theme.js';
import { boundsAround, frame } from '../camera.js';
import { MAP_COLORS } from '../colors.js';
import { toRegion } from './regions.js';

const STREET_SPAN_KM = 0.4;

export default function PlatformMiniMap({ business, radiusKm, size }) {
  const scheme = useColorScheme();
  const spanKm = radiusKm ? 2 * radiusKm : STREET_SPAN_KM;
  const camera = frame(boundsAround(project(business), spanKm), size);
  const coordinate = { latitude: business.lat, longitude: business.lon };

  return (
    <MapView
      // Android takes the style when it makes the map, and none if `liteMode` is given.
      key={scheme}
      {...(scheme !== 'dark' && { liteMode: true })}
      region={toRegion(camera, size)}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
    >
      {radiusKm ? (
        <Circle
          center={coordinate}
          fillColor={MAP_COLORS.area}
          radius={radiusKm * 1000}
          strokeColor={MAP_COLORS.areaEdge}
          strokeWidth={2}
        />
      ) : (
        <Marker coordinate={coordinate} pinColor={PALETTE.teal} />
      )}
    </MapView>
  );
}
