import { usualSpelling } from './spellings.js';
import { withoutFillers, wordsOf } from './words.js';

export const keyOfCityWords = (words) => words.map(usualSpelling).join('');

/** One key for "Ft. Worth", "fort worth" and "FortWorth". */
export const cityKey = (name) => keyOfCityWords(withoutFillers(wordsOf(name)));
