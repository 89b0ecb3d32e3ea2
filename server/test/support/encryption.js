import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ENCRYPTED } from '../../platform/db/encryption/columns.js';
import { encryptionOf } from '../../platform/db/encryption/EncryptionPlugin.js';

/** Every value of the encrypted columns as it is stored, by `table.column`. */
export async function storedValues(db) {
  const values = {};
  for (const [table, columns] of Object.entries(ENCRYPTED)) {
    const query = db.withoutPlugins().selectFrom(table).select(columns);
    const rows = await query.execute();
    for (const column of columns) {
      values[`${table}.${column}`] = rows.flatMap((row) => row[column] ?? []);
    }
  }
  return values;
}

/** The end of each stored value that holds one of these words, to look for in files. */
export async function storedFormsOf(db, words) {
  const { cipher } = encryptionOf(db);
  return Object.values(await storedValues(db))
    .flat()
    .filter((value) =>
      words.some((word) => cipher.decrypt(value).includes(word)),
    )
    .map((value) => value.slice(-20));
}

/**
 * Every file in a folder, end to end. Another process reads them, since to close
 * a file in this one would drop SQLite's locks on it.
 */
export function bytesIn(folder) {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return execFileSync('cat', files, { maxBuffer: Infinity });
}
