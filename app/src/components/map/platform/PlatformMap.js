import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { contains, frame, viewBounds } from '../camera.js';
import MarkerBadge, { MARKER_SIZE } from '../MarkerBadge.js';
import useClusters from '../useClusters.js';
import {
  fromCoordinate,
  fromRegion,
  toCoordinate,
  toRegion,
} from './regions.js';

const MIDDLE = { x: 0.5, y: 0.5 };
const MARKER_BOX = { height: MARKER_SIZE, width: MARKER_SIZE };
// Markers just out of view are there already when a pan brings them in.
const MARGIN = 120;

/** Apple's map on iOS and Google's on Android, under our own clusters. */
export default function PlatformMap({ here, home, ...props }) {
  const { onSelect, size } = props;
  const map = useRef(null);
  const [isReady, setReady] = useState(false);
  const [region, setRegion] = useState(() => toRegion(frame(home, size), size));
  const [initialRegion] = useState(region);
  const camera = fromRegion(region, size);

  const onMove = (next) => map.current.animateToRegion(toRegion(next, size));
  const goHome = useEffectEvent(() => onMove(frame(home, size)));
  useEffect(() => {
    if (isReady) goHome();
  }, [home, isReady]);

  const { press, visible } = useClusters({
    camera,
    margin: MARGIN,
    onMove,
    ...props,
  });

  // The map can also be told of a tap that was a marker's.
  const pressBackground = ({ nativeEvent: { action, coordinate } }) => {
    const finger = viewBounds(
      { ...fromCoordinate(coordinate), zoom: camera.zoom },
      MARKER_BOX,
    );
    const isMarkers =
      action === 'marker-press' ||
      visible.some((cluster) => contains(finger, cluster));
    if (!isMarkers) onSelect([]);
  };

  return (
    <MapView
      initialRegion={initialRegion}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPress={pressBackground}
      onRegionChangeComplete={(next) => setRegion(next)}
      pitchEnabled={false}
      ref={map}
      rotateEnabled={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsUserLocation={Boolean(here)}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
    >
      {visible.map((cluster) => (
        <Marker
          accessibilityLabel={cluster.name}
          accessibilityRole="button"
          accessible
          anchor={MIDDLE}
          coordinate={toCoordinate(cluster)}
          // Android draws a marker into a bitmap, which a new key renews.
          key={`${cluster.id} ${cluster.name} ${cluster.isSelected}`}
          onPress={() => press(cluster)}
          // Google's marker is no view: TalkBack reads its title, and not its label.
          title={Platform.OS === 'android' ? cluster.name : undefined}
        >
          <MarkerBadge {...cluster} />
        </Marker>
      ))}
    </MapView>
  );
}
