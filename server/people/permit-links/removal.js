import { Problem } from '../../platform/problems.js';
import { distrust } from './distrustQueries.js';
import { deleteLinks, findLinks } from './queries.js';
import { because, endLinks, handOnProof } from './revocation.js';
import Standing from './Standing.js';
import { ownView } from './views.js';

/**
 * Withdraws the account's own claim or link, or dismisses a revoked one. It
 * leaves the account's list; this resolves to the last view of it.
 */
export async function withdrawOwnLink(trx, settings, link) {
  await endLinks(trx, settings, link.email, because('withdrawn', [link]));
  await handOnProof(trx, link);
  const view = await ownView(trx, link);
  const { holderId, id, role, state, userId } = link;
  // A holder's links are revoked together, and so are dismissed together.
  const isOneOfMany = role === 'holder' && state === 'revoked';
  await deleteLinks(
    trx,
    isOneOfMany ? { holderId, role, state, userId } : { id },
  );
  return view;
}

// An employee belongs to one permit. A holder, or a claim to be one, stands for
// all of that holder's permits, and so leaves them all.
async function linksToEnd(trx, standing, userId, link) {
  if (link.role === 'employee') return because('removed', [link]);
  if (link.state === 'revoked') return [];
  const { holderId, state } = link;
  const alike = { holderId, role: 'holder', state, userId: link.userId };
  const links = await findLinks(trx, alike);
  if (state === 'pending') {
    const decided = links.filter((one) => standing.sayOf(userId, one));
    return because('refused', decided);
  }
  if (!standing.outranks(userId, link)) {
    throw new Problem('holder_required', { title: 'links.linkedBeforeYou' });
  }
  return because(
    'removed',
    links.filter((one) => standing.outranks(userId, one)),
  );
}

/**
 * A holder removes an employee or a later holder, or refuses a claim. Resolves
 * to the link that gave the account its say.
 */
export async function removeAsHolder(trx, settings, { email, userId }, link) {
  const standing = await Standing.load(trx, link.holderId);
  const say = standing.sayOf(userId, link);
  if (!say) throw new Problem('holder_required');
  const marked = await linksToEnd(trx, standing, userId, link);
  await distrust(trx, link);
  await endLinks(trx, settings, email, marked);
  return say;
}
