import dayjs from 'dayjs';

export const EXPIRY_WARNING_DAYS = 60;

/** A permit under renewal stays active past its date, and is not warned of. */
export function expiresSoon({ permitExpiresAt, permitStatus }) {
  if (permitStatus !== 'active' || !permitExpiresAt) return false;
  const days = dayjs(permitExpiresAt).diff(dayjs().startOf('day'), 'day');
  return days >= 0 && days <= EXPIRY_WARNING_DAYS;
}

const sortBy = (items, keyOf) =>
  items
    .map((item) => [keyOf(item), item])
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, item]) => item);

const STATE_ORDER = ['pending', 'linked', 'revoked'];
const STATUS_ORDER = ['suspended', 'expired', 'cancelled', 'active'];

/** What needs attention comes first; then the last used, and by name and place. */
export function sortLinks(links, lastUsed) {
  const sortKey = ({ business, permitNumber, permitStatus, state }) =>
    [
      STATE_ORDER.indexOf(state),
      STATUS_ORDER.indexOf(permitStatus),
      String([...lastUsed, permitNumber].indexOf(permitNumber)).padStart(3, 0),
      business.tradeName,
      business.city,
      business.address,
    ]
      .join('\n')
      .toLowerCase();
  return sortBy(links, sortKey);
}

const plain = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\d\s]/gu, '');

export function textsOfLink({ business = {}, permitClass, permitNumber }) {
  const { address, city, tradeName, zip } = business;
  return [tradeName, address, city, zip, permitClass, permitNumber];
}

export const textsOfPerson = ({ displayName, email, places }) => [
  displayName,
  email,
  ...places.flatMap(textsOfLink),
];

/** Gives `find(typed)`: the items that have every word somewhere in `textsOf(item)`. */
export function searchIn(items, textsOf) {
  const texts = items.map((item) =>
    plain(textsOf(item).join('')).replace(/\s/g, ''),
  );
  return (typed) => {
    const words = plain(typed).split(/\s+/);
    return items.filter((_, at) => words.every((w) => texts[at].includes(w)));
  };
}

/**
 * Each employee and other holder on these links, once and by name. `places` are
 * their permits, and `linkIds` has one of their links for each holder id.
 */
export function peopleOf(links) {
  const people = new Map();
  function add(link, role, listed) {
    const { displayName, email, id, permitNumber = link.permitNumber } = listed;
    const blank = { linkIds: new Map(), places: [], removable: true, role };
    const person = people.get(email) ?? { ...blank, displayName, email };
    if (role === 'holder') person.role = role;
    person.removable &&= listed.removable ?? true;
    person.linkIds.set(link.permitHolderId, id);
    person.places.push(
      permitNumber === link.permitNumber ? link : { permitNumber },
    );
    people.set(email, person);
  }
  for (const link of links) {
    link.employees?.forEach((one) => add(link, 'employee', one));
    link.holders?.forEach((one) => add(link, 'holder', one));
  }
  const nameOf = ({ displayName, email }) => plain(displayName || email);
  return sortBy([...people.values()], nameOf);
}

export function uniqueBy(items, keyOf) {
  const seen = new Set();
  return items.filter(
    (item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)),
  );
}
