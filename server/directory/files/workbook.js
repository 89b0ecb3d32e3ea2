import { stringify } from 'csv-stringify/sync';
import OperatorError from '../../platform/OperatorError.js';
import { inBatches } from './batches.js';
import { bestHeader } from './findHeader.js';

const CELLS_ONLY = {
  cellDates: true,
  cellFormula: false,
  cellHTML: false,
  cellText: false,
  dense: true,
  // A sheet's own word for its size may be wrong.
  nodim: true,
  UTC: true,
};

async function readSheets(bytes) {
  const { read } = await import('@e965/xlsx');
  try {
    const { SheetNames, Sheets, Workbook } = read(bytes, CELLS_ONLY);
    return SheetNames.map((name, at) => ({
      name: Workbook?.Sheets?.[at]?.Hidden ? `the hidden ${name}` : name,
      rows: Sheets[name]?.['!data'] ?? [],
    }));
  } catch ({ message }) {
    throw new OperatorError(
      /password|encrypt/i.test(message)
        ? 'The workbook has a password. Save it without one, or as "CSV UTF-8".'
        : `The file is not a workbook, or is cut short or damaged: ${message}`,
    );
  }
}

/** The value of an error is only its code, which must not pass for a number. */
function textOf({ t: type, v: value } = {}) {
  if (type === 'e') return '#N/A';
  return value instanceof Date ? (value.toJSON() ?? '') : String(value ?? '');
}

function* csvOf(rows) {
  const length = rows.reduce((most, row) => Math.max(most, row.length), 0);
  for (const batch of inBatches(rows)) {
    yield stringify(
      batch.map((row = []) =>
        Array.from({ length }, (_, at) => textOf(row[at])),
      ),
    );
  }
}

/** The one that has the layout's columns. With none, the nearest says what is missing. */
function chooseSheet(sheets, layout) {
  const ranked = sheets
    .map((sheet) => {
      const [opening = ''] = csvOf(sheet.rows);
      return {
        ...sheet,
        found: bestHeader(opening, layout)?.found ?? new Map(),
      };
    })
    .sort(
      (a, b) => b.found.size - a.found.size || b.rows.length - a.rows.length,
    );
  const fitting = ranked.filter(
    ({ found }) =>
      found.size > 1 && layout.required.every((field) => found.has(field)),
  );
  if (fitting.length > 1) {
    throw new OperatorError(
      `The workbook must hold one table, but ${fitting.length} sheets have its columns (${fitting.map(({ name }) => name).join(', ')}). Keep one.`,
    );
  }
  return fitting[0] ?? ranked[0];
}

/** Yields, as the bytes of CSV, the sheet that has a layout's columns (see findHeader). */
export async function* workbookAsCsv(bytes, layout) {
  const sheet = chooseSheet(await readSheets(bytes), layout);
  for (const text of csvOf(sheet?.rows ?? [])) yield Buffer.from(text);
}
