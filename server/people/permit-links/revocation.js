import { audit } from '../../platform/audit.js';
import { replaceAuthCode } from './authCodes.js';
import { distrust } from './distrust.js';
import { employeeUnlinked, notify } from './notices.js';
import * as links from './queries.js';

/** Ends one link and nothing else. `cause` is `{ actor, reason }`. */
export async function endLink(trx, link, { actor, reason }) {
  await links.updateLink(trx, link.id, {
    ...links.NO_LETTER,
    state: 'revoked',
  });
  const detail = `${link.email}, permit ${link.permitNumber}: ${reason}`;
  await audit(trx, actor, 'link_revoked', link.id, detail);
}

const employeesOf = (trx, { permitNumber }) =>
  links.findLinks(trx, { ...links.LINKED_EMPLOYEE, permitNumber });

// A false holder could have handed the code to anyone, a second account of
// their own included.
async function endEmployeesSince(trx, settings, holder, actor) {
  const since = (await employeesOf(trx, holder)).filter(
    ({ linkedAt }) => linkedAt >= holder.linkedAt,
  );
  const reason = `joined with a code that ${holder.email} knew`;
  for (const employee of since) await endLink(trx, employee, { actor, reason });
  const { permitNumber } = holder;
  await notify(trx, settings, { links: since, permitNumber }, employeeUnlinked);
}

/** Ends a link and all that rests on it: the code it knew, the links it proved. */
export async function withdrawLink(trx, settings, link, cause) {
  await endLink(trx, link, cause);
  if (link.state !== 'linked') return;
  await replaceAuthCode(trx, link.permitNumber);
  if (link.role !== 'holder') return;

  await endEmployeesSince(trx, settings, link, cause.actor);
  const reason = `rested on the link to permit ${link.permitNumber}`;
  const proved = { provedByLinkId: link.id, state: 'linked' };
  for (const other of await links.findLinks(trx, proved)) {
    await withdrawLink(trx, settings, other, { ...cause, reason });
  }
}

/** A reviewer's or a holder's decision about one person. */
export async function revokeLink(trx, settings, link, cause) {
  await distrust(trx, link);
  if (link.state !== 'revoked') await withdrawLink(trx, settings, link, cause);
}

export async function regenerateAuthCode(trx, holder) {
  const cause = { actor: holder.email, reason: 'the code was regenerated' };
  for (const employee of await employeesOf(trx, holder)) {
    await endLink(trx, employee, cause);
  }
  await replaceAuthCode(trx, holder.permitNumber);
}
