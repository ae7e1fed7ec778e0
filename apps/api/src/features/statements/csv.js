import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

/** A spreadsheet would turn a note such as 0803… or 1/2 into a number or a date. */
export const asText = (words) =>
    words && /^[\d\s.,:/%()$₦e-]+$/i.test(words) ? `'${words}` : words;

/** Streams `rows` as a download. `columns` maps each header to a function of a row. */
export async function sendCsv(res, name, columns, rows) {
    async function* cells() {
        for await (const row of rows) yield Object.values(columns).map((cell) => cell(row));
    }
    // Without the byte order mark, Excel misreads accents.
    const csv = stringify({
        bom: true,
        header: true,
        columns: Object.keys(columns),
        escape_formulas: true,
        record_delimiter: 'windows',
        quoted_match: /[\r\n;]/,
    });
    res.setHeader('Content-Type', 'text/csv; charset=utf-8');
    res.setHeader('Content-Disposition', `attachment; filename="${name}.csv"`);
    await pipeline(cells, csv, res).catch((error) => {
        if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
}
