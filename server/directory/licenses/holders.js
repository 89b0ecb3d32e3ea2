const OWN_HOLDER = 'permit-';

/** The holder of a permit for which the file names none. */
export const ownHolderId = (permitNumber) => OWN_HOLDER + permitNumber;

const isOwnHolder = (holderId) => holderId.startsWith(OWN_HOLDER);

/** A blank on either day is never a change of holder. */
export const isChangeOfHolder = (before, after) =>
  before !== after && !isOwnHolder(before) && !isOwnHolder(after);
