// One row says which node is refreshing, and how the last refresh failed.
import { hasEnded } from '../../platform/clock.js';

// A node renews its claim while it works, so that of a dead node runs out soon.
const CLAIM_MS = 15_000;

/** Takes or renews the claim. False while another node holds it. */
export async function claimRefresh(db, node, now) {
  const { numUpdatedRows } = await db
    .updateTable('licenseRefresh')
    .set({
      claimedBy: node,
      claimedUntil: new Date(now + CLAIM_MS).toISOString(),
    })
    .where((eb) =>
      eb.or([
        eb('claimedBy', '=', node),
        hasEnded('claimedUntil', CLAIM_MS, now)(eb),
      ]),
    )
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export const releaseRefresh = (db, node, failure = {}) =>
  db
    .updateTable('licenseRefresh')
    .set({ claimedBy: null, claimedUntil: '', ...failure })
    .where('claimedBy', '=', node)
    .execute();

/** `{failedAt, failure}`, both null if no refresh has ever failed. */
export const lastRefreshFailure = (db) =>
  db
    .selectFrom('licenseRefresh')
    .select(['failedAt', 'failure'])
    .executeTakeFirstOrThrow();
