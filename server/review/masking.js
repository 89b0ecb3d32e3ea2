const MASK = '[reporter]';

const ADDRESS = /[^\s@<>(),;:"“”]{1,64}@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)*/gu;
const NUMBER = /[+(]{0,2}\d(?:[\s()./\p{Pd}]{0,3}\d){6,}/gu;
const WORD = /[\p{L}\p{M}]+(?:['’](?!s\b)[\p{L}\p{M}]+)*/giu;
const MASKS_IN_A_ROW = /\[reporter\](?:[ .-]{1,2}\[reporter\])+/g;

// People leave out the area code.
const LOCAL_DIGITS = 7;
// Parts of names that are everyday words, and name nobody.
const PARTICLES = new Set('and de del la las los of the van von'.split(' '));

const digitsOf = (text) => text.replace(/\D/g, '');
const plain = (word) =>
  word
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();

/** With and without a country code before it, or an extension after it. */
function localNumbers(number) {
  const digits = digitsOf(number);
  const national = digits.replace(/^1/, '').slice(0, 10);
  return [digits, national].map((one) => one.slice(-LOCAL_DIGITS));
}

/**
 * A function that masks, in a text, each e-mail address, phone number and word
 * of a name that is in `details`, however it is spelled there.
 */
export function masker(details) {
  const known = details.filter(Boolean).join(', ');
  if (!known) return (text) => text;
  const addresses = (known.match(ADDRESS) ?? []).map(plain);
  const rest = known.replace(ADDRESS, ',');
  const numbers = (rest.match(NUMBER) ?? []).flatMap(localNumbers);
  const names = new Set(
    (rest.match(WORD) ?? [])
      .map(plain)
      .filter((word) => word.length > 1 && !PARTICLES.has(word)),
  );

  const masked = (isKnown) => (found) => (isKnown(found) ? MASK : found);
  const address = masked((found) =>
    addresses.some((one) => plain(found).includes(one)),
  );
  const number = masked((found) =>
    numbers.some((one) => digitsOf(found).includes(one)),
  );
  const name = masked((found) => names.has(plain(found)));
  return (text) =>
    text
      ?.replace(ADDRESS, address)
      .replace(NUMBER, number)
      .split(MASK)
      .map((part) => part.replace(WORD, name))
      .join(MASK)
      .replace(MASKS_IN_A_ROW, MASK) ?? text;
}
