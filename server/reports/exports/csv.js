import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

export async function write(file, { words, loadTaskTable }) {
  const { columns, batches } = await loadTaskTable();
  async function* rows() {
    yield columns.map((column) => column.header);
    for await (const batch of batches()) yield* batch;
  }
  const csv = stringify({
    bom: true,
    delimiter: words.csvDelimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Whichever separator the reader's Excel parts cells by, a text stays one cell and cannot start a formula midway.
    quoted_match: /[,;\t\r\n]/,
    cast: { date: (date) => date.toISOString().slice(0, 19).replace('T', ' ') },
  });
  await pipeline(rows, csv, file);
}
