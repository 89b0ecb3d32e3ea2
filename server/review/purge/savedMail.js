import { existsSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { isAnyErased } from '../../reports/cases/eraseQueries.js';

const CODE = /\b[0-9A-Z]{8}\b/g;
const SOFT_LINE_BREAK = /=\r\n/g;

/** Deletes the e-mails that a trial saved as files, if they name an erased report. */
export async function eraseSavedMail(db, { dataDir }) {
  const folder = path.join(dataDir, 'mail');
  const names = existsSync(folder) ? await readdir(folder) : [];
  for (const name of names.filter((one) => one.endsWith('.eml'))) {
    const file = path.join(folder, name);
    const text = (await readFile(file, 'latin1')).replace(SOFT_LINE_BREAK, '');
    const codes = [...new Set(text.match(CODE))];
    if (codes.length > 0 && (await isAnyErased(db, codes))) await rm(file);
  }
}
