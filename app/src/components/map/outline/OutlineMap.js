import { observer } from 'mobx-react';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { project } from '../../../../../rules/geometry.js';
import { t } from '../../../i18n.js';
import { frame, move, toScreen } from '../camera.js';
import MarkerBadge, { MARKER_SIZE } from '../MarkerBadge.js';
import useClusters from '../useClusters.js';
import Basemap, { anchorOf, MARGIN } from './Basemap.js';
import MapButtons from './MapButtons.js';
import MapLegend from './MapLegend.js';
import { whereabouts } from './measures.js';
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

  const { tiles } = useStreets(anchorOf(camera), size, MARGIN);

  const surface = useRef(null);
  const { handlers, hasDragged } = useTouches(surface, {
    onMove: moveBy,
    onTap: () => onSelect([]),
  });
  useWheelAndKeys(surface, moveBy);

  const renderMarker = (cluster) => {
    const { x, y } = toScreen(cluster, camera, size);
    return (
      <Pressable
        aria-label={cluster.name}
        key={cluster.id}
        onPress={() => hasDragged() || press(cluster)}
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
  };

  return (
    <>
      <View
        aria-label={t('map.results')}
        ref={surface}
        role="group"
        style={styles.surface}
        {...handlers}
      >
        <Basemap camera={camera} markers={all} size={size} tiles={tiles} />
        {here && <YouAreHere {...toScreen(project(here), camera, size)} />}
        {visible.map(renderMarker)}
      </View>
      <MapLegend
        camera={camera}
        hasStreets={tiles.length > 0}
        place={camera.zoom >= WHEREABOUTS_FROM_ZOOM && whereabouts(camera)}
      />
      <MapButtons
        onHome={() => setChosen(null)}
        onZoom={(steps) => moveBy({ steps })}
        zoom={camera.zoom}
      />
    </>
  );
});
