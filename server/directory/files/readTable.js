import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import OperatorError from '../../platform/OperatorError.js';
import { findHeader } from './findHeader.js';
import { CUT_SHORT, peek, readText } from './readText.js';

const MAX_ROW_BYTES = 100_000;
const FEWEST_COLUMNS = 4;

const isBlank = (cell) => cell.trim() === '';

const UNTIDY = /^ | $| {2}|[^ -~]/;

export const tidy = (cell) =>
  UNTIDY.test(cell)
    ? cell
        .normalize('NFC')
        .replace(/[\u200b\ufeff]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
    : cell;

function explain(error, row) {
  if (!(error instanceof CsvError)) return error;
  return new OperatorError(
    error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? `${CUT_SHORT}, or has a stray quotation mark: a quoted cell in row ${row} never ends.`
      : `Row ${row} is not valid CSV, or is over ${MAX_ROW_BYTES / 1000} KB. Look for a stray quotation mark.`,
  );
}

async function* readRows(chunks, header) {
  let endsInBreak = false;
  async function* watched() {
    for await (const chunk of chunks) {
      if (chunk) endsInBreak = /[\r\n]/.test(chunk.at(-1));
      yield chunk;
    }
  }
  const parser = parse({
    delimiter: header.delimiter,
    ltrim: true,
    max_record_size: MAX_ROW_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
  });
  const width = header.cells.findLastIndex((cell) => !isBlank(cell)) + 1;
  const holdsRows = (cell) =>
    cell.length > width &&
    cell.includes('\n') &&
    cell.split(header.delimiter).length >= Math.max(width, FEWEST_COLUMNS);
  let row = header.row - 1;
  let short = false;
  try {
    for await (const cells of pipeline(watched, parser, () => {})) {
      row += 1;
      short = false;
      if (cells.every(isBlank)) continue;
      if (header.cells.every((name, at) => cells[at] === name)) continue;
      if (cells.some(holdsRows)) {
        throw new OperatorError(
          `Row ${row} has a stray quotation mark, which joins it to the rows after it.`,
        );
      }
      short = cells.length < width;
      if (short || !cells.slice(header.cells.length).every(isBlank)) {
        const problem = `It has ${short ? 'fewer' : 'more'} cells than the header`;
        yield { problem, row };
        continue;
      }
      const values = {};
      for (const [field, at] of header.fields) values[field] = tidy(cells[at]);
      yield { row, values };
    }
  } catch (error) {
    throw explain(error, header.row + parser.info.records);
  }
  if (short && !endsInBreak) {
    throw new OperatorError(
      `${CUT_SHORT}: it ends partway through row ${row}.`,
    );
  }
}

/**
 * The one CSV reader. `fields` are those of the layout (see findHeader) that
 * the text has. `rows` yields `{row, values}` or `{row, problem}`, numbered as
 * a spreadsheet would; empty rows and repeats of the header are passed over.
 */
export async function readTable(text, layout) {
  const { chunks, opening } = await peek(text);
  try {
    const header = findHeader(opening, layout);
    return {
      fields: header.fields.map(([field]) => field),
      rows: readRows(chunks(header.offset), header),
    };
  } catch (error) {
    await text.return();
    throw error;
  }
}

/** `readTable` of a path or a stream of bytes, which may be packed. */
export const openTable = (file, layout) =>
  readTable(readText(file, layout), layout);
