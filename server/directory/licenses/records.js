// How a business is stored. What only reviewers may see has a column of its
// own, which the queries behind search never select.

export const publicPart = ({
  formerPermits,
  listed,
  mailingAddresses,
  movedPermit,
  permitHistory,
  ...business
}) => business;

export const toRow = (business) => ({
  id: business.id,
  listed: Number(business.listed),
  privateRecord: JSON.stringify({
    formerPermits: business.formerPermits,
    mailingAddresses: business.mailingAddresses,
    movedPermit: business.movedPermit,
    permitHistory: business.permitHistory,
  }),
  publicRecord: JSON.stringify(publicPart(business)),
});

/**
 * A Business with `listed`, `formerPermits` (those that left the file while it
 * stayed), `mailingAddresses` (in the order of `permits`) and `permitHistory`. One
 * that has joined another has no permits, and the number of a `movedPermit`.
 */
export const fromRow = (row) =>
  Object.assign(
    JSON.parse(row.publicRecord),
    { listed: row.listed === 1, permitHistory: {} },
    JSON.parse(row.privateRecord),
  );

export const everyPermit = (business) => [
  ...business.permits,
  ...business.formerPermits,
];
