import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { boundsOf, project } from '../../../../rules/geometry.js';
import { boundsAround, centerOf, TEXAS } from './camera.js';
import { toPoints } from './clustering.js';
import { FullMap } from './renderers.js';
import useSize from './useSize.js';

const CITY_SPAN_KM = 30;
// Pins that are close together still show some of their surroundings: a few
// blocks, or more where they stand for whole ZIPs.
const LEAST_SPAN_KM = { blocks: 0.4, zips: 4 };

const styles = StyleSheet.create({
  map: { flex: 1 },
});

function homeBounds(points, center, leastSpanKm) {
  if (center) return boundsAround(project(center), CITY_SPAN_KM);
  if (points.length === 0) return TEXAS;
  const { bottom, left, right, top } = boundsAround(
    centerOf(boundsOf(points)),
    leastSpanKm,
  );
  return boundsOf([...points, { x: left, y: top }, { x: right, y: bottom }]);
}

/**
 * Clustered pins, filling the parent. It opens on `center` (`{lat, lon}`), or else
 * on the places `around`, and closer if it `isOnStreets`. `here` is the user's
 * position. `onSelect` gets the pins on a tapped spot, and none for a tap beside
 * them; `onView` gets the box in view.
 */
export default function BusinessMap({
  around,
  center,
  isOnStreets,
  pins,
  ...props
}) {
  const [size, onLayout] = useSize();
  const points = useMemo(() => toPoints(pins), [pins]);

  const leastSpanKm = LEAST_SPAN_KM[isOnStreets ? 'blocks' : 'zips'];
  // Equal bounds are the same object, so that a redraw leaves the view alone.
  const boundsText = JSON.stringify(
    homeBounds((around ?? pins).map(project), center, leastSpanKm),
  );
  const home = useMemo(() => JSON.parse(boundsText), [boundsText]);

  return (
    <View onLayout={onLayout} style={styles.map}>
      <FullMap home={home} points={points} size={size} {...props} />
    </View>
  );
}
