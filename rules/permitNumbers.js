import { line } from './fields.js';
import { tidyCode } from './typedText.js';

export const permitNumber = line('fields.permitNumber', 40);

/**
 * One key for every spelling of a current or legacy permit number:
 * "mb 0078209", "MB-78209" and "MB78209" agree, as do "100000351.0" and
 * "100 000 351".
 */
export const permitKey = (typed) =>
  tidyCode(typed)
    .replace(/^(\d+)\.0$/, '$1')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^([A-Z]*)0+(?=\d)/, '$1');
