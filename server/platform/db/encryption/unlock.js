import OperatorError from '../../OperatorError.js';
import { takeLock } from '../dialect.js';
import { backlogPercent, startBacklog } from './backlog.js';
import Cipher from './Cipher.js';
import EncryptionPlugin from './EncryptionPlugin.js';
import { HOW_TO_MAKE, newKey, readKey, writeKey } from './keyFile.js';

/** `{ id, saved }` of the key that a database is encrypted under, if it has one. */
export const keyRecord = (db) =>
  db.selectFrom('encryptionKey').selectAll().executeTakeFirst();

/** The same of a database that may be of a release before encryption. */
export async function keyRecordIfAny(db) {
  const tables = await db.introspection.getTables();
  const hasTable = tables.some(({ name }) => name === 'encryption_key');
  return hasTable ? keyRecord(db) : undefined;
}

export const markKeySaved = (db) =>
  db.updateTable('encryptionKey').set({ saved: 1 }).execute();

/** Nodes must share their key, so none of them can make it. */
export async function requireSharedKey({ databaseUrl, keyFile }) {
  if (!databaseUrl || (keyFile && (await readKey(keyFile)))) return;
  const cause = keyFile
    ? `There is no key in ${keyFile}, which KEY_FILE names.`
    : 'With DATABASE_URL, KEY_FILE must name the key that the stored reports are encrypted under.';
  throw new OperatorError(
    `${cause} Give every node the same file. If this database has never had a key, make one: ${HOW_TO_MAKE}`,
  );
}

/** The key in `keyFile`, if it is the one that `record` stands for. */
export async function requireKey(keyFile, record) {
  const key = await readKey(keyFile);
  if (key && new Cipher(key).keyId === record.id) return key;
  const cause = key
    ? `The key in ${keyFile} is the wrong one`
    : `The key is missing from ${keyFile}`;
  throw new OperatorError(
    `${cause}. Set KEY_FILE to a copy of the key that this database was encrypted under: no other opens it.`,
  );
}

const withKey = (db, key) =>
  db.withPlugin(new EncryptionPlugin(new Cipher(key)));

/** Of several processes that do this at once, the first one's key counts. */
async function adoptKey(db, { databaseUrl, keyFile }) {
  await db.transaction().execute(async (trx) => {
    await takeLock(trx, 'encryption');
    if (await keyRecord(trx)) return;
    const key = (await readKey(keyFile)) ?? (await writeKey(keyFile, newKey()));
    await trx
      .insertInto('encryptionKey')
      // An operator who had to make the key has it already.
      .values({ id: new Cipher(key).keyId, saved: databaseUrl ? 1 : 0 })
      .execute();
    await startBacklog(withKey(trx, key));
  });
  return keyRecord(db);
}

/** A migrated database with encryption under its queries. The first use gives it its key. */
export async function unlock(db, settings) {
  const record = (await keyRecord(db)) ?? (await adoptKey(db, settings));
  const unlocked = withKey(db, await requireKey(settings.keyFile, record));
  await backlogPercent(unlocked);
  return unlocked;
}
