// The schemas of the replies pick from these what each reader may see.
import { fullAddress, PAGE_SIZE } from '../../../rules/businesses.js';
import { translator } from '../../../rules/messages/translator.js';
import {
  findPermits,
  permitsOfHolders,
} from '../../directory/licenses/queries.js';
import { Problem } from '../../platform/problems.js';
import {
  bySeniority,
  isLinkedHolder,
  manages,
  permitsOf,
  requireLink,
} from './access.js';
import { proofByOtherPermit } from './holders.js';
import { letterStateOf } from './letters.js';
import * as queries from './queries.js';

const isDistrusted = (db, link) =>
  queries.hasMailbox(db, queries.DISTRUSTED, link);

async function withPermits(db, links) {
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

/** holder id -> how many more of its permits the account could link at once. */
async function countUnlinked(db, held) {
  const counts = new Map();
  for (const holderId of new Set(held.map((link) => link.holderId))) {
    const isProved = await proofByOtherPermit(db, held[0], holderId);
    if (isProved) counts.set(holderId, 0);
  }
  const linked = new Set(permitsOf(held));
  const permits = await permitsOfHolders(db, [...counts.keys()]);
  for (const { holderId, number } of permits) {
    if (!linked.has(number)) counts.set(holderId, counts.get(holderId) + 1);
  }
  return counts;
}

/**
 * Gives each of an account's links as a holder its people. A holder
 * or a claim on a permit that the account has not linked is listed on the most
 * senior link that manages it.
 */
async function addHoldersFields(db, held) {
  if (held.length === 0) return;
  const byPermit = new Map(held.map((link) => [link.permitNumber, link]));
  const unlinked = await countUnlinked(db, held);
  for (const link of held) {
    Object.assign(link, { claims: [], employees: [], holders: [] });
    link.lastHolder = true;
    link.unlinkedPermits = unlinked.get(link.holderId) ?? 0;
  }

  const ids = new Set(held.flatMap((link) => [link.holderId, link.provedFor]));
  for (const other of await queries.findOthersLinks(db, [...ids], held[0])) {
    const manager = held.find((own) => manages(own, other));
    if (!manager) continue;
    const samePermit = byPermit.get(other.permitNumber);
    const { claims, holders } = samePermit ?? manager;
    if (other.state === 'pending') {
      claims.push({ ...other, revokedBefore: await isDistrusted(db, other) });
    } else if (other.role === 'holder') {
      holders.push({ ...other, removable: bySeniority(manager, other) < 0 });
      if (samePermit) samePermit.lastHolder = false;
    } else {
      samePermit?.employees.push(other);
    }
  }
}

async function addCodes(db, held) {
  const rows = await queries.findAuthCodes(db, permitsOf(held));
  const codes = new Map(rows.map((row) => [row.permitNumber, row.code]));
  for (const link of held) link.authCode = codes.get(link.permitNumber);
}

/** An account's links as it sees them: all of them, or the one with `id`. */
export async function ownViews(db, userId, id) {
  const links = await queries.findOwnLinks(db, userId);
  await addHoldersFields(db, links.filter(isLinkedHolder).sort(bySeniority));
  const shown = links.filter((link) => (id ? link.id === id : !link.dismissed));
  await addCodes(db, shown.filter(isLinkedHolder));
  return withPermits(db, shown);
}

export async function ownView(db, { id, userId }) {
  const [view] = await ownViews(db, userId, id);
  if (!view) throw new Problem('not_found');
  return view;
}

/** The codes of the permits that an account holds, for `sendCsv`. */
export function codesSpreadsheet(views, language) {
  const t = translator(language);
  const rows = views.filter(isLinkedHolder).map(({ business, ...link }) => ({
    ...link,
    address: fullAddress(business),
    // A spreadsheet may read a code alone, such as 012345, as a number.
    invitation: t('links.code.invitation', {
      ...link,
      name: business.tradeName,
    }),
    tradeName: business.tradeName,
  }));
  const columns = ['permitNumber', 'tradeName', 'address', 'permitStatus'];
  return {
    batches: [rows],
    columns: [...columns, 'authCode', 'invitation'],
    name: 'employee-codes',
  };
}

const forReviewers = (db, links) =>
  Promise.all(
    links.map(async (link) => ({
      ...link,
      holderDomain:
        (await queries.findDomain(db, link.holderId))?.domain ?? null,
      revokedBefore: await isDistrusted(db, link),
    })),
  );

/** The link as it is now, for a reviewer or for a holder who decided it. */
export async function freshView(db, link) {
  const links = await withPermits(db, [await requireLink(db, link)]);
  return (await forReviewers(db, links))[0];
}

/** The pending claims among `which` whose letter is in one of these states. */
export async function claimsByLetter(db, which, states) {
  const links = await queries.findLinks(db, { state: 'pending', ...which });
  const claims = await withPermits(db, links);
  return claims.filter(({ letter }) => states.includes(letter));
}

export async function listForReviewers(db, { letter, page = 1, ...which }) {
  if (!letter) {
    const found = await queries.listLinks(db, which, page);
    const items = await withPermits(db, found.items);
    return { ...found, items: await forReviewers(db, items) };
  }
  // A letter's state depends on the license file, so SQL cannot filter by it.
  const claims = await claimsByLetter(db, which, [letter]);
  const items = claims.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  return { items: await forReviewers(db, items), page, total: claims.length };
}
