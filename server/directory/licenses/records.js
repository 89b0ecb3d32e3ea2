// How a business is stored. What only reviewers may see has a column of its
// own, which the queries behind search never select.

export const publicPart = ({
  formerPermits,
  listed,
  mailingAddresses,
  permitHistory,
  ...business
}) => business;

export function toRow(business) {
  const { formerPermits, id, listed, mailingAddresses, permitHistory } =
    business;
  return {
    id,
    listed: Number(listed),
    privateRecord: JSON.stringify({
      formerPermits,
      mailingAddresses,
      permitHistory,
    }),
    publicRecord: JSON.stringify(publicPart(business)),
  };
}

/**
 * A Business with `listed`, `formerPermits` (those that left the file while it
 * stayed), `mailingAddresses` (in the order of `permits`) and `permitHistory`.
 */
export function fromRow(row) {
  const business = JSON.parse(row.publicRecord);
  const {
    formerPermits,
    mailingAddresses,
    permitHistory = {},
  } = JSON.parse(row.privateRecord);
  const listed = row.listed === 1;
  return Object.assign(business, {
    formerPermits,
    listed,
    mailingAddresses,
    permitHistory,
  });
}

export const everyPermit = (business) => [
  ...business.permits,
  ...business.formerPermits,
];
