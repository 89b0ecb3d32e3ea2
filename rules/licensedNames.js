// The license file is mostly in capitals. These put its names and addresses as a
// person would write them, for showing only: the API keeps the file's spelling.

const words = (text) => new Set(text.split(' '));

const SPELLINGS = new Map(
  [
    ...words('H-E-B II III IV VI VII VIII IX XI XII'),
    ...words('AMVETS BPOE BYOB IAH IHOP IKEA NASA TGIF USA VIP YMCA'),
    ...words('Bldg Blvd Ct Ctr Dr Ft Jr Ln Ltd Mc Mr Mrs Ms Mt Pl Plz Rd'),
    ...words('Fwy Hwy Sgt Spc Sq Sr St Ste Trl'),
    ...words(
      'DeSoto LongHorn MacArthur MacGregor QuikTrip SpringHill TownePlace',
    ),
  ].map((word) => [word.toUpperCase().replaceAll('-', ''), word]),
);

const JOINING_WORDS = words('and at by de del for in of on or the to y');

// Other words of up to three letters are initials, unless they can be pronounced.
const TWO_LETTER_WORDS = words(
  'AL AN AS AT BE BY CO DA DE DI DO DU ED EL EN ES FE GO HI IL IN IS IT JO LA LE LO ME MI MY NO OF OL ON OR OX SO SU TO TU UN UP WE YE YO',
);
const VOWEL = '[AEIOUYÁÉÍÓÚ]';
const PRONOUNCEABLE = new RegExp(
  `^(.${VOWEL}.|([BCFGPS]L|[BCDFGPT]R|[CPSTW]H|S[KPT]|TW)${VOWEL}|${VOWEL}(.${VOWEL}|L[DFKLMPT]|N[CDKNT]|R[CKMT]|S[HKT]|DD|FF|GG|MP|WL))$`,
);

function isInitials(word) {
  if (word.length > 3) return !new RegExp(VOWEL).test(word);
  if (word.length === 3) return !PRONOUNCEABLE.test(word);
  return !TWO_LETTER_WORDS.has(word);
}

const capitalized = (word) => word[0] + word.slice(1).toLowerCase();

/** `before` and `after` are the rest of the text. */
function recased(word, before, after) {
  const lower = word.toLowerCase();
  if (/\d$/.test(before) && /^(st|nd|rd|th)$/.test(lower)) return lower;
  if (/\d$/.test(before) && word.length < 3) return word;
  if (/[A-ZÀ-Þ\d]['’]$/.test(before) && /^(s|t|d|n|ll|em|re|all)$/.test(lower))
    return lower;
  if (/BUC-$/.test(before)) return lower;
  if (JOINING_WORDS.has(lower) && /[A-ZÀ-Þ] $/.test(before) && /^ /.test(after))
    return lower;
  if (SPELLINGS.has(word)) return SPELLINGS.get(word);
  if (isInitials(word)) return word;
  return /^MC.../.test(word)
    ? `Mc${capitalized(word.slice(2))}`
    : capitalized(word);
}

// A line can break at a zero-width space, as it cannot at a slash.
const breakable = (run) => run.replaceAll('/', '/\u200B');

/**
 * A trade name, an owner, a street or a town. One that has small letters was
 * written by a person, and keeps them as they are.
 */
export function displayName(text) {
  if (!text) return text;
  const written = /[a-z]/.test(text)
    ? text
    : text.replace(/[A-ZÀ-ÖØ-Þ]+/g, (word, at) =>
        recased(word, text.slice(0, at), text.slice(at + word.length)),
      );
  return written.replace(/\S{16,}/g, breakable);
}

/** A business, a pin or a report's premises, with each such field ready to show. */
export function displayNames(place) {
  const shown = { ...place };
  for (const field of ['address', 'city', 'county', 'ownerName', 'tradeName']) {
    if (place[field]) shown[field] = displayName(place[field]);
  }
  return shown;
}
