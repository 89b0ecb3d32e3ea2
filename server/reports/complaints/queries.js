import { randomUUID } from 'node:crypto';
import { inNoOrder } from '../../platform/db/dialect.js';
import { statusColumn } from '../cases/queries.js';

export const insertComplaint = (trx, complaint) =>
  trx
    .insertInto('complaints')
    .values({
      ...complaint,
      ...inNoOrder(trx),
      anonymous: Number(complaint.anonymous),
      sendMail: Number(complaint.sendMail ?? true),
      trial: Number(complaint.trial),
    })
    .execute();

/** Keeps the hashes of their keys, with which a reporter still learns the outcome. */
export async function deleteComplaints(trx, ids) {
  const keys = await trx
    .deleteFrom('complaints')
    .where('id', 'in', ids)
    .returning(['refCode', 'followUpKeyHash'])
    .execute();
  const kept = keys.filter(({ followUpKeyHash }) => followUpKeyHash);
  if (kept.length > 0)
    await trx.insertInto('erasedComplaints').values(kept).execute();
}

/** The whole record, with a named reporter's details and the first `photoIds`. */
export async function findComplaint(db, id) {
  const row = await db
    .selectFrom('complaints')
    .selectAll()
    .select(statusColumn('complaint', 'complaints'))
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('complaintId', '=', id)
    .where('additionId', 'is', null)
    .orderBy('position')
    .execute();
  const { fingerprint, followUpKeyHash, ...record } = row;
  const { reporterEmail, reporterName, reporterPhone, ...nameless } = record;
  return {
    ...(row.anonymous ? nameless : record),
    anonymous: Boolean(row.anonymous),
    canBeAsked: Boolean(followUpKeyHash),
    photoIds: photos.map((photo) => photo.id),
    trial: Boolean(row.trial),
  };
}

/** Of a complaint that is on file, or of one that was erased. */
export async function findKeyHash(db, refCode) {
  const hashIn = (table) =>
    db
      .selectFrom(table)
      .select('followUpKeyHash')
      .where('refCode', '=', refCode);
  const row = await hashIn('complaints')
    .unionAll(hashIn('erasedComplaints'))
    .executeTakeFirst();
  return row?.followUpKeyHash;
}

/** `[{ refCode, followUpKeyHash }]` of up to `limit` of these complaints. */
export const findKeyHashes = async (db, refCodes, limit) =>
  refCodes.length === 0
    ? []
    : db
        .selectFrom('complaints')
        .select(['refCode', 'followUpKeyHash'])
        .where('refCode', 'in', refCodes)
        .limit(limit)
        .execute();

/** `owner` is `{ complaintId, additionId? }`. Resolves to the photos' ids. */
export async function insertPhotos(trx, owner, jpegs) {
  const ids = jpegs.map(() => randomUUID());
  for (const [position, jpeg] of jpegs.entries()) {
    await trx
      .insertInto('photos')
      .values({
        ...owner,
        ...inNoOrder(trx),
        id: ids[position],
        jpeg,
        position,
      })
      .execute();
  }
  return ids;
}

/** Deletes up to `count` photos of these complaints, and resolves to how many. */
export async function deleteSomePhotos(trx, complaintIds, count) {
  const some = trx
    .selectFrom('photos')
    .select('id')
    .where('complaintId', 'in', complaintIds)
    .limit(count);
  const { numDeletedRows } = await trx
    .deleteFrom('photos')
    .where('id', 'in', some)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

export const deletePhotosOf = (trx, complaintIds) =>
  trx.deleteFrom('photos').where('complaintId', 'in', complaintIds).execute();

/** `{ complaintId, jpeg }`, or undefined. */
export const findPhoto = (db, id) =>
  db
    .selectFrom('photos')
    .select(['complaintId', 'jpeg'])
    .where('id', '=', id)
    .executeTakeFirst();
