// An approximate pin is on the block, or the middle of a ZIP code. The maps app then
// gets the street address to look up, and the pin only says where to look.

const isExact = ({ locationPrecision }) => locationPrecision === 'address';

const position = ({ lat, lon }) => (lat == null ? null : `${lat},${lon}`);

// Android reads parentheses as the ends of a pin's label.
const encode = (text) =>
  encodeURIComponent(text.replace(/[()]/g, ' ').replace(/\s+/g, ' ').trim());

// A building's name may come first. A road's number or a distance is no house's.
const FROM_THE_HOUSE =
  /(?:^|[, ](?<!\b(?:hwy|highway|[fr]m|[cr]r|[is]h|us|loop|rd|road|pier) ))(\d+(?!\d|st\b|[nr]d\b|th\b)\S* .*)/i;
const BY_DISTANCE = /^\D.*\d (?:mi?|miles?|blks)\b/i;

// The house number, any direction, and the first word of the street's name.
const OPENING =
  /^\S+ (?:(?:[nsew]|[ns][ew]|north|south|east|west)\W+)?[^\s,]*/i;

// It can go on to other lots, a suite or whom to ask for. "Space Center Blvd" is none.
const BEYOND_THE_STREET =
  /(?:,| '| (?:includ\w*|exclud\w*|attn|c\/o|stes?|suites?|unit|bldg|spc|(?:building|space)(?!(?: [a-z]+)? (?:st|rd|dr|ave|blvd|ln|way)\b))\b).*/i;

/** The house number and the street in a license's address. One with no house stays whole. */
function streetOf(address) {
  const house = !BY_DISTANCE.test(address) && FROM_THE_HOUSE.exec(address)?.[1];
  if (!house) return address;
  const [opening] = OPENING.exec(house);
  const rest = house.slice(opening.length).replace(BEYOND_THE_STREET, '');
  return opening.replaceAll(',', '') + rest;
}

const postalAddress = ({ address, city, state, tradeName, zip }) =>
  encode(
    [address ? streetOf(address) : tradeName, city, state, zip]
      .filter(Boolean)
      .join(', '),
  );

export function geoLink(business) {
  const pin = position(business);
  return isExact(business)
    ? `geo:${pin}?q=${pin}(${encode(business.tradeName)})`
    : `geo:${pin ?? '0,0'}?q=${postalAddress(business)}`;
}

export function appleMapsLink(business) {
  const pin = position(business);
  if (isExact(business)) return `maps:?daddr=${pin}`;
  return `maps:?daddr=${postalAddress(business)}${pin ? `&sll=${pin}` : ''}`;
}
