// Address points are stored a street at a time: one row holds, for one street
// in one ZIP and city, its house numbers and their positions as 32-bit integers.

export const UNITS_PER_DEGREE = 1e6;

const ROUGH_UNITS = UNITS_PER_DEGREE / 100;

/** Cut to 0.01° or less, so that it can be a kilometer from the door. */
export const isRough = ({ lat, lon }) =>
  [lat, lon].every(
    (degrees) => Math.round(degrees * UNITS_PER_DEGREE) % ROUGH_UNITS === 0,
  );

/** The points of a stored street whose numbers are within `reach` of `wanted`. */
export function pointsNear(street, wanted, reach) {
  const { numbers, positions } = street;
  const points = [];
  for (let at = 0; at < numbers.length; at += 4) {
    const number = numbers.readInt32LE(at);
    if (Math.abs(number - wanted) > reach) continue;
    points.push({
      lat: positions.readInt32LE(2 * at) / UNITS_PER_DEGREE,
      lon: positions.readInt32LE(2 * at + 4) / UNITS_PER_DEGREE,
      number,
      street,
    });
  }
  return points.filter((point) => !isRough(point));
}
