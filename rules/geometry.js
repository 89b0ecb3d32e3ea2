const RADIANS = Math.PI / 180;

/** Web Mercator, from 0 to 1 across the world, as on both platform maps. */
export const project = ({ lat, lon }) => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI),
});

export const unproject = ({ x, y }) => ({
  lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lon: (x - 0.5) * 360,
});

export function boundsOf(points) {
  const bounds = { bottom: 0, left: 1, right: 0, top: 1 };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** Whether a point lies within closed rings, by the edges that a ray from it crosses. */
export function encloses(rings, point) {
  const crosses = (a, b) =>
    a.y > point.y !== b.y > point.y &&
    point.x < a.x + ((b.x - a.x) * (point.y - a.y)) / (b.y - a.y);
  const crossings = rings.flatMap((ring) =>
    ring.slice(1).filter((end, i) => crosses(ring[i], end)),
  );
  return crossings.length % 2 === 1;
}
