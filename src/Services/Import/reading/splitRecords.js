import Papa from "papaparse";
import { UserFacingError } from "../../../Domain/errors";

const CHUNK_LENGTH = 64 * 1024;

const createQuoteError = rowNumber =>
    new UserFacingError(
        "unclosed-quote",
        `Row ${rowNumber} has a quote mark (") that isn’t closed, so the rest of the file can’t ` +
            "be read safely. Fix that row, or download the file again.",
    );

/** Parses `text` as CSV. A quote error from `headerIndex` on is refused: it shifts later cells. */
export const splitCsvRecords = (text, { delimiter, rowIndex: headerIndex }, scheduler) =>
    new Promise((resolve, reject) => {
        const records = [];
        Papa.parse(text, {
            delimiter,
            newline: "\n",
            chunkSize: CHUNK_LENGTH,
            chunk: ({ data, errors, meta }, parser) => {
                // An error past the chunk's rows is in a cut row, which the next chunk reads whole.
                const error = errors.find(
                    ({ row }) => row < data.length && records.length + row >= headerIndex,
                );
                parser.pause();
                if (error) {
                    reject(createQuoteError(records.length + error.row + 1));
                    return;
                }
                // The parser's arrays have spare capacity, which a copy drops.
                data.forEach(cells => records.push(cells.slice()));
                scheduler.yieldIfDue(meta.cursor / text.length).then(parser.resume, reject);
            },
            complete: () => resolve(records),
        });
    });

/** Splits `text` into one record a line, for a layout whose quoting is not CSV's. */
export const splitLineRecords = async (text, splitLine, scheduler) => {
    const records = [];
    await scheduler.forEach(text.split("\n"), line => records.push(splitLine(line)));
    return records;
};
