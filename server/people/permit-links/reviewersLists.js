import { PAGE_SIZE } from '../../../rules/businesses.js';
import { findLinks, listLinks } from './queries.js';
import { forReviewers, withPermits } from './views.js';

/** The pending claims among `which` whose letter is in one of these states. */
export async function claimsByLetter(db, which, states) {
  const links = await findLinks(db, { state: 'pending', ...which });
  const claims = await withPermits(db, links);
  return claims.filter(({ letter }) => states.includes(letter));
}

// A letter's state depends on the license file, so SQL cannot filter by it.
async function pageByLetter(db, which, letter, page) {
  const claims = await claimsByLetter(db, which, [letter]);
  const items = claims.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  return { items, page, total: claims.length };
}

async function plainPage(db, which, page) {
  const found = await listLinks(db, which, page);
  return { ...found, items: await withPermits(db, found.items) };
}

export async function listForReviewers(db, { letter, page = 1, ...which }) {
  const found = await (letter
    ? pageByLetter(db, which, letter, page)
    : plainPage(db, which, page));
  return { ...found, items: await forReviewers(db, found.items) };
}
