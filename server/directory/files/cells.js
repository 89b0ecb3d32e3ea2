import OperatorError from '../../platform/OperatorError.js';

function wholeNumber(cell) {
  const text = cell.replace(/[.,]00?$|\.0{4,}$/, '');
  return /^\d{1,3}(?:[,. ']\d{3})+$/.test(text)
    ? text.replace(/\D/g, '')
    : text;
}

/** An id without the ".0" of the portal or the commas of a spreadsheet. */
export function readId(cell, row) {
  if (/^\d(?:[.,]\d+)?e\+?\d+$/i.test(cell)) {
    throw new OperatorError(
      `Row ${row} has the id "${cell}", which a spreadsheet has rounded. Use the file as it was downloaded, or format that column as text.`,
    );
  }
  return wholeNumber(cell);
}

/**
 * Five or nine digits, as far as a spreadsheet has left them readable: without
 * leading zeros, with separators, or with an exponent. Otherwise null.
 */
export function readZip(cell) {
  const [, first, others, exponent] =
    /^(\d)[.,](\d+)e\+?0?([48])$/i.exec(cell) ?? [];
  if (first) {
    // The last digit shown is rounded, unless it is the number's own last.
    const digits = first + others;
    if (digits.length === Number(exponent) + 1) return digits;
    return exponent === '8' && digits.length > 5 ? digits.slice(0, 5) : null;
  }
  const bare = wholeNumber(cell);
  const [, zip, plusFour] = /^(\d{3,5})[- ]+(\d{0,4})$/.exec(bare) ?? [];
  if (zip)
    return zip.padStart(5, '0') + (plusFour.length === 4 ? plusFour : '');
  if (!/^(?:\d{3,5}|\d{7,9})$/.test(bare)) return null;
  return bare.padStart(bare.length > 5 ? 9 : 5, '0');
}

/** Dollars, or null if the cell holds none or could mean two amounts ("1.500"). */
export function readAmount(cell) {
  const text = cell.replace(/usd|[$\s']/gi, '');
  if (text === '' || text === '-') return 0;
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return null;
  if (/^(?:\d+|\d{1,3}(?:,\d{3})+)(?:\.\d*)?(?:e\+?0?\d)?$/i.test(text))
    return Number(text.replaceAll(',', ''));
  if (/^(?:\d+|\d{1,3}(?:\.\d{3})+),\d+$/.test(text)) {
    return Number(text.replaceAll('.', '').replace(',', '.'));
  }
  return null;
}

/** Remembers the answers of a function of one text, for columns that repeat. */
export function remembering(read, limit = 100_000) {
  const answers = new Map();
  return (text, ...rest) => {
    let answer = answers.get(text);
    if (answer === undefined) {
      if (answers.size >= limit) answers.clear();
      answer = read(text, ...rest);
      answers.set(text, answer);
    }
    return answer;
  };
}
