import dayjs from 'dayjs';
import { checkComplaint } from '../../../../rules/complaints.js';
import { newId } from '../../device/ids.js';

const ENTERED = [
  'category',
  'description',
  'placeAddress',
  'placeName',
  'position',
  'reporterEmail',
  'reporterName',
  'reporterPhone',
];

export const emptyValues = () => ({
  anonymous: true,
  business: null,
  category: undefined,
  description: '',
  id: newId(),
  occurredAt: dayjs().format(),
  photos: [],
  placeAddress: '',
  placeName: '',
  position: null,
  reporterEmail: '',
  reporterName: '',
  reporterPhone: '',
  typesPlace: false,
});

/** The shared rules, on the fields that these values would send. */
export function check(values) {
  const { business, placeAddress, placeName, position, typesPlace } = values;
  const place = typesPlace
    ? { placeAddress, placeName }
    : {
        businessId: business?.id,
        placeAddress: undefined,
        placeName: undefined,
      };
  return checkComplaint({ ...values, ...place, ...position }, Date.now());
}

/** True if they hold more than the form opens with. */
export const areStarted = (values) =>
  values.photos.length > 0 || ENTERED.some((name) => values[name]);
