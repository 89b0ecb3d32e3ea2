import dayjs from 'dayjs';
import { checkComplaint } from '../../../../rules/complaints.js';
import { MINUTE_MS } from '../../../../rules/time.js';
import { newId } from '../../device/ids.js';

// The very minute at which the form was opened would date an anonymous visit.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The values that say nothing of an incident. */
export const MODES = ['anonymous', 'keepNothing', 'typesPlace'];

const lastQuarterHour = (now) => dayjs(now - (now % QUARTER_HOUR_MS)).format();

export const emptyValues = () => ({
  anonymous: true,
  business: null,
  category: undefined,
  description: '',
  id: newId(),
  keepNothing: false,
  occurredAt: lastQuarterHour(Date.now()),
  photos: [],
  placeAddress: '',
  placeName: '',
  position: null,
  reporterEmail: '',
  reporterName: '',
  reporterPhone: '',
  typesPlace: false,
});

/** The values for a `business`, or for a place that is typed from `placeName` on. */
export function placeValues({ business, placeName }) {
  if (business) {
    const { address, city, county, id, state, tradeName } = business;
    return {
      business: { address, city, county, id, state, tradeName },
      typesPlace: false,
    };
  }
  if (placeName == null) return {};
  return { business: null, typesPlace: true, ...(placeName && { placeName }) };
}

/** The shared rules, on the fields that these values would send. */
export function check(values, isFindingPosition) {
  const { business, placeAddress, placeName, position, typesPlace } = values;
  const place = typesPlace
    ? { placeAddress, placeName }
    : {
        businessId: business?.id,
        placeAddress: undefined,
        placeName: undefined,
      };
  const result = checkComplaint(
    { ...values, ...place, ...position },
    Date.now(),
  );
  return isFindingPosition
    ? { fields: { ...result.fields, position: 'complaint.position.wait' } }
    : result;
}
