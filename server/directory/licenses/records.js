// How a business is stored. What only reviewers may see has a column of its
// own, which the queries behind search never select.

export const publicPart = ({
  formerPermits,
  listed,
  mailingAddresses,
  ...business
}) => business;

export function toRow(edition, business) {
  const { formerPermits, id, listed, mailingAddresses } = business;
  return {
    edition,
    id,
    listed: Number(listed),
    privateRecord: JSON.stringify({ formerPermits, mailingAddresses }),
    publicRecord: JSON.stringify(publicPart(business)),
  };
}

/**
 * A Business with `listed`, `formerPermits` (those that left the file while it
 * stayed) and `mailingAddresses` (in the order of `permits`).
 */
export const fromRow = (row) =>
  Object.assign(JSON.parse(row.publicRecord), JSON.parse(row.privateRecord), {
    listed: row.listed === 1,
  });

export const everyPermit = (business) => [
  ...business.permits,
  ...business.formerPermits,
];
