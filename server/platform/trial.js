/** What a server lacks to be a regulator's. It is a trial until that is nothing. */
export async function trialLacks(db, { agencyName, smtpUrl }) {
  const realData = await db
    .selectFrom('editions')
    .select('id')
    .where('state', '=', 'current')
    .where('sample', '=', 0)
    .executeTakeFirst();
  return [
    !realData && 'the real license file',
    !smtpUrl && 'SMTP_URL',
    !agencyName && 'AGENCY_NAME',
  ].filter(Boolean);
}

export const isTrial = async (db, settings) =>
  (await trialLacks(db, settings)).length > 0;
