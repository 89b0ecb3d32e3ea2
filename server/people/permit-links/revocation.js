import { audit } from '../../platform/audit.js';
import { permitsOf, replaceAuthCodes } from './authCodes.js';
import { distrust } from './distrustQueries.js';
import { linkEnded } from './notices.js';
import { notify } from './notify.js';
import * as links from './queries.js';

/** Marks links for `endLinks`. The reasons are the keys of `links.revokedFor`. */
export const because = (reason, ended) =>
  ended.map((link) => ({ ...link, reason }));

/**
 * Ends links that are marked with a reason, replaces the codes that they knew,
 * and tells each account once, unless it is the one that acts.
 */
export async function endLinks(trx, settings, actor, marked) {
  const ended = marked.filter(({ state }) => state !== 'revoked');
  for (const { email, id, permitNumber, reason } of ended) {
    await links.markRevoked(trx, id, reason);
    await audit(trx, actor, 'link_revoked', id, {
      email,
      permitNumber,
      reason,
    });
  }
  await replaceAuthCodes(
    trx,
    ended.filter(({ state }) => state === 'linked'),
  );
  const told = ended.filter(({ email }) => email !== actor);
  await notify(trx, settings, told, linkEnded);
}

// A false holder could have handed the code to anyone, a second account of
// their own included.
async function employeesSince(trx, holders) {
  const employees = await links.findLinks(trx, {
    ...links.LINKED_EMPLOYEE,
    permitNumber: permitsOf(holders),
  });
  return employees.filter(({ linkedAt, permitNumber }) =>
    holders.some(
      (holder) =>
        holder.permitNumber === permitNumber && holder.linkedAt <= linkedAt,
    ),
  );
}

/** Ends a link that is not believed, and all the links that rest on it. */
export async function withdrawLink(trx, settings, actor, link, reason) {
  const marked = because(reason, [link]);
  if (link.state === 'linked' && link.role === 'holder') {
    const resting = { provedByLinkId: link.id, state: 'linked' };
    const proved = await links.findLinks(trx, resting);
    marked.push(
      ...because('proof_revoked', proved),
      ...because('code_known', await employeesSince(trx, [link, ...proved])),
    );
  }
  await endLinks(trx, settings, actor, marked);
}

export async function revokeAsReviewer(trx, settings, reviewer, link) {
  await distrust(trx, link);
  const reason = link.state === 'pending' ? 'refused' : 'reviewer';
  await withdrawLink(trx, settings, reviewer.email, link, reason);
}

export async function regenerateAuthCode(trx, settings, holder) {
  const employees = await links.findLinks(trx, {
    ...links.LINKED_EMPLOYEE,
    permitNumber: holder.permitNumber,
  });
  await endLinks(trx, settings, holder.email, because('new_code', employees));
  await replaceAuthCodes(trx, [holder]);
}

/**
 * When a sound link ends, the account's next one takes over its proof, so that
 * a reviewer can still revoke all that rests on it in one step.
 */
export async function handOnProof(trx, link) {
  const resting = { provedByLinkId: link.id, state: 'linked' };
  const heir = await links.findLink(trx, { ...resting, userId: link.userId });
  if (!heir) return;
  const { linkedAt, proof } = link;
  await links.updateLinks(trx, resting, { provedByLinkId: heir.id });
  await links.updateLinks(
    trx,
    { id: heir.id },
    { linkedAt, proof, provedByLinkId: null },
  );
}
