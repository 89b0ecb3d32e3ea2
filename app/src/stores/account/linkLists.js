import dayjs from 'dayjs';

export const EXPIRY_WARNING_DAYS = 60;

/** A permit under renewal stays active past its date, and is not warned of. */
export function expiresSoon({ permitExpiresAt, permitStatus }) {
  if (permitStatus !== 'active' || !permitExpiresAt) return false;
  const days = dayjs(permitExpiresAt).diff(dayjs().startOf('day'), 'day');
  return days >= 0 && days <= EXPIRY_WARNING_DAYS;
}

const STATE_ORDER = ['pending', 'linked', 'revoked'];

/** What waits comes first; then the last used, the active, and by name and place. */
export function inUsefulOrder(links, lastUsed) {
  const sortKey = ({ business, permitNumber, permitStatus, state }) =>
    [
      STATE_ORDER.indexOf(state),
      String([...lastUsed, permitNumber].indexOf(permitNumber)).padStart(3, 0),
      Number(permitStatus !== 'active'),
      business.tradeName,
      business.city,
      business.address,
    ]
      .join('\n')
      .toLowerCase();
  return links
    .map((link) => [sortKey(link), link])
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, link]) => link);
}

const plain = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d\s]/g, '');

/** Gives `find(typed)`: the links that have every word in their name, place or number. */
export function finderOf(links) {
  const texts = links.map(({ business, permitClass, permitNumber }) => {
    const { address, city, tradeName, zip } = business;
    const parts = [tradeName, address, city, zip, permitClass, permitNumber];
    return plain(parts.join('')).replace(/\s/g, '');
  });
  return (typed) => {
    const words = plain(typed).split(/\s+/);
    return links.filter((_, at) => words.every((w) => texts[at].includes(w)));
  };
}

export function uniqueBy(items, keyOf) {
  const seen = new Set();
  return items.filter(
    (item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)),
  );
}
