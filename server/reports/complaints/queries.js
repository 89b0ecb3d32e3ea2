import { PAGE_SIZE } from '../../../rules/businesses.js';

const LISTED = [
  'id',
  'refCode',
  'businessId',
  'placeName',
  'placeAddress',
  'category',
  'occurredAt',
  'timeZone',
  'status',
  'createdAt',
  'anonymous',
  'trial',
];

const withBooleans = (row) => ({
  ...row,
  anonymous: Boolean(row.anonymous),
  trial: Boolean(row.trial),
});

export async function insertComplaint(trx, complaint, photos) {
  await trx
    .insertInto('complaints')
    .values({
      ...complaint,
      anonymous: Number(complaint.anonymous),
      trial: Number(complaint.trial),
    })
    .execute();
  for (const [position, photo] of photos.entries()) {
    await trx
      .insertInto('photos')
      .values({ ...photo, complaintId: complaint.id, position })
      .execute();
  }
}

/** One page, oldest first, with no reporter's details. */
export async function listComplaints(db, { category, page = 1, status }) {
  const matching = db
    .selectFrom('complaints')
    .$if(Boolean(status), (query) => query.where('status', '=', status))
    .$if(Boolean(category), (query) => query.where('category', '=', category));
  const { total } = await matching
    .select(db.fn.countAll().as('total'))
    .executeTakeFirst();
  const rows = await matching
    .select(LISTED)
    .orderBy('createdAt')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  return { items: rows.map(withBooleans), page, total };
}

/** The whole record, with a named reporter's details and `photoIds`. */
export async function findComplaint(db, id) {
  const row = await db
    .selectFrom('complaints')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('complaintId', '=', id)
    .orderBy('position')
    .execute();
  const { fingerprint, reporterEmail, reporterName, reporterPhone, ...rest } =
    row;
  return {
    ...withBooleans(rest),
    ...(!row.anonymous && { reporterEmail, reporterName, reporterPhone }),
    photoIds: photos.map((photo) => photo.id),
  };
}

export const setComplaintStatus = (db, id, status) =>
  db.updateTable('complaints').set({ status }).where('id', '=', id).execute();

/** The JPEG's bytes, or undefined. */
export const findPhoto = async (db, id) =>
  (
    await db
      .selectFrom('photos')
      .select('jpeg')
      .where('id', '=', id)
      .executeTakeFirst()
  )?.jpeg;

export const statusesOf = (db, refCodes) =>
  db
    .selectFrom('complaints')
    .select(['refCode', 'status'])
    .where('refCode', 'in', refCodes)
    .execute();
