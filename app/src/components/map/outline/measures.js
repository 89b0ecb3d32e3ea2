import { formatNumber } from '../../../formats.js';
import { t } from '../../../i18n.js';
import { kmAcross, scaleAt } from '../camera.js';
import { countyAt, townNear } from './geography.js';

const KM_PER_MILE = 1.609344;
const FEET_PER_MILE = 5280;

/** The largest of 1, 2, 5, 10, 20... that is at most `limit`. */
function roundBelow(limit) {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * [5, 2, 1].find((digit) => digit * power <= limit);
}

/** A round distance, and its width of at most `maxWidth` screen points. */
export function scaleBar(camera, maxWidth) {
  const miles =
    (maxWidth * kmAcross(camera)) / scaleAt(camera.zoom) / KM_PER_MILE;
  const limit = miles >= 1 ? miles : miles * FEET_PER_MILE;
  const length = roundBelow(limit);
  return {
    text:
      miles >= 1
        ? t('search.miles', { miles: length })
        : t('map.feet', { feet: formatNumber(length) }),
    width: (maxWidth * length) / limit,
  };
}

/** "Near Austin, Travis County". Nothing outside Texas. */
export function whereabouts(point) {
  const county = countyAt(point);
  return (
    county && t('map.near', { county: county.name, town: townNear(point).name })
  );
}
