import { inUsualSpelling } from './spellings.js';
import { plainText, withoutFillers } from './words.js';

export const keyOfCityWords = (words) =>
  inUsualSpelling(words.join(' ')).replaceAll(' ', '');

/** One key for "Ft. Worth", "fort worth" and "FortWorth". */
export const cityKey = (name) =>
  keyOfCityWords([withoutFillers(plainText(name))]);
