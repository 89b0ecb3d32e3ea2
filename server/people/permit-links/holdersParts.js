import { permitsOfHolders } from '../../directory/licenses/queries.js';
import { findAuthCodes } from './authCodeQueries.js';
import { permitsOf } from './authCodes.js';
import { isDistrusted } from './distrustQueries.js';
import { findOthersLinks } from './queries.js';
import Standing from './Standing.js';

const isLinkedHolder = ({ role, state }) =>
  role === 'holder' && state === 'linked';

/** holder id -> how many more of its permits the account could link at once. */
async function countUnlinked(db, standing, held) {
  const proved = held.filter(
    (link) => standing.proofOf(link.userId, link)?.id === link.id,
  );
  const counts = new Map();
  for (const link of proved) {
    if (!(await isDistrusted(db, link))) counts.set(link.holderId, 0);
  }
  const linked = new Set(permitsOf(held));
  const permits = await permitsOfHolders(db, [...counts.keys()]);
  for (const { holderId, number } of permits) {
    if (!linked.has(number)) counts.set(holderId, counts.get(holderId) + 1);
  }
  return counts;
}

/**
 * link id -> what only a linked holder sees, for those among an account's links.
 * A holder or a claim on a permit that the account has not linked is listed on
 * its first link to that holder.
 */
export async function holdersParts(db, userId, links) {
  const held = links.filter(isLinkedHolder);
  if (held.length === 0) return new Map();
  const holderId = [...new Set(held.map((link) => link.holderId))];
  const live = { holderId, state: ['linked', 'pending'] };
  const others = await findOthersLinks(db, userId, live);
  const standing = new Standing([...held, ...others.filter(isLinkedHolder)]);
  const codes = await findAuthCodes(db, permitsOf(held));
  const codeOf = new Map(codes.map((one) => [one.permitNumber, one.code]));
  const unlinked = await countUnlinked(db, standing, held);
  const parts = new Map(
    held.map((link) => [
      link.id,
      {
        authCode: codeOf.get(link.permitNumber),
        claims: [],
        employees: [],
        holders: [],
        unlinkedPermits: unlinked.get(link.holderId) ?? 0,
      },
    ]),
  );

  for (const other of others) {
    const say = standing.sayOf(userId, other);
    const part = say && parts.get(say.id);
    if (!part) continue;
    if (other.state === 'pending') {
      const revokedBefore = await isDistrusted(db, other);
      part.claims.push({ ...other, revokedBefore });
    } else if (other.role === 'holder') {
      const removable = standing.outranks(userId, other);
      part.holders.push({ ...other, removable });
    } else if (other.permitNumber === say.permitNumber) {
      part.employees.push(other);
    }
  }
  return parts;
}
