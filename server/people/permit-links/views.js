import { findPermits } from '../../directory/licenses/queries.js';
import { Problem } from '../../platform/problems.js';
import { permitsOf } from './authCodes.js';
import { isDistrusted } from './distrustQueries.js';
import { recordedDomain } from './domainQueries.js';
import { holdersParts } from './holdersParts.js';
import { letterStateOf } from './letters.js';
import { requireLink } from './permits.js';
import { findLinks } from './queries.js';

// The schemas of the replies pick from these what each reader may see.

export async function withPermits(db, links) {
  const permits = await findPermits(db, permitsOf(links));
  return links.flatMap((link) => {
    const permit = permits.get(link.permitNumber);
    // The sample was retired, and its links deleted, since they were read.
    if (!permit) return [];
    return {
      ...link,
      business: permit.business,
      letter: link.state === 'pending' ? letterStateOf(link, permit) : null,
      mailingAddress: permit.mailingAddress,
      permitClass: permit.class,
      permitExpiresAt: permit.expiresAt ?? null,
      permitHolderId: link.holderId,
      permitStatus: permit.status,
      takesReports: permit.takesReports,
    };
  });
}

/** An account's links as it sees them: all of them, or the one with `id`. */
export async function ownViews(db, userId, id) {
  const links = await findLinks(db, { userId });
  const parts = await holdersParts(db, userId, links);
  const wanted = links.filter((link) => !id || link.id === id);
  return (await withPermits(db, wanted)).map((link) => ({
    ...link,
    ...parts.get(link.id),
  }));
}

export async function ownView(db, { id, userId }) {
  const [view] = await ownViews(db, userId, id);
  if (!view) throw new Problem('not_found');
  return view;
}

/** Takes links that have been through `withPermits`. */
export const forReviewers = (db, links) =>
  Promise.all(
    links.map(async (link) => ({
      ...link,
      holderDomain: (await recordedDomain(db, link.holderId)) ?? null,
      revokedBefore: await isDistrusted(db, link),
    })),
  );

/** The link as it is now, for a reviewer or for a holder who approved it. */
export async function freshView(db, { id }) {
  const links = await withPermits(db, [await requireLink(db, { id })]);
  return (await forReviewers(db, links))[0];
}
