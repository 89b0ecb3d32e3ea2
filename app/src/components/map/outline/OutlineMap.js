import { observer } from 'mobx-react';
import { memo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { project } from '../../../../../rules/geometry.js';
import { t } from '../../../i18n.js';
import { frame, move, toScreen } from '../camera.js';
import MarkerBadge, { MARKER_SIZE } from '../MarkerBadge.js';
import useClusters from '../useClusters.js';
import Basemap from './Basemap.js';
import MapButtons from './MapButtons.js';
import MapLegend from './MapLegend.js';
import slidingSheet from './slidingSheet.js';
import useStreets from './useStreets.js';
import useTouches from './useTouches.js';
import useWheelAndKeys from './useWheelAndKeys.js';
import YouAreHere from './YouAreHere.js';

const WHEREABOUTS_FROM_ZOOM = 10;
const HALF = MARKER_SIZE / 2;

const styles = StyleSheet.create({
  marker: { borderRadius: HALF, margin: -HALF, position: 'absolute' },
  pressed: { opacity: 0.7 },
  surface: {
    inset: 0,
    overflow: 'hidden',
    position: 'absolute',
    userSelect: 'none',
  },
});

const Marker = memo(function Marker({ cluster, onPress, x, y }) {
  return (
    <Pressable
      aria-label={cluster.name}
      onPress={() => onPress(cluster)}
      role="button"
      style={({ pressed }) => [
        styles.marker,
        { left: x, top: y },
        pressed && styles.pressed,
      ]}
    >
      <MarkerBadge {...cluster} />
    </Pressable>
  );
});

/** The map for where the platform has none: counties, towns and imported streets. */
export default observer(function OutlineMap({ here, home, ...props }) {
  const { onSelect, size } = props;
  // The user's own view holds until there is a new home.
  const [chosen, setChosen] = useState(null);
  const cameraOf = (view) =>
    view?.home === home ? view.camera : frame(home, size);
  const camera = cameraOf(chosen);
  const moveBy = (change) =>
    setChosen((view) => ({ camera: move(cameraOf(view), change), home }));

  const { all, press, visible } = useClusters({
    camera,
    margin: HALF,
    onMove: (next) => setChosen({ camera: next, home }),
    ...props,
  });

  const { anchor, sheet, style } = slidingSheet(camera, size);
  const { tiles } = useStreets(anchor, sheet);

  const surface = useRef(null);
  const { handlers, hasDragged } = useTouches(surface, {
    onMove: moveBy,
    onTap: () => onSelect([]),
  });
  useWheelAndKeys(surface, moveBy);

  // These stay the same, so that a pan draws no marker or button again.
  const goHome = useLatestCallback(() => setChosen(null));
  const zoomBy = useLatestCallback((steps) => moveBy({ steps }));
  const onPress = useLatestCallback(
    (cluster) => hasDragged() || press(cluster),
  );

  return (
    <>
      <View
        aria-label={t('map.results')}
        ref={surface}
        role="group"
        style={styles.surface}
        {...handlers}
      >
        <View style={style}>
          <Basemap {...anchor} {...sheet} markers={all} tiles={tiles} />
          {here && <YouAreHere {...toScreen(project(here), anchor, sheet)} />}
          {visible.map((cluster) => (
            <Marker
              cluster={cluster}
              key={cluster.id}
              onPress={onPress}
              {...toScreen(cluster, anchor, sheet)}
            />
          ))}
        </View>
      </View>
      <MapLegend
        {...anchor}
        hasStreets={tiles.length > 0}
        namesPlace={camera.zoom >= WHEREABOUTS_FROM_ZOOM}
      />
      <MapButtons onHome={goHome} onZoom={zoomBy} zoom={camera.zoom} />
    </>
  );
});
