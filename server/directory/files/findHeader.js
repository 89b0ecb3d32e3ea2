import { parse } from 'csv-parse/sync';
import OperatorError from '../../platform/OperatorError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED = 50;

// "Trade Name", "trade_name" and "TRADENAME" are one column.
export const nameKey = (name) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

function splitLine(line, delimiter) {
  try {
    return parse(line, { delimiter, ltrim: true, relax_quotes: true })[0] ?? [];
  } catch {
    return [];
  }
}

/** field -> the positions of the first of its names that the line has. */
function locate(cells, columns) {
  const keys = cells.map(nameKey);
  const positionsOf = (name) =>
    keys.flatMap((key, at) => (key === nameKey(name) ? [at] : []));
  return new Map(
    Object.entries(columns)
      .map(([field, names]) => [
        field,
        names.map(positionsOf).find((positions) => positions.length > 0),
      ])
      .filter(([, positions]) => positions),
  );
}

function explainNoHeader(opening, { columns, required, title }, best) {
  const start = opening.trimStart();
  if (start === '') return 'The file is empty.';
  if (start.startsWith('<')) {
    return `The file is a web page, probably an error page, not ${title}.`;
  }
  if (/^[[{]/.test(start)) {
    return `The file is JSON, possibly an error message, not ${title} in CSV.`;
  }
  const missing = required
    .filter((field) => !best?.found.has(field))
    .map((field) => `"${columns[field][0]}"`);
  return `The file is not ${title}: it has no column named ${missing.join(' or ')}.`;
}

/** Of a text's first lines, the one in which most of a layout's columns are `found`. */
export function bestHeader(opening, layout) {
  const lines = [...opening.matchAll(/(.*)(?:\r\n|\r|\n|$)/g)];
  let best;
  for (const [at, line] of lines.slice(0, LINES_SEARCHED).entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = splitLine(line[1], delimiter);
      const found = locate(cells, layout.columns);
      if (found.size > (best?.found.size ?? 0)) {
        best = { cells, delimiter, found, offset: line.index, row: at + 1 };
      }
    }
  }
  return best;
}

/**
 * Finds the header among a text's first lines, and with it the separator.
 * A layout is `{title, columns: {field: [names]}, required: [fields]}`.
 */
export function findHeader(opening, layout) {
  const best = bestHeader(opening, layout);
  if (!layout.required.every((field) => best?.found.has(field))) {
    throw new OperatorError(explainNoHeader(opening, layout, best));
  }
  const { found, ...header } = best;
  const fields = [...found].map(([field, [position, second]]) => {
    if (second === undefined) return [field, position];
    throw new OperatorError(
      `The file has two columns named "${header.cells[position]}". Remove one.`,
    );
  });
  return { ...header, fields };
}
