// Who holds a permit, from one day's file to the next.
import { spellings, wordsOf } from '../geocoding/capitalWords.js';
import { everyPermit } from './records.js';

const OWN_HOLDER = 'permit-';

/** The first holder of a permit for which the file names none. */
const ownHolderId = (permitNumber) => OWN_HOLDER + permitNumber;

export const isOwnHolder = (holderId) => holderId.startsWith(OWN_HOLDER);

/** Whether these are two ids, and the file gave both. */
const isChangeOfHolder = (before, after) =>
  before !== after && [before, after].every((id) => id && !isOwnHolder(id));

const IN_FULL = spellings(`
  BROTHERS BROS, ASSOCIATION ASSN ASSOC, ENTERPRISES ENTERPRISE ENT,
  INTERNATIONAL INTL, MANAGEMENT MGMT, RESTAURANTS RESTAURANT, SAINT ST,
  TEXAS TX, FORT FT`);
const FILLERS =
  /\b(?:THE|AND|L ?L ?[CP]|L ?P|L ?C|LTD|LIMITED|LIABILITY|PARTNERSHIP|INC|INCORPORATED|CO|COMPANY|CORP|CORPORATION)\b/g;

const nameWords = (name) =>
  wordsOf(wordsOf(name).join(' ').replace(FILLERS, '')).map(
    (word) => IN_FULL.get(word) ?? word,
  );

/**
 * Whether one name respells the other: in case, punctuation, spacing, order or
 * form of company. Another letter makes another name, as Joan is not John.
 */
export function isSameOwner(a, b) {
  if (a === b) return true;
  const [ours, theirs] = [nameWords(a), nameWords(b)];
  return (
    ours.join('') === theirs.join('') ||
    ours.sort().join(' ') === theirs.sort().join(' ')
  );
}

/** A blank `holderId` is an unknown one. With a blank name, only the ids can tell. */
export function hasChangedHands(before, holderId, ownerName) {
  if (holderId === before.permitHolderId) return false;
  return before.ownerName && ownerName
    ? !isSameOwner(before.ownerName, ownerName)
    : isChangeOfHolder(before.permitHolderId, holderId);
}

/** Whether a license gives its permit another owner, or another known id. */
export const hasNewHolder = ({ holderId, ownerName }, before) =>
  hasChangedHands(before, holderId, ownerName) ||
  isChangeOfHolder(before.permitHolderId, holderId);

/**
 * A license's holder, `{id, name}`, given the business that had its permit. A
 * blank cell keeps what was known, but a new owner always gets a new holder id.
 */
export function holderOf({ holderId, ownerName, permit }, before, edition) {
  const own = ownHolderId(permit.number);
  if (!before) return { id: holderId || own, name: ownerName };
  if (hasChangedHands(before, holderId, ownerName)) {
    return { id: holderId || `${own}-${edition}`, name: ownerName };
  }
  return {
    id: holderId || before.permitHolderId,
    name: ownerName || before.ownerName,
  };
}

const statusOf = (business, wanted) =>
  everyPermit(business).find(({ number }) => number === wanted).status;

/**
 * The permits whose holder id is new, as two maps of permit number -> `{from,
 * to}` (holder ids): `changedHands`, and `newHolderIds` where the owner is the
 * same. `suspended` is a set of permit numbers. An import announces these, with
 * `sampleRetired`.
 */
export function holderChanges(businesses, byPermit) {
  const changes = {
    changedHands: new Map(),
    newHolderIds: new Map(),
    suspended: new Set(),
  };
  for (const business of businesses) {
    for (const { number, status } of everyPermit(business)) {
      const before = byPermit.get(number);
      if (!before) continue;
      if (status === 'suspended' && statusOf(before, number) !== status)
        changes.suspended.add(number);
      const [from, to] = [before.permitHolderId, business.permitHolderId];
      if (from === to) continue;
      const sold = hasChangedHands(before, to, business.ownerName);
      changes[sold ? 'changedHands' : 'newHolderIds'].set(number, { from, to });
    }
  }
  return changes;
}
