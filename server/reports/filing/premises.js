import { zoneOfCounty } from '../../../rules/time.js';

// All of Texas west of here keeps the time of El Paso.
const MOUNTAIN_TIME_WEST_OF = -104.92;

/** A typed address names no county, and neither do some rows of the file. */
export const zoneOfPlace = ({ county, lon }) =>
  zoneOfCounty(county || (lon < MOUNTAIN_TIME_WEST_OF ? 'El Paso' : undefined));
