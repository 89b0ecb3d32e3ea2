// An approximate pin is the middle of a ZIP code or a city. The maps app then
// gets the street address to look up, and the pin only says where to look.

const isExact = ({ locationPrecision }) => locationPrecision === 'address';

const position = ({ lat, lon }) => (lat == null ? null : `${lat},${lon}`);

// Android reads parentheses as the ends of a pin's label.
const encode = (text) =>
  encodeURIComponent(text.replace(/[()]/g, ' ').replace(/\s+/g, ' ').trim());

// A license's address can go on to other lots, a suite or whom to ask for.
const BEYOND_THE_STREET =
  /\s('|(includ\w*|exclud\w*|attn|c\/o|stes?|suites?|unit|bldg|building|space|spc)\b).*/i;

function streetOf(address) {
  const lines = address.split(/,\s*/);
  const numbered = lines.find((line) => /^\d+\S*\s/.test(line));
  return (numbered ?? address).replace(BEYOND_THE_STREET, '').trim();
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
