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
