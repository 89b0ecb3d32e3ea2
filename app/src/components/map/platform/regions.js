import { project, unproject } from '../../../../../rules/geometry.js';
import { viewBounds, zoomOf } from '../camera.js';

// Between our cameras and react-native-maps' regions.

export function toCoordinate(point) {
  const { lat, lon } = unproject(point);
  return { latitude: lat, longitude: lon };
}

export const fromCoordinate = ({ latitude, longitude }) =>
  project({ lat: latitude, lon: longitude });

export function toRegion(camera, size) {
  const { bottom, left, right, top } = viewBounds(camera, size);
  const northwest = unproject({ x: left, y: top });
  const southeast = unproject({ x: right, y: bottom });
  return {
    latitude: (northwest.lat + southeast.lat) / 2,
    latitudeDelta: northwest.lat - southeast.lat,
    longitude: (northwest.lon + southeast.lon) / 2,
    longitudeDelta: southeast.lon - northwest.lon,
  };
}

export const fromRegion = (region, { width }) => ({
  ...fromCoordinate(region),
  zoom: zoomOf((width * 360) / region.longitudeDelta),
});
