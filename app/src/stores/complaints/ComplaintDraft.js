import dayjs from 'dayjs';
import {
  checkComplaint,
  defaultIncidentTime,
} from '../../../../rules/complaints.js';
import { newFollowUpKey } from '../../../../rules/followUp.js';
import { displayName } from '../../../../rules/licensedNames.js';
import PositionPick from './PositionPick.js';
import ReportDraft from './ReportDraft.js';

const emptyValues = () => ({
  anonymous: true,
  business: null,
  category: undefined,
  description: '',
  followUpKey: newFollowUpKey(),
  occurredAt: dayjs(defaultIncidentTime(Date.now())).format(),
  placeAddress: '',
  placeName: '',
  position: null,
  reporterEmail: '',
  reporterName: '',
  reporterPhone: '',
  typesPlace: false,
});

/** The values for a `business`, or for a place that is typed from `placeName` on. */
function placeValues({ business, placeName }) {
  if (business) {
    const { address, city, county, id, state, tradeName } = business;
    return {
      business: { address, city, county, id, state, tradeName },
      typesPlace: false,
    };
  }
  if (placeName == null) return {};
  return { business: null, placeAddress: '', placeName, typesPlace: true };
}

/** The shared rules, on the fields that these values would send. */
function check(values, isFindingPosition) {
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

const toEntry = (
  { anonymous, category, placeName },
  { business, followUpKey },
  keepNothing,
) => ({
  anonymous,
  followUpKey,
  kind: 'complaint',
  ...(!keepNothing && {
    businessId: business?.id,
    category,
    place: business?.tradeName ?? placeName,
  }),
});

/** The one violation report being written. */
export default class ComplaintDraft extends ReportDraft {
  #storage;

  constructor({ device, outbox, storage }) {
    super({
      check: (values) => check(values, this.position.busy),
      device,
      initial: emptyValues,
      key: 'draft:complaint',
      modes: ['anonymous', 'followUpKey', 'typesPlace'],
      onChange: ({ category }) =>
        category === 'human_trafficking' && storage.keepNothing(),
      outbox,
      storage,
      toEntry,
    });
    this.#storage = storage;
    this.position = new PositionPick({ ...device, form: this.form });
  }

  /** The place, as it is shown. */
  get placeName() {
    const { business, placeAddress, placeName, typesPlace } = this.form.values;
    return typesPlace
      ? placeName || placeAddress
      : displayName(business?.tradeName);
  }

  /**
   * Readies the draft for the form, about a `business`, a typed `placeName` or
   * neither. Returns false, changing nothing, if it holds a report that is not about that place.
   */
  begin(place = {}) {
    const { business, placeName } = place;
    if (!this.started) {
      this.reset(placeValues(place));
      return true;
    }
    if (business) return business.id === this.form.values.business?.id;
    return placeName == null;
  }

  /** Takes a `business` or a typed `placeName`, as the person has chosen. */
  changePlace(place) {
    const { business, typesPlace } = this.form.values;
    if (typesPlace || place.business?.id !== business?.id)
      this.position.leavePlace();
    this.form.set(placeValues(place));
  }

  /** The form's "Keep nothing" switch. */
  keepNothing(isOn) {
    if (isOn) this.#storage.keepNothing();
    else this.#storage.forget();
    return this.save();
  }

  reset(prefilled) {
    super.reset(prefilled);
    this.position.reset();
  }
}
