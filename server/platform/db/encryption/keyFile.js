import { randomBytes } from 'node:crypto';
import { open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import OperatorError from '../../OperatorError.js';

export const HOW_TO_MAKE = '(umask 077; openssl rand -base64 32 > FILE)';

// At least 32 bytes in base64. Hex fits too.
const KEY = /^[\w+/=-]{43,}$/;

const FAILURES = {
  EACCES: 'this user may not write there',
  EEXIST: 'it already exists',
  ENOENT: 'its folder does not exist',
  ENOSPC: 'the disk is full',
};

export const newKey = () => randomBytes(32).toString('base64');

export const keyBeside = (backup) => `${backup}.key`;

/** Resolves to nothing if there is no such file. */
export async function readKey(file) {
  let key;
  try {
    key = new TextDecoder().decode(await readFile(file)).trim();
  } catch (error) {
    if (error.code === 'ENOENT') return undefined;
    throw new OperatorError(`The key cannot be read: ${error.message}.`);
  }
  if (KEY.test(key)) return key;
  throw new OperatorError(
    `${file} is not a key. A key is one line of text, as "liquor-search key save FILE" or "${HOW_TO_MAKE}" writes it.`,
  );
}

/** Puts a key in a new file, and on the disk. It never replaces a file. */
export async function writeKey(file, key) {
  try {
    await writeFile(file, `${key}\n`, { flag: 'wx', flush: true, mode: 0o600 });
    const folder = await open(path.dirname(file));
    await folder.sync().finally(() => folder.close());
  } catch (error) {
    if (error.code === 'ENOSPC') await rm(file, { force: true });
    throw new OperatorError(
      `The key was not written to ${file}: ${FAILURES[error.code] ?? error.code}.`,
    );
  }
  return key;
}
