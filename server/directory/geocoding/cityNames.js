import { spellings, wordsOf } from './capitalWords.js';

const IN_FULL = spellings(`
  FORT FT, MOUNT MT, SAINT ST, PORT PT, NORTH N, SOUTH S, EAST E, WEST W,
  STATION STA, CITY CY, GARDENS GRDNS GDNS, HEIGHTS HTS HGTS, SPRINGS SPGS,
  SPRING SPG, ISLAND ISLE IS, VILLAGE VLG, HILLS HLS, LAKE LK, BEACH BCH,
  PARK PK, CREEK CRK, BRANCH BR, PLACE PL`);

const STATE_AFTER = /(?<=\S)[, ]+(?:tx|texas)\.?$/i;

const cityWords = (name) =>
  wordsOf(name.trim().replace(STATE_AFTER, '')).map(
    (word) => IN_FULL.get(word) ?? word,
  );

/** One key for "Ft. Worth" and "FORT WORTH, TX"; a leading "The" is left out. */
export const cityKey = (name) => cityWords(name).join('').replace(/^THE/, '');

/** "FT WORTH" -> "Fort Worth", "Mc Allen" -> "McAllen". */
export const spellCity = (name) =>
  name
    .replace(STATE_AFTER, '')
    .toUpperCase()
    .replace(
      /(?<![^ ])([A-Z]+)\.?(?![^ ])/g,
      (all, word) => IN_FULL.get(word) ?? all,
    )
    .toLowerCase()
    .replace(/(?<=^|[- /(]|\b[od]')\p{L}/gu, (letter) => letter.toUpperCase())
    .replace(/\bO (?=\p{L})/u, "O'")
    .replace(/\bMc ?(\p{L})/gu, (_, letter) => `Mc${letter.toUpperCase()}`)
    .replace(/\b(?:Afb|Dfw|Jbsa|Jrb)\b/g, (initials) => initials.toUpperCase())
    .replace(/ (?:And|Of) /g, (word) => word.toLowerCase());
