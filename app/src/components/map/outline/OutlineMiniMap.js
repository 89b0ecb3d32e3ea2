import { observer } from 'mobx-react';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { project } from '../../../../../rules/geometry.js';
import { kmAcross, scaleAt } from '../camera.js';
import { MAP_COLORS } from '../colors.js';
import MarkerBadge from '../MarkerBadge.js';
import Basemap from './Basemap.js';
import MapLegend from './MapLegend.js';
import useStreets from './useStreets.js';

const BLOCK_ZOOM = 16.4;
// For an area, or with no streets to show, it stands back for the towns around.
const TOWN_ZOOM = 9.9;

const styles = StyleSheet.create({
  middle: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});

export default observer(function OutlineMiniMap({ business, radiusKm, size }) {
  const { lat, locationPrecision, lon } = business;
  const markers = useMemo(() => [project({ lat, lon })], [lat, lon]);
  const wanted = { ...markers[0], zoom: radiusKm ? TOWN_ZOOM : BLOCK_ZOOM };
  const { hasAnswer, tiles } = useStreets(wanted, size);
  const expectsStreets = hasAnswer
    ? tiles.length > 0
    : locationPrecision === 'street';
  const camera = expectsStreets ? wanted : { ...wanted, zoom: TOWN_ZOOM };

  return (
    <View style={styles.middle}>
      <Basemap {...camera} {...size} isFixed markers={markers} tiles={tiles}>
        {radiusKm && (
          <Circle
            cx={size.width / 2}
            cy={size.height / 2}
            fill={MAP_COLORS.area}
            r={(radiusKm * scaleAt(camera.zoom)) / kmAcross(camera)}
            stroke={MAP_COLORS.areaEdge}
            strokeDasharray="5 3"
            strokeWidth={2}
          />
        )}
      </Basemap>
      {!radiusKm && <MarkerBadge />}
      <MapLegend {...camera} hasStreets={tiles.length > 0} />
    </View>
  );
});
