import { audit } from '../../platform/audit.js';
import { ensureAuthCodes, permitsOf } from './authCodes.js';
import { isDistrusted } from './distrustQueries.js';
import * as notices from './notices.js';
import { notify } from './notify.js';
import * as links from './queries.js';
import Standing from './Standing.js';

/** A proof that rests on a link, and falls when a reviewer revokes its root. */
export const restingOn = (link, proof) => ({
  proof,
  provedByLinkId: link.provedByLinkId ?? link.id,
  provedFor: link.provedFor,
});

export const permitOf = ({ holderId, permitNumber }) => ({
  holderId,
  number: permitNumber,
});

// A newcomer could go on to any of the holder's permits, so all its holders
// hear of the first link. After that, only those of the permits in question.
async function tellOtherHolders(trx, settings, before, made) {
  const [first] = made;
  const numbers = new Set(permitsOf(made));
  const told = before.proofOf(first.userId, first)
    ? before.links.filter(
        ({ permitNumber, userId }) =>
          userId !== first.userId && numbers.has(permitNumber),
      )
    : before
        .othersOver(first)
        .map((other) => ({ ...other, permitNumber: first.permitNumber }));
  await notify(trx, settings, told, notices.holderLinked(first));
}

/** Links an account to some of one holder's permits. Resolves to the links. */
export async function linkHolder(trx, settings, account, permits, cause) {
  if (permits.length === 0) return [];
  const { actor, ...proof } = cause;
  const before = await Standing.load(trx, permits[0].holderId);
  const made = await links.saveLinks(trx, account, permits, {
    ...links.LINKED_HOLDER,
    ...proof,
    linkedAt: new Date().toISOString(),
  });
  const { email, userId } = account;
  const asEmployee = { permitNumber: permitsOf(made), role: 'employee' };
  await links.deleteLinks(trx, { ...asEmployee, userId });
  await ensureAuthCodes(trx, made);
  for (const { id, permitNumber } of made) {
    const detail = { email, permitNumber, proof: proof.proof };
    await audit(trx, actor, 'holder_linked', id, detail);
  }
  await tellOtherHolders(trx, settings, before, made);
  return made;
}

/** The link by which an account may take the holder's other permits unasked. */
export async function standingProof(trx, standing, account, holderId) {
  const proved = standing.proofOf(account.userId, { holderId });
  return proved && !(await isDistrusted(trx, proved))
    ? { ...restingOn(proved, 'other_permit'), actor: account.email }
    : undefined;
}

/** Links a pending claim, and with it the account's others on that holder. */
export async function proveHolder(trx, settings, claim, cause) {
  const { holderId, userId } = claim;
  const made = await linkHolder(trx, settings, claim, [permitOf(claim)], cause);
  const standing = await Standing.load(trx, holderId);
  const proof = await standingProof(trx, standing, claim, holderId);
  if (proof) {
    const waiting = { holderId, state: 'pending', userId };
    const permits = (await links.findLinks(trx, waiting)).map(permitOf);
    made.push(...(await linkHolder(trx, settings, claim, permits, proof)));
  }
  if (cause.proof !== 'letter') {
    await notify(trx, settings, made, notices.claimApproved);
  }
}
