import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';

const BYTE_ORDER_MARK = '\uFEFF';

// A cell that a spreadsheet would run as a formula is marked as text.
const OPTIONS = {
  cast: { boolean: String },
  escape_formulas: true,
  quoted_match: /[\r\n]/,
  record_delimiter: 'windows',
};

/** Streams `batches`, each an array of objects, as the download NAME.csv. */
export function sendCsv(reply, { batches, columns, name }) {
  async function* lines() {
    yield BYTE_ORDER_MARK + stringify([columns], OPTIONS);
    for await (const rows of batches) {
      const cells = rows.map((row) => columns.map((name) => row[name]));
      yield stringify(cells, OPTIONS);
    }
  }
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(Readable.from(lines(), { objectMode: false }));
}
