import path from 'node:path';
import { audit, OPERATOR } from '../platform/audit.js';
import { readKey, writeKey } from '../platform/db/encryption/keyFile.js';
import { markKeySaved } from '../platform/db/encryption/unlock.js';
import { withExistingDatabase } from './withDatabase.js';

export const save = withExistingDatabase(async ({ db, settings }, name) => {
  const file = path.resolve(name);
  await writeKey(file, await readKey(settings.keyFile));
  await db.transaction().execute(async (trx) => {
    await markKeySaved(trx);
    await audit(trx, OPERATOR, 'key_saved', 'key');
  });
  console.log(
    `Copied ${settings.keyFile} to ${file}. Keep it off this machine and apart from the backups: no backup opens without it.`,
  );
});
