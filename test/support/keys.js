import { readFileSync } from 'node:fs';
import path from 'node:path';
import Cipher from '../../server/platform/db/encryption/Cipher.js';
import { NUMBERS } from '../../server/platform/db/encryption/columns.js';

/** Gives an environment with DATABASE_URL the KEY_FILE that it needs, unless it has one. */
export const withSharedKey = (env) =>
  env?.DATABASE_URL
    ? { KEY_FILE: path.resolve('test/support/shared.key'), ...env }
    : env;

/** Gives `decrypt(value, column)` for the embedded database in this folder. */
export function decrypterOf(dataDir) {
  const file = path.join(dataDir, 'liquor-search.key');
  const cipher = new Cipher(readFileSync(file, 'utf8').trim());
  return (value, column) =>
    value !== null && NUMBERS.has(column)
      ? Number(cipher.decrypt(value))
      : cipher.decrypt(value);
}
